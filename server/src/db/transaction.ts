import type pg from "pg";
import {
  createQueryBuilder,
  type Connection,
  type Database,
  type Transaction,
} from "./database.ts";

/** A Drizzle instance lives as long as its client, and so do the queries prepared on it. */
const connectionsByClient = new WeakMap<pg.PoolClient, Connection>();

function getConnection(client: pg.PoolClient): Connection {
  const connection = connectionsByClient.get(client) ?? createQueryBuilder(client);
  connectionsByClient.set(client, connection);
  return connection;
}

/** Runs `work` in a transaction and, once that has committed, its `afterCommit` callbacks. */
export async function runTransaction<Result>(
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
