import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { LIMITS } from "@/api/limits";
import type { Schemas } from "@/api/types";
import { PhotoPickerNotice } from "@/components/photos/photo-picker-notice";
import { ActionSheet } from "@/components/ui/action-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { InputBar } from "@/components/ui/input-bar";
import { Photo } from "@/components/ui/photo";
import { Skeleton } from "@/components/ui/skeleton";
import { radii, spacing } from "@/constants/theme";
import { useChatComposer } from "@/hooks/messages/use-chat-composer";
import { useChatSubject, type SubjectParams } from "@/hooks/messages/use-chat-subject";
import { usePlatformServices } from "@/platform/platform-context";
import { playHaptic } from "@/utils/haptics";

import { SubjectQuote } from "./subject-quote";

const THUMBNAIL_SIZE = 84;

function AttachedPhotos({ photos, removePhoto, photoPicker }: ReturnType<typeof useChatComposer>) {
  const { t } = useTranslation();
  const { photoFiles } = usePlatformServices();
  if (photos.length + photoPicker.importingCount === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.thumbnails}
    >
      {photos.map(({ id, fileName }, index) => (
        <View key={id}>
          <Photo photo={{ uri: photoFiles.getFileUri(fileName) }} style={styles.thumbnail} />
          <IconButton
            variant="overlay"
            icon="close"
            size={26}
            label={t("photoPicker.removePhoto", { position: index + 1 })}
            style={styles.removeButton}
            onPress={() => removePhoto(id)}
          />
        </View>
      ))}
      {Array.from({ length: photoPicker.importingCount }, (_, index) => (
        <Skeleton key={index} style={styles.thumbnail} />
      ))}
    </ScrollView>
  );
}

type ChatComposerProps = SubjectParams & { recipient: Schemas["UserSummary"] };

export function ChatComposer({ recipient, ...subjectParams }: ChatComposerProps) {
  const { t } = useTranslation();
  const composer = useChatComposer(recipient);
  const { subject, clearSubject } = useChatSubject(subjectParams);
  const [isPhotoMenuOpen, setIsPhotoMenuOpen] = useState(false);
  const { pickPhotos, problem } = composer.photoPicker;
  const [dismissedProblem, setDismissedProblem] = useState<typeof problem>(null);

  function handleChangeText(text: string) {
    composer.setText(text);
    setDismissedProblem(problem);
  }

  function handleSend() {
    playHaptic("light");
    composer.sendDraft(subject);
    clearSubject();
    setDismissedProblem(problem);
  }

  const removeSubjectButton = (
    <IconButton
      icon="close"
      iconSize={18}
      color="textSecondary"
      label={t("messages.subject.remove")}
      onPress={clearSubject}
    />
  );

  return (
    <>
      <InputBar
        value={composer.text}
        onChangeText={handleChangeText}
        placeholder={t("messages.chat.placeholder")}
        maxCharacters={LIMITS.messageTextMaxLength}
        hasAttachment={composer.photos.length > 0}
        onSend={handleSend}
        header={
          <>
            {subject && <SubjectQuote subject={subject} trailing={removeSubjectButton} />}
            <AttachedPhotos {...composer} />
            {problem !== dismissedProblem && <PhotoPickerNotice picker={composer.photoPicker} />}
          </>
        }
        leading={
          <IconButton
            icon="addPhoto"
            iconSize={26}
            size={36}
            color="accent"
            label={t("messages.chat.addPhoto")}
            isDisabled={!composer.canAddPhoto}
            onPress={() => setIsPhotoMenuOpen(true)}
          />
        }
      />
      <ActionSheet
        isOpen={isPhotoMenuOpen}
        onClose={() => setIsPhotoMenuOpen(false)}
        items={[
          { label: t("photoPicker.camera"), icon: "camera", onPress: () => pickPhotos("camera") },
          {
            label: t("photoPicker.gallery"),
            icon: "gallery",
            onPress: () => pickPhotos("gallery"),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnails: { gap: spacing.sm },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.medium },
  removeButton: { position: "absolute", top: 6, right: 6 },
});
