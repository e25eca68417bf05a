import { hash } from "node:crypto";
import type { SQL } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import type { QueryResult, QueryResultRow } from "pg";
import type { Database } from "../../db/database.ts";

const dialect = new PgDialect({ casing: "snake_case" });

/**
 * Runs a statement that is built for each request, under a name that lets PostgreSQL reuse its
 * plan. A connection keeps each distinct text, so `query` must have few possible forms.
 */
export function executePrepared<Row extends QueryResultRow>(
  database: Database,
  query: SQL,
): Promise<QueryResult<Row>> {
  const { sql: text, params: values } = dialect.sqlToQuery(query);
  return database.$client.query<Row>({ name: hash("sha256", text, "base64url"), text, values });
}
