import { normalizeSearchText } from "../../../text/search-text.ts";

const MAX_KEYWORD_LENGTH = 100;

/** Folds letter case, accents, full-width forms and punctuation: "Weight（g）*" becomes "weight g". */
export function toKeyword(text: string): string {
  if (text.length > MAX_KEYWORD_LENGTH) return text;
  return normalizeSearchText(text)
    .replace(/[^\p{L}\p{N}♂♀]+/gu, " ")
    .trim();
}

/** Indexes comma-separated spellings by keyword, in the order given. */
export function indexSpellings<Value extends string>(
  spellingsByValue: [Value, string][],
): Map<string, Value> {
  return new Map(
    spellingsByValue.flatMap(([value, spellings]) =>
      spellings.split(",").map((spelling): [string, Value] => [toKeyword(spelling), value]),
    ),
  );
}

const PLACEHOLDER_PUNCTUATION = /^[\s?？\-–—_./*]*$/;
const PLACEHOLDER_KEYWORD =
  /^(n a|na|none|null|nil|tbd|tba|not (known|sure|recorded|applicable)|unsure|no idea|(unknown|unk|unkown)( (sire|dam|male|female|father|mother|parents?|lineage))?|unbekannt|inconnue?|onbekend|desconocid[oa]|모름|미상|없음|不明)$/;

/** True for a blank cell, and for text that stands for one, such as "?", "n/a" and "Unknown". */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER_PUNCTUATION.test(text) || PLACEHOLDER_KEYWORD.test(toKeyword(text));
}
