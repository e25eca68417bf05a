import { File } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import type { PrintingService } from "../platform-services";
import { createTemporaryFile } from "./temporary-files";

// iOS rejects with this code when the user closes the print dialog.
const PRINT_CANCELLED_CODE = "ERR_PRINT_INCOMPLETE";

export const nativePrinting: PrintingService = {
  async printHtml(document) {
    try {
      await printAsync(document);
    } catch (error) {
      const isCancelled =
        error instanceof Error && "code" in error && error.code === PRINT_CANCELLED_CODE;
      if (!isCancelled) throw error;
    }
  },

  async sharePdf({ fileName, ...document }) {
    const { uri } = await printToFileAsync(document);
    const file = createTemporaryFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },
};
