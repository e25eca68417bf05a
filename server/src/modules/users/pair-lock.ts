import { acquireAdvisoryLock } from "../../db/advisory-lock.ts";
import type { Transaction } from "../../db/database.ts";

/** Serializes the writes between two users, so that a follow or message sees a concurrent block. */
export function lockUserPair(
  transaction: Transaction,
  firstUserId: string,
  secondUserId: string,
): Promise<void> {
  return acquireAdvisoryLock(transaction, [firstUserId, secondUserId].sort().join());
}
