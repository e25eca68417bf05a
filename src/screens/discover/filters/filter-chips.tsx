import { useTranslation } from "react-i18next";

import { Chip, ChipScroller } from "@/components/ui/chip";
import { useDiscoverLabels } from "@/hooks/discover/use-discover-labels";
import type { DiscoverState } from "@/hooks/discover/use-discover-state";
import { removeFilter } from "@/utils/discover/filters";

import type { FilterPicker } from "./filter-pickers";

type FilterChipsProps = {
  discover: DiscoverState;
  onOpen: (sheet: FilterPicker | "filters") => void;
};

/** The filters that are on, each removable, and then shortcuts to the others. */
export function FilterChips({ discover, onOpen }: FilterChipsProps) {
  const { t } = useTranslation();
  const { getFilterLabel } = useDiscoverLabels();
  const { filters, activeFilters, search, changeFilters } = discover;
  const hasGeckoFilters = discover.segment !== "posts";

  return (
    // The key scrolls the row back to its start, where a new chip appears.
    <ChipScroller key={activeFilters.length}>
      {activeFilters.map((filter) => (
        <Chip
          key={`${filter.key}:${getFilterLabel(filter)}`}
          variant="filled"
          label={getFilterLabel(filter)}
          onRemove={() => changeFilters(removeFilter(filters, filter))}
        />
      ))}
      {hasGeckoFilters && !search.forBreeding && (
        <Chip
          label={t("geckos.statuses.forBreeding")}
          onPress={() => changeFilters({ ...filters, forBreeding: true })}
        />
      )}
      {hasGeckoFilters && !search.morph && (
        <Chip label={t("discover.filters.morph")} onPress={() => onOpen("morph")} />
      )}
      {hasGeckoFilters && (
        <Chip label={t("discover.filters.traits")} onPress={() => onOpen("traits")} />
      )}
      {!search.country && (
        <Chip label={t("discover.filters.country")} onPress={() => onOpen("country")} />
      )}
      {!search.distanceKm && (
        <Chip label={t("discover.filters.distance")} onPress={() => onOpen("filters")} />
      )}
    </ChipScroller>
  );
}
