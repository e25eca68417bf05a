import type { DetailedMember } from "./pedigree-queries.ts";
import { PARENT_ID_FIELDS, type Pedigree } from "./pedigree.ts";

/** Includes the links above a private ancestor, because the coefficient counts them too. */
export function hasPendingLink(window: Pedigree<DetailedMember>): boolean {
  return [...window.values()].some((member) =>
    member.links.some(
      ({ role, state }) => state === "pending" && window.has(member[PARENT_ID_FIELDS[role]] ?? ""),
    ),
  );
}

export function removePendingLinks(window: Pedigree<DetailedMember>): Pedigree {
  return new Map(
    [...window].map(([id, { sireId, damId, links }]) => {
      const pendingRoles = links.filter(({ state }) => state === "pending").map(({ role }) => role);
      return [
        id,
        {
          sireId: pendingRoles.includes("sire") ? null : sireId,
          damId: pendingRoles.includes("dam") ? null : damId,
        },
      ];
    }),
  );
}
