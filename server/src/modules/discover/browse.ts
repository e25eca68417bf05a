import { subDays } from "date-fns/subDays";
import { and, count, countDistinct, desc, eq, gt, isNotNull, ne, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { geckos } from "../../db/schema/geckos.ts";
import { postHashtags, posts } from "../../db/schema/posts.ts";
import { users } from "../../db/schema/users.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { canDiscoverGecko, canDiscoverUser } from "../visibility/visibility.ts";
import { loadGeckos } from "./geckos.ts";
import { searchKeepers } from "./keepers.ts";
import { canDiscoverPost } from "./posts.ts";
import type { BrowseSections } from "./response-schemas.ts";

const SECTION_LIMIT = 10;
const NEARBY_KEEPER_LIMIT = 4;
const NEARBY_KEEPER_RADIUS_KM = 500;
const HASHTAG_WINDOW_DAYS = 30;
const HASHTAG_SAMPLE_SIZE = 500;

async function listNearbyKeepers(context: Context, viewer: Viewer, origin: string) {
  const { items } = await searchKeepers(context, viewer, {
    query: "",
    sort: "nearest",
    origin,
    distanceKm: NEARBY_KEEPER_RADIUS_KM,
    gridSize: 1,
    limit: NEARBY_KEEPER_LIMIT,
  });
  return items;
}

async function listBreedingGeckos(context: Context, viewer: Viewer, origin: string | undefined) {
  const rows = await context.database
    .select({ id: geckos.id })
    .from(geckos)
    .innerJoin(users, eq(users.id, geckos.ownerId))
    .where(and(isNotNull(geckos.listedAt), canDiscoverGecko(viewer), ne(users.id, viewer.viewerId)))
    .orderBy(desc(geckos.listedAt))
    .limit(SECTION_LIMIT);
  const ids = rows.map(({ id }) => id);
  return loadGeckos(context, ids, origin);
}

function listTopCountries(context: Context, viewer: Viewer) {
  return context.database
    .select({ country: sql<string>`${users.country}`, keeperCount: count() })
    .from(users)
    .where(and(isNotNull(users.country), canDiscoverUser(viewer)))
    .groupBy(users.country)
    .orderBy(desc(count()), users.country)
    .limit(SECTION_LIMIT);
}

/** Ranked by distinct authors among the latest uses, so that one keeper cannot promote a tag. */
async function listActiveHashtags(context: Context, viewer: Viewer) {
  const latestUses = context.database
    .select({ tag: postHashtags.tag, authorId: posts.authorId })
    .from(postHashtags)
    .innerJoin(posts, eq(posts.id, postHashtags.postId))
    .innerJoin(users, eq(users.id, posts.authorId))
    .where(
      and(
        gt(postHashtags.createdAt, subDays(viewer.now, HASHTAG_WINDOW_DAYS)),
        canDiscoverPost(viewer),
      ),
    )
    .orderBy(desc(postHashtags.createdAt))
    .limit(HASHTAG_SAMPLE_SIZE)
    .as("latest_uses");
  const rows = await context.database
    .select({ tag: latestUses.tag })
    .from(latestUses)
    .groupBy(latestUses.tag)
    .orderBy(desc(countDistinct(latestUses.authorId)), desc(count()), latestUses.tag)
    .limit(SECTION_LIMIT);
  return rows.map(({ tag }) => tag);
}

export async function getBrowseSections(
  context: Context,
  viewer: Viewer,
  origin: string | undefined,
): Promise<BrowseSections> {
  const [nearbyKeepers, breedingGeckos, countries, hashtags] = await Promise.all([
    origin ? listNearbyKeepers(context, viewer, origin) : [],
    listBreedingGeckos(context, viewer, origin),
    listTopCountries(context, viewer),
    listActiveHashtags(context, viewer),
  ]);
  return { nearbyKeepers, breedingGeckos, countries, hashtags };
}
