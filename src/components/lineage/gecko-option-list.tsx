import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { GeckoRow } from "@/components/geckos/gecko-row";
import { BottomSheetList } from "@/components/ui/bottom-sheet";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { SearchField } from "@/components/ui/search-field";
import { SectionTitle } from "@/components/ui/section";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { screenPadding, spacing } from "@/constants/theme";
import { useCatalog } from "@/hooks/geckos/use-catalog";
import { usePickerOptions, type PickerOption } from "@/hooks/lineage/use-picker-options";
import { useErrorMessage } from "@/hooks/use-error-message";
import { joinLabels } from "@/utils/join-labels";

export type OptionSection = {
  key: string;
  title: string;
  note?: string;
  includesOption: (option: PickerOption) => boolean;
};

type Row = { section: OptionSection } | { option: PickerOption };

function listRows(sections: OptionSection[], options: PickerOption[]): Row[] {
  return sections.flatMap((section) => {
    const rows = options.filter(section.includesOption).map((option) => ({ option }));
    return rows.length > 0 ? [{ section }, ...rows] : [];
  });
}

type SearchStatusProps = {
  search: ReturnType<typeof usePickerOptions>["search"];
  hasNoMatch: boolean;
};

function SearchStatus({
  search: { error, isPaused, isSearching, retry },
  hasNoMatch,
}: SearchStatusProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (isPaused) return <Notice icon="offline" message={t("lineage.picker.offline")} />;
  if (isSearching) return <Spinner />;
  if (error) {
    const action = { label: t("common.retry"), onPress: () => retry() };
    return <Notice tone="danger" message={getErrorMessage(error)} action={action} />;
  }
  if (!hasNoMatch) return null;
  return (
    <Text color="textSecondary" align="center">
      {t("lineage.picker.noMatch")}
    </Text>
  );
}

function SectionHeader({ section: { title, note } }: { section: OptionSection }) {
  return (
    <View style={styles.sectionHeader}>
      <SectionTitle style={styles.sectionTitle}>{title}</SectionTitle>
      {note ? (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

type OptionRowProps = {
  option: PickerOption;
  isSelected: boolean;
  onPress: () => void;
  onEdit?: (id: string) => void;
};

function OptionRow({ option, isSelected, onPress, onEdit }: OptionRowProps) {
  const { t } = useTranslation();
  const { getMorphLabel } = useCatalog();
  const { sex, morph = "", traits = [], detail, ownerHandle, inactiveStatus } = option;
  const subtitle = joinLabels([
    detail,
    sex === "unsexed" && t("geckos.sexes.unsexed"),
    getMorphLabel({ morph, traits }),
    ownerHandle && `@${ownerHandle}`,
    inactiveStatus && t(`geckos.statuses.${inactiveStatus}`),
  ]);
  return (
    <View style={styles.option}>
      <View style={styles.optionBody}>
        <GeckoRow
          gecko={option}
          subtitle={subtitle}
          accessibilityState={{ selected: isSelected }}
          trailing={isSelected && <Icon name="check" color="accent" />}
          onPress={onPress}
        />
      </View>
      {onEdit && (
        <IconButton
          icon="edit"
          color="accent"
          label={t("lineage.picker.editExternal", { name: option.name })}
          style={styles.editButton}
          onPress={() => onEdit(option.id)}
        />
      )}
    </View>
  );
}

type GeckoOptionListProps = {
  selectedId?: string | null;
  sections: OptionSection[];
  onSelect: (option: PickerOption) => void;
  /** Adds an edit button to each external ancestor's row. */
  onEditExternal?: (ancestorId: string) => void;
  /** Rows above the options, given the search text. */
  renderActions?: (query: string) => ReactNode;
};

/** The searchable body of a gecko picker, for a bottom sheet with `layout="list"`. */
export function GeckoOptionList(props: GeckoOptionListProps) {
  const { sections, selectedId, onSelect, onEditExternal, renderActions } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const { options, search } = usePickerOptions(query);
  const rows = listRows(sections, options);

  return (
    <>
      <SearchField
        placeholder={t("lineage.picker.search")}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <BottomSheetList
        data={rows}
        keyExtractor={(row) => ("option" in row ? row.option.id : row.section.key)}
        getItemType={(row) => ("option" in row ? "option" : "section")}
        renderItem={({ item }) =>
          "option" in item ? (
            <OptionRow
              option={item.option}
              isSelected={item.option.id === selectedId}
              onPress={() => onSelect(item.option)}
              onEdit={item.option.source === "external" ? onEditExternal : undefined}
            />
          ) : (
            <SectionHeader section={item.section} />
          )
        }
        empty={null}
        ListHeaderComponent={
          <>
            <Text variant="caption" color="textSecondary" style={styles.hint}>
              {t("lineage.picker.hint")}
            </Text>
            {renderActions?.(query.trim())}
          </>
        }
        ListFooterComponent={
          <View style={styles.status}>
            <SearchStatus search={search} hasNoMatch={rows.length === 0 && query !== ""} />
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: screenPadding, marginBottom: spacing.sm },
  hint: { paddingHorizontal: screenPadding },
  sectionHeader: {
    gap: spacing.xs,
    paddingHorizontal: screenPadding,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  sectionTitle: { paddingHorizontal: 0 },
  option: { flexDirection: "row", alignItems: "center" },
  optionBody: { flex: 1 },
  editButton: { marginRight: spacing.sm },
  status: { padding: spacing.xl },
});
