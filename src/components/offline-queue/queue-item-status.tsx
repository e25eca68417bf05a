import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/theme";
import { useDiscardItem } from "@/hooks/offline-queue/use-discard-item";
import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import { useIsNextToSend } from "@/hooks/offline-queue/use-queue-items";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useIsOnline } from "@/hooks/use-is-online";
import type { OperationItem } from "@/state/offline-queue/operation";

type QueueItemStatusProps = {
  item: OperationItem;
  /** Buttons for a rejected item, shown before Discard. */
  draftActions?: ReactNode;
  /** Offers Discard while the item is still pending too. */
  canDiscardPending?: boolean;
  /** Names the edit, so that the post or comment above does not read as unsent. */
  isEdit?: boolean;
};

/** Says why an item has not reached the server, with the actions that apply. */
export function QueueItemStatus({
  item,
  draftActions,
  canDiscardPending,
  isEdit,
}: QueueItemStatusProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { retryItem } = useOfflineQueue();
  const discardItem = useDiscardItem();
  const onlineMessageKey = useIsNextToSend(item.id) ? "queue.sending" : "queue.waiting";
  const isPending = item.status === "pending";
  const color = isPending ? "textSecondary" : "danger";
  const messages = {
    pending: t(isOnline ? onlineMessageKey : "queue.waitingForConnection"),
    failed: t("common.notSent"),
    rejected: t("queue.rejected", { reason: getErrorMessage(item.rejectionReason) }),
  };
  const message = messages[item.status];

  return (
    <View style={styles.row}>
      <View accessible role="status" aria-live="polite" style={styles.message}>
        <Icon name={isPending ? "clock" : "error"} size={16} color={color} />
        <Text
          variant="caption"
          weight={isPending ? "regular" : "semibold"}
          color={color}
          style={styles.text}
        >
          {isEdit ? t("queue.editStatus", { status: message }) : message}
        </Text>
      </View>
      <View style={styles.actions}>
        {item.status === "failed" && (
          <Button
            size="small"
            variant="tonal"
            label={t("common.retry")}
            onPress={() => retryItem(item.id)}
          />
        )}
        {item.status === "rejected" && draftActions}
        {(!isPending || canDiscardPending) && (
          <Button
            size="small"
            variant="plain"
            label={t("common.discard")}
            onPress={() => discardItem(item.id)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  message: { flexGrow: 1, flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  text: { flexShrink: 1 },
  actions: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
