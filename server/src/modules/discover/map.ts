import { and, between, count, gte, lte, or, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { users } from "../../db/schema/users.ts";
import { CELLS_PER_DEGREE, COLUMN_COUNT, parseGeoCell } from "../geo/geo-cell.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { matchesKeeperSearch } from "./conditions.ts";
import type { MapQuery } from "./request-schemas.ts";
import type { KeeperMap } from "./response-schemas.ts";

const MAX_AREA_COLUMN_COUNT = 40;
const MAX_AREA_ROW_COUNT = 80;

function toRow(latitude: number): number {
  return Math.floor((latitude + 90) * CELLS_PER_DEGREE);
}

function toColumn(longitude: number): number {
  return Math.floor((longitude + 180) * CELLS_PER_DEGREE);
}

function toDegrees(meanIndex: number, firstDegrees: number): number {
  return Number(((meanIndex + 0.5) / CELLS_PER_DEGREE + firstDegrees).toFixed(3));
}

/** The side of an area in cells: the smallest power of two that bounds the response's size. */
function chooseGridSize({ south, west, north, east }: MapQuery): number {
  const columnCount = toColumn(east) - toColumn(west) + (west > east ? COLUMN_COUNT : 0);
  const rowCount = toRow(north) - toRow(south);
  const minSize = Math.max(1, columnCount / MAX_AREA_COLUMN_COUNT, rowCount / MAX_AREA_ROW_COUNT);
  return 2 ** Math.ceil(Math.log2(minSize));
}

/** Widened to whole areas, so that an area's count equals the length of its keeper list. */
function isInViewport({ south, west, north, east }: MapQuery, gridSize: number): SQL | undefined {
  const roundDown = (index: number) => index - (index % gridSize);
  const roundUp = (index: number) => roundDown(index) + gridSize - 1;
  const longitudeConditions = [
    gte(users.geoColumn, roundDown(toColumn(west))),
    lte(users.geoColumn, roundUp(toColumn(east))),
  ];
  return and(
    between(users.geoRow, roundDown(toRow(south)), roundUp(toRow(north))),
    west > east ? or(...longitudeConditions) : and(...longitudeConditions),
  );
}

export function isInAreas(areaIds: string[], gridSize: number): SQL {
  const areas = areaIds.map(parseGeoCell);
  const isInRange = (column: typeof users.geoRow | typeof users.geoColumn, indexes: number[]) =>
    sql`${column} between ${Math.min(...indexes) * gridSize}::int
      and ${(Math.max(...indexes) + 1) * gridSize - 1}::int`;
  const areaId = sql`${users.geoRow} / ${gridSize} || ':' || ${users.geoColumn} / ${gridSize}`;
  const rows = areas.map(({ row }) => row);
  const columns = areas.map(({ column }) => column);
  // The two ranges are implied by the ids, and let the map index serve the query.
  return sql`(${isInRange(users.geoRow, rows)} and ${isInRange(users.geoColumn, columns)}
    and ${areaId} = any(${sql.param(areaIds)}))`;
}

export async function getKeeperMap(
  context: Context,
  viewer: Viewer,
  query: MapQuery,
): Promise<KeeperMap> {
  const gridSize = chooseGridSize(query);
  const rows = await context.database
    .select({
      areaRow: sql<number>`${users.geoRow} / ${gridSize}`,
      areaColumn: sql<number>`${users.geoColumn} / ${gridSize}`,
      rowSum: sql`sum(${users.geoRow})`.mapWith(Number),
      columnSum: sql`sum(${users.geoColumn})`.mapWith(Number),
      keeperCount: count(),
    })
    .from(users)
    .where(and(isInViewport(query, gridSize), matchesKeeperSearch(viewer, query)))
    .groupBy(sql`1, 2`);

  const areas = rows.map(({ areaRow, areaColumn, rowSum, columnSum, keeperCount }) => ({
    id: `${areaRow}:${areaColumn}`,
    latitude: toDegrees(rowSum / keeperCount, -90),
    longitude: toDegrees(columnSum / keeperCount, -180),
    keeperCount,
  }));
  return { gridSize, areas };
}
