import { applyUnsentItems } from "@/hooks/messages/conversation-items";
import { createUserSummary } from "@/testing/factories";
import { createConversation } from "@/testing/message-factories";

const recipient = createUserSummary({ id: "recipient" });
const createUnsentItem = (status) => ({ status, operation: { payload: { recipient } } });

it("puts a conversation with an unsent message first", () => {
  const conversations = [createUserSummary({ id: "other" }), recipient].map((peer) =>
    createConversation(peer),
  );

  const items = applyUnsentItems(conversations, [createUnsentItem("pending")]);

  expect(items.map(({ peer }) => peer.id)).toEqual(["recipient", "other"]);
});

it("shows the failed message that holds back a later one", () => {
  const [item] = applyUnsentItems([], ["failed", "pending"].map(createUnsentItem));

  expect(item.unsentItem.status).toBe("failed");
});
