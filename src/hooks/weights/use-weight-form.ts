import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ApiError } from "@/api/api-error";
import { geckoKeys } from "@/api/query-keys/geckos";
import type { Schemas } from "@/api/types";
import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useConfirm } from "@/hooks/use-confirm";
import { useDiscardConfirmation } from "@/hooks/use-discard-confirmation";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useFormatters } from "@/hooks/use-formatters";
import { useSingleFlight } from "@/hooks/use-single-flight";
import type { Operation, OperationItem } from "@/state/offline-queue/operation";
import { showToast } from "@/state/toast";
import { getTodayDate } from "@/utils/calendar-date";
import { playHaptic } from "@/utils/haptics";
import { pickChangedFields } from "@/utils/pick-changed-fields";

import { useGramsParser } from "./use-grams-parser";

type WeightEntry = Schemas["WeightEntry"];
type WeightFormValues = { gramsText: string; date: string; note: string };

export type WeightFormOptions = {
  gecko: { id: string; name: string };
  entries: WeightEntry[];
  /** The entry to edit. Without it, the form logs a new one. */
  savedEntry?: WeightEntry;
  /** A refused save, whose content the form starts with. */
  draft?: OperationItem<"createWeight" | "updateWeight">;
};

export function useWeightForm({ gecko, entries, savedEntry, draft }: WeightFormOptions) {
  const { t } = useTranslation();
  const { queryClient } = useUserSession();
  const { formatGrams, formatDate, formatNumber } = useFormatters();
  const { enqueueOperation, enqueueAndWait, discardItem } = useOfflineQueue();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const readGrams = useGramsParser();
  const [entryId] = useState(() => savedEntry?.id ?? randomUUID());
  const initialEntry = draft?.operation.payload.entry ?? savedEntry;
  const { control, handleSubmit, setError } = useForm<WeightFormValues>({
    defaultValues: {
      gramsText: initialEntry ? formatNumber(initialEntry.grams, 1, 1) : "",
      date: initialEntry?.date ?? getTodayDate(),
      note: initialEntry?.note ?? "",
    },
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const { closeScreen } = useDiscardConfirmation(isDirty);
  const otherEntries = entries.filter(({ id }) => id !== entryId);
  const geckoName = gecko.name;

  function confirmReplacement({ grams, date }: WeightEntry) {
    return confirm({
      title: t("growth.form.replaceTitle", { grams: formatGrams(grams) }),
      message: t("growth.form.replaceMessage", { date: formatDate(date) }),
      confirmLabel: t("growth.form.replace"),
      isDestructive: true,
    });
  }

  function createOperation(entry: WeightEntry, replaceExisting: boolean): Operation {
    if (!savedEntry)
      return { type: "createWeight", payload: { geckoName, entry, replaceExisting } };
    const changes = { ...pickChangedFields(savedEntry, entry), replaceExisting };
    return { type: "updateWeight", payload: { geckoName, entry, changes } };
  }

  function showRefusal(error: ApiError) {
    playHaptic("error");
    // Another device may have logged that date, and the next save must be able to replace it.
    void queryClient.invalidateQueries({ queryKey: geckoKeys.collection });
    const message = getErrorMessage(error);
    if (error.fieldErrors[0]?.field === "date") setError("date", { message });
    else showToast(message, { tone: "error" });
  }

  async function submitValues({ gramsText, date, note }: WeightFormValues) {
    const { grams } = readGrams(gramsText);
    if (grams === undefined) return;
    const dateHolder = otherEntries.find((entry) => entry.date === date);
    if (dateHolder && !(await confirmReplacement(dateHolder))) return;

    const entry = { id: entryId, geckoId: gecko.id, date, grams, note: note.trim() || null };
    const outcome = await enqueueAndWait(createOperation(entry, dateHolder !== undefined));
    if (outcome.status === "rejected") return showRefusal(outcome.error);
    if (draft) discardItem(draft.id);
    playHaptic("success");
    closeScreen();
  }

  async function deleteEntry(entry: WeightEntry) {
    const values = { grams: formatGrams(entry.grams), date: formatDate(entry.date) };
    const isConfirmed = await confirm({
      title: t("growth.form.deleteTitle"),
      message: t("growth.form.deleteMessage", values),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    closeScreen();
    enqueueOperation({ type: "deleteWeight", payload: { geckoName, entry } });
  }

  const save = useSingleFlight(handleSubmit(submitValues));
  return { control, otherEntries, isSubmitting, save, deleteEntry };
}
