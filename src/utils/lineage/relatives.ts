import type { TFunction } from "i18next";

import type { Schemas } from "@/api/types";

export type Relative = Schemas["Relative"];
export type NamedRelative = Extract<Relative, { id: string }>;
export type ParentRole = Schemas["ParentLink"]["role"];

export const PARENT_ROLES = ["sire", "dam"] as const;
export const PARENT_ID_FIELDS = { sire: "sireId", dam: "damId" } as const;
export const PARENT_SEXES = { sire: "male", dam: "female" } as const;
export const PEDIGREE_SLOT_COUNT = 62;

export function isNamedRelative(relative: Relative): relative is NamedRelative {
  return "id" in relative;
}

export function findParentNode(nodes: readonly Schemas["LineageNode"][], role: ParentRole) {
  return nodes.find(({ slot, link }) => slot <= 3 && link?.role === role);
}

export function getAncestorName(t: TFunction, relative: Relative): string {
  return isNamedRelative(relative) ? relative.name : t(`lineage.ancestors.${relative.kind}`);
}

/** "Private" for "Private ancestor", where a node has no room for more. */
export function getShortAncestorName(t: TFunction, relative: Relative): string {
  return isNamedRelative(relative) ? relative.name : t(`lineage.kinds.${relative.kind}`);
}

/** Says who stands behind a link: "Recorded by owner" or "Confirmed by @handle". */
export function describeLink(t: TFunction, link: Schemas["ParentLink"]): string {
  if (link.state !== "verified") return t(`lineage.linkStates.${link.state}`);
  if (link.isRecordedByOwner) return t("lineage.recordedByOwner");
  return link.confirmedByHandle
    ? t("lineage.confirmedBy", { handle: link.confirmedByHandle })
    : t("lineage.confirmed");
}
