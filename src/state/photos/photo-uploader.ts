import { createStore } from "zustand/vanilla";

import type { UserSession } from "@/state/session/user-session";

import type { LocalPhoto } from "./local-photo";

const PROGRESS_STEP = 0.05;

/** Uploads each photo once per session, however many callers ask for it. */
export function createPhotoUploader(uploadMedia: UserSession["uploadMedia"]) {
  const keyPromises = new Map<string, Promise<string>>();
  /** The sent fraction by photo id, from 0 to 1. A photo that is not uploading has no entry. */
  const progressStore = createStore<Record<string, number | undefined>>(() => ({}));

  function reportProgress(photoId: string, fraction: number) {
    const previousFraction = progressStore.getState()[photoId] ?? 0;
    // 1 is reserved for the server's confirmation, which comes after the last byte.
    if (fraction < 1 && fraction - previousFraction >= PROGRESS_STEP) {
      progressStore.setState({ [photoId]: fraction });
    }
  }

  async function startUpload({ id, fileName }: LocalPhoto) {
    progressStore.setState({ [id]: 0 });
    try {
      const onProgress = (fraction: number) => reportProgress(id, fraction);
      const { key } = await uploadMedia({ id, fileName, onProgress });
      progressStore.setState({ [id]: 1 });
      return key;
    } catch (error) {
      keyPromises.delete(id);
      progressStore.setState({ [id]: undefined });
      throw error;
    }
  }

  /** Resolves to the photo's media key. */
  function uploadPhoto(photo: LocalPhoto) {
    const keyPromise = keyPromises.get(photo.id) ?? startUpload(photo);
    keyPromises.set(photo.id, keyPromise);
    return keyPromise;
  }

  /** Resolves to the media keys by photo id. It rejects only after every upload has settled. */
  async function uploadPhotos(photos: readonly LocalPhoto[]) {
    const entries = photos.map(async (photo) => [photo.id, await uploadPhoto(photo)] as const);
    await Promise.allSettled(entries);
    return new Map(await Promise.all(entries));
  }

  return { progressStore, uploadPhoto, uploadPhotos };
}
