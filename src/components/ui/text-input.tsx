import type { ComponentProps, ComponentRef } from "react";
import { TextInput as NativeTextInput, Platform, StyleSheet } from "react-native";

import type { TextVariant } from "@/constants/typography";
import { useTextStyle } from "@/hooks/use-text-style";
import { useTheme } from "@/hooks/use-theme";
import { usePlatformServices } from "@/platform/platform-context";
import type { HighlightedTextInputProps } from "@/platform/view-types";

export type TextInputHandle = ComponentRef<typeof NativeTextInput>;

// A native maxLength breaks Korean and Japanese input, so limits are counted and reported instead.
export type TextInputProps = Omit<ComponentProps<typeof NativeTextInput>, "maxLength"> & {
  variant?: TextVariant;
  /** Splits a multiline `value` into parts, and shows the highlighted ones in the accent colour. */
  segments?: HighlightedTextInputProps["segments"];
};

function SegmentedInput({ segments = [], ...props }: TextInputProps) {
  const { HighlightedTextInput } = usePlatformServices();
  const highlightStyle = { color: useTheme().colors.accent };
  return <HighlightedTextInput {...props} segments={segments} highlightStyle={highlightStyle} />;
}

/** A themed input without a frame or label. */
export function TextInput({ variant = "body", style, ...props }: TextInputProps) {
  const { colors, colorScheme } = useTheme();
  const { style: fontStyle, maxFontSizeMultiplier } = useTextStyle(variant);
  const Input = props.segments ? SegmentedInput : NativeTextInput;

  return (
    <Input
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      // iOS tints the caret with it; Android would paint it opaque behind the selected text.
      selectionColor={Platform.OS === "ios" ? colors.accent : undefined}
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
