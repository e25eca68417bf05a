import { Stack } from "expo-router/stack";
import { useController, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { unwrapResponse } from "@/api/client";
import type { Schemas } from "@/api/types";
import { ExternalAncestorFields } from "@/components/lineage/external-ancestor-fields";
import { ParentFields } from "@/components/lineage/parent-fields";
import { Button } from "@/components/ui/button";
import { NotFoundState } from "@/components/ui/error-state";
import { FieldError } from "@/components/ui/field-error";
import { HeaderAction } from "@/components/ui/header-buttons";
import { QueryState } from "@/components/ui/query-state";
import { ReadOnlyNotice } from "@/components/ui/read-only-notice";
import { FormScreen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SkeletonRows } from "@/components/ui/skeleton";
import { spacing } from "@/constants/theme";
import { useExternalAncestorForm } from "@/hooks/lineage/use-external-ancestor-form";
import { useLineageAction } from "@/hooks/lineage/use-lineage-mutation";
import { useExternalAncestors } from "@/hooks/lineage/use-lineage-queries";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useConfirm } from "@/hooks/use-confirm";
import { useDiscardConfirmation } from "@/hooks/use-discard-confirmation";

type Ancestor = Schemas["ExternalAncestor"];

function DeleteButton({
  ancestor: { id, name },
  onDeleted,
}: {
  ancestor: Ancestor;
  onDeleted: () => void;
}) {
  const { t } = useTranslation();
  const { api } = useUserSession();
  const confirm = useConfirm();
  const { runAction, isPending } = useLineageAction();

  async function deleteAncestor() {
    const isConfirmed = await confirm({
      title: t("lineage.external.deleteTitle", { name }),
      message: t("lineage.external.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isDeleted = await runAction({
      send: () =>
        unwrapResponse(api.DELETE("/external-ancestors/{id}", { params: { path: { id } } })),
      successMessage: t("lineage.external.deleted"),
    });
    if (isDeleted) onDeleted();
  }

  return (
    <Button
      variant="danger"
      label={t("lineage.external.delete")}
      isLoading={isPending}
      onPress={() => void deleteAncestor()}
    />
  );
}

function ExternalAncestorEditor({ ancestor }: { ancestor: Ancestor }) {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const form = useExternalAncestorForm(ancestor.id, {
    ...ancestor,
    breederName: ancestor.breederName ?? "",
    sex: ancestor.sex === "female" ? "female" : "male",
  });
  const { control } = form;
  const { isDirty, isSubmitting } = useFormState({ control });
  const { closeScreen } = useDiscardConfirmation(isDirty);
  const sex = useController({ control, name: "sex" });
  const sire = useController({ control, name: "sireId" });
  const dam = useController({ control, name: "damId" });

  return (
    <FormScreen>
      <Stack.Screen
        options={{
          headerRight: () => (
            <HeaderAction
              label={t("common.save")}
              isLoading={isSubmitting}
              isDisabled={isReadOnly}
              onPress={() => form.saveAncestor(closeScreen)}
            />
          ),
        }}
      />
      <ReadOnlyNotice />
      <ExternalAncestorFields form={form}>
        <View style={styles.sexRow}>
          <SegmentedControl
            label={t("geckos.fields.sex")}
            options={(["male", "female"] as const).map((value) => ({
              value,
              label: t(`geckos.sexes.${value}`),
            }))}
            value={sex.field.value}
            onChange={sex.field.onChange}
          />
          <FieldError message={sex.fieldState.error?.message} />
        </View>
      </ExternalAncestorFields>
      <ParentFields
        geckoId={ancestor.id}
        sireId={sire.field.value}
        damId={dam.field.value}
        errors={{ sire: sire.fieldState.error?.message, dam: dam.fieldState.error?.message }}
        onChange={(role, parentId) => (role === "sire" ? sire : dam).field.onChange(parentId)}
      />
      {!isReadOnly && <DeleteButton ancestor={ancestor} onDeleted={closeScreen} />}
    </FormScreen>
  );
}

export function ExternalAncestorScreen({ ancestorId }: { ancestorId: string }) {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t("lineage.external.title") }} />
      <QueryState query={useExternalAncestors()} skeleton={<SkeletonRows count={3} />}>
        {({ items }) => {
          const ancestor = items.find(({ id }) => id === ancestorId);
          return ancestor ? <ExternalAncestorEditor ancestor={ancestor} /> : <NotFoundState />;
        }}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({ sexRow: { gap: spacing.sm, padding: spacing.sm } });
