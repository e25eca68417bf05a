// The entry point of the child process that reads spreadsheets.
import { readFile } from "node:fs/promises";
import { toChildResult } from "../../../child-process/child-result.ts";
import { readTable, type TableOptions } from "./read-table.ts";

export type ReadRequest = { filePath: string; options: TableOptions };

export default async function handleReadRequest({ filePath, options }: ReadRequest) {
  return toChildResult(readTable(await readFile(filePath), options));
}
