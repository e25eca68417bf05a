import { addDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";
import { isExists } from "date-fns/isExists";
import { toKeyword } from "./keywords.ts";

export const DATE_ORDERS = ["dayFirst", "monthFirst", "yearFirst"] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

export interface ParsedDate {
  /** YYYY-MM-DD. A month or a year alone becomes its first day. */
  date: string;
  isApproximate: boolean;
}

const MAX_DATE_LENGTH = 60;
const EARLIEST_YEAR = 1980;
const SPREADSHEET_EPOCH = new Date(1899, 11, 30);
const APPROXIMATION_MARKER =
  /^(~|≈|(approx(imately)?|about|around|circa|est|ca|c)\b\.?|약)|(\?|\(?(approx|est)\.?\)?|-?ish|경|쯤)$/gi;
const TIME_OF_DAY = /[T ]\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m|z|[+-]\d\d:?\d\d)?$/i;
const FILLER_WORD =
  /^(st|nd|rd|th|of|de|년|월|일|年|月|日|(mon|tues|wednes|thurs|fri|satur|sun)day)$/;

const MONTH_BY_NAME = new Map(
  ["en-US", "en-GB", "de", "fr", "es", "it", "nl"].flatMap((locale) =>
    (["long", "short"] as const).flatMap((month) => {
      const formatter = new Intl.DateTimeFormat(locale, { month });
      return Array.from({ length: 12 }, (_, index): [string, string] => [
        toKeyword(formatter.format(new Date(2000, index, 15))),
        String(index + 1),
      ]);
    }),
  ),
);

/** Reads a date cell. `order` matters only for three numbers that do not start with a full year. */
export function parseDate(text: string, order: DateOrder): ParsedDate | undefined {
  if (text.length > MAX_DATE_LENGTH) return undefined;
  const markedText = text.normalize("NFKC");
  const dateText = markedText.replace(APPROXIMATION_MARKER, "").trim();
  const parsed = parseUnmarkedDate(dateText.replace(TIME_OF_DAY, ""), order);
  return parsed && { ...parsed, isApproximate: parsed.isApproximate || dateText !== markedText };
}

function parseUnmarkedDate(text: string, order: DateOrder): ParsedDate | undefined {
  if (/^\d{5}(\.\d+)?$/.test(text)) {
    const date = addDays(SPREADSHEET_EPOCH, Math.floor(Number(text)));
    return parseUnmarkedDate(formatISO(date, { representation: "date" }), order);
  }
  if (/^\d{8}$/.test(text)) return buildDate(text.slice(0, 4), text.slice(4, 6), text.slice(6));

  const tokens = (toKeyword(text).match(/\d+|\p{L}+/gu) ?? []).filter(
    (token) => !FILLER_WORD.test(token),
  );
  const numbers = tokens.filter((token) => /^\d+$/.test(token));
  const [word, ...otherWords] = tokens.filter((token) => !numbers.includes(token));
  if (word === undefined) return parseNumericDate(numbers, order);

  const month = MONTH_BY_NAME.get(word);
  if (month === undefined || otherWords.length > 0) return undefined;
  // "Jun-23" is how spreadsheets show June 2023; "Jun 23" may be a day without a year.
  const hasShortYear = /^\p{L}+(-| ?['’])\d\d$/u.test(text);
  return parseNamedMonthDate(month, numbers, hasShortYear);
}

function parseNumericDate(numbers: string[], order: DateOrder): ParsedDate | undefined {
  const [first, second, third, ...rest] = numbers;
  if (first === undefined || rest.length > 0) return undefined;
  if (first.length === 4) return buildDate(first, second, third);
  if (second === undefined) return undefined;
  if (third === undefined) return second.length === 4 ? buildDate(second, first) : undefined;
  if (order === "yearFirst") return buildDate(first, second, third);
  return order === "dayFirst" ? buildDate(third, second, first) : buildDate(third, first, second);
}

function parseNamedMonthDate(
  month: string,
  numbers: string[],
  hasShortYear: boolean,
): ParsedDate | undefined {
  const [first, second, ...rest] = numbers;
  if (first === undefined || rest.length > 0) return undefined;
  if (first.length === 4) return buildDate(first, month, second);
  if (second !== undefined) return buildDate(second, month, first);
  return hasShortYear ? buildDate(first, month) : undefined;
}

function buildDate(yearText: string, month?: string, day?: string): ParsedDate | undefined {
  const year = parseYear(yearText);
  const monthIndex = Number(month ?? 1) - 1;
  const dayOfMonth = Number(day ?? 1);
  if (year < EARLIEST_YEAR || !isExists(year, monthIndex, dayOfMonth)) return undefined;
  return {
    date: formatISO(new Date(year, monthIndex, dayOfMonth), { representation: "date" }),
    isApproximate: day === undefined,
  };
}

function parseYear(text: string): number {
  const year = Number(text);
  if (text.length !== 2) return text.length === 4 ? year : 0;
  return year >= EARLIEST_YEAR % 100 ? 1900 + year : 2000 + year;
}
