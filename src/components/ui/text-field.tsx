import { useState, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { cardPadding, radii, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";
import { countCharacters } from "@/utils/text";

import { CharacterCounter } from "./character-counter";
import { FieldError } from "./field-error";
import { Text } from "./text";
import { TextInput, type TextInputProps } from "./text-input";

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  /** Shows a counter. The form validates the limit; the text is never truncated. */
  maxCharacters?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
};

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  maxCharacters,
  leading,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, containerStyle]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="overline" color="textSecondary" style={styles.inset}>
          {label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focused, error ? styles.invalid : null]}>
        <View style={styles.inputRow}>
          {leading}
          <TextInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            {...props}
            style={[styles.input, props.multiline && styles.multilineInput, style]}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
          />
          {trailing}
        </View>
        {maxCharacters !== undefined && (
          <CharacterCounter
            count={countCharacters(props.value ?? "")}
            limit={maxCharacters}
            style={styles.counter}
          />
        )}
      </View>
      <FieldError message={error} style={styles.inset} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary" style={styles.inset}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
  frame: {
    paddingHorizontal: cardPadding,
    borderRadius: radii.medium,
    borderCurve: "continuous",
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  inputRow: { flexDirection: "row", alignItems: "center", gap: 6 },
  input: { flex: 1, minHeight: 48, paddingTop: spacing.md, paddingBottom: spacing.md },
  multilineInput: { minHeight: 96 },
  counter: { paddingBottom: 10 },
}));
