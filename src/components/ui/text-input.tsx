import type { ComponentProps, ComponentRef } from "react";
import { TextInput as NativeTextInput, StyleSheet } from "react-native";

import type { TextVariant } from "@/constants/typography";
import { useTextStyle } from "@/hooks/use-text-style";
import { useTheme } from "@/hooks/use-theme";

export type TextInputHandle = ComponentRef<typeof NativeTextInput>;

// A native maxLength breaks Korean and Japanese input, so limits are counted and reported instead.
export type TextInputProps = Omit<ComponentProps<typeof NativeTextInput>, "maxLength"> & {
  variant?: TextVariant;
};

/** A themed input without a frame or label. */
export function TextInput({ variant = "body", style, ...props }: TextInputProps) {
  const { colors, colorScheme } = useTheme();
  const { style: fontStyle, maxFontSizeMultiplier } = useTextStyle(variant);

  return (
    <NativeTextInput
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      textAlignVertical={props.multiline ? "top" : "center"}
      {...props}
      style={[
        styles.input,
        // A line height shifts the text of a single-line input off centre on iOS.
        { ...fontStyle, lineHeight: props.multiline ? fontStyle.lineHeight : undefined },
        { color: colors.text },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: "solid", outlineWidth: 0 },
});
