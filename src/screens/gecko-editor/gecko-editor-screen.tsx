import { Stack } from "expo-router";
import { useState } from "react";
import { Controller, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { LIMITS } from "@/api/limits";
import { CollectionFallback } from "@/components/geckos/collection-fallback";
import { FormHeader } from "@/components/geckos/form-header";
import { ParentFields } from "@/components/lineage/parent-fields";
import { PhotoPickerStrip } from "@/components/photos/photo-picker-strip";
import { FormScreen } from "@/components/ui/screen";
import { TextField } from "@/components/ui/text-field";
import { useGeckoForm, type GeckoForm, type GeckoFormOptions } from "@/hooks/geckos/use-gecko-form";
import { useOwnGeckos } from "@/hooks/geckos/use-own-geckos";
import { useRejectedOperation } from "@/hooks/offline-queue/use-queue-items";
import { useLengthValidator } from "@/hooks/use-length-validator";
import type { OwnGecko } from "@/state/collection/own-gecko";

import { IdentityFields } from "./identity-fields";
import { ListingFields } from "./listing-fields";
import { SiblingParentNotices } from "./sibling-parent-notices";
import { TraitFields } from "./trait-fields";

function ParentSection({ form, geckoId }: { form: GeckoForm; geckoId?: string }) {
  const sire = useController({ control: form.control, name: "sireId" });
  const dam = useController({ control: form.control, name: "damId" });
  return (
    <ParentFields
      geckoId={geckoId}
      sireId={sire.field.value}
      damId={dam.field.value}
      errors={{ sire: sire.fieldState.error?.message, dam: dam.fieldState.error?.message }}
      onChange={(role, parentId) => (role === "sire" ? sire : dam).field.onChange(parentId)}
    />
  );
}

function GeckoEditor({ sibling, ...options }: GeckoFormOptions & { sibling?: OwnGecko }) {
  const { t } = useTranslation();
  const form = useGeckoForm(options);
  const createLengthValidator = useLengthValidator();
  const [isImportingPhotos, setIsImportingPhotos] = useState(false);

  return (
    <FormScreen>
      <FormHeader
        isSubmitting={form.isSubmitting}
        isDisabled={isImportingPhotos}
        onSave={form.save}
        rejectionReason={options.draft?.rejectionReason}
      />
      {sibling && <SiblingParentNotices form={form} sibling={sibling} />}
      <Controller
        control={form.control}
        name="photos"
        render={({ field, fieldState }) => (
          <PhotoPickerStrip
            hasCover
            draftKey={`gecko.${options.gecko?.id ?? "new"}`}
            size="compact"
            photos={field.value}
            onImportingChange={setIsImportingPhotos}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <IdentityFields form={form} />
      <TraitFields form={form} />
      <ParentSection form={form} geckoId={options.gecko?.id} />
      <ListingFields form={form} />
      <Controller
        control={form.control}
        name="notes"
        rules={{ validate: createLengthValidator(LIMITS.notesMaxLength) }}
        render={({ field, fieldState }) => (
          <TextField
            multiline
            ref={field.ref}
            label={t("geckos.fields.notes")}
            hint={t("geckos.editor.notesHint")}
            maxCharacters={LIMITS.notesMaxLength}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </FormScreen>
  );
}

type GeckoEditorScreenProps = {
  geckoId?: string;
  siblingOfId?: string;
  sireId?: string;
  damId?: string;
  draftId?: string;
};

export function GeckoEditorScreen(props: GeckoEditorScreenProps) {
  const { geckoId, siblingOfId, sireId, damId, draftId } = props;
  const { t } = useTranslation();
  const collection = useOwnGeckos();
  const [draft] = useState(useRejectedOperation(draftId, "createGecko", "updateGecko"));
  const gecko = collection.geckos.find(({ id }) => id === geckoId);
  const sibling = collection.geckos.find(({ id }) => id === siblingOfId);
  const clutch = sibling ?? ((sireId ?? damId) ? { sireId, damId } : undefined);
  const isRecordMissing = geckoId ? !gecko : Boolean(siblingOfId) && !sibling;
  // A new gecko's ID code continues the collection's series, unless that cannot be fetched.
  const isLoading = collection.isPending && !collection.isPaused && !collection.isFetched;

  return (
    <>
      <Stack.Screen
        options={{ title: t(geckoId ? "geckos.actions.edit" : "geckos.editor.newTitle") }}
      />
      {isRecordMissing || isLoading ? (
        <CollectionFallback collection={collection} />
      ) : (
        <GeckoEditor
          collection={collection.geckos}
          gecko={gecko}
          clutch={clutch}
          sibling={sibling}
          draft={draft}
        />
      )}
    </>
  );
}
