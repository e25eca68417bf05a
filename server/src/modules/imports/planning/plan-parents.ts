import type { Link } from "../../lineage/link-queries.ts";
import {
  findParentRefusals,
  type ParentAssignment,
  type RuleSubject,
} from "../../lineage/parent-rules.ts";
import { PARENT_ID_FIELDS, PARENT_ROLES, type ParentRole } from "../../lineage/pedigree.ts";
import type { Cell, ReportProblem } from "../problems.ts";
import type { Collection, KnownParent } from "./collection.ts";
import type { PlannedGecko } from "./plan-geckos.ts";
import {
  createParentResolver,
  getParentReference,
  type NewExternalAncestor,
} from "./resolve-parents.ts";
import type { MappedRow } from "./select-gecko-rows.ts";

const PROBLEM_CODES_BY_RULE = {
  parent_cycle: "parentCycle",
  parent_sex: "parentSex",
  parent_hatch_date: "parentHatchDate",
} as const;

type PlannedLink = {
  slotKey: string;
  geckoId: string;
  role: ParentRole;
  parent: KnownParent;
  cell: Cell;
};

export interface ParentPlan {
  /** The links to add or replace, by `getSlotKey`. */
  links: Map<string, PlannedLink>;
  newAncestors: NewExternalAncestor[];
  /** A saved parent, under the name that it has after the import. */
  getParent: (id: string) => KnownParent | undefined;
}

export function getSlotKey(geckoId: string, role: ParentRole): string {
  return `${geckoId} ${role}`;
}

export function getVerifiedSlotKeys(links: Link[]): Set<string> {
  const verifiedLinks = links.filter(({ state }) => state === "verified");
  return new Set(verifiedLinks.map(({ childId, role }) => getSlotKey(childId, role)));
}

export function listPlannedLinks({ links }: ParentPlan, geckos: PlannedGecko[]): PlannedLink[] {
  return geckos.flatMap(({ id }) =>
    PARENT_ROLES.flatMap((role) => links.get(getSlotKey(id, role)) ?? []),
  );
}

export function toAssignments(links: PlannedLink[]): ParentAssignment[] {
  return links.map(({ geckoId, role, parent }) => ({
    geckoId,
    [PARENT_ID_FIELDS[role]]: parent.id,
  }));
}

export function planParents(
  planned: PlannedGecko[],
  collection: Collection,
  skippedRows: MappedRow[],
  report: ReportProblem,
): ParentPlan {
  const resolver = createParentResolver(planned, collection, skippedRows, report);
  const verifiedSlotKeys = getVerifiedSlotKeys(collection.links);

  const links = new Map<string, PlannedLink>();
  for (const gecko of planned) {
    for (const role of PARENT_ROLES) {
      const reference = getParentReference(gecko.row, role);
      const parent = reference && resolver.resolveParent(gecko, role, reference);
      if (!parent || parent.id === gecko.existing?.[PARENT_ID_FIELDS[role]]) continue;
      const slotKey = getSlotKey(gecko.id, role);
      if (verifiedSlotKeys.has(slotKey)) report("verifiedLinkKept", reference.cell);
      else links.set(slotKey, { slotKey, geckoId: gecko.id, role, parent, cell: reference.cell });
    }
  }

  const pedigree = buildPedigree(planned, collection, resolver.listNewAncestors());
  removeRefusedLinks(links, pedigree, report);
  const linkedIds = new Set([...links.values()].map(({ parent }) => parent.id));
  const newAncestors = resolver.listNewAncestors().filter(({ id }) => linkedIds.has(id));
  return { links, newAncestors, getParent: resolver.getParent };
}

/** The saved pedigree, with the sexes and hatch dates that the import will store. */
function buildPedigree(
  planned: PlannedGecko[],
  collection: Collection,
  newAncestors: NewExternalAncestor[],
): Map<string, RuleSubject> {
  const pedigree = new Map(collection.pedigree);
  for (const { id, existing, fields } of planned) {
    const { sireId = null, damId = null } = existing ?? {};
    pedigree.set(id, { sex: fields.sex, hatchDate: fields.hatchDate, sireId, damId });
  }
  for (const { id, sex } of newAncestors) {
    pedigree.set(id, { sex, hatchDate: null, sireId: null, damId: null });
  }
  return pedigree;
}

/** A refused slot keeps its saved parent, which can close another cycle, so the check repeats. */
function removeRefusedLinks(
  links: Map<string, PlannedLink>,
  pedigree: Map<string, RuleSubject>,
  report: ReportProblem,
): void {
  const refusals = findParentRefusals(pedigree, toAssignments([...links.values()]));
  for (const { geckoId, role, code } of refusals) {
    const slotKey = getSlotKey(geckoId, role);
    const link = links.get(slotKey);
    if (link) report(PROBLEM_CODES_BY_RULE[code], link.cell, role);
    links.delete(slotKey);
  }
  if (refusals.length > 0) removeRefusedLinks(links, pedigree, report);
}
