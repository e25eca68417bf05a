import type { Context } from "../../context.ts";
import type { Caller } from "../auth/sessions.ts";
import { findTraitIds } from "../catalog/match-traits.ts";
import { toGeckoSummary } from "../geckos/summary.ts";
import { calculateRoundedDistanceKm } from "../geo/geo-cell.ts";
import { loadDetailedGenerations } from "../lineage/pedigree-queries.ts";
import { WINDOW_GENERATION_COUNT } from "../lineage/pedigree.ts";
import { assessPair } from "./assess-pair.ts";
import { createGoalCriteria } from "./goals.ts";
import { getGeckoById, listVisibleGeckos } from "./queries.ts";
import { rankCandidates } from "./ranking.ts";
import type { SuggestionList } from "./schemas.ts";

/** Aliases and combinations resolve to catalog ids; any other text is a custom trait. */
function resolveGoalTraits(goalTraits: string[]): string[] {
  const values = goalTraits.flatMap((text) => {
    const traitIds = findTraitIds(text);
    return traitIds.length > 0 ? traitIds : [text];
  });
  return [...new Set(values)].filter((value) => value !== "");
}

/** An unsexed gecko has no possible mate, and gets an empty list. */
export async function listSuggestions(
  context: Context,
  { user, viewer }: Caller,
  geckoId: string,
  goalTraits: string[],
): Promise<SuggestionList> {
  const { database } = context;
  const gecko = getGeckoById(await listVisibleGeckos(database, viewer, [geckoId]), geckoId);
  if (gecko.sex === "unsexed") return { gecko: toGeckoSummary(context, gecko), items: [] };

  const goalCriteria = createGoalCriteria(gecko, resolveGoalTraits(goalTraits));
  const mateIds = await rankCandidates(database, viewer, gecko, goalCriteria);
  const [mates, pedigree] = await Promise.all([
    listVisibleGeckos(database, viewer, mateIds),
    loadDetailedGenerations(database, viewer, [geckoId, ...mateIds], WINDOW_GENERATION_COUNT),
  ]);

  const items = mates
    .sort((first, second) => mateIds.indexOf(first.id) - mateIds.indexOf(second.id))
    .map((mate) => ({
      ...assessPair(context, { pedigree, gecko, mate, goalCriteria, now: viewer.now }).result,
      gecko: toGeckoSummary(context, mate),
      distanceKm: calculateRoundedDistanceKm(user.geoCell, mate.geoCell),
    }));
  return { gecko: toGeckoSummary(context, gecko), items };
}
