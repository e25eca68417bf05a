import type { Connection, Database } from "./database.ts";

/**
 * Builds a query once for each pool or connection, so that neither Drizzle nor PostgreSQL repeats
 * that work on a request. `prepareQuery` ends in `.prepare("unique_name")` and uses placeholders
 * for values. Inside a transaction, get the query with `transaction.connection`.
 */
export function definePreparedQuery<Query>(
  prepareQuery: (database: Database | Connection) => Query,
): (database: Database | Connection) => Query {
  const queriesByDatabase = new WeakMap<Database | Connection, Query>();
  return (database) => {
    const query = queriesByDatabase.get(database) ?? prepareQuery(database);
    queriesByDatabase.set(database, query);
    return query;
  };
}
