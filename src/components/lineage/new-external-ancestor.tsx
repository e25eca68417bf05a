import { useEffect } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Button, ButtonRow } from "@/components/ui/button";
import { screenPadding, spacing } from "@/constants/theme";
import { useExternalAncestorForm } from "@/hooks/lineage/use-external-ancestor-form";
import { toExternalOption, type PickerOption } from "@/hooks/lineage/use-picker-options";
import { PARENT_SEXES, type ParentRole } from "@/utils/lineage/relatives";

import { ExternalAncestorFields } from "./external-ancestor-fields";

type NewExternalAncestorProps = {
  role: ParentRole;
  name: string;
  onSelect: (parent: PickerOption) => void;
  /** Reports whether a field holds unsaved text, and false on unmount. */
  onHasTextChange: (hasText: boolean) => void;
  onBack: () => void;
};

export function NewExternalAncestor(props: NewExternalAncestorProps) {
  const { role, name, onSelect, onHasTextChange, onBack } = props;
  const { t } = useTranslation();
  const values = { name, breederName: "", sex: PARENT_SEXES[role], sireId: null, damId: null };
  const form = useExternalAncestorForm(null, values);
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const texts = useWatch({ control, name: ["name", "breederName"] });
  const hasText = texts.some((text) => text.trim() !== "");

  useEffect(() => {
    onHasTextChange(hasText);
    return () => onHasTextChange(false);
  }, [hasText, onHasTextChange]);

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
      <ExternalAncestorFields form={form} />
      <ButtonRow>
        <Button variant="secondary" label={t("common.back")} onPress={onBack} />
        <Button
          label={t(`lineage.addParent.${role}`)}
          isLoading={isSubmitting}
          onPress={() => form.saveAncestor((ancestor) => onSelect(toExternalOption(ancestor)))}
        />
      </ButtonRow>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg, paddingHorizontal: screenPadding, paddingBottom: spacing.xl },
});
