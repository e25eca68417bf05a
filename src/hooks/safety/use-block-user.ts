import { useTranslation } from "react-i18next";

import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import { useConfirm } from "@/hooks/use-confirm";
import { useErrorMessage } from "@/hooks/use-error-message";
import type { UserReference } from "@/state/offline-queue/operations/safety";
import { showToast } from "@/state/toast";

/** Returns a function that asks first, and resolves to whether the block was sent or queued. */
export function useBlockUser(): (user: UserReference) => Promise<boolean> {
  const { t } = useTranslation();
  const { enqueueAndWait } = useOfflineQueue();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();

  return async ({ id, handle }) => {
    const isConfirmed = await confirm({
      title: t("safety.block.title", { handle }),
      message: t("safety.block.message"),
      confirmLabel: t("safety.block.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    const outcome = await enqueueAndWait({ type: "blockUser", payload: { id, handle } });
    if (outcome.status === "rejected") {
      showToast(getErrorMessage(outcome.error), { tone: "error" });
      return false;
    }
    if (outcome.status === "sent")
      showToast(t("safety.block.done", { handle }), { tone: "success" });
    else showToast(t("safety.block.pending", { handle }));
    return true;
  };
}
