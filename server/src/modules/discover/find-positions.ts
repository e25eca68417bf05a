/**
 * A search has two possible plans, and the planner's estimates cannot choose between them. Reading
 * rows in order is fast when matches are common; collecting all matches from the indexes is fast
 * when they are rare. So a search reads a bounded window of rows in order, and collects the
 * matches only when the window does not fill the page.
 */
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { getFirstRow, type Database } from "../../db/database.ts";
import { users } from "../../db/schema/users.ts";
import { isOlderThan } from "../../http/pagination.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { canDiscoverUser } from "../visibility/visibility.ts";
import type { AccessMethod } from "./conditions.ts";
import { executePrepared } from "./execute-prepared.ts";
import { matchesLocation, selectDistance } from "./location-conditions.ts";
import type { SearchFilters, SearchPosition, SortedSearch } from "./request-schemas.ts";
import type { ResultCount } from "./response-schemas.ts";

const NEWEST_WINDOW_SIZE = 8000;
const NEAREST_WINDOW_SIZE = 600;
const SMALL_LOCATION_USER_COUNT = 3000;
const MAX_RESULT_COUNT = 1000;

export interface SearchSource {
  table: PgTable & { id: SQLWrapper; createdAt: SQLWrapper };
  /** The column that refers to `users`. Absent when `table` is `users` itself. */
  userId?: SQLWrapper;
  /** The predicate of the table's index on `(created_at, id)`. */
  isInNewestIndex: SQL;
  /** The predicate of a partial index on `userId` that holds every match. */
  isInUserIndex?: SQL;
  getCondition: (method: AccessMethod) => SQL;
  /** For a search with few possible forms, whose best plan does not depend on its values. */
  isPrepared?: boolean;
}

type SearchPage = SortedSearch & { limit: number; cursor?: SearchPosition };

/** How one sort order reads a source. Each subquery takes its table's name, to suit conditions. */
interface Ordering {
  sortValue: SQL;
  orderBy: SQL;
  isAfterCursor: SQL;
  windowTables: SQL;
}

function orderByNewest(
  { table, userId, isInNewestIndex }: SearchSource,
  page: SearchPage,
): Ordering {
  const { cursor } = page;
  const orderBy = sql`${table.createdAt} desc, ${table.id} desc`;
  const isAfterCursor =
    typeof cursor?.sortValue === "number"
      ? isOlderThan(table, { createdAt: new Date(cursor.sortValue), id: cursor.id })
      : sql`true`;
  const window = sql`(select * from ${table} where ${isInNewestIndex} and ${isAfterCursor}
    order by ${orderBy} limit ${sql.raw(String(NEWEST_WINDOW_SIZE))}) ${table}`;
  return {
    sortValue: sql`(extract(epoch from ${table.createdAt}) * 1000)::float8`,
    orderBy,
    isAfterCursor,
    windowTables: userId ? sql`${window}, ${selectJoinedRows(users, userId)}` : window,
  };
}

function orderByNearest(
  { table, userId, isInUserIndex }: SearchSource,
  page: SearchPage,
  viewer: Viewer,
): Ordering {
  const { cursor } = page;
  const distance = selectDistance(page);
  const isInCountry = matchesLocation({ country: page.country }) ?? sql`true`;
  // WITH TIES, because a tie-breaker in this ORDER BY would disable the distance index.
  const window = sql`(select * from ${users}
    where ${canDiscoverUser(viewer)} and ${isInCountry}
      and ${distance} >= ${cursor?.sortValue ?? 0}
    order by ${distance} fetch first (${NEAREST_WINDOW_SIZE}::int) rows with ties) ${users}`;
  return {
    sortValue: distance,
    orderBy: sql`"sortValue", ${table.id}`,
    isAfterCursor:
      typeof cursor?.sortValue === "number"
        ? sql`(${distance}, ${table.id}) > (${cursor.sortValue}::float8, ${cursor.id}::uuid)`
        : sql`true`,
    windowTables: userId
      ? sql`${window}, ${selectJoinedRows(table, userId, isInUserIndex)}`
      : window,
  };
}

/** OFFSET 0 keeps the subquery apart, which makes the join one index lookup per outer row. */
function selectJoinedRows(table: PgTable, userId: SQLWrapper, isInIndex = sql`true`): SQL {
  return sql`lateral (select * from ${table}
    where ${users.id} = ${userId} and ${isInIndex} offset 0) ${table}`;
}

