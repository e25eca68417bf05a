import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { unwrapResponse } from "@/api/client";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useConfirm } from "@/hooks/use-confirm";

import { useLineageAction } from "./use-lineage-mutation";

/** Each action resolves to true once it has succeeded. */
export function useTransferActions() {
  const { t } = useTranslation();
  const { api } = useUserSession();
  const confirm = useConfirm();
  const { runAction, isPending } = useLineageAction();

  function sendAnswer(answer: "accept" | "decline" | "cancel", id: string, name: string) {
    return runAction({
      send: () =>
        unwrapResponse(api.POST(`/transfers/{id}/${answer}`, { params: { path: { id } } })),
      successMessage: t(`lineage.transferActions.${answer}.done`, { name }),
      getToastAction: ({ geckoId, state }) =>
        state === "accepted"
          ? { label: t("geckos.actions.view"), onPress: () => router.push(`/geckos/${geckoId}`) }
          : undefined,
    });
  }

  async function confirmAndSend(answer: "decline" | "cancel", id: string, name: string) {
    const isConfirmed = await confirm({
      title: t(`lineage.transferActions.${answer}.title`),
      message: t(`lineage.transferActions.${answer}.message`, { name }),
      confirmLabel: t(`lineage.transferActions.${answer}.label`),
      cancelLabel: t("lineage.notNow"),
      isDestructive: true,
    });
    return isConfirmed && sendAnswer(answer, id, name);
  }

  return {
    acceptTransfer: (id: string, geckoName: string) => sendAnswer("accept", id, geckoName),
    declineTransfer: (id: string, geckoName: string) => confirmAndSend("decline", id, geckoName),
    cancelTransfer: (id: string, geckoName: string) => confirmAndSend("cancel", id, geckoName),
    isPending,
  };
}
