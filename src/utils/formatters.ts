import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { differenceInMonths } from "date-fns/differenceInMonths";
import { parseISO } from "date-fns/parseISO";
import type { TFunction } from "i18next";

import { i18n } from "@/i18n";
import type { Language } from "@/i18n/languages";

import { getCountryName } from "./countries";

/** An ISO timestamp, a calendar date (`YYYY-MM-DD`, read in the device's zone) or a `Date`. */
type DateInput = string | Date;

// Hermes has no compact number notation. Korean groups digits by ten thousand.
const compactUnits = {
  en: [
    { size: 1_000_000, suffix: "M" },
    { size: 1_000, suffix: "k" },
  ],
  ko: [
    { size: 10_000, suffix: "만" },
    { size: 1_000, suffix: "천" },
  ],
};

function toDate(input: DateInput): Date {
  return typeof input === "string" ? parseISO(input) : input;
}

function createDateFormatter(languageTag: string, options: Intl.DateTimeFormatOptions) {
  let dateFormat: Intl.DateTimeFormat | undefined;
  return (input: DateInput) => {
    // Constructing a format is slow on Android, so it waits for the first use.
    dateFormat ??= new Intl.DateTimeFormat(languageTag, options);
    return dateFormat.format(toDate(input));
  };
}

function createDateFormatters(languageTag: string, t: TFunction) {
  const formatDate = createDateFormatter(languageTag, {
    year: "numeric",
    month: "short",
    day: "numeric",
  });
  const formatMonthDay = createDateFormatter(languageTag, { month: "short", day: "numeric" });
  const formatWeekday = createDateFormatter(languageTag, { weekday: "short" });

  /** "Jan 2", with the year when it is not the current one. */
  function formatShortDate(input: DateInput, now = new Date()) {
    const date = toDate(input);
    return date.getFullYear() === now.getFullYear() ? formatMonthDay(date) : formatDate(date);
  }

  /** "now", "12 min", "3 h", "2 d", then a short date. */
  function formatRelativeTime(input: DateInput, now = new Date()) {
    const minuteCount = differenceInMinutes(now, toDate(input));
    const hourCount = Math.floor(minuteCount / 60);
    if (minuteCount < 1) return t("time.now");
    if (minuteCount < 60) return t("time.minutes", { count: minuteCount });
    if (hourCount < 24) return t("time.hours", { count: hourCount });
    if (hourCount < 24 * 7) return t("time.days", { count: Math.floor(hourCount / 24) });
    return formatShortDate(input, now);
  }

  /** "Today", "Yesterday", "Fri", then a short date. */
  function formatDay(input: DateInput, now = new Date()) {
    const dayCount = differenceInCalendarDays(now, toDate(input));
    if (dayCount <= 0) return t("time.today");
    if (dayCount === 1) return t("time.yesterday");
    return dayCount < 7 ? formatWeekday(input) : formatShortDate(input, now);
  }

  /** "Today", "Yesterday", "3 days ago" up to 30 days, then a short date. */
  function formatDaysAgo(input: DateInput, now = new Date()) {
    const dayCount = differenceInCalendarDays(now, toDate(input));
    return dayCount > 1 && dayCount <= 30
      ? t("time.daysAgo", { count: dayCount })
      : formatDay(input, now);
  }

  /** "12 days", "14 months", and whole years from two years on. */
  function formatAge(hatchDate: DateInput, now = new Date()) {
    const monthCount = differenceInMonths(now, toDate(hatchDate));
    if (monthCount >= 24) return t("time.yearCount", { count: Math.floor(monthCount / 12) });
    if (monthCount >= 1) return t("time.monthCount", { count: monthCount });
    const dayCount = differenceInCalendarDays(now, toDate(hatchDate));
    return t("time.dayCount", { count: Math.max(dayCount, 0) });
  }

  return {
    /** "Jan 7, 2027" */
    formatDate,
    /** "Jan" */
    formatMonth: createDateFormatter(languageTag, { month: "short" }),
    /** "Jan 2027" */
    formatMonthYear: createDateFormatter(languageTag, { year: "numeric", month: "short" }),
    /** "9:32 AM" */
    formatTime: createDateFormatter(languageTag, { hour: "numeric", minute: "2-digit" }),
    formatShortDate,
    formatRelativeTime,
    formatDay,
    formatDaysAgo,
    formatAge,
  };
}

function createNumberFormatters(languageTag: string, language: Language) {
  const numberFormats = new Map<string, Intl.NumberFormat>();

  /** "2,000", with at most `maximumFractionDigits` decimals. */
  function formatNumber(value: number, maximumFractionDigits = 2, minimumFractionDigits = 0) {
    const cacheKey = `${minimumFractionDigits}-${maximumFractionDigits}`;
    const numberFormat =
      numberFormats.get(cacheKey) ??
      new Intl.NumberFormat(languageTag, { minimumFractionDigits, maximumFractionDigits });
    numberFormats.set(cacheKey, numberFormat);
    return numberFormat.format(value);
  }

  /** "180", "1.2k", "34k". Rounds down, so a count is never overstated. */
  function formatCount(count: number) {
    const unit = compactUnits[language].find(({ size }) => count >= size);
    if (!unit) return formatNumber(count);
    const tenths = Math.floor((count * 10) / unit.size);
    return `${formatNumber(tenths < 100 ? tenths / 10 : Math.floor(tenths / 10))}${unit.suffix}`;
  }

  /** "+1.7" or "−0.4", without a unit. */
  function formatSignedGrams(grams: number) {
    const sign = grams > 0 ? "+" : grams < 0 ? "−" : "";
    return `${sign}${formatNumber(Math.abs(grams), 1, 1)}`;
  }

  return {
    formatNumber,
    formatCount,
    formatSignedGrams,
    /** "44.2 g" */
    formatGrams: (grams: number) => `${formatNumber(grams, 1, 1)} g`,
    /** 0.0625 gives "6.25%", and -0.17 gives "−17%". */
    formatPercent: (ratio: number, maximumFractionDigits = 2) =>
      `${ratio < 0 ? "−" : ""}${formatNumber(Math.abs(ratio) * 100, maximumFractionDigits)}%`,
  };
}

export function createFormatters(language: Language, languageTag: string = language) {
  return {
    ...createDateFormatters(languageTag, i18n.getFixedT(language)),
    ...createNumberFormatters(languageTag, language),
    formatCountry: (countryCode: string) => getCountryName(countryCode, language),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
