import { z } from "zod";

export const CELLS_PER_DEGREE = 10;
const ROW_COUNT = 180 * CELLS_PER_DEGREE;
export const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
export const EARTH_RADIUS_KM = 6371;
const DISTANCE_STEP_KM = 10;
export const NEARBY_RADIUS_KM = 50;
/** A row is 11.1 km tall, so 50 km spans four rows each way. */
const NEARBY_ROW_SPAN = 4;
/** Columns narrow towards the poles; this covers 50 km up to latitude 77°. */
const NEARBY_COLUMN_SPAN = 20;

export function parseGeoCell(geoCell: string): { row: number; column: number } {
  const [row, column] = geoCell.split(":");
  return { row: Number(row), column: Number(column) };
}

export const geoCellSchema = z
  .string()
  .regex(/^(0|[1-9]\d{0,3}):(0|[1-9]\d{0,3})$/, { abort: true })
  .refine((geoCell) => {
    const { row, column } = parseGeoCell(geoCell);
    return row < ROW_COUNT && column < COLUMN_COUNT;
  }, "geoCell is outside the grid")
  .meta({
    description:
      'A 0.1° cell as "row:column": floor((latitude + 90) × 10) and floor((longitude + 180) × 10).',
  });

export function toGeoCell(latitude: number, longitude: number): string {
  const row = Math.min(Math.floor((latitude + 90) * CELLS_PER_DEGREE), ROW_COUNT - 1);
  const column = Math.floor((longitude + 180) * CELLS_PER_DEGREE) % COLUMN_COUNT;
  return `${row}:${column}`;
}

export function getCellCenter(geoCell: string): { latitude: number; longitude: number } {
  const { row, column } = parseGeoCell(geoCell);
  return {
    latitude: (row + 0.5) / CELLS_PER_DEGREE - 90,
    longitude: (column + 0.5) / CELLS_PER_DEGREE - 180,
  };
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance between two cell centres. */
export function calculateDistanceKm(firstCell: string, secondCell: string): number {
  const first = getCellCenter(firstCell);
  const second = getCellCenter(secondCell);
  const haversine =
    Math.sin(toRadians(second.latitude - first.latitude) / 2) ** 2 +
    Math.cos(toRadians(first.latitude)) *
      Math.cos(toRadians(second.latitude)) *
      Math.sin(toRadians(second.longitude - first.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The distance that responses carry: a multiple of 10 km and at least that, or null. */
export function calculateRoundedDistanceKm(
  firstCell: string | null,
  secondCell: string | null,
): number | null {
  if (!firstCell || !secondCell) return null;
  const stepCount = Math.round(calculateDistanceKm(firstCell, secondCell) / DISTANCE_STEP_KM);
  return Math.max(1, stepCount) * DISTANCE_STEP_KM;
}

/** A `geo_cell_point` distance is a straight line through the Earth, in km. */
export function toChordKm(greatCircleKm: number): number {
  const angle = Math.min(greatCircleKm / EARTH_RADIUS_KM, Math.PI);
  return 2 * EARTH_RADIUS_KM * Math.sin(angle / 2);
}

/** The cells within 50 km, `geoCell` included. The relation is symmetric. */
export function listNearbyCells(geoCell: string): string[] {
  const origin = parseGeoCell(geoCell);
  const firstRow = Math.max(0, origin.row - NEARBY_ROW_SPAN);
  const lastRow = Math.min(ROW_COUNT - 1, origin.row + NEARBY_ROW_SPAN);
  const nearbyCells: string[] = [];
  for (let row = firstRow; row <= lastRow; row++) {
    const getCell = (offset: number) =>
      `${row}:${(origin.column + offset + COLUMN_COUNT) % COLUMN_COUNT}`;
    nearbyCells.push(getCell(0));
    for (let offset = 1; offset <= NEARBY_COLUMN_SPAN; offset++) {
      if (calculateDistanceKm(geoCell, getCell(offset)) > NEARBY_RADIUS_KM) break;
      nearbyCells.push(getCell(offset), getCell(-offset));
    }
  }
  return nearbyCells;
}
