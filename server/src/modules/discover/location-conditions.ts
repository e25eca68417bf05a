import { and, between, eq, gte, lte, or, sql, type SQL } from "drizzle-orm";
import { users } from "../../db/schema/users.ts";
import { ApiError } from "../../http/api-error.ts";
import { parseGeoCell, toChordKm } from "../geo/geo-cell.ts";
import { getBoundsAround, toCellRange, type Bounds } from "./bounds.ts";
import type { LocationFilters } from "./request-schemas.ts";

function getOrigin({ origin }: LocationFilters): string {
  if (origin) return origin;
  throw new ApiError(
    "location_required",
    "distanceKm and sort=nearest need origin, because the caller has no geoCell",
    { field: "origin" },
  );
}

/** The straight-line distance in km from the origin to the user, which the GiST index orders by. */
export function selectDistance(filters: LocationFilters): SQL {
  return sql`(${users.geoPoint} <-> geo_cell_point(${getOrigin(filters)}))`;
}

/** `bounds` is widened to whole squares of `gridSize` cells. */
export function isInBounds(bounds: Bounds, gridSize = 1): SQL | undefined {
  const { firstRow, lastRow, firstColumn, lastColumn } = toCellRange(bounds, gridSize);
  const columnConditions = [gte(users.geoColumn, firstColumn), lte(users.geoColumn, lastColumn)];
  return and(
    between(users.geoRow, firstRow, lastRow),
    bounds.west > bounds.east ? or(...columnConditions) : and(...columnConditions),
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

function isWithinDistance(filters: LocationFilters, distanceKm: number): SQL | undefined {
  // Rows and columns, not a cube: only they have the statistics to tell a city from an ocean.
  return and(
    isInBounds(getBoundsAround(getOrigin(filters), distanceKm)),
    lte(selectDistance(filters), toChordKm(distanceKm)),
  );
}

export function matchesLocation(filters: LocationFilters): SQL | undefined {
  return and(
    filters.country ? eq(users.country, filters.country) : undefined,
    filters.distanceKm ? isWithinDistance(filters, filters.distanceKm) : undefined,
  );
}
