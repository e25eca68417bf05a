import { sql } from "drizzle-orm";
import { describe, expect, it, vi } from "vitest";
import { eraseAccountJob } from "../../src/modules/accounts/jobs.ts";
import { eraseUser, listTablesContaining } from "../support/accounts.ts";
import { createGecko, createWeight } from "../support/geckos.ts";
import { lockTable, waitUntilBlockedOrSettled } from "../support/locks.ts";
import { sendTestMessage } from "../support/messages.ts";
import { createComment, createPost, sendPost } from "../support/posts.ts";
import { createDecision, postReport } from "../support/safety.ts";
import { shareGecko } from "../support/sharing.ts";
import { startTestServer } from "../support/test-server.ts";
import { blockUser, createModerator, followUser } from "../support/users.ts";

const server = await startTestServer();

/** Every piece of text that the deleted user writes contains it. */
const MARKER = "erasable";

async function createCommunityRecords(user, peer) {
  const post = await createPost(user, { text: `#${MARKER}` });
  const story = await createPost(peer, { kind: "story" });
  const peerPost = await createPost(peer);
  const comment = await createComment(user, peerPost.id, { text: MARKER });
  await createComment(peer, post.id);
  await peer.put(`/comments/${comment.id}/like`).expect(204);
  await user.put(`/posts/${peerPost.id}/like`).expect(204);
  await user.put(`/posts/${peerPost.id}/save`).expect(204);
  await followUser(user, peer);
  await user.put(`/stories/${story.id}/view`, { seenPhotoCount: 1 }).expect(204);
  await followUser(peer, user);
  await sendTestMessage(user, peer, { text: MARKER, photoKey: await user.uploadPhoto() });
  await postReport(peer, "post", post.id).expect(201);
  await postReport(user, "post", peerPost.id, { detail: MARKER }).expect(201);
}

/** Full siblings, owned by `breeder`, whose sire and grandsire belong to `user`. */
async function createDependentPedigree(user, breeder) {
  const fields = { name: MARKER, notes: MARKER, morph: MARKER, sex: "male", visibility: "public" };
  const grandsire = await createGecko(user, fields);
  const photoKeys = [await user.uploadPhoto()];
  const sire = await createGecko(user, { ...fields, photoKeys, sireId: grandsire.id });
  await createWeight(user, sire.id, { note: MARKER });
  await shareGecko(user, sire.id);
  const dam = await createGecko(breeder, { sex: "female" });
  const parents = { sireId: sire.id, damId: dam.id };
  const male = await createGecko(breeder, { ...parents, sex: "male" });
  const female = await createGecko(breeder, { ...parents, sex: "female" });
  return { grandsire, sire, pair: { maleId: male.id, femaleId: female.id } };
}

describe("the erase job", () => {
  it("leaves no row that holds the user's id or text", async () => {
    const user = await server.createUser({ handle: MARKER, bio: MARKER });
    const [peer, blockedUser] = [await server.createUser(), await server.createUser()];
    await createCommunityRecords(user, peer);
    await createDependentPedigree(user, peer);
    await createGecko(user, { name: MARKER });
    await blockUser(user, blockedUser);
    expect((await listTablesContaining(server, user.id, MARKER)).length).toBeGreaterThan(12);

    await eraseUser(server, user);

    expect(await listTablesContaining(server, user.id, MARKER)).toEqual([]);
  });

  it("deletes the user's files and those of their conversations, and no others", async () => {
    const [user, peer] = [await server.createUser(), await server.createUser()];
    const keptKey = await peer.uploadPhoto();
    await createPost(peer, { photoKeys: [keptKey] });
    await createPost(user);
    await user.patch("/me", { avatarKey: await user.uploadPhoto() }).expect(200);
    await sendTestMessage(peer, user, { photoKey: await peer.uploadPhoto() });

    await eraseUser(server, user);

    expect((await server.listStoredFiles()).sort()).toEqual(
      ["large", "medium", "small"].map((size) => `${keptKey}-${size}.jpg`),
    );
  });

  it("keeps only the geckos that another keeper's pedigree depends on", async () => {
    const [user, breeder] = [await server.createUser(), await server.createUser()];
    const { grandsire, sire } = await createDependentPedigree(user, breeder);
    await createGecko(user, { sireId: sire.id });

    await eraseUser(server, user);

    const { rows } = await server.database.execute(
      sql`select id, name, sex, sire_id from geckos where owner_id is null order by sire_id`,
    );
    expect(rows).toEqual([
      { id: sire.id, name: "", sex: "male", sire_id: grandsire.id },
      { id: grandsire.id, name: "", sex: "male", sire_id: null },
    ]);
  });

  it("changes no descendant's coefficient", async () => {
    const [user, breeder] = [await server.createUser(), await server.createUser()];
    const { pair } = await createDependentPedigree(user, breeder);

    await eraseUser(server, user);

    expect((await breeder.get("/pairing", pair).expect(200)).body.coefficient).toBe(0.25);
  });

  it("keeps the moderation log, without the user's id", async () => {
    const [user, reporter] = [await server.createUser(), await server.createUser()];
    const moderator = await createModerator(server);
    const post = await createPost(user);
    await postReport(reporter, "post", post.id).expect(201);
    await createDecision(moderator, "hide", "post", post.id);

    await eraseUser(server, user);

    const { rows } = await server.database.execute(
      sql`select type, author_id from moderation_actions`,
    );
    expect(rows).toEqual([{ type: "hide", author_id: null }]);
    await moderator.get("/moderation/actions").expect(200);
  });

  it("leaves no id in the log of a decision on the user's profile", async () => {
    const [user, reporter] = [await server.createUser(), await server.createUser()];
    await postReport(reporter, "user", user.id).expect(201);
    await createDecision(await createModerator(server), "hide", "user", user.id);

    await eraseUser(server, user);

    expect(await listTablesContaining(server, user.id)).toEqual([]);
  });

  it("erases a post that commits after the account's deletion", async () => {
    const user = await server.createUser();
    const photoKeys = [await user.uploadPhoto()];
    const unlockTable = await lockTable(server, "posts");
    const pendingPost = sendPost(user, { text: MARKER, photoKeys });
    await waitUntilBlockedOrSettled(server, pendingPost);
    await user.delete(`/me?handle=${user.handle}`).expect(204);
    await unlockTable();
    await pendingPost;

    await server.runJobs();

    expect(await listTablesContaining(server, user.id, MARKER)).toEqual([]);
  });

  it("resumes after a storage failure", async () => {
    const user = await server.createUser();
    await createPost(user);
    await user.delete(`/me?handle=${user.handle}`).expect(204);
    const runJob = () => eraseAccountJob.run(server.context, { userId: user.id });
    vi.spyOn(server.context.storage, "deleteFile").mockRejectedValueOnce(new Error("Disk error"));

    await expect(runJob()).rejects.toThrow("Disk error");
    await runJob();

    expect(await server.listStoredFiles()).toEqual([]);
    expect(await listTablesContaining(server, user.id)).toEqual([]);
  });

  it("does nothing to an account that was not deleted", async () => {
    const user = await server.createUser();

    await eraseAccountJob.run(server.context, { userId: user.id });

    await user.get("/me").expect(200);
  });
});
