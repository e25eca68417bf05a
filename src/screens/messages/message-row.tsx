import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getDisplayAspectRatio, type PhotoSource } from "@/api/photo-source";
import type { Schemas } from "@/api/types";
import { Photo } from "@/components/ui/photo";
import { Pressable } from "@/components/ui/pressable";
import { radii, screenPadding, spacing } from "@/constants/theme";
import type { MessageRowModel } from "@/hooks/messages/chat-rows";
import { useFormatters } from "@/hooks/use-formatters";
import { createStyles } from "@/hooks/use-theme";
import { usePlatformServices } from "@/platform/platform-context";
import { playHaptic } from "@/utils/haptics";

import { MessageBubble } from "./message-bubble";
import { MessageStatus } from "./message-status";
import { SubjectQuote } from "./subject-quote";

export type MessageContent = Pick<MessageRowModel, "id" | "sentAt" | "isOwn"> & {
  text: string;
  mentions?: Schemas["Mention"][];
  photo?: PhotoSource | null;
  subject?: Schemas["MessageSubject"] | null;
};

function useMessageContent({
  id,
  sentAt,
  isOwn,
  message,
  unsentItem,
}: MessageRowModel): MessageContent {
  const { photoFiles } = usePlatformServices();
  if (message) return { ...message, isOwn };
  const { text, subject, photo } = unsentItem.operation.payload;
  const localPhoto = photo && { ...photo, uri: photoFiles.getFileUri(photo.fileName) };
  return { id, sentAt, isOwn, text, subject, photo: localPhoto };
}

function SubjectLink({ subject }: { subject: Schemas["MessageSubject"] }) {
  const styles = useStyles();
  const geckoId = subject.type === "story" ? undefined : subject.preview?.id;
  const quote = <SubjectQuote subject={subject} />;

  return geckoId ? (
    <Pressable style={styles.content} onPress={() => router.push(`/geckos/${geckoId}`)}>
      {quote}
    </Pressable>
  ) : (
    <View accessible style={styles.content}>
      {quote}
    </View>
  );
}

type MessageRowProps = MessageRowModel & {
  peerName: string;
  onOpenMenu: (content: MessageContent) => void;
  onOpenPhoto: (photo: PhotoSource) => void;
};

export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const content = useMessageContent(props);
  const { text, photo, subject, sentAt, isOwn } = content;
  const { peerName, onOpenMenu, onOpenPhoto } = props;

  function getSpokenLabel(spokenText: string) {
    const sender = isOwn ? t("common.you") : peerName;
    return t("messages.chat.spokenMessage", { sender, time: formatTime(sentAt), text: spokenText });
  }

  function handleLongPress() {
    playHaptic("light");
    onOpenMenu(content);
  }

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {subject && <SubjectLink subject={subject} />}
      {photo && (
        <Pressable
          feedback="subtle"
          aria-label={getSpokenLabel(t("messages.preview.photo"))}
          accessibilityActions={[{ name: "longpress", label: t("common.more") }]}
          onAccessibilityAction={() => onOpenMenu(content)}
          style={styles.photoButton}
          onPress={() => onOpenPhoto(photo)}
          onLongPress={handleLongPress}
        >
          <Photo
            photo={photo}
            size="medium"
            style={[styles.photo, { aspectRatio: getDisplayAspectRatio(photo) }]}
          />
        </Pressable>
      )}
      {text !== "" && (
        <View style={styles.content}>
          <MessageBubble
            text={text}
            mentions={content.mentions}
            isOwn={isOwn}
            spokenLabel={getSpokenLabel(text)}
            onPress={() => onOpenMenu(content)}
            onLongPress={handleLongPress}
          />
        </View>
      )}
      {isOwn && <MessageStatus row={props} />}
    </View>
  );
});

const useStyles = createStyles(({ isLargeText }) => {
  const maxWidth = isLargeText ? "94%" : "78%";
  return {
    row: {
      alignItems: "flex-start",
      gap: spacing.xs,
      paddingHorizontal: screenPadding,
      paddingVertical: 3,
    },
    ownRow: { alignItems: "flex-end" },
    content: { maxWidth },
    photoButton: { width: 230, maxWidth },
    photo: { width: "100%", borderRadius: radii.card },
  };
});
