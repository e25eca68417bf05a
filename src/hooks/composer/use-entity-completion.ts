import { useState } from "react";
import type { TextInputSelectionChangeEvent } from "react-native";

import { completeEntity, findPartialEntity, tokenizeText } from "@/utils/rich-text";

/** Highlights the mentions, hashtags and URLs of a text input, and completes the one at its caret. */
export function useEntityCompletion(text: string, onChangeText: (text: string) => void) {
  const [caretIndex, setCaretIndex] = useState(Infinity);
  // A text that was loaded rather than typed gets no suggestions.
  const [typedText, setTypedText] = useState<string>();
  const entity =
    typedText === text ? findPartialEntity(text, Math.min(caretIndex, text.length)) : undefined;

  const inputProps = {
    value: text,
    segments: tokenizeText(text).map((token) => ({
      text: token.text,
      isHighlighted: token.type !== "text",
    })),
    onChangeText(nextText: string) {
      setTypedText(nextText);
      onChangeText(nextText);
    },
    onSelectionChange({ nativeEvent: { selection } }: TextInputSelectionChangeEvent) {
      setCaretIndex(selection.end);
    },
  };

  function completeWith(value: string) {
    if (entity) onChangeText(completeEntity(text, entity, value));
  }

  return { entity, completeWith, inputProps };
}
