import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { LIMITS } from "@/api/limits";
import type { Schemas } from "@/api/types";
import { useLengthValidator } from "@/hooks/use-length-validator";

type ReportReason = Schemas["ReportReason"];

export type ReasonFormResult = { reason: ReportReason; text: string };

/** A reason and optional text: the form of a report, and of a moderator's decision. */
export function useReasonForm(defaultReason: ReportReason | null = null) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm<{ reason: ReportReason | null; text: string }>({
    defaultValues: { reason: defaultReason, text: "" },
  });
  const validateLength = useLengthValidator()(LIMITS.reportDetailMaxLength);

  const reason = useController({
    control,
    name: "reason",
    rules: { required: t("safety.reasonRequired") },
  });
  const text = useController({ control, name: "text", rules: { validate: validateLength } });

  function submitReason(onValid: (result: ReasonFormResult) => void) {
    return handleSubmit((values) => {
      if (values.reason) onValid({ reason: values.reason, text: values.text.trim() });
    })();
  }

  return { reason, text, submitReason };
}

export type ReasonForm = ReturnType<typeof useReasonForm>;
