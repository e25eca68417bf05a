import { useTranslation } from "react-i18next";

import { unwrapResponse } from "@/api/client";
import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useErrorMessage } from "@/hooks/use-error-message";
import { showToast } from "@/state/toast";
import { PARENT_ID_FIELDS, type NamedRelative, type ParentRole } from "@/utils/lineage/relatives";

import { useLineageAction } from "./use-lineage-mutation";

/** Returns a function that fills an empty slot of an own gecko or external ancestor. */
export function useAddParent() {
  const { t } = useTranslation();
  const { api } = useUserSession();
  const { enqueueAndWait } = useOfflineQueue();
  const { runAction } = useLineageAction();
  const getErrorMessage = useErrorMessage();

  return async function addParent(child: NamedRelative, role: ParentRole, parentId: string) {
    const { id, name } = child;
    const changes = { [PARENT_ID_FIELDS[role]]: parentId };
    if (child.kind === "external") {
      const request = { params: { path: { id } }, body: changes };
      await runAction({
        send: () => unwrapResponse(api.PATCH("/external-ancestors/{id}", request)),
        successMessage: t("lineage.parentAdded"),
      });
      return;
    }

    const outcome = await enqueueAndWait({
      type: "updateGecko",
      payload: { geckoId: id, name, changes },
    });
    if (outcome.status === "rejected") showToast(getErrorMessage(outcome.error), { tone: "error" });
    else showToast(t(outcome.status === "sent" ? "lineage.parentAdded" : "lineage.parentQueued"));
  };
}
