import { View } from "react-native";

import { cardPadding, minTouchTarget, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";

import { FieldError } from "./field-error";
import { Text } from "./text";
import { TextInput, type TextInputProps } from "./text-input";

type TextFieldRowProps = TextInputProps & { label: string; error?: string | null };

/** A single-line field for a `ListSection`, with its label beside the input. */
export function TextFieldRow({ label, error, style, ...props }: TextFieldRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text aria-hidden>{label}</Text>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? undefined}
          variant={props.value ? "headline" : "body"}
          {...props}
          style={[styles.input, style]}
        />
      </View>
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  container: { paddingHorizontal: cardPadding },
  row: isLargeText
    ? { paddingVertical: spacing.sm }
    : { flexDirection: "row", alignItems: "center", gap: spacing.md },
  input: isLargeText
    ? { minHeight: minTouchTarget }
    : { flex: 1, minHeight: 50, textAlign: "right" },
  error: { paddingBottom: spacing.md },
}));
