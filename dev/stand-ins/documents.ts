import { getDocumentAsync } from "expo-document-picker";

import type {
  PickedDocument,
  PrintDocument,
  PrintingService,
  SharingService,
} from "@/platform/platform-services";

function downloadBlob(fileName: string, blob: Blob) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** The browser has no share sheet: links go to the clipboard and files are downloaded. */
export const previewSharing: SharingService = {
  shareLink: ({ url }) => navigator.clipboard.writeText(url),
  shareFile: async ({ fileName, mimeType, content }) =>
    downloadBlob(fileName, new Blob([content], { type: mimeType })),
  async shareDownload({ fileName, url, headers }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
    downloadBlob(fileName, await response.blob());
  },
};

async function openDocument({ html }: PrintDocument) {
  window.open(URL.createObjectURL(new Blob([html], { type: "text/html;charset=utf-8" })));
}

/** Opens the document in a new tab, where the browser can print it. */
export const previewPrinting: PrintingService = { printHtml: openDocument, sharePdf: openDocument };

export async function pickDocument(mimeTypes: string[]): Promise<PickedDocument | null> {
  const file = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0]?.file;
  if (!file) return null;
  return { name: file.name, byteCount: file.size, readBytes: () => file.bytes() };
}
