import { ApiError } from "../../../http/api-error.ts";
import { readDelimitedText } from "./read-delimited-text.ts";
import { readWorkbook } from "./read-workbook.ts";
import type { Sheet } from "./sheet.ts";

const ZIP_SIGNATURE = Buffer.from("504b0304", "hex");
/** Starts both a legacy .xls file and a password-protected .xlsx file. */
const COMPOUND_FILE_SIGNATURE = Buffer.from("d0cf11e0", "hex");

/** Tells the format from the content, since phones often report a wrong media type. */
export async function readSpreadsheet(file: Buffer): Promise<Sheet[]> {
  const signature = file.subarray(0, 4);
  if (signature.equals(COMPOUND_FILE_SIGNATURE)) {
    throw new ApiError("import_legacy_workbook", "File is an .xls or an encrypted workbook");
  }
  return signature.equals(ZIP_SIGNATURE) ? readWorkbook(file) : [readDelimitedText(file)];
}
