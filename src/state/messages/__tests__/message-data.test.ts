import {
  addMessage,
  addMissedMessages,
  addReadReceipt,
  hasSequenceGap,
} from "@/state/messages/chat-data";
import { addLastMessage, reduceUnreadCount } from "@/state/messages/conversation-list-data";
import { createUserSummary } from "@/testing/factories";
import { createConversation, createMessage, createMessagePage } from "@/testing/message-factories";

const createNumberedMessage = (sequenceNumber) => createMessage({ sequenceNumber });
const createPage = (numbers, overrides) =>
  createMessagePage(numbers.map(createNumberedMessage), overrides);
const createInfiniteData = (...pages) => ({ pages, pageParams: pages.map(() => null) });
const listNumbers = ({ pages }) =>
  pages.flatMap(({ items }) => items.map(({ sequenceNumber }) => sequenceNumber));

describe("chat data", () => {
  it("adds a message once", () => {
    const message = createNumberedMessage(3);

    const chat = addMessage(addMessage(createInfiniteData(createPage([2, 1])), message), message);

    expect(listNumbers(chat)).toEqual([3, 2, 1]);
  });

  it("keeps its catch-up position while an earlier message is missing", () => {
    const [page] = addMessage(createInfiniteData(createPage([1])), createNumberedMessage(3)).pages;

    expect(page.lastSequenceNumber).toBe(1);
    expect(hasSequenceGap(page)).toBe(true);
  });

  it("orders messages that arrive out of order", () => {
    const chat = [3, 2]
      .map(createNumberedMessage)
      .reduce(addMessage, createInfiniteData(createPage([1])));

    expect(listNumbers(chat)).toEqual([3, 2, 1]);
    expect(hasSequenceGap(chat.pages[0])).toBe(false);
  });

  it("closes the gap that a hidden message leaves", () => {
    const chat = addMessage(createInfiniteData(createPage([1])), createNumberedMessage(3));

    expect(hasSequenceGap(addMissedMessages(chat, createPage([3])).pages[0])).toBe(false);
  });

  it("keeps older pages when the missed messages fit one page", () => {
    const chat = createInfiniteData(createPage([4, 3]), createPage([2, 1]));

    expect(listNumbers(addMissedMessages(chat, createPage([6, 5])))).toEqual([6, 5, 4, 3, 2, 1]);
  });

  it("restarts from the newest page when more than a page was missed", () => {
    const missedPage = createPage([90, 89], { nextCursor: "89" });

    const chat = addMissedMessages(createInfiniteData(createPage([2, 1])), missedPage);

    expect(listNumbers(chat)).toEqual([90, 89]);
    expect(chat.pages[0].nextCursor).toBe("89");
  });

  it("ignores a read receipt that is older than the stored one", () => {
    const chat = createInfiniteData(createPage([2, 1], { readReceipt: { sequenceNumber: 2 } }));

    expect(addReadReceipt(chat, { sequenceNumber: 1 }).pages[0].readReceipt.sequenceNumber).toBe(2);
  });
});

describe("conversation list data", () => {
  const peer = createUserSummary({ id: "peer-1" });
  const conversation = createConversation(peer, { unreadCount: 1 });
  const otherConversation = createConversation(createUserSummary());
  const list = createInfiniteData({ items: [otherConversation] }, { items: [conversation] });
  const event = {
    peer,
    message: createMessage({ conversationId: conversation.id, sequenceNumber: 2 }),
  };

  it("moves a conversation to the top and counts a repeated event once", () => {
    const { pages } = addLastMessage(addLastMessage(list, event), event);

    expect(pages).toMatchObject([
      { items: [{ id: conversation.id, unreadCount: 2 }, { id: otherConversation.id }] },
      { items: [] },
    ]);
  });

  it("leaves a message that arrived after the receipt unread", () => {
    const receipt = { senderId: peer.id, sequenceNumber: 1 };

    const { pages } = reduceUnreadCount(addLastMessage(list, event), receipt);

    expect(pages[0].items[0].unreadCount).toBe(1);
  });
});
