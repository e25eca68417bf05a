import { StyleSheet, Text, TextInput, View } from "react-native";

import type { HighlightedTextInputProps } from "@/platform/view-types";

/** A textarea cannot style its text, so a transparent one lies over a styled copy. */
export function HighlightedTextInput({
  segments,
  highlightStyle,
  style,
  ...props
}: HighlightedTextInputProps) {
  const inputStyle = { color: "transparent", caretColor: props.cursorColor };

  return (
    <View style={styles.container}>
      <Text aria-hidden style={style}>
        {segments.map(({ text, isHighlighted }, index) => (
          <Text key={index} style={isHighlighted && highlightStyle}>
            {text}
          </Text>
        ))}
        {/* A zero-width space gives a final empty line its height. */}
        {"\u200B"}
      </Text>
      <TextInput {...props} style={[style, StyleSheet.absoluteFill, inputStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, flexDirection: "row" } });
