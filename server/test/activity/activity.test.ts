import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { activities } from "../../src/db/schema/activities.ts";
import { runTransaction } from "../../src/db/transaction.ts";
import { deleteExpiredActivityJob } from "../../src/modules/activity/jobs.ts";
import { recordActivity } from "../../src/modules/activity/record-activity.ts";
import { createGecko } from "../support/geckos.ts";
import { verifyLinkRequests } from "../support/lineage.ts";
import { runWhileLocked } from "../support/locks.ts";
import { createComment, createPost } from "../support/posts.ts";
import { countUnreadActivity, listActivity, listActivityKinds } from "../support/safety.ts";
import { startTestServer } from "../support/test-server.ts";
import { blockUser, followUser } from "../support/users.ts";

const server = await startTestServer();

async function likeAsNewUser(postId, fields = {}) {
  const user = await server.createUser(fields);
  await user.put(`/posts/${postId}/like`).expect(204);
  return user;
}

async function followAsNewUser(followee) {
  const user = await server.createUser();
  await followUser(user, followee);
  return user;
}

describe("the Activity list", () => {
  it("shows a comment with its author, text, post and photo", async () => {
    const author = await server.createUser();
    const commenter = await server.createUser({ handle: "seoulcrest" });
    const post = await createPost(author);

    const comment = await createComment(commenter, post.id, { text: "That dorsal!" });

    expect(await listActivity(author)).toMatchObject([
      {
        kind: "comment",
        actor: { handle: "seoulcrest" },
        text: "That dorsal!",
        postId: post.id,
        commentId: comment.id,
        photo: { key: post.photos[0].key },
        isRead: false,
      },
    ]);
  });

  it("groups the likes of one post under the latest", async () => {
    const author = await server.createUser();
    const [firstPost, secondPost] = [await createPost(author), await createPost(author)];
    await likeAsNewUser(firstPost.id);
    await likeAsNewUser(secondPost.id, { handle: "nordgeck" });
    await likeAsNewUser(firstPost.id);
    await likeAsNewUser(firstPost.id, { handle: "mossy" });

    expect(await listActivity(author)).toMatchObject([
      { postId: firstPost.id, actor: { handle: "mossy" }, otherActorCount: 2 },
      { postId: secondPost.id, actor: { handle: "nordgeck" }, otherActorCount: 0 },
    ]);
  });

  it("leaves a blocked user out of a group's name and count", async () => {
    const author = await server.createUser();
    const post = await createPost(author);
    await likeAsNewUser(post.id, { handle: "mossy" });
    const blocked = await likeAsNewUser(post.id);

    await blockUser(author, blocked);

    expect(await listActivity(author)).toMatchObject([
      { actor: { handle: "mossy" }, otherActorCount: 0 },
    ]);
  });

  it("records nothing for the user's own actions", async () => {
    const author = await server.createUser();
    const post = await createPost(author);

    await author.put(`/posts/${post.id}/like`).expect(204);
    await createComment(author, post.id);

    expect(await listActivity(author)).toEqual([]);
  });

  it("withdraws a like that was taken back", async () => {
    const author = await server.createUser();
    const post = await createPost(author);
    const liker = await likeAsNewUser(post.id);

    await liker.delete(`/posts/${post.id}/like`).expect(204);

    expect(await listActivity(author)).toEqual([]);
  });

  it("drops the item of a deleted comment", async () => {
    const [author, commenter] = [await server.createUser(), await server.createUser()];
    const comment = await createComment(commenter, (await createPost(author)).id);

    await commenter.delete(`/comments/${comment.id}`).expect(204);

    expect(await listActivity(author)).toEqual([]);
  });

  it("does not name a gecko that became private", async () => {
    const [breeder, keeper] = [await server.createUser(), await server.createUser()];
    const sire = await createGecko(breeder, { name: "Basalt", sex: "male", visibility: "public" });
    await createGecko(keeper, { name: "Pumpkin", sireId: sire.id });
    await verifyLinkRequests(breeder);

    await breeder.patch(`/geckos/${sire.id}`, { visibility: "private" }).expect(200);

    expect(await listActivity(keeper)).toMatchObject([
      { gecko: { name: "Pumpkin" }, parentGecko: null },
    ]);
  });

  it("pages through items of one millisecond without a repeat", async () => {
    const user = await server.createUser();
    server.clock.freeze();
    for (let index = 0; index < 4; index++) await followAsNewUser(user);

    const { body: firstPage } = await user.get("/activity", { limit: 2 });
    const secondItems = await listActivity(user, { limit: 2, cursor: firstPage.nextCursor });

    expect(new Set([...firstPage.items, ...secondItems].map(({ id }) => id)).size).toBe(4);
  });

  it("runs the same number of statements for one item as for five", async () => {
    const user = await server.createUser();
    for (let index = 0; index < 5; index++) await followAsNewUser(user);

    const smallCount = await server.countStatements(() => listActivity(user, { limit: 1 }));
    const largeCount = await server.countStatements(() => listActivity(user, { limit: 5 }));

    expect(largeCount).toBe(smallCount);
  });

  it("deletes items after 90 days", async () => {
    const author = await server.createUser();
    await followAsNewUser(author);
    server.clock.advance({ days: 45 });
    await likeAsNewUser((await createPost(author)).id);
    server.clock.advance({ days: 46 });

    await deleteExpiredActivityJob.run(server.context, {});

    expect(await listActivityKinds(author)).toEqual(["postLike"]);
  });
});

