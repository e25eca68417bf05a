import { useMutation } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { unwrapResponse } from "@/api/client";
import type { Schemas } from "@/api/types";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useIsOnline } from "@/hooks/use-is-online";
import { cacheReadReceipt } from "@/state/messages/message-cache";

/** Marks the peer's messages as read while the chat is on screen. `messages` is newest first. */
export function useMarkRead(peerId: string, messages: Schemas["Message"][]) {
  const { userId, api, queryClient } = useUserSession();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const lastReceived = messages.find(({ senderId }) => senderId === peerId);
  const unreadNumber = lastReceived?.readAt === null ? lastReceived.sequenceNumber : null;

  const { mutate: markRead } = useMutation({
    mutationFn: (sequenceNumber: number) =>
      unwrapResponse(
        api.PUT("/users/{id}/messages/read", {
          params: { path: { id: peerId } },
          body: { sequenceNumber },
        }),
      ),
    onSuccess: (_, sequenceNumber) =>
      cacheReadReceipt(queryClient, userId, {
        readerId: userId,
        senderId: peerId,
        sequenceNumber,
        readAt: new Date().toISOString(),
      }),
  });

  useEffect(() => {
    if (isFocused && isOnline && unreadNumber !== null) markRead(unreadNumber);
  }, [isFocused, isOnline, unreadNumber, markRead]);
}
