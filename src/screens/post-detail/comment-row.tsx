import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { QueueItemStatus } from "@/components/offline-queue/queue-item-status";
import { RichText } from "@/components/posts/rich-text";
import { ModerationBadge } from "@/components/safety/moderation-badge";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { minTouchTarget, spacing } from "@/constants/theme";
import { useCommentActions } from "@/hooks/comments/use-comment-actions";
import { useRecordItems } from "@/hooks/offline-queue/use-queue-items";
import { useCommentWithChanges } from "@/hooks/posts/use-pending-changes";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useFormatters } from "@/hooks/use-formatters";
import { useRelativeTime } from "@/hooks/use-relative-time";

import { CommentLayout } from "./comment-layout";

type Comment = Schemas["Comment"];

const ACTION_HEIGHT = 28;

function CommentLikeButton({ comment }: { comment: Comment }) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const isReadOnly = useIsReadOnly();
  const { setLiked } = useCommentActions(comment);
  const { isLiked, likeCount, author } = comment;
  const action = t(isLiked ? "comments.unlike" : "comments.like", { handle: author.handle });

  return (
    <Pressable
      aria-label={`${action}, ${t("posts.likeCount", { count: likeCount })}`}
      disabled={isReadOnly}
      style={styles.likeButton}
      onPress={() => setLiked(!isLiked)}
    >
      <Icon
        name={isLiked ? "heartFilled" : "heart"}
        size={17}
        color={isLiked ? "highlight" : "textSecondary"}
      />
      {likeCount > 0 && (
        <Text variant="footnote" color={isLiked ? "highlightText" : "textSecondary"}>
          {formatCount(likeCount)}
        </Text>
      )}
    </Pressable>
  );
}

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
  const isReadOnly = useIsReadOnly();
  const comment = useCommentWithChanges(cachedComment);
  const [editItem] = useRecordItems(comment.id, "updateComment");
  const { handle } = comment.author;
  const time = useRelativeTime(comment.createdAt);

  return (
    <CommentLayout
      {...layoutProps}
      author={comment.author}
      isReply={comment.parentId !== null}
      detail={comment.editedAt ? `${time} · ${t("posts.edited")}` : time}
      trailing={<CommentLikeButton comment={comment} />}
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
  likeButton: {
    alignItems: "center",
    gap: 2,
    minWidth: minTouchTarget,
    minHeight: minTouchTarget,
    paddingTop: 2,
  },
  editStatus: { paddingVertical: spacing.xs },
  actions: { flexDirection: "row", alignItems: "center", gap: spacing.lg, marginTop: -spacing.xs },
  replyButton: { justifyContent: "center", minWidth: ACTION_HEIGHT, minHeight: ACTION_HEIGHT },
});
