import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { users } from "../../src/db/schema/users.ts";
import { deleteAbandonedAccountsJob } from "../../src/modules/accounts/abandoned-accounts.ts";
import { listTablesContaining } from "../support/accounts.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

const createPendingUser = () => server.createUser({ handle: "robin_vale", termsAcceptedAt: null });

async function runJobAfterDays(days) {
  server.clock.advance({ days });
  await deleteAbandonedAccountsJob.run(server.context, {});
  await server.runJobs();
}

describe("the daily account job", () => {
  it("frees the suggested handle after 7 idle days without Profile setup", async () => {
    await createPendingUser();
    const keeper = await server.createUser();

    await runJobAfterDays(8);

    expect((await keeper.patch("/me", { handle: "robin_vale" })).status).toBe(200);
  });

  it("keeps an account without Profile setup that was used 6 days ago", async () => {
    const user = await createPendingUser();
    server.clock.advance({ days: 6 });
    await user.get("/me").expect(200);

    await runJobAfterDays(6);

    expect((await user.get("/me")).status).toBe(200);
  });

  it("keeps an idle account that completed Profile setup", async () => {
    const user = await server.createUser();

    await runJobAfterDays(60);

    expect((await user.get("/me")).status).toBe(200);
  });

  it("erases a deleted account whose erase job is gone", async () => {
    const user = await server.createUser();
    await server.database.update(users).set({ status: "deleted" }).where(eq(users.id, user.id));

    await runJobAfterDays(1);

    expect(await listTablesContaining(server, user.id)).toEqual([]);
  });
});
