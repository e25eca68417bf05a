export type Coordinates = {
  latitude: number;
  longitude: number;
};

export const CELLS_PER_DEGREE = 10;
const ROW_COUNT = 180 * CELLS_PER_DEGREE;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;

/** Wraps a longitude into [-180, 180). */
export function normalizeLongitude(longitude: number): number {
  if (longitude >= -180 && longitude < 180) return longitude;
  return ((((longitude + 180) % 360) + 360) % 360) - 180;
}

/** Returns the 0.1° grid cell as `"<row>:<column>"`, the only form of location sent to the server. */
export function toGeoCell({ latitude, longitude }: Coordinates): string {
  const row = Math.floor((latitude + 90) * CELLS_PER_DEGREE);
  const column = Math.floor((normalizeLongitude(longitude) + 180) * CELLS_PER_DEGREE);
  return `${Math.min(Math.max(row, 0), ROW_COUNT - 1)}:${column % COLUMN_COUNT}`;
}

export function getCellCenter(geoCell: string): Coordinates {
  const match = /^(\d+):(\d+)$/.exec(geoCell);
  if (!match) throw new Error(`geoCell "${geoCell}" is malformed, expected "<row>:<column>"`);
  return {
    latitude: (Number(match[1]) + 0.5 - ROW_COUNT / 2) / CELLS_PER_DEGREE,
    longitude: (Number(match[2]) + 0.5 - COLUMN_COUNT / 2) / CELLS_PER_DEGREE,
  };
}
