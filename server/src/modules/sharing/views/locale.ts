import { findTrait } from "../../catalog/catalog.ts";
import { ENGLISH_TEXTS, KOREAN_TEXTS, type PageTexts } from "./texts.ts";

export const PAGE_LANGUAGES = ["en", "ko"] as const;

function createLocale(language: (typeof PAGE_LANGUAGES)[number], texts: PageTexts) {
  // A calendar date parses as midnight UTC, so it is formatted in UTC too.
  const dayFormat = new Intl.DateTimeFormat(language, {
    dateStyle: language === "ko" ? "long" : "medium",
    timeZone: "UTC",
  });
  const monthFormat = new Intl.DateTimeFormat(language, {
    year: "numeric",
    month: "short",
    timeZone: "UTC",
  });
  const percentFormat = new Intl.NumberFormat(language, {
    style: "percent",
    maximumFractionDigits: 2,
  });
  const formatDate = (date: string) => dayFormat.format(new Date(date));
  const formatName = ({ name, korean }: { name: string; korean: { name: string } }) =>
    language === "ko" ? korean.name : name;

  return {
    language,
    texts,
    formatDate,
    formatGrams: (grams: number) => `${grams.toFixed(1)} g`,
    formatPercent: (ratio: number) => percentFormat.format(ratio),
    formatName,
    formatTrait(value: string): string {
      const trait = findTrait(value);
      return trait ? formatName(trait) : value;
    },
    formatHatchDate(gecko: { hatchDate: string | null; hatchApprox: boolean }): string {
      const { hatchDate, hatchApprox } = gecko;
      if (hatchDate === null) return texts.notRecorded;
      if (!hatchApprox) return formatDate(hatchDate);
      return texts.formatApproximate(monthFormat.format(new Date(hatchDate)));
    },
  };
}

export type Locale = ReturnType<typeof createLocale>;

const ENGLISH_LOCALE = createLocale("en", ENGLISH_TEXTS);
const KOREAN_LOCALE = createLocale("ko", KOREAN_TEXTS);

export function getLocale(language: string | false | undefined): Locale {
  return language === "ko" ? KOREAN_LOCALE : ENGLISH_LOCALE;
}
