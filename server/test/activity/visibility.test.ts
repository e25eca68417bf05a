import { describe, expect, it } from "vitest";
import { deleteExpiredActivityJob } from "../../src/modules/activity/jobs.ts";
import { arrangeDiscussion, createComment } from "../support/posts.ts";
import { countUnreadActivity, listActivityKinds } from "../support/safety.ts";
import { startTestServer } from "../support/test-server.ts";
import { blockUser, followUser } from "../support/users.ts";

const server = await startTestServer();

/** The kinds of `activity:new` that `recipient` receives during `action`. */
async function listAnnouncedKinds(recipient, action) {
  const socket = await recipient.connectSocket();
  await action();
  const follower = await server.createUser();
  await followUser(follower, recipient);
  await expect
    .poll(() => socket.getEvents("activity:new").at(-1)?.actorId, { timeout: 15_000 })
    .toBe(follower.id);
  return socket
    .getEvents("activity:new")
    .slice(0, -1)
    .map(({ kind }) => kind);
}

describe("a reply in a thread that a blocked user started", () => {
  async function arrangeReply() {
    const { author, commenter, reader, postId } = await arrangeDiscussion(server);
    const thread = await createComment(commenter, postId);
    await blockUser(author, commenter);
    await createComment(reader, postId, { parentId: thread.id });
    return author;
  }

  it("is not listed", async () => {
    expect(await listActivityKinds(await arrangeReply())).toEqual([]);
  });

  it("is not counted", async () => {
    expect(await countUnreadActivity(await arrangeReply())).toBe(0);
  });
});

describe("activity:new for a mention", () => {
  it("is sent on a post that the mentioned user can see", async () => {
    const { commenter, reader, postId } = await arrangeDiscussion(server);

    const kinds = await listAnnouncedKinds(reader, () =>
      createComment(commenter, postId, { text: `@${reader.handle}` }),
    );

    expect(kinds).toEqual(["mention"]);
  });

  it("is not sent on a post whose author blocks the mentioned user", async () => {
    const { author, commenter, reader, postId } = await arrangeDiscussion(server);
    await blockUser(author, reader);

    const kinds = await listAnnouncedKinds(reader, () =>
      createComment(commenter, postId, { text: `@${reader.handle}` }),
    );

    expect(kinds).toEqual([]);
  });
});

describe("a like of a comment that has its post's id", () => {
  it("does not replace the like of the post", async () => {
    const { author, commenter, reader, postId } = await arrangeDiscussion(server);
    await createComment(commenter, postId, { id: postId });
    await reader.put(`/posts/${postId}/like`).expect(204);

    await reader.put(`/comments/${postId}/like`).expect(204);

    expect(await listActivityKinds(author)).toEqual(["postLike", "comment"]);
  });
});

describe("a repeated request whose item has expired", () => {
  it.each([
    ["like", ({ postPath }) => `${postPath}/like`],
    ["follow", ({ author }) => `/users/${author.id}/follow`],
  ])("adds no new %s item", async (_kind, getPath) => {
    const discussion = await arrangeDiscussion(server);
    const { author, reader } = discussion;
    await reader.put(getPath(discussion)).expect(204);
    server.clock.advance({ days: 60 });
    await Promise.all([author.get("/me"), reader.get("/me")]);
    server.clock.advance({ days: 31 });
    await deleteExpiredActivityJob.run(server.context, {});

    await reader.put(getPath(discussion)).expect(204);

    expect(await listActivityKinds(author)).toEqual([]);
  });
});
