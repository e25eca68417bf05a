import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { users } from "../../db/schema/users.ts";
import { isOlderThan, toPage, type Page } from "../../http/pagination.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { getOriginPoint } from "./conditions.ts";
import type { SearchPosition, SortedSearch } from "./request-schemas.ts";
import type { ResultCount } from "./response-schemas.ts";

const MAX_RESULT_COUNT = 1000;

/** The rows of one search. `tables` includes `users`, which holds the location. */
export interface SearchSource {
  tables: SQL;
  row: { id: SQLWrapper; createdAt: SQLWrapper };
  condition: SQL;
}

/** The viewer is always nearest to themselves, so that order leaves them and their geckos out. */
function selectFrom(source: SearchSource, viewer: Viewer, { sort }: SortedSearch): SQL {
  const isOtherUser = sort === "nearest" ? sql`${users.id} <> ${viewer.viewerId}` : sql`true`;
  return sql`from ${source.tables} where ${source.condition} and ${isOtherUser}`;
}

/** Finds only ids, so that the statement stays cheap to plan for each combination of filters. */
export async function findPositions(
  database: Database,
  viewer: Viewer,
  source: SearchSource,
  search: SortedSearch & { limit: number; cursor?: SearchPosition },
): Promise<SearchPosition[]> {
  const { id, createdAt } = source.row;
  const { cursor, limit } = search;
  const from = selectFrom(source, viewer, search);

  if (search.sort === "nearest") {
    const distance = sql`(${users.geoPoint} <-> ${getOriginPoint(search)})`;
    const isAfterCursor =
      cursor?.sortValue == null
        ? sql`true`
        : sql`(${distance}, ${id}) > (${cursor.sortValue}::float8, ${cursor.id}::uuid)`;
    // A tie-breaker in the inner ORDER BY would disable the distance index.
    const { rows } = await database.execute<SearchPosition>(sql`
      select * from (
        select ${id}, ${distance} as "sortValue" ${from} and ${isAfterCursor}
        order by "sortValue" fetch first (${limit}::int) rows with ties
      ) nearest order by "sortValue", id limit ${limit}`);
    return rows;
  }

  const isAfterCursor =
    cursor?.sortValue == null
      ? sql`true`
      : isOlderThan(source.row, { createdAt: new Date(cursor.sortValue), id: cursor.id });
  const { rows } = await database.execute<SearchPosition>(sql`
    select ${id}, (extract(epoch from ${createdAt}) * 1000)::float8 as "sortValue"
    ${from} and ${isAfterCursor}
    order by ${createdAt} desc, ${id} desc limit ${limit}`);
  return rows;
}

export async function countResults(
  database: Database,
  viewer: Viewer,
  source: SearchSource,
  search: SortedSearch,
): Promise<ResultCount> {
  const { rows } = await database.execute<{ count: number }>(sql`
    select count(*)::int as count
    from (select ${selectFrom(source, viewer, search)} limit ${MAX_RESULT_COUNT + 1}) results`);
  const count = rows[0]?.count ?? 0;
  return { count: Math.min(count, MAX_RESULT_COUNT), isCapped: count > MAX_RESULT_COUNT };
}

/** Also drops an id whose row disappeared between the two statements. */
export function sortByIds<Item extends { id: string }>(items: Item[], ids: string[]): Item[] {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return ids.flatMap((id) => itemsById.get(id) ?? []);
}

/** `positions` holds up to `limit + 1` rows. */
export async function loadPage<Item>(
  positions: SearchPosition[],
  limit: number,
  loadItems: (ids: string[]) => Promise<Item[]>,
): Promise<Page<Item>> {
  const { items: ids, nextCursor } = toPage(
    positions,
    limit,
    (position) => position,
    (position) => position.id,
  );
  return { items: ids.length > 0 ? await loadItems(ids) : [], nextCursor };
}
