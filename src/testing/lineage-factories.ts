import type { Schemas } from "@/api/types";
import { getSlotRole } from "@/utils/lineage/tree-layout";

type GeckoRelative = Extract<Schemas["Relative"], { kind: "gecko" }>;
type ParentLink = Schemas["ParentLink"];

export function createRelative(name: string, fields: Partial<GeckoRelative> = {}): GeckoRelative {
  return {
    kind: "gecko",
    id: name.toLowerCase(),
    name,
    idCode: "MK-25-001",
    sex: "male",
    hatchDate: null,
    hatchApprox: false,
    morph: "",
    traits: [],
    coverPhoto: null,
    owner: { id: "other-keeper", handle: "mossy" },
    ...fields,
  };
}

export function createParentLink(fields: Partial<ParentLink> = {}): ParentLink {
  return {
    id: "link-1",
    role: "sire",
    state: "verified",
    isRecordedByOwner: true,
    confirmedByHandle: null,
    ...fields,
  };
}

/** Slot 1 is the gecko, and the parents of slot n are 2n and 2n + 1. */
export function createLineageNode(
  slot: number,
  relative: Schemas["Relative"],
  linkFields: Partial<ParentLink> = {},
): Schemas["LineageNode"] {
  const link = createParentLink({ id: `link-${slot}`, role: getSlotRole(slot), ...linkFields });
  return {
    slot,
    relative,
    link: slot === 1 ? null : link,
    occurrenceCount: 1,
    isExpandable: relative.kind !== "private",
  };
}

export function createLineage(nodes: Schemas["LineageNode"][]): Schemas["Lineage"] {
  return {
    nodes,
    coefficient: 0,
    rating: "ok",
    knownSlotCount: nodes.length - 1,
    isIncomplete: true,
    hasPendingLinks: false,
    hasVerifiedBloodline: false,
  };
}
