import { useTranslation } from "react-i18next";

import { unwrapResponse } from "@/api/client";
import { keeperKeys } from "@/api/query-keys/keepers";
import { createShareUrl } from "@/api/share-url";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useConfirm } from "@/hooks/use-confirm";
import { useErrorMessage } from "@/hooks/use-error-message";
import { usePlatformServices } from "@/platform/platform-context";
import { removeCachedPost, updateCachedPost } from "@/state/posts/post-cache";
import { showToast } from "@/state/toast";
import { applyLike } from "@/utils/posts/like-state";

import { useOptimisticToggle } from "./use-optimistic-toggle";

export function usePostActions(postId: string) {
  const { t } = useTranslation();
  const { api, queryClient } = useUserSession();
  const { sharing } = usePlatformServices();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const applyToggle = useOptimisticToggle();
  const request = { params: { path: { id: postId } } };
  const showError = (error: unknown) => showToast(getErrorMessage(error), { tone: "error" });

  function setLiked(isOn: boolean) {
    applyToggle({
      id: `like:${postId}`,
      isOn,
      writeState: (isLiked) =>
        updateCachedPost(queryClient, postId, (post) => applyLike(post, isLiked)),
      sendState: (isLiked) =>
        unwrapResponse(
          isLiked ? api.PUT("/posts/{id}/like", request) : api.DELETE("/posts/{id}/like", request),
        ),
    });
  }

  function setSaved(isOn: boolean) {
    applyToggle({
      id: `save:${postId}`,
      isOn,
      writeState: (isSaved) =>
        updateCachedPost(queryClient, postId, (post) => ({ ...post, isSaved })),
      sendState: (isSaved) =>
        unwrapResponse(
          isSaved ? api.PUT("/posts/{id}/save", request) : api.DELETE("/posts/{id}/save", request),
        ),
    });
  }

  function sharePost() {
    sharing.shareLink({ url: createShareUrl(`/posts/${postId}`) }).catch(showError);
  }

  async function deletePost(onDeleted?: () => void) {
    const isConfirmed = await confirm({
      title: t("posts.deleteTitle"),
      message: t("posts.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await unwrapResponse(api.DELETE("/posts/{id}", request)).then(() => {
      onDeleted?.();
      removeCachedPost(queryClient, postId);
      void queryClient.invalidateQueries({ queryKey: keeperKeys.profiles });
      showToast(t("posts.deleted"), { tone: "success" });
    }, showError);
  }

  return { setLiked, setSaved, sharePost, deletePost };
}
