import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useState } from "react";
import { useForm, useFormState, useWatch, type FieldErrors } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ApiError } from "@/api/api-error";
import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import { useCurrentUser } from "@/hooks/session/use-current-user";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useDiscardConfirmation } from "@/hooks/use-discard-confirmation";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useSingleFlight } from "@/hooks/use-single-flight";
import type { GeckoFields, OwnGecko } from "@/state/collection/own-gecko";
import type { Operation, OperationItem } from "@/state/offline-queue/operation";
import { hideToast, showToast } from "@/state/toast";
import { getTodayDate } from "@/utils/calendar-date";
import { generateIdCode } from "@/utils/geckos/id-code";
import { playHaptic } from "@/utils/haptics";
import { pickChangedFields } from "@/utils/pick-changed-fields";

import {
  createNewGeckoFields,
  findErrorField,
  rememberVisibility,
  toGeckoFields,
  trimGeckoFields,
  type Clutch,
} from "./gecko-form-values";

export type GeckoFormOptions = {
  collection: OwnGecko[];
  /** The gecko to edit. Without it, the form creates one. */
  gecko?: OwnGecko;
  clutch?: Clutch;
  /** A refused save, whose content the form starts with. */
  draft?: OperationItem<"createGecko" | "updateGecko">;
};

export type GeckoForm = ReturnType<typeof useGeckoForm>;

function getDraftFields(draft: GeckoFormOptions["draft"]): Partial<GeckoFields> {
  if (!draft) return {};
  const { type, payload } = draft.operation;
  return type === "createGecko" ? payload.fields : payload.changes;
}

export function useGeckoForm({ collection, gecko, clutch, draft }: GeckoFormOptions) {
  const { t } = useTranslation();
  const { storage } = useUserSession();
  const { handle } = useCurrentUser();
  const { enqueueAndWait, discardItem } = useOfflineQueue();
  const getErrorMessage = useErrorMessage();
  const [geckoId] = useState(() => gecko?.id ?? draft?.operation.payload.geckoId ?? randomUUID());
  const otherGeckos = collection.filter(({ id }) => id !== geckoId);

  function suggestIdCode(hatchDate: string | null) {
    const year = Number((hatchDate ?? getTodayDate()).slice(0, 4));
    const takenCodes = otherGeckos.map(({ idCode }) => idCode);
    return generateIdCode(handle, year, takenCodes);
  }

  // Fixed when the form opens, so that a change from another device is not sent back as an edit.
  const [initialFields, setInitialFields] = useState(() => {
    if (gecko) return toGeckoFields(gecko);
    const fields = createNewGeckoFields(storage, clutch);
    return { ...fields, idCode: suggestIdCode(fields.hatchDate) };
  });
  const [generatedIdCode, setGeneratedIdCode] = useState(gecko ? null : initialFields.idCode);
  const form = useForm<GeckoFields>({
    defaultValues: { ...initialFields, ...getDraftFields(draft) },
  });
  const { control, getValues, setValue, setError, handleSubmit } = form;
  const { isSubmitting } = useFormState({ control });
  // `compute` does not rerun when `initialFields` changes, so the parents are compared on render.
  const { sireId, damId, hasOtherChanges } = useWatch({
    control,
    compute: ({ sireId, damId, ...otherFields }) => {
      const changes = pickChangedFields(initialFields, { ...initialFields, ...otherFields });
      return { sireId, damId, hasOtherChanges: Object.keys(changes).length > 0 };
    },
  });
  const hasChanges =
    hasOtherChanges || sireId !== initialFields.sireId || damId !== initialFields.damId;
  const { closeScreen } = useDiscardConfirmation(hasChanges);

  /** A generated ID code follows the hatch year until the keeper edits it. */
  function setHatchDate(hatchDate: string | null) {
    setValue("hatchDate", hatchDate, { shouldValidate: true });
    if (getValues("idCode") !== generatedIdCode) return;
    const idCode = suggestIdCode(hatchDate);
    setGeneratedIdCode(idCode);
    setValue("idCode", idCode);
  }

  /** Corrects a prefilled parent without counting it as an edit. The keeper's own choice stays. */
  function setInitialParent(field: "sireId" | "damId", parentId: string | null) {
    if (getValues(field) === initialFields[field]) {
      setValue(field, parentId, { shouldValidate: true });
    }
    setInitialFields((fields) => ({ ...fields, [field]: parentId }));
  }

  function validateIdCode(text: string) {
    const idCode = text.trim();
    if (idCode === "") return t("geckos.editor.idCodeRequired");
    const holder = otherGeckos.find((other) => other.idCode.toLowerCase() === idCode.toLowerCase());
    if (!holder || idCode === generatedIdCode) return true;
    return t("errors.id_code_taken", { name: holder.name, idCode });
  }

  function createOperation(fields: GeckoFields): Operation {
    if (gecko) {
      const changes = pickChangedFields(initialFields, fields);
      return { type: "updateGecko", payload: { geckoId, name: fields.name, changes } };
    }
    const isIdCodeGenerated = fields.idCode === generatedIdCode;
    return { type: "createGecko", payload: { geckoId, fields, isIdCodeGenerated } };
  }

  /** A text field scrolls into view when it takes the focus; any other may be off screen. */
  function reportInvalidFields(errors: FieldErrors<GeckoFields>) {
    playHaptic("error");
    if (errors.name ?? errors.idCode ?? errors.notes) return;
    showToast(t("geckos.editor.checkFields"), { tone: "error" });
  }

  function showRefusal(error: ApiError) {
    const field = findErrorField(error.fieldErrors[0]?.field);
    if (!field) return showToast(getErrorMessage(error), { tone: "error" });
    setError(field, { message: getErrorMessage(error) }, { shouldFocus: true });
    reportInvalidFields({ [field]: { type: "server" } });
  }

  /** The form returns to a relative's screen, which does not show the new gecko. */
  function announceAddition(name: string) {
    showToast(t("geckos.editor.added", { name }), {
      tone: "success",
      action: { label: t("geckos.actions.view"), onPress: () => router.push(`/geckos/${geckoId}`) },
    });
  }

  async function submitFields(values: GeckoFields) {
    if (gecko && !hasChanges) return closeScreen();
    const fields = trimGeckoFields(values);
    const outcome = await enqueueAndWait(createOperation(fields));
    if (outcome.status === "rejected") return showRefusal(outcome.error);
    if (draft) discardItem(draft.id);
    if (!gecko || fields.visibility !== initialFields.visibility) {
      rememberVisibility(storage, fields.visibility);
    }
    hideToast();
    playHaptic("success");
    closeScreen();
    if (clutch) announceAddition(fields.name);
  }

  const save = useSingleFlight(handleSubmit(submitFields, reportInvalidFields));
  return {
    control,
    getValues,
    setValue,
    setHatchDate,
    setInitialParent,
    validateIdCode,
    isSubmitting,
    save,
  };
}
