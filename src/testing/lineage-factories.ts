import type { Schemas } from "@/api/types";
import { getSlotRole } from "@/utils/lineage/tree-layout";

import { apiServer, http } from "./mock-api";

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

function createParentLink(fields: Partial<ParentLink> = {}): ParentLink {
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

export function serveLineage(
  nodes: Schemas["LineageNode"][],
  fields: Partial<Schemas["Lineage"]> = {},
): void {
  const lineage: Schemas["Lineage"] = {
    nodes,
    coefficient: 0,
    rating: "ok",
    knownSlotCount: nodes.length - 1,
    isIncomplete: true,
    hasPendingLinks: false,
    hasVerifiedBloodline: false,
    ...fields,
  };
  apiServer.use(http.get("/geckos/{id}/lineage", ({ response }) => response(200).json(lineage)));
}

export function createOffspring(
  child: GeckoRelative,
  fields: Partial<Schemas["Offspring"]> = {},
): Schemas["Offspring"] {
  const link = createParentLink({ id: `link-${child.id}` });
  return { child, mate: null, isMatePending: false, link, ...fields };
}

export function createHatchlings(count: number): Schemas["Offspring"][] {
  return Array.from({ length: count }, (_, index) =>
    createOffspring(createRelative(`Hatchling ${index}`)),
  );
}

/** The cursor is the index of a page's first item. */
export function serveOffspring(offspring: Schemas["Offspring"][]): void {
  apiServer.use(
    http.get("/geckos/{id}/offspring", ({ query, response }) => {
      const start = Number(query.get("cursor"));
      const end = start + Number(query.get("limit"));
      const nextCursor = end < offspring.length ? String(end) : null;
      return response(200).json({ items: offspring.slice(start, end), nextCursor });
    }),
  );
}
