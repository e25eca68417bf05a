import { router } from "expo-router";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useUserSession } from "@/hooks/session/use-user-session";
import { useErrorMessage } from "@/hooks/use-error-message";
import { usePlatformServices } from "@/platform/platform-context";
import { isToggleOperation, type Operation } from "@/state/offline-queue/operation";
import type { Rejection } from "@/state/offline-queue/queue-item";
import { createSessionQueue, SessionQueueContext } from "@/state/offline-queue/session-queue";
import { showToast } from "@/state/toast";

/** Runs the signed-in user's queue. It must be remounted when the session changes. */
export function OfflineQueueProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const session = useUserSession();
  const services = usePlatformServices();
  const [queue] = useState(() => createSessionQueue(session, services));

  const showRejection = useEffectEvent(({ operation, reason }: Rejection<Operation>) => {
    const reasonText = getErrorMessage(reason);
    if (isToggleOperation(operation)) {
      return showToast(t("queue.undone", { reason: reasonText }), { tone: "error" });
    }
    showToast(t("queue.rejected", { reason: reasonText }), {
      tone: "error",
      action: { label: t("queue.viewOutbox"), onPress: () => router.navigate("/outbox") },
    });
  });
  useEffect(() => queue.startSending((rejection) => showRejection(rejection)), [queue]);

  return <SessionQueueContext value={queue}>{children}</SessionQueueContext>;
}
