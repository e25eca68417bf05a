import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { screenPadding, spacing } from "@/constants/theme";
import { useLocale } from "@/hooks/use-locale";
import { searchCountries } from "@/utils/countries";

import { BottomSheet, BottomSheetList } from "./bottom-sheet";
import { EmptyState } from "./empty-state";
import { ListRow } from "./list-row";
import { SearchField } from "./search-field";

type CountryListProps = {
  /** An ISO 3166-1 alpha-2 code, or null for no country. */
  value: string | null;
  onChange: (countryCode: string | null) => void;
  /** The label of the null option. */
  noneLabel?: string;
};

function CountryList({ value, onChange, noneLabel }: CountryListProps) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const countries = searchCountries(deferredQuery, language);
  const options =
    deferredQuery === ""
      ? [
          { code: null, name: noneLabel ?? t("common.none") },
          ...countries.filter(({ code }) => code === value),
          ...countries.filter(({ code }) => code !== value),
        ]
      : countries;

  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t("ui.searchCountries")}
        style={styles.search}
      />
      <BottomSheetList<{ code: string | null; name: string }>
        data={options}
        keyExtractor={({ name }) => name}
        empty={<EmptyState icon="globe" title={t("ui.noCountries")} />}
        renderItem={({ item: { code, name } }) => (
          <ListRow
            title={name}
            isSelected={code === value}
            style={styles.row}
            onPress={() => onChange(code)}
          />
        )}
      />
    </>
  );
}

type CountryPickerProps = CountryListProps & { isOpen: boolean; onClose: () => void };

/** A sheet with a searchable list of countries. It closes on a selection. */
export function CountryPicker({ isOpen, onClose, onChange, ...props }: CountryPickerProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet layout="list" title={t("ui.country")} isOpen={isOpen} onClose={onClose}>
      <CountryList
        {...props}
        onChange={(countryCode) => {
          onChange(countryCode);
          onClose();
        }}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: screenPadding, marginBottom: spacing.sm },
  row: { paddingHorizontal: screenPadding + spacing.xs },
});
