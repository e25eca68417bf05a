import { getTableColumns, sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Transaction } from "./database.ts";

/** Bounds the memory of one statement, and the time for which it holds the event loop. */
const BATCH_SIZE = 500;

export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / BATCH_SIZE) }, (_, index) =>
    rows.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

function toColumnName(field: string) {
  return sql.identifier(toSnakeCase(field));
}

/** The assignments of an ON CONFLICT DO UPDATE that takes `fields` from the proposed row. */
export function assignProposedValues(fields: readonly string[]): SQL {
  const assignments = fields.map(toColumnName).map((name) => sql`${name} = excluded.${name}`);
  return sql.join(assignments, sql`, `);
}

/**
 * Inserts rows that all have the same fields, and resolves to the number written. Each batch is one
 * JSON parameter, because Drizzle's `values()` takes longer to build than PostgreSQL takes to run.
 */
export async function insertRows<Table extends PgTable>(
  transaction: Transaction,
  table: Table,
  rows: readonly Table["$inferInsert"][],
  conflictClause: SQL = sql``,
): Promise<number> {
  const fields = Object.keys(rows[0] ?? {});
  const columns = Object.entries(getTableColumns(table)).filter(([field]) =>
    fields.includes(field),
  );
  const names = columns.map(([field]) => toColumnName(field));
  const definitions = columns.map(
    ([field, column]) => sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`,
  );

  let rowCount = 0;
  for (const batch of splitIntoBatches(rows)) {
    const result = await transaction.execute(sql`insert into ${table} ${names}
      select * from json_to_recordset(${JSON.stringify(batch)}) as proposed ${definitions}
      ${conflictClause}`);
    rowCount += result.rowCount ?? 0;
  }
  return rowCount;
}
