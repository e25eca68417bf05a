import BottomSheet from "@gorhom/bottom-sheet";
import { useFocusEffect } from "expo-router";
import { useTranslation } from "react-i18next";
import { BackHandler, View } from "react-native";

import { DiscoveredKeeperRow } from "@/components/keepers/discovered-keeper-row";
import { BottomSheetList, SheetBackground, SheetHandle } from "@/components/ui/bottom-sheet";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { screenPadding, spacing } from "@/constants/theme";
import { useKeeperResults } from "@/hooks/discover/use-discover-results";
import { useFormatters } from "@/hooks/use-formatters";
import { createStyles } from "@/hooks/use-theme";
import type { DiscoverSearch } from "@/utils/discover/filters";
import type { AreaSelection } from "@/utils/discover/map-clusters";

type ClusterSheetProps = {
  search: DiscoverSearch;
  selection: AreaSelection;
  /** The height at which the sheet opens. */
  height: number;
  topInset: number;
  onClose: () => void;
};

/** Not modal: the map above it stays usable. */
export function ClusterSheet({ search, selection, height, topInset, onClose }: ClusterSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const { areaIds, gridSize, keeperCount } = selection;
  const results = useKeeperResults({ ...search, sort: "newest", areas: areaIds, gridSize });

  useFocusEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  });

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      enableDynamicSizing={false}
      snapPoints={[height, "100%"]}
      topInset={topInset}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onClose={onClose}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" aria-live="polite" variant="cardTitle">
            {t("discover.map.keepersHere", {
              count: keeperCount,
              total: formatNumber(keeperCount),
            })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t("discover.map.approximate")}
          </Text>
        </View>
        <IconButton icon="close" iconSize={20} label={t("common.close")} onPress={onClose} />
      </View>
      <BottomSheetList
        key={areaIds.join()}
        query={results}
        data={results.items}
        keyExtractor={(keeper) => keeper.id}
        renderItem={({ item }) => <DiscoveredKeeperRow keeper={item} />}
        empty={<EmptyState icon="people" title={t("discover.empty.keepers.title")} />}
      />
    </BottomSheet>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: screenPadding,
    paddingRight: spacing.xs,
  },
  titles: {
    flex: 1,
    flexDirection: isLargeText ? "column" : "row",
    flexWrap: isLargeText ? "nowrap" : "wrap",
    alignItems: isLargeText ? "stretch" : "baseline",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
}));
