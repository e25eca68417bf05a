import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { users } from "../../src/db/schema/users.ts";
import { postGecko } from "../support/geckos.ts";
import { sendBeforeCommit } from "../support/locks.ts";
import { createMessageInput } from "../support/messages.ts";
import { arrangeDiscussion, sendComment } from "../support/posts.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

/** Sends the request while the erase job's last statement is uncommitted. */
function sendDuringErasure(userId, sendRequest) {
  const deleteUser = (transaction) => transaction.delete(users).where(eq(users.id, userId));
  return sendBeforeCommit(server, deleteUser, sendRequest);
}

describe("a write in flight while its caller is erased", () => {
  it.each([
    ["a profile change", ({ reader }) => reader.patch("/me", { bio: "Reds" })],
    ["a gecko", ({ reader }) => postGecko(reader)],
    ["a comment", ({ reader, postId }) => sendComment(reader, postId)],
  ])("answers 401 for %s", async (_name, sendRequest) => {
    const discussion = await arrangeDiscussion(server);

    const response = await sendDuringErasure(discussion.reader.id, () => sendRequest(discussion));

    expect(response.status).toBe(401);
  });

  it("is acknowledged with 401 on a socket", async () => {
    const [sender, recipient] = [await server.createUser(), await server.createUser()];
    const socket = await sender.connectSocket();

    const { error } = await sendDuringErasure(sender.id, () =>
      socket.sendEvent("message:send", createMessageInput(recipient)),
    );

    expect(error.status).toBe(401);
  });
});

describe("a write in flight while the other user is erased", () => {
  it.each([
    ["a follow", ({ reader, author }) => reader.put(`/users/${author.id}/follow`)],
    ["a message", ({ reader, author }) => reader.post("/messages", createMessageInput(author))],
    ["a like", ({ reader, postPath }) => reader.put(`${postPath}/like`)],
    ["a comment", ({ reader, postId }) => sendComment(reader, postId)],
  ])("answers 404 for %s", async (_name, sendRequest) => {
    const discussion = await arrangeDiscussion(server);

    const response = await sendDuringErasure(discussion.author.id, () => sendRequest(discussion));

    expect(response.status).toBe(404);
  });
});
