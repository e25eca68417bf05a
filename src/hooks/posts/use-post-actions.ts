import { useTranslation } from "react-i18next";

import { unwrapResponse } from "@/api/client";
import { keeperKeys } from "@/api/query-keys/keepers";
import { createShareUrl } from "@/api/share-url";
import type { Schemas } from "@/api/types";
import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useConfirm } from "@/hooks/use-confirm";
import { useErrorMessage } from "@/hooks/use-error-message";
import { usePlatformServices } from "@/platform/platform-context";
import { removeCachedPost } from "@/state/posts/post-cache";
import { showToast } from "@/state/toast";
import { playHaptic } from "@/utils/haptics";

export function usePostActions({ id: postId, author }: Schemas["Post"]) {
  const { t } = useTranslation();
  const { api, queryClient } = useUserSession();
  const { sharing } = usePlatformServices();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const { enqueueOperation } = useOfflineQueue();
  const authorHandle = author.handle;
  const showError = (error: unknown) => showToast(getErrorMessage(error), { tone: "error" });

  function setLiked(isLiked: boolean) {
    if (isLiked) playHaptic("light");
    enqueueOperation({ type: "setPostLike", payload: { postId, authorHandle, isLiked } });
  }

  function setSaved(isSaved: boolean) {
    if (isSaved) playHaptic("light");
    enqueueOperation({ type: "setPostSave", payload: { postId, authorHandle, isSaved } });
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

    const request = { params: { path: { id: postId } } };
    await unwrapResponse(api.DELETE("/posts/{id}", request)).then(() => {
      onDeleted?.();
      removeCachedPost(queryClient, postId);
      void queryClient.invalidateQueries({ queryKey: keeperKeys.profiles });
      showToast(t("posts.deleted"), { tone: "success" });
    }, showError);
  }

  return { setLiked, setSaved, sharePost, deletePost };
}
