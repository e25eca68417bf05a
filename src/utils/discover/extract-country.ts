import countryNames from "@/i18n/country-names.json";

import { normalizeSearchText } from "../text";

const MAX_NAME_WORD_COUNT = 4;
const CODES_BY_ALIAS = new Map([
  ["uk", "GB"],
  ["britain", "GB"],
  ["us", "US"],
  ["usa", "US"],
  ["korea", "KR"],
  ["한국", "KR"],
  ["holland", "NL"],
]);

// A bare name stays text, because "Georgia" and "Chad" are also the names of geckos.
const COUNTRY_PATTERNS = [
  ...Array.from(
    { length: MAX_NAME_WORD_COUNT },
    (_, index) =>
      new RegExp(
        `(?:^|\\s)(?:in|from) (?:the )?([^\\s,]+(?: [^\\s,]+){${MAX_NAME_WORD_COUNT - 1 - index}}),?`,
        "i",
      ),
  ),
  /(?:^|\s)(\S+?)(?:에서|에 있는)/,
];

function findCountryCode(name: string): string | undefined {
  const searchText = normalizeSearchText(name);
  const entry = Object.entries(countryNames).find(([, names]) =>
    Object.values(names).some((candidate) => normalizeSearchText(candidate) === searchText),
  );
  return entry?.[0] ?? CODES_BY_ALIAS.get(searchText);
}

/** Splits "tiger in South Korea" into the text "tiger" and the country "KR". */
export function extractCountry(query: string): { text: string; country?: string } {
  for (const pattern of COUNTRY_PATTERNS) {
    const name = pattern.exec(query)?.[1];
    const country = name && findCountryCode(name);
    if (country) return { text: query.replace(pattern, ""), country };
  }
  return { text: query };
}
