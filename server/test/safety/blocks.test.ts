import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createGecko } from "../support/geckos.ts";
import { createMessageInput, sendTestMessage } from "../support/messages.ts";
import { createComment, createPost } from "../support/posts.ts";
import { countUnreadActivity, listActivity } from "../support/safety.ts";
import { startTestServer } from "../support/test-server.ts";
import { blockUser, followUser, unblockUser } from "../support/users.ts";

const server = await startTestServer();

async function createMutualFollowers() {
  const [alice, bob] = [await server.createUser(), await server.createUser()];
  await followUser(alice, bob);
  await followUser(bob, alice);
  return { alice, bob };
}

describe.each([
  ["the blocker", (alice, bob) => blockUser(alice, bob)],
  ["the blocked user", (alice, bob) => blockUser(bob, alice)],
])("after a block, %s", (_side, createBlock) => {
  it("cannot open the other's profile, post or gecko", async () => {
    const { alice, bob } = await createMutualFollowers();
    const post = await createPost(bob);
    const gecko = await createGecko(bob, { visibility: "public" });

    await createBlock(alice, bob);

    await alice.get(`/users/${bob.id}`).expect(404);
    await alice.get(`/posts/${post.id}`).expect(404);
    await alice.get(`/geckos/${gecko.id}`).expect(404);
  });

  it("cannot follow or message the other", async () => {
    const { alice, bob } = await createMutualFollowers();

    await createBlock(alice, bob);

    await alice.put(`/users/${bob.id}/follow`).expect(404);
    await alice.post("/messages", createMessageInput(bob)).expect(404);
  });

  it("gets no event from the other on an open socket", async () => {
    const { alice, bob } = await createMutualFollowers();
    const socket = await alice.connectSocket();
    await createBlock(alice, bob);
    expect(await socket.waitForEvents("user:visibility")).toEqual([
      { userId: bob.id, isVisible: false },
    ]);

    await createPost(bob);
    const ownPost = await createPost(alice);

    expect(await socket.waitForEvents("feed:new")).toMatchObject([{ postId: ownPost.id }]);
  });
});

describe("blocking", () => {
  it("hides a comment on a third user's post, and its count, from the blocker only", async () => {
    const { alice, bob } = await createMutualFollowers();
    const carol = await server.createUser();
    const post = await createPost(carol);
    await createComment(bob, post.id);

    await blockUser(alice, bob);

    expect((await alice.get(`/posts/${post.id}/comments`)).body.items).toEqual([]);
    expect((await alice.get(`/users/${carol.id}/posts`)).body.items[0].commentCount).toBe(0);
    expect((await carol.get(`/users/${carol.id}/posts`)).body.items[0].commentCount).toBe(1);
  });

  it("ends both follows permanently", async () => {
    const { alice, bob } = await createMutualFollowers();

    await blockUser(alice, bob);
    await unblockUser(alice, bob);

    const { body: profile } = await alice.get(`/users/${bob.id}`).expect(200);
    expect(profile).toMatchObject({ isFollowing: false, followsViewer: false });
    expect(await listActivity(alice)).toEqual([]);
  });

  it("cancels a pending link request permanently", async () => {
    const [breeder, keeper] = [await server.createUser(), await server.createUser()];
    const sire = await createGecko(breeder, { sex: "male", visibility: "public" });
    const child = await createGecko(keeper, { sireId: sire.id });

    await blockUser(breeder, keeper);
    await unblockUser(breeder, keeper);

    expect((await keeper.get(`/geckos/${child.id}`)).body.sireId).toBeNull();
    expect(await countUnreadActivity(breeder)).toBe(0);
  });

  it("delivers events again after an unblock, on an open socket", async () => {
    const { alice, bob } = await createMutualFollowers();
    const socket = await alice.connectSocket();
    await blockUser(alice, bob);
    await unblockUser(alice, bob);

    const message = await sendTestMessage(bob, alice);

    expect(await socket.waitForEvents("message:new")).toMatchObject([
      { message: { id: message.id } },
    ]);
  });

  it("stays in force while the other user's own block remains", async () => {
    const { alice, bob } = await createMutualFollowers();
    await blockUser(alice, bob);
    await blockUser(bob, alice);

    await unblockUser(alice, bob);

    await alice.get(`/users/${bob.id}`).expect(404);
  });

  it("lists a twice-blocked user once, for the blocker only", async () => {
    const { alice, bob } = await createMutualFollowers();

    await blockUser(alice, bob);
    await blockUser(alice, bob);

    expect((await alice.get("/me/blocks")).body.items).toMatchObject([{ id: bob.id }]);
    expect((await bob.get("/me/blocks")).body.items).toEqual([]);
  });

  it("is open to a suspended user", async () => {
    const suspended = await server.createUser({ status: "suspended" });
    const other = await server.createUser();

    await blockUser(suspended, other);

    await other.get(`/users/${suspended.id}`).expect(404);
  });

  it("refuses the caller's own id", async () => {
    const user = await server.createUser();

    const { body } = await user.put(`/users/${user.id}/block`).expect(422);

    expect(body.code).toBe("cannot_block_self");
  });

  it("answers 404 for an unknown user", async () => {
    const user = await server.createUser();

    await user.put(`/users/${randomUUID()}/block`).expect(404);
  });
});
