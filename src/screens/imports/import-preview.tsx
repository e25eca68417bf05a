import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { EmptyState } from "@/components/ui/empty-state";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { screenPadding, spacing } from "@/constants/theme";
import type { ImportController } from "@/hooks/imports/use-import";
import { assignField } from "@/utils/imports/columns";

import { ColumnCard } from "./column-card";
import { FieldPicker } from "./field-picker";
import { PreviewFooter } from "./preview-footer";
import { PreviewGeckoCard } from "./preview-gecko-card";
import { PreviewQuestions } from "./preview-questions";
import { PreviewSummary } from "./preview-summary";
import { ProblemCard } from "./problem-card";

const TABS = ["geckos", "problems", "columns"] as const;

type Tab = (typeof TABS)[number];
type PreviewItem = Schemas["ImportPreview"][Tab][number];

type ImportPreviewProps = {
  fileName: string;
  preview: Schemas["ImportPreview"];
  controller: ImportController;
  onPickFile: () => void;
};

function getInitialTab({ blockers }: Schemas["ImportPreview"]): Tab {
  if (blockers.includes("nameColumn")) return "columns";
  return blockers.includes("errors") ? "problems" : "geckos";
}

export function ImportPreview({ fileName, preview, controller, onPickFile }: ImportPreviewProps) {
  const { t } = useTranslation();
  const [tab, setTab] = useState(getInitialTab(preview));
  const [editedColumn, setEditedColumn] = useState<Schemas["ImportColumn"]>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function editColumn(column: Schemas["ImportColumn"]) {
    setEditedColumn(column);
    setIsPickerOpen(true);
  }

  function selectField(columnIndex: number, field: Schemas["ImportField"] | null) {
    setIsPickerOpen(false);
    controller.changeOptions({ columns: assignField(preview.columns, columnIndex, field) });
  }

  function renderItem(item: PreviewItem) {
    if ("action" in item) return <PreviewGeckoCard gecko={item} />;
    if ("code" in item) return <ProblemCard problem={item} columns={preview.columns} />;
    // A second change must start from the mapping that includes the first.
    const isStale = controller.previewQuery.isPlaceholderData;
    return <ColumnCard column={item} isDisabled={isStale} onPress={() => editColumn(item)} />;
  }

  const header = (
    <View style={styles.header}>
      <PreviewSummary
        fileName={fileName}
        preview={preview}
        controller={controller}
        onPickFile={onPickFile}
      />
      <PreviewQuestions preview={preview} controller={controller} />
      <SegmentedControl
        label={t("imports.preview.tabsLabel")}
        value={tab}
        onChange={setTab}
        options={TABS.map((value) => ({
          value,
          label: t(`imports.preview.tabs.${value}`, { total: preview[value].length }),
        }))}
      />
    </View>
  );

  return (
    <View style={styles.screen}>
      <FlashList<PreviewItem>
        contentInsetAdjustmentBehavior="automatic"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        data={preview[tab]}
        getItemType={() => tab}
        renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
        ListHeaderComponent={header}
        ListEmptyComponent={
          tab === "problems" ? (
            <EmptyState icon="checkCircle" title={t("imports.preview.noProblems")} />
          ) : (
            <EmptyState
              icon="table"
              title={t("imports.preview.noGeckos")}
              message={t("imports.preview.noGeckosHint")}
            />
          )
        }
      />
      <PreviewFooter summary={preview.summary} controller={controller} />
      {editedColumn && (
        <FieldPicker
          column={editedColumn}
          isOpen={isPickerOpen}
          onClose={() => setIsPickerOpen(false)}
          onSelect={(field) => selectField(editedColumn.index, field)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  list: { paddingHorizontal: screenPadding, paddingBottom: spacing.lg },
  header: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  item: { paddingTop: spacing.sm },
});
