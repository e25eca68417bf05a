import type { MMKV } from "react-native-mmkv";

import type { PhotoFileService } from "@/platform/platform-services";
import { DRAFT_KEY_PREFIX } from "@/state/drafts";
import { QUEUE_KEY_PREFIX } from "@/state/offline-queue/queue-storage";

const FILE_KEY_PREFIX = "photo-file.";

/** Records a saved file, so that `deleteUnusedPhotoFiles` finds it even after a crash. */
export function registerPhotoFile(storage: MMKV, fileName: string) {
  storage.set(FILE_KEY_PREFIX + fileName, true);
}

export function getRegisteredFileNames(storage: MMKV) {
  return storage
    .getAllKeys()
    .filter((key) => key.startsWith(FILE_KEY_PREFIX))
    .map((key) => key.slice(FILE_KEY_PREFIX.length));
}

/** Deletes each of `fileNames` that no draft and no queue item mentions. */
export function deleteUnusedPhotoFiles(
  storage: MMKV,
  photoFiles: Pick<PhotoFileService, "deleteFile">,
  fileNames: readonly string[],
) {
  if (fileNames.length === 0) return;
  const storedJson = storage
    .getAllKeys()
    .filter((key) => key.startsWith(DRAFT_KEY_PREFIX) || key.startsWith(QUEUE_KEY_PREFIX))
    .map((key) => storage.getString(key))
    .join();

  for (const fileName of fileNames) {
    if (storedJson.includes(JSON.stringify(fileName))) continue;
    photoFiles.deleteFile(fileName);
    storage.remove(FILE_KEY_PREFIX + fileName);
  }
}
