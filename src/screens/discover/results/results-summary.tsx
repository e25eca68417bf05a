import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionSheet } from "@/components/ui/action-sheet";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { screenPadding } from "@/constants/theme";
import { useDiscoverLabels } from "@/hooks/discover/use-discover-labels";
import { useResultCount } from "@/hooks/discover/use-discover-results";
import type { DiscoverState } from "@/hooks/discover/use-discover-state";
import type { PagedQuery } from "@/hooks/use-paged-query";
import type { DiscoverSort } from "@/utils/discover/filters";

const SORTS = ["nearest", "newest"] as const;

type ResultsSummaryProps = {
  discover: DiscoverState;
  segment: "geckos" | "keepers";
  results: PagedQuery<unknown>;
};

/** The result count and the sort order. A list that fits on one page needs no count request. */
export function ResultsSummary({ discover, segment, results }: ResultsSummaryProps) {
  const { t } = useTranslation();
  const { getCountLabel } = useDiscoverLabels();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { search, sort, location } = discover;
  const serverCount = useResultCount(results.hasNextPage ? segment : null, { ...search, sort });
  const count = results.hasNextPage
    ? serverCount
    : { count: results.items.length, isCapped: false };
  const isLoading = results.isPending && !results.isPaused;
  if (results.items.length === 0 && !isLoading) return null;

  function changeSort(nextSort: DiscoverSort) {
    discover.setSort(nextSort);
    if (nextSort === "nearest" && !location.origin) void location.locateUser();
  }

  return (
    <View style={styles.row}>
      <Text aria-live="polite" variant="caption" color="textSecondary">
        {count && !results.isPending ? getCountLabel(segment, count) : ""}
      </Text>
      <Button
        variant="plain"
        size="small"
        icon="sort"
        label={t(`discover.sort.${sort}`)}
        aria-label={t("discover.sort.label", { sort: t(`discover.sort.${sort}`) })}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        title={t("discover.sort.title")}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        items={SORTS.map((option) => ({
          label: t(`discover.sort.${option}`),
          subtitle:
            option === "nearest" && !location.origin ? t("discover.sort.needsLocation") : undefined,
          isSelected: option === sort,
          onPress: () => changeSort(option),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingLeft: screenPadding + 2,
    paddingRight: screenPadding - 2,
  },
});
