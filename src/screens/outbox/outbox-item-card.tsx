import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { QueueItemStatus } from "@/components/offline-queue/queue-item-status";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Photo } from "@/components/ui/photo";
import { Text } from "@/components/ui/text";
import { radii, screenPadding, spacing } from "@/constants/theme";
import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import { useCopyText } from "@/hooks/use-copy-text";
import { useRelativeTime } from "@/hooks/use-relative-time";
import { usePlatformServices } from "@/platform/platform-context";
import {
  getOperationPhotos,
  summarizeOperation,
  type OperationItem,
} from "@/state/offline-queue/operation";

export const OutboxItemCard = memo(function OutboxItemCard({ item }: { item: OperationItem }) {
  const { t } = useTranslation();
  const time = useRelativeTime(item.createdAt);
  const { photoFiles } = usePlatformServices();
  const { retryItem } = useOfflineQueue();
  const copyText = useCopyText();
  const { title, text, draftHref } = summarizeOperation(item.operation, { t, itemId: item.id });
  const [photo] = getOperationPhotos(item.operation);

  return (
    <Card role="article" style={styles.card}>
      <View style={styles.summary}>
        {photo && (
          <Photo photo={{ uri: photoFiles.getFileUri(photo.fileName) }} style={styles.photo} />
        )}
        <View accessible style={styles.lines}>
          <Text variant="headline">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {time}
          </Text>
        </View>
        {text && item.status === "rejected" ? (
          <IconButton
            icon="copy"
            size={36}
            color="textSecondary"
            label={t("queue.copyText")}
            onPress={() => copyText(text)}
          />
        ) : null}
      </View>
      {text ? (
        <Text color="textSecondary" numberOfLines={3}>
          {text}
        </Text>
      ) : null}
      <QueueItemStatus
        item={item}
        canDiscardPending
        draftActions={
          <>
            {draftHref && (
              <Button
                size="small"
                variant="tonal"
                label={t("queue.editDraft")}
                onPress={() => router.push(draftHref)}
              />
            )}
            <Button
              size="small"
              variant="plain"
              label={t("queue.sendAgain")}
              onPress={() => retryItem(item.id)}
            />
          </>
        }
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    marginHorizontal: screenPadding,
    marginBottom: spacing.sm,
    paddingBottom: spacing.md,
  },
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  photo: { width: 44, height: 44, borderRadius: radii.small },
  lines: { flex: 1, gap: 2 },
});
