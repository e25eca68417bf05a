import { fileURLToPath } from "node:url";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Logger as WorkerLogger, runMigrations } from "graphile-worker";
import pg from "pg";
import { ConfigError } from "../config.ts";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));

export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
  } catch (error) {
    // A refused dual-stack connection is an AggregateError with an empty message.
    const reason = (error instanceof Error && error.message) || "connection refused";
    throw new ConfigError(
      `DATABASE_URL: cannot connect to PostgreSQL at ${client.host}:${client.port} (${reason})`,
    );
  }
  return client;
}

/** Safe to run from several processes at once: the lock is held until the connection closes. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({
      connectionString: databaseUrl,
      logger: new WorkerLogger(() => () => undefined),
    });
  } finally {
    await client.end();
  }
}
