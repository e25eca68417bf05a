import { and, count, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { users } from "../../db/schema/users.ts";
import { CELLS_PER_DEGREE, COLUMN_COUNT } from "../geo/geo-cell.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { toCellRange, type Bounds } from "./bounds.ts";
import { matchesKeeperSearch } from "./conditions.ts";
import { chooseAccessMethod } from "./find-positions.ts";
import { isInBounds } from "./location-conditions.ts";
import type { MapQuery } from "./request-schemas.ts";
import type { KeeperMap } from "./response-schemas.ts";

const MAX_AREA_COLUMN_COUNT = 40;
const MAX_AREA_ROW_COUNT = 80;

function toDegrees(meanIndex: number, firstDegrees: number): number {
  return Number(((meanIndex + 0.5) / CELLS_PER_DEGREE + firstDegrees).toFixed(3));
}

/** The side of an area in cells: the smallest power of two that bounds the response's size. */
function chooseGridSize(bounds: Bounds): number {
  const { firstRow, lastRow, firstColumn, lastColumn } = toCellRange(bounds);
  const columnCount = lastColumn - firstColumn + (bounds.west > bounds.east ? COLUMN_COUNT : 0);
  const rowCount = lastRow - firstRow;
  const minSize = Math.max(1, columnCount / MAX_AREA_COLUMN_COUNT, rowCount / MAX_AREA_ROW_COUNT);
  return 2 ** Math.ceil(Math.log2(minSize));
}

export async function getKeeperMap(
  context: Context,
  viewer: Viewer,
  query: MapQuery,
): Promise<KeeperMap> {
  const gridSize = chooseGridSize(query);
  // Whole areas, so that an area's count equals the length of its keeper list.
  const isInViewport = isInBounds(query, gridSize);
  const method = await chooseAccessMethod(context.database, viewer, query, isInViewport);
  const rows = await context.database
    .select({
      areaRow: sql<number>`${users.geoRow} / ${gridSize}`,
      areaColumn: sql<number>`${users.geoColumn} / ${gridSize}`,
      rowSum: sql`sum(${users.geoRow})`.mapWith(Number),
      columnSum: sql`sum(${users.geoColumn})`.mapWith(Number),
      keeperCount: count(),
    })
    .from(users)
    .where(and(isInViewport, matchesKeeperSearch(viewer, query, method)))
    .groupBy(sql`1, 2`);

  const areas = rows.map(({ areaRow, areaColumn, rowSum, columnSum, keeperCount }) => ({
    id: `${areaRow}:${areaColumn}`,
    latitude: toDegrees(rowSum / keeperCount, -90),
    longitude: toDegrees(columnSum / keeperCount, -180),
    keeperCount,
  }));
  return { gridSize, areas };
}
