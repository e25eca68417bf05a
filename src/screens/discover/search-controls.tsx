import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CountBadge } from "@/components/ui/badge";
import { IconButton } from "@/components/ui/icon-button";
import { SearchField } from "@/components/ui/search-field";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { screenPadding, shadows, spacing } from "@/constants/theme";
import type { DiscoverState } from "@/hooks/discover/use-discover-state";
import { createStyles, useTheme } from "@/hooks/use-theme";

const SEGMENTS = ["geckos", "keepers", "posts", "map"] as const;

type SearchControlsProps = {
  discover: DiscoverState;
  /** Raises the controls above the map. */
  isFloating: boolean;
  onOpenFilters: () => void;
};

export function SearchControls({ discover, isFloating, onOpenFilters }: SearchControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const searchLabel = t(
    discover.segment === "posts" ? "discover.postSearchPlaceholder" : "discover.searchPlaceholder",
  );
  const filterCount = discover.activeFilters.length;

  return (
    <View style={styles.controls}>
      <View style={styles.searchRow}>
        <SearchField
          aria-label={searchLabel}
          placeholder={isLargeText ? t("common.search") : searchLabel}
          value={discover.query}
          isFloating={isFloating}
          style={styles.searchField}
          onChangeText={discover.setQuery}
          onSubmitEditing={discover.submitQuery}
        />
        <View>
          <IconButton
            icon="filter"
            variant="floating"
            label={
              filterCount > 0
                ? t("discover.filters.titleWithCount", { count: filterCount })
                : t("discover.filters.title")
            }
            onPress={onOpenFilters}
          />
          {!isLargeText && <CountBadge count={filterCount} style={styles.filterCount} />}
        </View>
      </View>
      <SegmentedControl
        label={t("discover.segmentsLabel")}
        options={SEGMENTS.map((value) => ({ value, label: t(`discover.segments.${value}`) }))}
        value={discover.segment}
        style={isFloating && styles.floating}
        onChange={discover.setSegment}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  controls: { gap: 10, paddingHorizontal: screenPadding, paddingBottom: spacing.xs },
  searchRow: { flexDirection: "row", alignItems: "center", gap: 10 },
  searchField: { flex: 1 },
  filterCount: { position: "absolute", top: -4, right: -4, pointerEvents: "none" },
  // The track has the colour of the map's land, so it needs an outline there.
  floating: { boxShadow: `0 0 0 1px ${colors.border}, ${shadows.floating}` },
}));
