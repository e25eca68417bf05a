import { useTranslation } from "react-i18next";

import { unwrapResponse } from "@/api/client";
import type { Schemas } from "@/api/types";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useConfirm } from "@/hooks/use-confirm";

import { useLineageAction } from "./use-lineage-mutation";

type LinkReference = Pick<Schemas["ParentLink"], "id" | "state">;

/** Each action asks first where it loses something, and resolves to true once it has succeeded. */
export function useLinkActions() {
  const { t } = useTranslation();
  const { api } = useUserSession();
  const confirm = useConfirm();
  const { runAction, isPending } = useLineageAction();

  async function confirmAndRun(
    key: "reject" | "withdraw" | "cancel" | "remove",
    name: string,
    send: () => Promise<unknown>,
  ) {
    const isConfirmed = await confirm({
      title: t(`lineage.linkActions.${key}.title`),
      message: t(`lineage.linkActions.${key}.message`, { name }),
      confirmLabel: t(`lineage.linkActions.${key}.label`),
      cancelLabel: t("lineage.notNow"),
      isDestructive: true,
    });
    return isConfirmed && runAction({ send, successMessage: t(`lineage.linkActions.${key}.done`) });
  }

  function verifyLink(id: string) {
    return runAction({
      send: () =>
        unwrapResponse(api.POST("/parent-links/{id}/verify", { params: { path: { id } } })),
      successMessage: t("lineage.linkActions.verify.done"),
    });
  }

  /** For the parent's owner. */
  function rejectLink({ id, state }: LinkReference, childName: string) {
    return confirmAndRun(state === "pending" ? "reject" : "withdraw", childName, () =>
      unwrapResponse(api.POST("/parent-links/{id}/reject", { params: { path: { id } } })),
    );
  }

  /** For the child's owner. */
  function removeLink({ id, state }: LinkReference, parentName: string) {
    return confirmAndRun(state === "pending" ? "cancel" : "remove", parentName, () =>
      unwrapResponse(api.DELETE("/parent-links/{id}", { params: { path: { id } } })),
    );
  }

  return { verifyLink, rejectLink, removeLink, isPending };
}
