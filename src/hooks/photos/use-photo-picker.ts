import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from "expo-image-picker";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useUserSession } from "@/hooks/session/use-user-session";
import { usePlatformServices } from "@/platform/platform-context";
import { importPhotos } from "@/state/photos/import-photos";
import type { LocalPhoto } from "@/state/photos/local-photo";

export type PhotoOrigin = "camera" | "gallery";

export type PhotoPickerProblem =
  | { type: "cameraDenied" }
  | { type: "unavailable" }
  | { type: "skipped"; tooLargeCount: number; unreadableCount: number };

/** Holds the `draftKey` of the form whose system picker is open. */
const OPEN_PICKER_KEY = "open-photo-picker";

type PhotoPickerOptions = {
  /**
   * Android can end the app while the camera is open. The form with this key then receives the
   * photo when it next opens.
   */
  draftKey?: string;
  /** How many more photos the caller can take. */
  maxCount?: number;
  onPick: (photos: LocalPhoto[]) => void;
  /** True while picked photos are being resized. A form that is submitted then would lack them. */
  onImportingChange?: (isImporting: boolean) => void;
};

function launchPicker(origin: PhotoOrigin, maxCount: number) {
  if (origin === "camera") return launchCameraAsync({ mediaTypes: "images" });
  return launchImageLibraryAsync({
    mediaTypes: "images",
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
}

/**
 * Picks, resizes and stores photos. Render `PhotoPickerNotice` to show `problem`. Callers never
 * delete the files: those that no draft or queued operation mentions are removed automatically.
 */
export function usePhotoPicker({
  draftKey,
  maxCount = 1,
  onPick,
  onImportingChange,
}: PhotoPickerOptions) {
  const session = useUserSession();
  const { camera, photoFiles } = usePlatformServices();
  const [importingCount, setImportingCount] = useState(0);
  const [problem, setProblem] = useState<PhotoPickerProblem | null>(null);

  // The form can change while photos are imported, so the result goes to the latest callback.
  const onPickRef = useRef(onPick);
  useEffect(() => {
    onPickRef.current = onPick;
  });

  async function importAssets(pickedAssets: ImagePickerAsset[]) {
    // Some Android pickers ignore selectionLimit.
    const assets = pickedAssets.slice(0, maxCount);
    setImportingCount(assets.length);
    onImportingChange?.(true);
    const { photos, ...skippedCounts } = await importPhotos(assets, session, photoFiles);
    setImportingCount(0);
    onImportingChange?.(false);
    if (photos.length < assets.length) setProblem({ type: "skipped", ...skippedCounts });
    if (photos.length > 0) onPickRef.current(photos);
  }

  async function pickPhotos(origin: PhotoOrigin) {
    if (maxCount < 1 || importingCount > 0) return;
    setProblem(null);
    if (origin === "camera" && (await camera.requestPermission()) !== "granted") {
      return setProblem({ type: "cameraDenied" });
    }
    session.storage.set(OPEN_PICKER_KEY, draftKey ?? "");
    const result = await launchPicker(origin, maxCount).catch(() => null);
    session.storage.remove(OPEN_PICKER_KEY);
    if (!result) return setProblem({ type: "unavailable" });
    if (!result.canceled) await importAssets(result.assets);
  }

  const importRecoveredAssets = useEffectEvent(importAssets);
  useEffect(() => {
    if (!draftKey || session.storage.getString(OPEN_PICKER_KEY) !== draftKey) return;
    session.storage.remove(OPEN_PICKER_KEY);
    getPendingResultAsync().then(
      (result) => {
        if (result && "assets" in result && result.assets)
          void importRecoveredAssets(result.assets);
      },
      () => setProblem({ type: "unavailable" }),
    );
  }, [draftKey, session.storage]);

  return { pickPhotos, importingCount, problem };
}

export type PhotoPicker = ReturnType<typeof usePhotoPicker>;
