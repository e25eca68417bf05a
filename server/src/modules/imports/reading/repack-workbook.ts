import { strToU8, Unzip, UnzipInflate, zipSync } from "fflate";

import { ApiError } from "../../../http/api-error.ts";

const MAX_INFLATED_BYTES = 16 * 1024 * 1024;
const MAX_GRID_CELL_COUNT = 1_500_000;
/** Deflate expands about 1,000-fold at most, which bounds the overshoot of one chunk to 4 MB. */
const INPUT_CHUNK_BYTES = 4096;
const XML_PART_NAME = /\.xml(\.rels)?$/;
const ROW_OR_CELL_TAG = /<(?:\w+:)?(?:row|c)\s[^<>]*>/g;
const ERROR_CELL_TYPE = /(<(?:\w+:)?c\s[^<>]*\bt=")e"/g;
const REFERENCE_ATTRIBUTE = /\sr\s*=\s*["']([^"']*)["']/g;

/**
 * Returns the workbook's XML parts as an uncompressed archive that is safe to parse.
 * read-excel-file has no limits of its own: it inflates whatever it is given, and fills
 * in every cell between A1 and the last value.
 */
export function repackWorkbook(file: Buffer): Buffer {
  const parts = inflateXmlParts(file);
  const gridCellCount = [...parts.values()].reduce(
    (total, part) => total + countGridCells(part),
    0,
  );
  if (gridCellCount > MAX_GRID_CELL_COUNT) {
    throw new ApiError(
      "import_workbook_too_large",
      `Sheets span over ${MAX_GRID_CELL_COUNT} cells`,
    );
  }
  const files = [...parts].map(([name, xml]) => [name, strToU8(exposeErrorCells(xml))] as const);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 0 }));
}

/** The parser reads an error such as #REF! as an empty cell. As text, it can be reported. */
function exposeErrorCells(xml: string): string {
  return xml.replace(ERROR_CELL_TYPE, '$1str"');
}

/** Counts the bytes as they are inflated, because an archive's declared sizes can be false. */
function inflateXmlParts(file: Buffer): Map<string, string> {
  const parts = new Map<string, string>();
  let inflatedByteCount = 0;
  let inflateError: Error | null = null;

  const archive = new Unzip((entry) => {
    if (!XML_PART_NAME.test(entry.name)) return;
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal) => {
      inflateError ??= error;
      if (error) return;
      inflatedByteCount += chunk.length;
      chunks.push(chunk);
      if (isFinal) parts.set(entry.name, Buffer.concat(chunks).toString());
    };
    entry.start();
  });
  archive.register(UnzipInflate);

  for (let offset = 0; offset < file.length; offset += INPUT_CHUNK_BYTES) {
    const end = offset + INPUT_CHUNK_BYTES;
    archive.push(file.subarray(offset, end), end >= file.length);
    if (inflateError) throw inflateError;
    if (inflatedByteCount > MAX_INFLATED_BYTES) {
      throw new ApiError(
        "import_workbook_too_large",
        `XML inflates to over ${MAX_INFLATED_BYTES} bytes`,
      );
    }
  }
  return parts;
}

/** The number of cells that the parser allocates for one XML part. */
function countGridCells(xml: string): number {
  let lastRow = 0;
  let lastFilledRow = 0;
  let lastFilledColumn = 0;
  for (const [tag] of xml.matchAll(ROW_OR_CELL_TAG)) {
    for (const [, reference = ""] of tag.matchAll(REFERENCE_ATTRIBUTE)) {
      const { row, column } = parseReference(reference);
      lastRow = Math.max(lastRow, row);
      if (column > 0 && !tag.endsWith("/>")) {
        lastFilledRow = Math.max(lastFilledRow, row);
        lastFilledColumn = Math.max(lastFilledColumn, column);
      }
    }
  }
  return lastRow + lastFilledRow * lastFilledColumn;
}

/** Reads "C12" as row 12 and column 3, and a row's own "12" as column 0. */
function parseReference(reference: string): { row: number; column: number } {
  const [, letters = "", digits] = /^([A-Z]{0,3})(\d{1,7})$/.exec(reference) ?? [];
  if (digits === undefined) throw new Error("A cell reference is not in A1 notation");
  const column = Array.from(letters).reduce(
    (total, letter) => total * 26 + Number.parseInt(letter, 36) - 9,
    0,
  );
  return { row: Number(digits), column };
}
