import { PARENT_ID_FIELDS, type ParentRole } from "../lineage/pedigree.ts";
import type { ImportField } from "./fields.ts";
import { listEditedFields, type PlannedGecko } from "./planning/plan-geckos.ts";
import { hasIdentifyingColumn, type ImportPlan } from "./planning/plan-import.ts";
import { getSlotKey, listPlannedLinks } from "./planning/plan-parents.ts";
import { toExcerpt, type ImportProblem } from "./problems.ts";
import type { Table } from "./reading/read-table.ts";
import type { ImportGecko, ImportPreview } from "./schemas.ts";

function toImportParent({ parents }: ImportPlan, gecko: PlannedGecko, role: ParentRole) {
  const parent =
    parents.links.get(getSlotKey(gecko.id, role))?.parent ??
    parents.getParent(gecko.existing?.[PARENT_ID_FIELDS[role]] ?? "");
  return parent
    ? { name: parent.name, idCode: parent.idCode, isExternal: parent.isExternal }
    : null;
}

function toImportGecko(plan: ImportPlan, gecko: PlannedGecko): ImportGecko {
  const { id, row, existing, fields } = gecko;
  const { name, idCode, sex, hatchDate, hatchApprox, morph, traits, status, visibility } = fields;
  const weight = plan.weights.get(id);
  const changedFields: ImportField[] = existing
    ? [
        ...listEditedFields(gecko),
        ...listPlannedLinks(plan.parents, [gecko]).map(({ role }) => role),
        ...(weight ? (["weight"] as const) : []),
      ]
    : [];
  const updateAction = changedFields.length > 0 ? "update" : "unchanged";
  return {
    rowNumber: row.label.rowNumber,
    action: existing ? updateAction : "create",
    changedFields,
    name,
    idCode,
    sex,
    hatchDate,
    hatchApprox,
    morph,
    traits,
    status,
    visibility,
    notes: fields.notes,
    sire: toImportParent(plan, gecko, "sire"),
    dam: toImportParent(plan, gecko, "dam"),
    weight: weight ? { grams: weight.grams, date: weight.date } : null,
  };
}

function listBlockers(plan: ImportPlan): ImportPreview["blockers"] {
  const blockers: ImportPreview["blockers"] = [];
  if (!hasIdentifyingColumn(plan.table)) blockers.push("nameColumn");
  if (plan.dateQuestions.some(({ answer }) => answer === null)) blockers.push("dateOrder");
  if ([...plan.weights.values()].some(({ date }) => date === null)) blockers.push("weightDate");
  if (plan.problems.some(({ severity }) => severity === "error")) blockers.push("errors");
  return blockers;
}

function listColumns({ columns, rows }: Table): ImportPreview["columns"] {
  return columns.flatMap(({ index, header, field }) => {
    const example = rows.find(({ cells }) => cells[index])?.cells[index] ?? "";
    if (header === "" && example === "") return [];
    return { index, header: toExcerpt(header), field, example: toExcerpt(example) };
  });
}

/** Errors first, then in reading order. */
function compareProblems(first: ImportProblem, second: ImportProblem): number {
  return (
    first.severity.localeCompare(second.severity) ||
    first.rowNumber - second.rowNumber ||
    (first.columnIndex ?? -1) - (second.columnIndex ?? -1)
  );
}

export function toPreview(plan: ImportPlan): ImportPreview {
  const { table } = plan;
  const geckos = plan.geckos.map((gecko) => toImportGecko(plan, gecko));
  const countGeckos = (action: ImportGecko["action"]) =>
    geckos.filter((gecko) => gecko.action === action).length;
  return {
    blockers: listBlockers(plan),
    summary: {
      createdCount: countGeckos("create"),
      updatedCount: countGeckos("update"),
      unchangedCount: countGeckos("unchanged"),
      skippedCount: table.rows.length - geckos.length,
      externalAncestorCount: plan.parents.newAncestors.length,
      weightCount: plan.weights.size,
    },
    dateQuestions: plan.dateQuestions,
    undatedWeightCount: [...plan.weights.values()].filter(({ isUndated }) => isUndated).length,
    problems: plan.problems.toSorted(compareProblems),
    geckos,
    columns: listColumns(table),
    isHeaderRecognized: table.isHeaderRecognized,
    sheetNames: table.sheetNames,
    sheetIndex: table.sheetIndex,
  };
}
