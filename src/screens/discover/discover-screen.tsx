import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Notice } from "@/components/ui/notice";
import { OfflineBar } from "@/components/ui/offline-bar";
import { Text } from "@/components/ui/text";
import { screenPadding, spacing } from "@/constants/theme";
import { useDiscoverState } from "@/hooks/discover/use-discover-state";
import { useMapClusters } from "@/hooks/discover/use-map-clusters";
import { useTheme } from "@/hooks/use-theme";
import { usePlatformServices } from "@/platform/platform-context";

import { FilterChips } from "./filters/filter-chips";
import { FilterPickers, type FilterPicker } from "./filters/filter-pickers";
import { FilterSheet } from "./filters/filter-sheet";
import { KeeperMap } from "./map/keeper-map";
import { GeckoResults } from "./results/gecko-results";
import { KeeperResults } from "./results/keeper-results";
import { PostResults } from "./results/post-results";
import { ResultsHeader } from "./results/results-header";
import { SearchControls } from "./search-controls";

/** Draws its own title: the map fills the screen behind controls that must stay mounted. */
export function DiscoverScreen() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { isLargeText } = useTheme();
  const isMapAvailable = usePlatformServices().map.isAvailable;
  const discover = useDiscoverState();
  const [openSheet, setOpenSheet] = useState<FilterPicker | "filters" | null>(null);
  const [controlsHeight, setControlsHeight] = useState(0);
  const { segment } = discover;
  const isMapShown = segment === "map" && isMapAvailable;
  const map = useMapClusters(discover.search, isMapShown);

  function showSheet(sheet: FilterPicker | "filters") {
    Keyboard.dismiss();
    setOpenSheet(sheet);
  }

  const chips = <FilterChips discover={discover} onOpen={showSheet} />;
  const listHeader = (
    <ResultsHeader
      discover={discover}
      chips={chips}
      notice={segment === "map" && <Notice icon="map" message={t("discover.map.unavailable")} />}
    />
  );

  return (
    <View style={styles.screen}>
      <View
        style={[styles.controls, { paddingTop: top + spacing.xs }]}
        onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
      >
        {!isMapShown && !isLargeText && (
          <Text role="heading" variant="largeTitle" style={styles.title}>
            {t("discover.title")}
          </Text>
        )}
        <SearchControls
          discover={discover}
          isFloating={isMapShown}
          onOpenFilters={() => showSheet("filters")}
        />
        {isMapShown && discover.activeFilters.length > 0 && chips}
        <OfflineBar />
      </View>

      {segment === "geckos" && <GeckoResults discover={discover} header={listHeader} />}
      {segment === "posts" && <PostResults discover={discover} header={listHeader} />}
      {(segment === "keepers" || (segment === "map" && !isMapShown)) && (
        <KeeperResults discover={discover} header={listHeader} />
      )}
      {isMapShown && (
        <KeeperMap
          discover={discover}
          map={map}
          topInset={controlsHeight}
          onChooseCountry={() => showSheet("country")}
        />
      )}

      <FilterSheet
        discover={discover}
        isOpen={openSheet === "filters"}
        onClose={() => setOpenSheet(null)}
      />
      <FilterPickers
        openPicker={openSheet === "filters" ? null : openSheet}
        filters={discover.filters}
        onChange={discover.changeFilters}
        onClose={() => setOpenSheet(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: { zIndex: 1, gap: spacing.xs, pointerEvents: "box-none" },
  title: { paddingHorizontal: screenPadding, paddingTop: 1, paddingBottom: spacing.sm },
});
