import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { LIMITS } from "@/api/limits";
import { BottomSheet, BottomSheetList } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { SearchField } from "@/components/ui/search-field";
import { SectionTitle } from "@/components/ui/section";
import { screenPadding, spacing } from "@/constants/theme";
import { useCatalog, useCatalogQuery } from "@/hooks/geckos/use-catalog";
import {
  createCustomOption,
  listTraitOptions,
  searchTraitOptions,
  type TraitOption,
} from "@/utils/geckos/trait-options";
import { playHaptic } from "@/utils/haptics";
import { countCharacters } from "@/utils/text";

import { TraitOptionRow } from "./trait-option-row";

type TraitPickerProps = {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  /** Catalog ids and custom text. */
  selectedValues: readonly string[];
  onChange: (values: string[]) => void;
  /** Lists morphs first and closes after one choice, which replaces the selection. */
  isSingle?: boolean;
  /** Offers the search text as a custom value, and combinations, which select several values. */
  allowsCustom?: boolean;
};

function TraitList(props: TraitPickerProps) {
  const { selectedValues, onChange, onClose, isSingle = false, allowsCustom = false } = props;
  const { t } = useTranslation();
  const { isPending, isPaused, error, refetch } = useCatalogQuery();
  const { catalog, ...labels } = useCatalog();
  const [query, setQuery] = useState("");
  // Values that are deselected stay listed until the sheet closes, so that rows don't move.
  const [customValues, setCustomValues] = useState(() =>
    selectedValues.filter((value) => labels.getTraitDescription(value) === undefined),
  );

  const settings = { listsMorphsFirst: isSingle, hasCombinations: allowsCustom };
  const options = [
    ...customValues.map(createCustomOption),
    ...(catalog ? listTraitOptions(catalog, labels, settings) : []),
  ];
  const text = query.trim();
  const { matches, hasExactMatch } = searchTraitOptions(options, text);
  const isTooLong = countCharacters(text) > LIMITS.traitMaxLength;

  function toggleOption({ values }: TraitOption, isSelected: boolean) {
    const otherValues = isSingle ? [] : selectedValues.filter((value) => !values.includes(value));
    playHaptic("selection");
    onChange(isSelected ? otherValues : [...otherValues, ...values]);
    if (isSingle) onClose();
  }

  function addCustomValue() {
    setCustomValues([text, ...customValues]);
    setQuery("");
    toggleOption(createCustomOption(text), false);
  }

  const canAddCustom = allowsCustom && text !== "" && !hasExactMatch;
  const customRow = (
    <ListRow
      icon="add"
      title={t("geckos.picker.addCustom", { text })}
      subtitle={t("geckos.picker.customHint")}
      error={isTooLong ? t("ui.tooLong", { limit: LIMITS.traitMaxLength }) : null}
      isDisabled={isTooLong}
      hasChevron={false}
      onPress={addCustomValue}
    />
  );

  return (
    <>
      <SearchField
        placeholder={t(allowsCustom ? "geckos.picker.searchOrAdd" : "geckos.picker.search")}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <BottomSheetList
        query={{ isPending, isPaused, error: catalog ? null : error, retry: () => void refetch() }}
        data={matches}
        ListHeaderComponent={canAddCustom ? customRow : null}
        keyExtractor={({ group, name }) => `${group}:${name}`}
        empty={<EmptyState icon="search" title={t("geckos.picker.noMatch")} />}
        renderItem={({ item: option, index }) => {
          const isSelected = option.values.every((value) => selectedValues.includes(value));
          const startsGroup = text === "" && matches[index - 1]?.group !== option.group;
          return (
            <>
              {startsGroup && (
                <SectionTitle style={styles.groupTitle}>
                  {t(`geckos.picker.groups.${option.group}`)}
                </SectionTitle>
              )}
              <TraitOptionRow
                option={option}
                role={isSingle ? "radio" : "checkbox"}
                isSelected={isSelected}
                onPress={() => toggleOption(option, isSelected)}
              />
            </>
          );
        }}
      />
    </>
  );
}

export function TraitPicker(props: TraitPickerProps) {
  const { t } = useTranslation();
  const { isOpen, onClose, isSingle, title } = props;
  return (
    <BottomSheet
      layout="list"
      title={title ?? t(isSingle ? "geckos.fields.morph" : "geckos.fields.traits")}
      isOpen={isOpen}
      onClose={onClose}
      headerAction={<Button size="small" label={t("common.done")} onPress={() => onClose()} />}
    >
      <TraitList {...props} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: screenPadding, marginBottom: spacing.xs },
  groupTitle: { paddingHorizontal: screenPadding, paddingTop: spacing.lg },
});
