import { eq } from "drizzle-orm";
import { beforeEach, describe, expect, it } from "vitest";
import { messages } from "../../src/db/schema/messages.ts";
import {
  getChat,
  getUnreadCount,
  listConversations,
  sendTestMessage,
} from "../support/messages.ts";
import { startTestServer } from "../support/test-server.ts";
import { blockUser, createModerator, unblockUser } from "../support/users.ts";

const server = await startTestServer();
let viewer, peer;

beforeEach(async () => {
  [viewer, peer] = [await server.createUser(), await server.createUser({ displayName: "Élodie" })];
});

async function receiveMessages(count) {
  for (let number = 1; number <= count; number++) {
    await sendTestMessage(peer, viewer, { text: `Message ${number}` });
  }
}

const listSequenceNumbers = ({ items }) => items.map(({ sequenceNumber }) => sequenceNumber);
const markRead = (reader, sender, sequenceNumber) =>
  reader.put(`/users/${sender.id}/messages/read`, { sequenceNumber }).expect(204);

describe("GET /users/:id/messages", () => {
  it("names the peer before any message exists", async () => {
    expect(await getChat(viewer, peer)).toMatchObject({
      items: [],
      nextCursor: null,
      lastSequenceNumber: 0,
      peer: { id: peer.id },
    });
  });

  it("pages from the newest message, unaffected by a new one", async () => {
    await receiveMessages(3);
    const firstPage = await getChat(viewer, peer, { limit: 2 });
    await sendTestMessage(peer, viewer);

    const secondPage = await getChat(viewer, peer, { limit: 2, cursor: firstPage.nextCursor });

    expect([firstPage, secondPage].map(listSequenceNumbers)).toEqual([[3, 2], [1]]);
    expect(secondPage.nextCursor).toBeNull();
  });

  it("catches up after a sequence number", async () => {
    await receiveMessages(4);

    const page = await getChat(viewer, peer, { after: 2 });

    expect(listSequenceNumbers(page)).toEqual([4, 3]);
    expect(page.lastSequenceNumber).toBe(4);
  });

  it("shows a third user nothing of the conversation", async () => {
    await receiveMessages(1);

    expect((await getChat(await createModerator(server), peer)).items).toEqual([]);
  });
});

describe("read receipts", () => {
  it("marks messages up to the sequence number only", async () => {
    await receiveMessages(3);

    await markRead(viewer, peer, 2);

    expect(await getUnreadCount(viewer)).toBe(1);
    expect((await getChat(peer, viewer)).readReceipt).toMatchObject({ sequenceNumber: 2 });
  });

  it("emits message:read to the sender once", async () => {
    await receiveMessages(2);
    const socket = await peer.connectSocket();

    await markRead(viewer, peer, 1);
    await markRead(viewer, peer, 1);
    await markRead(viewer, peer, 999);

    expect(await socket.waitForEvents("message:read", 2)).toMatchObject([
      { readerId: viewer.id, sequenceNumber: 1 },
      { readerId: viewer.id, sequenceNumber: 2 },
    ]);
  });

  it("does not let a sender mark their own messages", async () => {
    await receiveMessages(1);

    await markRead(peer, viewer, 1);

    expect(await getUnreadCount(viewer)).toBe(1);
  });
});

describe("GET /conversations", () => {
  it("lists the latest conversation first, with its last message and unread count", async () => {
    const otherPeer = await server.createUser();
    await sendTestMessage(viewer, otherPeer, { text: "Earlier" });
    server.clock.advance({ minutes: 1 });
    await receiveMessages(2);

    expect((await listConversations(viewer)).items).toMatchObject([
      { peer: { id: peer.id }, lastMessage: { text: "Message 2" }, unreadCount: 2 },
      { peer: { id: otherPeer.id }, lastMessage: { text: "Earlier" }, unreadCount: 0 },
    ]);
  });

  it("pages without repeating a conversation", async () => {
    const peers = [peer, await server.createUser(), await server.createUser()];
    await Promise.all(peers.map((sender) => sendTestMessage(sender, viewer)));

    const firstPage = await listConversations(viewer, { limit: 2 });
    const secondPage = await listConversations(viewer, { limit: 2, cursor: firstPage.nextCursor });

    const peerIds = [...firstPage.items, ...secondPage.items].map((item) => item.peer.id);
    expect(peerIds.sort()).toEqual(peers.map(({ id }) => id).sort());
  });

  it.each([
    ["elodie", 1],
    ["%", 0],
  ])("matches the query %s against the peer's names", async (query, expectedCount) => {
    await receiveMessages(1);
    await sendTestMessage(await server.createUser(), viewer);

    expect((await listConversations(viewer, { query })).items).toHaveLength(expectedCount);
  });

  it("runs as many statements for three conversations as for one", async () => {
    await receiveMessages(1);
    const expectedCount = await server.countStatements(() => listConversations(viewer));
    await sendTestMessage(await server.createUser(), viewer);
    await sendTestMessage(await server.createUser(), viewer);

    expect(await server.countStatements(() => listConversations(viewer))).toBe(expectedCount);
  });
});

describe("visibility", () => {
  it("hides the conversation from both members of a block", async () => {
    await receiveMessages(1);

    await blockUser(peer, viewer);

    expect((await listConversations(viewer)).items).toEqual([]);
    expect((await listConversations(peer)).items).toEqual([]);
    expect(await getUnreadCount(viewer)).toBe(0);
    await viewer.get(`/users/${peer.id}/messages`).expect(404);
    await peer.get(`/users/${viewer.id}/messages`).expect(404);
  });

  it("restores the conversation after an unblock", async () => {
    await receiveMessages(1);
    await blockUser(peer, viewer);

    await unblockUser(peer, viewer);

    expect((await getChat(viewer, peer)).items).toHaveLength(1);
  });

  it("shows a hidden message to its sender only", async () => {
    await receiveMessages(2);

    await server.database
      .update(messages)
      .set({ hidden: true })
      .where(eq(messages.sequenceNumber, 2));

    expect(listSequenceNumbers(await getChat(viewer, peer))).toEqual([1]);
    expect((await listConversations(viewer)).items).toMatchObject([
      { lastMessage: { text: "Message 1" }, unreadCount: 1 },
    ]);
    expect((await getChat(peer, viewer)).items[0]).toMatchObject({ hidden: true });
  });
});
