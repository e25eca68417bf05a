import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { unwrapResponse } from "@/api/client";
import { normalizeHandle } from "@/hooks/profile/profile-form-values";
import { useCurrentUser } from "@/hooks/session/use-current-user";
import { useSessionState } from "@/hooks/session/use-session-state";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useConfirm } from "@/hooks/use-confirm";
import { useErrorMessage } from "@/hooks/use-error-message";
import { showToast } from "@/state/toast";

export function useDeleteAccount() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const session = useUserSession();
  const { handle } = useCurrentUser();
  const endSession = useSessionState((state) => state.endSession);
  const [typedHandle, setTypedHandle] = useState("");

  const deletion = useMutation({
    mutationFn: () => unwrapResponse(session.api.DELETE("/me", { params: { query: { handle } } })),
    onSuccess: () => endSession(session, "accountDeleted"),
    onError: (error) => showToast(getErrorMessage(error), { tone: "error" }),
  });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t("settings.deleteAccount.confirmTitle", { handle }),
      message: t("settings.deleteAccount.confirmMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return {
    handle,
    typedHandle,
    setTypedHandle,
    canDelete: normalizeHandle(typedHandle).toLowerCase() === handle.toLowerCase(),
    isDeleting: deletion.isPending,
    confirmDeletion,
  };
}
