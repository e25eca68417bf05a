import { notifyManager } from "@tanstack/react-query";
import { createContext } from "react";

import type { PlatformServices } from "@/platform/platform-services";
import { deleteDraft } from "@/state/drafts";
import type { LocalPhoto } from "@/state/photos/local-photo";
import { deleteUnusedPhotoFiles, getRegisteredFileNames } from "@/state/photos/photo-cleanup";
import { createPhotoUploader } from "@/state/photos/photo-uploader";
import type { UserSession } from "@/state/session/user-session";

import { createOfflineQueue } from "./create-offline-queue";
import {
  getOperationDependencies,
  getOperationPhotos,
  isToggleOperation,
  sendOperation,
  type Operation,
  type OperationItem,
} from "./operation";
import type { Rejection } from "./queue-item";

/** The queue and the uploader of one signed-in user. */
export function createSessionQueue(
  session: UserSession,
  { photoFiles, reportError }: Pick<PlatformServices, "photoFiles" | "reportError">,
) {
  const { storage } = session;
  const photoUploader = createPhotoUploader(session.uploadMedia);

  async function uploadAndSend(operation: Operation, signal: AbortSignal) {
    const photoKeys = await photoUploader.uploadPhotos(getOperationPhotos(operation));
    if (signal.aborted) return;

    function getPhotoKey(photo: LocalPhoto) {
      const photoKey = photoKeys.get(photo.id);
      if (photoKey === undefined) {
        throw new Error(`getPhotos of "${operation.type}" did not return photo ${photo.id}`);
      }
      return photoKey;
    }
    await sendOperation(operation, { ...session, getPhotoKey });
    // Observers learn of a cache write one tick later. Until then a row needs the pending item.
    await new Promise<void>((resolve) => notifyManager.schedule(resolve));
  }

  function releaseItem({ id, operation }: OperationItem) {
    // An editor keeps its corrections to a refused item as a draft under the item's id.
    deleteDraft(storage, id);
    const fileNames = getOperationPhotos(operation).map(({ fileName }) => fileName);
    deleteUnusedPhotoFiles(storage, photoFiles, fileNames);
  }

  const queue = createOfflineQueue<Operation>({
    storage,
    getDependencies: getOperationDependencies,
    canBecomeDraft: (operation) => !isToggleOperation(operation),
    sendOperation: uploadAndSend,
    isServerReachable: () => !session.store.getState().isServerUnreachable,
    onRelease: releaseItem,
    reportError,
  });

  function startSending(onReject: (rejection: Rejection<Operation>) => void) {
    // No form is open yet, so a file outside the drafts and the queue has been abandoned.
    deleteUnusedPhotoFiles(storage, photoFiles, getRegisteredFileNames(storage));
    const stopQueue = queue.startSending(onReject);
    session.socket.on("connect", queue.resumeSending);
    session.signal.addEventListener("abort", stopSending);

    function stopSending() {
      session.socket.off("connect", queue.resumeSending);
      session.signal.removeEventListener("abort", stopSending);
      stopQueue();
    }
    return stopSending;
  }

  return { ...queue, photoUploader, startSending };
}

export type SessionQueue = ReturnType<typeof createSessionQueue>;

export const SessionQueueContext = createContext<SessionQueue | null>(null);
