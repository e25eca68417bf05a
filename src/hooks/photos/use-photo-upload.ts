import { useStore } from "zustand";

import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import type { LocalPhoto } from "@/state/photos/local-photo";

/** The mean sent fraction of `photos`, from 0 to 1, or undefined while none is uploading. */
export function useUploadProgress(photos: readonly Pick<LocalPhoto, "id">[]) {
  return useStore(useOfflineQueue().photoUploader.progressStore, (fractionsById) => {
    const fractions = photos.flatMap(({ id }) => fractionsById[id] ?? []);
    if (fractions.length === 0) return undefined;
    return fractions.reduce((sum, fraction) => sum + fraction) / photos.length;
  });
}
