import Supercluster from "supercluster";

import { CELLS_PER_DEGREE, normalizeLongitude, toGeoCell, type Coordinates } from "../geo-cell";
import { TILE_SIZE } from "../map-region";

/** A square of `gridSize` × `gridSize` cells, positioned at the mean of its keepers' cells. */
export type MapArea = Coordinates & { id: string; keeperCount: number };

export type MapCluster = Coordinates & { keeperCount: number; areas: MapArea[] };

export type AreaSelection = { gridSize: number; areaIds: string[]; keeperCount: number };

const CLUSTER_RADIUS_POINTS = 64;

/**
 * Groups the areas that would overlap at `zoomLevel`. Supercluster never joins points across ±180°,
 * so longitudes are measured from `centerLongitude`, which puts that edge behind the globe.
 */
export function createClusters(
  areas: MapArea[],
  zoomLevel: number,
  centerLongitude: number,
): MapCluster[] {
  const zoom = Math.floor(zoomLevel);
  const index = new Supercluster<{ areas: MapArea[] }, { areas: MapArea[] }>({
    minZoom: zoom,
    maxZoom: zoom,
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS_POINTS / 2 ** (zoomLevel - zoom),
    reduce: (cluster, point) => {
      cluster.areas = [...cluster.areas, ...point.areas];
    },
  });
  index.load(
    // A cluster forms around its first point, so the most populated areas go first.
    [...areas]
      .sort((first, second) => second.keeperCount - first.keeperCount)
      .map((area) => ({
        type: "Feature",
        properties: { areas: [area] },
        geometry: {
          type: "Point",
          coordinates: [normalizeLongitude(area.longitude - centerLongitude), area.latitude],
        },
      })),
  );
  return index
    .getClusters([-180, -90, 180, 90], zoom)
    .map(({ properties }) => mergeAreas(properties.areas));
}

export function mergeAreas(areas: MapArea[]): MapCluster {
  const keeperCount = areas.reduce((sum, area) => sum + area.keeperCount, 0);
  const calculateMean = (getValue: (area: MapArea) => number) =>
    areas.reduce((sum, area) => sum + getValue(area) * area.keeperCount, 0) / keeperCount;
  const baseLongitude = areas[0]?.longitude ?? 0;
  return {
    areas,
    keeperCount,
    latitude: calculateMean((area) => area.latitude),
    longitude: normalizeLongitude(
      baseLongitude + calculateMean((area) => normalizeLongitude(area.longitude - baseLongitude)),
    ),
  };
}

/** Returns the width in degrees of a view that spreads the cluster's areas apart. */
export function getExpansionDelta(cluster: MapCluster, gridSize: number): number {
  const latitudeScale = 1 / Math.cos((cluster.latitude * Math.PI) / 180);
  const offsets = cluster.areas.flatMap((area) => [
    Math.abs(normalizeLongitude(area.longitude - cluster.longitude)),
    Math.abs(area.latitude - cluster.latitude) * latitudeScale,
  ]);
  return 2.6 * Math.max(...offsets) + (2 * gridSize) / CELLS_PER_DEGREE;
}

/** Also true for the clusters that a selected cluster splits into after zooming in. */
export function isClusterSelected(cluster: MapCluster, selection: AreaSelection): boolean {
  return cluster.areas.some((area) => {
    const areaId = toGeoCell(area)
      .split(":")
      .map((index) => Math.floor(Number(index) / selection.gridSize))
      .join(":");
    return selection.areaIds.includes(areaId);
  });
}
