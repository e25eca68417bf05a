import type { Context } from "../../context.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { assessInbreeding } from "./inbreeding.ts";
import { loadDetailedGenerations, type DetailedMember } from "./pedigree-queries.ts";
import { PARENT_ID_FIELDS, WINDOW_GENERATION_COUNT, type Pedigree } from "./pedigree.ts";
import { hasPendingLink } from "./pending-links.ts";
import { isNamedRelative, toRelative } from "./relatives.ts";
import type { Lineage, LineageNode, ParentLink } from "./schemas.ts";

const FIRST_SLOT_OF_LAST_GENERATION = 2 ** WINDOW_GENERATION_COUNT;

type FilledSlot = { slot: number; member: DetailedMember; link: ParentLink | null };

/** A repeated ancestor is expanded at each of its slots, of which there are at most 63. */
function listFilledSlots(pedigree: Pedigree<DetailedMember>, root: DetailedMember): FilledSlot[] {
  const filledSlots: FilledSlot[] = [{ slot: 1, member: root, link: null }];
  for (const { slot, member } of filledSlots) {
    if (slot >= FIRST_SLOT_OF_LAST_GENERATION || !member.relative.isExpandable) continue;
    for (const link of member.links) {
      const parent = pedigree.get(member[PARENT_ID_FIELDS[link.role]] ?? "");
      const parentSlot = slot * 2 + (link.role === "sire" ? 0 : 1);
      if (parent) filledSlots.push({ slot: parentSlot, member: parent, link });
    }
  }
  return filledSlots.sort((first, second) => first.slot - second.slot);
}

function toLineageNodes(context: Context, filledSlots: FilledSlot[]): LineageNode[] {
  return filledSlots.map(({ slot, member, link }) => {
    const { relative } = member;
    const occurrences = filledSlots.filter((other) => other.member === member);
    return {
      slot,
      relative: toRelative(context, relative),
      // The keeper who confirmed a link is the parent's owner, whom a private parent must not name.
      link: link && (isNamedRelative(relative) ? link : { ...link, confirmedByHandle: null }),
      occurrenceCount: relative.isExpandable ? occurrences.length : 1,
      isExpandable: relative.isExpandable,
    };
  });
}

/** The five generations above a gecko, as `viewer` may see them, and the gecko's own coefficient. */
export async function getLineage(
  context: Context,
  viewer: Viewer,
  geckoId: string,
): Promise<Lineage> {
  const generationCount = WINDOW_GENERATION_COUNT + 1;
  const { database } = context;
  const pedigree = await loadDetailedGenerations(database, viewer, [geckoId], generationCount);
  const root = pedigree.get(geckoId);
  if (!root || !isNamedRelative(root.relative)) throw createNotFoundError("Gecko", geckoId);

  const nodes = toLineageNodes(context, listFilledSlots(pedigree, root));
  return {
    nodes,
    ...assessInbreeding(pedigree, root),
    hasPendingLinks: hasPendingLink(pedigree),
    hasVerifiedBloodline: root.links.filter(({ state }) => state === "verified").length === 2,
  };
}
