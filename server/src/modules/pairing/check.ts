import type { Context } from "../../context.ts";
import { ApiError } from "../../http/api-error.ts";
import { toGeckoSummary, type GeckoSummaryRow } from "../geckos/summary.ts";
import { rateCoefficient } from "../lineage/inbreeding.ts";
import { calculateInbreedingCoefficient } from "../lineage/kinship.ts";
import { loadDetailedGenerations, loadFullDepthPedigree } from "../lineage/pedigree-queries.ts";
import { WINDOW_GENERATION_COUNT } from "../lineage/pedigree.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { assessPair } from "./assess-pair.ts";
import { getGeckoById, listVisibleGeckos } from "./queries.ts";
import type { PairingCheck } from "./schemas.ts";

function assertSex({ id, name, sex }: GeckoSummaryRow, expectedSex: "male" | "female"): void {
  if (sex === expectedSex) return;
  const field = `${expectedSex}Id`;
  throw new ApiError("pairing_sex", `${field} ${id} has sex "${sex}", expected "${expectedSex}"`, {
    field,
    values: { name },
  });
}

export async function checkPairing(
  context: Context,
  viewer: Viewer,
  { maleId, femaleId }: { maleId: string; femaleId: string },
): Promise<PairingCheck> {
  const { database } = context;
  const pairIds = [maleId, femaleId];
  const rows = await listVisibleGeckos(database, viewer, pairIds);
  const male = getGeckoById(rows, maleId);
  const female = getGeckoById(rows, femaleId);
  assertSex(male, "male");
  assertSex(female, "female");

  const [pedigree, fullPedigree] = await Promise.all([
    loadDetailedGenerations(database, viewer, pairIds, WINDOW_GENERATION_COUNT),
    loadFullDepthPedigree(database, pairIds),
  ]);
  const { result, ...details } = assessPair(context, {
    pedigree,
    gecko: male,
    mate: female,
    goalCriteria: [],
    now: viewer.now,
  });
  const fullDepthCoefficient =
    fullPedigree &&
    calculateInbreedingCoefficient(fullPedigree, { sireId: maleId, damId: femaleId });
  return {
    ...result,
    ...details,
    male: toGeckoSummary(context, male),
    female: toGeckoSummary(context, female),
    fullDepthCoefficient,
    fullDepthRating: fullDepthCoefficient === null ? null : rateCoefficient(fullDepthCoefficient),
  };
}
