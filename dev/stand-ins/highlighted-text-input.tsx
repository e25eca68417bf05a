import { useState } from "react";
import { StyleSheet, Text, TextInput, View } from "react-native";

import type { HighlightedTextInputProps } from "@/platform/view-types";

/** A textarea cannot style its text, so a transparent one lies over a styled copy. */
export function HighlightedTextInput({
  segments,
  highlightStyle,
  style,
  ...props
}: HighlightedTextInputProps) {
  const [isOverflowing, setIsOverflowing] = useState(false);
  const { maxHeight } = StyleSheet.flatten(style) ?? {};
  // The copy cannot follow a textarea that scrolls, which then shows its own, plain text.
  const overlayStyle = !isOverflowing && {
    color: "transparent",
    backgroundColor: "transparent",
    caretColor: props.cursorColor,
  };

  return (
    <View style={styles.container}>
      <Text
        aria-hidden
        style={[style, styles.copy]}
        onLayout={({ nativeEvent }) => setIsOverflowing(nativeEvent.layout.height === maxHeight)}
      >
        {segments.map(({ text, isHighlighted }, index) => (
          <Text key={index} style={isHighlighted && highlightStyle}>
            {text}
          </Text>
        ))}
        {/* A zero-width space gives a final empty line its height. */}
        {"\u200B"}
      </Text>
      <TextInput {...props} style={[style, StyleSheet.absoluteFill, overlayStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: "row" },
  copy: { overflow: "hidden" },
});
