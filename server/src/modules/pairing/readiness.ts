import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { subMonths } from "date-fns/subMonths";
import { convertTenthsToGrams } from "../weights/rules.ts";
import type { Readiness } from "./schemas.ts";

export const MIN_BREEDING_WEIGHT_TENTHS = 400;
const MIN_BREEDING_AGE_MONTHS = 18;

type Female = { hatchDate: string | null; latestWeightTenths: number | null };

export function getUtcDate(now: Date): string {
  return now.toISOString().slice(0, 10);
}

function subtractMonths(date: string, monthCount: number): string {
  return formatISO(subMonths(parseISO(date), monthCount), { representation: "date" });
}

/** Returns the last hatch date that is old enough on the calendar date `today`. */
export function getLatestMatureHatchDate(today: string): string {
  return subtractMonths(today, MIN_BREEDING_AGE_MONTHS);
}

/** Counted back from `today`, as the cutoff is: `differenceInMonths` disagrees at February's end. */
function getAgeMonths(hatchDate: string, today: string): number {
  const monthCount = differenceInCalendarMonths(parseISO(today), parseISO(hatchDate));
  const isLastMonthComplete = hatchDate <= subtractMonths(today, monthCount);
  return Math.max(isLastMonthComplete ? monthCount : monthCount - 1, 0);
}

/** An unknown weight or hatch date is reported as null and never makes a female unready. */
export function assessReadiness(
  { hatchDate, latestWeightTenths }: Female,
  today: string,
): Readiness {
  return {
    grams: latestWeightTenths === null ? null : convertTenthsToGrams(latestWeightTenths),
    ageMonths: hatchDate === null ? null : getAgeMonths(hatchDate, today),
    isUnderweight: latestWeightTenths !== null && latestWeightTenths < MIN_BREEDING_WEIGHT_TENTHS,
    isUnderage: hatchDate !== null && hatchDate > getLatestMatureHatchDate(today),
  };
}

export function isUnready({ isUnderweight, isUnderage }: Readiness): boolean {
  return isUnderweight || isUnderage;
}
