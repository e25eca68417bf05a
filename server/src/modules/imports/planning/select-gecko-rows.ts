import type { ImportField } from "../fields.ts";
import type { Cell, ReportProblem } from "../problems.ts";
import { findHeaderField } from "../reading/header-aliases.ts";
import type { Column, Table } from "../reading/read-table.ts";
import { countFilledCells, type SheetRow } from "../reading/sheet.ts";
import { isPlaceholder, toKeyword } from "../values/keywords.ts";
import { isCrestedGecko } from "../values/parse-choices.ts";

/** A row's filled cells by field. `label` stands for the whole row in a problem. */
export type MappedRow = { label: Cell; cells: Partial<Record<ImportField, Cell>> };

const SPREADSHEET_ERROR = /^#(DIV\/0!|NAME\?|NULL!|NUM!|REF!|VALUE!|ERROR!|N\/A)$/;
/** Crestkin's export, like other programs, puts an apostrophe before the start of a formula. */
const FORMULA_GUARD = /^'(?=[=+\-@\t＝＋－＠])/;
const SUMMARY_LABEL = /^((grand |sub ?)?totals?|sum|average|avg|summe|gesamt|합계|평균)$/;
const UNIT_LABEL = /^(g|grams?|m f( u)?|(dd mm|mm dd) y+|y+ mm dd|)$/;
const FREE_TEXT_FIELDS: ImportField[] = ["name", "notes"];
const MIN_WIDE_TABLE_FIELD_COUNT = 4;

/** Sorts the rows into those that describe a crested gecko and those that are left out. */
export function selectGeckoRows(table: Table, report: ReportProblem) {
  const rows: MappedRow[] = [];
  const refusedRows: MappedRow[] = [];
  const columnCount = table.columns.length;
  const shortestRowLength = Math.min(...table.rows.map(({ cells }) => cells.length));
  const isWideTable =
    table.columns.filter(({ field }) => field).length >= MIN_WIDE_TABLE_FIELD_COUNT;

  for (const sheetRow of table.rows) {
    const row = toMappedRow(sheetRow, table.columns, report);
    const { species, name, idCode } = row.cells;
    if (isAnnotationRow(sheetRow, row, table.columns)) {
      report("notAGecko", row.label);
    } else if (countFilledCells(sheetRow.cells.slice(columnCount)) > 0) {
      report("extraCells", row.label);
      refusedRows.push(row);
    } else if (species && !isCrestedGecko(species.text)) {
      report("otherSpecies", species, row.label.text);
    } else {
      if (sheetRow.cells.length > Math.max(columnCount, shortestRowLength)) {
        report("trailingCells", row.label);
      }
      if (isWideTable && (name ?? idCode) && countFilledCells(sheetRow.cells) === 1) {
        report("onlyName", row.label);
      }
      rows.push(row);
    }
  }
  return { rows, refusedRows };
}

function toMappedRow(sheetRow: SheetRow, columns: Column[], report: ReportProblem): MappedRow {
  const { rowNumber } = sheetRow;
  const cells: MappedRow["cells"] = {};
  for (const { index, field } of columns) {
    const text = (sheetRow.cells[index] ?? "").replace(FORMULA_GUARD, "");
    if (field === null || text === "") continue;
    if (!FREE_TEXT_FIELDS.includes(field) && isPlaceholder(text)) continue;

    const cell = { rowNumber, columnIndex: index, text };
    const earlierCell = cells[field];
    if (SPREADSHEET_ERROR.test(text)) report("spreadsheetError", cell);
    else if (earlierCell) earlierCell.text += `${field === "notes" ? "\n" : ", "}${text}`;
    else cells[field] = cell;
  }
  const text = (cells.name ?? cells.idCode)?.text ?? sheetRow.cells.find((cell) => cell !== "");
  return { label: { rowNumber, columnIndex: null, text: text ?? "" }, cells };
}

/** A totals row, a row of units, a repeated header, a divider, or a row with no mapped value. */
function isAnnotationRow(sheetRow: SheetRow, { cells }: MappedRow, columns: Column[]): boolean {
  const filledCells = sheetRow.cells.filter((cell) => cell !== "");
  const repeatedHeaders = columns.filter(
    ({ index, header }) => header === sheetRow.cells[index] && findHeaderField(header),
  );
  const isSummary =
    SUMMARY_LABEL.test(toKeyword(filledCells[0] ?? "")) &&
    !cells.sex &&
    !cells.morph &&
    !cells.crestkinId;
  const isUnitRow = !cells.name && filledCells.every((cell) => UNIT_LABEL.test(toKeyword(cell)));
  const isDivider = filledCells.every((cell) => /^(```\w*|[-=_*]+)$/.test(cell));
  return (
    isSummary ||
    isUnitRow ||
    isDivider ||
    repeatedHeaders.length > 1 ||
    Object.keys(cells).length === 0
  );
}
