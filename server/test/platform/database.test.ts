import { sql } from "drizzle-orm";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { createDatabase } from "../../src/db/database.ts";
import { runTransaction } from "../../src/db/transaction.ts";
import { createLogger } from "../../src/logger.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

it("keeps its pool size when the connection is lost at BEGIN", async () => {
  const database = createDatabase(server.settings.DATABASE_URL, 1, createLogger("silent"));
  onTestFinished(() => database.$client.end());
  database.$client.once("acquire", (client) => {
    client.query("select pg_terminate_backend(pg_backend_pid())").catch(() => {});
  });

  await expect(runTransaction(database, async () => {})).rejects.toThrow("begin");

  expect((await database.execute(sql`select 1 as value`)).rows).toEqual([{ value: 1 }]);
});

describe("a transaction", () => {
  const raiseError = (transaction, condition) =>
    transaction.execute(sql.raw(`do $$ begin raise ${condition}; end $$`));

  it("runs again after a deadlock, with only the last attempt's callbacks", async () => {
    const committedAttempts = [];
    let attemptCount = 0;

    await runTransaction(server.database, async (transaction) => {
      const attemptNumber = ++attemptCount;
      transaction.afterCommit(() => committedAttempts.push(attemptNumber));
      if (attemptNumber === 1) await raiseError(transaction, "deadlock_detected");
    });

    expect(committedAttempts).toEqual([2]);
  });

  it.each([
    ["deadlock_detected", 3],
    ["unique_violation", 1],
  ])("that keeps raising %s fails at attempt %i", async (condition, expectedCount) => {
    const work = vi.fn((transaction) => raiseError(transaction, condition));

    await expect(runTransaction(server.database, work)).rejects.toThrow(condition);

    expect(work).toHaveBeenCalledTimes(expectedCount);
  });
});

it("logs a failed query without its parameters", async () => {
  const error = await server.database
    .execute(sql`select ${"private text"}, 1 / 0`)
    .catch((error) => error);

  server.context.logger.warn({ error });

  expect(server.logLines.at(-1)).not.toContain("private text");
});
