import { useTranslation } from "react-i18next";

import { LIMITS } from "@/api/limits";
import { Notice } from "@/components/ui/notice";
import type { PhotoPicker } from "@/hooks/photos/use-photo-picker";
import { usePlatformServices } from "@/platform/platform-context";

const MAX_MEGABYTES = LIMITS.photoMaxBytes / 1024 / 1024;

/** Explains why the last pick added fewer photos than asked for. Otherwise renders nothing. */
export function PhotoPickerNotice({ picker: { problem, pickPhotos } }: { picker: PhotoPicker }) {
  const { t } = useTranslation();
  const { openSystemSettings } = usePlatformServices();
  if (!problem) return null;

  if (problem.type === "cameraDenied") {
    return (
      <Notice
        tone="warning"
        icon="camera"
        message={t("photoPicker.cameraDenied")}
        action={{ label: t("photoPicker.useGallery"), onPress: () => pickPhotos("gallery") }}
        secondaryAction={{ label: t("common.openSettings"), onPress: () => openSystemSettings() }}
      />
    );
  }
  if (problem.type === "unavailable") {
    return <Notice tone="danger" message={t("photoPicker.unavailable")} />;
  }

  const { tooLargeCount, unreadableCount } = problem;
  const sentences = [
    tooLargeCount > 0 && t("photoPicker.tooLarge", { count: tooLargeCount, limit: MAX_MEGABYTES }),
    unreadableCount > 0 && t("photoPicker.unreadable", { count: unreadableCount }),
  ];
  return <Notice tone="danger" message={sentences.filter(Boolean).join(" ")} />;
}
