import { describe, expect, it } from "vitest";
import { setUserRole } from "../../src/modules/moderation/roles.ts";
import { createPost } from "../support/posts.ts";
import { createDecision, getQueue, postReport, reportAsNewUsers } from "../support/safety.ts";
import { startTestServer } from "../support/test-server.ts";
import { blockUser, createModerator, followUser } from "../support/users.ts";

const server = await startTestServer();

async function createReportedUser(reportCount = 1) {
  const user = await server.createUser();
  await reportAsNewUsers(server, reportCount, "user", user.id);
  return user;
}

describe("the moderation queue", () => {
  it("groups the reports on one target", async () => {
    const post = await createPost(await server.createUser({ handle: "cheapcrests" }));
    for (const fields of [
      { reason: "spam" },
      { reason: "animalWelfare", detail: "Overcrowded" },
      { reason: "animalWelfare" },
    ]) {
      await postReport(await server.createUser(), "post", post.id, fields).expect(201);
    }

    expect(await getQueue(await createModerator(server))).toMatchObject({
      openCount: 1,
      items: [
        {
          targetId: post.id,
          author: { handle: "cheapcrests" },
          isHidden: true,
          reportCount: 3,
          reasonCounts: [
            { reason: "animalWelfare", count: 2 },
            { reason: "spam", count: 1 },
          ],
          details: ["Overcrowded"],
        },
      ],
    });
  });

  it("pages targets by their oldest report", async () => {
    const [first, second] = [await createReportedUser(), await createReportedUser()];
    await reportAsNewUsers(server, 1, "user", first.id);
    const moderator = await createModerator(server);

    const firstPage = await getQueue(moderator, { limit: 1 });
    const secondPage = await getQueue(moderator, { limit: 1, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ targetId: first.id }]);
    expect(secondPage).toMatchObject({ items: [{ targetId: second.id }], nextCursor: null });
  });

  it("counts the author's earlier actions, dismissals aside", async () => {
    const [author, moderator] = [await server.createUser(), await createModerator(server)];
    for (const type of ["hide", "dismiss"]) {
      const post = await createPost(author);
      await reportAsNewUsers(server, 1, "post", post.id);
      await createDecision(moderator, type, "post", post.id);
    }

    await reportAsNewUsers(server, 1, "user", author.id);

    expect((await getQueue(moderator)).items).toMatchObject([{ earlierActionCount: 1 }]);
  });

  it("shows an author who has blocked the moderator", async () => {
    const [author, moderator] = [await createReportedUser(), await createModerator(server)];

    await blockUser(author, moderator);

    expect((await getQueue(moderator)).items).toMatchObject([{ targetId: author.id }]);
  });

  it("leaves out reports on the moderator's own content", async () => {
    const moderator = await createModerator(server);

    await reportAsNewUsers(server, 1, "user", moderator.id);

    expect(await getQueue(moderator)).toMatchObject({ items: [], openCount: 0 });
  });

  it("tells moderators, and nobody else, of a new report", async () => {
    const [moderator, keeper] = [await createModerator(server), await server.createUser()];
    const moderatorSocket = await moderator.connectSocket();
    const keeperSocket = await keeper.connectSocket();

    await createReportedUser();
    await followUser(moderator, keeper);

    expect(await moderatorSocket.waitForEvents("moderation:changed")).toHaveLength(1);
    await keeperSocket.waitForEvents("activity:new");
    expect(keeperSocket.getEvents("moderation:changed")).toEqual([]);
  });

  it("refuses a keeper", async () => {
    await (await server.createUser()).get("/moderation/queue").expect(403);
  });
});

describe("the moderation log", () => {
  it("leaves out decisions on the moderator's own content", async () => {
    const [author, moderator] = [await createModerator(server), await createModerator(server)];
    await reportAsNewUsers(server, 1, "user", author.id);

    await createDecision(moderator, "dismiss", "user", author.id);

    expect((await author.get("/moderation/actions").expect(200)).body.items).toEqual([]);
  });
});

describe("appointing a moderator", () => {
  it("finds the handle in any case and applies to an existing session", async () => {
    const user = await server.createUser({ handle: "ines" });

    await setUserRole(server.database, "INES", "moderator");

    await user.get("/moderation/queue").expect(200);
  });

  it("skips an account whose handle is only the suggestion for Profile setup", async () => {
    await server.createUser({ handle: "ines", termsAcceptedAt: null });

    expect(await setUserRole(server.database, "ines", "moderator")).toBe(false);
  });

  it("reports an unknown handle", async () => {
    expect(await setUserRole(server.database, "nobody", "moderator")).toBe(false);
  });
});
