import { buildChatRows } from "@/hooks/messages/chat-rows";
import { createMessage } from "@/testing/message-factories";

const userId = "user-1";
const createOwnMessage = (sequenceNumber) => createMessage({ sequenceNumber, senderId: userId });
const createUnsentItem = (id, createdAt) => ({ createdAt, operation: { payload: { id } } });
const buildRows = (input) =>
  buildChatRows({ userId, messages: [], unsentItems: [], readReceipt: null, ...input });

it("puts unsent messages last, in written order, when the device's clock is slow", () => {
  const rows = buildRows({
    messages: [createMessage({ id: "stored", sentAt: "2027-01-10T08:05:00.000Z" })],
    unsentItems: ["photo", "text"].map((id) => createUnsentItem(id, "2027-01-10T07:55:00.000Z")),
  });

  expect(rows.map(({ id }) => id)).toEqual(["stored", "photo", "text"]);
  expect(rows.map(({ hasSeparator }) => hasSeparator)).toEqual([true, false, false]);
});

it("shows a message once when its event precedes its acknowledgement", () => {
  const message = createOwnMessage(1);

  const rows = buildRows({
    messages: [message],
    unsentItems: [createUnsentItem(message.id, message.sentAt)],
  });

  expect(rows).toMatchObject([{ message, isDelivered: true }]);
});

it("marks the last read message and the last delivered one", () => {
  const rows = buildRows({
    messages: [4, 3, 2, 1].map(createOwnMessage),
    readReceipt: { sequenceNumber: 2, readAt: "2027-01-10T20:01:00.000Z" },
  });

  expect(rows.map(({ readAt }) => readAt !== undefined)).toEqual([false, true, false, false]);
  expect(rows.map(({ isDelivered }) => isDelivered)).toEqual([false, false, false, true]);
});

it.each([
  ["midnight in the device's time zone", "2027-01-09T23:59", "2027-01-10T00:01", true],
  ["an hour", "2027-01-09T09:00", "2027-01-09T10:00", true],
  ["59 minutes", "2027-01-09T09:00", "2027-01-09T09:59", false],
])("decides on a separator across %s", (_, firstTime, secondTime, expectedValue) => {
  const messages = [secondTime, firstTime].map((localTime) =>
    createMessage({ sentAt: new Date(localTime).toISOString() }),
  );

  expect(buildRows({ messages })[1].hasSeparator).toBe(expectedValue);
});
