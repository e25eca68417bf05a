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
  [createPhrasePattern("near me|nearby|내 ?주변|근처"), { distanceKm: NEAR_ME_DISTANCE_KM }],
];
const DISTANCE_PATTERN = createPhrasePattern("(?:within )?(\\d+) ?(km|miles?|mi)(?: ?이내)?");
const REQUEST_PREFIX_PATTERN = /^\s*(?:find|show) me(?: an?)?\s/i;

/** Splits "female lilly within 500 km" into the text "lilly" and two filters. */
export function extractQueryFilters(query: string): { text: string; filters: DiscoverFilters } {
  let text = query.replace(REQUEST_PREFIX_PATTERN, "");
  let filters: DiscoverFilters = {};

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
  return { text: text.trim(), filters };
}
