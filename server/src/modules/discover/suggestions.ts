import { and, desc, eq, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { posts } from "../../db/schema/posts.ts";
import { follows, users, type UserRow } from "../../db/schema/users.ts";
import { NEARBY_RADIUS_KM } from "../geo/geo-cell.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { findPositions } from "./find-positions.ts";
import { createKeeperSource, loadKeepers } from "./keepers.ts";
import { canDiscoverPost } from "./posts.ts";
import type { SortedSearch } from "./request-schemas.ts";
import type { DiscoveredKeeper } from "./response-schemas.ts";

const SUGGESTION_LIMIT = 10;
const RECENT_POST_LIMIT = 100;

function isNewToViewer({ viewerId }: Viewer): SQL {
  return sql`(${users.id} <> ${viewerId} and ${users.id} not in (
    select ${follows.followeeId} from ${follows} where ${follows.followerId} = ${viewerId}))`;
}

async function findKeeperIds(context: Context, viewer: Viewer, search: SortedSearch) {
  const source = createKeeperSource(viewer, search, isNewToViewer(viewer));
  const page = { ...search, limit: SUGGESTION_LIMIT };
  return (await findPositions(context.database, viewer, source, page)).map(({ id }) => id);
}

async function findRecentAuthorIds(context: Context, viewer: Viewer) {
  const rows = await context.database
    .select({ id: posts.authorId })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .where(and(canDiscoverPost(viewer), isNewToViewer(viewer)))
    .orderBy(desc(posts.createdAt), desc(posts.id))
    .limit(RECENT_POST_LIMIT);
  return rows.map(({ id }) => id);
}

/** Keepers to follow: nearby, then the user's country, then whoever posted last worldwide. */
export async function suggestKeepers(
  context: Context,
  viewer: Viewer,
  user: Pick<UserRow, "geoCell" | "country">,
): Promise<DiscoveredKeeper[]> {
  const origin = user.geoCell ?? undefined;
  const country = user.country ?? undefined;
  const idGroups = await Promise.all([
    origin
      ? findKeeperIds(context, viewer, {
          query: "",
          sort: "nearest",
          origin,
          distanceKm: NEARBY_RADIUS_KM,
        })
      : [],
    country ? findKeeperIds(context, viewer, { query: "", sort: "newest", country }) : [],
    findRecentAuthorIds(context, viewer),
  ]);
  const ids = [...new Set(idGroups.flat())].slice(0, SUGGESTION_LIMIT);
  return loadKeepers(context, viewer, ids, origin);
}
