import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LIMITS } from "@/api/limits";
import { Chip, ChipScroller } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { screenPadding, spacing } from "@/constants/theme";
import type { DiscoverState } from "@/hooks/discover/use-discover-state";
import { MAX_QUERY_WORD_COUNT } from "@/hooks/discover/validate-query";

import { BrowseSection } from "../browse/browse-section";
import { LocationNotice } from "../location-notice";

type ResultsHeaderProps = { discover: DiscoverState; chips: ReactNode; notice: ReactNode };

/** The top of every list segment: the filters, what keeps a search from applying, and recents. */
export function ResultsHeader({ discover, chips, notice }: ResultsHeaderProps) {
  const { t } = useTranslation();
  const { filters, location, queryError, recentSearches } = discover;

  return (
    <View style={styles.header}>
      {chips}
      {notice ? <View style={styles.note}>{notice}</View> : null}
      {queryError && (
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {t(`discover.queryErrors.${queryError}`, {
            wordCount: MAX_QUERY_WORD_COUNT,
            characterCount: LIMITS.searchQueryMaxLength,
          })}
        </Text>
      )}
      {filters.distanceKm !== undefined && !location.origin && (
        <LocationNotice
          location={location}
          secondaryAction={{
            label: t("discover.location.anyDistance"),
            onPress: () => discover.changeFilters({ ...filters, distanceKm: undefined }),
          }}
          style={styles.note}
        />
      )}
      {discover.isBrowsing && recentSearches.length > 0 && (
        <BrowseSection
          title={t("discover.browse.recent")}
          action={{
            label: t("common.clear"),
            "aria-label": t("discover.browse.clearRecent"),
            onPress: discover.clearRecentSearches,
          }}
        >
          <ChipScroller>
            {recentSearches.map((query) => (
              <Chip
                key={query}
                icon="history"
                label={query}
                onPress={() => discover.setQuery(query)}
              />
            ))}
          </ChipScroller>
        </BrowseSection>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 2 },
  note: { marginHorizontal: screenPadding, marginTop: spacing.sm },
});
