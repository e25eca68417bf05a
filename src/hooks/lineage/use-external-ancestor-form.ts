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
import { playHaptic } from "@/utils/haptics";
import { countCharacters } from "@/utils/text";

import { useLineageMutation } from "./use-lineage-mutation";

export type ExternalAncestorValues = {
  name: string;
  breederName: string;
  sex: "male" | "female";
  sireId: string | null;
  damId: string | null;
};

const FIELD_NAMES = ["name", "breederName", "sex", "sireId", "damId"] as const;

type FormOptions = {
  /** Undefined creates a new record. */
  ancestorId?: string;
  defaultValues: ExternalAncestorValues;
  onSaved: (ancestor: Schemas["ExternalAncestor"]) => void;
};

export function useExternalAncestorForm({ ancestorId, defaultValues, onSaved }: FormOptions) {
  const { t } = useTranslation();
  const { api } = useUserSession();
  const getErrorMessage = useErrorMessage();
  const [id] = useState(() => ancestorId ?? randomUUID());
  const form = useForm({ defaultValues });

  const { mutateAsync } = useLineageMutation((values: ExternalAncestorValues) => {
    if (!ancestorId) {
      return unwrapResponse(api.POST("/external-ancestors", { body: { ...values, id } }));
    }
    // A private parent reads as null, so sending an unchanged null would remove it.
    const sireId = values.sireId === defaultValues.sireId ? undefined : values.sireId;
    const damId = values.damId === defaultValues.damId ? undefined : values.damId;
    const request = { params: { path: { id } }, body: { ...values, sireId, damId } };
    return unwrapResponse(api.PATCH("/external-ancestors/{id}", request));
  });

  async function saveValues(values: ExternalAncestorValues) {
    try {
      onSaved(await mutateAsync(values));
    } catch (error) {
      playHaptic("error");
      const field = error instanceof ApiError ? error.fieldErrors[0]?.field : undefined;
      const fieldName = FIELD_NAMES.find((name) => name === field);
      form.setError(fieldName ?? "root", { message: getErrorMessage(error) });
    }
  }

  const createLengthRule = (limit: number) => (text: string) =>
    countCharacters(text.trim()) <= limit || t("ui.tooLong", { limit });
  const rules = {
    name: {
      validate: {
        isPresent: (text: string) => text.trim() !== "" || t("lineage.external.nameRequired"),
        isShortEnough: createLengthRule(LIMITS.geckoNameMaxLength),
      },
    },
    breederName: { validate: createLengthRule(LIMITS.displayNameMaxLength) },
  };

  return { control: form.control, rules, save: form.handleSubmit(saveValues) };
}

export type ExternalAncestorForm = ReturnType<typeof useExternalAncestorForm>;
