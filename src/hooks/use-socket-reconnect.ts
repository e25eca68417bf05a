import { onlineManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { useUserSession } from "./session/use-user-session";

/**
 * Calls `handler` each time the socket connects after a gap in which events were lost: after a
 * disconnect, a failed attempt, a start without network, or a response that came before the socket.
 */
export function useSocketReconnect(handler: () => void): void {
  const { socket, store, queryClient } = useUserSession();
  const handleReconnect = useEffectEvent(handler);

  useEffect(() => {
    let hasGap = store.getState().isServerUnreachable || !onlineManager.isOnline();
    const recordGap = () => {
      hasGap = true;
    };
    const handleConnect = () => {
      if (hasGap) handleReconnect();
      hasGap = false;
    };
    const unsubscribeFromCache = queryClient.getQueryCache().subscribe((event) => {
      const isResponse =
        event.type === "updated" && event.action.type === "success" && !event.action.manual;
      if (isResponse && !socket.connected) recordGap();
    });
    socket.on("disconnect", recordGap);
    socket.on("connect_error", recordGap);
    socket.on("connect", handleConnect);
    return () => {
      unsubscribeFromCache();
      socket.off("disconnect", recordGap);
      socket.off("connect_error", recordGap);
      socket.off("connect", handleConnect);
    };
  }, [socket, store, queryClient]);
}
