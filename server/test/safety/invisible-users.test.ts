import { describe, expect, it } from "vitest";
import { createGecko } from "../support/geckos.ts";
import { getUnreadCount, sendTestMessage } from "../support/messages.ts";
import { createComment, createPost } from "../support/posts.ts";
import { countUnreadActivity, reportAsNewUsers } from "../support/safety.ts";
import { startTestServer } from "../support/test-server.ts";
import { blockUser, followUser } from "../support/users.ts";

const server = await startTestServer();

/** `subject` appears in every list that `reader` can request, some of them about `host`. */
async function arrangeActiveSubject() {
  const [reader, subject, host] = [
    await server.createUser(),
    await server.createUser(),
    await server.createUser(),
  ];
  const hostPost = await createPost(host, { text: `Thanks @${subject.handle}` });
  const post = await createPost(subject, { text: `#eggs for @${reader.handle}` });
  await createPost(subject, { kind: "story" });
  await createGecko(subject, { visibility: "public" });
  await createComment(subject, hostPost.id);
  await sendTestMessage(subject, reader);
  await subject.put(`/posts/${hostPost.id}/like`).expect(204);
  await followUser(subject, host);
  await followUser(host, subject);
  await followUser(reader, subject);
  await reader.put(`/posts/${post.id}/save`).expect(204);
  const listPaths = [
    "/feed",
    "/stories",
    "/activity",
    "/conversations",
    "/me/saved-posts",
    "/hashtags/eggs/posts",
    "/discover/geckos",
    "/discover/keepers",
    "/discover/posts",
    `/discover/keeper-lookup?query=${subject.handle}`,
    `/posts?ids=${post.id}`,
    `/posts/${hostPost.id}/comments`,
    `/posts/${hostPost.id}/likes`,
    `/users/${host.id}/posts`,
    `/users/${host.id}/followers`,
    `/users/${host.id}/following`,
  ];
  return { reader, subject, host, hostPost, listPaths };
}

async function listPathsWithSubject({ reader, subject, listPaths }) {
  const responses = await Promise.all(listPaths.map((path) => reader.get(path).expect(200)));
  return listPaths.filter((_path, index) => responses[index].text.includes(subject.id));
}

async function listCounts({ reader, host, hostPost }) {
  const { likeCount, commentCount } = (await reader.get(`/posts/${hostPost.id}`)).body;
  const { followerCount, followingCount } = (await reader.get(`/users/${host.id}`)).body;
  const unreadCounts = [await countUnreadActivity(reader), await getUnreadCount(reader)];
  return [likeCount, commentCount, followerCount, followingCount, ...unreadCounts];
}

describe("a visible user", () => {
  it("is in every list", async () => {
    const arrangement = await arrangeActiveSubject();

    expect(await listPathsWithSubject(arrangement)).toEqual(arrangement.listPaths);
  });

  it("is in every count", async () => {
    expect(await listCounts(await arrangeActiveSubject())).toEqual([1, 1, 1, 1, 1, 1]);
  });
});

describe.each([
  ["whom the reader blocks", ({ reader, subject }) => blockUser(reader, subject)],
  ["who blocks the reader", ({ reader, subject }) => blockUser(subject, reader)],
  ["whom three reports hid", ({ subject }) => reportAsNewUsers(server, 3, "user", subject.id)],
  ["deleted but not yet erased", ({ subject }) => subject.delete(`/me?handle=${subject.handle}`)],
])("a user %s", (_cause, hideSubject) => {
  it("is in no list", async () => {
    const arrangement = await arrangeActiveSubject();

    await hideSubject(arrangement);

    expect(await listPathsWithSubject(arrangement)).toEqual([]);
  });

  it("is in no count", async () => {
    const arrangement = await arrangeActiveSubject();

    await hideSubject(arrangement);

    expect(await listCounts(arrangement)).toEqual([0, 0, 0, 0, 0, 0]);
  });
});
