import { eq } from "drizzle-orm";
import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { posts } from "../../src/db/schema/posts.ts";
import { users } from "../../src/db/schema/users.ts";
import { createGecko } from "../support/geckos.ts";
import { runWhileLocked, sendBeforeCommit, waitUntilBlockedOrSettled } from "../support/locks.ts";
import {
  createComment,
  createPost,
  insertPosts,
  listAllItems,
  listTexts,
} from "../support/posts.ts";
import { startTestServer } from "../support/test-server.ts";
import { blockUser, createFollowedUser } from "../support/users.ts";

const server = await startTestServer();

const UTRECHT = "1420:1851";
const AMSTERDAM = "1423:1849";
const BERLIN = "1425:1934";

describe("contents", () => {
  it("are own, followed and nearby posts, newest first, with the nearby ones marked", async () => {
    const reader = await server.createUser({ geoCell: UTRECHT });
    await createPost(reader, { text: "Own" });
    await createPost(await createFollowedUser(server, reader, { geoCell: BERLIN }), {
      text: "Followed",
    });
    await createPost(await server.createUser({ geoCell: AMSTERDAM }), { text: "Nearby" });
    await createPost(await server.createUser({ geoCell: BERLIN }), { text: "Distant" });

    const { body } = await reader.get("/feed");

    expect(body.items.map(({ text, isNearby }) => [text, isNearby])).toEqual([
      ["Nearby", true],
      ["Followed", false],
      ["Own", false],
    ]);
  });

  it("leave out a neighbour who is no longer discoverable", async () => {
    const reader = await server.createUser({ geoCell: UTRECHT });
    const neighbour = await server.createUser({ geoCell: UTRECHT });
    await createPost(neighbour);

    await neighbour.patch("/me", { discoverable: false }).expect(200);

    expect(await listTexts(reader, "/feed")).toEqual([]);
  });

  it("leave out a post written while its author's location is being cleared", async () => {
    const reader = await server.createUser({ geoCell: UTRECHT });
    const neighbour = await server.createUser({ geoCell: UTRECHT });
    const photoKeys = [await neighbour.uploadPhoto()];

    await sendBeforeCommit(
      server,
      (transaction) =>
        transaction.update(users).set({ geoCell: null }).where(eq(users.id, neighbour.id)),
      () => createPost(neighbour, { photoKeys }),
    );

    expect(await listTexts(reader, "/feed")).toEqual([]);
  });

  it("leave out stories", async () => {
    const reader = await server.createUser();

    await createPost(reader, { kind: "story" });

    expect(await listTexts(reader, "/feed")).toEqual([]);
  });

  it("include a hidden post only for its author", async () => {
    const reader = await server.createUser();
    const author = await createFollowedUser(server, reader);

    await insertPosts(server, [{ authorId: author.id, text: "Hidden", hidden: true }]);

    expect(await listTexts(reader, "/feed")).toEqual([]);
    expect(await listTexts(author, "/feed")).toEqual(["Hidden"]);
  });
});

describe("live events", () => {
  it("list a post in the cell that its author was moving to while it was created", async () => {
    const reader = await server.createUser({ geoCell: BERLIN });
    const author = await server.createUser({ geoCell: UTRECHT });
    const moveAuthor = (transaction) =>
      transaction.update(users).set({ geoCell: BERLIN }).where(eq(users.id, author.id));

    const { creation } = await runWhileLocked(server, moveAuthor, async () => {
      const creation = createPost(author, { text: "Moved" });
      await waitUntilBlockedOrSettled(server, creation);
      return { creation };
    });
    await creation;

    expect(await listTexts(reader, "/feed")).toEqual(["Moved"]);
  });

  it("give one row and one event for an author who is both followed and nearby", async () => {
    const reader = await server.createUser({ geoCell: UTRECHT });
    const author = await createFollowedUser(server, reader, { geoCell: AMSTERDAM });
    const socket = await reader.connectSocket();

    const post = await createPost(author, { text: "Once" });
    await createComment(author, post.id);
    await socket.waitForEvents("comment:new");

    expect(socket.getEvents("feed:new")).toEqual([{ postId: post.id, authorId: author.id }]);
    expect(await listTexts(reader, "/feed")).toEqual(["Once"]);
  });

  it("reach neighbours, except across a block", async () => {
    const reader = await server.createUser({ geoCell: UTRECHT });
    const blocker = await server.createUser({ geoCell: AMSTERDAM });
    const neighbour = await server.createUser({ geoCell: AMSTERDAM });
    await blockUser(blocker, reader);
    const socket = await reader.connectSocket();

    await createPost(blocker, { text: "Blocked" });
    const post = await createPost(neighbour, { text: "Visible" });

    expect(await socket.waitForEvents("feed:new")).toEqual([
      { postId: post.id, authorId: neighbour.id },
    ]);
    expect(await listTexts(reader, "/feed")).toEqual(["Visible"]);
  });
});

