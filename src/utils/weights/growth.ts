import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";

export type Weighing = { date: string; grams: number };

/** `dropPercent` is null unless the loss exceeds the 15% threshold. */
export type WeightChange = { changeGrams: number; dropPercent: number | null };

export type GrowthPoint<Entry extends Weighing = Weighing> = Entry & {
  change: WeightChange | null;
};

export type GrowthTrend = {
  changeGrams: number;
  sinceDate: string;
  /** True when the loss is more than the day-to-day variation of a healthy gecko. */
  isLosing: boolean;
};

const DROP_THRESHOLD_PERCENT = 15;
const TREND_WINDOW_DAYS = 100;
const DAILY_VARIATION_FRACTION = 0.05;

/** Works in integer tenths, so that 22.0 g to 18.7 g is exactly 15% and is not flagged. */
export function getWeightChange(previousGrams: number, grams: number): WeightChange {
  const previousTenths = Math.round(previousGrams * 10);
  const changeTenths = Math.round(grams * 10) - previousTenths;
  const isFlagged = -changeTenths * 100 > previousTenths * DROP_THRESHOLD_PERCENT;
  return {
    changeGrams: changeTenths / 10,
    dropPercent: isFlagged ? (-changeTenths * 100) / previousTenths : null,
  };
}

/** Adds `entry` in place of any other with its id or its date, and sorts by date. */
export function upsertEntry<Entry extends Weighing & { id: string }>(
  entries: Entry[],
  entry: Entry,
) {
  const otherEntries = entries.filter(({ id, date }) => id !== entry.id && date !== entry.date);
  return [...otherEntries, entry].sort((first, second) => (first.date < second.date ? -1 : 1));
}

/** `entries` must be in ascending date order, here and in the functions below. */
export function getGrowthPoints<Entry extends Weighing>(entries: Entry[]): GrowthPoint<Entry>[] {
  return entries.map((entry, index) => {
    const previous = entries[index - 1];
    return { ...entry, change: previous ? getWeightChange(previous.grams, entry.grams) : null };
  });
}

export function findPreviousEntry<Entry extends Weighing>(entries: Entry[], date: string) {
  return entries.filter((entry) => entry.date < date).at(-1);
}

export function getLatestWeight(entries: Weighing[]) {
  const latest = getGrowthPoints(entries.slice(-2)).at(-1);
  if (!latest) return null;
  return {
    date: latest.date,
    grams: latest.grams,
    dropPercent: latest.change?.dropPercent ?? null,
  };
}

/** Compares the latest entry with the oldest of about three months before it, or its predecessor. */
export function getGrowthTrend(entries: Weighing[]): GrowthTrend | null {
  const latest = entries.at(-1);
  const earlierEntries = entries.slice(0, -1);
  if (!latest) return null;
  const baseline =
    earlierEntries.find(
      ({ date }) =>
        differenceInCalendarDays(parseISO(latest.date), parseISO(date)) <= TREND_WINDOW_DAYS,
    ) ?? earlierEntries.at(-1);
  if (!baseline) return null;

  const { changeGrams } = getWeightChange(baseline.grams, latest.grams);
  const isLosing = -changeGrams > baseline.grams * DAILY_VARIATION_FRACTION;
  return { changeGrams, sinceDate: baseline.date, isLosing };
}
