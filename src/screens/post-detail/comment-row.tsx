import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { QueueItemStatus } from "@/components/offline-queue/queue-item-status";
import { RichText } from "@/components/posts/rich-text";
import { ModerationBadge } from "@/components/safety/moderation-badge";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { minTouchTarget, spacing } from "@/constants/theme";
import { useRecordItems } from "@/hooks/offline-queue/use-queue-items";
import { useCommentWithChanges } from "@/hooks/posts/use-pending-changes";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useRelativeTime } from "@/hooks/use-relative-time";
import { useTheme } from "@/hooks/use-theme";

import { CommentLayout } from "./comment-layout";
import { CommentLikeButton } from "./comment-like-button";

type Comment = Schemas["Comment"];

const ACTION_HEIGHT = 28;

type CommentRowProps = {
  comment: Comment;
  isByPostAuthor: boolean;
  isHighlighted: boolean;
  onReply: (comment: Comment) => void;
  onEdit: (comment: Comment, text: string) => void;
  onOpenMenu: (comment: Comment) => void;
};

export const CommentRow = memo(function CommentRow({
  comment: cachedComment,
  onReply,
  onEdit,
  onOpenMenu,
  ...layoutProps
}: CommentRowProps) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const isReadOnly = useIsReadOnly();
  const comment = useCommentWithChanges(cachedComment);
  const [editItem] = useRecordItems(comment.id, "updateComment");
  const { handle } = comment.author;
  const time = useRelativeTime(comment.createdAt);
  const likeButton = <CommentLikeButton comment={comment} />;

  return (
    <CommentLayout
      {...layoutProps}
      author={comment.author}
      isReply={comment.parentId !== null}
      detail={comment.editedAt ? `${time} · ${t("posts.edited")}` : time}
      trailing={!isLargeText && likeButton}
    >
      <ModerationBadge state={comment} />
      <RichText text={comment.text} mentions={comment.mentions} />
      {editItem && (
        <View style={styles.editStatus}>
          <QueueItemStatus
            isEdit
            item={editItem}
            draftActions={
              <Button
                size="small"
                variant="tonal"
                label={t("queue.editDraft")}
                onPress={() => onEdit(comment, editItem.operation.payload.text)}
              />
            }
          />
        </View>
      )}
      <View style={styles.actions}>
        {!isReadOnly && (
          <Pressable
            aria-label={t("comments.replyTo", { handle })}
            hitSlop={(minTouchTarget - ACTION_HEIGHT) / 2}
            style={styles.replyButton}
            onPress={() => onReply(comment)}
          >
            <Text variant="caption" weight="semibold" color="textSecondary">
              {t("comments.reply")}
            </Text>
          </Pressable>
        )}
        {isLargeText && likeButton}
        <IconButton
          icon="more"
          size={ACTION_HEIGHT}
          color="textSecondary"
          label={t("comments.options", { handle })}
          onPress={() => onOpenMenu(comment)}
        />
      </View>
    </CommentLayout>
  );
});

const styles = StyleSheet.create({
  editStatus: { paddingVertical: spacing.xs },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.lg,
    marginTop: -spacing.xs,
  },
  replyButton: { justifyContent: "center", minWidth: ACTION_HEIGHT, minHeight: ACTION_HEIGHT },
});
