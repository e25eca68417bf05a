import { convertGramsToTenths } from "../../weights/rules.ts";
import { getWeightKey, type Collection } from "./collection.ts";
import type { PlannedGecko } from "./plan-geckos.ts";

/** `date` is null until the keeper gives the date of the undated weights. */
export type PlannedWeight = { grams: number; date: string | null; isUndated: boolean };

/** Returns the weights that are new or that correct the entry of their date, by gecko id. */
export function planWeights(
  planned: PlannedGecko[],
  collection: Collection,
  undatedWeightDate: string | undefined,
): Map<string, PlannedWeight> {
  const weights = new Map<string, PlannedWeight>();
  for (const { id, row, existing } of planned) {
    if (!row.weight) continue;
    const { grams, date } = row.weight;
    // An undated weight that equals the latest one is taken as that same weighing.
    const savedTenths = date
      ? collection.weightTenths.get(getWeightKey(id, date))
      : existing?.latestWeightTenths;
    const chosenDateTenths = collection.weightTenths.get(
      getWeightKey(id, date ?? undatedWeightDate ?? ""),
    );
    if ([savedTenths, chosenDateTenths].includes(convertGramsToTenths(grams))) continue;
    weights.set(id, { grams, date: date ?? undatedWeightDate ?? null, isUndated: date === null });
  }
  return weights;
}
