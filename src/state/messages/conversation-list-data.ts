import type { InfiniteData } from "@tanstack/react-query";

import type { Page, Schemas } from "@/api/types";

type Conversation = Schemas["Conversation"];

export type ConversationListData = InfiniteData<Page<Conversation>>;

export function findConversation(list: ConversationListData | undefined, peerId: string) {
  return list?.pages.flatMap(({ items }) => items).find(({ peer }) => peer.id === peerId);
}

/** Moves the message's conversation to the top, unless the list already has that message. */
export function addLastMessage(
  list: ConversationListData,
  { message, peer }: Schemas["MessageWithPeer"],
): ConversationListData {
  const previous = findConversation(list, peer.id);
  if (previous && previous.lastMessage.sequenceNumber >= message.sequenceNumber) return list;

  const conversation: Conversation = {
    id: message.conversationId,
    memberIds: [message.senderId, message.recipientId],
    peer,
    lastMessage: message,
    lastMessageAt: message.sentAt,
    unreadCount: (previous?.unreadCount ?? 0) + (message.senderId === peer.id ? 1 : 0),
  };
  const pages = list.pages.map((page, index) => {
    const otherItems = page.items.filter(({ id }) => id !== conversation.id);
    return { ...page, items: index === 0 ? [conversation, ...otherItems] : otherItems };
  });
  return { ...list, pages };
}

/** Applies the user's own receipt. Only messages after its sequence number can still be unread. */
export function reduceUnreadCount(
  list: ConversationListData,
  { senderId, sequenceNumber }: Pick<Schemas["ReadReceipt"], "senderId" | "sequenceNumber">,
): ConversationListData {
  const pages = list.pages.map((page) => ({
    ...page,
    items: page.items.map((conversation) => {
      if (conversation.peer.id !== senderId) return conversation;
      const laterCount = Math.max(0, conversation.lastMessage.sequenceNumber - sequenceNumber);
      return { ...conversation, unreadCount: Math.min(conversation.unreadCount, laterCount) };
    }),
  }));
  return { ...list, pages };
}
