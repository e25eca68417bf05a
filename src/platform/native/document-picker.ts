import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import type { PickedDocument } from "../platform-services";
import { createTemporaryFile } from "./temporary-files";

export async function pickDocument(mimeTypes: string[]): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  // The picker never deletes its copy, which would otherwise outlive a sign-out.
  const file = createTemporaryFile("picked-document");
  await new File(asset.uri).move(file);
  return { name: asset.name, byteCount: asset.size ?? file.size, readBytes: () => file.bytes() };
}
