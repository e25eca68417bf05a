import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ApiError } from "@/api/api-error";
import { unwrapResponse } from "@/api/client";
import { LIMITS } from "@/api/limits";
import type { Schemas } from "@/api/types";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useLengthValidator } from "@/hooks/use-length-validator";
import { playHaptic } from "@/utils/haptics";

import { useLineageMutation } from "./use-lineage-mutation";

type FormValues = {
  name: string;
  breederName: string;
  sex: "male" | "female";
  sireId: string | null;
  damId: string | null;
};

const FIELD_NAMES = ["name", "breederName", "sex", "sireId", "damId"] as const;

/** A null `ancestorId` creates a new record. */
export function useExternalAncestorForm(ancestorId: string | null, initialValues: FormValues) {
  const { t } = useTranslation();
  const { api } = useUserSession();
  const getErrorMessage = useErrorMessage();
  const createLengthValidator = useLengthValidator();
  const [{ id, defaultValues }] = useState(() => ({
    id: ancestorId ?? randomUUID(),
    defaultValues: initialValues,
  }));
  const form = useForm({ defaultValues });

  const { mutateAsync } = useLineageMutation((values: FormValues) => {
    if (ancestorId === null) {
      return unwrapResponse(api.POST("/external-ancestors", { body: { ...values, id } }));
    }
    // A private parent reads as null, so sending an unchanged null would remove it.
    const sireId = values.sireId === defaultValues.sireId ? undefined : values.sireId;
    const damId = values.damId === defaultValues.damId ? undefined : values.damId;
    const request = { params: { path: { id } }, body: { ...values, sireId, damId } };
    return unwrapResponse(api.PATCH("/external-ancestors/{id}", request));
  });

  function showError(error: unknown) {
    playHaptic("error");
    const field = error instanceof ApiError ? error.fieldErrors[0]?.field : undefined;
    const fieldName = FIELD_NAMES.find((name) => name === field);
    form.setError(fieldName ?? "root", { message: getErrorMessage(error) });
  }

  function saveAncestor(onSaved: (ancestor: Schemas["ExternalAncestor"]) => void) {
    void form.handleSubmit((values) => mutateAsync(values).then(onSaved, showError))();
  }

  const rules = {
    name: {
      validate: {
        isPresent: (text: string) => text.trim() !== "" || t("lineage.external.nameRequired"),
        isShortEnough: createLengthValidator(LIMITS.geckoNameMaxLength),
      },
    },
    breederName: { validate: createLengthValidator(LIMITS.displayNameMaxLength) },
  };
  return { control: form.control, rules, saveAncestor };
}

export type ExternalAncestorForm = ReturnType<typeof useExternalAncestorForm>;
