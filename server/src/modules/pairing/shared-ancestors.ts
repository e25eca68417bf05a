import type { Context } from "../../context.ts";
import { calculateContributions } from "../lineage/kinship.ts";
import type { DetailedMember } from "../lineage/pedigree-queries.ts";
import { findGenerations, getMember, type Pedigree } from "../lineage/pedigree.ts";
import { removePendingLinks } from "../lineage/pending-links.ts";
import { toRelative } from "../lineage/relatives.ts";
import type { SharedAncestor } from "./schemas.ts";

type Pair = { sireId: string; damId: string };
type Share = Pick<SharedAncestor, "contribution" | "hasPendingLink">;

/** Rounding error in a contribution stays far below this. */
const CONTRIBUTION_TOLERANCE = 1e-15;

function mergeAnonymousShares(ancestors: Share[]): SharedAncestor {
  return {
    relative: { kind: "private" },
    contribution: ancestors.reduce((sum, { contribution }) => sum + contribution, 0),
    maleGeneration: null,
    femaleGeneration: null,
    hasPendingLink: ancestors.some(({ hasPendingLink }) => hasPendingLink),
  };
}

/**
 * Lists each contribution, largest first. An ancestor is named only when the viewer can reach it
 * from both geckos without passing a private one; naming it otherwise would reveal that private
 * gecko's ancestry. The rest merge into one last entry.
 */
export function listSharedAncestors(
  context: Context,
  window: Pedigree<DetailedMember>,
  pair: Pair,
): SharedAncestor[] {
  const visiblePedigree = new Map([...window].filter(([, { relative }]) => relative.isExpandable));
  const maleGenerations = findGenerations(visiblePedigree, [pair.sireId]);
  const femaleGenerations = findGenerations(visiblePedigree, [pair.damId]);
  const contributionsWithoutPending = calculateContributions(removePendingLinks(window), pair);

  const named: SharedAncestor[] = [];
  const anonymous: Share[] = [];
  for (const [id, contribution] of calculateContributions(window, pair)) {
    const pendingContribution = contribution - (contributionsWithoutPending.get(id) ?? 0);
    const share = { contribution, hasPendingLink: pendingContribution > CONTRIBUTION_TOLERANCE };
    const maleGeneration = maleGenerations.get(id);
    const femaleGeneration = femaleGenerations.get(id);
    if (maleGeneration === undefined || femaleGeneration === undefined) {
      anonymous.push(share);
    } else {
      named.push({
        ...share,
        relative: toRelative(context, getMember(window, id).relative),
        maleGeneration: maleGeneration - 1,
        femaleGeneration: femaleGeneration - 1,
      });
    }
  }
  named.sort((first, second) => second.contribution - first.contribution);
  return anonymous.length > 0 ? [...named, mergeAnonymousShares(anonymous)] : named;
}
