import { differenceInHours } from "date-fns/differenceInHours";
import { isSameDay } from "date-fns/isSameDay";

import type { Schemas } from "@/api/types";
import type { OperationItem } from "@/state/offline-queue/operation";

export type UnsentItem = OperationItem<"sendMessage">;

type RowContent =
  | { message: Schemas["Message"]; unsentItem?: undefined }
  | { message?: undefined; unsentItem: UnsentItem };

export type MessageRowModel = RowContent & {
  type: "message";
  id: string;
  sentAt: string;
  isOwn: boolean;
};

/** `readAt` is null under the latest own message while the peer has not read it. */
type DeliveryMarkModel = { type: "mark"; id: "read" | "delivered"; readAt: string | null };

/**
 * Separators and delivery marks are rows of their own, so a message's row does not change when a
 * neighbouring message or a read receipt arrives.
 */
export type ChatRow =
  MessageRowModel | DeliveryMarkModel | { type: "separator"; id: string; time: string };

type ChatRowsInput = {
  userId: string;
  /** Newest first. */
  messages: Schemas["Message"][];
  /** Oldest first. */
  unsentItems: UnsentItem[];
  readReceipt: Schemas["ReadReceipt"] | null;
  hasOlderMessages: boolean;
};

/** An unsent message from a slow clock can have a `sentAt` before `previousSentAt`. */
function needsSeparator(sentAt: string, previousSentAt: string): boolean {
  if (sentAt <= previousSentAt) return false;
  return !isSameDay(sentAt, previousSentAt) || differenceInHours(sentAt, previousSentAt) >= 1;
}

/** Stored messages in sequence order, then unsent ones as written. */
function buildMessageRows({ userId, messages, unsentItems }: ChatRowsInput): MessageRowModel[] {
  const storedRows = [...messages].reverse().map((message): MessageRowModel => ({
    type: "message",
    id: message.id,
    sentAt: message.sentAt,
    isOwn: message.senderId === userId,
    message,
  }));
  // `message:new` can arrive before the acknowledgement that removes the item from the queue.
  const storedIds = new Set(messages.map(({ id }) => id));
  const unsentRows = unsentItems
    .filter(({ operation }) => !storedIds.has(operation.payload.id))
    .map((unsentItem): MessageRowModel => ({
      type: "message",
      id: unsentItem.operation.payload.id,
      sentAt: unsentItem.createdAt,
      isOwn: true,
      unsentItem,
    }));
  return [...storedRows, ...unsentRows];
}

/** Maps the ids of the last read and the last delivered own message to their marks. */
function buildDeliveryMarks({ userId, messages, readReceipt }: ChatRowsInput) {
  const marks = new Map<string, DeliveryMarkModel>();
  const ownMessages = messages.filter(({ senderId, hidden }) => senderId === userId && !hidden);
  const [lastMessage] = ownMessages;
  if (lastMessage) marks.set(lastMessage.id, { type: "mark", id: "delivered", readAt: null });
  if (!readReceipt) return marks;

  const { sequenceNumber, readAt } = readReceipt;
  const lastReadMessage = ownMessages.find((message) => message.sequenceNumber <= sequenceNumber);
  if (lastReadMessage) marks.set(lastReadMessage.id, { type: "mark", id: "read", readAt });
  return marks;
}

/** Rows from oldest to newest. */
export function buildChatRows(input: ChatRowsInput): ChatRow[] {
  const marks = buildDeliveryMarks(input);
  return buildMessageRows(input).flatMap((row, index, messageRows) => {
    const previousRow = messageRows[index - 1];
    // The oldest loaded message anchors the scroll position, so an older page must not change it.
    const hasSeparator = previousRow
      ? needsSeparator(row.sentAt, previousRow.sentAt)
      : !input.hasOlderMessages;
    const mark = marks.get(row.id);

    const rows: ChatRow[] = [row];
    if (hasSeparator) rows.unshift({ type: "separator", id: `before-${row.id}`, time: row.sentAt });
    if (mark) rows.push(mark);
    return rows;
  });
}
