import { eq } from "drizzle-orm";
import type { QueryExecutor } from "../../db/database.ts";
import { shareLinks } from "../../db/schema/sharing.ts";

/** Ends the gecko's share link for good. Does nothing when it has none. */
export async function revokeShareLink(executor: QueryExecutor, geckoId: string): Promise<void> {
  await executor.delete(shareLinks).where(eq(shareLinks.geckoId, geckoId));
}
