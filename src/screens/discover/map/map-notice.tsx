import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { radii, shadows } from "@/constants/theme";
import type { DiscoverState } from "@/hooks/discover/use-discover-state";
import type { MapClusters } from "@/hooks/discover/use-map-clusters";
import { createStyles } from "@/hooks/use-theme";

import { LocationNotice } from "../location-notice";

type MapNoticeProps = {
  discover: DiscoverState;
  map: MapClusters;
  onLocate: () => void;
  onChooseCountry: () => void;
};

/** Scrolls when enlarged text makes it taller than the map. */
function FloatingCard({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={useStyles().card}
    >
      {children}
    </ScrollView>
  );
}

/** The most important of: a failed or paused request, location being off, and an empty area. */
export function MapNotice({ discover, map, onLocate, onChooseCountry }: MapNoticeProps) {
  const { t } = useTranslation();
  const [isLocationNoticeDismissed, setIsLocationNoticeDismissed] = useState(false);
  const { notice } = useStyles();
  const { query } = map;

  if (query.isError) {
    return (
      <FloatingCard>
        <Notice style={notice} icon="error" message={t("discover.map.loadError")}>
          <Button size="small" label={t("common.retry")} onPress={() => query.refetch()} />
        </Notice>
      </FloatingCard>
    );
  }
  if (map.isUnavailableOffline) {
    return (
      <FloatingCard>
        <Notice icon="offline" message={t("discover.map.offline")} style={notice} />
      </FloatingCard>
    );
  }
  if (!discover.location.origin && !isLocationNoticeDismissed && !discover.search.country) {
    return (
      <FloatingCard>
        <LocationNotice style={notice} location={discover.location} onTurnOn={onLocate}>
          <Button
            size="small"
            variant="tonal"
            label={t("discover.filters.country")}
            aria-label={t("discover.location.chooseCountry")}
            onPress={onChooseCountry}
          />
          <Button
            size="small"
            variant="plain"
            label={t("discover.location.notNow")}
            onPress={() => setIsLocationNoticeDismissed(true)}
          />
        </LocationNotice>
      </FloatingCard>
    );
  }
  if (map.isRegionEmpty) {
    const message = t(map.isWorldEmpty ? "discover.map.noMatch" : "discover.map.empty");
    return (
      <FloatingCard>
        <Notice style={notice} icon="people" message={message}>
          {!map.isWorldEmpty && (
            <Button
              size="small"
              label={t("discover.map.showNearest")}
              onPress={map.showNearestKeepers}
            />
          )}
          {!discover.isBrowsing && (
            <Button
              size="small"
              variant="tonal"
              label={t("discover.empty.startOver")}
              onPress={discover.resetSearch}
            />
          )}
        </Notice>
      </FloatingCard>
    );
  }
  return null;
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexGrow: 0, borderRadius: radii.medium, boxShadow: shadows.floating },
  notice: { backgroundColor: colors.surface },
}));
