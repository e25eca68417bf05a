import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/icon-button";
import { Spinner } from "@/components/ui/spinner";
import { screenPadding, spacing } from "@/constants/theme";
import type { DiscoverState } from "@/hooks/discover/use-discover-state";
import type { MapClusters } from "@/hooks/discover/use-map-clusters";
import { useFormatters } from "@/hooks/use-formatters";
import { useTheme } from "@/hooks/use-theme";
import type { MapMarker } from "@/platform/map-view-types";
import { usePlatformServices } from "@/platform/platform-context";
import { isClusterSelected, type MapCluster } from "@/utils/discover/map-clusters";
import { playHaptic } from "@/utils/haptics";

import { ClusterMarker } from "./cluster-marker";
import { ClusterSheet } from "./cluster-sheet";
import { MapNotice } from "./map-notice";

const SHEET_HEIGHT_FRACTION = 0.3;
const LARGE_TEXT_SHEET_HEIGHT_FRACTION = 0.45;

type KeeperMapProps = {
  discover: DiscoverState;
  map: MapClusters;
  /** The height of the search controls that float above the map. */
  topInset: number;
  onChooseCountry: () => void;
};

export function KeeperMap({
  discover,
  map: { mapRef, ...map },
  topInset,
  onChooseCountry,
}: KeeperMapProps) {
  const { t } = useTranslation();
  const { colorScheme, isLargeText } = useTheme();
  const { formatNumber } = useFormatters();
  const { bottom } = useSafeAreaInsets();
  const { View: MapView } = usePlatformServices().map;
  const { selection } = map;
  const sheetFraction = isLargeText ? LARGE_TEXT_SHEET_HEIGHT_FRACTION : SHEET_HEIGHT_FRACTION;
  const sheetHeight = Math.round(useWindowDimensions().height * sheetFraction) + bottom;
  const bottomInset = selection ? sheetHeight : bottom;

  function createMarker(cluster: MapCluster): MapMarker {
    const { keeperCount, latitude, longitude } = cluster;
    const isSelected = selection !== null && isClusterSelected(cluster, selection);
    return {
      key: [latitude, longitude, keeperCount, isSelected].join(),
      coordinates: { latitude, longitude },
      accessibilityLabel: t("discover.counts.keepers", {
        count: keeperCount,
        total: formatNumber(keeperCount),
      }),
      view: <ClusterMarker keeperCount={keeperCount} isSelected={isSelected} />,
      onPress: () => {
        playHaptic("selection");
        Keyboard.dismiss();
        map.selectCluster(cluster);
      },
    };
  }

  async function showUserLocation() {
    const geoCell = await discover.location.locateUser();
    if (geoCell) map.showCell(geoCell);
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        ref={mapRef}
        initialRegion={map.region}
        colorScheme={colorScheme}
        markers={map.clusters.map(createMarker)}
        insets={{ top: topInset, bottom: bottomInset }}
        onRegionChange={map.setRegion}
      />
      <View style={[styles.overlay, { top: topInset, bottom: bottomInset }]}>
        {map.query.isLoading && <Spinner />}
        <IconButton
          icon="locate"
          variant="floating"
          label={t("discover.map.locateMe")}
          isDisabled={discover.location.isLocating}
          onPress={showUserLocation}
        />
        <View style={[styles.notice, selection && styles.hidden]}>
          <MapNotice
            discover={discover}
            map={map}
            onLocate={showUserLocation}
            onChooseCountry={onChooseCountry}
          />
        </View>
      </View>
      {selection && (
        <ClusterSheet
          search={discover.search}
          selection={selection}
          height={sheetHeight}
          topInset={topInset}
          onClose={map.clearSelection}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: "flex-end",
    justifyContent: "flex-end",
    gap: spacing.md,
    paddingHorizontal: screenPadding,
    paddingBottom: spacing.md,
    pointerEvents: "box-none",
  },
  notice: { alignSelf: "stretch", flexShrink: 1 },
  hidden: { display: "none" },
});
