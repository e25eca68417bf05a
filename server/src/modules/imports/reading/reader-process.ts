// The entry point of the child process that `reader-pool.ts` starts.
import { ApiError } from "../../../http/api-error.ts";
import { readTable, type Table, type TableOptions } from "./read-table.ts";

/** A Buffer arrives as a plain Uint8Array. */
export type ReadRequest = { file: Uint8Array; options: TableOptions };

/** An ApiError loses its class between processes, so a refusal travels as a value. */
export type ReadResult =
  { table: Table } | { refusal: Pick<ApiError, "code" | "message" | "options"> };

export default async function handleReadRequest(request: ReadRequest): Promise<ReadResult> {
  const { buffer, byteOffset, byteLength } = request.file;
  try {
    return { table: await readTable(Buffer.from(buffer, byteOffset, byteLength), request.options) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { refusal: { code: error.code, message: error.message, options: error.options } };
  }
}
