import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionSheet } from "@/components/ui/action-sheet";
import { Button } from "@/components/ui/button";
import { Chip, ChipScroller } from "@/components/ui/chip";
import { SearchField } from "@/components/ui/search-field";
import { screenPadding, spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import type { OwnGecko } from "@/state/collection/own-gecko";
import {
  COLLECTION_SORTS,
  filterByStatus,
  GECKO_STATUSES,
  type CollectionFilter,
} from "@/utils/geckos/collection-filter";

type CollectionFiltersProps = {
  filter: CollectionFilter;
  onChange: (filter: CollectionFilter) => void;
  /** The geckos that the status counts cover. */
  searchResults: OwnGecko[];
  isSearching: boolean;
  canWeigh: boolean;
};

export function CollectionFilters(props: CollectionFiltersProps) {
  const { filter, onChange, searchResults, isSearching, canWeigh } = props;
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [isSortMenuOpen, setIsSortMenuOpen] = useState(false);
  const sortLabel = t(`geckos.list.sorts.${filter.sort}`);
  const statusCounts = (["all", ...GECKO_STATUSES] as const)
    .map((status) => ({ status, count: filterByStatus(searchResults, status).length }))
    .filter(({ status, count }) => count > 0 || status === "all" || status === filter.status);

  return (
    <View>
      {isSearching && (
        <SearchField
          autoFocus
          placeholder={t("geckos.list.search")}
          value={filter.query}
          onChangeText={(query) => onChange({ ...filter, query })}
          style={styles.search}
        />
      )}
      {searchResults.length > 0 && (
        <>
          <ChipScroller>
            {statusCounts.map(({ status, count }) => (
              <Chip
                key={status}
                role="radio"
                label={`${t(`geckos.statuses.${status}`)} ${formatNumber(count)}`}
                isSelected={status === filter.status}
                onPress={() => onChange({ ...filter, status })}
              />
            ))}
          </ChipScroller>
          <View style={styles.toolbar}>
            <Button
              variant="plain"
              size="small"
              icon="sort"
              label={sortLabel}
              aria-label={`${t("geckos.list.sortBy")}: ${sortLabel}`}
              onPress={() => setIsSortMenuOpen(true)}
            />
            {canWeigh && (
              <Button
                variant="plain"
                size="small"
                icon="scale"
                label={t("growth.weighAll.title")}
                onPress={() => router.push({ pathname: "/weigh-all", params: filter })}
              />
            )}
          </View>
        </>
      )}
      <ActionSheet
        title={t("geckos.list.sortBy")}
        isOpen={isSortMenuOpen}
        onClose={() => setIsSortMenuOpen(false)}
        items={COLLECTION_SORTS.map((sort) => ({
          label: t(`geckos.list.sorts.${sort}`),
          isSelected: sort === filter.sort,
          onPress: () => onChange({ ...filter, sort }),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: screenPadding, marginBottom: spacing.xs },
  toolbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingHorizontal: screenPadding,
  },
});
