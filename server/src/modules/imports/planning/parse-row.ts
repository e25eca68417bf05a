import type { GeckoRow } from "../../../db/schema/geckos.ts";
import { createTextSchema } from "../../../http/schemas.ts";
import { LIMITS } from "../../../limits.ts";
import { gramsSchema } from "../../weights/schemas.ts";
import type { DateField } from "../fields.ts";
import type { Cell, ProblemCode, ReportProblem } from "../problems.ts";
import { parseSex, parseStatus, parseYesNo } from "../values/parse-choices.ts";
import { parseDate, type ParsedDate } from "../values/parse-date.ts";
import { parseWeight } from "../values/parse-weight.ts";
import type { DateOrders } from "./decide-date-orders.ts";
import type { MappedRow } from "./select-gecko-rows.ts";

/** Each value is undefined where its cell is blank or has an error. */
export interface ParsedRow extends MappedRow {
  name?: string;
  idCode?: string;
  sex?: GeckoRow["sex"];
  hatch?: ParsedDate;
  status?: GeckoRow["status"];
  notes?: string;
  /** `date` is null for a weight that the sheet does not date. */
  weight?: { grams: number; date: string | null };
}

export interface RowContext {
  dateOrders: DateOrders;
  latestDate: string;
  report: ReportProblem;
}

/** Returns undefined when the name or the ID code is invalid, which leaves the row out. */
export function parseRow(row: MappedRow, context: RowContext): ParsedRow | undefined {
  const { cells } = row;
  const { report } = context;
  const name = readText(cells.name, LIMITS.geckoNameMaxLength, report);
  const idCode = readText(cells.idCode, LIMITS.idCodeMaxLength, report);
  if ((cells.name && name === undefined) || (cells.idCode && idCode === undefined))
    return undefined;

  return {
    ...row,
    name: name && toSingleLine(name),
    idCode: idCode && toSingleLine(idCode),
    sex: readSex(cells.sex, report),
    hatch: readHatchDate(row, context),
    status: readCell(cells.status, parseStatus, "invalidStatus", report),
    notes: readText(cells.notes, LIMITS.notesMaxLength, report),
    weight: readWeight(row, context),
  };
}

export function toSingleLine(text: string): string {
  return text.replace(/[\n\t]+/g, " ");
}

function hasAtMostLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || createTextSchema(maxLength).safeParse(text).success;
}

export function readText(cell: Cell | undefined, maxLength: number, report: ReportProblem) {
  if (!cell || hasAtMostLength(cell.text, maxLength)) return cell?.text;
  report("tooLong", cell, String(maxLength));
  return undefined;
}

function readCell<Value>(
  cell: Cell | undefined,
  parseText: (text: string) => Value | undefined,
  errorCode: ProblemCode,
  report: ReportProblem,
): Value | undefined {
  const value = cell && parseText(cell.text);
  if (cell && value === undefined) report(errorCode, cell);
  return value;
}

function readSex(cell: Cell | undefined, report: ReportProblem) {
  const parsed = readCell(cell, parseSex, "invalidSex", report);
  if (!cell || !parsed?.isGuess) return parsed?.sex;
  report("sexGuess", cell);
  return undefined;
}

function readDate(row: MappedRow, field: DateField, context: RowContext): ParsedDate | undefined {
  const { dateOrders, latestDate, report } = context;
  const cell = row.cells[field];
  const order = dateOrders[field];
  if (!cell || !order) return undefined;
  const parsed = readCell(cell, (text) => parseDate(text, order), "invalidDate", report);
  if (!parsed || parsed.date <= latestDate) return parsed;
  report("futureDate", cell);
  return undefined;
}

function readHatchDate(row: MappedRow, context: RowContext): ParsedDate | undefined {
  const hatch = readDate(row, "hatchDate", context);
  const isMarked = readCell(row.cells.hatchApprox, parseYesNo, "invalidYesNo", context.report);
  return hatch && { date: hatch.date, isApproximate: hatch.isApproximate || isMarked === true };
}

function readWeight(row: MappedRow, context: RowContext): ParsedRow["weight"] {
  const cell = row.cells.weight;
  const weight = readCell(cell, parseWeight, "invalidWeight", context.report);
  if (!cell || !weight) return undefined;
  const { grams, isRounded } = weight;
  if (!gramsSchema.safeParse(grams).success) {
    context.report("invalidWeight", cell);
    return undefined;
  }
  if (isRounded) context.report("weightRounded", cell, String(grams));
  if (!row.cells.weightDate) return { grams, date: null };
  const date = readDate(row, "weightDate", context)?.date;
  return date === undefined ? undefined : { grams, date };
}
