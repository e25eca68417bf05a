import { extractCountry } from "./extract-country";
import type { DiscoverFilters } from "./filters";

const KILOMETERS_PER_MILE = 1.609;
const MIN_DISTANCE_KM = 10;
const MAX_DISTANCE_KM = 20_000;
const NEAR_ME_DISTANCE_KM = 100;

function createPhrasePattern(alternatives: string): RegExp {
  return new RegExp(`(?:^|\\s)(?:${alternatives})(?=[\\s,]|$),?`, "i");
}

// Keepers write sexes as males.females.unsexed, so "0.1" is one female.
const KEYWORD_FILTERS: [RegExp, DiscoverFilters][] = [
  [createPhrasePattern("females?|0\\.1(?:\\.0)?|♀|암컷|メス"), { sex: "female" }],
  [createPhrasePattern("males?|1\\.0(?:\\.0)?|♂|수컷|オス"), { sex: "male" }],
  [createPhrasePattern("unsexed|0\\.0\\.1|미구분"), { sex: "unsexed" }],
  [
    createPhrasePattern("(?:listed |available )?for breeding|브리딩(?:용| ?가능)?"),
    { forBreeding: true },
  ],
  [createPhrasePattern("verified(?: bloodline)?|혈통 ?인증"), { verified: true }],
  [createPhrasePattern("near me|nearby|내 ?주변|근처"), { distanceKm: NEAR_ME_DISTANCE_KM }],
];
const DISTANCE_PATTERN = createPhrasePattern(
  "(?:within )?(\\d+) ?(km|miles?|mi)(?: of me| ?이내)?",
);
const REQUEST_PREFIX_PATTERN = /^\s*(?:find me|show me|looking for|who (?:keeps|has))(?: an?)?\s/i;
const REQUEST_SUFFIX_PATTERN = /,?\sand (?:show|tell)\b.*$/i;
// Every word of a query must match, and no gecko's record contains these.
const STOP_WORD_PATTERN = /(?:^|\s)(?:and|with|crested|geckos?|cresties?)(?=[\s,]|$),?/gi;

/** Splits "female lilly within 500 km" into the text "lilly" and two filters. */
export function extractQueryFilters(query: string): { text: string; filters: DiscoverFilters } {
  const request = query.replace(REQUEST_PREFIX_PATTERN, "").replace(REQUEST_SUFFIX_PATTERN, "");
  const { text: remainingText, country } = extractCountry(request);
  let text = remainingText;
  let filters: DiscoverFilters = country ? { country } : {};

  for (const [pattern, keywordFilters] of KEYWORD_FILTERS) {
    if (!pattern.test(text)) continue;
    filters = { ...filters, ...keywordFilters };
    text = text.replace(pattern, "");
  }

  const [, amount, unit] = DISTANCE_PATTERN.exec(text) ?? [];
  if (amount && unit) {
    const distanceKm = Number(amount) * (unit.toLowerCase() === "km" ? 1 : KILOMETERS_PER_MILE);
    filters.distanceKm = Math.round(
      Math.min(Math.max(distanceKm, MIN_DISTANCE_KM), MAX_DISTANCE_KM),
    );
    text = text.replace(DISTANCE_PATTERN, "");
  }

  const keywords = text.replace(STOP_WORD_PATTERN, "").trim();
  // On their own, stop words can be a keeper's name.
  const hasOnlyStopWords = keywords === "" && Object.keys(filters).length === 0;
  return { text: hasOnlyStopWords ? text.trim() : keywords, filters };
}