/** Text and traits are found through GIN indexes, each search of which is expensive. */
function hasTextOrTraits({ query, morph, traits = [] }: SearchFilters): boolean {
  return query !== "" || Boolean(morph) || traits.length > 0;
}

/** With text or traits the join order is fixed: the planner would search GIN once for each user. */
function getAllTables(
  { table, userId, isInUserIndex }: SearchSource,
  search: SortedSearch,
  method: AccessMethod,
): SQL {
  if (!userId) return sql`${table}`;
  if (!hasTextOrTraits(search)) return sql`${table} join ${users} on ${users.id} = ${userId}`;
  return method === "scan"
    ? sql`${users}, ${selectJoinedRows(table, userId, isInUserIndex)}`
    : sql`${table}, ${selectJoinedRows(users, userId)}`;
}

/** The viewer is always nearest to themselves, so that order leaves them and their geckos out. */
function isResult(
  source: SearchSource,
  viewer: Viewer,
  search: SortedSearch,
  method: AccessMethod,
) {
  const condition = source.getCondition(method);
  return search.sort === "nearest"
    ? sql`${condition} and ${users.id} <> ${viewer.viewerId}`
    : condition;
}

/** Counts the rows of `fromClause`, and stops at `maxCount`. */
async function countRows(database: Database, fromClause: SQL, maxCount: number): Promise<number> {
  const { rows } = await database.execute<{ count: number }>(
    sql`select count(*)::int as count from (select ${fromClause} limit ${maxCount}) counted`,
  );
  return getFirstRow(rows).count;
}

/** Text and traits are tested row by row when the location holds few users. */
export async function chooseAccessMethod(
  database: Database,
  viewer: Viewer,
  search: SearchFilters,
  isInLocation = matchesLocation(search),
): Promise<AccessMethod> {
  if (!isInLocation || !hasTextOrTraits(search)) return "index";
  const fromClause = sql`from ${users} where ${canDiscoverUser(viewer)} and ${isInLocation}`;
  const userCount = await countRows(database, fromClause, SMALL_LOCATION_USER_COUNT);
  return userCount < SMALL_LOCATION_USER_COUNT ? "scan" : "index";
}

/** Finds only ids, so that the statements stay cheap to plan for each combination of filters. */
export async function findPositions(
  database: Database,
  viewer: Viewer,
  source: SearchSource,
  page: SearchPage,
): Promise<SearchPosition[]> {
  const isNearest = page.sort === "nearest";
  const { sortValue, orderBy, isAfterCursor, windowTables } = isNearest
    ? orderByNearest(source, page, viewer)
    : orderByNewest(source, page);
  const selectMatches = (tables: SQL, method: AccessMethod) =>
    sql`select ${source.table.id}, ${sortValue} as "sortValue" from ${tables}
      where ${isResult(source, viewer, page, method)} and ${isAfterCursor}`;
  const runQuery = (query: SQL) =>
    source.isPrepared
      ? executePrepared<SearchPosition>(database, query)
      : database.execute<SearchPosition>(query);

  const { rows: windowRows } = await runQuery(
    sql`${selectMatches(windowTables, "scan")} order by ${orderBy} limit ${page.limit}`,
  );
  if (windowRows.length === page.limit) return windowRows;

  const method = await chooseAccessMethod(database, viewer, page);
  const direction = isNearest ? sql`asc` : sql`desc`;
  const { rows } = await runQuery(sql`
    with matches as materialized (${selectMatches(getAllTables(source, page, method), method)})
    select * from matches order by "sortValue" ${direction}, id ${direction} limit ${page.limit}`);
  return rows;
}

export async function countResults(
  database: Database,
  viewer: Viewer,
  source: SearchSource,
  search: SortedSearch,
): Promise<ResultCount> {
  const method = await chooseAccessMethod(database, viewer, search);
  const fromClause = sql`from ${getAllTables(source, search, method)} where ${isResult(source, viewer, search, method)}`;
  const count = await countRows(database, fromClause, MAX_RESULT_COUNT + 1);
  return { count: Math.min(count, MAX_RESULT_COUNT), isCapped: count > MAX_RESULT_COUNT };
}
