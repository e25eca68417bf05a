import { useMutation, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";

import { unwrapResponse } from "@/api/client";
import { moderationKeys } from "@/api/query-keys/safety";
import type { Schemas } from "@/api/types";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useErrorMessage } from "@/hooks/use-error-message";
import { showToast } from "@/state/toast";

export type Decision = Omit<Schemas["NewModerationAction"], "id">;

/** The lists are read again after a failure too: another moderator may have acted first. */
function useSharedCallbacks() {
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();
  return {
    onError: (error: Error) => showToast(getErrorMessage(error), { tone: "error" }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: moderationKeys.all }),
  };
}

export function useUndoDecision() {
  const { t } = useTranslation();
  const { api } = useUserSession();
  return useMutation({
    ...useSharedCallbacks(),
    mutationFn: (id: string) =>
      unwrapResponse(api.POST("/moderation/actions/{id}/undo", { params: { path: { id } } })),
    onSuccess: () => showToast(t("moderation.toasts.undo")),
  });
}

export function useCreateDecision() {
  const { t } = useTranslation();
  const { api } = useUserSession();
  const { mutate: undoDecision } = useUndoDecision();
  return useMutation({
    ...useSharedCallbacks(),
    mutationFn: (decision: Decision) =>
      unwrapResponse(api.POST("/moderation/actions", { body: { id: randomUUID(), ...decision } })),
    onSuccess: ({ id, type }) =>
      showToast(t(`moderation.toasts.${type}`), {
        action: { label: t("common.undo"), onPress: () => undoDecision(id) },
      }),
  });
}
