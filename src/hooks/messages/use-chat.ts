import type { QueryClient } from "@tanstack/react-query";

import { isNotFoundError } from "@/api/api-error";
import { keeperKeys } from "@/api/query-keys/keepers";
import { messageKeys } from "@/api/query-keys/messages";
import type { Schemas } from "@/api/types";
import { loadNextPage } from "@/hooks/load-next-page";
import { useQueueItems } from "@/hooks/offline-queue/use-queue-items";
import { useUserSession } from "@/hooks/session/use-user-session";
import {
  findConversation,
  type ConversationListData,
} from "@/state/messages/conversation-list-data";

import { buildChatRows } from "./chat-rows";
import { useChatHistory } from "./use-chat-history";
import { useMarkRead } from "./use-mark-read";

/** Names the peer before the history has loaded, which lets a first message be written offline. */
function findCachedPeer(queryClient: QueryClient, peerId: string) {
  const list = queryClient.getQueryData<ConversationListData>(messageKeys.conversations(""));
  return (
    findConversation(list, peerId)?.peer ??
    queryClient.getQueryData<Schemas["UserSummary"]>(keeperKeys.profile(peerId))
  );
}

export function useChat(peerId: string) {
  const { userId, queryClient } = useUserSession();
  const history = useChatHistory(peerId);
  const unsentItems = useQueueItems("sendMessage").filter(
    ({ operation }) => operation.payload.recipient.id === peerId,
  );
  const isUnavailable = isNotFoundError(history.error);
  const pages = isUnavailable ? undefined : history.data?.pages;
  const messages = pages?.flatMap(({ items }) => items) ?? [];
  useMarkRead(peerId, messages);

  const peer =
    pages?.[0]?.peer ??
    findCachedPeer(queryClient, peerId) ??
    unsentItems[0]?.operation.payload.recipient;
  const rows = buildChatRows({
    userId,
    messages,
    unsentItems,
    readReceipt: pages?.[0]?.readReceipt ?? null,
    hasOlderMessages: history.hasNextPage,
  });

  return {
    peer: isUnavailable ? undefined : peer,
    rows: isUnavailable ? [] : rows,
    hasHistory: pages !== undefined,
    query: {
      isPending: history.isPending,
      isPaused: history.isPaused,
      error: history.error,
      hasNextPage: history.hasNextPage,
      isFetchingNextPage: history.isFetchingNextPage,
      isFetchNextPageError: history.isFetchNextPageError,
      loadMore: () => void loadNextPage(history),
      retry: () =>
        void (history.isFetchNextPageError ? history.fetchNextPage() : history.refetch()),
    },
  };
}

export type Chat = ReturnType<typeof useChat>;
