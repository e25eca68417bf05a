import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import {
  arrangeDiscussion,
  createComment,
  insertPosts,
  listTexts,
  sendComment,
} from "../support/posts.ts";
import { startTestServer } from "../support/test-server.ts";
import { blockUser } from "../support/users.ts";

const server = await startTestServer();

describe("a comment", () => {
  it.each([
    ["1,000 characters", `${"a".repeat(999)}👨‍👩‍👧‍👦`, 201],
    ["1,001 characters", "a".repeat(1001), 422],
    ["only spaces", "  \n ", 422],
  ])("of %s gets its status", async (_name, text, expectedStatus) => {
    const { commenter, postId } = await arrangeDiscussion(server);

    expect((await sendComment(commenter, postId, { text })).status).toBe(expectedStatus);
  });

  it("is refused when the post's author has blocked the commenter", async () => {
    const { author, commenter, postId } = await arrangeDiscussion(server);
    await blockUser(author, commenter);

    expect((await sendComment(commenter, postId)).status).toBe(404);
  });

  it("is refused from a suspended user", async () => {
    const { postId } = await arrangeDiscussion(server);

    expect(
      (await sendComment(await server.createUser({ status: "suspended" }), postId)).status,
    ).toBe(403);
  });
});

describe("a reply", () => {
  it("to a reply joins the same thread", async () => {
    const { author, commenter, postId } = await arrangeDiscussion(server);
    const comment = await createComment(commenter, postId);
    const reply = await createComment(author, postId, { parentId: comment.id });

    const secondReply = await createComment(commenter, postId, { parentId: reply.id });

    expect(secondReply.parentId).toBe(comment.id);
  });

  it("to a comment on another post is refused", async () => {
    const { author, commenter, postId } = await arrangeDiscussion(server);
    const [otherPost] = await insertPosts(server, [{ authorId: author.id }]);
    const comment = await createComment(commenter, otherPost.id);

    const response = await sendComment(commenter, postId, { parentId: comment.id });

    expect([response.status, response.body.code]).toEqual([422, "parent_comment_not_found"]);
  });

  it("notifies each user once, also when it mentions them", async () => {
    const { author, commenter, reader, postId } = await arrangeDiscussion(server);
    const comment = await createComment(author, postId);
    const text = `@${author.handle} @${reader.handle}`;

    await createComment(commenter, postId, { parentId: comment.id, text });

    const getKinds = async (user) =>
      (await user.get("/activity")).body.items.map(({ kind }) => kind);
    expect([await getKinds(author), await getKinds(reader)]).toEqual([["reply"], ["mention"]]);
  });
});

describe("a replayed request", () => {
  it("makes one comment and one event, also when two arrive at once", async () => {
    const { author, commenter, postId, postPath } = await arrangeDiscussion(server);
    const socket = await author.connectSocket();
    const fields = { id: randomUUID(), text: "Once" };

    await Promise.all([
      createComment(commenter, postId, fields),
      createComment(commenter, postId, fields),
    ]);
    await createComment(commenter, postId, fields);
    const laterComment = await createComment(commenter, postId, { text: "Later" });

    expect(await listTexts(author, `${postPath}/comments`)).toEqual(["Once", "Later"]);
    const events = await socket.waitForEvents("comment:new", 2);
    expect(events.map(({ commentId }) => commentId)).toEqual([fields.id, laterComment.id]);
  });

  it("does not revive a deleted comment", async () => {
    const { author, commenter, postId, postPath } = await arrangeDiscussion(server);
    const { id } = await createComment(commenter, postId);
    await author.delete(`/comments/${id}`).expect(204);

    const replayedComment = await createComment(commenter, postId, { id });

    expect(replayedComment.isDeleted).toBe(true);
    expect(await listTexts(author, `${postPath}/comments`)).toEqual([]);
  });

  it("from another user is a conflict", async () => {
    const { commenter, reader, postId } = await arrangeDiscussion(server);
    const { id } = await createComment(commenter, postId);

    expect((await sendComment(reader, postId, { id })).status).toBe(409);
  });
});

describe("editing", () => {
  it("marks the comment as edited", async () => {
    const { commenter, postId } = await arrangeDiscussion(server);
    const { id } = await createComment(commenter, postId);

    const { body } = await commenter.patch(`/comments/${id}`, { text: "Better" }).expect(200);

    expect(body).toMatchObject({ text: "Better", editedAt: expect.any(String) });
  });

  it("emits no event for an unchanged text", async () => {
    const { commenter, postId } = await arrangeDiscussion(server);
    const { id } = await createComment(commenter, postId, { text: "Same" });
    const socket = await commenter.connectSocket();
    await socket.sendEvent("post:subscribe", { postId });

    await commenter.patch(`/comments/${id}`, { text: "Same" }).expect(200);
    await createComment(commenter, postId);

    await socket.waitForEvents("comment:new");
    expect(socket.getEvents("comment:changed")).toEqual([]);
  });

  it("is not open to the post's author", async () => {
    const { author, commenter, postId } = await arrangeDiscussion(server);
    const { id } = await createComment(commenter, postId);

    expect((await author.patch(`/comments/${id}`, { text: "Changed" })).status).toBe(404);
  });
});

describe("deleting", () => {
  it.each([
    ["commenter", 204],
    ["author", 204],
    ["reader", 404],
  ])("by the %s gets status %i", async (role, expectedStatus) => {
    const discussion = await arrangeDiscussion(server);
    const { id } = await createComment(discussion.commenter, discussion.postId);

    expect((await discussion[role].delete(`/comments/${id}`)).status).toBe(expectedStatus);
  });

  it("a top-level comment takes its replies with it", async () => {
    const { commenter, reader, postId, postPath } = await arrangeDiscussion(server);
    const comment = await createComment(commenter, postId);
    await createComment(reader, postId, { parentId: comment.id });

    await commenter.delete(`/comments/${comment.id}`);

    expect((await reader.get(postPath)).body).toMatchObject({
      commentCount: 0,
      comments: { items: [] },
    });
  });
});

it("likes and unlikes a comment", async () => {
  const { commenter, reader, postId } = await arrangeDiscussion(server);
  const path = `/comments/${(await createComment(commenter, postId)).id}`;

  await reader.put(`${path}/like`).expect(204);
  expect((await reader.get(`${path}/thread`)).body).toMatchObject({ likeCount: 1, isLiked: true });

  await reader.delete(`${path}/like`).expect(204);
  expect((await reader.get(`${path}/thread`)).body).toMatchObject({ likeCount: 0, isLiked: false });
});
