import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { beforeEach, describe, expect, it } from "vitest";
import { users } from "../../src/db/schema/users.ts";
import {
  createMessageInput,
  getChat,
  listConversations,
  sendTestMessage,
} from "../support/messages.ts";
import { startTestServer } from "../support/test-server.ts";
import { blockUser } from "../support/users.ts";

const server = await startTestServer();
let sender, recipient;

beforeEach(async () => {
  [sender, recipient] = [await server.createUser(), await server.createUser()];
});

describe("message:send", () => {
  it("acknowledges with the stored message", async () => {
    const socket = await sender.connectSocket();
    const input = createMessageInput(recipient, { text: "  <b>Hello</b> " });

    const { data } = await socket.sendEvent("message:send", input);

    expect(data).toMatchObject({
      message: { id: input.id, sequenceNumber: 1, text: "<b>Hello</b>", readAt: null },
      peer: { id: recipient.id },
    });
  });

  it("emits message:new to both members and nobody else", async () => {
    const stranger = await server.createUser();
    const [senderSocket, recipientSocket, strangerSocket] = await Promise.all(
      [sender, recipient, stranger].map((user) => user.connectSocket()),
    );

    await sendTestMessage(sender, recipient, { text: "Private" });

    expect(await recipientSocket.waitForEvents("message:new")).toMatchObject([
      { message: { text: "Private" }, peer: { id: sender.id } },
    ]);
    expect(await senderSocket.waitForEvents("message:new")).toMatchObject([
      { message: { text: "Private" }, peer: { id: recipient.id } },
    ]);
    await sendTestMessage(sender, stranger, { text: "Later" });
    expect(await strangerSocket.waitForEvents("message:new")).toMatchObject([
      { message: { text: "Later" } },
    ]);
  });

  it("emits nothing to the recipient of a hidden user", async () => {
    const hiddenUser = await server.createUser({ hidden: true });
    const socket = await recipient.connectSocket();

    await sendTestMessage(hiddenUser, recipient);
    await sendTestMessage(sender, recipient);

    expect(await socket.waitForEvents("message:new")).toMatchObject([{ peer: { id: sender.id } }]);
  });

  it("stores and emits a replayed message once", async () => {
    const [socket, recipientSocket] = [
      await sender.connectSocket(),
      await recipient.connectSocket(),
    ];
    const input = createMessageInput(recipient);

    const acknowledgements = [
      ...(await Promise.all([1, 2].map(() => socket.sendEvent("message:send", input)))),
      await socket.sendEvent("message:send", input),
    ];

    expect(acknowledgements.map(({ data }) => data.message.sequenceNumber)).toEqual([1, 1, 1]);
    await sendTestMessage(sender, recipient);
    const events = await recipientSocket.waitForEvents("message:new", 2);
    expect(events.map(({ message }) => message.sequenceNumber)).toEqual([1, 2]);
  });

  it.each(["sender", "recipient"])("stops on an open socket once the %s blocks", async (role) => {
    const socket = await sender.connectSocket();
    const [blocker, blocked] = role === "sender" ? [sender, recipient] : [recipient, sender];
    await blockUser(blocker, blocked);

    const { error } = await socket.sendEvent("message:send", createMessageInput(recipient));

    expect(error).toMatchObject({ status: 404, code: "recipient_not_found" });
  });

  it("stops on an open socket once the sender is suspended", async () => {
    const socket = await sender.connectSocket();
    await server.database.update(users).set({ status: "suspended" }).where(eq(users.id, sender.id));

    const { error } = await socket.sendEvent("message:send", createMessageInput(recipient));

    expect(error).toMatchObject({ status: 403, code: "account_suspended" });
  });
});

describe("POST /messages", () => {
  it("gives concurrent first messages one conversation and gapless numbers", async () => {
    const sentMessages = await Promise.all(
      [1, 2, 3, 4].flatMap(() => [
        sendTestMessage(sender, recipient),
        sendTestMessage(recipient, sender),
      ]),
    );

    expect(sentMessages.map(({ sequenceNumber }) => sequenceNumber).sort()).toEqual([
      1, 2, 3, 4, 5, 6, 7, 8,
    ]);
    expect((await listConversations(sender)).items).toHaveLength(1);
  });

  it("sends a photo without text", async () => {
    const photoKey = await sender.uploadPhoto();

    await sendTestMessage(sender, recipient, { text: undefined, photoKey });

    const [message] = (await getChat(recipient, sender)).items;
    expect(message).toMatchObject({ text: "", photo: { key: photoKey } });
    await server.getPublicUrl(message.photo.urls.small).expect(200);
  });

  it("refuses another user's photo", async () => {
    const input = createMessageInput(recipient, { photoKey: await recipient.uploadPhoto() });

    const response = await sender.post("/messages", input).expect(422);

    expect(response.body.code).toBe("photo_not_found");
  });

  it("answers a replay after a block with the stored message and no peer", async () => {
    const input = createMessageInput(recipient);
    await sender.post("/messages", input).expect(201);
    await blockUser(recipient, sender);

    const { body } = await sender.post("/messages", input).expect(201);

    expect(body).toMatchObject({ message: { id: input.id, sequenceNumber: 1 }, peer: null });
  });

  it("refuses an id that another user's message has", async () => {
    const { id } = await sendTestMessage(sender, recipient);

    const response = await recipient.post("/messages", createMessageInput(sender, { id }));

    expect(response.body).toMatchObject({ status: 409, code: "id_conflict" });
  });

  it.each([
    ["blank text", { text: " \n " }, "message_empty"],
    ["4,001 characters", { text: "a".repeat(4001) }, "validation_failed"],
    ["an unknown recipient", { recipientId: randomUUID() }, "recipient_not_found"],
  ])("refuses %s and creates no conversation", async (_, fields, expectedCode) => {
    const response = await sender.post("/messages", createMessageInput(recipient, fields));

    expect(response.body.code).toBe(expectedCode);
    expect((await listConversations(sender)).items).toEqual([]);
  });

  it("refuses a message to the sender", async () => {
    const response = await sender.post("/messages", createMessageInput(sender)).expect(422);

    expect(response.body.code).toBe("cannot_message_self");
  });
});
