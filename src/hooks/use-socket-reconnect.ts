import { onlineManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { useUserSession } from "./session/use-user-session";

/**
 * Calls `handler` each time the socket connects after a gap in which events were lost: after a
 * disconnect, a failed attempt or a start without network.
 */
export function useSocketReconnect(handler: () => void): void {
  const { socket, store } = useUserSession();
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
    socket.on("disconnect", recordGap);
    socket.on("connect_error", recordGap);
    socket.on("connect", handleConnect);
    return () => {
      socket.off("disconnect", recordGap);
      socket.off("connect_error", recordGap);
      socket.off("connect", handleConnect);
    };
  }, [socket, store]);
}
