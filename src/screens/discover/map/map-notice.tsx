import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { shadows } from "@/constants/theme";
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

/** The most important of: a failed request, location being off, and an empty area. */
export function MapNotice({ discover, map, onLocate, onChooseCountry }: MapNoticeProps) {
  const { t } = useTranslation();
  const { notice } = useStyles();
  const [isLocationNoticeDismissed, setIsLocationNoticeDismissed] = useState(false);
  const { query } = map;

  if (query.isError) {
    return (
      <Notice icon="error" message={t("discover.map.loadError")} style={notice}>
        <Button size="small" label={t("common.retry")} onPress={() => query.refetch()} />
      </Notice>
    );
  }
  if (!discover.location.origin && !isLocationNoticeDismissed && !discover.search.country) {
    return (
      <LocationNotice location={discover.location} onTurnOn={onLocate} style={notice}>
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
    );
  }
  if (map.isRegionEmpty) {
    const message = t(map.isWorldEmpty ? "discover.map.noMatch" : "discover.map.empty");
    return (
      <Notice icon="people" message={message} style={notice}>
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
    );
  }
  return null;
}

const useStyles = createStyles(({ colors }) => ({
  notice: { alignSelf: "stretch", backgroundColor: colors.surface, boxShadow: shadows.floating },
}));
