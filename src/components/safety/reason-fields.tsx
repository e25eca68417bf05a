import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LIMITS } from "@/api/limits";
import { FieldError } from "@/components/ui/field-error";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/section";
import { TextField } from "@/components/ui/text-field";
import { reportReasons } from "@/constants/safety";
import { spacing } from "@/constants/theme";
import type { ReasonForm } from "@/hooks/safety/use-reason-form";

type ReasonFieldsProps = {
  form: ReasonForm;
  reasonLabel: string;
  textLabel: string;
  hasDescriptions?: boolean;
};

export function ReasonFields({ form, reasonLabel, textLabel, hasDescriptions }: ReasonFieldsProps) {
  const { t } = useTranslation();
  const { reason, text } = form;
  return (
    <>
      <View role="radiogroup" aria-label={reasonLabel} style={styles.reasons}>
        {/* Above the list, which can be taller than the screen. */}
        <FieldError message={reason.fieldState.error?.message} />
        <ListSection title={reasonLabel}>
          {reportReasons.map((option) => (
            <ListRow
              key={option}
              title={t(`safety.reasons.${option}`)}
              subtitle={hasDescriptions ? t(`safety.reasonDescriptions.${option}`) : undefined}
              isSelected={reason.field.value === option}
              onPress={() => reason.field.onChange(option)}
            />
          ))}
        </ListSection>
      </View>
      <TextField
        multiline
        label={textLabel}
        value={text.field.value}
        onChangeText={text.field.onChange}
        maxCharacters={LIMITS.reportDetailMaxLength}
        error={text.fieldState.error?.message}
      />
    </>
  );
}

const styles = StyleSheet.create({ reasons: { gap: spacing.sm } });
