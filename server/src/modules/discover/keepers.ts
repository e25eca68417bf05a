import { and, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { geckos } from "../../db/schema/geckos.ts";
import { users } from "../../db/schema/users.ts";
import { selectSubquery } from "../../db/sql.ts";
import type { Page } from "../../http/pagination.ts";
import { calculateRoundedDistanceKm } from "../geo/geo-cell.ts";
import { hasHandle } from "../users/handles.ts";
import { listedGeoCell } from "../users/location.ts";
import { handleSchema } from "../users/schemas.ts";
import { selectKeeperFields, toKeeper } from "../users/summary.ts";
import { VIEWER_PLACEHOLDERS, type Viewer } from "../visibility/viewer.ts";
import { canDiscoverUser, canSeeUser, isPublicGecko } from "../visibility/visibility.ts";
import { hasGeckoFilters, joinConditions, matchesKeeperSearch } from "./conditions.ts";
import { countResults, findPositions, type SearchSource } from "./find-positions.ts";
import { loadPage, sortByIds } from "./load-page.ts";
import { isInAreas } from "./location-conditions.ts";
import type { KeeperPageQuery, SearchFilters, SortedSearch } from "./request-schemas.ts";
import type { DiscoveredKeeper, ResultCount } from "./response-schemas.ts";
import { parseSearchTerms } from "./search-terms.ts";

const TOP_MORPH_COUNT = 2;

const getKeepersQuery = definePreparedQuery((database) =>
  database
    .select({
      ...selectKeeperFields(VIEWER_PLACEHOLDERS),
      geoCell: listedGeoCell,
      morphCounts: selectSubquery<Record<string, number> | null>(sql`
        select json_object_agg(morph, gecko_count) from (
          select ${geckos.morph} as morph, count(*) as gecko_count from ${geckos}
          where ${geckos.ownerId} = ${users.id} and ${isPublicGecko()} group by 1) morphs`),
    })
    .from(users)
    .where(sql`${users.id} = any(${sql.placeholder("ids")})`)
    .prepare("discovered_keepers"),
);

/** The caller has already checked that the viewer may see each of `ids`. */
export async function loadKeepers(
  context: Context,
  viewer: Viewer,
  ids: string[],
  origin: string | undefined,
): Promise<DiscoveredKeeper[]> {
  const rows = await getKeepersQuery(context.database).execute({ ...viewer, ids });
  const keepers = rows.map((row) => {
    const morphCounts = Object.entries(row.morphCounts ?? {}).sort(
      ([firstMorph, firstCount], [secondMorph, secondCount]) =>
        secondCount - firstCount || firstMorph.localeCompare(secondMorph),
    );
    return {
      ...toKeeper(context, row),
      distanceKm: calculateRoundedDistanceKm(origin ?? null, row.geoCell),
      geckoCount: morphCounts.reduce((sum, [, geckoCount]) => sum + geckoCount, 0),
      topMorphs: morphCounts
        .map(([morph]) => morph)
        .filter((morph) => morph !== "")
        .slice(0, TOP_MORPH_COUNT),
    };
  });
  return sortByIds(keepers, ids);
}

export function createKeeperSource(
  viewer: Viewer,
  filters: SearchFilters,
  extraCondition?: SQL,
): SearchSource {
  return {
    table: users,
    isInNewestIndex: canDiscoverUser(viewer),
    getCondition: (method) =>
      joinConditions([matchesKeeperSearch(viewer, filters, method), extraCondition]),
  };
}

const getHandleOwnerQuery = definePreparedQuery((database) =>
  database
    .select({ id: users.id, discoverable: users.discoverable })
    .from(users)
    .where(
      and(
        hasHandle(sql.placeholder("handle")),
        canSeeUser(VIEWER_PLACEHOLDERS),
        sql`${users.status} = 'active' and not ${users.hidden}`,
      ),
    )
    .prepare("discovered_handle_owner"),
);

function hasFilters(filters: SearchFilters): boolean {
  return Boolean(filters.country ?? filters.distanceKm) || hasGeckoFilters(filters);
}

/** One or two words of a name and no filter, which leaves the statements few possible forms. */
function isNameSearch(search: KeeperPageQuery): boolean {
  if (search.sort !== "newest" || search.areas || hasFilters(search)) return false;
  const terms = parseSearchTerms(search.query);
  return terms.length <= 2 && terms.every((term) => term.traitGroups.length === 0);
}

/** The handle that an unfiltered search spells out, with or without its "@". */
function getSearchedHandle(filters: SearchFilters): string | undefined {
  if (hasFilters(filters)) return undefined;
  return handleSchema.safeParse(filters.query.replace(/^@/, "")).data;
}

/** The owner of the searched handle comes first. With the "@", they need not be discoverable. */
async function findPinnedKeeperId(context: Context, viewer: Viewer, filters: SearchFilters) {
  const handle = getSearchedHandle(filters);
  if (!handle) return undefined;
  const [owner] = await getHandleOwnerQuery(context.database).execute({ ...viewer, handle });
  return owner && (owner.discoverable || filters.query.startsWith("@")) ? owner.id : undefined;
}

function isUnpinned(filters: SearchFilters): SQL | undefined {
  const handle = getSearchedHandle(filters);
  return handle ? sql`not ${hasHandle(handle)}` : undefined;
}

export async function searchKeepers(
  context: Context,
  viewer: Viewer,
  search: KeeperPageQuery,
): Promise<Page<DiscoveredKeeper>> {
  const { areas, gridSize, limit, cursor, origin } = search;
  const condition = areas ? isInAreas(areas, gridSize) : isUnpinned(search);
  const source = {
    ...createKeeperSource(viewer, search, condition),
    isPrepared: isNameSearch(search),
  };
  const [positions, pinnedId] = await Promise.all([
    findPositions(context.database, viewer, source, {
      ...search,
      limit: limit + 1,
    }),
    areas || cursor ? undefined : findPinnedKeeperId(context, viewer, search),
  ]);
  if (pinnedId) positions.unshift({ id: pinnedId, sortValue: null });
  return loadPage(positions, limit, (ids) => loadKeepers(context, viewer, ids, origin));
}

export async function countKeepers(
  context: Context,
  viewer: Viewer,
  search: SortedSearch,
): Promise<ResultCount> {
  const source = createKeeperSource(viewer, search, isUnpinned(search));
  const [{ count, isCapped }, pinnedId] = await Promise.all([
    countResults(context.database, viewer, source, search),
    findPinnedKeeperId(context, viewer, search),
  ]);
  return { count: pinnedId && !isCapped ? count + 1 : count, isCapped };
}
