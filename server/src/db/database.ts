import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";
import type { Logger } from "pino";

export type Database = NodePgDatabase & { $client: pg.Pool };
/** One client of the pool. */
export type Connection = NodePgDatabase & { $client: pg.PoolClient };
/** Only `runTransaction` creates one. */
export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0] & {
  /** Defers `callback` until the transaction has committed, and drops it on a rollback. */
  afterCommit(callback: () => void): void;
  /** Where the transaction runs, for `definePreparedQuery`. */
  connection: Connection;
};
/** For functions that run both inside and outside a caller's transaction. */
export type QueryExecutor = Database | Connection | Transaction;

const CONNECTION_TIMEOUT_MS = 10_000;

const SESSION_SETTINGS = [
  // JIT compilation and starting parallel workers each take longer than the queries here.
  "jit=off",
  "max_parallel_workers_per_gather=0",
  // The default assumes spinning disks, and makes the planner scan small tables for every row.
  "random_page_cost=1.1",
  "timezone=UTC",
];

export function createPool(databaseUrl: string, poolSize: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(" "),
  });
  // An "error" event without a listener ends the process, on idle and checked-out clients alike.
  const logConnectionError = (error: Error) => logger.warn({ error }, "Database connection lost");
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));
  return pool;
}

export function createQueryBuilder<Client extends pg.Pool | pg.PoolClient>(client: Client) {
  return drizzle(client, { casing: "snake_case" });
}

export function createDatabase(databaseUrl: string, poolSize: number, logger: Logger): Database {
  return createQueryBuilder(createPool(databaseUrl, poolSize, logger));
}

/** For statements that always return a row, such as an unconditional INSERT … RETURNING. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error("Query returned 0 rows, expected at least 1");
  return row;
}