describe("the unread count", () => {
  it("counts a group of likes once", async () => {
    const author = await server.createUser();
    const post = await createPost(author);
    await likeAsNewUser(post.id);
    await likeAsNewUser(post.id);
    await followAsNewUser(author);

    expect(await countUnreadActivity(author)).toBe(2);
  });

  it("counts only what arrived after the list was read", async () => {
    const user = await server.createUser();
    await followAsNewUser(user);
    await user.post("/activity/read").expect(204);

    await followAsNewUser(user);

    expect(await countUnreadActivity(user)).toBe(1);
  });

  it("is cleared without waiting for an item that is being withdrawn", async () => {
    const user = await server.createUser();
    const follower = await followAsNewUser(user);
    await followAsNewUser(user);

    await runWhileLocked(
      server,
      (transaction) => transaction.delete(activities).where(eq(activities.actorId, follower.id)),
      () => user.post("/activity/read").timeout(15_000).expect(204),
    );

    expect(await countUnreadActivity(user)).toBe(0);
  });

  it("counts a link request that the list leaves to its card", async () => {
    const [breeder, keeper] = [await server.createUser(), await server.createUser()];
    const sire = await createGecko(breeder, { sex: "male", visibility: "public" });

    await createGecko(keeper, { sireId: sire.id });

    expect(await countUnreadActivity(breeder)).toBe(1);
    expect(await listActivity(breeder)).toEqual([]);
  });
});

describe("activity:new", () => {
  it("reaches the recipient with the actor's handle", async () => {
    const user = await server.createUser();
    const socket = await user.connectSocket();

    const follower = await followAsNewUser(user);

    expect(await socket.waitForEvents("activity:new")).toMatchObject([
      { kind: "follow", actorHandle: follower.handle },
    ]);
  });

  it("is not sent when the transaction rolls back", async () => {
    const [user, actor] = [await server.createUser(), await server.createUser()];
    const socket = await user.connectSocket();
    const input = { kind: "follow", recipientId: user.id, actorId: actor.id };

    const failedTransaction = runTransaction(server.database, async (transaction) => {
      await recordActivity(server.context, transaction, input);
      transaction.rollback();
    });
    await expect(failedTransaction).rejects.toThrow("Rollback");
    const follower = await followAsNewUser(user);

    expect(await socket.waitForEvents("activity:new")).toMatchObject([{ actorId: follower.id }]);
  });
});
