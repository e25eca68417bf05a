import readExcelFile from "read-excel-file/node";
import { ApiError } from "../../../http/api-error.ts";
import { repackWorkbook } from "./repack-workbook.ts";
import { cleanCell, countFilledCells, type Sheet } from "./sheet.ts";

/** Spreadsheet programs show 15 significant digits; the rest is binary rounding noise. */
const SIGNIFICANT_DIGIT_COUNT = 15;
const MAX_TEXT_LENGTH = 8_000_000;

export async function readWorkbook(file: Buffer): Promise<Sheet[]> {
  try {
    const worksheets = await readExcelFile(repackWorkbook(file));
    assertTextLength(worksheets.flatMap(({ data }) => data));
    return worksheets.map(({ sheet, data }) => ({
      name: cleanCell(sheet),
      rows: data.flatMap((values, index) => {
        const cells = values.map(formatCellValue);
        return countFilledCells(cells) > 0 ? [{ rowNumber: index + 1, cells }] : [];
      }),
    }));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError("import_unreadable_workbook", `File is not a valid XLSX workbook: ${error}`);
  }
}

/** A workbook stores a repeated text once, so its cells can hold far more than its XML. */
function assertTextLength(rows: unknown[][]): void {
  let textLength = 0;
  for (const values of rows) {
    for (const value of values) textLength += typeof value === "string" ? value.length : 1;
    if (textLength > MAX_TEXT_LENGTH) {
      const detail = `Cells hold over ${MAX_TEXT_LENGTH} characters`;
      throw new ApiError("import_workbook_too_large", detail);
    }
  }
}

function formatCellValue(value: string | number | boolean | Date | null): string {
  if (value === null) return "";
  if (value instanceof Date) return value.toISOString().slice(0, "YYYY-MM-DD".length);
  if (typeof value === "number") return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  return cleanCell(String(value));
}
