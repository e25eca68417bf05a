import { randomUUID } from "expo-crypto";

import type { Schemas } from "@/api/types";

import { createUserSummary } from "./factories";

export function createMessage(overrides: Partial<Schemas["Message"]> = {}): Schemas["Message"] {
  return {
    id: randomUUID(),
    conversationId: "conversation-1",
    sequenceNumber: 1,
    senderId: "peer-1",
    recipientId: "user-1",
    text: "Hello",
    mentions: [],
    photoKey: null,
    photo: null,
    subject: null,
    hidden: false,
    sentAt: "2027-01-10T20:00:00.000Z",
    readAt: null,
    ...overrides,
  };
}

/** `items` is newest first. */
export function createMessagePage(
  items: Schemas["Message"][],
  overrides: Partial<Schemas["MessagePage"]> = {},
): Schemas["MessagePage"] {
  return {
    items,
    nextCursor: null,
    peer: createUserSummary({ id: "peer-1" }),
    lastSequenceNumber: items[0]?.sequenceNumber ?? 0,
    readReceipt: null,
    ...overrides,
  };
}

export function createConversation(
  peer: Schemas["UserSummary"],
  overrides: Partial<Schemas["Conversation"]> = {},
): Schemas["Conversation"] {
  const lastMessage = createMessage({ conversationId: `with-${peer.id}`, senderId: peer.id });
  return {
    id: lastMessage.conversationId,
    memberIds: [lastMessage.senderId, lastMessage.recipientId],
    peer,
    lastMessage,
    lastMessageAt: lastMessage.sentAt,
    unreadCount: 0,
    ...overrides,
  };
}
