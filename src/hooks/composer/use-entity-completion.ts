import { useState } from "react";
import type { TextInputProps } from "react-native";

import { completeEntity, findPartialEntity } from "@/utils/rich-text";

/** Tracks the mention or hashtag being typed at the caret of a text input, and completes it. */
export function useEntityCompletion(text: string, onChangeText: (text: string) => void) {
  const [caretIndex, setCaretIndex] = useState(Infinity);
  // A text that was loaded rather than typed gets no suggestions.
  const [typedText, setTypedText] = useState<string>();
  const entity =
    typedText === text ? findPartialEntity(text, Math.min(caretIndex, text.length)) : undefined;

  const inputProps = {
    value: text,
    onChangeText(nextText) {
      setTypedText(nextText);
      onChangeText(nextText);
    },
    onSelectionChange({ nativeEvent: { selection } }) {
      setCaretIndex(selection.end);
    },
  } satisfies TextInputProps;

  function completeWith(value: string) {
    if (entity) onChangeText(completeEntity(text, entity, value));
  }

  return { entity, completeWith, inputProps };
}
