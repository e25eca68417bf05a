import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { unwrapResponse } from "@/api/client";
import type { Schemas } from "@/api/types";
import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useDiscardConfirmation } from "@/hooks/use-discard-confirmation";
import { useDraft } from "@/hooks/use-draft";
import type { OperationItem } from "@/state/offline-queue/operation";
import type { ReplyTarget } from "@/state/offline-queue/operations/comments";
import { updateCachedComment } from "@/state/posts/comment-cache";
import { playHaptic } from "@/utils/haptics";

type Comment = Schemas["Comment"];
export type CommentDraft = { text: string; replyTarget: ReplyTarget | null };
type CommentEdit = { comment: Comment; text: string };

const EMPTY_DRAFT: CommentDraft = { text: "", replyTarget: null };

function useCommentEdit() {
  const { api, queryClient } = useUserSession();
  const [edit, setEdit] = useState<CommentEdit | null>(null);
  useDiscardConfirmation(edit !== null && edit.text !== edit.comment.text);

  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: ({ comment, text }: CommentEdit) =>
      unwrapResponse(
        api.PATCH("/comments/{id}", { params: { path: { id: comment.id } }, body: { text } }),
      ),
    onSuccess(comment) {
      updateCachedComment(queryClient, comment, () => comment);
      setEdit(null);
    },
  });

  function changeEdit(nextEdit: CommentEdit | null) {
    if (error) reset();
    setEdit(nextEdit);
  }

  return { edit, changeEdit, saveEdit: mutate, isSaving: isPending, editError: error };
}

/** The input under a post: a new comment, a reply or an edit. An edit leaves the draft alone. */
export function useCommentForm(postId: string) {
  const { userId } = useUserSession();
  const { enqueueOperation, discardItem } = useOfflineQueue();
  const { draft, setDraft, clearDraft } = useDraft(`comment.${postId}`, EMPTY_DRAFT);
  const { edit, changeEdit, saveEdit, isSaving, editError } = useCommentEdit();
  // Two taps on Send within one render share this id, and so make one comment.
  const [commentId, setCommentId] = useState(() => randomUUID());

  function changeDraft(nextDraft: CommentDraft) {
    if (nextDraft.text === "" && !nextDraft.replyTarget) clearDraft();
    else setDraft(nextDraft);
  }

  function setText(text: string) {
    if (edit) changeEdit({ ...edit, text });
    else changeDraft({ ...draft, text });
  }

  function getTextWithoutMention() {
    const mention = draft.replyTarget ? `@${draft.replyTarget.handle} ` : "";
    return draft.text.startsWith(mention) ? draft.text.slice(mention.length) : draft.text;
  }

  function startReply({ id, parentId, author }: Comment) {
    const mention = author.id === userId ? "" : `@${author.handle} `;
    changeEdit(null);
    setDraft({
      text: mention + getTextWithoutMention(),
      replyTarget: { commentId: id, threadId: parentId ?? id, handle: author.handle },
    });
  }

  function cancelReplyOrEdit() {
    if (edit) changeEdit(null);
    else changeDraft({ text: getTextWithoutMention(), replyTarget: null });
  }

  /** Moves a refused comment back into the input, after anything typed since. */
  function restoreComment({ id, operation, rejectionReason }: OperationItem<"createComment">) {
    const { text, replyTarget } = operation.payload;
    const isTargetGone = rejectionReason?.code === "parent_comment_not_found";
    changeEdit(null);
    setDraft({
      text: `${draft.text}\n${text}`.trim(),
      replyTarget: isTargetGone ? null : replyTarget,
    });
    discardItem(id);
  }

  /** Returns the id of the comment that it queued or edited. */
  function submitText() {
    if (edit) {
      if (!isSaving) saveEdit(edit);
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
    editError,
    setText,
    startReply,
    startEdit: (comment: Comment) => changeEdit({ comment, text: comment.text }),
    cancelReplyOrEdit,
    restoreComment,
    submitText,
  };
}
