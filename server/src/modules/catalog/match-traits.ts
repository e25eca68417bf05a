import { catalog, getTraitSearchTerms } from "./catalog.ts";

/** A run of words from free text. `traitIds` is empty for a word that is not in the catalog. */
export type TraitPhrase = { text: string; traitIds: string[] };

const MAX_PHRASE_WORD_COUNT = 4;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+%?/gu;
export const UNSPACED_SCRIPT_PATTERN = /^[\p{scx=Hangul}\p{scx=Katakana}\p{scx=Hiragana}]+$/u;

/** Folds case, width, Latin accents, spaces and punctuation: "Lilly-Weiß" equals "lilly weiß". */
export function toPhraseKey(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .normalize("NFC")
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, "");
}

const traitIdsByKey = new Map<string, string[]>();
for (const trait of catalog.traits) {
  for (const term of [trait.id, ...getTraitSearchTerms(trait.id)]) {
    traitIdsByKey.set(toPhraseKey(term), [trait.id]);
  }
}
for (const { name, korean, aliases, traitIds } of catalog.combinations) {
  for (const term of [name, korean.name, ...aliases]) {
    traitIdsByKey.set(toPhraseKey(term), traitIds);
  }
}

/** Resolves one whole id, name, alias or combination name; returns `[]` for any other text. */
export function findTraitIds(text: string): string[] {
  return traitIdsByKey.get(toPhraseKey(text)) ?? [];
}

/** Splits a Korean or Japanese compound such as "레드릴리"; returns null unless all of it matches. */
function splitCompoundWord(word: string): TraitPhrase[] | null {
  const phrases: TraitPhrase[] = [];
  let start = 0;
  while (start < word.length) {
    let end = Math.min(word.length, start + 16);
    while (end > start && findTraitIds(word.slice(start, end)).length === 0) end -= 1;
    if (end === start) return null;
    const text = word.slice(start, end);
    phrases.push({ text, traitIds: findTraitIds(text) });
    start = end;
  }
  return phrases;
}

function countLongestMatchWords(words: string[], start: number): number {
  for (let count = Math.min(MAX_PHRASE_WORD_COUNT, words.length - start); count > 0; count -= 1) {
    if (findTraitIds(words.slice(start, start + count).join(" ")).length > 0) return count;
  }
  return 0;
}

/**
 * Splits free text into catalog phrases and unmatched words, in input order. The longest phrase
 * wins, so "red spot" is one trait and "red lilly" is two. Punctuation is dropped.
 */
export function matchTraitPhrases(text: string): TraitPhrase[] {
  const words = text.normalize("NFKC").match(WORD_PATTERN) ?? [];
  const phrases: TraitPhrase[] = [];
  let index = 0;
  while (index < words.length) {
    const wordCount = Math.max(countLongestMatchWords(words, index), 1);
    const phraseText = words.slice(index, index + wordCount).join(" ");
    const traitIds = findTraitIds(phraseText);
    const isCompound = traitIds.length === 0 && UNSPACED_SCRIPT_PATTERN.test(phraseText);
    const compoundPhrases = isCompound ? splitCompoundWord(phraseText) : null;
    phrases.push(...(compoundPhrases ?? [{ text: phraseText, traitIds }]));
    index += wordCount;
  }
  return phrases;
}
