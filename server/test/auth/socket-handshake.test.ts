import { describe, expect, it, vi } from "vitest";
import { blocks } from "../../src/db/schema/users.ts";
import { lockTable, waitUntilBlockedOrSettled } from "../support/locks.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

/** Runs `action` after the handshake has read the session and before it has read the follows. */
async function connectWithPausedHandshake(user, action) {
  const unlockTable = await lockTable(server, "follows");
  const pendingConnection = user.connectSocket();
  await waitUntilBlockedOrSettled(server, pendingConnection);
  await action();
  await unlockTable();
  return pendingConnection;
}

describe("a socket that is still in its handshake", () => {
  it("is closed by a sign-out", async () => {
    const user = await server.createUser();

    const { socket } = await connectWithPausedHandshake(user, () =>
      user.delete("/auth/session").expect(204),
    );

    await expect.poll(() => socket.connected, { timeout: 15_000 }).toBe(false);
  });

  it("gets no event across a block that commits meanwhile", async () => {
    const [user, blocker] = [await server.createUser(), await server.createUser()];
    const block = { blockerId: blocker.id, blockedId: user.id, createdAt: server.clock.now() };
    const connection = await connectWithPausedHandshake(user, () =>
      server.database.insert(blocks).values(block),
    );
    const { realtime } = server.context;
    const rooms = [`user:${user.id}`];

    const isExcluded = await vi.waitUntil(
      async () => {
        const receivedCount = connection.getEvents("account:changed").length;
        const markerCount = connection.getEvents("activity:changed").length;
        realtime.emit("account:changed", {}, { rooms, actorId: blocker.id });
        realtime.emit("activity:changed", {}, { rooms });
        await connection.waitForEvents("activity:changed", markerCount + 1);
        return connection.getEvents("account:changed").length === receivedCount;
      },
      { timeout: 15_000 },
    );

    expect(isExcluded).toBe(true);
  });
});
