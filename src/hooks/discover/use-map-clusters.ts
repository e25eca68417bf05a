import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { MapViewHandle } from "@/platform/map-view-types";
import type { DiscoverSearch } from "@/utils/discover/filters";
import {
  createClusters,
  getExpansionDelta,
  mergeAreas,
  type AreaSelection,
  type MapCluster,
} from "@/utils/discover/map-clusters";
import { getCellCenter, type Coordinates } from "@/utils/geo-cell";
import {
  createRegion,
  findNearest,
  getRequestBounds,
  getZoomLevel,
  isInRegion,
  WORLD_BOUNDS,
  type MapRegion,
} from "@/utils/map-region";

import { useKeeperMap } from "./use-discover-results";

const WORLD_REGION = createRegion({ latitude: 30, longitude: 10 }, 360);
const CONTINENT_LONGITUDE_DELTA = 30;
const MIN_COUNTRY_LONGITUDE_DELTA = 8;
const NEARBY_LONGITUDE_DELTA = 3;
const CAMERA_DURATION_MS = 400;

export type MapClusters = ReturnType<typeof useMapClusters>;

function getInitialRegion(origin: string | undefined): MapRegion {
  return origin ? createRegion(getCellCenter(origin), CONTINENT_LONGITUDE_DELTA) : WORLD_REGION;
}

/** Outlives the map's view, so that the camera and the selection survive another segment. */
export function useMapClusters(search: DiscoverSearch, isMapShown: boolean) {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapViewHandle>(null);
  const framedSearchKeyRef = useRef<string>(null);
  const [cameraRegion, setRegion] = useState<MapRegion>();
  const region = cameraRegion ?? getInitialRegion(search.origin);
  const [selection, setSelection] = useState<(AreaSelection & { searchKey: string }) | null>(null);
  const query = useKeeperMap(search, getRequestBounds(region), isMapShown);
  // Offline, the markers of the previous search would pass for the answer.
  const isUnavailableOffline = query.isPaused && (query.isPending || query.isPlaceholderData);
  const { areas = [], gridSize = 1 } = isUnavailableOffline ? {} : (query.data ?? {});
  const isRegionEmpty =
    query.isSuccess && !query.isPlaceholderData && !areas.some((area) => isInRegion(area, region));
  const worldQuery = useKeeperMap(
    search,
    WORLD_BOUNDS,
    isMapShown && (isRegionEmpty || search.country !== undefined),
  );
  const worldMap = worldQuery.isPlaceholderData ? undefined : worldQuery.data;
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

  function showNearestKeepers() {
    const area = findNearest(worldMap?.areas ?? [], region);
    if (area) moveCamera(area, CONTINENT_LONGITUDE_DELTA);
  }

  // A search within a country moves the camera to its keepers, once.
  const frameKeepers = useEffectEvent(() => {
    if (framedSearchKeyRef.current === searchKey) return;
    framedSearchKeyRef.current = searchKey;
    if (!search.country || !worldMap?.areas.length) return;
    const cluster = mergeAreas(worldMap.areas);
    moveCamera(cluster, Math.max(getExpansionDelta(cluster, 1), MIN_COUNTRY_LONGITUDE_DELTA));
  });
  const canFrameKeepers = isMapShown && (!search.country || worldMap !== undefined);
  useEffect(() => {
    if (canFrameKeepers) frameKeepers();
  }, [canFrameKeepers, searchKey]);

  return {
    mapRef,
    isRegionEmpty,
    isWorldEmpty: worldMap?.areas.length === 0,
    isUnavailableOffline,
    query,
    region,
    clusters: createClusters(areas, getZoomLevel(region, width), region.longitude),
    // A selection's count belongs to the search that it was made in.
    selection: selection?.searchKey === searchKey ? selection : null,
    setRegion,
    selectCluster,
    clearSelection: () => setSelection(null),
    showCell: (geoCell: string) => moveCamera(getCellCenter(geoCell), NEARBY_LONGITUDE_DELTA),
    showNearestKeepers,
  };
}
