import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { radii, shadows } from "@/constants/theme";
import type { DiscoverState } from "@/hooks/discover/use-discover-state";
import type { MapClusters } from "@/hooks/discover/use-map-clusters";
import { createStyles } from "@/hooks/use-theme";

import { LocationNotice } from "../location-notice";

type MapNoticeProps = {
  discover: DiscoverState;
  map: Omit<MapClusters, "mapRef">;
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
  const styles = useStyles();
  const { location, search } = discover;

  if (map.query.isError) {
    return (
      <FloatingCard>
        <Notice
          icon="error"
          message={t("discover.map.loadError")}
          action={{ label: t("common.retry"), onPress: () => map.query.refetch() }}
          style={styles.notice}
        />
      </FloatingCard>
    );
  }
  if (map.isUnavailableOffline) {
    return (
      <FloatingCard>
        <Notice icon="offline" message={t("discover.map.offline")} style={styles.notice} />
      </FloatingCard>
    );
  }
  if (!location.origin && !location.isPromptDismissed && !search.country) {
    return (
      <FloatingCard>
        <LocationNotice
          location={location}
          secondaryAction={{
            label: t("discover.location.chooseCountry"),
            onPress: onChooseCountry,
          }}
          style={styles.notice}
          onTurnOn={onLocate}
        />
        <IconButton
          icon="close"
          iconSize={18}
          size={36}
          color="textSecondary"
          label={t("discover.location.notNow")}
          style={styles.dismissButton}
          onPress={location.dismissPrompt}
        />
      </FloatingCard>
    );
  }
  if (map.isRegionEmpty) {
    const [action, secondaryAction] = [
      !map.isWorldEmpty && {
        label: t("discover.map.showNearest"),
        onPress: map.showNearestKeepers,
      },
      !discover.isBrowsing && {
        label: t("discover.empty.startOver"),
        onPress: discover.resetSearch,
      },
    ].filter((candidate) => candidate !== false);
    return (
      <FloatingCard>
        <Notice
          icon="people"
          message={t(map.isWorldEmpty ? "discover.map.noMatch" : "discover.map.empty")}
          action={action}
          secondaryAction={secondaryAction}
          style={styles.notice}
        />
      </FloatingCard>
    );
  }
  return null;
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexGrow: 0, borderRadius: radii.medium, boxShadow: shadows.floating },
  notice: { backgroundColor: colors.surface },
  dismissButton: { position: "absolute", top: 0, right: 0 },
}));
