import type { Inbreeding } from "../lineage/inbreeding.ts";
import type { GoalCriterion } from "./goals.ts";
import type { GeneOutcome, PairingReason, Readiness } from "./schemas.ts";

export interface ReasonFacts {
  inbreeding: Inbreeding;
  hasPendingLinks: boolean;
  metCriteria: GoalCriterion[];
  hasVerifiedBloodline: boolean;
  readiness: Readiness;
  riskOutcomes: GeneOutcome[];
  hasPossibleGeneRisk: boolean;
}

function listGoalReasons(metCriteria: GoalCriterion[]): PairingReason[] {
  return (["brings_goal_traits", "shares_recessive_goals"] as const).flatMap((code) => {
    const traits = metCriteria.flatMap((criterion) =>
      criterion.code === code ? [criterion.goalTrait] : [],
    );
    return traits.length > 0 ? [{ code, values: { traits } }] : [];
  });
}

function listReadinessReasons({ grams, ageMonths, isUnderweight, isUnderage }: Readiness) {
  const reasons: PairingReason[] = [];
  if (grams === null) reasons.push({ code: "female_weight_unknown", values: {} });
  else if (isUnderweight) reasons.push({ code: "female_underweight", values: { grams } });
  if (ageMonths === null) reasons.push({ code: "female_age_unknown", values: {} });
  else if (isUnderage) reasons.push({ code: "female_underage", values: { ageMonths } });
  return reasons;
}

/** Kinship comes first, then what speaks for the pair, then the warnings. */
export function listReasons(facts: ReasonFacts): PairingReason[] {
  const { coefficient, rating, knownSlotCount, isIncomplete } = facts.inbreeding;
  const reasons: PairingReason[] = [
    coefficient === 0
      ? { code: "unrelated", values: {} }
      : { code: "related", values: { coefficient, rating } },
    ...listGoalReasons(facts.metCriteria),
  ];
  if (facts.hasVerifiedBloodline) reasons.push({ code: "verified_bloodline", values: {} });
  for (const outcome of facts.riskOutcomes) reasons.push({ code: "gene_risk", values: outcome });
  if (facts.hasPossibleGeneRisk) reasons.push({ code: "possible_gene_risk", values: {} });
  reasons.push(...listReadinessReasons(facts.readiness));
  if (isIncomplete) reasons.push({ code: "incomplete_pedigree", values: { knownSlotCount } });
  if (facts.hasPendingLinks) reasons.push({ code: "pending_links", values: {} });
  return reasons;
}
