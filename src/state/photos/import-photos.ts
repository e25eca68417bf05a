import { randomUUID } from "expo-crypto";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { ImagePickerAsset } from "expo-image-picker";

import { LIMITS } from "@/api/limits";
import type { PhotoFileService } from "@/platform/platform-services";
import type { UserSession } from "@/state/session/user-session";

import type { LocalPhoto } from "./local-photo";
import { registerPhotoFile } from "./photo-cleanup";

const JPEG_QUALITY = 0.85;

/** Always re-encodes, which converts HEIC, applies the orientation and drops the metadata. */
async function resizeToJpeg(sourceUri: string) {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: LIMITS.photoLongEdgePixels,
    maxHeight: LIMITS.photoLongEdgePixels,
  });
  try {
    const image = await context.renderAsync();
    return await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
  } finally {
    context.release();
  }
}

/** Copies picked images into the user's storage, in order, and counts those that it had to skip. */
export async function importPhotos(
  assets: readonly ImagePickerAsset[],
  { userId, storage }: Pick<UserSession, "userId" | "storage">,
  photoFiles: PhotoFileService,
) {
  const photos: LocalPhoto[] = [];
  let tooLargeCount = 0;
  let unreadableCount = 0;

  // One at a time: each decoded image takes tens of megabytes.
  for (const asset of assets) {
    try {
      if ((asset.fileSize ?? (await photoFiles.getByteCount(asset.uri))) > LIMITS.photoMaxBytes) {
        tooLargeCount += 1;
        continue;
      }
      const { uri, width, height } = await resizeToJpeg(asset.uri);
      const fileName = await photoFiles.saveFile(userId, uri);
      registerPhotoFile(storage, fileName);
      photos.push({ id: randomUUID(), fileName, width, height });
    } catch {
      unreadableCount += 1;
    } finally {
      // The picker's copy still has its GPS tags, and would outlive sign-out.
      photoFiles.deletePickedFile(asset.uri);
    }
  }
  return { photos, tooLargeCount, unreadableCount };
}
