import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { ActionSheet } from "@/components/ui/action-sheet";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import type { ImportController } from "@/hooks/imports/use-import";

const COUNT_NAMES = ["createdCount", "updatedCount", "unchangedCount", "skippedCount"] as const;

type PreviewSummaryProps = {
  fileName: string;
  preview: Schemas["ImportPreview"];
  controller: ImportController;
  onPickFile: () => void;
};

/** The file, what it would change, and the settings that apply to all of it. */
export function PreviewSummary({ fileName, preview, controller, onPickFile }: PreviewSummaryProps) {
  const { t } = useTranslation(undefined, { keyPrefix: "imports.preview" });
  const [isSheetMenuOpen, setIsSheetMenuOpen] = useState(false);
  const { summary, sheetNames, sheetIndex } = preview;
  const isMapped = !preview.blockers.includes("nameColumn");
  const counts = COUNT_NAMES.flatMap((name) =>
    summary[name] > 0 ? t(`counts.${name}`, { total: summary[name] }) : [],
  );
  const skippedHeaders = preview.columns
    .flatMap(({ header, field, example }) => (field === null && header && example ? header : []))
    .join(", ");

  return (
    <>
      <ListSection
        footer={
          isMapped && skippedHeaders ? t("skippedColumns", { headers: skippedHeaders }) : undefined
        }
      >
        <ListRow
          icon="table"
          title={fileName}
          subtitle={isMapped ? counts.join(" · ") : undefined}
          hasChevron={false}
          trailing={
            <Text variant="label" weight="semibold" color="accent">
              {t("changeFile")}
            </Text>
          }
          onPress={onPickFile}
        />
        {sheetNames.length > 1 && (
          <ListRow
            icon="document"
            title={t("sheet")}
            value={sheetNames[sheetIndex]}
            onPress={() => setIsSheetMenuOpen(true)}
          />
        )}
        {!preview.isHeaderRecognized && (
          <SwitchRow
            icon="list"
            title={t("hasHeader")}
            value={controller.options.hasHeader !== "false"}
            onValueChange={(hasHeader) =>
              controller.changeOptions({ hasHeader: hasHeader ? "true" : "false" })
            }
          />
        )}
        {summary.createdCount > 0 && (
          <SwitchRow
            icon={controller.isPublic ? "eye" : "lock"}
            title={t("makePublic")}
            subtitle={t(controller.isPublic ? "publicHint" : "privateHint")}
            value={controller.isPublic}
            onValueChange={controller.setIsPublic}
          />
        )}
      </ListSection>
      <ActionSheet
        title={t("sheet")}
        isOpen={isSheetMenuOpen}
        onClose={() => setIsSheetMenuOpen(false)}
        items={sheetNames.map((label, index) => ({
          label,
          isSelected: index === sheetIndex,
          onPress: () => controller.selectSheet(index),
        }))}
      />
    </>
  );
}
