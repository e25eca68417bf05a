import { sql } from "drizzle-orm";

/** Deletes the account and runs its erase job. */
export async function eraseUser(server, user) {
  await user.delete(`/me?handle=${user.handle}`).expect(204);
  await server.runJobs();
}

/** Searches every column of every table, so that a new table is covered without a change here. */
export async function listTablesContaining(server, ...values) {
  const { rows: tables } = await server.database.execute(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const tableNames = [];
  for (const { name } of tables) {
    const { rowCount } = await server.database.execute(
      sql`select from ${sql.identifier(name)} as record where record::text ~* ${values.join("|")}`,
    );
    if (rowCount > 0) tableNames.push(name);
  }
  return tableNames;
}
