import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/section";
import { spacing } from "@/constants/theme";
import { useDiscoverLabels } from "@/hooks/discover/use-discover-labels";
import { useResultCount } from "@/hooks/discover/use-discover-results";
import type { DiscoverState } from "@/hooks/discover/use-discover-state";
import { getCountedSegment, removeFilter, type ActiveFilter } from "@/utils/discover/filters";

/** Says how many results there would be without `filter`. */
function FilterRemovalRow({ discover, filter }: { discover: DiscoverState; filter: ActiveFilter }) {
  const { t } = useTranslation();
  const { getCountLabel, getFilterLabel } = useDiscoverLabels();
  const segment = getCountedSegment(discover.segment);
  const filters = removeFilter(discover.filters, filter);
  const count = useResultCount(segment, { ...discover.createSearch(filters), sort: discover.sort });
  const countLabel = segment && count ? getCountLabel(segment, count) : undefined;

  return (
    <ListRow
      title={t("discover.empty.without", { filter: getFilterLabel(filter) })}
      value={count?.count ? countLabel : undefined}
      placeholder={countLabel}
      onPress={() => discover.changeFilters(filters)}
    />
  );
}

type NoResultsProps = { discover: DiscoverState; segment: "geckos" | "keepers" | "posts" };

export function NoResults({ discover, segment }: NoResultsProps) {
  const { t } = useTranslation();
  const { activeFilters, isBrowsing } = discover;
  const title = t(`discover.empty.${segment}.title`);
  const startOver = { label: t("discover.empty.startOver"), onPress: discover.resetSearch };

  if (isBrowsing) {
    return <EmptyState icon="globe" title={title} message={t("discover.empty.nothingYet")} />;
  }
  if (activeFilters.length === 0) {
    const searchKeepers = {
      label: t("discover.empty.searchKeepers"),
      onPress: () => discover.setSegment("keepers"),
    };
    return (
      <EmptyState
        icon="search"
        title={title}
        message={t(`discover.empty.${segment}.hint`)}
        action={segment === "geckos" ? searchKeepers : undefined}
        secondaryAction={startOver}
      />
    );
  }
  return (
    <EmptyState
      icon="filter"
      title={title}
      message={t("discover.empty.removeFilter")}
      style={styles.compact}
    >
      <ListSection style={styles.removals}>
        {activeFilters.map((filter) => (
          <FilterRemovalRow key={JSON.stringify(filter)} discover={discover} filter={filter} />
        ))}
      </ListSection>
      <Button {...startOver} variant="plain" style={styles.startOver} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  compact: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  startOver: { marginTop: spacing.sm },
  removals: { alignSelf: "stretch", marginTop: spacing.md },
});
