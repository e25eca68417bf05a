import { isToday } from "date-fns/isToday";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { screenPadding, spacing, type ColorName } from "@/constants/theme";
import type { MessageRowModel, UnsentItem } from "@/hooks/messages/chat-rows";
import { useDiscardItem } from "@/hooks/offline-queue/use-discard-item";
import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import { useUploadProgress } from "@/hooks/photos/use-photo-upload";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useFormatters } from "@/hooks/use-formatters";
import { joinLabels } from "@/utils/join-labels";

type StatusLineProps = { icon: IconName; text: string; color?: ColorName; iconColor?: ColorName };

function StatusLine({ icon, text, color = "textSecondary", iconColor = color }: StatusLineProps) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={14} color={iconColor} />
      <Text variant="footnote" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

function PendingStatus({ item }: { item: UnsentItem }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { photo } = item.operation.payload;
  const progress = useUploadProgress(photo ? [photo] : []);
  const progressText = progress !== undefined && formatPercent(progress, 0);
  return <StatusLine icon="clock" text={joinLabels([t("common.pending"), progressText])} />;
}

function NotSentStatus({ item }: { item: UnsentItem }) {
  const { t } = useTranslation();
  const { retryItem } = useOfflineQueue();
  const discardItem = useDiscardItem();
  const getErrorMessage = useErrorMessage();
  const reason = item.status === "rejected" && getErrorMessage(item.rejectionReason);

  return (
    <>
      <StatusLine icon="error" color="danger" text={joinLabels([t("common.notSent"), reason])} />
      <View style={styles.actions}>
        <Button
          size="small"
          variant="secondary"
          label={t("common.discard")}
          onPress={() => discardItem(item.id)}
        />
        <Button
          size="small"
          variant="tonal"
          icon="retry"
          label={t("common.retry")}
          onPress={() => retryItem(item.id)}
        />
      </View>
    </>
  );
}

/** Says why one of the user's own messages is not with its recipient. */
export function MessageStatus({ row: { message, unsentItem } }: { row: MessageRowModel }) {
  const { t } = useTranslation();
  if (unsentItem?.status === "pending") return <PendingStatus item={unsentItem} />;
  if (unsentItem) return <NotSentStatus item={unsentItem} />;
  if (!message.hidden) return null;
  return <StatusLine icon="eyeOff" color="warning" text={t("safety.hidden")} />;
}

export function DeliveryMark({ readAt }: { readAt: string | null }) {
  const { t } = useTranslation();
  const { formatTime, formatDay } = useFormatters();
  const time = readAt && (isToday(readAt) ? formatTime : formatDay)(readAt);

  return (
    <View style={styles.mark}>
      {time ? (
        <StatusLine
          icon="checkDouble"
          iconColor="accent"
          text={t("messages.status.read", { time })}
        />
      ) : (
        <StatusLine icon="check" text={t("messages.status.delivered")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.xs, marginBottom: 2 },
  text: { flexShrink: 1 },
  mark: { alignItems: "flex-end", paddingHorizontal: screenPadding, paddingBottom: 3 },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: spacing.sm },
});
