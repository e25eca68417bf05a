import { differenceInHours } from "date-fns/differenceInHours";
import { isSameDay } from "date-fns/isSameDay";

import type { Schemas } from "@/api/types";
import type { OperationItem } from "@/state/offline-queue/operation";

export type UnsentItem = OperationItem<"sendMessage">;

type RowContent =
  | { message: Schemas["Message"]; unsentItem?: undefined }
  | { message?: undefined; unsentItem: UnsentItem };

export type ChatRow = RowContent & {
  id: string;
  sentAt: string;
  isOwn: boolean;
  /** The row is the first of its day, or follows an hour or more without a message. */
  hasSeparator: boolean;
  /** Set on the latest own message that the peer has read. */
  readAt?: string;
  /** Set on the latest own message, while it is unread. */
  isDelivered?: boolean;
};

type ChatRowsInput = {
  userId: string;
  /** Newest first. */
  messages: Schemas["Message"][];
  /** Oldest first. */
  unsentItems: UnsentItem[];
  readReceipt: Schemas["ReadReceipt"] | null;
};

/** An unsent message from a slow clock can have a `sentAt` before `previousSentAt`. */
function needsSeparator(sentAt: string, previousSentAt: string): boolean {
  if (sentAt <= previousSentAt) return false;
  return !isSameDay(sentAt, previousSentAt) || differenceInHours(sentAt, previousSentAt) >= 1;
}

/** Rows from oldest to newest: stored messages in sequence order, then unsent ones as written. */
export function buildChatRows({ userId, messages, unsentItems, readReceipt }: ChatRowsInput) {
  const ownMessages = messages.filter(({ senderId }) => senderId === userId);
  const readNumber = readReceipt?.sequenceNumber ?? 0;
  const lastReadMessage = ownMessages.find(({ sequenceNumber }) => sequenceNumber <= readNumber);
  const storedIds = new Set(ownMessages.map(({ id }) => id));

  const storedRows = [...messages].reverse().map((message) => ({
    id: message.id,
    sentAt: message.sentAt,
    isOwn: message.senderId === userId,
    message,
    readAt: message === lastReadMessage ? readReceipt?.readAt : undefined,
    isDelivered: message === ownMessages[0] && message !== lastReadMessage,
  }));
  // `message:new` can arrive before the acknowledgement that removes the item from the queue.
  const unsentRows = unsentItems
    .filter(({ operation }) => !storedIds.has(operation.payload.id))
    .map((unsentItem) => ({
      id: unsentItem.operation.payload.id,
      sentAt: unsentItem.createdAt,
      isOwn: true,
      unsentItem,
    }));

  return [...storedRows, ...unsentRows].map((row, index, rows): ChatRow => {
    const previousSentAt = rows[index - 1]?.sentAt;
    const hasSeparator = previousSentAt === undefined || needsSeparator(row.sentAt, previousSentAt);
    return { ...row, hasSeparator };
  });
}
