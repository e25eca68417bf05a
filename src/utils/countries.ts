// Names from Unicode CLDR. Hermes has no Intl.DisplayNames.
import countryNames from "@/i18n/country-names.json";
import type { Language } from "@/i18n/languages";

import { normalizeSearchText } from "./text";

export type Country = { code: string; name: string };

const namesByCode = new Map<string, Record<Language, string>>(Object.entries(countryNames));

/** The name for an ISO 3166-1 alpha-2 `code`, or the code itself when it is unknown. */
export function getCountryName(code: string, language: Language): string {
  return namesByCode.get(code)?.[language] ?? code;
}

/** Countries whose code, or name in any supported language, matches `query`, sorted by name. */
export function searchCountries(query: string, language: Language): Country[] {
  const searchText = normalizeSearchText(query);
  const collator = new Intl.Collator(language);
  return [...namesByCode]
    .filter(
      ([code, names]) =>
        code.toLowerCase() === searchText ||
        Object.values(names).some((name) => normalizeSearchText(name).includes(searchText)),
    )
    .map(([code, names]) => ({ code, name: names[language] }))
    .sort((first, second) => collator.compare(first.name, second.name));
}
