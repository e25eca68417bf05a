import type pg from "pg";
import { isDeadlock } from "./constraint-errors.ts";
import {
  createQueryBuilder,
  type Connection,
  type Database,
  type Transaction,
} from "./database.ts";

const MAX_ATTEMPT_COUNT = 3;

/** A Drizzle instance lives as long as its client, and so do the queries prepared on it. */
const connectionsByClient = new WeakMap<pg.PoolClient, Connection>();

function getConnection(client: pg.PoolClient): Connection {
  const connection = connectionsByClient.get(client) ?? createQueryBuilder(client);
  connectionsByClient.set(client, connection);
  return connection;
}

async function attemptTransaction<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const callbacks: (() => void)[] = [];
  const afterCommit = (callback: () => void) => void callbacks.push(callback);
  const client = await database.$client.connect();
  const connection = getConnection(client);
  const result = await connection
    .transaction((transaction) => work(Object.assign(transaction, { afterCommit, connection })))
    .finally(() => client.release());
  for (const callback of callbacks) callback();
  return result;
}

/**
 * Runs `work` in a transaction and, once that has committed, its `afterCommit` callbacks.
 *
 * An account's erasure cascades in an order that no lock order can match. So a transaction that
 * PostgreSQL aborts to break a deadlock runs again, and `work` must be safe to repeat.
 */
export async function runTransaction<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attemptTransaction(database, work);
    } catch (error) {
      if (!isDeadlock(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
