import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import { useConfirm } from "@/hooks/use-confirm";
import { useErrorMessage } from "@/hooks/use-error-message";
import { evictFromCache } from "@/state/cache-eviction";
import type { UserReference } from "@/state/offline-queue/operations/safety";
import { showToast } from "@/state/toast";

/** Returns a function that asks first, and resolves to whether the block was sent or queued. */
export function useBlockUser(): (user: UserReference) => Promise<boolean> {
  const { t } = useTranslation();
  const { store, enqueueAndWait, retryItem } = useOfflineQueue();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();

  /** The server refuses most reports across a block, so these get another attempt ahead of it. */
  function retryFailedReports(ownerId: string) {
    for (const { id, status, operation } of store.getState().items) {
      const isReport = operation.type === "createReport" && operation.payload.owner.id === ownerId;
      if (isReport && status === "failed") retryItem(id);
    }
  }

  return async ({ id, handle }) => {
    const isConfirmed = await confirm({
      title: t("safety.block.title", { handle }),
      message: t("safety.block.message"),
      confirmLabel: t("safety.block.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    retryFailedReports(id);
    const outcome = await enqueueAndWait({ type: "blockUser", payload: { id, handle } });
    if (outcome.status === "rejected") {
      showToast(getErrorMessage(outcome.error), { tone: "error" });
      return false;
    }
    if (outcome.status === "sent") {
      showToast(t("safety.block.done", { handle }), { tone: "success" });
    } else {
      evictFromCache(queryClient, id);
      showToast(t("safety.block.pending", { handle }));
    }
    return true;
  };
}
