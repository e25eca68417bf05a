import type { Database, Transaction } from "./database.ts";

/** Runs `work` in a transaction and, once that has committed, its `afterCommit` callbacks. */
export async function runTransaction<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const callbacks: (() => void)[] = [];
  const afterCommit = (callback: () => void) => void callbacks.push(callback);
  const result = await database.transaction((transaction) =>
    work(Object.assign(transaction, { afterCommit })),
  );
  for (const callback of callbacks) callback();
  return result;
}
