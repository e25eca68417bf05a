import { normalizeLongitude, type Coordinates } from "./geo-cell";

export type MapRegion = Coordinates & {
  latitudeDelta: number;
  longitudeDelta: number;
};

/** `west > east` means that the bounds cross the antimeridian. */
export type MapBounds = {
  south: number;
  west: number;
  north: number;
  east: number;
};

export const WORLD_BOUNDS: MapBounds = { south: -90, west: -180, north: 90, east: 180 };

/** About three cells: a closer view would suggest a precision that the data does not have. */
export const MIN_LONGITUDE_DELTA = 0.3;
export const MAX_LATITUDE = 85;
/** Width of the world at zoom 0, in points. */
export const TILE_SIZE = 256;

/** react-native-maps reports a negative `longitudeDelta` while the view spans the antimeridian. */
export function normalizeRegion(region: MapRegion): MapRegion {
  const longitudeDelta =
    region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta;
  return {
    ...region,
    longitude: normalizeLongitude(region.longitude),
    longitudeDelta: Math.min(longitudeDelta, 360),
  };
}

export function createRegion(center: Coordinates, longitudeDelta: number): MapRegion {
  const clampedDelta = Math.min(Math.max(longitudeDelta, MIN_LONGITUDE_DELTA), 360);
  return {
    latitude: center.latitude,
    longitude: center.longitude,
    // A flat region makes the width decide the zoom, and keeps both edges short of the poles.
    latitudeDelta: Math.min(clampedDelta / 4, 90 - Math.abs(center.latitude)),
    longitudeDelta: clampedDelta,
  };
}

export function isInRegion({ latitude, longitude }: Coordinates, region: MapRegion): boolean {
  return (
    Math.abs(latitude - region.latitude) <= region.latitudeDelta / 2 &&
    Math.abs(normalizeLongitude(longitude - region.longitude)) <= region.longitudeDelta / 2
  );
}

/** Compares distances on the flat map, which is what the camera has to travel. */
export function findNearest<Point extends Coordinates>(points: Point[], center: Coordinates) {
  const getDistance = ({ latitude, longitude }: Point) =>
    Math.hypot(latitude - center.latitude, normalizeLongitude(longitude - center.longitude));
  return [...points].sort((first, second) => getDistance(first) - getDistance(second)).at(0);
}

export function getZoomLevel(region: MapRegion, mapWidth: number): number {
  return Math.max(0, Math.log2((360 * mapWidth) / (TILE_SIZE * region.longitudeDelta)));
}

/**
 * Returns bounds that contain the region with a margin, snapped outward to a power-of-two grid so
 * that small pans reuse one request and the edges reveal nothing finer than the grid.
 */
export function getRequestBounds(region: MapRegion): MapBounds {
  const step = 2 ** Math.max(-1, Math.ceil(Math.log2(region.longitudeDelta / 2)));
  const snapDown = (degrees: number) => Math.floor(degrees / step) * step;
  const snapUp = (degrees: number) => Math.ceil(degrees / step) * step;

  // Mercator puts the centre nearer to the polar edge, so half of latitudeDelta is not enough.
  const latitudeMargin = Math.max(region.latitudeDelta * 0.75, region.longitudeDelta / 2);
  const south = Math.max(-90, snapDown(region.latitude - latitudeMargin));
  const north = Math.min(90, snapUp(region.latitude + latitudeMargin));
  const west = snapDown(region.longitude - region.longitudeDelta * 0.6);
  const east = snapUp(region.longitude + region.longitudeDelta * 0.6);

  if (east - west >= 360) return { south, west: -180, north, east: 180 };
  return { south, west: normalizeLongitude(west), north, east: -normalizeLongitude(-east) + 0 };
}
