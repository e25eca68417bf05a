import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

/**
 * A correlated subquery as a select field. Drizzle drops table names from the top-level columns of
 * a single-table select, which would rebind them to the inner table; nesting keeps the names.
 */
export function selectSubquery<Value>(query: SQL): SQL<Value> {
  return sql<Value>`(${query})`;
}

/** `column = ANY($1)`: one parameter and one statement text for any number of values. */
export function equalsAny(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}
