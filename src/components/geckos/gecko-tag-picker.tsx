import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { LIMITS } from "@/api/limits";
import { BottomSheet, BottomSheetList } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { SearchField } from "@/components/ui/search-field";
import { Section } from "@/components/ui/section";
import { screenPadding, spacing } from "@/constants/theme";
import { useCatalog } from "@/hooks/geckos/use-catalog";
import { useOwnGeckos } from "@/hooks/geckos/use-own-geckos";
import { searchGeckos, sortGeckos } from "@/utils/geckos/collection-filter";

import { GeckoRow } from "./gecko-row";
import { GeckoTagChip } from "./gecko-tag-chip";
import { SelectionMark } from "./selection-mark";

type GeckoTagPickerProps = { selectedIds: string[]; onChange: (geckoIds: string[]) => void };

function GeckoChecklist({ selectedIds, onChange }: GeckoTagPickerProps) {
  const { t } = useTranslation();
  const collection = useOwnGeckos();
  const { getTraitSearchText } = useCatalog();
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const sortedGeckos = sortGeckos(collection.geckos, "name");
  const limit = LIMITS.taggedGeckoMaxCount;
  const isFull = selectedIds.length >= limit;

  return (
    <>
      <SearchField
        placeholder={t("geckos.list.search")}
        value={query}
        onChangeText={setQuery}
        style={styles.inset}
      />
      {isFull && <Notice message={t("geckos.tags.limit", { limit })} style={styles.inset} />}
      <BottomSheetList
        query={collection}
        data={searchGeckos(sortedGeckos, deferredQuery, getTraitSearchText)}
        keyExtractor={(gecko) => gecko.id}
        empty={
          <EmptyState
            icon="search"
            title={t(sortedGeckos.length > 0 ? "geckos.list.noMatchTitle" : "geckos.tags.empty")}
          />
        }
        renderItem={({ item: gecko }) => {
          const isSelected = selectedIds.includes(gecko.id);
          const otherIds = selectedIds.filter((id) => id !== gecko.id);
          return (
            <GeckoRow
              gecko={gecko}
              role="checkbox"
              aria-checked={isSelected}
              disabled={isFull && !isSelected}
              trailing={<SelectionMark isSelected={isSelected} />}
              onPress={() => onChange(isSelected ? otherIds : [...otherIds, gecko.id])}
            />
          );
        }}
      />
    </>
  );
}

/** The tagged geckos as removable chips, with a chip that opens the collection in a sheet. */
export function GeckoTagPicker({ selectedIds, onChange }: GeckoTagPickerProps) {
  const { t } = useTranslation();
  const { geckos } = useOwnGeckos();
  const [isOpen, setIsOpen] = useState(false);
  const taggedGeckos = selectedIds.flatMap((id) => geckos.find((gecko) => gecko.id === id) ?? []);
  const hasPrivateGecko = taggedGeckos.some(({ visibility }) => visibility === "private");

  return (
    <Section
      title={t("geckos.tags.title")}
      footer={hasPrivateGecko ? t("geckos.tags.privateHint") : undefined}
    >
      <ChipGroup>
        {taggedGeckos.map((gecko) => (
          <GeckoTagChip
            key={gecko.id}
            gecko={gecko}
            onRemove={() => onChange(selectedIds.filter((id) => id !== gecko.id))}
          />
        ))}
        <Chip icon="add" label={t("geckos.tags.add")} onPress={() => setIsOpen(true)} />
      </ChipGroup>
      <BottomSheet
        layout="list"
        title={t("geckos.tags.sheetTitle")}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        headerAction={
          <Button size="small" label={t("common.done")} onPress={() => setIsOpen(false)} />
        }
      >
        <GeckoChecklist selectedIds={selectedIds} onChange={onChange} />
      </BottomSheet>
    </Section>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: screenPadding, marginBottom: spacing.sm },
});
