import { focusManager, onlineManager } from "@tanstack/react-query";

import { accountKeys } from "@/api/query-keys/account";

import type { UserSession } from "./user-session";

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Keeps the socket connected while the app is in the foreground with a network. Returns a function
 * that disconnects it.
 */
export function maintainSocketConnection(session: UserSession): () => void {
  const { socket, store, queryClient, signal } = session;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function updateConnection() {
    clearTimeout(retryTimer);
    if (!onlineManager.isOnline()) store.setState({ isServerUnreachable: true });
    const shouldConnect = onlineManager.isOnline() && focusManager.isFocused() && !signal.aborted;
    if (!shouldConnect) socket.disconnect();
    else if (!socket.active) socket.connect();
  }

  // socket.io retries transport failures itself, but not a refusal or a disconnect by the server.
  function retryRefusedConnection() {
    // A revoked token gets a 401 here, which ends the session.
    void queryClient.invalidateQueries({ queryKey: accountKeys.currentUser });
    clearTimeout(retryTimer);
    retryTimer = setTimeout(updateConnection, retryDelayMs * (0.5 + Math.random()));
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function handleConnect() {
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    if (!store.getState().isServerUnreachable) return;
    store.setState({ isServerUnreachable: false });
    void queryClient.refetchQueries({
      type: "active",
      predicate: (query) => query.state.status === "error",
    });
  }

  function handleConnectError() {
    store.setState({ isServerUnreachable: true });
    if (!socket.active) retryRefusedConnection();
  }

  function handleDisconnect(reason: string) {
    if (reason === "io server disconnect") retryRefusedConnection();
  }

  socket.on("connect", handleConnect);
  socket.on("connect_error", handleConnectError);
  socket.on("disconnect", handleDisconnect);
  const unsubscribeFromNetwork = onlineManager.subscribe(updateConnection);
  const unsubscribeFromFocus = focusManager.subscribe(updateConnection);
  updateConnection();

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    clearTimeout(retryTimer);
    socket.off("connect", handleConnect);
    socket.off("connect_error", handleConnectError);
    socket.off("disconnect", handleDisconnect);
    socket.disconnect();
  };
}
