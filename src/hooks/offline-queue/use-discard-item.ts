import { useTranslation } from "react-i18next";

import { useConfirm } from "@/hooks/use-confirm";

import { useOfflineQueue } from "./use-offline-queue";

/** Returns a function that discards a queue item once the user has confirmed. */
export function useDiscardItem(): (itemId: string) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { discardItem } = useOfflineQueue();

  return async (itemId) => {
    const isConfirmed = await confirm({
      title: t("queue.discardTitle"),
      message: t("queue.discardMessage"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
    });
    if (isConfirmed) discardItem(itemId);
  };
}
