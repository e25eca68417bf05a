import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PhotoPickerStrip } from "@/components/photos/photo-picker-strip";
import { Badge } from "@/components/ui/badge";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { Photo } from "@/components/ui/photo";
import { Pressable } from "@/components/ui/pressable";
import { radii } from "@/constants/theme";
import { usePlatformServices } from "@/platform/platform-context";
import type { PostContent } from "@/state/offline-queue/operations/posts";

import { DescriptionField } from "./description-field";

type ComposerPhotosProps = {
  draftKey: string;
  photos: PostContent["photos"];
  error: string | null;
  onChange: (photos: PostContent["photos"]) => void;
  onImportingChange: (isImporting: boolean) => void;
};

export function ComposerPhotos(props: ComposerPhotosProps) {
  const { photos, onChange } = props;
  const { t } = useTranslation();
  const { photoFiles } = usePlatformServices();
  const [sheet, setSheet] = useState({ isOpen: false, index: 0 });
  const describedPhoto = photos[sheet.index];
  const closeSheet = () => setSheet({ ...sheet, isOpen: false });

  function setDescription(description: string) {
    onChange(photos.map((photo) => (photo === describedPhoto ? { ...photo, description } : photo)));
  }

  return (
    <>
      <PhotoPickerStrip
        {...props}
        renderFooter={({ description }, index) => (
          <Pressable
            aria-label={t(`composer.description.${description ? "editLabel" : "addLabel"}`, {
              position: index + 1,
            })}
            hitSlop={10}
            style={styles.descriptionButton}
            onPress={() => setSheet({ isOpen: true, index })}
          >
            <Badge
              tone="overlay"
              icon={description ? "check" : "add"}
              label={t("composer.description.label")}
            />
          </Pressable>
        )}
      />
      <BottomSheet
        isOpen={sheet.isOpen}
        title={t("composer.description.title")}
        headerAction={<Button size="small" label={t("common.done")} onPress={closeSheet} />}
        onClose={closeSheet}
      >
        {describedPhoto && (
          <>
            <Photo
              photo={{ uri: photoFiles.getFileUri(describedPhoto.local.fileName) }}
              style={[
                styles.preview,
                { aspectRatio: describedPhoto.local.width / describedPhoto.local.height },
              ]}
            />
            <DescriptionField
              isLabelHidden
              label={t("composer.description.label")}
              hint={t("composer.description.hint")}
              value={describedPhoto.description ?? ""}
              onChangeText={setDescription}
            />
          </>
        )}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  descriptionButton: {
    alignSelf: "flex-start",
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: 24,
  },
  preview: { alignSelf: "center", maxWidth: "100%", height: 140, borderRadius: radii.medium },
});
