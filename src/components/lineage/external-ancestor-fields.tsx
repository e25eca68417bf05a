import type { ReactNode } from "react";
import { useController, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { ListSection } from "@/components/ui/section";
import { TextFieldRow } from "@/components/ui/text-field-row";
import type { ExternalAncestorForm } from "@/hooks/lineage/use-external-ancestor-form";

type ExternalAncestorFieldsProps = {
  form: ExternalAncestorForm;
  /** A further row of the same card. */
  children?: ReactNode;
};

export function ExternalAncestorFields({ form, children }: ExternalAncestorFieldsProps) {
  const { t } = useTranslation();
  const { control, rules } = form;
  const name = useController({ control, name: "name", rules: rules.name });
  const breederName = useController({ control, name: "breederName", rules: rules.breederName });
  const formError = useFormState({ control }).errors.root?.message;

  return (
    <>
      {formError ? <Notice tone="danger" message={formError} /> : null}
      <ListSection footer={t("lineage.external.explanation")}>
        <TextFieldRow
          label={t("geckos.fields.name")}
          placeholder={t("lineage.external.namePlaceholder")}
          autoCapitalize="words"
          value={name.field.value}
          error={name.fieldState.error?.message}
          onChangeText={name.field.onChange}
        />
        <TextFieldRow
          label={t("lineage.external.breeder")}
          placeholder={t("common.optional")}
          autoCapitalize="words"
          value={breederName.field.value}
          error={breederName.fieldState.error?.message}
          onChangeText={breederName.field.onChange}
        />
        {children}
      </ListSection>
    </>
  );
}
