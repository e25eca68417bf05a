import type { QueryClient, QueryKey } from "@tanstack/react-query";

import { messageKeys } from "@/api/query-keys/messages";
import type { Schemas } from "@/api/types";

import { addMessage, addReadReceipt, type ChatData } from "./chat-data";
import {
  addLastMessage,
  reduceUnreadCount,
  type ConversationListData,
} from "./conversation-list-data";

/** A response in flight may predate the change, so the idempotent `update` runs again after it. */
function updateQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
) {
  const query = queryClient.getQueryCache().find({ queryKey });
  if (!query) return;

  function applyUpdate() {
    const { isInvalidated } = queryClient.getQueryState(queryKey) ?? {};
    queryClient.setQueryData<Data>(queryKey, (data) => data && update(data));
    // Writing marks a query as fresh, but one that has missed earlier events still needs its refetch.
    if (isInvalidated) query?.invalidate();
  }

  applyUpdate();
  if (query.state.fetchStatus !== "idle") query.promise?.then(applyUpdate, () => undefined);
}

export function updateChat(
  queryClient: QueryClient,
  peerId: string,
  update: (chat: ChatData) => ChatData,
) {
  updateQueryData(queryClient, messageKeys.chat(peerId), update);
}

function updateConversationList(
  queryClient: QueryClient,
  update: (list: ConversationListData) => ConversationListData,
) {
  updateQueryData(queryClient, messageKeys.conversations(""), update);
  void queryClient.invalidateQueries({
    queryKey: messageKeys.conversationLists,
    // Only the server knows which searches match.
    predicate: ({ queryKey }) => queryKey.at(-1) !== "",
  });
}

export function cacheMessage(queryClient: QueryClient, event: Schemas["MessageWithPeer"]) {
  const { message, peer } = event;
  updateChat(queryClient, peer.id, (chat) => addMessage(chat, message));
  updateConversationList(queryClient, (list) => addLastMessage(list, event));
  if (message.senderId === peer.id) {
    void queryClient.invalidateQueries({ queryKey: messageKeys.unreadCount });
  }
}

export function cacheReadReceipt(
  queryClient: QueryClient,
  userId: string,
  receipt: Schemas["ReadReceipt"],
) {
  if (receipt.readerId === userId) {
    updateConversationList(queryClient, (list) => reduceUnreadCount(list, receipt));
    void queryClient.invalidateQueries({ queryKey: messageKeys.unreadCount });
  } else {
    updateChat(queryClient, receipt.readerId, (chat) => addReadReceipt(chat, receipt));
  }
}
