import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import type { PickedDocument } from "../platform-services";

export async function pickDocument(mimeTypes: string[]): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, byteCount: asset.size ?? file.size, readBytes: () => file.bytes() };
}
