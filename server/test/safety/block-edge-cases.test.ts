import { describe, expect, it } from "vitest";
import { activities } from "../../src/db/schema/activities.ts";
import { lockPedigree } from "../../src/modules/lineage/pedigree-queries.ts";
import { lockTable, runWhileLocked, waitUntilBlockedOrSettled } from "../support/locks.ts";
import { createMessageInput, sendTestMessage } from "../support/messages.ts";
import { arrangeDiscussion, createComment } from "../support/posts.ts";
import { postReport, reportAsNewUsers } from "../support/safety.ts";
import { startTestServer } from "../support/test-server.ts";
import { blockUser, followUser } from "../support/users.ts";

const server = await startTestServer();

describe("a request that arrives while a block is uncommitted", () => {
  async function sendDuringBlock(blocker, blocked, request) {
    const unlockTable = await lockTable(server, "transfers");
    const pendingBlock = blockUser(blocker, blocked);
    await waitUntilBlockedOrSettled(server, pendingBlock);
    const pendingResponse = Promise.resolve(request);
    await waitUntilBlockedOrSettled(server, pendingResponse, 2);
    await unlockTable();
    await pendingBlock;
    return pendingResponse;
  }

  it("is refused for a follow", async () => {
    const [blocker, blocked] = [await server.createUser(), await server.createUser()];
    const request = blocked.put(`/users/${blocker.id}/follow`);

    expect((await sendDuringBlock(blocker, blocked, request)).status).toBe(404);
  });

  it("is refused for a message", async () => {
    const [blocker, blocked] = [await server.createUser(), await server.createUser()];
    const request = blocked.post("/messages", createMessageInput(blocker));

    expect((await sendDuringBlock(blocker, blocked, request)).status).toBe(404);
  });
});

it("a block that waits for the pedigree lock holds no Activity row", async () => {
  const [blocker, follower] = [await server.createUser(), await server.createUser()];
  await followUser(follower, blocker);

  const { pendingBlock, unlockedItems } = await runWhileLocked(
    server,
    (transaction) => lockPedigree(transaction, follower.id),
    async (transaction) => {
      const pendingBlock = blockUser(blocker, follower);
      await waitUntilBlockedOrSettled(server, pendingBlock);
      const unlockedItems = await transaction
        .select()
        .from(activities)
        .for("update", { skipLocked: true });
      return { pendingBlock, unlockedItems };
    },
  );
  await pendingBlock;

  expect(unlockedItems).toHaveLength(1);
});

describe("a socket that had a post open before its author's block", () => {
  async function listEventsAfterBlock(eventName, action) {
    const { author, commenter, reader, postId } = await arrangeDiscussion(server);
    const comment = await createComment(commenter, postId);
    const socket = await reader.connectSocket();
    await socket.sendEvent("post:subscribe", { postId });
    await blockUser(author, reader);
    await action(commenter, comment.id);
    await sendTestMessage(commenter, reader);
    await socket.waitForEvents("message:new");
    return socket.getEvents(eventName);
  }

  it("receives no event for a like of a third user's comment", async () => {
    const events = await listEventsAfterBlock("comment:changed", (commenter, commentId) =>
      commenter.put(`/comments/${commentId}/like`).expect(204),
    );

    expect(events).toEqual([]);
  });

  it("receives no event when a third user's comment is hidden", async () => {
    const events = await listEventsAfterBlock("content:visibility", (_commenter, commentId) =>
      reportAsNewUsers(server, 3, "comment", commentId),
    );

    expect(events).toEqual([]);
  });
});

describe("the blocked list", () => {
  it("shows only the handle of a user who blocks the caller too", async () => {
    const profile = { handle: "mossy", displayName: "Maya Moss", country: "NZ" };
    const [blocker, blocked] = [await server.createUser(profile), await server.createUser()];
    await blockUser(blocker, blocked);

    await blockUser(blocked, blocker);

    expect((await blocked.get("/me/blocks")).body.items).toMatchObject([
      { handle: "mossy", displayName: "mossy", country: null },
    ]);
  });

  it("does not take a user who has not completed Profile setup", async () => {
    const user = await server.createUser();
    const pendingUser = await server.createUser({ termsAcceptedAt: null });

    await user.put(`/users/${pendingUser.id}/block`).expect(404);
  });
});

describe("a report across a block", () => {
  it("is accepted for a message whose sender then blocked the recipient", async () => {
    const [sender, recipient] = [await server.createUser(), await server.createUser()];
    const message = await sendTestMessage(sender, recipient);
    await blockUser(sender, recipient);

    await postReport(recipient, "message", message.id).expect(201);
  });

  it("answers 404 for a reply in a thread that a blocked user started", async () => {
    const { author, commenter, reader, postId } = await arrangeDiscussion(server);
    const thread = await createComment(commenter, postId);
    const reply = await createComment(author, postId, { parentId: thread.id });
    await blockUser(reader, commenter);

    await postReport(reader, "comment", reply.id).expect(404);
  });
});
