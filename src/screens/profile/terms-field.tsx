import { useImperativeHandle } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { LegalPageRow } from "@/components/legal-page-row";
import { ListSection } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import type { ProfileFormValues } from "@/hooks/profile/profile-form-values";

type TermsFieldProps = {
  control: Control<ProfileFormValues>;
  /** Called on submit when this is the first invalid field. */
  onFocusRequest: () => void;
};

export function TermsField({ control, onFocusRequest }: TermsFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: "hasAcceptedTerms",
    rules: { required: true },
  });
  useImperativeHandle(field.ref, () => ({ focus: onFocusRequest }));

  return (
    <ListSection>
      <LegalPageRow page="terms" />
      <LegalPageRow page="rules" />
      <SwitchRow
        title={t("profileForm.acceptTerms")}
        value={field.value}
        error={fieldState.error && t("profileForm.termsRequired")}
        onValueChange={field.onChange}
      />
    </ListSection>
  );
}
