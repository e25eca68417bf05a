import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { QueueItemStatus } from "@/components/offline-queue/queue-item-status";
import { RichText } from "@/components/posts/rich-text";
import { Button } from "@/components/ui/button";
import { spacing } from "@/constants/theme";
import { useCurrentUser } from "@/hooks/session/use-current-user";
import { useRelativeTime } from "@/hooks/use-relative-time";
import type { OperationItem } from "@/state/offline-queue/operation";

import { CommentLayout } from "./comment-layout";

type UnsentCommentRowProps = {
  item: OperationItem<"createComment">;
  isReply: boolean;
  postAuthorId: string;
  onRestore: (item: OperationItem<"createComment">) => void;
};

export function UnsentCommentRow({
  item,
  isReply,
  postAuthorId,
  onRestore,
}: UnsentCommentRowProps) {
  const { t } = useTranslation();
  const time = useRelativeTime(item.createdAt);
  const user = useCurrentUser();

  return (
    <CommentLayout
      author={user}
      isReply={isReply}
      isByPostAuthor={user.id === postAuthorId}
      detail={time}
    >
      <View style={styles.content}>
        <RichText text={item.operation.payload.text} color="textSecondary" />
        <QueueItemStatus
          item={item}
          draftActions={
            <Button
              size="small"
              variant="tonal"
              label={t("common.edit")}
              onPress={() => onRestore(item)}
            />
          }
        />
      </View>
    </CommentLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: 2, paddingRight: spacing.md, paddingBottom: spacing.xs },
});
