import { useState } from "react";
import type { TextInputProps } from "react-native";

import { completeEntity, findPartialEntity } from "@/utils/rich-text";

/** Tracks the mention or hashtag at the caret of a text input, and completes it. */
export function useEntityCompletion(text: string, onChangeText: (text: string) => void) {
  // Counted from the end, the position stays right while the user types at the caret.
  const [caretOffsetFromEnd, setCaretOffsetFromEnd] = useState(0);
  const entity = findPartialEntity(text, Math.max(0, text.length - caretOffsetFromEnd));

  const onSelectionChange: TextInputProps["onSelectionChange"] = ({ nativeEvent: { selection } }) =>
    setCaretOffsetFromEnd(Math.max(0, text.length - selection.end));

  function completeWith(value: string) {
    if (!entity) return;
    const completion = completeEntity(text, entity, value);
    onChangeText(completion.text);
    setCaretOffsetFromEnd(completion.text.length - completion.caretIndex);
  }

  return { entity, completeWith, inputProps: { value: text, onChangeText, onSelectionChange } };
}
