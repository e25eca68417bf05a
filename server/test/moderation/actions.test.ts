import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { posts } from "../../src/db/schema/posts.ts";
import { users } from "../../src/db/schema/users.ts";
import { eraseReportEvidenceJob } from "../../src/modules/moderation/jobs.ts";
import { runWhileLocked, waitUntilBlockedOrSettled } from "../support/locks.ts";
import {
  createReportedPost,
  getQueue,
  listActivity,
  listActivityKinds,
  postDecision,
  postReport,
  reportAsNewUsers,
} from "../support/safety.ts";
import { startTestServer } from "../support/test-server.ts";
import { createModerator } from "../support/users.ts";

const server = await startTestServer();

describe("hide", () => {
  it("hides the target and takes it off the queue", async () => {
    const { post, reader, moderator, decideOnPost } = await createReportedPost(server);

    await decideOnPost("hide");

    await reader.get(`/posts/${post.id}`).expect(404);
    expect((await getQueue(moderator)).items).toEqual([]);
  });

  it("gives the author the reason and the note, but not the moderator", async () => {
    const { author, decideOnPost } = await createReportedPost(server);

    await decideOnPost("hide", { reason: "fraud", note: "Not your photo" });

    expect(await listActivity(author)).toMatchObject([
      { kind: "contentHidden", actor: null, decision: { reason: "fraud", note: "Not your photo" } },
    ]);
  });

  it("needs a reason", async () => {
    const { post, moderator } = await createReportedPost(server);

    await postDecision(moderator, "hide", "post", post.id, { reason: undefined }).expect(422);
  });
});

describe("dismiss", () => {
  it("restores a hidden target and tells its author", async () => {
    const { author, post, reader, decideOnPost } = await createReportedPost(server, 3);

    await decideOnPost("dismiss");

    await reader.get(`/posts/${post.id}`).expect(200);
    expect(await listActivityKinds(author)).toEqual(["contentRestored"]);
  });

  it("keeps the moderator's note from the author", async () => {
    const { author, decideOnPost } = await createReportedPost(server, 3);

    await decideOnPost("dismiss", { note: "The reporters are rivals" });

    expect(await listActivity(author)).toMatchObject([{ decision: { note: null } }]);
  });

  it("stays silent when the target was never hidden", async () => {
    const { author, decideOnPost } = await createReportedPost(server);

    await decideOnPost("dismiss");

    expect(await listActivity(author)).toEqual([]);
  });

  it("stops the same reporters from hiding the target again", async () => {
    const { post, reporters, reader, decideOnPost } = await createReportedPost(server, 3);
    await decideOnPost("dismiss");

    for (const reporter of reporters) await postReport(reporter, "post", post.id).expect(201);

    await reader.get(`/posts/${post.id}`).expect(200);
  });

  it("lets three other reporters hide it again", async () => {
    const { post, reader, decideOnPost } = await createReportedPost(server, 3);
    await decideOnPost("dismiss");

    await reportAsNewUsers(server, 3, "post", post.id);

    await reader.get(`/posts/${post.id}`).expect(404);
  });
});

describe("suspend", () => {
  it("hides the target", async () => {
    const { post, reader, decideOnPost } = await createReportedPost(server);

    await decideOnPost("suspend");

    expect((await reader.get(`/posts/${post.id}`)).status).toBe(404);
  });

  it("makes the author read-only at once", async () => {
    const { author, reader, decideOnPost } = await createReportedPost(server);

    await decideOnPost("suspend");

    expect((await author.put(`/users/${reader.id}/follow`)).body.code).toBe("account_suspended");
  });

  it("holds no post row while it waits for a profile change", async () => {
    const { author, decideOnPost } = await createReportedPost(server);

    const { pendingDecision, unlockedPosts } = await runWhileLocked(
      server,
      (transaction) =>
        transaction.update(users).set({ bio: "Reds" }).where(eq(users.id, author.id)),
      async (transaction) => {
        const pendingDecision = decideOnPost("suspend");
        await waitUntilBlockedOrSettled(server, pendingDecision);
        const unlockedPosts = await transaction
          .select()
          .from(posts)
          .for("no key update", { skipLocked: true });
        return { pendingDecision, unlockedPosts };
      },
    );
    await pendingDecision;

    expect(unlockedPosts).toHaveLength(1);
  });

  it("tells the author live", async () => {
    const { author, decideOnPost } = await createReportedPost(server);
    const socket = await author.connectSocket();

    await decideOnPost("suspend");

    await socket.waitForEvents("account:changed");
    expect(await listActivityKinds(author)).toEqual(["accountSuspended"]);
  });
});

describe("a decision", () => {
  it("is logged once when it is replayed", async () => {
    const { moderator, decideOnPost } = await createReportedPost(server);
    const action = await decideOnPost("hide");

    await decideOnPost("hide", { id: action.id });

    expect((await moderator.get("/moderation/actions")).body.items).toMatchObject([
      { id: action.id, type: "hide", moderatorHandle: "mod_ines", undoneAt: null },
    ]);
  });

  it("succeeds for one of two concurrent moderators", async () => {
    const { post, moderator } = await createReportedPost(server);
    const otherModerator = await createModerator(server);

    const responses = await Promise.all([
      postDecision(moderator, "hide", "post", post.id),
      postDecision(otherModerator, "dismiss", "post", post.id),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it("is refused on the moderator's own content", async () => {
    const moderator = await createModerator(server);
    await reportAsNewUsers(server, 1, "user", moderator.id);

    const { body } = await postDecision(moderator, "dismiss", "user", moderator.id).expect(403);

    expect(body.code).toBe("cannot_moderate_own_content");
  });

  it("loses its evidence, and a deleted post's files, after 90 days", async () => {
    const { author, post, moderator, decideOnPost } = await createReportedPost(server);
    await decideOnPost("hide");
    await author.delete(`/posts/${post.id}`).expect(204);
    await server.runJobs();
    server.clock.advance({ days: 45 });
    await moderator.get("/me").expect(200);
    server.clock.advance({ days: 46 });

    await eraseReportEvidenceJob.run(server.context, {});
    await server.runJobs();

    expect((await moderator.get("/moderation/actions")).body.items[0].evidence).toBeNull();
    expect(await server.listStoredFiles()).toEqual([]);
  });
});
