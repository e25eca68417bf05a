import { randomBytes } from "node:crypto";
import { sql } from "drizzle-orm";
import pg from "pg";
import { ConfigError } from "../src/config.ts";
import type { Database } from "../src/db/database.ts";
import { connectClient } from "../src/db/migrate.ts";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/crestkin_dev";

export function getDevDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!/^postgres(ql)?:/.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new ConfigError(`DATABASE_URL is invalid (expected a URL like ${DEFAULT_DATABASE_URL})`);
  }
  return databaseUrl;
}

/** The address of another database on the development PostgreSQL server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

export function generateDatabaseUrl(namePrefix: string): string {
  return getDatabaseUrl(`${namePrefix}_${randomBytes(6).toString("hex")}`);
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runServerStatement(statement: string, values?: string[]) {
  const client = await connectClient(getDatabaseUrl("postgres"));
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runServerStatement("select from pg_database where datname = $1", [
    name,
  ]);
  if (rowCount) return;
  const template = templateUrl ? getDatabaseName(templateUrl) : "template0";
  await runServerStatement(
    `create database ${pg.escapeIdentifier(name)}
     template ${pg.escapeIdentifier(template)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runServerStatement(`drop database if exists ${name} with (force)`);
}

/** One statement, so that foreign keys are checked only once every table is empty. */
export async function deleteAllRows(database: Database): Promise<void> {
  const { rows } = await database.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const deletions = rows.map(
    ({ name }) =>
      sql`${sql.identifier(`deleted_${name}`)} as (delete from ${sql.identifier(name)})`,
  );
  await database.execute(sql`with ${sql.join(deletions, sql`, `)} select`);
}
