import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { QueueItemStatus } from "@/components/offline-queue/queue-item-status";
import { Button } from "@/components/ui/button";
import { useRecordItems } from "@/hooks/offline-queue/use-queue-items";

type PostEditStatusProps = { postId: string; style?: StyleProp<ViewStyle> };

/** Says why the user's oldest unsent edit of a post has not reached the server, or renders nothing. */
export function PostEditStatus({ postId, style }: PostEditStatusProps) {
  const { t } = useTranslation();
  const [item] = useRecordItems(postId, "updatePost");
  if (!item) return null;

  return (
    <View style={style}>
      <QueueItemStatus
        isEdit
        item={item}
        draftActions={
          <Button
            size="small"
            variant="tonal"
            label={t("queue.editDraft")}
            onPress={() => router.push(`/posts/${postId}/edit?draftId=${item.id}`)}
          />
        }
      />
    </View>
  );
}
