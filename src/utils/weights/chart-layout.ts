import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";

import type { Weighing } from "./growth";

export type PlotArea = { left: number; right: number; top: number; bottom: number };

export type ChartLayout<Entry> = {
  points: { x: number; y: number; entry: Entry }[];
  gramsTicks: { y: number; grams: number }[];
  dateTicks: { x: number; date: Date }[];
  dayCount: number;
};

const GRAMS_STEPS = [1, 2, 5, 10, 20, 25, 50];
const MAX_GRAMS_INTERVAL_COUNT = 4;

/**
 * Maps `entries`, in ascending date order, onto a linear time axis and a weight axis that starts at
 * zero. A single entry is centred.
 */
export function calculateChartLayout<Entry extends Weighing>(
  entries: Entry[],
  area: PlotArea,
  maxDateTickCount: number,
): ChartLayout<Entry> {
  const [first, last] = [entries.at(0), entries.at(-1)];
  if (!first || !last) return { points: [], gramsTicks: [], dateTicks: [], dayCount: 0 };

  const firstDate = parseISO(first.date);
  const getDayIndex = (date: string) => differenceInCalendarDays(parseISO(date), firstDate);
  const dayCount = getDayIndex(last.date);
  const getX = (dayIndex: number) =>
    area.left + (area.right - area.left) * (dayCount === 0 ? 0.5 : dayIndex / dayCount);

  const maxGrams = Math.max(...entries.map(({ grams }) => grams));
  const step = GRAMS_STEPS.find((size) => maxGrams <= size * MAX_GRAMS_INTERVAL_COUNT) ?? 50;
  const intervalCount = Math.ceil(maxGrams / step);
  const getY = (grams: number) =>
    area.bottom - ((area.bottom - area.top) * grams) / (intervalCount * step);

  const dateTickCount = Math.min(maxDateTickCount, entries.length);
  return {
    dayCount,
    points: entries.map((entry) => ({
      x: getX(getDayIndex(entry.date)),
      y: getY(entry.grams),
      entry,
    })),
    gramsTicks: Array.from({ length: intervalCount + 1 }, (_, index) => ({
      y: getY(index * step),
      grams: index * step,
    })),
    dateTicks: Array.from({ length: dateTickCount }, (_, index) => {
      const dayIndex = Math.round((dayCount * index) / Math.max(dateTickCount - 1, 1));
      return { x: getX(dayIndex), date: addDays(firstDate, dayIndex) };
    }),
  };
}

export function findNearestPointIndex(points: { x: number }[], x: number): number {
  const distances = points.map((point) => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}
