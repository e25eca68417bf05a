import { ApiError } from "../../http/api-error.ts";
import { LIMITS } from "../../limits.ts";

export const MAX_IMPORT_COLUMN_COUNT = 200;
/** The header is looked for in this many non-empty rows at the top of a sheet. */
export const HEADER_SEARCH_ROW_COUNT = 30;

export function createTooManyRowsError(): ApiError {
  const maxRowCount = LIMITS.importMaxRowCount;
  return new ApiError("import_too_many_rows", `File has over ${maxRowCount} rows`, {
    values: { maxRowCount },
  });
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > LIMITS.importMaxRowCount) throw createTooManyRowsError();
}

export function assertColumnCount(columnCount: number): void {
  const maxColumnCount = MAX_IMPORT_COLUMN_COUNT;
  if (columnCount <= maxColumnCount) return;
  throw new ApiError("import_too_many_columns", `File has over ${maxColumnCount} columns`, {
    values: { maxColumnCount },
  });
}
