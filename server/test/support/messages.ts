import { randomUUID } from "node:crypto";

export function createMessageInput(recipient, fields = {}) {
  return { id: randomUUID(), recipientId: recipient.id, text: "Hello", ...fields };
}

/** Sends a message over HTTP and resolves to it. */
export async function sendTestMessage(sender, recipient, fields = {}) {
  const response = await sender.post("/messages", createMessageInput(recipient, fields));
  if (response.status !== 201) throw new Error(`POST /messages returned ${response.text}`);
  return response.body.message;
}

export async function getChat(viewer, peer, query = {}) {
  return (await viewer.get(`/users/${peer.id}/messages`, query).expect(200)).body;
}

export async function listConversations(viewer, query = {}) {
  return (await viewer.get("/conversations", query).expect(200)).body;
}

export async function getUnreadCount(viewer) {
  return (await viewer.get("/messages/unread-count").expect(200)).body.count;
}
