import { catalog, getTraitSearchTerms } from "../catalog/catalog.ts";
import { findTraitIds, matchTraitPhrases, toPhraseKey } from "../catalog/match-traits.ts";

/**
 * One required part of a query. A gecko matches when its own text contains `text`, or when it has
 * a value from each of `traitGroups`. A term that names no trait has no group.
 */
export type SearchTerm = { text: string; traitGroups: string[][] };

const MIN_PREFIX_LENGTH = 3;
const PLAIN_WORD_PATTERN = /^[\p{L}\p{M}\p{N}]+$/u;
const HYPHENATED_WORD_PATTERN = /^[\p{L}\p{M}]+(-[\p{L}\p{M}]+)+$/u;

const traitPrefixKeys = catalog.traits.map(({ id }) => ({
  id,
  keys: getTraitSearchTerms(id)
    .flatMap((term) => [term, ...term.split(" ")])
    .map(toPhraseKey),
}));

/** "harlequin" includes Extreme Harlequin. A het carrier does not show the trait, so it stays out. */
function listTraitVariants(traitId: string): string[] {
  const variantIds = catalog.traits
    .map(({ id }) => id)
    .filter((id) => id.endsWith(`-${traitId}`) && !id.startsWith("het-"));
  return [traitId, ...variantIds];
}

/** Resolves a `morph` or `traits` filter value: an id, an alias, a combination or custom text. */
export function getTraitGroups(value: string): string[][] {
  const traitIds = findTraitIds(value);
  return traitIds.length > 0 ? traitIds.map(listTraitVariants) : [[value]];
}

/** An unfinished word such as "harl" stands for every trait with a word that starts with it. */
function getPrefixGroups(word: string): string[][] {
  const prefix = toPhraseKey(word);
  const traitIds = traitPrefixKeys
    .filter(({ keys }) => keys.some((key) => key.startsWith(prefix)))
    .map(({ id }) => id);
  return traitIds.length > 0 ? [traitIds] : [];
}

function isWord(token: string): boolean {
  if (PLAIN_WORD_PATTERN.test(token)) return true;
  return HYPHENATED_WORD_PATTERN.test(token) && findTraitIds(token).length > 0;
}

export function splitQuery(query: string): string[] {
  return query
    .normalize("NFKC")
    .split(/[\s,]+/)
    .filter((token) => token !== "");
}

/** Splits a query into terms. A token with punctuation, such as an ID code, stays literal. */
export function parseSearchTerms(query: string): SearchTerm[] {
  const tokens = splitQuery(query);
  const wordTerms = matchTraitPhrases(tokens.filter(isWord).join(" ")).map(
    ({ text, traitIds }, index) => {
      if (traitIds.length > 0) return { text, traitGroups: traitIds.map(listTraitVariants) };
      // A short first word would stand for too many traits; after "lilly", "w" only narrows.
      const isPrefix = index > 0 || text.length >= MIN_PREFIX_LENGTH;
      return { text, traitGroups: isPrefix ? getPrefixGroups(text) : [] };
    },
  );
  const literalTerms = tokens
    .filter((token) => !isWord(token))
    .map((token) => ({ text: token.replace(/^@(?=.)/, ""), traitGroups: [] }));
  return [...wordTerms, ...literalTerms];
}