describe("paging", () => {
  it("returns four posts of one millisecond once each, at page size 2", async () => {
    const reader = await server.createUser();
    server.clock.freeze();
    const rows = await insertPosts(server, Array(4).fill({ authorId: reader.id }));

    const items = await listAllItems(reader, "/feed", 2);

    expect(items.map(({ id }) => id)).toEqual(
      rows
        .map(({ id }) => id)
        .sort()
        .reverse(),
    );
  });

  it("is not shifted by a post that arrives between pages", async () => {
    const reader = await server.createUser();
    await insertPosts(
      server,
      ["1", "2", "3"].map((text) => ({ authorId: reader.id, text })),
    );
    const { nextCursor } = (await reader.get("/feed", { limit: 2 })).body;

    await createPost(reader, { text: "4" });

    expect(await listTexts(reader, "/feed", { limit: 2, cursor: nextCursor })).toEqual(["1"]);
  });

  it("lists every visible post once and in order, for any posts and page size", async () => {
    const reader = await server.createUser({ geoCell: UTRECHT });
    const blocked = await server.createUser({ geoCell: AMSTERDAM });
    await blockUser(reader, blocked);
    const sources = [
      { authorId: (await createFollowedUser(server, reader)).id, geoCell: null, isInFeed: true },
      {
        authorId: (await createFollowedUser(server, reader)).id,
        geoCell: AMSTERDAM,
        isInFeed: true,
      },
      { authorId: (await server.createUser()).id, geoCell: AMSTERDAM, isInFeed: true },
      { authorId: (await server.createUser()).id, geoCell: BERLIN, isInFeed: false },
      { authorId: blocked.id, geoCell: AMSTERDAM, isInFeed: false },
    ];
    const postArbitrary = fc.record({
      id: fc.uuid({ version: 4 }),
      source: fc.constantFrom(...sources),
      createdAt: fc.integer({ min: 0, max: 5 }).map((offsetMs) => new Date(1e12 + offsetMs)),
      hidden: fc.boolean(),
    });
    const postsArbitrary = fc.uniqueArray(postArbitrary, {
      selector: ({ id }) => id,
      maxLength: 40,
      size: "max",
    });

    const property = fc.asyncProperty(
      postsArbitrary,
      fc.integer({ min: 1, max: 6 }),
      async (rows, limit) => {
        await server.database.delete(posts);
        await insertPosts(
          server,
          rows.map(({ source, ...row }) => ({ ...source, ...row })),
        );
        const expectedIds = rows
          .filter(({ source, hidden }) => source.isInFeed && !hidden)
          .sort(
            (first, second) =>
              second.createdAt - first.createdAt || (first.id < second.id ? 1 : -1),
          )
          .map(({ id }) => id);

        const items = await listAllItems(reader, "/feed", limit);

        expect(items.map(({ id }) => id)).toEqual(expectedIds);
      },
    );
    await fc.assert(property, { seed: 2016, numRuns: 25 });
  });

  it("runs two statements whatever the page size", async () => {
    const reader = await server.createUser();
    const fields = {
      photoKeys: [await reader.uploadPhoto()],
      geckoIds: [(await createGecko(reader)).id],
    };
    await insertPosts(server, Array(50).fill({ authorId: reader.id, ...fields }));

    const statementCounts = [
      await server.countStatements(() => reader.get("/feed", { limit: 1 }).expect(200)),
      await server.countStatements(() => reader.get("/feed", { limit: 50 }).expect(200)),
    ];

    expect(statementCounts).toEqual([2, 2]);
  });
});

it("answers 404 for a keeper's posts across a block", async () => {
  const [author, reader] = [await server.createUser(), await server.createUser()];
  await createPost(author, { text: "Visible" });
  expect(await listTexts(reader, `/users/${author.id}/posts`)).toEqual(["Visible"]);

  await blockUser(author, reader);

  await reader.get(`/users/${author.id}/posts`).expect(404);
});
