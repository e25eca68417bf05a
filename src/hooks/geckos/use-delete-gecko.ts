import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import { useConfirm } from "@/hooks/use-confirm";
import { showToast } from "@/state/toast";

/** Returns a function that asks first, then queues the deletion and leaves the gecko's screen. */
export function useDeleteGecko({ id: geckoId, name }: { id: string; name: string }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { enqueueOperation } = useOfflineQueue();

  return async function deleteGecko() {
    const isConfirmed = await confirm({
      title: t("geckos.detail.deleteTitle", { name }),
      message: t("geckos.detail.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (router.canGoBack()) router.back();
    else router.replace("/geckos");
    enqueueOperation({ type: "deleteGecko", payload: { geckoId, name } });
    showToast(t("geckos.detail.deleted", { name }));
  };
}
