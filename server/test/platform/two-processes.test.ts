import { fork } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { sql } from "drizzle-orm";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";
import { createDatabaseIfMissing, dropDatabase, generateDatabaseUrl } from "../../dev/database.ts";
import { migrateDatabase } from "../../src/db/migrate.ts";
import { createTestClient } from "../support/test-client.ts";
import { startTestServer } from "../support/test-server.ts";
import { followUser } from "../support/users.ts";

const server = await startTestServer();
const secondProcess = fork(
  new URL("../support/second-process.ts", import.meta.url),
  [JSON.stringify(server.settings)],
  {
    execArgv: ["--import", "tsx"],
  },
);
const [secondUrl] = await once(secondProcess, "message");
afterAll(async () => {
  secondProcess.kill();
  await once(secondProcess, "exit");
});

const POLL_OPTIONS = { timeout: 20_000 };
const connectToSecondProcess = (user) => createTestClient(secondUrl, user.token);

describe("two server processes", () => {
  it("deliver a post to a follower's socket on the other process", async () => {
    const [author, follower] = [await server.createUser(), await server.createUser()];
    await followUser(follower, author);
    const socket = await connectToSecondProcess(follower).connectSocket();
    const post = { id: randomUUID(), photoKeys: [await author.uploadPhoto()] };

    await author.post("/posts", post).expect(201);

    expect(await socket.waitForEvents("feed:new")).toEqual([
      { postId: post.id, authorId: author.id },
    ]);
  });

  it("close a signed-out session's socket on the other process", async () => {
    const user = await server.createUser();
    const { socket } = await connectToSecondProcess(user).connectSocket();

    await user.delete("/auth/session").expect(204);

    await expect.poll(() => socket.connected, POLL_OPTIONS).toBe(false);
  });

  it("share a rate limit", async () => {
    const user = await server.createUser();
    await server.context.rateLimiters.write.consume(user.id, 1200);

    const response = await connectToSecondProcess(user).patch("/me", { bio: "Reds" });

    expect(response.status).toBe(429);
  });

  it("run a job that the other process enqueued", async () => {
    const user = await server.createUser();
    await user.patch("/me", { avatarKey: await user.uploadPhoto() }).expect(200);

    await user.patch("/me", { avatarKey: null }).expect(200);

    await expect.poll(server.listStoredFiles, POLL_OPTIONS).toEqual([]);
  });

  it("can migrate one database at the same time", async () => {
    const databaseUrl = generateDatabaseUrl("crestkin_test");
    await createDatabaseIfMissing(databaseUrl);
    onTestFinished(() => dropDatabase(databaseUrl));

    const migrations = Promise.all([migrateDatabase(databaseUrl), migrateDatabase(databaseUrl)]);

    await expect(migrations).resolves.toHaveLength(2);
  });

  it("make clients reconnect after events may have been lost", async () => {
    const { socket } = await (await server.createUser()).connectSocket();
    const disconnection = new Promise((resolve) => socket.once("disconnect", resolve));

    await server.database.execute(sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'LISTEN "socket.io%'`);

    expect(await disconnection).toBe("transport close");
  });
});
