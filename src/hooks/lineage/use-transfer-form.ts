import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { unwrapResponse } from "@/api/client";
import { isValidHandle, normalizeHandle } from "@/hooks/profile/profile-form-values";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useErrorMessage } from "@/hooks/use-error-message";
import { showToast } from "@/state/toast";
import { playHaptic } from "@/utils/haptics";

import { useLineageMutation } from "./use-lineage-mutation";

export function useTransferForm(geckoId: string) {
  const { t } = useTranslation();
  const { api } = useUserSession();
  const getErrorMessage = useErrorMessage();
  // A retry reuses the id, so it is a replay; another handle makes another transfer.
  const [{ id, text }, setInput] = useState(() => ({ id: randomUUID(), text: "" }));
  const [error, setError] = useState<string>();
  const handle = normalizeHandle(text);
  const { mutateAsync, isPending } = useLineageMutation(() =>
    unwrapResponse(api.POST("/transfers", { body: { id, geckoId, handle } })),
  );

  function changeText(nextText: string) {
    setInput({ id: randomUUID(), text: nextText });
    setError(undefined);
  }

  async function sendTransfer() {
    if (!isValidHandle(handle)) return setError(t("lineage.transfer.handleInvalid"));
    try {
      await mutateAsync();
    } catch (sendError) {
      playHaptic("error");
      return setError(getErrorMessage(sendError));
    }
    playHaptic("success");
    showToast(t("lineage.transfer.sent", { handle }), { tone: "success" });
    router.back();
  }

  return { text, handle, error, isSending: isPending, changeText, sendTransfer };
}
