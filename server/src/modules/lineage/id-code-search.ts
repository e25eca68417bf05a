import { and, eq, ne, or, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { geckos } from "../../db/schema/geckos.ts";
import { users } from "../../db/schema/users.ts";
import type { GeckoSummary } from "../geckos/schemas.ts";
import { geckoSummaryColumns, toGeckoSummary } from "../geckos/summary.ts";
import { hasHandle } from "../users/handles.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { canDiscoverUser, canSeeUser, isPublicGecko } from "../visibility/visibility.ts";

const MAX_RESULT_COUNT = 50;

const idCodeKey = sql`lower(${geckos.idCode}) collate "C"`;

/**
 * Finds other keepers' public geckos whose ID code starts with `idCode`, exact matches first. A
 * keeper who is not discoverable is found only by the exact code. Codes repeat across owners, so
 * `handle` narrows the search to one.
 */
export async function searchGeckosByIdCode(
  context: Context,
  viewer: Viewer,
  { idCode, handle }: { idCode: string; handle?: string },
): Promise<GeckoSummary[]> {
  const rows = await context.database
    .select(geckoSummaryColumns)
    .from(geckos)
    .innerJoin(users, eq(users.id, geckos.ownerId))
    .where(
      and(
        sql`starts_with(${idCodeKey}, lower(${idCode}))`,
        isPublicGecko(),
        ne(users.id, viewer.viewerId),
        canSeeUser(viewer),
        or(canDiscoverUser(viewer), sql`${idCodeKey} = lower(${idCode})`),
        handle === undefined ? undefined : hasHandle(handle),
      ),
    )
    .orderBy(idCodeKey)
    .limit(MAX_RESULT_COUNT);
  return rows.map((row) => toGeckoSummary(context, row));
}
