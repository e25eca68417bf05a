import { sql } from "drizzle-orm";
import type { Context } from "../../src/context.ts";
import { findHandleOwnerId } from "../../src/modules/users/handles.ts";
import { deleteAllRows } from "../database.ts";
import { seedKeepers } from "./keepers.ts";
import { seedGeckos } from "./geckos.ts";
import { seedFamilies } from "./lineage.ts";
import { seedPosts } from "./posts.ts";
import { seedConversations } from "./messages.ts";
import { seedActivityAndReports } from "./safety.ts";
import { seedShareLinks } from "./sharing.ts";
import { refreshStories, seedStories } from "./stories.ts";

async function seedDatabase(context: Context): Promise<void> {
  const sample = await seedKeepers(context);
  await seedGeckos(sample);
  await seedFamilies(sample);
  await seedPosts(sample);
  await seedStories(sample);
  await seedConversations(sample);
  await seedActivityAndReports(sample);
  await seedShareLinks(sample);
}

/** The marker table exists only while seeding runs, so finding it means that a run was cut short. */
async function wasSeedingInterrupted({ database }: Context): Promise<boolean> {
  const { rowCount } = await database.execute(
    sql`select from pg_tables where tablename = 'seeding_marker'`,
  );
  return rowCount === 1;
}

/** Seeds a database that has no sample keepers yet. */
export async function loadSampleData(context: Context): Promise<void> {
  const { database } = context;
  if (await wasSeedingInterrupted(context)) await deleteAllRows(database);
  if (!(await findHandleOwnerId(database, "fernhouse"))) {
    await database.execute(sql`create table if not exists seeding_marker ()`);
    await seedDatabase(context);
    await database.execute(sql`drop table seeding_marker`);
  }
  await refreshStories(context);
}
