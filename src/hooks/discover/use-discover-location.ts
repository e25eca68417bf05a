import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { discoverKeys } from "@/api/query-keys/discover";
import { useCurrentUser } from "@/hooks/session/use-current-user";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useApproximateLocation } from "@/hooks/use-approximate-location";
import { showToast } from "@/state/toast";

const ORIGIN_STALE_TIME_MS = 15 * 60 * 1000;

export type DiscoverLocation = ReturnType<typeof useDiscoverLocation>;

/** The cell that distances are measured from. The profile's cell serves until the device answers. */
export function useDiscoverLocation() {
  const { t } = useTranslation();
  const { queryClient } = useUserSession();
  const profileCell = useCurrentUser().geoCell;
  const { permission, isLocating, requestGeoCell, openSystemSettings } = useApproximateLocation();
  const { data: deviceLocation } = useQuery({
    queryKey: discoverKeys.origin,
    queryFn: requestGeoCell,
    enabled: permission === "granted",
    networkMode: "always",
    staleTime: ORIGIN_STALE_TIME_MS,
  });
  const [isPromptDismissed, setIsPromptDismissed] = useState(false);
  const deviceCell = deviceLocation?.status === "located" ? deviceLocation.geoCell : null;
  const isRefused = permission === "denied" || permission === "blocked";

  /** Asks for the permission if needed, or opens the system settings once it is blocked. */
  async function locateUser(): Promise<string | undefined> {
    if (permission === "blocked") {
      await openSystemSettings();
      return undefined;
    }
    const result = await requestGeoCell();
    if (result.status === "unavailable") {
      showToast(t("discover.location.unavailable"), { tone: "error" });
    }
    if (result.status !== "located") return undefined;
    queryClient.setQueryData(discoverKeys.origin, result);
    return result.geoCell;
  }

  return {
    origin: isRefused ? undefined : (deviceCell ?? profileCell ?? undefined),
    isBlocked: permission === "blocked",
    isLocating,
    isPromptDismissed,
    locateUser,
    dismissPrompt: () => setIsPromptDismissed(true),
  };
}
