import { randomUUID } from "node:crypto";
import { createPost } from "./posts.ts";
import { createModerator } from "./users.ts";

export function postReport(reporter, targetType, targetId, fields = {}) {
  const report = { id: randomUUID(), targetType, targetId, reason: "spam", ...fields };
  return reporter.post("/reports", report);
}

/** Reports the target as `count` new users, and resolves to them. */
export async function reportAsNewUsers(server, count, targetType, targetId) {
  const reporters = [];
  for (let index = 0; index < count; index++) {
    const reporter = await server.createUser();
    await postReport(reporter, targetType, targetId).expect(201);
    reporters.push(reporter);
  }
  return reporters;
}

export function postDecision(moderator, type, targetType, targetId, fields = {}) {
  const action = { id: randomUUID(), type, targetType, targetId, reason: "spam", ...fields };
  return moderator.post("/moderation/actions", action);
}

export async function createDecision(moderator, type, targetType, targetId, fields = {}) {
  return (await postDecision(moderator, type, targetType, targetId, fields).expect(201)).body;
}

/** A post with `reportCount` open reports, and a moderator who can decide on it. */
export async function createReportedPost(server, reportCount = 1) {
  const author = await server.createUser();
  const post = await createPost(author);
  const reporters = await reportAsNewUsers(server, reportCount, "post", post.id);
  const moderator = await createModerator(server, { handle: "mod_ines" });
  const decideOnPost = (type, fields = {}) =>
    createDecision(moderator, type, "post", post.id, fields);
  return { author, post, reporters, reader: reporters[0], moderator, decideOnPost };
}

export async function getQueue(moderator, query = {}) {
  return (await moderator.get("/moderation/queue", query).expect(200)).body;
}

export async function listActivity(user, query = {}) {
  return (await user.get("/activity", query).expect(200)).body.items;
}

export async function listActivityKinds(user) {
  return (await listActivity(user)).map(({ kind }) => kind);
}

export async function countUnreadActivity(user) {
  return (await user.get("/activity/unread").expect(200)).body.count;
}
