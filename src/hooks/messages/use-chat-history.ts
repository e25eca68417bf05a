import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { messageKeys } from "@/api/query-keys/messages";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useSocketReconnect } from "@/hooks/use-socket-reconnect";
import { addMissedMessages, hasSequenceGap, type ChatData } from "@/state/messages/chat-data";
import { updateChat } from "@/state/messages/message-cache";
import { limitPages } from "@/state/query-persistence";

import { createChatQueryOptions, fetchMessages } from "./chat-query";

/** The stored messages with `peerId`. It catches up after a reconnect or a skipped number. */
export function useChatHistory(peerId: string) {
  const { api, queryClient } = useUserSession();
  const query = useInfiniteQuery(createChatQueryOptions(api, peerId));
  const firstPage = query.data?.pages[0];
  const gapStart = firstPage && hasSequenceGap(firstPage) ? firstPage.lastSequenceNumber : null;

  function catchUp() {
    if (!firstPage) return;
    fetchMessages(api, peerId, { after: firstPage.lastSequenceNumber }).then(
      (page) => updateChat(queryClient, peerId, (chat) => addMissedMessages(chat, page)),
      // The query's own refetch retries, and reports a lasting failure.
      () => query.refetch(),
    );
  }

  useSocketReconnect(catchUp);
  const handleGap = useEffectEvent(catchUp);
  useEffect(() => {
    if (gapStart !== null) handleGap();
  }, [gapStart]);

  // The next visit then reloads one page instead of all of them.
  useEffect(
    () => () => {
      queryClient.setQueryData<ChatData>(messageKeys.chat(peerId), (chat) => limitPages(chat, 1));
    },
    [queryClient, peerId],
  );

  return query;
}
