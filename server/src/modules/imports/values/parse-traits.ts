import { LIMITS } from "../../../limits.ts";
import { findTrait, type TraitSelection } from "../../catalog/catalog.ts";
import { matchTraitPhrases, type TraitPhrase } from "../../catalog/match-traits.ts";
import { UNCERTAINTY_PATTERN } from "../../catalog/risk-genes.ts";

/** A quoted text, in which `""` is one quote, or a run up to the next list separator. */
const LIST_ITEM = /\s*"((?:[^"]|"")+)"\s*(?=[,;]|$)|([^,;/|+&\n、，]+)/g;
/** Like a word of uncertainty, these change the meaning of the next trait. */
const ZYGOSITY = /^(het|super)$/i;
const MAX_WORD_COUNT = LIMITS.traitMaxCount * 3;
const CONNECTIVE = /^(and|with|w|x)$/i;

/**
 * Splits a morph or traits cell into catalog ids and custom text. Quoted text stays whole.
 * Other text is matched longest phrase first, and each run of unknown words is one custom trait.
 * Returns undefined for more words than a valid selection has, because matching them is slow.
 */
export function parseTraitList(text: string): string[] | undefined {
  const items = [...text.matchAll(LIST_ITEM)];
  const words = items.flatMap(([, , item = ""]) => item.match(/[\p{L}\p{N}]+/gu) ?? []);
  if (words.length > MAX_WORD_COUNT) return undefined;
  return items.flatMap(([, quotedItem, item = ""]) =>
    quotedItem === undefined ? parseListItem(item.trim()) : [quotedItem.replaceAll('""', '"')],
  );
}

/** Takes the first catalog morph among `values` as the morph, and the others as traits. */
export function selectMorph(values: string[]): TraitSelection {
  const morph = values.find((value) => findTrait(value)?.isMorph) ?? values[0] ?? "";
  return { morph, traits: values.filter((value) => value !== morph) };
}

function parseListItem(item: string): string[] {
  if (item === "") return [];
  // A question mark states doubt, and matching would drop it with the other punctuation.
  if (item.includes("?")) return [item];
  const phrases = matchTraitPhrases(item);
  if (phrases.every(({ traitIds }) => traitIds.length === 0)) return [item];

  const values: string[] = [];
  let customWords: string[] = [];
  for (const phrase of phrases) {
    const previousWord = customWords.at(-1) ?? "";
    const isQualified = UNCERTAINTY_PATTERN.test(previousWord) || ZYGOSITY.test(previousWord);
    if (isQualified || isCustomWord(phrase)) customWords.push(phrase.text);
    if (isCustomWord(phrase)) continue;
    values.push(customWords.join(" "), ...(isQualified ? [] : phrase.traitIds));
    customWords = [];
  }
  return [...values, customWords.join(" ")].filter((value) => value !== "");
}

function isCustomWord({ text, traitIds }: TraitPhrase): boolean {
  return traitIds.length === 0 && !CONNECTIVE.test(text);
}
