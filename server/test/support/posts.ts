import { randomUUID } from "node:crypto";
import { posts } from "../../src/db/schema/posts.ts";

/** Sends `POST /posts` as `user`, with one new photo unless `fields` has `photoKeys`. */
export async function sendPost(user, fields = {}) {
  const photoKeys = fields.photoKeys ?? [await user.uploadPhoto()];
  return user.post("/posts", { id: randomUUID(), text: "Fresh shed", photoKeys, ...fields });
}

export async function createPost(user, fields = {}) {
  const response = await sendPost(user, fields);
  if (response.status !== 201)
    throw new Error(`POST /posts returned ${response.status}: ${response.text}`);
  return response.body;
}

/** Inserts posts without photos, for tests that need many. Each row needs an `authorId`. */
export async function insertPosts(server, rows) {
  const values = rows.map((row) => ({
    id: randomUUID(),
    kind: "post",
    text: "",
    photoKeys: [],
    createdAt: server.clock.now(),
    ...row,
  }));
  if (values.length > 0) await server.database.insert(posts).values(values);
  return values;
}

export function sendComment(user, postId, fields = {}) {
  return user.post(`/posts/${postId}/comments`, { id: randomUUID(), text: "Lovely", ...fields });
}

export async function createComment(user, postId, fields = {}) {
  return (await sendComment(user, postId, fields).expect(201)).body;
}

export async function listTexts(user, path, query = {}) {
  return (await user.get(path, query).expect(200)).body.items.map(({ text }) => text);
}

/** Follows `nextCursor` to the end of a list. */
export async function listAllItems(user, path, limit) {
  const items = [];
  let cursor;
  do {
    const { body } = await user.get(path, { limit, cursor }).expect(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

/** A post by `author`, and two other users. */
export async function arrangeDiscussion(server) {
  const [author, commenter, reader] = [
    await server.createUser(),
    await server.createUser(),
    await server.createUser(),
  ];
  const [{ id: postId }] = await insertPosts(server, [{ authorId: author.id }]);
  return { author, commenter, reader, postId, postPath: `/posts/${postId}` };
}
