import { eq, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { geckos } from "../../db/schema/geckos.ts";
import { users } from "../../db/schema/users.ts";
import type { Page } from "../../http/pagination.ts";
import { geckoSummaryColumns, toGeckoSummary } from "../geckos/summary.ts";
import { calculateRoundedDistanceKm } from "../geo/geo-cell.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { matchesGeckoSearch } from "./conditions.ts";
import { countResults, findPositions, type SearchSource } from "./find-positions.ts";
import { loadPage, sortByIds } from "./load-page.ts";
import type { SearchFilters, SearchPageQuery, SortedSearch } from "./request-schemas.ts";
import type { DiscoveredGecko, ResultCount } from "./response-schemas.ts";

const getGeckosQuery = definePreparedQuery((database) =>
  database
    .select({ ...geckoSummaryColumns, ownerGeoCell: users.geoCell })
    .from(geckos)
    .innerJoin(users, eq(users.id, geckos.ownerId))
    .where(sql`${geckos.id} = any(${sql.placeholder("ids")})`)
    .prepare("discovered_geckos"),
);

/** The caller has already checked that the viewer can discover each of `ids`. */
export async function loadGeckos(
  context: Context,
  ids: string[],
  origin: string | undefined,
): Promise<DiscoveredGecko[]> {
  const rows = await getGeckosQuery(context.database).execute({ ids });
  return sortByIds(rows, ids).map((row) => ({
    ...toGeckoSummary(context, row),
    distanceKm: calculateRoundedDistanceKm(origin ?? null, row.ownerGeoCell),
  }));
}

function createGeckoSource(viewer: Viewer, filters: SearchFilters): SearchSource {
  return {
    table: geckos,
    userId: geckos.ownerId,
    isInNewestIndex: sql`${geckos.visibility} = 'public'`,
    isInUserIndex: filters.forBreeding ? sql`${geckos.status} = 'forBreeding'` : undefined,
    getCondition: (method) => matchesGeckoSearch(viewer, filters, method),
  };
}

export async function searchGeckos(
  context: Context,
  viewer: Viewer,
  search: SearchPageQuery,
): Promise<Page<DiscoveredGecko>> {
  const positions = await findPositions(
    context.database,
    viewer,
    createGeckoSource(viewer, search),
    { ...search, limit: search.limit + 1 },
  );
  return loadPage(positions, search.limit, (ids) => loadGeckos(context, ids, search.origin));
}

export function countGeckos(
  context: Context,
  viewer: Viewer,
  search: SortedSearch,
): Promise<ResultCount> {
  return countResults(context.database, viewer, createGeckoSource(viewer, search), search);
}
