import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { FieldError } from "@/components/ui/field-error";
import { Text } from "@/components/ui/text";
import { TextInput, type TextInputProps } from "@/components/ui/text-input";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import { createStyles } from "@/hooks/use-theme";
import { useGramsParser } from "@/hooks/weights/use-grams-parser";
import { getWeightChange, type Weighing, type WeightChange } from "@/utils/weights/growth";

function ChangeBadge({ change: { changeGrams, dropPercent } }: { change: WeightChange }) {
  const { formatSignedGrams, formatPercent } = useFormatters();
  const label = `${formatSignedGrams(changeGrams)} g`;
  if (dropPercent === null) {
    return <Badge tone={changeGrams > 0 ? "accent" : "neutral"} label={label} />;
  }
  const drop = formatPercent(-dropPercent / 100, 0);
  return <Badge tone="danger" icon="trendDown" label={`${label} · ${drop}`} />;
}

type GramsFieldProps = TextInputProps & { value: string; previous?: Weighing; error?: string };

/** The weight input, with the previous weight and the change as the keeper types. */
export function GramsField({ previous, error, ...props }: GramsFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatGrams, formatShortDate, formatNumber } = useFormatters();
  const { grams } = useGramsParser()(props.value);
  const change = previous && grams !== undefined && getWeightChange(previous.grams, grams);

  return (
    <Card style={error ? styles.invalid : null}>
      <View aria-live="polite" style={styles.header}>
        <Text aria-hidden variant="overline" color="textSecondary">
          {t("growth.form.grams")}
        </Text>
        {change ? <ChangeBadge change={change} /> : null}
      </View>
      <View style={styles.inputRow}>
        <TextInput
          aria-label={t("growth.form.grams")}
          accessibilityHint={error}
          variant="numericDisplay"
          inputMode="decimal"
          placeholder={formatNumber(0, 1, 1)}
          selectTextOnFocus
          {...props}
          style={styles.input}
        />
        <Text aria-hidden variant="numericTitle" color="textSecondary">
          g
        </Text>
      </View>

      <Text variant="caption" color="textSecondary">
        {previous
          ? t("growth.form.previous", {
              grams: formatGrams(previous.grams),
              date: formatShortDate(previous.date),
            })
          : t("growth.form.first")}
      </Text>
      <FieldError message={error} />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  invalid: { borderColor: colors.danger },
  inputRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  input: { flex: 1, minHeight: 52 },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
    minHeight: 24,
  },
}));
