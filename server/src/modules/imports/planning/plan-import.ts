import type { QueryExecutor } from "../../../db/database.ts";
import type { UserRow } from "../../../db/schema/users.ts";
import { assertNotInFuture, getLatestCalendarDate } from "../../geckos/rules.ts";
import { createViewer } from "../../visibility/viewer.ts";
import { createProblem, type ImportProblem, type ReportProblem } from "../problems.ts";
import { loadCollection } from "../queries.ts";
import type { Table } from "../reading/read-table.ts";
import type { DateQuestion, ImportOptions } from "../schemas.ts";
import { decideDateOrders } from "./decide-date-orders.ts";
import { mapRows } from "./map-rows.ts";
import { matchRows } from "./match-rows.ts";
import { parseRow } from "./parse-row.ts";
import { planGeckos, type PlannedGecko } from "./plan-geckos.ts";
import { planParents, type ParentPlan } from "./plan-parents.ts";
import { planWeights, type PlannedWeight } from "./plan-weights.ts";
import { revertContradictingEdits } from "./revert-contradicting-edits.ts";
import { selectGeckoRows } from "./select-gecko-rows.ts";

/** What an import would save. It leaves out every cell and row that has an error. */
export interface ImportPlan {
  table: Table;
  geckos: PlannedGecko[];
  parents: ParentPlan;
  weights: Map<string, PlannedWeight>;
  dateQuestions: DateQuestion[];
  problems: ImportProblem[];
}

export function hasIdentifyingColumn({ columns }: Table): boolean {
  return columns.some(({ field }) => field === "name" || field === "idCode");
}

/** The preview and the import both run this, so the keeper confirms exactly what is saved. */
export async function planImport(
  executor: QueryExecutor,
  user: UserRow,
  table: Table,
  options: ImportOptions,
  now: Date,
): Promise<ImportPlan> {
  if (options.weightDate) assertNotInFuture(options.weightDate, "weightDate", now);
  const problems: ImportProblem[] = [];
  const report: ReportProblem = (...problem) => problems.push(createProblem(...problem));
  const latestDate = getLatestCalendarDate(now);

  const readableTable = hasIdentifyingColumn(table) ? table : { ...table, rows: [] };
  const { rows, refusedRows } = selectGeckoRows(readableTable, report);
  const { dateOrders, dateQuestions } = decideDateOrders(readableTable, options, latestDate);
  const parseResults = await mapRows(rows, (row) =>
    parseRow(row, { dateOrders, latestDate, report }),
  );
  const parsedRows = parseResults.filter((row) => row !== undefined);

  const weightDates = parsedRows.flatMap(({ weight }) => weight?.date ?? options.weightDate ?? []);
  const collection = await loadCollection(executor, createViewer(user, now), weightDates);
  const matches = matchRows(parsedRows, collection.geckos, report);
  const settings = { handle: user.handle, visibility: options.visibility, now };
  const geckos = await planGeckos(matches, collection.geckos, settings, report);
  revertContradictingEdits(geckos, collection.links, report);

  const plannedRowNumbers = new Set(geckos.map(({ row }) => row.label.rowNumber));
  const skippedRows = [...refusedRows, ...rows].filter(
    ({ label }) => !plannedRowNumbers.has(label.rowNumber),
  );
  const parents = planParents(geckos, collection, skippedRows, report);
  const weights = planWeights(geckos, collection, options.weightDate);
  return { table, geckos, parents, weights, dateQuestions, problems };
}
