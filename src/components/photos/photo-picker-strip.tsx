import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LIMITS } from "@/api/limits";
import { ActionSheet, type ActionSheetItem } from "@/components/ui/action-sheet";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { FieldError } from "@/components/ui/field-error";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { radii, spacing } from "@/constants/theme";
import { usePhotoPicker } from "@/hooks/photos/use-photo-picker";
import { createStyles, useTheme } from "@/hooks/use-theme";
import type { LocalPhoto } from "@/state/photos/local-photo";

import { AddPhotosTile } from "./add-photos-tile";
import { DraggableRow } from "./draggable-row";
import { PhotoPickerNotice } from "./photo-picker-notice";
import { getPickerPhotoId, PickerPhotoTile, type PickerPhoto } from "./picker-photo-tile";

export type { PickerPhoto };

const TILE_SIZES = { regular: { width: 150, height: 188 }, compact: { width: 104, height: 104 } };

type PhotoPickerStripProps<Item> = {
  photos: readonly Item[];
  onChange: (photos: (Item | { local: LocalPhoto })[]) => void;
  /** True while picked photos are being resized. */
  onImportingChange?: (isImporting: boolean) => void;
  /** The key of the form's draft. See `usePhotoPicker`. */
  draftKey?: string;
  maxCount?: number;
  size?: keyof typeof TILE_SIZES;
  /** Marks the first photo as the cover. */
  hasCover?: boolean;
  error?: string | null;
  /** Drawn over the bottom of a photo. */
  renderFooter?: (photo: Item, index: number) => ReactNode;
};

/** Adds, reorders and removes a form's photos. It expects a parent with the screen's padding. */
export function PhotoPickerStrip<Item extends PickerPhoto>({
  photos,
  onChange,
  onImportingChange,
  draftKey,
  maxCount = LIMITS.photoMaxCount,
  size = "regular",
  hasCover = false,
  error,
  renderFooter,
}: PhotoPickerStripProps<Item>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [menu, setMenu] = useState({ isOpen: false, index: 0 });
  const picker = usePhotoPicker({
    draftKey,
    maxCount: maxCount - photos.length,
    onPick: (pickedPhotos) => onChange([...photos, ...pickedPhotos.map((local) => ({ local }))]),
    onImportingChange,
  });
  const { width, height } = TILE_SIZES[size];
  // A wider tile has room for its footer's text.
  const tileSize = { width: useTheme().isLargeText ? width * 1.4 : width, height };
  const canAdd = photos.length < maxCount && picker.importingCount === 0;

  const openGallery = () => void picker.pickPhotos("gallery");
  const removePhoto = (index: number) => onChange(photos.filter((_, other) => other !== index));

  function movePhoto(fromIndex: number, toIndex: number) {
    const reorderedPhotos = [...photos];
    reorderedPhotos.splice(toIndex, 0, ...reorderedPhotos.splice(fromIndex, 1));
    onChange(reorderedPhotos);
  }

  const menuItems: (ActionSheetItem | false)[] = [
    menu.index > 0 && {
      label: t(hasCover ? "photoPicker.makeCover" : "photoPicker.moveFirst"),
      icon: "star",
      onPress: () => movePhoto(menu.index, 0),
    },
    menu.index > 1 && {
      label: t("photoPicker.moveEarlier"),
      icon: "arrowLeft",
      onPress: () => movePhoto(menu.index, menu.index - 1),
    },
    menu.index < photos.length - 1 && {
      label: t("photoPicker.moveLater"),
      icon: "arrowRight",
      onPress: () => movePhoto(menu.index, menu.index + 1),
    },
    {
      label: t("common.remove"),
      icon: "delete",
      isDestructive: true,
      onPress: () => removePhoto(menu.index),
    },
  ];

  return (
    <View style={styles.container}>
      {photos.length + picker.importingCount === 0 ? (
        <AddPhotosTile
          label={t("photoPicker.addPhotos")}
          style={{ minHeight: height }}
          onPress={openGallery}
        />
      ) : (
        <DraggableRow
          tileWidth={tileSize.width}
          tiles={photos.map((photo, index) => (
            <PickerPhotoTile
              key={getPickerPhotoId(photo)}
              photo={photo}
              position={index + 1}
              total={photos.length}
              isCover={hasCover && index === 0}
              size={tileSize}
              footer={renderFooter?.(photo, index)}
              onOpenMenu={() => setMenu({ isOpen: true, index })}
              onRemove={() => removePhoto(index)}
            />
          ))}
          trailing={
            canAdd ? (
              <AddPhotosTile
                label={t("photoPicker.addMore")}
                style={tileSize}
                onPress={openGallery}
              />
            ) : (
              Array.from({ length: picker.importingCount }, (_, index) => (
                <View key={index} style={[styles.importingTile, tileSize]}>
                  <Spinner />
                </View>
              ))
            )
          }
          onMove={movePhoto}
        />
      )}
      <ChipGroup style={styles.controls}>
        {(["camera", "gallery"] as const).map((origin) => (
          <Chip
            key={origin}
            icon={origin}
            label={t(`photoPicker.${origin}`)}
            isDisabled={!canAdd}
            onPress={() => void picker.pickPhotos(origin)}
          />
        ))}
        <Text variant="caption" color="textSecondary" align="right" style={styles.count}>
          {t("photoPicker.count", { count: photos.length, limit: maxCount })}
        </Text>
      </ChipGroup>
      <FieldError message={error} />
      <PhotoPickerNotice picker={picker} />
      <ActionSheet
        isOpen={menu.isOpen}
        title={t("ui.photoPosition", { position: menu.index + 1, total: photos.length })}
        items={menuItems.filter((item) => item !== false)}
        onClose={() => setMenu({ ...menu, isOpen: false })}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.md },
  importingTile: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.medium,
    backgroundColor: colors.surfaceMuted,
  },
  controls: { alignItems: "center" },
  count: { flexGrow: 1 },
}));
