import type { Database } from "./database.ts";

/**
 * Builds a query once for each database, so that neither Drizzle nor PostgreSQL repeats that work
 * on a request. `prepareQuery` ends in `.prepare("unique_name")` and uses placeholders for values.
 */
export function definePreparedQuery<Query>(
  prepareQuery: (database: Database) => Query,
): (database: Database) => Query {
  const queriesByDatabase = new WeakMap<Database, Query>();
  return (database) => {
    const query = queriesByDatabase.get(database) ?? prepareQuery(database);
    queriesByDatabase.set(database, query);
    return query;
  };
}
