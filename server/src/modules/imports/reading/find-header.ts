import { HEADER_SEARCH_ROW_COUNT, MAX_IMPORT_COLUMN_COUNT } from "../limits.ts";
import { findHeaderField } from "./header-aliases.ts";
import { countFilledCells, type SheetRow } from "./sheet.ts";

interface HeaderCandidate<Source> {
  source: Source;
  row: SheetRow;
  knownFieldCount: number;
  filledCellCount: number;
}

/**
 * Finds the row that names the most fields, among the top rows of all `sources`.
 * A tie goes to the fuller row, then to the earlier one. Where no row names a field,
 * that is the first row of the widest table.
 */
export function findBestHeader<Source extends { rows: SheetRow[] }>(
  sources: Source[],
): HeaderCandidate<Source> | undefined {
  const candidates = sources.flatMap((source) =>
    source.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => ({
      source,
      row,
      knownFieldCount: countKnownFields(row.cells),
      filledCellCount: countFilledCells(row.cells),
    })),
  );
  return candidates.toSorted(
    (first, second) =>
      second.knownFieldCount - first.knownFieldCount ||
      second.filledCellCount - first.filledCellCount,
  )[0];
}

function countKnownFields(cells: string[]): number {
  const fields = cells.slice(0, MAX_IMPORT_COLUMN_COUNT).flatMap((cell) => {
    const match = findHeaderField(cell);
    return match ? [match.field] : [];
  });
  return new Set(fields).size;
}
