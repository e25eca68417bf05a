import { useTranslation } from "react-i18next";

import { OfflineState } from "@/components/ui/error-state";
import { ScrollScreen } from "@/components/ui/screen";
import { useImport } from "@/hooks/imports/use-import";
import { useDiscardConfirmation } from "@/hooks/use-discard-confirmation";

import { FileRefusal } from "./file-refusal";
import { ImportPreview } from "./import-preview";
import { ImportProgress } from "./import-progress";
import { ImportResult } from "./import-result";

type FileImportProps = {
  importId: string;
  fileName: string;
  bytes: Uint8Array<ArrayBuffer>;
  onPickFile: () => void;
};

/** One file, from reading it to the result of saving it. */
export function FileImport({ importId, fileName, bytes, onPickFile }: FileImportProps) {
  const { t } = useTranslation();
  const controller = useImport(importId, bytes);
  const { previewQuery, saving, options } = controller;
  const preview = previewQuery.data;
  const hasAnswers = Object.keys(options).length > 0;
  useDiscardConfirmation(hasAnswers && !saving.isPending && !saving.isSuccess, {
    title: t("imports.discardTitle"),
    message: t("imports.discardMessage"),
  });

  if (saving.data) return <ImportResult summary={saving.data} onPickFile={onPickFile} />;
  if (saving.isPending && preview) {
    const count = preview.summary.createdCount + preview.summary.updatedCount;
    return (
      <ImportProgress
        title={t("imports.saving", { count })}
        message={t("imports.savingHint")}
        fraction={controller.savedFraction}
      />
    );
  }
  if (preview) {
    return (
      <ImportPreview
        fileName={fileName}
        preview={preview}
        controller={controller}
        onPickFile={onPickFile}
      />
    );
  }
  if (previewQuery.isPaused) {
    return (
      <ScrollScreen>
        <OfflineState />
      </ScrollScreen>
    );
  }
  if (previewQuery.error) {
    return (
      <FileRefusal
        fileName={fileName}
        error={previewQuery.error}
        onPickFile={onPickFile}
        onRetry={() => void previewQuery.refetch()}
        onReset={hasAnswers ? controller.resetOptions : undefined}
      />
    );
  }
  return (
    <ImportProgress title={t("imports.reading", { fileName })} message={t("imports.readingHint")} />
  );
}
