import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import type { Schemas } from "@/api/types";
import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import type { UserReference } from "@/state/offline-queue/operations/safety";
import { playHaptic } from "@/utils/haptics";

import type { ReasonFormResult } from "./use-reason-form";

export type ReportTarget = Pick<Schemas["NewReport"], "targetType" | "targetId">;

/** The mutation's data is "sent" or "pending", and its error is the server's refusal. */
export function useSendReport(target: ReportTarget, owner: UserReference) {
  const { enqueueAndWait } = useOfflineQueue();
  const [id] = useState(randomUUID);
  return useMutation({
    async mutationFn({ reason, text }: ReasonFormResult) {
      const report = { id, ...target, reason, detail: text };
      const outcome = await enqueueAndWait({ type: "createReport", payload: { report, owner } });
      if (outcome.status === "rejected") throw outcome.error;
      return outcome.status;
    },
    onSuccess: () => playHaptic("success"),
  });
}
