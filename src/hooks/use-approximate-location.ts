import { useState } from "react";

import { accountKeys } from "@/api/query-keys/account";
import { usePlatformServices } from "@/platform/platform-context";
import { toGeoCell } from "@/utils/geo-cell";

import { usePermission } from "./use-permission";

export type LocationResult =
  { status: "located"; geoCell: string } | { status: "denied" | "blocked" | "unavailable" };

/** Exact coordinates never leave this hook: callers get only the grid cell. */
export function useApproximateLocation() {
  const { location, openSystemSettings } = usePlatformServices();
  const { permission, requestPermission } = usePermission(accountKeys.locationPermission, location);
  const [isLocating, setIsLocating] = useState(false);

  /** Shows the system prompt when the permission is not granted yet. */
  async function requestGeoCell(): Promise<LocationResult> {
    const result = await requestPermission();
    if (result !== "granted") return { status: result === "blocked" ? "blocked" : "denied" };
    setIsLocating(true);
    const coordinates = await location.getCoordinates();
    setIsLocating(false);
    if (!coordinates) return { status: "unavailable" };
    return { status: "located", geoCell: toGeoCell(coordinates) };
  }

  return { permission, isLocating, requestGeoCell, openSystemSettings };
}
