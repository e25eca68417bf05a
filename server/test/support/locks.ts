import { sql } from "drizzle-orm";
import { onTestFinished, vi } from "vitest";
import { connectClient } from "../../src/db/migrate.ts";
import { runTransaction } from "../../src/db/transaction.ts";

/** Blocks every statement on `tableName` until the returned function is called. */
export async function lockTable(server, tableName) {
  const client = await connectClient(server.settings.DATABASE_URL);
  onTestFinished(() => client.end());
  await client.query(`begin; lock table ${tableName} in access exclusive mode`);
  return () => client.query("rollback");
}

async function countBlockedStatements(server) {
  const { rowCount } = await server.database.execute(
    sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

/** Resolves once `pending` has settled or `blockedCount` statements wait for a lock. */
export async function waitUntilBlockedOrSettled(server, pending, blockedCount = 1) {
  let isSettled = false;
  void Promise.allSettled([pending]).then(() => (isSettled = true));
  await vi.waitUntil(
    async () => isSettled || (await countBlockedStatements(server)) >= blockedCount,
    { timeout: 15_000, interval: 5 },
  );
}

/** Runs `action` while another transaction holds the locks that `takeLocks` takes. */
export function runWhileLocked(server, takeLocks, action) {
  return runTransaction(server.database, async (transaction) => {
    await takeLocks(transaction);
    return action(transaction);
  });
}

/** Commits `write` once the request waits for it or has settled, and resolves to the response. */
export async function sendBeforeCommit(server, write, sendRequest) {
  const { pendingResponse } = await runWhileLocked(server, write, async () => {
    const pendingResponse = Promise.resolve(sendRequest());
    await waitUntilBlockedOrSettled(server, pendingResponse);
    return { pendingResponse };
  });
  return pendingResponse;
}
