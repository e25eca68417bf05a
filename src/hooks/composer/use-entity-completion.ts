import { useState } from "react";
import type { TextInputProps } from "react-native";

import { completeEntity, findPartialEntity } from "@/utils/rich-text";

/** Tracks the mention or hashtag being typed at the caret of a text input, and completes it. */
export function useEntityCompletion(text: string, onChangeText: (text: string) => void) {
  // Counted from the end, the position stays right while the user types at the caret.
  const [caretOffsetFromEnd, setCaretOffsetFromEnd] = useState(0);
  // A text that was loaded rather than typed gets no suggestions.
  const [typedText, setTypedText] = useState<string>();
  const caretIndex = Math.max(0, text.length - caretOffsetFromEnd);
  const entity = typedText === text ? findPartialEntity(text, caretIndex) : undefined;

  const inputProps = {
    value: text,
    onChangeText(nextText) {
      setTypedText(nextText);
      onChangeText(nextText);
    },
    onSelectionChange({ nativeEvent: { selection } }) {
      setCaretOffsetFromEnd(Math.max(0, text.length - selection.end));
    },
  } satisfies TextInputProps;

  function completeWith(value: string) {
    if (!entity) return;
    const completion = completeEntity(text, entity, value);
    onChangeText(completion.text);
    setCaretOffsetFromEnd(completion.text.length - completion.caretIndex);
  }

  return { entity, completeWith, inputProps };
}
