import { Stack } from "expo-router";
import { useState } from "react";
import { Controller, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { LIMITS } from "@/api/limits";
import { CollectionFallback } from "@/components/geckos/collection-fallback";
import { DateRow } from "@/components/geckos/date-row";
import { FormHeader } from "@/components/geckos/form-header";
import { GeckoRow } from "@/components/geckos/gecko-row";
import { Button } from "@/components/ui/button";
import { FormScreen } from "@/components/ui/screen";
import { ListSection } from "@/components/ui/section";
import { TextFieldRow } from "@/components/ui/text-field-row";
import { useOwnGeckos } from "@/hooks/geckos/use-own-geckos";
import { useRejectedOperation } from "@/hooks/offline-queue/use-queue-items";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useLengthValidator } from "@/hooks/use-length-validator";
import { useGramsParser } from "@/hooks/weights/use-grams-parser";
import { useOwnWeights } from "@/hooks/weights/use-own-weights";
import { useWeightForm } from "@/hooks/weights/use-weight-form";
import type { OwnGecko } from "@/state/collection/own-gecko";
import { findPreviousEntry } from "@/utils/weights/growth";

import { GramsField } from "./grams-field";

type WeightFormProps = { gecko: OwnGecko; entryId?: string; draftId?: string };

function WeightForm({ gecko, entryId, draftId }: WeightFormProps) {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const createLengthValidator = useLengthValidator();
  const readGrams = useGramsParser();
  const entries = useOwnWeights(gecko.id);
  const [draft] = useState(useRejectedOperation(draftId, "createWeight", "updateWeight"));
  const editedId = entryId ?? draft?.operation.payload.entry.id;
  const [savedEntry] = useState(entries.find(({ id }) => id === editedId));
  const form = useWeightForm({ gecko, entries, savedEntry, draft });
  const date = useWatch({ control: form.control, name: "date" });

  return (
    <FormScreen>
      <Stack.Screen options={{ title: t(savedEntry ? "growth.edit" : "growth.log") }} />
      <FormHeader
        isSubmitting={form.isSubmitting}
        onSave={form.save}
        rejectionReason={draft?.rejectionReason}
      />
      <GeckoRow gecko={gecko} style={styles.gecko} />
      <Controller
        control={form.control}
        name="gramsText"
        rules={{ validate: (text) => readGrams(text).errorMessage ?? true }}
        render={({ field, fieldState }) => (
          <GramsField
            ref={field.ref}
            autoFocus={!savedEntry}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={form.save}
            previous={findPreviousEntry(form.otherEntries, date)}
            error={fieldState.error?.message}
          />
        )}
      />
      <ListSection footer={t("geckos.editor.notesHint")}>
        <Controller
          control={form.control}
          name="date"
          render={({ field, fieldState }) => (
            <DateRow
              label={t("growth.form.date")}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <Controller
          control={form.control}
          name="note"
          rules={{ validate: createLengthValidator(LIMITS.weightNoteMaxLength) }}
          render={({ field, fieldState }) => (
            <TextFieldRow
              ref={field.ref}
              label={t("growth.form.note")}
              placeholder={t("common.optional")}
              variant="body"
              enterKeyHint="done"
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </ListSection>
      {savedEntry && !isReadOnly && (
        <Button
          variant="danger"
          icon="delete"
          label={t("growth.delete")}
          onPress={() => form.deleteEntry(savedEntry)}
        />
      )}
    </FormScreen>
  );
}

type WeightScreenProps = Omit<WeightFormProps, "gecko"> & { geckoId: string };

export function WeightScreen({ geckoId, ...props }: WeightScreenProps) {
  const collection = useOwnGeckos();
  const gecko = collection.geckos.find(({ id }) => id === geckoId);
  if (!gecko) return <CollectionFallback collection={collection} />;
  return <WeightForm gecko={gecko} {...props} />;
}

const styles = StyleSheet.create({
  gecko: { paddingHorizontal: 0, paddingVertical: 0 },
});
