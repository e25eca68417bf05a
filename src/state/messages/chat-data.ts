import type { InfiniteData } from "@tanstack/react-query";

import type { Schemas } from "@/api/types";

type Message = Schemas["Message"];
type MessagePage = Schemas["MessagePage"];

/**
 * Pages and their items run from newest to oldest. The first page holds the chat's state: its
 * `lastSequenceNumber` is the number up to which no message is missing. Every update is idempotent.
 */
export type ChatData = InfiniteData<MessagePage, string | null>;

function updateFirstPage(chat: ChatData, update: (page: MessagePage) => MessagePage): ChatData {
  return { ...chat, pages: chat.pages.map((page, index) => (index === 0 ? update(page) : page)) };
}

/** Merges `messages` into the first page, and advances over the numbers that are now contiguous. */
function mergeMessages(page: MessagePage, messages: Message[], syncedNumber: number): MessagePage {
  const knownNumbers = new Set(page.items.map(({ sequenceNumber }) => sequenceNumber));
  const newMessages = messages.filter(
    ({ sequenceNumber }) =>
      sequenceNumber > page.lastSequenceNumber && !knownNumbers.has(sequenceNumber),
  );
  for (const { sequenceNumber } of newMessages) knownNumbers.add(sequenceNumber);

  let lastSequenceNumber = Math.max(page.lastSequenceNumber, syncedNumber);
  while (knownNumbers.has(lastSequenceNumber + 1)) lastSequenceNumber += 1;

  const items = [...newMessages, ...page.items].sort(
    (first, second) => second.sequenceNumber - first.sequenceNumber,
  );
  return { ...page, items, lastSequenceNumber };
}

export function addMessage(chat: ChatData, message: Message): ChatData {
  return updateFirstPage(chat, (page) => mergeMessages(page, [message], 0));
}

/** Records how far the peer has read the user's messages. */
export function addReadReceipt(chat: ChatData, receipt: Schemas["ReadReceipt"]): ChatData {
  return updateFirstPage(chat, (page) =>
    receipt.sequenceNumber > (page.readReceipt?.sequenceNumber ?? 0)
      ? { ...page, readReceipt: receipt }
      : page,
  );
}

/** `missedPage` answers a request with `after`. If it has a next page, it replaces the history. */
export function addMissedMessages(chat: ChatData, missedPage: MessagePage): ChatData {
  const mergedChat =
    missedPage.nextCursor === null
      ? updateFirstPage(chat, (page) =>
          mergeMessages(page, missedPage.items, missedPage.lastSequenceNumber),
        )
      : { pages: [mergeMessages(missedPage, chat.pages[0]?.items ?? [], 0)], pageParams: [null] };
  return missedPage.readReceipt ? addReadReceipt(mergedChat, missedPage.readReceipt) : mergedChat;
}

/** True when a message has arrived ahead of an earlier one. */
export function hasSequenceGap({ items, lastSequenceNumber }: MessagePage): boolean {
  return (items[0]?.sequenceNumber ?? 0) > lastSequenceNumber;
}
