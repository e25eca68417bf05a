import { useTranslation } from "react-i18next";

import { useConfirm } from "@/hooks/use-confirm";
import { isToggleOperation } from "@/state/offline-queue/operation";

import { useOfflineQueue } from "./use-offline-queue";

/** Returns a function that discards a queue item. It asks first if content would be lost. */
export function useDiscardItem(): (itemId: string) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { store, discardItem } = useOfflineQueue();

  return async (itemId) => {
    const item = store.getState().items.find(({ id }) => id === itemId);
    if (item && isToggleOperation(item.operation)) return discardItem(itemId);

    const isConfirmed = await confirm({
      title: t("queue.discardTitle"),
      message: t("queue.discardMessage"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
    });
    if (isConfirmed) discardItem(itemId);
  };
}
