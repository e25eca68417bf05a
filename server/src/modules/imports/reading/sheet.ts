import { stripVTControlCharacters } from "node:util";

export interface SheetRow {
  /** The 1-based number that a spreadsheet program shows beside the row. */
  rowNumber: number;
  cells: string[];
}

export interface Sheet {
  /** Null for a text file, which has one unnamed sheet. */
  name: string | null;
  /** Non-empty rows only. */
  rows: SheetRow[];
}

/** Above the limit of every field, so a cell that is cut here is still reported as an error. */
const MAX_CELL_LENGTH = 50_000;
const INVISIBLE_CHARACTERS = /(?![\n\t])[\p{Cc}\u200B\uFEFF]/gu;
const NO_BREAK_SPACES = /[\u00A0\u202F]/g;

export function cleanCell(text: string): string {
  if (text === "") return text;
  const cleanText = stripVTControlCharacters(text)
    .normalize("NFC")
    .replace(/\r\n?/g, "\n")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(NO_BREAK_SPACES, " ")
    .trim();
  return cleanText.length > MAX_CELL_LENGTH ? `${cleanText.slice(0, MAX_CELL_LENGTH)}…` : cleanText;
}

export function countFilledCells(cells: string[]): number {
  return cells.filter((cell) => cell !== "").length;
}
