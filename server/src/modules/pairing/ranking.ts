import type { Database } from "../../db/database.ts";
import type { TimePosition } from "../../http/pagination.ts";
import type { GeckoSummaryRow } from "../geckos/summary.ts";
import { assessInbreeding } from "../lineage/inbreeding.ts";
import { loadGenerations } from "../lineage/pedigree-queries.ts";
import { WINDOW_GENERATION_COUNT } from "../lineage/pedigree.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { listHarmfulMateTraitIds } from "./gene-odds.ts";
import type { GoalCriterion } from "./goals.ts";
import { listCandidates, type CandidateFilter, type CandidateGroup } from "./queries.ts";
import { assessReadiness, getUtcDate, isUnready } from "./readiness.ts";
import { calculateRawScore } from "./score.ts";

const MAX_SUGGESTION_COUNT = 10;
const FIRST_BATCH_SIZE = 20;
/** Batches double up to this size, for a large collection in which everything is related. */
const MAX_BATCH_SIZE = 320;

type RankedCandidate = { id: string; rawScore: number; knownSlotCount: number };

function getBestPossibleScore(group: CandidateGroup): number {
  return calculateRawScore({ ...group, coefficient: 0 });
}

/** Best possible score first; at the same score, the keeper's own geckos come first. */
function listCandidateGroups(gecko: GeckoSummaryRow, hasGoals: boolean, now: Date) {
  const readinessValues =
    gecko.sex === "female" ? [isUnready(assessReadiness(gecko, getUtcDate(now)))] : [false, true];
  const groups = (hasGoals ? [true, false] : [false]).flatMap((meetsGoal) =>
    readinessValues.flatMap((isFemaleUnready) =>
      (["own", "listed"] as const).map((source) => ({ source, meetsGoal, isFemaleUnready })),
    ),
  );
  return groups.sort((first, second) => getBestPossibleScore(second) - getBestPossibleScore(first));
}

async function scoreCandidates(
  database: Database,
  geckoId: string,
  candidateIds: string[],
  group: CandidateGroup,
): Promise<RankedCandidate[]> {
  if (candidateIds.length === 0) return [];
  const rootIds = [geckoId, ...candidateIds];
  const pedigree = await loadGenerations(database, rootIds, WINDOW_GENERATION_COUNT);
  return candidateIds.map((id) => {
    // The coefficient and the slot count are symmetric, so it does not matter which is the sire.
    const inbreeding = assessInbreeding(pedigree, { sireId: geckoId, damId: id });
    const rawScore = calculateRawScore({ ...group, coefficient: inbreeding.coefficient });
    return { id, rawScore, knownSlotCount: inbreeding.knownSlotCount };
  });
}

function compareCandidates(first: RankedCandidate, second: RankedCandidate): number {
  return second.rawScore - first.rawScore || second.knownSlotCount - first.knownSlotCount;
}

/**
 * Returns the ids of the ten best mates. Kinship only lowers a score, so the search stops as soon
 * as the tenth score equals or beats the best that any unexamined candidate could reach.
 */
export async function rankCandidates(
  database: Database,
  viewer: Viewer,
  gecko: GeckoSummaryRow,
  goalCriteria: GoalCriterion[],
): Promise<string[]> {
  const filter: CandidateFilter = {
    sex: gecko.sex === "male" ? "female" : "male",
    goalTraits: goalCriteria.flatMap(({ candidateTraits }) => candidateTraits),
    excludedTraits: listHarmfulMateTraitIds(gecko),
  };
  let ranking: RankedCandidate[] = [];
  const getCutoffScore = () => ranking[MAX_SUGGESTION_COUNT - 1]?.rawScore ?? -Infinity;

  for (const group of listCandidateGroups(gecko, goalCriteria.length > 0, viewer.now)) {
    let cursor: TimePosition | undefined;
    let limit = FIRST_BATCH_SIZE;
    while (getCutoffScore() < getBestPossibleScore(group)) {
      const batch = await listCandidates(database, viewer, filter, group, { limit, cursor });
      const candidateIds = batch.map(({ id }) => id);
      const scored = await scoreCandidates(database, gecko.id, candidateIds, group);
      ranking = [...ranking, ...scored].sort(compareCandidates).slice(0, MAX_SUGGESTION_COUNT);
      if (batch.length < limit) break;
      cursor = batch.at(-1);
      limit = Math.min(limit * 2, MAX_BATCH_SIZE);
    }
  }
  return ranking.map(({ id }) => id);
}
