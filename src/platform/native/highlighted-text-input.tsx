import { Text, TextInput } from "react-native";

import type { HighlightedTextInputProps } from "../view-types";

/** A native input takes styled text as children, and Android refuses `value` beside them. */
export function HighlightedTextInput({
  segments,
  highlightStyle,
  value,
  ...props
}: HighlightedTextInputProps) {
  return (
    <TextInput {...props}>
      <Text>
        {segments.map(({ text, isHighlighted }, index) => (
          <Text key={index} style={isHighlighted && highlightStyle}>
            {text}
          </Text>
        ))}
      </Text>
    </TextInput>
  );
}
