import type { Context } from "../../context.ts";
import type { GeckoSummaryRow } from "../geckos/summary.ts";
import { assessInbreeding } from "../lineage/inbreeding.ts";
import type { DetailedMember } from "../lineage/pedigree-queries.ts";
import { getWindow, type Pedigree } from "../lineage/pedigree.ts";
import { hasPendingLink } from "../lineage/pending-links.ts";
import { calculateGeneOdds, hasPossibleGeneRisk, listRiskOutcomes } from "./gene-odds.ts";
import { listMetCriteria, type GoalCriterion } from "./goals.ts";
import { assessReadiness, getUtcDate, isUnready } from "./readiness.ts";
import { listReasons } from "./reasons.ts";
import type { PairingResult } from "./schemas.ts";
import { calculateRawScore, clampScore } from "./score.ts";
import { listSharedAncestors } from "./shared-ancestors.ts";

export interface PairInput {
  /** Holds at least five generations of both geckos. */
  pedigree: Pedigree<DetailedMember>;
  gecko: GeckoSummaryRow;
  mate: GeckoSummaryRow;
  goalCriteria: GoalCriterion[];
  now: Date;
}

/** Everything that the pairing check and a suggestion say about one pair. */
export function assessPair(context: Context, input: PairInput) {
  const { pedigree, gecko, mate, goalCriteria, now } = input;
  const [male, female] = gecko.sex === "male" ? [gecko, mate] : [mate, gecko];
  const pair = { sireId: male.id, damId: female.id };
  const window = getWindow(pedigree, pair);

  const inbreeding = assessInbreeding(window, pair);
  const sharedAncestors = listSharedAncestors(context, window, pair);
  const hasPendingLinks = hasPendingLink(window);
  const readiness = assessReadiness(female, getUtcDate(now));
  const geneOdds = calculateGeneOdds(male, female);
  const metCriteria = listMetCriteria(goalCriteria, mate);
  const rawScore = calculateRawScore({
    coefficient: inbreeding.coefficient,
    meetsGoal: metCriteria.length > 0,
    isFemaleUnready: isUnready(readiness),
  });

  const result: PairingResult = {
    maleId: male.id,
    femaleId: female.id,
    ...inbreeding,
    sharedAncestorIds: sharedAncestors.flatMap(({ relative }) =>
      "id" in relative ? [relative.id] : [],
    ),
    hasPendingLinks,
    score: clampScore(rawScore),
    reasons: listReasons({
      inbreeding,
      hasPendingLinks,
      metCriteria,
      hasVerifiedBloodline: mate.hasVerifiedBloodline,
      readiness,
      riskOutcomes: listRiskOutcomes(geneOdds),
      hasPossibleGeneRisk: hasPossibleGeneRisk(male, female),
    }),
  };
  return { result, sharedAncestors, readiness, geneOdds };
}
