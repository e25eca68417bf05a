import { useState } from "react";
import { useController, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PhotoPickerNotice } from "@/components/photos/photo-picker-notice";
import { ActionSheet, type ActionSheetItem } from "@/components/ui/action-sheet";
import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { radii, spacing } from "@/constants/theme";
import { usePhotoPicker } from "@/hooks/photos/use-photo-picker";
import { toAvatarSource, type ProfileFormValues } from "@/hooks/profile/profile-form-values";
import { createStyles } from "@/hooks/use-theme";
import { usePlatformServices } from "@/platform/platform-context";

export function AvatarField({ control }: { control: Control<ProfileFormValues> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { photoFiles } = usePlatformServices();
  const { value, onChange } = useController({ control, name: "avatar" }).field;
  const displayName = useWatch({ control, name: "displayName" });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const picker = usePhotoPicker({ onPick: ([photo]) => onChange(photo) });
  const avatar = toAvatarSource(value, photoFiles.getFileUri);

  const items: ActionSheetItem[] = [
    {
      label: t("profileForm.takePhoto"),
      icon: "camera",
      onPress: () => picker.pickPhotos("camera"),
    },
    {
      label: t("profileForm.choosePhoto"),
      icon: "gallery",
      onPress: () => picker.pickPhotos("gallery"),
    },
  ];
  const removeItem: ActionSheetItem = {
    label: t("profileForm.removePhoto"),
    icon: "delete",
    isDestructive: true,
    onPress: () => onChange(null),
  };

  return (
    <>
      <Pressable style={styles.button} onPress={() => setIsMenuOpen(true)}>
        <View aria-hidden>
          <Avatar user={{ displayName, avatar }} size={88} />
          <View style={styles.badge}>
            {picker.importingCount > 0 ? (
              <Spinner color="onAccent" />
            ) : (
              <Icon name="camera" size={16} color="onAccent" />
            )}
          </View>
        </View>
        <Text variant="label" weight="semibold" color="accent">
          {t(avatar ? "profileForm.changePhoto" : "profileForm.addPhoto")}
        </Text>
      </Pressable>
      <PhotoPickerNotice picker={picker} />
      <ActionSheet
        title={t("profileForm.photoTitle")}
        items={avatar ? [...items, removeItem] : items}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { alignSelf: "center", alignItems: "center", gap: spacing.sm },
  badge: {
    position: "absolute",
    right: -4,
    bottom: -2,
    width: 34,
    height: 34,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 3,
    borderColor: colors.background,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
