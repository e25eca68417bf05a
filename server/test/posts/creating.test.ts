import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createGecko } from "../support/geckos.ts";
import { createPost, listTexts, sendPost } from "../support/posts.ts";
import { startTestServer } from "../support/test-server.ts";
import { blockUser } from "../support/users.ts";

const server = await startTestServer();

describe("photos", () => {
  it("keep the author's order, not the order of their uploads", async () => {
    const author = await server.createUser();
    const [c, a, b] = [
      await author.uploadPhoto(),
      await author.uploadPhoto(),
      await author.uploadPhoto(),
    ];

    const post = await createPost(author, {
      photoKeys: [a, b, c],
      photoDescriptions: ["A", "", "C"],
    });

    expect(post.photos.map(({ key, description }) => [key, description])).toEqual([
      [a, "A"],
      [b, ""],
      [c, "C"],
    ]);
  });

  it.each([0, 11])("are refused when there are %i", async (photoCount) => {
    const photoKeys = Array.from({ length: photoCount }, () => randomUUID());

    const response = await sendPost(await server.createUser(), { photoKeys });

    expect(response.status).toBe(422);
    expect(response.body.errors[0].field).toBe("photoKeys");
  });

  it("cannot be another user's uploads", async () => {
    const [author, other] = [await server.createUser(), await server.createUser()];

    const response = await sendPost(author, { photoKeys: [await other.uploadPhoto()] });

    expect([response.status, response.body.code]).toEqual([422, "photo_not_found"]);
  });
});

describe("text", () => {
  it.each([
    [1999, 201],
    [2000, 422],
  ])("of %i letters and one family emoji gets status %i", async (letterCount, expectedStatus) => {
    const text = `${"a".repeat(letterCount)}👨‍👩‍👧‍👦`;

    expect((await sendPost(await server.createUser(), { text })).status).toBe(expectedStatus);
  });

  it("binds mentions to users, ignoring case, unknown handles and e-mail addresses", async () => {
    const author = await server.createUser();
    const mossy = await server.createUser({ handle: "Mossy" });
    await server.createUser({ handle: "example" });

    const post = await createPost(author, { text: "@MOSSY @nobody_here tom@example.com" });

    expect(post.mentions).toEqual([{ handle: "mossy", userId: mossy.id }]);
    expect((await mossy.get("/activity/unread")).body.count).toBe(1);
  });

  it("does not mention a user across a block", async () => {
    const [author, blocker] = [await server.createUser(), await server.createUser()];
    await blockUser(blocker, author);

    const post = await createPost(author, { text: `@${blocker.handle}` });

    expect(post.mentions).toEqual([]);
  });
});

describe("tagged geckos", () => {
  it("must be the author's own", async () => {
    const [author, other] = [await server.createUser(), await server.createUser()];
    const gecko = await createGecko(other, { visibility: "public" });

    const response = await sendPost(author, { geckoIds: [gecko.id] });

    expect([response.status, response.body.code]).toEqual([422, "tagged_gecko_not_owned"]);
  });

  it("show only to their owner when private", async () => {
    const [author, reader] = [await server.createUser(), await server.createUser()];
    const privateGecko = await createGecko(author, { name: "Secret" });
    const publicGecko = await createGecko(author, { name: "Ember", visibility: "public" });

    const post = await createPost(author, { geckoIds: [privateGecko.id, publicGecko.id] });
    const response = await reader.get(`/posts/${post.id}`);

    expect(post.geckos.map(({ name }) => name)).toEqual(["Secret", "Ember"]);
    expect(response.body.geckos.map(({ name }) => name)).toEqual(["Ember"]);
    expect(response.text).not.toContain(privateGecko.id);
  });

  it("list their posts for those who can see the gecko", async () => {
    const [author, reader] = [await server.createUser(), await server.createUser()];
    const gecko = await createGecko(author);
    await createPost(author, { text: "Tagged", geckoIds: [gecko.id] });
    await createPost(author, { text: "Untagged" });

    expect(await listTexts(author, `/geckos/${gecko.id}/posts`)).toEqual(["Tagged"]);
    await reader.get(`/geckos/${gecko.id}/posts`).expect(404);
  });
});

describe("a replayed request", () => {
  it("makes one post and one event, also when two arrive at once", async () => {
    const author = await server.createUser();
    const socket = await author.connectSocket();
    const fields = { id: randomUUID(), text: "Once", photoKeys: [await author.uploadPhoto()] };

    const responses = [
      ...(await Promise.all([sendPost(author, fields), sendPost(author, fields)])),
      await sendPost(author, fields),
      await sendPost(author, fields),
    ];
    const laterPost = await createPost(author, { text: "Later" });

    expect(responses.map(({ status }) => status)).toEqual([201, 201, 201, 201]);
    expect(await listTexts(author, "/feed")).toEqual(["Later", "Once"]);
    const events = await socket.waitForEvents("feed:new", 2);
    expect(events.map(({ postId }) => postId)).toEqual([fields.id, laterPost.id]);
  });

  it("does not revive a deleted post", async () => {
    const author = await server.createUser();
    const fields = { id: randomUUID(), photoKeys: [await author.uploadPhoto()] };
    await createPost(author, fields);
    await author.delete(`/posts/${fields.id}`).expect(204);
    await server.runJobs();

    const replayedPost = await createPost(author, fields);

    expect(replayedPost.isDeleted).toBe(true);
    expect(await listTexts(author, "/feed")).toEqual([]);
  });

  it("from another user is a conflict", async () => {
    const post = await createPost(await server.createUser());

    const response = await sendPost(await server.createUser(), { id: post.id });

    expect([response.status, response.body.code]).toEqual([409, "id_conflict"]);
  });
});

it("refuses a post from a suspended user", async () => {
  const author = await server.createUser({ status: "suspended" });

  const response = await sendPost(author, { photoKeys: [randomUUID()] });

  expect([response.status, response.body.code]).toEqual([403, "account_suspended"]);
});
