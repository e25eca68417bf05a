import { useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { MapViewHandle } from "@/platform/map-view-types";
import type { DiscoverSearch } from "@/utils/discover/filters";
import {
  createClusters,
  getExpansionDelta,
  type AreaSelection,
  type MapCluster,
} from "@/utils/discover/map-clusters";
import { getCellCenter, type Coordinates } from "@/utils/geo-cell";
import { createRegion, getRequestBounds, getZoomLevel } from "@/utils/map-region";

import { useKeeperMap } from "./use-discover-results";

const WORLD_REGION = createRegion({ latitude: 30, longitude: 10 }, 300);
const CONTINENT_LONGITUDE_DELTA = 30;
const NEARBY_LONGITUDE_DELTA = 3;
const CAMERA_DURATION_MS = 400;

export type MapClusters = Omit<ReturnType<typeof useMapClusters>, "mapRef">;

export function useMapClusters(search: DiscoverSearch) {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapViewHandle>(null);
  const [region, setRegion] = useState(() =>
    search.origin
      ? createRegion(getCellCenter(search.origin), CONTINENT_LONGITUDE_DELTA)
      : WORLD_REGION,
  );
  const [selection, setSelection] = useState<(AreaSelection & { searchKey: string }) | null>(null);
  const query = useKeeperMap(search, getRequestBounds(region));
  const { areas = [], gridSize = 1 } = query.data ?? {};
  const searchKey = JSON.stringify(search);

  function moveCamera(center: Coordinates, longitudeDelta: number) {
    const durationMs = isMotionReduced ? 1 : CAMERA_DURATION_MS;
    mapRef.current?.animateToRegion(createRegion(center, longitudeDelta), durationMs);
  }

  function selectCluster(cluster: MapCluster) {
    const areaIds = cluster.areas.map((area) => area.id);
    setSelection({ gridSize, areaIds, keeperCount: cluster.keeperCount, searchKey });
    moveCamera(cluster, Math.min(getExpansionDelta(cluster, gridSize), region.longitudeDelta / 2));
  }

  return {
    mapRef,
    query,
    region,
    clusters: createClusters(areas, getZoomLevel(region, width), region.longitude),
    // A selection's count belongs to the search that it was made in.
    selection: selection?.searchKey === searchKey ? selection : null,
    setRegion,
    selectCluster,
    clearSelection: () => setSelection(null),
    showCell: (geoCell: string) => moveCamera(getCellCenter(geoCell), NEARBY_LONGITUDE_DELTA),
    showWorld: () => moveCamera(WORLD_REGION, WORLD_REGION.longitudeDelta),
  };
}
