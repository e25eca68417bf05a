import { eq } from "drizzle-orm";
import type { Transaction } from "../../db/database.ts";
import { geckos } from "../../db/schema/geckos.ts";
import { posts } from "../../db/schema/posts.ts";
import type { UserRow } from "../../db/schema/users.ts";

/** The cell that a user's posts and geckos carry: none unless the user is discoverable. */
export function getListedGeoCell(user: Pick<UserRow, "discoverable" | "geoCell">): string | null {
  return user.discoverable ? user.geoCell : null;
}

export async function rewriteListedGeoCell(transaction: Transaction, user: UserRow): Promise<void> {
  const geoCell = getListedGeoCell(user);
  await transaction.update(posts).set({ geoCell }).where(eq(posts.authorId, user.id));
  await transaction.update(geckos).set({ geoCell }).where(eq(geckos.ownerId, user.id));
}
