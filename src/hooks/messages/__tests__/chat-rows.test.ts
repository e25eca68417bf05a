import { buildChatRows } from "@/hooks/messages/chat-rows";
import { createMessage } from "@/testing/message-factories";

const userId = "user-1";
const createOwnMessage = (sequenceNumber) =>
  createMessage({ id: String(sequenceNumber), sequenceNumber, senderId: userId });
const createUnsentItem = (id, createdAt) => ({ createdAt, operation: { payload: { id } } });
const buildRows = (input) =>
  buildChatRows({
    userId,
    messages: [],
    unsentItems: [],
    readReceipt: null,
    hasOlderMessages: true,
    ...input,
  });
const listIds = (rows) => rows.map(({ id }) => id);

it("puts unsent messages last, in written order, when the device's clock is slow", () => {
  const rows = buildRows({
    messages: [createMessage({ id: "stored", sentAt: "2027-01-10T08:05:00.000Z" })],
    unsentItems: ["photo", "text"].map((id) => createUnsentItem(id, "2027-01-10T06:55:00.000Z")),
  });

  expect(listIds(rows)).toEqual(["stored", "photo", "text"]);
});

it("shows a message once when its event precedes its acknowledgement", () => {
  const message = createOwnMessage(1);

  const rows = buildRows({
    messages: [message],
    unsentItems: [createUnsentItem(message.id, message.sentAt)],
  });

  expect(listIds(rows)).toEqual(["1", "delivered"]);
});

it("marks the last read message and the last delivered one", () => {
  const rows = buildRows({
    messages: [4, 3, 2, 1].map(createOwnMessage),
    readReceipt: { sequenceNumber: 2, readAt: "2027-01-10T20:01:00.000Z" },
  });

  expect(listIds(rows)).toEqual(["1", "2", "read", "3", "4", "delivered"]);
});

it("gives a hidden message no delivery mark", () => {
  const rows = buildRows({ messages: [{ ...createOwnMessage(1), hidden: true }] });

  expect(listIds(rows)).toEqual(["1"]);
});

it("starts a complete history with a separator", () => {
  const rows = buildRows({ messages: [createMessage()], hasOlderMessages: false });

  expect(rows.map(({ type }) => type)).toEqual(["separator", "message"]);
});

it.each([
  ["midnight in the device's time zone", "2027-01-09T23:59", "2027-01-10T00:01", "separator"],
  ["an hour", "2027-01-09T09:00", "2027-01-09T10:00", "separator"],
  ["59 minutes", "2027-01-09T09:00", "2027-01-09T09:59", "message"],
])("decides on a separator across %s", (_, firstTime, secondTime, expectedType) => {
  const messages = [secondTime, firstTime].map((localTime) =>
    createMessage({ sentAt: new Date(localTime).toISOString() }),
  );

  expect(buildRows({ messages })[1].type).toBe(expectedType);
});
