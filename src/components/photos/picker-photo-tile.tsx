import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { Badge } from "@/components/ui/badge";
import { IconButton } from "@/components/ui/icon-button";
import { Photo } from "@/components/ui/photo";
import { Pressable } from "@/components/ui/pressable";
import { radii, spacing } from "@/constants/theme";
import { useUploadProgress } from "@/hooks/photos/use-photo-upload";
import { usePlatformServices } from "@/platform/platform-context";
import type { LocalPhoto } from "@/state/photos/local-photo";

import { DRAG_DELAY_MS } from "./draggable-tile";
import { UploadProgressBar } from "./upload-progress-bar";

/** A photo in a form: newly picked, or already on the server. */
export type PickerPhoto = { local: LocalPhoto } | { remote: Schemas["Photo"] };

export function getPickerPhotoId(photo: PickerPhoto) {
  return "local" in photo ? photo.local.id : photo.remote.key;
}

type PickerPhotoTileProps = {
  photo: PickerPhoto;
  position: number;
  total: number;
  isCover: boolean;
  size: { width: number; height: number };
  footer?: ReactNode;
  onOpenMenu: () => void;
  onRemove: () => void;
};

export function PickerPhotoTile(props: PickerPhotoTileProps) {
  const { photo, position, total, isCover, size, footer, onOpenMenu, onRemove } = props;
  const { t } = useTranslation();
  const { photoFiles } = usePlatformServices();
  const progress = useUploadProgress("local" in photo ? [photo.local] : []);
  const source =
    "local" in photo ? { uri: photoFiles.getFileUri(photo.local.fileName) } : photo.remote;

  return (
    <View style={size}>
      <Pressable
        feedback="subtle"
        aria-label={t("photoPicker.photoOptions", { position, total })}
        // A long press starts a drag, which must not also open the menu.
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={() => undefined}
        onPress={onOpenMenu}
      >
        <Photo photo={source} style={[size, styles.photo]} />
      </Pressable>
      <IconButton
        variant="overlay"
        icon="close"
        size={26}
        label={t("photoPicker.removePhoto", { position })}
        style={styles.removeButton}
        onPress={onRemove}
      />
      <View style={styles.footer}>
        {isCover && <Badge tone="overlay" label={t("photoPicker.cover")} />}
        {progress !== undefined && progress < 1 && <UploadProgressBar fraction={progress} />}
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.medium, pointerEvents: "none" },
  removeButton: { position: "absolute", top: 9, right: 9 },
  footer: {
    position: "absolute",
    left: spacing.sm,
    right: spacing.sm,
    bottom: 10,
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
});
