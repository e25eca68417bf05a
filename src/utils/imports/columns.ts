import type { TFunction } from "i18next";

import type { Schemas } from "@/api/types";

type ImportField = Schemas["ImportField"];

const MULTI_COLUMN_FIELDS: ImportField[] = ["traits", "notes"];
const LETTER_COUNT = 26;

/** A spreadsheet's name for a column: 0 is "A" and 26 is "AA". */
function getColumnLetters(index: number): string {
  const letter = String.fromCharCode("A".charCodeAt(0) + (index % LETTER_COUNT));
  return index < LETTER_COUNT
    ? letter
    : getColumnLetters(Math.floor(index / LETTER_COUNT) - 1) + letter;
}

export function getColumnName({ header, index }: Schemas["ImportColumn"], t: TFunction): string {
  return header || t("imports.column", { letters: getColumnLetters(index) });
}

/**
 * Returns the `columns` option after `field` is assigned to `columnIndex`. A field that takes one
 * column leaves the column that had it.
 */
export function assignField(
  columns: Pick<Schemas["ImportColumn"], "index" | "field">[],
  columnIndex: number,
  field: ImportField | null,
): string {
  const isExclusive = field !== null && !MULTI_COLUMN_FIELDS.includes(field);
  const fields: (ImportField | null)[] = [];
  for (const column of columns) {
    fields[column.index] = isExclusive && column.field === field ? null : column.field;
  }
  fields[columnIndex] = field;
  return fields.join(",");
}
