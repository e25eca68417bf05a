import { and, eq, sql } from "drizzle-orm";
import type { Transaction } from "../../db/database.ts";
import { posts } from "../../db/schema/posts.ts";
import { users } from "../../db/schema/users.ts";

/** The cell that others may learn of the `users` row in scope: none unless it is discoverable. */
export const listedGeoCell = sql<
  string | null
>`case when ${users.discoverable} then ${users.geoCell} end`;

/** A post carries its author's listed cell, so that the feed finds nearby posts by one index. */
export async function rewriteListedGeoCell(transaction: Transaction, userId: string) {
  await transaction
    .update(posts)
    .set({ geoCell: listedGeoCell })
    .from(users)
    .where(
      and(
        eq(users.id, userId),
        eq(posts.authorId, userId),
        sql`${posts.geoCell} is distinct from ${listedGeoCell}`,
      ),
    );
}
