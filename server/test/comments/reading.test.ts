import { describe, expect, it } from "vitest";
import { arrangeDiscussion, createComment, listAllItems, listTexts } from "../support/posts.ts";
import { startTestServer } from "../support/test-server.ts";
import { blockUser } from "../support/users.ts";

const server = await startTestServer();

async function createThread(user, postId, replyTexts) {
  const comment = await createComment(user, postId);
  const replies = [];
  for (const text of replyTexts) {
    replies.push(await createComment(user, postId, { text, parentId: comment.id }));
  }
  return { comment, replies };
}

const getTexts = (comments) => comments.map(({ text }) => text);

describe("threads", () => {
  it("show two replies and a cursor for the rest", async () => {
    const { commenter, reader, postId, postPath } = await arrangeDiscussion(server);
    const { comment } = await createThread(commenter, postId, ["1", "2", "3", "4"]);

    const { commentCount, comments } = (await reader.get(postPath)).body;
    const [{ replyCount, replies }] = comments.items;

    expect([commentCount, replyCount, getTexts(replies.items)]).toEqual([5, 4, ["1", "2"]]);
    const query = { cursor: replies.nextCursor };
    expect(await listTexts(reader, `/comments/${comment.id}/replies`, query)).toEqual(["3", "4"]);
  });

  it("of one millisecond are paged once each", async () => {
    const { commenter, postId, postPath } = await arrangeDiscussion(server);
    server.clock.freeze();
    const comments = await Promise.all([1, 2, 3, 4].map(() => createComment(commenter, postId)));

    const items = await listAllItems(commenter, `${postPath}/comments`, 2);

    expect(items.map(({ id }) => id)).toEqual(comments.map(({ id }) => id).sort());
  });

  it("include a linked reply from beyond the first two", async () => {
    const { commenter, reader, postId } = await arrangeDiscussion(server);
    const { comment, replies } = await createThread(commenter, postId, ["1", "2", "3", "4"]);

    const { body } = await reader.get(`/comments/${replies[3].id}/thread`);

    expect([body.id, getTexts(body.replies.items)]).toEqual([comment.id, ["1", "2", "4"]]);
  });

  it("leave out a linked reply that was deleted", async () => {
    const { commenter, reader, postId } = await arrangeDiscussion(server);
    const { replies } = await createThread(commenter, postId, ["1", "2"]);
    await commenter.delete(`/comments/${replies[1].id}`);

    const { body } = await reader.get(`/comments/${replies[1].id}/thread`);

    expect([body.replyCount, getTexts(body.replies.items)]).toEqual([1, ["1"]]);
  });

  it("load with their post in four statements, however many there are", async () => {
    const { commenter, postId, postPath } = await arrangeDiscussion(server);
    const countStatements = () => server.countStatements(() => commenter.get(postPath).expect(200));
    await createThread(commenter, postId, ["1"]);
    const firstCount = await countStatements();

    await Promise.all([1, 2, 3, 4, 5].map(() => createThread(commenter, postId, ["1"])));

    expect([firstCount, await countStatements()]).toEqual([4, 4]);
  });
});

describe("a block", () => {
  it("hides a comment and its count from the blocker only", async () => {
    const { author, commenter, reader, postId, postPath } = await arrangeDiscussion(server);
    await createComment(commenter, postId);

    await blockUser(reader, commenter);

    expect((await reader.get(postPath)).body).toMatchObject({
      commentCount: 0,
      comments: { items: [] },
    });
    expect((await author.get(postPath)).body.commentCount).toBe(1);
  });

  it("hides the replies under a blocked user's comment", async () => {
    const { author, commenter, reader, postId, postPath } = await arrangeDiscussion(server);
    const comment = await createComment(commenter, postId);
    const reply = await createComment(author, postId, { parentId: comment.id });

    await blockUser(reader, commenter);

    expect((await reader.get(postPath)).body.commentCount).toBe(0);
    await reader.get(`/comments/${comment.id}/replies`).expect(404);
    await reader.get(`/comments/${reply.id}/thread`).expect(404);
  });

  it("by the post's author hides other users' comments on the post too", async () => {
    const { author, commenter, reader, postId, postPath } = await arrangeDiscussion(server);
    const comment = await createComment(commenter, postId);

    await blockUser(author, reader);

    expect((await reader.get(`${postPath}/comments`)).status).toBe(404);
    expect((await reader.get(`/comments/${comment.id}/thread`)).status).toBe(404);
  });
});

describe("live events", () => {
  it("reach a stranger who has the post open, with ids only", async () => {
    const { commenter, reader, postId } = await arrangeDiscussion(server);
    const socket = await reader.connectSocket();
    await socket.sendEvent("post:subscribe", { postId });

    const { id: commentId } = await createComment(commenter, postId);
    await commenter.patch(`/comments/${commentId}`, { text: "Edited" });
    await commenter.delete(`/comments/${commentId}`);

    for (const name of ["comment:new", "comment:changed", "comment:deleted"]) {
      expect(await socket.waitForEvents(name)).toEqual([{ postId, commentId }]);
    }
  });

  it("stop after unsubscribing", async () => {
    const { commenter, reader, postId } = await arrangeDiscussion(server);
    const socket = await reader.connectSocket();
    await socket.sendEvent("post:subscribe", { postId });

    await socket.sendEvent("post:unsubscribe", { postId });
    await createComment(commenter, postId);
    await createComment(commenter, postId, { text: `@${reader.handle}` });
    await socket.waitForEvents("activity:new");

    expect(socket.getEvents("comment:new")).toEqual([]);
  });

  it("skip a blocked user's comment", async () => {
    const { author, commenter, reader, postId } = await arrangeDiscussion(server);
    await blockUser(reader, commenter);
    const socket = await reader.connectSocket();
    await socket.sendEvent("post:subscribe", { postId });

    await createComment(commenter, postId);
    const { id: commentId } = await createComment(author, postId);

    expect(await socket.waitForEvents("comment:new")).toEqual([{ postId, commentId }]);
  });

  it("cannot be subscribed to for a post that the user cannot see", async () => {
    const { author, reader, postId } = await arrangeDiscussion(server);
    await blockUser(author, reader);
    const socket = await reader.connectSocket();

    const { error } = await socket.sendEvent("post:subscribe", { postId });

    expect(error.code).toBe("not_found");
  });
});
