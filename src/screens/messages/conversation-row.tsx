import { isToday } from "date-fns/isToday";
import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { CountBadge } from "@/components/ui/badge";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { screenPadding, spacing } from "@/constants/theme";
import type { ConversationItem } from "@/hooks/messages/conversation-items";
import { getMessagePreview } from "@/hooks/messages/message-preview";
import { useFormatters } from "@/hooks/use-formatters";
import { createStyles, useTheme } from "@/hooks/use-theme";

function useRowText({ peer, conversation, unsentItem }: ConversationItem) {
  const { t } = useTranslation();
  const { formatTime, formatDay } = useFormatters();

  if (unsentItem) {
    return {
      preview: getMessagePreview(t, unsentItem.operation.payload, true),
      status: t(unsentItem.status === "failed" ? "common.notSent" : "common.pending"),
    };
  }
  if (!conversation) return { preview: "", status: "" };
  const { lastMessage } = conversation;
  return {
    preview: getMessagePreview(t, lastMessage, lastMessage.senderId !== peer.id),
    status: (isToday(lastMessage.sentAt) ? formatTime : formatDay)(lastMessage.sentAt),
  };
}

export const ConversationRow = memo(function ConversationRow(item: ConversationItem) {
  const { t } = useTranslation();
  const styles = useStyles();
  const numberOfLines = useTheme().isLargeText ? 2 : 1;
  const { preview, status } = useRowText(item);
  const { peer, conversation, unsentItem } = item;
  const unreadCount = conversation?.unreadCount ?? 0;
  const unreadText = unreadCount > 0 && t("messages.unreadCount", { count: unreadCount });

  return (
    <Pressable
      feedback="highlight"
      aria-label={[peer.displayName, status, preview, unreadText].filter(Boolean).join(", ")}
      style={styles.row}
      onPress={() => router.push(`/chat/${peer.id}`)}
    >
      <Avatar user={peer} size={54} />
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <Text variant="headline" numberOfLines={numberOfLines} style={styles.name}>
            {peer.displayName}
          </Text>
          <Text
            variant="footnote"
            color={unsentItem?.status === "failed" ? "danger" : "textSecondary"}
          >
            {status}
          </Text>
        </View>
        <View style={styles.previewLine}>
          <Text
            variant="label"
            weight={unreadCount > 0 ? "medium" : "regular"}
            color={unreadCount > 0 ? "text" : "textSecondary"}
            numberOfLines={numberOfLines}
            style={styles.preview}
          >
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Pressable>
  );
});

const useStyles = createStyles(({ isLargeText }) => ({
  row: {
    flexDirection: "row",
    alignItems: isLargeText ? "flex-start" : "center",
    gap: spacing.md,
    paddingHorizontal: screenPadding,
    paddingVertical: 10,
  },
  body: { flex: 1, gap: 2 },
  titleLine: isLargeText ? {} : { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  name: isLargeText ? {} : { flex: 1 },
  previewLine: { flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: 20 },
  preview: { flex: 1 },
}));
