import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { isNotFoundError } from "@/api/api-error";
import { messageKeys } from "@/api/query-keys/messages";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useSocketReconnect } from "@/hooks/use-socket-reconnect";
import { evictFromCache } from "@/state/cache-eviction";
import { addMissedMessages, hasSequenceGap, type ChatData } from "@/state/messages/chat-data";
import { updateChat } from "@/state/messages/message-cache";
import { limitPages } from "@/state/query-persistence";

import { CHAT_PAGE_SIZE, createChatQueryOptions, fetchMessages } from "./chat-query";

/** The stored messages with `peerId`. It catches up after a reconnect or a skipped number. */
export function useChatHistory(peerId: string) {
  const { api, queryClient } = useUserSession();
  const options = createChatQueryOptions(api, peerId);
  const query = useInfiniteQuery(options);
  const firstPage = query.data?.pages[0];
  const gapStart = firstPage && hasSequenceGap(firstPage) ? firstPage.lastSequenceNumber : null;

  async function catchUp() {
    // The cache can be ahead of the last render.
    const after = queryClient.getQueryData(options.queryKey)?.pages[0]?.lastSequenceNumber;
    if (after === undefined) return;
    await fetchMessages(api, peerId, { after }).then(
      (page) => updateChat(queryClient, peerId, (chat) => addMissedMessages(chat, page)),
      // The query's own refetch retries, and reports a lasting failure.
      () => query.refetch(),
    );
  }

  /** Hiding or restoring a message takes no sequence number, so only reading it again shows that. */
  function reloadMessages() {
    const messages = queryClient
      .getQueryData(options.queryKey)
      ?.pages.flatMap(({ items }) => items);
    if (!messages) return;
    // Live messages enlarge the first page, so the same number of pages would lose the oldest rows.
    const pages = Math.max(1, Math.ceil(messages.length / CHAT_PAGE_SIZE));
    void queryClient.prefetchInfiniteQuery({ ...options, pages, staleTime: 0 });
  }

  useSocketReconnect(() => void catchUp().then(reloadMessages));
  const handleGap = useEffectEvent(catchUp);
  useEffect(() => {
    if (gapStart !== null) void handleGap();
  }, [gapStart]);

  // A block that came while the socket was closed must also remove what the device has stored.
  const hasLostAccess = firstPage !== undefined && isNotFoundError(query.error);
  useEffect(() => {
    if (hasLostAccess) evictFromCache(queryClient, peerId);
  }, [hasLostAccess, queryClient, peerId]);

  // The next visit then reloads one page instead of all of them.
  useEffect(
    () => () => {
      queryClient.setQueryData<ChatData>(messageKeys.chat(peerId), (chat) => limitPages(chat, 1));
    },
    [queryClient, peerId],
  );

  return query;
}
