import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { unwrapResponse } from "@/api/client";
import type { Schemas } from "@/api/types";
import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useConfirm } from "@/hooks/use-confirm";
import { useErrorMessage } from "@/hooks/use-error-message";
import { removeCachedComment, storeReplyPage } from "@/state/posts/comment-cache";
import { fetchNextReplies } from "@/state/posts/expanded-replies";
import { refreshCachedPosts } from "@/state/posts/post-cache";
import { showToast } from "@/state/toast";
import { playHaptic } from "@/utils/haptics";

export function useCommentActions(comment: Schemas["Comment"]) {
  const { t } = useTranslation();
  const session = useUserSession();
  const { api, queryClient } = session;
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const { enqueueOperation } = useOfflineQueue();
  const { id, postId, parentId, author } = comment;

  function setLiked(isLiked: boolean) {
    if (isLiked) playHaptic("light");
    enqueueOperation({
      type: "setCommentLike",
      payload: { comment: { id, postId, parentId }, authorHandle: author.handle, isLiked },
    });
  }

  async function deleteComment() {
    const isConfirmed = await confirm({
      title: t("comments.deleteTitle"),
      message: t(parentId ? "comments.deleteMessage" : "comments.deleteThreadMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await unwrapResponse(api.DELETE("/comments/{id}", { params: { path: { id } } })).then(
      () => {
        removeCachedComment(queryClient, comment);
        void refreshCachedPosts(session, [postId]);
      },
      (error: unknown) => showToast(getErrorMessage(error), { tone: "error" }),
    );
  }

  return { setLiked, deleteComment };
}

export function useLoadReplies() {
  const { api, queryClient } = useUserSession();
  const getErrorMessage = useErrorMessage();

  return useMutation({
    mutationFn: (thread: Schemas["CommentThread"]) => fetchNextReplies(api, thread),
    onSuccess: (page, thread) => storeReplyPage(queryClient, thread, page),
    onError: (error) => showToast(getErrorMessage(error), { tone: "error" }),
  });
}
