import { differenceInMonths } from "date-fns/differenceInMonths";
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

/** Returns the last hatch date that is old enough on the calendar date `today`. */
export function getLatestMatureHatchDate(today: string): string {
  return formatISO(subMonths(parseISO(today), MIN_BREEDING_AGE_MONTHS), { representation: "date" });
}

/** An unknown weight or hatch date is reported as null and never makes a female unready. */
export function assessReadiness(
  { hatchDate, latestWeightTenths }: Female,
  today: string,
): Readiness {
  return {
    grams: latestWeightTenths === null ? null : convertTenthsToGrams(latestWeightTenths),
    ageMonths: hatchDate === null ? null : differenceInMonths(parseISO(today), parseISO(hatchDate)),
    isUnderweight: latestWeightTenths !== null && latestWeightTenths < MIN_BREEDING_WEIGHT_TENTHS,
    isUnderage: hatchDate !== null && hatchDate > getLatestMatureHatchDate(today),
  };
}

export function isUnready({ isUnderweight, isUnderage }: Readiness): boolean {
  return isUnderweight || isUnderage;
}
