import { describe, expect, it } from "vitest";
import { createBadInputFixture, createKeeperWithRecords } from "../support/bad-input-fixture.ts";
import { createExampleFactory } from "../support/example-requests.ts";
import { listOperations, METHODS, sendOperation } from "../support/operations.ts";
import { reportAsNewUsers } from "../support/safety.ts";
import { startTestServer } from "../support/test-server.ts";
import { blockUser } from "../support/users.ts";

const server = await startTestServer();

/** These change only a row of the caller's, and return nothing. */
const UNCHECKED_OPERATION_IDS = ["blockUser", "unblockUser", "unfollowUser", "unsavePost"];

/** Calls every route under `/<resource>/{id}`, and lists those that do not answer 404. */
async function listAnsweringOperations(fixture, recordsByResource) {
  const createExample = createExampleFactory(server, fixture);
  const answeringIds = [];
  for (const operation of METHODS.flatMap(listOperations)) {
    const record = recordsByResource[operation.path.match(/^\/(\w+)\/\{id\}/)?.[1]];
    if (!record || operation["x-access"] === "anonymous") continue;
    if (UNCHECKED_OPERATION_IDS.includes(operation.operationId)) continue;
    const example = await createExample(operation);
    const params = { ...example.params, id: record.id };
    const { status } = await sendOperation(operation, { ...example, params });
    if (status !== 404) answeringIds.push(operation.operationId);
  }
  return answeringIds;
}

/** A third keeper's records, because the examples need the fixture's other keeper to be visible. */
async function arrangeRecords() {
  const fixture = await createBadInputFixture(server);
  const target = await createKeeperWithRecords(server, "target");
  const records = {
    users: target.user,
    posts: target.post,
    stories: target.story,
    comments: target.comment,
    geckos: target.female,
  };
  return { fixture, target, records };
}

describe("every route that takes another keeper's record by id", () => {
  it("can reach a visible one", async () => {
    const { fixture, records } = await arrangeRecords();

    expect(await listAnsweringOperations(fixture, records)).toEqual(
      expect.arrayContaining([
        "getProfile",
        "likePost",
        "recordStoryView",
        "listReplies",
        "getLineage",
      ]),
    );
  });

  it.each([
    ["the caller blocks", (caller, keeper) => blockUser(caller, keeper)],
    ["blocks the caller", (caller, keeper) => blockUser(keeper, caller)],
    ["three reports hid", (_caller, keeper) => reportAsNewUsers(server, 3, "user", keeper.id)],
    [
      "deleted the account",
      (_caller, keeper) => keeper.delete(`/me?handle=${keeper.handle}`).expect(204),
    ],
  ])("answers 404 for a keeper that %s", async (_cause, hideKeeper) => {
    const { fixture, target, records } = await arrangeRecords();

    await hideKeeper(fixture.own.user, target.user);

    expect(await listAnsweringOperations(fixture, records)).toEqual([]);
  });

  it("answers 404 for a private gecko", async () => {
    const { fixture, target } = await arrangeRecords();

    expect(await listAnsweringOperations(fixture, { geckos: target.privateSire })).toEqual([]);
  });

  it("answers 404 for a hidden post, story, comment or gecko", async () => {
    const { fixture, records } = await arrangeRecords();
    const { posts, stories, comments, geckos } = records;

    await reportAsNewUsers(server, 3, "comment", comments.id);
    await reportAsNewUsers(server, 3, "post", posts.id);
    await reportAsNewUsers(server, 3, "post", stories.id);
    await reportAsNewUsers(server, 3, "gecko", geckos.id);

    expect(await listAnsweringOperations(fixture, { posts, stories, comments, geckos })).toEqual(
      [],
    );
  });
});
