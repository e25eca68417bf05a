import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useConfirm } from "@/hooks/use-confirm";
import { useDiscardConfirmation } from "@/hooks/use-discard-confirmation";
import { useDraft } from "@/hooks/use-draft";
import type { OperationItem } from "@/state/offline-queue/operation";
import type { ReplyTarget } from "@/state/offline-queue/operations/comments";
import { playHaptic } from "@/utils/haptics";

type Comment = Schemas["Comment"];
export type CommentDraft = { text: string; replyTarget: ReplyTarget | null };
type CommentEdit = { comment: Comment; text: string };

const EMPTY_DRAFT: CommentDraft = { text: "", replyTarget: null };

function useCommentEdit() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { enqueueOperation } = useOfflineQueue();
  const [edit, setEdit] = useState<CommentEdit | null>(null);
  const hasChanges = edit !== null && edit.text.trim() !== edit.comment.text;
  useDiscardConfirmation(hasChanges);

  /** Ends the edit and runs `action`. It asks first if that would lose a change. */
  async function leaveEdit(action: () => void) {
    const isConfirmed =
      !hasChanges ||
      (await confirm({
        title: t("comments.discardEditTitle"),
        confirmLabel: t("common.discard"),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    setEdit(null);
    action();
  }

  function saveEdit({ comment: { id, postId }, text }: CommentEdit) {
    const payload = { commentId: id, postId, text: text.trim() };
    if (hasChanges) enqueueOperation({ type: "updateComment", payload });
    setEdit(null);
  }

  return { edit, setEdit, leaveEdit, saveEdit };
}

/** The input under a post: a new comment, a reply or an edit. An edit leaves the draft alone. */
export function useCommentForm(postId: string) {
  const { userId } = useUserSession();
  const { enqueueOperation, discardItem } = useOfflineQueue();
  const { draft, setDraft, clearDraft } = useDraft(`comment.${postId}`, EMPTY_DRAFT);
  const { edit, setEdit, leaveEdit, saveEdit } = useCommentEdit();
  // Two taps on Send within one render share this id, and so make one comment.
  const [commentId, setCommentId] = useState(() => randomUUID());

  function changeDraft(nextDraft: CommentDraft) {
    if (nextDraft.text === "" && !nextDraft.replyTarget) clearDraft();
    else setDraft(nextDraft);
  }

  function setText(text: string) {
    if (edit) setEdit({ ...edit, text });
    else changeDraft({ ...draft, text });
  }

  function getTextWithoutMention() {
    const mention = draft.replyTarget ? `@${draft.replyTarget.handle} ` : "";
    return draft.text.startsWith(mention) ? draft.text.slice(mention.length) : draft.text;
  }

  function startReply({ id, parentId, author }: Comment) {
    const mention = author.id === userId ? "" : `@${author.handle} `;
    setDraft({
      text: mention + getTextWithoutMention(),
      replyTarget: { commentId: id, threadId: parentId ?? id, handle: author.handle },
    });
  }

  function cancelReplyOrEdit() {
    if (edit) setEdit(null);
    else changeDraft({ text: getTextWithoutMention(), replyTarget: null });
  }

  /** Moves a refused comment back into the input, after anything typed since. */
  function restoreComment({ id, operation, rejectionReason }: OperationItem<"createComment">) {
    const { text, replyTarget } = operation.payload;
    const isTargetGone = rejectionReason?.code === "parent_comment_not_found";
    setDraft({
      text: `${draft.text}\n${text}`.trim(),
      replyTarget: isTargetGone ? null : replyTarget,
    });
    discardItem(id);
  }

  /** Returns the id of the comment that it queued or edited. */
  function submitText() {
    if (edit) {
      saveEdit(edit);
      return edit.comment.id;
    }
    enqueueOperation({
      type: "createComment",
      payload: { ...draft, id: commentId, postId, text: draft.text.trim() },
    });
    clearDraft();
    setCommentId(randomUUID());
    playHaptic("light");
    return commentId;
  }

  return {
    text: (edit ?? draft).text,
    replyTarget: edit ? null : draft.replyTarget,
    isEditing: edit !== null,
    setText,
    startReply: (comment: Comment) => void leaveEdit(() => startReply(comment)),
    startEdit: (comment: Comment, text: string) => void leaveEdit(() => setEdit({ comment, text })),
    cancelReplyOrEdit,
    restoreComment: (item: OperationItem<"createComment">) =>
      void leaveEdit(() => restoreComment(item)),
    submitText,
  };
}
