import { useTranslation } from "react-i18next";

import { TraitPicker } from "@/components/geckos/trait-picker";
import { CountryPicker } from "@/components/ui/country-picker";
import type { DiscoverFilters } from "@/utils/discover/filters";

export type FilterPicker = "morph" | "traits" | "country";

type FilterPickersProps = {
  openPicker: FilterPicker | null;
  filters: DiscoverFilters;
  onChange: (filters: DiscoverFilters) => void;
  onClose: () => void;
};

export function FilterPickers({ openPicker, filters, onChange, onClose }: FilterPickersProps) {
  const { t } = useTranslation();
  return (
    <>
      <TraitPicker
        isSingle
        isOpen={openPicker === "morph"}
        selectedValues={filters.morph ? [filters.morph] : []}
        onChange={([morph]) => onChange({ ...filters, morph })}
        onClose={onClose}
      />
      <TraitPicker
        isOpen={openPicker === "traits"}
        selectedValues={filters.traits ?? []}
        onChange={(traits) => onChange({ ...filters, traits })}
        onClose={onClose}
      />
      <CountryPicker
        isOpen={openPicker === "country"}
        value={filters.country ?? null}
        noneLabel={t("discover.filters.anyCountry")}
        onChange={(country) => onChange({ ...filters, country: country ?? undefined })}
        onClose={onClose}
      />
    </>
  );
}
