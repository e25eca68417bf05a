import { isUtf8 } from "node:buffer";
import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { CsvError, parse } from "csv-parse/sync";
import { ApiError } from "../../../http/api-error.ts";
import {
  assertColumnCount,
  assertRowCount,
  createTooManyRowsError,
  HEADER_SEARCH_ROW_COUNT,
  MAX_IMPORT_COLUMN_COUNT,
} from "../limits.ts";
import { findBestHeader } from "./find-header.ts";
import { cleanCell, countFilledCells, type Sheet, type SheetRow } from "./sheet.ts";

const DELIMITERS = [",", ";", "\t", "|"];
const INTERLEAVED_NULS = /\0.\0/s;
const SAMPLE_LENGTH = 16 * 1024;
/** Rows of bare separators are skipped, but cost as much to parse as filled ones. */
const MAX_BLANK_RECORD_COUNT = 25_000;
const MAX_BLANK_RECORD_CELL_COUNT = 500_000;
const RECORD_OPTIONS = {
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  skip_empty_lines: true,
  // Leaves the rest of an overlong row in one cell, which is enough to refuse it.
  ignore_last_delimiters: MAX_IMPORT_COLUMN_COUNT + 1,
};

export function readDelimitedText(file: Buffer): Sheet {
  const text = legacyHookDecode(file);
  assertReadableText(text, file);
  return { name: null, rows: parseRows(text, chooseDelimiter(text)) };
}

/**
 * The decoder reads UTF-8, and UTF-16 that has a byte-order mark. In its result, a legacy code page
 * shows as U+FFFD, and any other UTF-16 or UTF-32 as U+0000 between letters. No file states its
 * code page, so a guess would garble names silently.
 */
function assertReadableText(text: string, file: Buffer): void {
  const hasReplacedBytes = text.includes("\uFFFD") && !isUtf8(file);
  if (!hasReplacedBytes && !INTERLEAVED_NULS.test(text)) return;
  throw new ApiError("import_not_utf8", "File is not UTF-8, UTF-16 with a BOM, or XLSX");
}

/** Character frequencies mislead where commas fill the notes, so the header decides. */
function chooseDelimiter(text: string): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const records = parse(text.slice(0, SAMPLE_LENGTH), {
      ...RECORD_OPTIONS,
      delimiter,
      skip_records_with_empty_values: true,
      skip_records_with_error: true,
      to: HEADER_SEARCH_ROW_COUNT,
    });
    const rows = records.map((cells, index) => ({ rowNumber: index + 1, cells }));
    return { delimiter, rows };
  });
  return findBestHeader(candidates)?.source.delimiter ?? ",";
}

function parseRows(text: string, delimiter: string): SheetRow[] {
  const rows: SheetRow[] = [];
  let recordCount = 0;
  let blankRecordCellCount = 0;
  try {
    parse(text, {
      ...RECORD_OPTIONS,
      delimiter,
      on_record: (record: string[], { empty_lines: emptyLineCount }) => {
        recordCount += 1;
        assertColumnCount(record.length);
        const cells = record.map(cleanCell);
        if (countFilledCells(cells) > 0) {
          rows.push({ rowNumber: recordCount + emptyLineCount, cells });
        } else {
          blankRecordCellCount += cells.length;
        }
        // Stops early. The exact count is checked once the header's position is known.
        assertRowCount(rows.length - HEADER_SEARCH_ROW_COUNT);
        if (
          recordCount - rows.length > MAX_BLANK_RECORD_COUNT ||
          blankRecordCellCount > MAX_BLANK_RECORD_CELL_COUNT
        ) {
          throw createTooManyRowsError();
        }
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = recordCount + Number(error.empty_lines) + 1;
    throw new ApiError("import_unbalanced_quote", `Row ${row} has an unbalanced quote`, {
      values: { row },
    });
  }
  return rows;
}
