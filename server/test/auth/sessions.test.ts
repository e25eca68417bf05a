import { describe, expect, it } from "vitest";
import { sessions } from "../../src/db/schema/auth.ts";
import { deleteExpiredSignInsJob } from "../../src/modules/auth/jobs.ts";
import { startTestServer } from "../support/test-server.ts";
import { connectSocket } from "../support/test-socket.ts";

const server = await startTestServer();

describe("a session", () => {
  it("expires after 90 idle days", async () => {
    const user = await server.createUser();
    server.clock.advance({ days: 91 });

    const response = await user.get("/me");

    expect(response.status).toBe(401);
  });

  it("is extended by use", async () => {
    const user = await server.createUser();
    server.clock.advance({ days: 80 });
    await user.get("/me").expect(200);
    server.clock.advance({ days: 80 });

    const response = await user.get("/me");

    expect(response.status).toBe(200);
  });

  it("is deleted by the daily job once expired", async () => {
    await server.createUser();
    server.clock.advance({ days: 91 });

    await deleteExpiredSignInsJob.run(server.context, {});

    expect(await server.database.$count(sessions)).toBe(0);
  });

  it("is stored without its token", async () => {
    const user = await server.createUser();

    const rows = await server.database.select().from(sessions);

    expect(JSON.stringify(rows)).not.toContain(user.token);
  });
});

describe("sign-out", () => {
  it("revokes the token", async () => {
    const user = await server.createUser();

    await user.delete("/auth/session").expect(204);

    expect((await user.get("/me")).status).toBe(401);
  });

  it("closes the session's socket", async () => {
    const user = await server.createUser();
    const { socket } = await user.connectSocket();

    await user.delete("/auth/session").expect(204);

    await expect.poll(() => socket.connected, { timeout: 10_000 }).toBe(false);
  });
});

describe("the socket handshake", () => {
  it("refuses an unknown token", async () => {
    await expect(connectSocket(server.url, "unknown")).rejects.toMatchObject({
      data: { code: "unauthenticated" },
    });
  });
});
