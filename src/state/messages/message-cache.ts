import type { QueryClient } from "@tanstack/react-query";

import { messageKeys } from "@/api/query-keys/messages";
import type { Schemas } from "@/api/types";
import { updateQueries } from "@/state/update-queries";

import { addMessage, addReadReceipt, type ChatData } from "./chat-data";
import {
  addLastMessage,
  reduceUnreadCount,
  type ConversationListData,
} from "./conversation-list-data";

export function updateChat(
  queryClient: QueryClient,
  peerId: string,
  update: (chat: ChatData) => ChatData,
) {
  updateQueries(queryClient, { queryKey: messageKeys.chat(peerId), exact: true }, update);
}

function updateConversationList(
  queryClient: QueryClient,
  update: (list: ConversationListData) => ConversationListData,
) {
  updateQueries(queryClient, { queryKey: messageKeys.conversations(""), exact: true }, update);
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
