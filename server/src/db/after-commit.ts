import type { NodePgDatabase } from "drizzle-orm/node-postgres";
import { AsyncLocalStorage } from "node:async_hooks";

const pendingCallbacks = new AsyncLocalStorage<(() => void)[]>();

/**
 * Defers `callback` until the enclosing `database.transaction` commits, and drops it on a rollback.
 * Outside a transaction it runs at once. For functions that write in a caller's transaction.
 */
export function runAfterCommit(callback: () => void): void {
  const callbacks = pendingCallbacks.getStore();
  if (callbacks) callbacks.push(callback);
  else callback();
}

/** Makes the transactions of `database` run the callbacks given to `runAfterCommit`. */
export function enableAfterCommit<Database extends NodePgDatabase>(database: Database): Database {
  const runTransaction: NodePgDatabase["transaction"] = database.transaction.bind(database);
  database.transaction = async (work, config) => {
    const callbacks: (() => void)[] = [];
    const result = await runTransaction(
      (transaction) => pendingCallbacks.run(callbacks, work, transaction),
      config,
    );
    for (const callback of callbacks) callback();
    return result;
  };
  return database;
}
