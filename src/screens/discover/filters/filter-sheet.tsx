import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { ListSection, Section } from "@/components/ui/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SwitchRow } from "@/components/ui/switch-row";
import { useDiscoverLabels } from "@/hooks/discover/use-discover-labels";
import { useResultCount } from "@/hooks/discover/use-discover-results";
import type { DiscoverState } from "@/hooks/discover/use-discover-state";
import { useFormatters } from "@/hooks/use-formatters";
import {
  DISTANCE_OPTIONS_KM,
  getCountedSegment,
  type DiscoverFilters,
} from "@/utils/discover/filters";

import { LocationNotice } from "../location-notice";
import { FilterPickers, type FilterPicker } from "./filter-pickers";
import { GeckoFilterFields } from "./gecko-filter-fields";

type DistanceFieldProps = {
  value: number | undefined;
  onChange: (distanceKm: number | undefined) => void;
};

function DistanceField({ value, onChange }: DistanceFieldProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  // A typed distance, such as "within 200 km", joins the usual options.
  const distances = [...new Set([...DISTANCE_OPTIONS_KM, ...(value ? [value] : [])])];

  return (
    <SegmentedControl
      label={t("discover.filters.distance")}
      options={[
        ...distances
          .sort((first, second) => first - second)
          .map((distanceKm) => ({
            value: distanceKm,
            label: t("discover.filters.kilometers", { distance: formatNumber(distanceKm) }),
          })),
        { value: undefined, label: t("discover.filters.world") },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}

type FilterSheetProps = { discover: DiscoverState; isOpen: boolean; onClose: () => void };

/** Edits a draft, which only the sheet's button applies. */
export function FilterSheet({ discover, isOpen, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const { formatCountry } = useFormatters();
  const { getCountLabel } = useDiscoverLabels();
  const [draft, setDraft] = useState<DiscoverFilters | null>(null);
  const [openPicker, setOpenPicker] = useState<FilterPicker | null>(null);
  const filters = draft ?? discover.filters;
  const { segment, location, sort } = discover;
  const countedSegment = getCountedSegment(segment);
  const count = useResultCount(isOpen ? countedSegment : null, {
    ...discover.createSearch(filters),
    sort,
  });
  const hasGeckoFilters = segment !== "posts";

  function applyDraft() {
    discover.changeFilters(filters);
    onClose();
  }

  return (
    <BottomSheet
      title={t("discover.filters.title")}
      isOpen={isOpen}
      onClose={onClose}
      onDismiss={() => setDraft(null)}
      headerAction={
        <Button variant="plain" label={t("common.reset")} onPress={() => setDraft({})} />
      }
      footer={
        <Button
          size="large"
          label={
            count && countedSegment
              ? t("discover.filters.showCount", { results: getCountLabel(countedSegment, count) })
              : t("discover.filters.showResults")
          }
          onPress={applyDraft}
        />
      }
    >
      {hasGeckoFilters && (
        <GeckoFilterFields filters={filters} onChange={setDraft} onOpenPicker={setOpenPicker} />
      )}
      <Section title={t("discover.filters.distance")}>
        {location.origin ? (
          <DistanceField
            value={filters.distanceKm}
            onChange={(distanceKm) => setDraft({ ...filters, distanceKm })}
          />
        ) : (
          <LocationNotice location={location} />
        )}
      </Section>
      <ListSection
        footer={countedSegment === "keepers" ? t("discover.filters.keepersHint") : undefined}
      >
        <ListRow
          title={t("discover.filters.country")}
          value={filters.country && formatCountry(filters.country)}
          placeholder={t("discover.filters.any")}
          onPress={() => setOpenPicker("country")}
        />
        {hasGeckoFilters && (
          <SwitchRow
            title={t("discover.filters.forBreedingOnly")}
            value={filters.forBreeding ?? false}
            onValueChange={(isOn) => setDraft({ ...filters, forBreeding: isOn || undefined })}
          />
        )}
        {hasGeckoFilters && (
          <SwitchRow
            title={t("discover.filters.verifiedOnly")}
            value={filters.verified ?? false}
            onValueChange={(isOn) => setDraft({ ...filters, verified: isOn || undefined })}
          />
        )}
      </ListSection>
      <FilterPickers
        openPicker={openPicker}
        filters={filters}
        onChange={setDraft}
        onClose={() => setOpenPicker(null)}
      />
    </BottomSheet>
  );
}
