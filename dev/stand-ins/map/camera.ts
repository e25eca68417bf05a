import { geoMercator, type GeoProjection } from "d3-geo";

import { normalizeLongitude, type Coordinates } from "@/utils/geo-cell";
import { MAX_LATITUDE, MIN_LONGITUDE_DELTA, type MapRegion } from "@/utils/map-region";

export type Camera = Coordinates & {
  longitudeDelta: number;
};

export type Viewport = {
  width: number;
  height: number;
  /** The y at which the camera's centre is drawn. */
  centerY: number;
};

export function createProjection(camera: Camera, viewport: Viewport): GeoProjection {
  return geoMercator()
    .rotate([-camera.longitude, 0])
    .center([0, camera.latitude])
    .scale((viewport.width * 180) / (camera.longitudeDelta * Math.PI))
    .translate([viewport.width / 2, viewport.centerY])
    .clipExtent([
      [-2, -2],
      [viewport.width + 2, viewport.height + 2],
    ]);
}

function getLatitudeAt(camera: Camera, viewport: Viewport, y: number): number {
  return createProjection(camera, viewport).invert?.([viewport.width / 2, y])?.[1] ?? 0;
}

export function panCamera(camera: Camera, viewport: Viewport, x: number, y: number): Camera {
  const latitude = getLatitudeAt(camera, viewport, viewport.centerY - y);
  return {
    ...camera,
    latitude: Math.min(Math.max(latitude, -MAX_LATITUDE), MAX_LATITUDE),
    longitude: normalizeLongitude(camera.longitude - (x / viewport.width) * camera.longitudeDelta),
  };
}

export function zoomCamera(camera: Camera, scale: number): Camera {
  const longitudeDelta = camera.longitudeDelta / scale;
  return {
    ...camera,
    longitudeDelta: Math.min(Math.max(longitudeDelta, MIN_LONGITUDE_DELTA), 360),
  };
}

export function getCameraRegion(camera: Camera, viewport: Viewport): MapRegion {
  const north = getLatitudeAt(camera, viewport, 0);
  const south = getLatitudeAt(camera, viewport, viewport.height);
  return { ...camera, latitudeDelta: north - south };
}
