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

const INVISIBLE_CHARACTERS = /(?![\n\t])[\p{Cc}\u200B\uFEFF]/gu;
const NO_BREAK_SPACES = /[\u00A0\u202F]/g;

export function cleanCell(text: string): string {
  if (text === "") return text;
  return stripVTControlCharacters(text)
    .normalize("NFC")
    .replace(/\r\n?/g, "\n")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(NO_BREAK_SPACES, " ")
    .trim();
}

export function countFilledCells(cells: string[]): number {
  return cells.filter((cell) => cell !== "").length;
}
