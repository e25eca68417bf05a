import { describe, expect, it } from "vitest";
import { createPost, listAllItems, listTexts } from "../support/posts.ts";
import { startTestServer } from "../support/test-server.ts";
import { blockUser, followUser } from "../support/users.ts";

const server = await startTestServer();

async function arrangePost(fields = {}) {
  const [author, reader] = [await server.createUser(), await server.createUser()];
  const post = await createPost(author, fields);
  return { author, reader, post, path: `/posts/${post.id}` };
}

describe("editing", () => {
  it("marks the post as edited", async () => {
    const { author, path } = await arrangePost({ text: "Before" });

    const { body } = await author.patch(path, { text: "After" }).expect(200);

    expect(body.editedAt).not.toBeNull();
  });

  it("moves the post between hashtags", async () => {
    const { author, path } = await arrangePost({ text: "#before" });

    await author.patch(path, { text: "#after" }).expect(200);

    expect(await listTexts(author, "/hashtags/before/posts")).toEqual([]);
    expect(await listTexts(author, "/hashtags/after/posts")).toEqual(["#after"]);
  });

  it("only a description leaves the post unmarked", async () => {
    const { author, path } = await arrangePost({ text: "Same" });

    const { body } = await author.patch(path, { text: "Same", photoDescriptions: ["A gecko"] });

    expect([body.editedAt, body.photos[0].description]).toEqual([null, "A gecko"]);
  });

  it("keeps a mention on its user after another user took the handle", async () => {
    const original = await server.createUser({ handle: "mossy" });
    const { author, path } = await arrangePost({ text: "Hi @mossy" });
    await original.patch("/me", { handle: "renamed" }).expect(200);
    await server.createUser({ handle: "mossy" });

    const { body } = await author.patch(path, { text: "Hello @mossy" });

    expect(body.mentions).toEqual([{ handle: "mossy", userId: original.id }]);
  });

  it("binds a handle that it adds", async () => {
    const { author, reader, path } = await arrangePost({ text: "Hi" });

    const { body } = await author.patch(path, { text: `Hi @${reader.handle}` });

    expect(body.mentions).toEqual([{ handle: reader.handle, userId: reader.id }]);
  });

  it("is for the author alone", async () => {
    const { author, reader, path } = await arrangePost({ text: "Mine" });

    await reader.patch(path, { text: "Yours" }).expect(404);

    expect((await author.get(path)).body.text).toBe("Mine");
  });
});

describe("deleting", () => {
  it("removes the post and its files", async () => {
    const { author, reader, path } = await arrangePost();

    await author.delete(path).expect(204);
    await server.runJobs();

    await reader.get(path).expect(404);
    expect(await server.listStoredFiles()).toEqual([]);
  });

  it("tells followers", async () => {
    const { author, reader, post, path } = await arrangePost();
    await followUser(reader, author);
    const socket = await reader.connectSocket();

    await author.delete(path).expect(204);

    expect(await socket.waitForEvents("post:deleted")).toEqual([
      { postId: post.id, authorId: author.id },
    ]);
  });

  it("is for the author alone", async () => {
    const { reader, path } = await arrangePost();

    await reader.delete(path).expect(404);

    expect((await reader.get(path)).status).toBe(200);
  });

  it("leaves the post out of a batch", async () => {
    const { author, reader, post, path } = await arrangePost();
    const keptPost = await createPost(author, { text: "Kept" });

    await author.delete(path);

    expect(await listTexts(reader, "/posts", { ids: `${post.id},${keptPost.id}` })).toEqual([
      "Kept",
    ]);
  });
});

describe("likes", () => {
  it("count once however often they are sent", async () => {
    const { author, reader, path } = await arrangePost();

    await Promise.all([
      reader.put(`${path}/like`).expect(204),
      reader.put(`${path}/like`).expect(204),
    ]);

    expect((await reader.get(path)).body).toMatchObject({ likeCount: 1, isLiked: true });
    expect((await author.get(path)).body).toMatchObject({ likeCount: 1, isLiked: false });
  });

  it("can be taken back, with their activity", async () => {
    const { author, reader, path } = await arrangePost();
    await reader.put(`${path}/like`);

    await reader.delete(`${path}/like`).expect(204);

    expect((await reader.get(path)).body).toMatchObject({ likeCount: 0, isLiked: false });
    expect((await author.get("/activity/unread")).body.count).toBe(0);
  });

  it("are listed newest first", async () => {
    const { author, reader, path } = await arrangePost();
    for (const user of [author, reader]) await user.put(`${path}/like`);

    const likers = await listAllItems(reader, `${path}/likes`, 1);

    expect(likers.map(({ id }) => id)).toEqual([reader.id, author.id]);
  });

  it("are refused on a story", async () => {
    const { reader, path } = await arrangePost({ kind: "story" });

    expect((await reader.put(`${path}/like`)).status).toBe(404);
  });
});

describe("saved posts", () => {
  it("are ordered by the time of saving", async () => {
    const { author, reader, path } = await arrangePost({ text: "Older" });
    const newerPost = await createPost(author, { text: "Newer" });

    await reader.put(`/posts/${newerPost.id}/save`).expect(204);
    await reader.put(`${path}/save`).expect(204);

    const savedPosts = await listAllItems(reader, "/me/saved-posts", 1);
    expect(savedPosts.map(({ text }) => text)).toEqual(["Older", "Newer"]);
  });

  it("are private", async () => {
    const { author, reader, path } = await arrangePost();

    await reader.put(`${path}/save`).expect(204);

    expect(await listTexts(author, "/me/saved-posts")).toEqual([]);
  });

  it("can be removed", async () => {
    const { reader, path } = await arrangePost();
    await reader.put(`${path}/save`);

    await reader.delete(`${path}/save`).expect(204);

    expect(await listTexts(reader, "/me/saved-posts")).toEqual([]);
  });

  it("disappear when their author blocks the user", async () => {
    const { author, reader, path } = await arrangePost();
    await reader.put(`${path}/save`);

    await blockUser(author, reader);

    expect(await listTexts(reader, "/me/saved-posts")).toEqual([]);
  });
});

describe("hashtags", () => {
  it.each([
    ["#LillyWhite!", "lillywhite"],
    ["오늘의 #크레스티드게코", "크레스티드게코"],
    ["今日の＃ｸﾚｽ", "クレス"],
    ["#Häutung", "HÄUTUNG"],
  ])("find %s under %s", async (text, tag) => {
    const { reader } = await arrangePost({ text });

    expect(await listTexts(reader, `/hashtags/${encodeURIComponent(tag)}/posts`)).toEqual([text]);
  });

  it("show a keeper who is not discoverable only to followers", async () => {
    const author = await server.createUser({ discoverable: false });
    const [follower, stranger] = [await server.createUser(), await server.createUser()];
    await followUser(follower, author);

    await createPost(author, { text: "#shed" });

    expect(await listTexts(follower, "/hashtags/shed/posts")).toEqual(["#shed"]);
    expect(await listTexts(stranger, "/hashtags/shed/posts")).toEqual([]);
    expect((await stranger.get("/hashtags", { prefix: "sh" })).body.items).toEqual([]);
  });

  it("are suggested by prefix, most used first", async () => {
    const { author, reader } = await arrangePost({ text: "#lavender #lilly #tiger clutch #2" });
    await createPost(author, { text: "#lilly" });

    const { body } = await reader.get("/hashtags", { prefix: "L" });

    expect(body.items).toEqual([{ tag: "lilly" }, { tag: "lavender" }]);
  });
});
