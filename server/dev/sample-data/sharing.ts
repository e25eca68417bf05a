import { and, eq } from "drizzle-orm";
import { geckos } from "../../src/db/schema/geckos.ts";
import { createShareLink } from "../../src/modules/sharing/share-links.ts";
import { isPublicGecko } from "../../src/modules/visibility/visibility.ts";
import type { SampleContext } from "./sample-context.ts";

/** The featured keeper shares the geckos that are listed for breeding. */
export async function seedShareLinks({ context, getKeeper }: SampleContext): Promise<void> {
  const ownerId = getKeeper("fernhouse").id;
  const rows = await context.database
    .select({ id: geckos.id })
    .from(geckos)
    .where(and(eq(geckos.ownerId, ownerId), eq(geckos.status, "forBreeding"), isPublicGecko()));
  for (const { id } of rows) await createShareLink(context, ownerId, id);
}
