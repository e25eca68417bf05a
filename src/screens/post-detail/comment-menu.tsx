import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { useSafetyActions } from "@/components/safety/use-safety-actions";
import { ActionSheet, type ActionSheetItem } from "@/components/ui/action-sheet";
import { useCommentActions } from "@/hooks/comments/use-comment-actions";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useCopyText } from "@/hooks/use-copy-text";

type CommentMenuProps = {
  comment: Schemas["Comment"];
  postAuthorId: string;
  isOpen: boolean;
  onClose: () => void;
  onEdit: (comment: Schemas["Comment"], text: string) => void;
};

export function CommentMenu({ comment, postAuthorId, isOpen, onClose, onEdit }: CommentMenuProps) {
  const { t } = useTranslation();
  const { userId } = useUserSession();
  const canWrite = !useIsReadOnly();
  const copyText = useCopyText();
  const { deleteComment } = useCommentActions(comment);
  const safetyItems = useSafetyActions({
    targetType: "comment",
    targetId: comment.id,
    owner: comment.author,
  });
  const isOwn = comment.authorId === userId;

  const items: (ActionSheetItem | false)[] = [
    canWrite &&
      isOwn && {
        label: t("comments.edit"),
        icon: "edit",
        onPress: () => onEdit(comment, comment.text),
      },
    { label: t("queue.copyText"), icon: "copy", onPress: () => copyText(comment.text) },
    canWrite &&
      (isOwn || postAuthorId === userId) && {
        label: t("comments.delete"),
        icon: "delete",
        isDestructive: true,
        onPress: deleteComment,
      },
    ...safetyItems,
  ];

  return (
    <ActionSheet
      title={
        isOwn ? t("comments.ownTitle") : t("comments.title", { handle: comment.author.handle })
      }
      isOpen={isOpen}
      items={items.filter((item) => item !== false)}
      onClose={onClose}
    />
  );
}
