import { CELLS_PER_DEGREE, EARTH_RADIUS_KM, getCellCenter } from "../geo/geo-cell.ts";

const DEGREES_PER_RADIAN = 180 / Math.PI;

/** In degrees. `west > east` means that the bounds cross the antimeridian. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** The smallest bounds that contain every point within `distanceKm` of the cell's centre. */
export function getBoundsAround(geoCell: string, distanceKm: number): Bounds {
  const { latitude, longitude } = getCellCenter(geoCell);
  const angle = distanceKm / EARTH_RADIUS_KM;
  const south = Math.max(latitude - angle * DEGREES_PER_RADIAN, -90);
  const north = Math.min(latitude + angle * DEGREES_PER_RADIAN, 90);
  if (south === -90 || north === 90) return { south, west: -180, north, east: 180 };

  const halfWidth =
    Math.asin(Math.sin(angle) / Math.cos(latitude / DEGREES_PER_RADIAN)) * DEGREES_PER_RADIAN;
  const wrapLongitude = (degrees: number) => ((degrees + 540) % 360) - 180;
  return {
    south,
    west: wrapLongitude(longitude - halfWidth),
    north,
    east: wrapLongitude(longitude + halfWidth),
  };
}

/** The cells that `bounds` touches, widened to whole squares of `gridSize` cells. */
export function toCellRange({ south, west, north, east }: Bounds, gridSize = 1) {
  const getSquareStart = (degrees: number) =>
    Math.floor((degrees * CELLS_PER_DEGREE) / gridSize) * gridSize;
  return {
    firstRow: getSquareStart(south + 90),
    lastRow: getSquareStart(north + 90) + gridSize - 1,
    firstColumn: getSquareStart(west + 180),
    lastColumn: getSquareStart(east + 180) + gridSize - 1,
  };
}
