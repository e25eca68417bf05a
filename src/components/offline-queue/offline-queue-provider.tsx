import { router } from "expo-router";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useUserSession } from "@/hooks/session/use-user-session";
import { useErrorMessage } from "@/hooks/use-error-message";
import { usePlatformServices } from "@/platform/platform-context";
import type { RejectionReason } from "@/state/offline-queue/queue-item";
import { createSessionQueue, SessionQueueContext } from "@/state/offline-queue/session-queue";
import { showToast } from "@/state/toast";

/** Runs the signed-in user's queue. It must be remounted when the session changes. */
export function OfflineQueueProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const session = useUserSession();
  const services = usePlatformServices();
  const [queue] = useState(() => createSessionQueue(session, services));

  const showRejection = useEffectEvent((reason: RejectionReason) =>
    showToast(t("queue.rejected", { reason: getErrorMessage(reason) }), {
      tone: "error",
      action: { label: t("queue.viewOutbox"), onPress: () => router.navigate("/outbox") },
    }),
  );
  useEffect(() => queue.startSending((reason) => showRejection(reason)), [queue]);

  return <SessionQueueContext value={queue}>{children}</SessionQueueContext>;
}
