import { ApiError } from "../../../http/api-error.ts";
import type { ImportField } from "../fields.ts";
import { assertColumnCount, assertRowCount } from "../limits.ts";
import type { ImportOptions } from "../schemas.ts";
import { isCrestedGecko } from "../values/parse-choices.ts";
import { toKeyword } from "../values/keywords.ts";
import { findBestHeader } from "./find-header.ts";
import { findHeaderField } from "./header-aliases.ts";
import { readSpreadsheet } from "./read-spreadsheet.ts";
import type { Sheet, SheetRow } from "./sheet.ts";

export interface Column {
  index: number;
  header: string;
  field: ImportField | null;
}

export interface Table {
  /** Empty for a text file. */
  sheetNames: string[];
  sheetIndex: number;
  isHeaderRecognized: boolean;
  columns: Column[];
  rows: SheetRow[];
}

export type TableOptions = Pick<ImportOptions, "sheetIndex" | "hasHeader" | "columns">;

/** Finds the table in `file`, below any title rows, and maps its columns to fields. */
export async function readTable(file: Buffer, options: TableOptions): Promise<Table> {
  const sheets = (await readSpreadsheet(file)).filter((sheet) => sheet.rows.length > 0);
  const best = findBestHeader(selectSheets(sheets, options.sheetIndex));
  if (!best) throw new ApiError("import_empty", "File has no filled row");

  const sheet = best.source;
  const header = options.hasHeader === false ? null : best.row;
  const rows = sheet.rows.filter((row) => row.rowNumber > (header?.rowNumber ?? 0));
  const columnCount = header?.cells.length ?? best.row.cells.length;
  if (rows.length === 0) throw new ApiError("import_empty", "File has no row below its header");
  assertRowCount(rows.length);
  assertColumnCount(columnCount);

  const headers = Array.from({ length: columnCount }, (_, index) => header?.cells[index] ?? "");
  const fields = options.columns ?? detectFields(headers, rows);
  return {
    sheetNames: sheets.flatMap(({ name }) => name ?? []),
    sheetIndex: sheets.indexOf(sheet),
    isHeaderRecognized: best.knownFieldCount > 1,
    columns: headers.map((text, index) => ({ index, header: text, field: fields[index] ?? null })),
    rows,
  };
}

function selectSheets(sheets: Sheet[], sheetIndex: number | undefined): Sheet[] {
  return sheetIndex === undefined ? sheets : sheets.slice(sheetIndex, sheetIndex + 1);
}

function detectFields(headers: string[], rows: SheetRow[]): (ImportField | null)[] {
  const matches = headers.map((header, index) =>
    isOwnCategoryColumn(header, index, rows) ? undefined : findHeaderField(header),
  );
  return matches.map((match, index) => {
    if (!match) return null;
    const isOutranked = matches.some(
      (other, otherIndex) =>
        other?.field === match.field &&
        (other.rank < match.rank || (other.rank === match.rank && otherIndex < index)),
    );
    // Traits are often spread over columns, such as "Color" and "Pattern".
    return isOutranked && match.field !== "traits" ? null : match.field;
  });
}

/** MorphMarket's "Category*" is the species; a keeper's own "Category" can be anything. */
function isOwnCategoryColumn(header: string, index: number, rows: SheetRow[]): boolean {
  return (
    toKeyword(header) === "category" &&
    !header.endsWith("*") &&
    !rows.some((row) => isCrestedGecko(row.cells[index] ?? ""))
  );
}
