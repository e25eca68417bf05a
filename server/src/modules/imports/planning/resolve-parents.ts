import { randomUUID } from "node:crypto";
import { LIMITS } from "../../../limits.ts";
import { PARENT_SEXES } from "../../lineage/parent-rules.ts";
import { PARENT_ID_FIELDS, type ParentRole } from "../../lineage/pedigree.ts";
import type { Cell, ProblemCode, ReportProblem } from "../problems.ts";
import type { Collection, KnownParent } from "./collection.ts";
import { toNameKey } from "./lookup.ts";
import { findGeckos, indexParentCandidates, type ParentCandidates } from "./parent-candidates.ts";
import { readText, toSingleLine } from "./parse-row.ts";
import type { PlannedGecko } from "./plan-geckos.ts";
import type { MappedRow } from "./select-gecko-rows.ts";

export type NewExternalAncestor = KnownParent & { sex: "male" | "female" };

/** What a row says about one parent. `texts` has the ID code first, and `cell` prefers the name. */
type ParentReference = { cell: Cell; texts: string[]; crestkinId?: string };

const PARENT_LIST_SEPARATOR = /[,;/|&+]| (?:or|and) /i;

export function getParentReference(row: MappedRow, role: ParentRole): ParentReference | undefined {
  const codeCell = row.cells[`${role}IdCode`];
  const nameCell = row.cells[role];
  const cell = nameCell ?? codeCell;
  const texts = [codeCell, nameCell].flatMap((source) => source?.text ?? []);
  return cell && { cell, texts, crestkinId: row.cells[`${role}CrestkinId`]?.text.toLowerCase() };
}

function isNamedBy({ texts }: ParentReference, parent: KnownParent): boolean {
  const keys = [parent.name, parent.idCode ?? ""].map(toNameKey);
  return keys.includes(toNameKey(texts[0] ?? ""));
}

/** A parent, the code of a problem, or undefined for an outside animal that is new. */
type Resolution = KnownParent | ProblemCode | undefined;

function selectOnlyMatch(matches: KnownParent[]): Resolution {
  return matches.length > 1 ? "ambiguousParent" : matches[0];
}

function findParent(
  candidates: ParentCandidates,
  reference: ParentReference,
  currentParent: KnownParent | undefined,
): Resolution {
  const { texts, crestkinId } = reference;
  const identifiedParent = candidates.byCrestkinId.get(crestkinId ?? "");
  if (identifiedParent) {
    return isNamedBy(reference, identifiedParent) ? identifiedParent : "conflictingParent";
  }

  // An exported id that is not in the collection is an outside animal, whatever its name or code.
  const geckos = crestkinId ? [] : findGeckos(candidates, texts);
  if (currentParent && isNamedBy(reference, currentParent)) {
    const belongsToOtherKeeper = !candidates.byId.has(currentParent.id);
    if (belongsToOtherKeeper || geckos.length !== 1) return currentParent;
  }
  return selectOnlyMatch(geckos) ?? findExternalAncestor(candidates, reference);
}

/** A row that is left out, or a list of possible parents, must not become an external ancestor. */
function findExternalAncestor(
  candidates: ParentCandidates,
  { cell, texts, crestkinId }: ParentReference,
): Resolution {
  if (texts.some((text) => candidates.skippedKeys.has(toNameKey(text)))) return "skippedParent";
  const listedTexts = cell.text.split(PARENT_LIST_SEPARATOR).map((text) => text.trim());
  if (!crestkinId && findGeckos(candidates, listedTexts).length > 0) return "multipleParents";
  return selectOnlyMatch(candidates.externalAncestorsByName.get(toNameKey(cell.text)) ?? []);
}

/** Finds the parent that a row names. Every row that names one outside animal shares its record. */
export function createParentResolver(
  planned: PlannedGecko[],
  collection: Collection,
  skippedRows: MappedRow[],
  report: ReportProblem,
) {
  const candidates = indexParentCandidates(planned, collection, skippedRows);
  const newAncestors = new Map<string, NewExternalAncestor>();

  function getNewAncestor({ cell: { text }, crestkinId }: ParentReference, role: ParentRole) {
    const key = `${toNameKey(text)} ${crestkinId ?? ""}`;
    const ancestor = newAncestors.get(key) ?? {
      id: randomUUID(),
      name: toSingleLine(text),
      idCode: null,
      isExternal: true,
      sex: PARENT_SEXES[role],
    };
    newAncestors.set(key, ancestor);
    return ancestor;
  }

  function resolveParent({ existing }: PlannedGecko, role: ParentRole, reference: ParentReference) {
    if (readText(reference.cell, LIMITS.geckoNameMaxLength, report) === undefined) return undefined;
    const currentParent = collection.parents.get(existing?.[PARENT_ID_FIELDS[role]] ?? "");
    const result = findParent(candidates, reference, currentParent);
    if (typeof result !== "string") return result ?? getNewAncestor(reference, role);
    report(result, reference.cell);
    return undefined;
  }

  return {
    resolveParent,
    getParent: (id: string) => candidates.byId.get(id) ?? collection.parents.get(id),
    listNewAncestors: () => [...newAncestors.values()],
  };
}
