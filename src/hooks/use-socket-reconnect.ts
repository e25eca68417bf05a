import { onlineManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { useUserSession } from "./session/use-user-session";

/**
 * Calls `handler` each time the socket connects after a gap in which events were lost: after a
 * disconnect, a failed attempt, a start without network, or a request that preceded the socket.
 */
export function useSocketReconnect(handler: () => void): void {
  const { socket, store, queryClient } = useUserSession();
  const handleReconnect = useEffectEvent(handler);

  useEffect(() => {
    const queryCache = queryClient.getQueryCache();
    let isMounted = true;
    let hasGap =
      store.getState().isServerUnreachable ||
      !onlineManager.isOnline() ||
      (!socket.connected && queryClient.isFetching() > 0);
    const recordGap = () => {
      hasGap = true;
    };
    const handleConnect = () => {
      if (!hasGap) return;
      hasGap = false;
      // A refetch restarts a reload in flight, but joins a first load and receives its old response.
      const firstLoads = queryCache
        .findAll({ fetchStatus: "fetching", predicate: ({ state }) => state.data === undefined })
        .map(({ promise }) => promise);
      if (firstLoads.length === 0) return handleReconnect();
      void Promise.allSettled(firstLoads).then(() => {
        if (isMounted) handleReconnect();
      });
    };
    const unsubscribeFromCache = queryCache.subscribe((event) => {
      const isRequest = event.type === "updated" && event.action.type === "fetch";
      if (isRequest && !socket.connected) recordGap();
    });
    socket.on("disconnect", recordGap);
    socket.on("connect_error", recordGap);
    socket.on("connect", handleConnect);
    return () => {
      isMounted = false;
      unsubscribeFromCache();
      socket.off("disconnect", recordGap);
      socket.off("connect_error", recordGap);
      socket.off("connect", handleConnect);
    };
  }, [socket, store, queryClient]);
}
