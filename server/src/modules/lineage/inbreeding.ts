import { calculateInbreedingCoefficient } from "./kinship.ts";
import {
  countKnownSlots,
  getWindow,
  WINDOW_SLOT_COUNT,
  type ParentIds,
  type Pedigree,
} from "./pedigree.ts";

export const INBREEDING_RATINGS = ["ok", "caution", "highRisk"] as const;
export type InbreedingRating = (typeof INBREEDING_RATINGS)[number];

const MIN_CAUTION_COEFFICIENT = 0.0625;
const MAX_CAUTION_COEFFICIENT = 0.125;

export type Inbreeding = {
  coefficient: number;
  rating: InbreedingRating;
  knownSlotCount: number;
  isIncomplete: boolean;
};

export function rateCoefficient(coefficient: number): InbreedingRating {
  if (coefficient < MIN_CAUTION_COEFFICIENT) return "ok";
  return coefficient <= MAX_CAUTION_COEFFICIENT ? "caution" : "highRisk";
}

/** Assesses the offspring of `pair` on the five-generation window. */
export function assessInbreeding(pedigree: Pedigree, pair: ParentIds): Inbreeding {
  const window = getWindow(pedigree, pair);
  const coefficient = calculateInbreedingCoefficient(window, pair);
  const knownSlotCount = countKnownSlots(window, pair);
  return {
    coefficient,
    rating: rateCoefficient(coefficient),
    knownSlotCount,
    isIncomplete: knownSlotCount < WINDOW_SLOT_COUNT / 2,
  };
}
