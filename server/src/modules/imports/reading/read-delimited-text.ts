import { CsvError, parse } from "csv-parse/sync";

import { ApiError } from "../../../http/api-error.ts";
import { assertColumnCount, assertRowCount, HEADER_SEARCH_ROW_COUNT } from "../limits.ts";
import { findBestHeader } from "./find-header.ts";
import { cleanCell, countFilledCells, type Sheet, type SheetRow } from "./sheet.ts";

const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_LENGTH = 16 * 1024;
/** Rows of bare separators are skipped, but cost as much to parse as filled ones. */
const MAX_BLANK_RECORD_COUNT = 25_000;
const RECORD_OPTIONS = {
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  skip_empty_lines: true,
};

export function readDelimitedText(file: Buffer): Sheet {
  const text = decodeUtf8(file);
  return { name: null, rows: parseRows(text, chooseDelimiter(text)) };
}

function decodeUtf8(file: Buffer): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(file);
  } catch {
    throw new ApiError("import_not_utf8", "File is neither UTF-8 text nor an XLSX workbook");
  }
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
        }
        // Stops early. The exact count is checked once the header's position is known.
        assertRowCount(rows.length - HEADER_SEARCH_ROW_COUNT);
        assertRowCount(recordCount - MAX_BLANK_RECORD_COUNT);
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
