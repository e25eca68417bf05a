import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { unwrapResponse } from "@/api/client";
import type { Schemas } from "@/api/types";
import { useOptimisticToggle } from "@/hooks/posts/use-optimistic-toggle";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useConfirm } from "@/hooks/use-confirm";
import { useErrorMessage } from "@/hooks/use-error-message";
import {
  removeCachedComment,
  storeReplyPage,
  updateCachedComment,
} from "@/state/posts/comment-cache";
import { fetchNextReplies } from "@/state/posts/expanded-replies";
import { refreshCachedPosts } from "@/state/posts/post-cache";
import { showToast } from "@/state/toast";
import { applyLike } from "@/utils/posts/like-state";

export function useCommentActions(comment: Schemas["Comment"]) {
  const { t } = useTranslation();
  const session = useUserSession();
  const { api, queryClient } = session;
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const applyToggle = useOptimisticToggle();
  const request = { params: { path: { id: comment.id } } };

  function setLiked(isOn: boolean) {
    applyToggle({
      id: `like:${comment.id}`,
      isOn,
      writeState: (isLiked) =>
        updateCachedComment(queryClient, comment, (cached) => applyLike(cached, isLiked)),
      sendState: (isLiked) =>
        unwrapResponse(
          isLiked
            ? api.PUT("/comments/{id}/like", request)
            : api.DELETE("/comments/{id}/like", request),
        ),
    });
  }

  async function deleteComment() {
    const isConfirmed = await confirm({
      title: t("comments.deleteTitle"),
      message: t(comment.parentId ? "comments.deleteMessage" : "comments.deleteThreadMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await unwrapResponse(api.DELETE("/comments/{id}", request)).then(
      () => {
        removeCachedComment(queryClient, comment);
        void refreshCachedPosts(session, [comment.postId]);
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
