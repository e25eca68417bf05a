import { LIMITS } from "@/api/limits";
import { countCharacters } from "@/utils/text";

/** The server refuses a query with more words. */
export const MAX_QUERY_WORD_COUNT = 12;

/** Returns the limit that `text` violates, or null. An empty `text` is valid and matches all. */
export function validateQuery(text: string): "tooShort" | "tooLong" | null {
  if (text === "") return null;
  const characterCount = countCharacters(text);
  if (characterCount < LIMITS.searchQueryMinLength) return "tooShort";
  const isTooLong =
    characterCount > LIMITS.searchQueryMaxLength ||
    text.split(/[\s,]+/).length > MAX_QUERY_WORD_COUNT;
  return isTooLong ? "tooLong" : null;
}
