import type { Context } from "../../src/context.ts";
import { findHandleOwnerId } from "../../src/modules/users/handles.ts";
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

/** Seeds a database that has no sample keepers yet. */
export async function loadSampleData(context: Context): Promise<void> {
  if (!(await findHandleOwnerId(context.database, "fernhouse"))) await seedDatabase(context);
  await refreshStories(context);
}
