import { useTranslation } from "react-i18next";

import { Chip, ChipGroup } from "@/components/ui/chip";
import { Section } from "@/components/ui/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useCatalog } from "@/hooks/geckos/use-catalog";
import { toggleTrait, type DiscoverFilters } from "@/utils/discover/filters";

import type { FilterPicker } from "./filter-pickers";

const POPULAR_MORPHS = ["lilly-white", "harlequin", "pinstripe", "dalmatian", "flame", "tiger"];
const POPULAR_TRAITS = ["red", "tricolor", "axanthic", "cappuccino", "portholes"];
const SEXES = ["male", "female", "unsexed"] as const;

type TraitChipsProps = {
  title: string;
  allLabel: string;
  popularValues: string[];
  selectedValues: string[];
  onToggle: (value: string) => void;
  onShowAll: () => void;
};

function TraitChips({ popularValues, selectedValues, onToggle, ...props }: TraitChipsProps) {
  const { t } = useTranslation();
  const { getTraitName } = useCatalog();
  return (
    <Section title={props.title}>
      <ChipGroup>
        {[...new Set([...popularValues, ...selectedValues])].map((value) => (
          <Chip
            key={value}
            label={getTraitName(value)}
            isSelected={selectedValues.includes(value)}
            onPress={() => onToggle(value)}
          />
        ))}
        <Chip
          label={t("discover.filters.all")}
          aria-label={props.allLabel}
          onPress={props.onShowAll}
        />
      </ChipGroup>
    </Section>
  );
}

type GeckoFilterFieldsProps = {
  filters: DiscoverFilters;
  onChange: (filters: DiscoverFilters) => void;
  onOpenPicker: (picker: FilterPicker) => void;
};

export function GeckoFilterFields({ filters, onChange, onOpenPicker }: GeckoFilterFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <TraitChips
        title={t("discover.filters.morph")}
        allLabel={t("discover.filters.allMorphs")}
        popularValues={POPULAR_MORPHS}
        selectedValues={filters.morph ? [filters.morph] : []}
        onToggle={(morph) =>
          onChange({ ...filters, morph: morph === filters.morph ? undefined : morph })
        }
        onShowAll={() => onOpenPicker("morph")}
      />
      <TraitChips
        title={t("discover.filters.traits")}
        allLabel={t("discover.filters.allTraits")}
        popularValues={POPULAR_TRAITS}
        selectedValues={filters.traits ?? []}
        onToggle={(trait) => onChange(toggleTrait(filters, trait))}
        onShowAll={() => onOpenPicker("traits")}
      />
      <Section title={t("discover.filters.sex")}>
        <SegmentedControl
          label={t("discover.filters.sex")}
          options={[
            { value: undefined, label: t("discover.filters.any") },
            ...SEXES.map((value) => ({ value, label: t(`geckos.sexes.${value}`) })),
          ]}
          value={filters.sex}
          onChange={(sex) => onChange({ ...filters, sex })}
        />
      </Section>
    </>
  );
}
