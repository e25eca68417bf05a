import { Stack } from "expo-router/stack";
import { useTranslation } from "react-i18next";

import { useImportFile } from "@/hooks/imports/use-import-file";

import { FileImport } from "./file-import";
import { FileRefusal } from "./file-refusal";
import { ImportIntro } from "./import-intro";

export function ImportScreen() {
  const { t } = useTranslation();
  const { file, pickFile, hasPickFailed } = useImportFile();

  return (
    <>
      <Stack.Screen options={{ title: t("imports.title") }} />
      {!file && <ImportIntro onPickFile={pickFile} hasPickFailed={hasPickFailed} />}
      {file?.bytes === null && (
        <FileRefusal
          fileName={file.name}
          error={{ code: "import_file_too_large" }}
          onPickFile={pickFile}
        />
      )}
      {file?.bytes && (
        <FileImport
          key={file.importId}
          importId={file.importId}
          fileName={file.name}
          bytes={file.bytes}
          onPickFile={pickFile}
        />
      )}
    </>
  );
}
