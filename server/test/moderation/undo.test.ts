import { describe, expect, it } from "vitest";
import {
  createDecision,
  createReportedPost,
  getQueue,
  reportAsNewUsers,
} from "../support/safety.ts";
import { startTestServer } from "../support/test-server.ts";
import { createModerator } from "../support/users.ts";

const server = await startTestServer();

const postUndo = (moderator, action) => moderator.post(`/moderation/actions/${action.id}/undo`);
const getStatus = async (user) => (await user.get("/me").expect(200)).body.status;

describe("undo", () => {
  it("restores a hidden target", async () => {
    const { post, reader, moderator, decideOnPost } = await createReportedPost(server);

    await postUndo(moderator, await decideOnPost("hide")).expect(200);

    expect((await reader.get(`/posts/${post.id}`)).status).toBe(200);
  });

  it("reopens the reports", async () => {
    const { post, moderator, decideOnPost } = await createReportedPost(server);

    await postUndo(moderator, await decideOnPost("hide")).expect(200);

    expect((await getQueue(moderator)).items).toMatchObject([{ targetId: post.id }]);
  });

  it("is logged with its moderator", async () => {
    const { moderator, decideOnPost } = await createReportedPost(server);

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
    const { post, reader, moderator, decideOnPost } = await createReportedPost(server, 3);
    const action = await decideOnPost("dismiss");

    await postUndo(moderator, action).expect(200);

    await reader.get(`/posts/${post.id}`).expect(404);
  });

  it("lifts a suspension only when every other is undone", async () => {
    const { author, moderator, decideOnPost } = await createReportedPost(server);
    await reportAsNewUsers(server, 1, "user", author.id);
    const postAction = await decideOnPost("suspend");
    const profileAction = await createDecision(moderator, "suspend", "user", author.id);

    await postUndo(moderator, postAction).expect(200);
    expect(await getStatus(author)).toBe("suspended");
    await postUndo(moderator, profileAction).expect(200);
    expect(await getStatus(author)).toBe("active");
  });

  it("is refused while a newer action on the target is not undone", async () => {
    const { post, moderator, decideOnPost } = await createReportedPost(server);
    const dismissal = await decideOnPost("dismiss");
    await reportAsNewUsers(server, 1, "post", post.id);
    await decideOnPost("hide");

    const { body } = await postUndo(moderator, dismissal).expect(409);

    expect(body.code).toBe("newer_action_exists");
  });

  it("changes nothing when it is repeated after a new decision", async () => {
    const { post, reader, moderator, decideOnPost } = await createReportedPost(server);
    const firstAction = await decideOnPost("hide");
    await postUndo(moderator, firstAction).expect(200);
    await decideOnPost("hide");

    await postUndo(moderator, firstAction).expect(200);

    await reader.get(`/posts/${post.id}`).expect(404);
  });
});
