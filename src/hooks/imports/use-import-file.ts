import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { LIMITS } from "@/api/limits";
import { usePlatformServices } from "@/platform/platform-context";

/** Android file providers give a CSV file any of these types; the server reads the content. */
const SPREADSHEET_MIME_TYPES = [
  "text/csv",
  "text/comma-separated-values",
  "text/tab-separated-values",
  "text/plain",
  "application/csv",
  "application/octet-stream",
  "application/vnd.ms-excel",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

/** `bytes` is null for a file over the size limit, which is never read. */
export type ImportFile = { importId: string; name: string; bytes: Uint8Array<ArrayBuffer> | null };

/** The spreadsheet that the keeper picked. Cancelling the picker keeps the current one. */
export function useImportFile() {
  const { pickDocument } = usePlatformServices();
  const [file, setFile] = useState<ImportFile | null>(null);

  const picking = useMutation({
    async mutationFn() {
      const document = await pickDocument(SPREADSHEET_MIME_TYPES);
      if (!document) return;
      const bytes = document.byteCount > LIMITS.importMaxBytes ? null : await document.readBytes();
      setFile({ importId: randomUUID(), name: document.name, bytes });
    },
    onError: () => setFile(null),
  });

  return { file, pickFile: () => picking.mutate(), hasPickFailed: picking.isError };
}
