import { describe, expect, it } from "vitest";
import { eraseReportEvidenceJob } from "../../src/modules/moderation/jobs.ts";
import { createPost } from "../support/posts.ts";
import {
  createDecision,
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

async function createReportedPost(reportCount = 1) {
  const author = await server.createUser();
  const post = await createPost(author);
  const reporters = await reportAsNewUsers(server, reportCount, "post", post.id);
  const moderator = await server.createUser({ handle: "mod_ines", role: "moderator" });
  const decideOnPost = (type, fields = {}) =>
    createDecision(moderator, type, "post", post.id, fields);
  return { author, post, reporters, reader: reporters[0], moderator, decideOnPost };
}

const postUndo = (moderator, action) => moderator.post(`/moderation/actions/${action.id}/undo`);
const getStatus = async (user) => (await user.get("/me").expect(200)).body.status;

describe("hide", () => {
  it("hides the target and takes it off the queue", async () => {
    const { post, reader, moderator, decideOnPost } = await createReportedPost();

    await decideOnPost("hide");

    await reader.get(`/posts/${post.id}`).expect(404);
    expect((await getQueue(moderator)).items).toEqual([]);
  });

  it("gives the author the reason and the note, but not the moderator", async () => {
    const { author, decideOnPost } = await createReportedPost();

    await decideOnPost("hide", { reason: "fraud", note: "Not your photo" });

    expect(await listActivity(author)).toMatchObject([
      { kind: "contentHidden", actor: null, decision: { reason: "fraud", note: "Not your photo" } },
    ]);
  });

  it("needs a reason", async () => {
    const { post, moderator } = await createReportedPost();

    await postDecision(moderator, "hide", "post", post.id, { reason: undefined }).expect(422);
  });
});

describe("dismiss", () => {
  it("restores a hidden target and tells its author", async () => {
    const { author, post, reader, decideOnPost } = await createReportedPost(3);

    await decideOnPost("dismiss");

    await reader.get(`/posts/${post.id}`).expect(200);
    expect(await listActivityKinds(author)).toEqual(["contentRestored"]);
  });

  it("keeps the moderator's note from the author", async () => {
    const { author, decideOnPost } = await createReportedPost(3);

    await decideOnPost("dismiss", { note: "The reporters are rivals" });

    expect(await listActivity(author)).toMatchObject([{ decision: { note: null } }]);
  });

  it("stays silent when the target was never hidden", async () => {
    const { author, decideOnPost } = await createReportedPost();

    await decideOnPost("dismiss");

    expect(await listActivity(author)).toEqual([]);
  });

  it("stops the same reporters from hiding the target again", async () => {
    const { post, reporters, reader, decideOnPost } = await createReportedPost(3);
    await decideOnPost("dismiss");

    for (const reporter of reporters) await postReport(reporter, "post", post.id).expect(201);

    await reader.get(`/posts/${post.id}`).expect(200);
  });

  it("lets three other reporters hide it again", async () => {
    const { post, reader, decideOnPost } = await createReportedPost(3);
    await decideOnPost("dismiss");

    await reportAsNewUsers(server, 3, "post", post.id);

    await reader.get(`/posts/${post.id}`).expect(404);
  });
});

describe("suspend", () => {
  it("hides the target", async () => {
    const { post, reader, decideOnPost } = await createReportedPost();

    await decideOnPost("suspend");

    expect((await reader.get(`/posts/${post.id}`)).status).toBe(404);
  });

  it("makes the author read-only at once", async () => {
    const { author, reader, decideOnPost } = await createReportedPost();

    await decideOnPost("suspend");

    expect((await author.put(`/users/${reader.id}/follow`)).body.code).toBe("account_suspended");
  });

  it("tells the author live", async () => {
    const { author, decideOnPost } = await createReportedPost();
    const socket = await author.connectSocket();

    await decideOnPost("suspend");

    await socket.waitForEvents("account:changed");
    expect(await listActivityKinds(author)).toEqual(["accountSuspended"]);
  });
});

describe("a decision", () => {
  it("is logged once when it is replayed", async () => {
    const { moderator, decideOnPost } = await createReportedPost();
    const action = await decideOnPost("hide");

    await decideOnPost("hide", { id: action.id });

    expect((await moderator.get("/moderation/actions")).body.items).toMatchObject([
      { id: action.id, type: "hide", moderatorHandle: "mod_ines", undoneAt: null },
    ]);
  });

  it("succeeds for one of two concurrent moderators", async () => {
    const { post, moderator } = await createReportedPost();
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
    const { author, post, moderator, decideOnPost } = await createReportedPost();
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

describe("undo", () => {
  it("restores a hidden target", async () => {
    const { post, reader, moderator, decideOnPost } = await createReportedPost();

    await postUndo(moderator, await decideOnPost("hide")).expect(200);

    expect((await reader.get(`/posts/${post.id}`)).status).toBe(200);
  });

  it("reopens the reports", async () => {
    const { post, moderator, decideOnPost } = await createReportedPost();

    await postUndo(moderator, await decideOnPost("hide")).expect(200);

    expect((await getQueue(moderator)).items).toMatchObject([{ targetId: post.id }]);
  });

  it("is logged with its moderator", async () => {
    const { moderator, decideOnPost } = await createReportedPost();

    const { body } = await postUndo(moderator, await decideOnPost("hide")).expect(200);

    expect(body.undoneByHandle).toBe("mod_ines");
  });

  it("is refused on the moderator's own content", async () => {
    const [author, moderator] = [await createModerator(server), await createModerator(server)];
    await reportAsNewUsers(server, 1, "user", author.id);
    const action = await createDecision(moderator, "hide", "user", author.id);

    const { body } = await postUndo(author, action);

    expect(body.code).toBe("cannot_moderate_own_content");
  });

  it("puts a dismissed target with three reports back under review", async () => {
    const { post, reader, moderator, decideOnPost } = await createReportedPost(3);
    const action = await decideOnPost("dismiss");

    await postUndo(moderator, action).expect(200);

    await reader.get(`/posts/${post.id}`).expect(404);
  });

  it("lifts a suspension only when every other is undone", async () => {
    const { author, moderator, decideOnPost } = await createReportedPost();
    await reportAsNewUsers(server, 1, "user", author.id);
    const postAction = await decideOnPost("suspend");
    const profileAction = await createDecision(moderator, "suspend", "user", author.id);

    await postUndo(moderator, postAction).expect(200);
    expect(await getStatus(author)).toBe("suspended");
    await postUndo(moderator, profileAction).expect(200);
    expect(await getStatus(author)).toBe("active");
  });

  it("is refused while a newer action on the target is not undone", async () => {
    const { post, moderator, decideOnPost } = await createReportedPost();
    const dismissal = await decideOnPost("dismiss");
    await reportAsNewUsers(server, 1, "post", post.id);
    await decideOnPost("hide");

    const { body } = await postUndo(moderator, dismissal).expect(409);

    expect(body.code).toBe("newer_action_exists");
  });

  it("changes nothing when it is repeated after a new decision", async () => {
    const { post, reader, moderator, decideOnPost } = await createReportedPost();
    const firstAction = await decideOnPost("hide");
    await postUndo(moderator, firstAction).expect(200);
    await decideOnPost("hide");

    await postUndo(moderator, firstAction).expect(200);

    await reader.get(`/posts/${post.id}`).expect(404);
  });
});
