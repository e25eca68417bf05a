import { randomUUID } from "node:crypto";
import { LIMITS } from "../../../limits.ts";
import { PARENT_SEXES } from "../../lineage/parent-rules.ts";
import { PARENT_ID_FIELDS, type ParentRole } from "../../lineage/pedigree.ts";
import type { Cell, ProblemCode, ReportProblem } from "../problems.ts";
import type { Collection, KnownParent } from "./collection.ts";
import { groupByName, toCodeKey, toNameKey } from "./lookup.ts";
import { readText, toSingleLine } from "./parse-row.ts";
import type { PlannedGecko } from "./plan-geckos.ts";
import type { MappedRow } from "./select-gecko-rows.ts";

export type NewExternalAncestor = KnownParent & { sex: "male" | "female" };

/** What a row says about one parent. `cell` is the most readable of its cells. */
type ParentReference = { cell: Cell; texts: string[]; crestkinId?: string };

const PARENT_LIST_SEPARATOR = /[,;/|&+]| (?:or|and) /i;
const NAME_WITH_CODE = /^[^()]+\(([^()]+)\)$/;

export function getParentReference(row: MappedRow, role: ParentRole): ParentReference | undefined {
  const codeCell = row.cells[`${role}IdCode`];
  const nameCell = row.cells[role];
  const cell = nameCell ?? codeCell;
  const texts = [codeCell, nameCell].flatMap((source) => source?.text ?? []);
  return cell && { cell, texts, crestkinId: row.cells[`${role}CrestkinId`]?.text.toLowerCase() };
}

/** Indexes the collection as it will be after the import, so that row order does not matter. */
function indexCandidates(
  planned: PlannedGecko[],
  collection: Collection,
  skippedRows: MappedRow[],
) {
  const byId = new Map(collection.externalAncestors.map((ancestor) => [ancestor.id, ancestor]));
  const savedAndPlanned = [
    ...collection.geckos,
    ...planned.map(({ id, fields }) => ({ ...fields, id })),
  ];
  for (const { id, name, idCode } of savedAndPlanned) {
    byId.set(id, { id, name, idCode, isExternal: false });
  }
  const geckos = [...byId.values()].filter(({ isExternal }) => !isExternal);
  const byCrestkinId = new Map(byId);
  for (const { id, row } of planned) {
    const parent = byId.get(id);
    if (parent && row.cells.crestkinId)
      byCrestkinId.set(row.cells.crestkinId.text.toLowerCase(), parent);
  }
  return {
    byId,
    byCrestkinId,
    byCode: new Map(geckos.map((gecko) => [toCodeKey(gecko.idCode ?? ""), gecko])),
    byName: groupByName(geckos),
    externalByName: groupByName(collection.externalAncestors),
    skippedKeys: new Set(
      skippedRows.flatMap(({ cells }) =>
        [cells.name, cells.idCode].flatMap((cell) => (cell ? toNameKey(cell.text) : [])),
      ),
    ),
  };
}

type Candidates = ReturnType<typeof indexCandidates>;

function findGeckos(candidates: Candidates, text: string): KnownParent[] {
  const byCode = candidates.byCode.get(toCodeKey(text));
  if (byCode) return [byCode];
  const byBracketedCode = candidates.byCode.get(toCodeKey(NAME_WITH_CODE.exec(text)?.[1] ?? ""));
  return candidates.byName.get(toNameKey(text)) ?? (byBracketedCode ? [byBracketedCode] : []);
}

function isNamedBy({ texts }: ParentReference, parent: KnownParent): boolean {
  const keys = [parent.name, parent.idCode ?? ""].map(toNameKey);
  return keys.includes(toNameKey(texts[0] ?? ""));
}

/** Returns the parent, the code of the problem, or undefined for a name that is new. */
function findParent(
  candidates: Candidates,
  reference: ParentReference,
  currentParent: KnownParent | undefined,
): KnownParent | ProblemCode | undefined {
  const { cell, texts, crestkinId } = reference;
  const identifiedParent = candidates.byCrestkinId.get(crestkinId ?? "");
  if (identifiedParent) {
    return isNamedBy(reference, identifiedParent) ? identifiedParent : "conflictingParent";
  }
  // An exported id that is not in the collection is an outside animal, whatever its name or code.
  const geckos = crestkinId
    ? []
    : (texts.map((text) => findGeckos(candidates, text)).find((matches) => matches.length > 0) ??
      []);
  const isCurrentParentNamed = currentParent && isNamedBy(reference, currentParent);
  const isOtherKeepersParent = currentParent && !candidates.byId.has(currentParent.id);
  if (isCurrentParentNamed && (isOtherKeepersParent || geckos.length !== 1)) return currentParent;
  if (geckos.length > 0) return geckos.length === 1 ? geckos[0] : "ambiguousParent";

  if (texts.some((text) => candidates.skippedKeys.has(toNameKey(text)))) return "skippedParent";
  const listedTexts = crestkinId ? [] : cell.text.split(PARENT_LIST_SEPARATOR);
  if (listedTexts.some((text) => findGeckos(candidates, text.trim()).length > 0)) {
    return "multipleParents";
  }
  const ancestors = candidates.externalByName.get(toNameKey(cell.text)) ?? [];
  return ancestors.length > 1 ? "ambiguousParent" : ancestors[0];
}

/** Finds the parent that a row names. Every row that names one outside animal shares its record. */
export function createParentResolver(
  planned: PlannedGecko[],
  collection: Collection,
  skippedRows: MappedRow[],
  report: ReportProblem,
) {
  const candidates = indexCandidates(planned, collection, skippedRows);
  const newAncestors = new Map<string, NewExternalAncestor>();

  function getNewAncestor({ cell, crestkinId }: ParentReference, role: ParentRole) {
    const text = readText(cell, LIMITS.geckoNameMaxLength, report);
    if (text === undefined) return undefined;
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
