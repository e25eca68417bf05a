import { sql } from "drizzle-orm";
import type { Transaction } from "./database.ts";

/** Waits for every other transaction that holds `lockKey`, and holds it until this one ends. */
export async function acquireAdvisoryLock(
  transaction: Transaction,
  lockKey: string,
): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockKey}, 0))`);
}
