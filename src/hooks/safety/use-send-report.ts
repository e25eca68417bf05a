import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { unwrapResponse } from "@/api/client";
import type { Schemas } from "@/api/types";
import { useUserSession } from "@/hooks/session/use-user-session";
import { playHaptic } from "@/utils/haptics";

import type { ReasonFormResult } from "./use-reason-form";

export type ReportTarget = { targetType: Schemas["ReportTargetType"]; targetId: string };

/** Sending twice is safe: the server keeps one report for each reporter and target. */
export function useSendReport(target: ReportTarget) {
  const { api } = useUserSession();
  return useMutation({
    mutationFn: ({ reason, text }: ReasonFormResult) =>
      unwrapResponse(
        api.POST("/reports", { body: { id: randomUUID(), ...target, reason, detail: text } }),
      ),
    onSuccess: () => playHaptic("success"),
  });
}
