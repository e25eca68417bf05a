import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { LegalPageRow } from "@/components/legal-page-row";
import { ListSection } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import type { ProfileFormValues } from "@/hooks/profile/profile-form-values";

export function TermsField({ control }: { control: Control<ProfileFormValues> }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: "hasAcceptedTerms",
    rules: { required: t("profileForm.termsRequired") },
  });

  return (
    <ListSection>
      <LegalPageRow page="terms" />
      <LegalPageRow page="rules" />
      <SwitchRow
        title={t("profileForm.acceptTerms")}
        value={field.value}
        error={fieldState.error?.message}
        onValueChange={field.onChange}
      />
    </ListSection>
  );
}
