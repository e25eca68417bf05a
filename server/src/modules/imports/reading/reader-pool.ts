import path from "node:path";
import { Tinypool } from "tinypool";
import { ApiError } from "../../../http/api-error.ts";
import type { Table } from "./read-table.ts";
import type { ReadRequest, ReadResult } from "./reader-process.ts";

/** Long enough for the previews that follow a keeper's answers. */
const IDLE_TIMEOUT_MS = 60_000;
const MAX_RETAINED_HEAP_BYTES = 48 * 1024 * 1024;

const pool = new Tinypool({
  // The extension is .ts in the source and .js in the build.
  filename: new URL(`reader-process${path.extname(import.meta.url)}`, import.meta.url),
  runtime: "child_process",
  serialization: "advanced",
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: IDLE_TIMEOUT_MS,
  maxMemoryLimitBeforeRecycle: MAX_RETAINED_HEAP_BYTES,
});

// The pool emits "error" when an idle child is killed, and without a listener that ends the server.
// No work is lost: a busy child's exit rejects its request instead, and the next one starts a child.
pool.on("error", () => undefined);

/**
 * Runs `readTable` in a child process. The parsers are synchronous and allocate many times the
 * file's size, which must neither stall the server's event loop nor stay in its heap.
 * `request.file` may be empty afterwards.
 */
export async function readTableInChildProcess(request: ReadRequest): Promise<Table> {
  const { buffer, byteLength } = request.file;
  // Moving the bytes saves two copies. A small Buffer shares its memory with others, and is copied.
  const canMove = buffer instanceof ArrayBuffer && buffer.byteLength === byteLength;
  const result: ReadResult = await pool.run(request, { transferList: canMove ? [buffer] : [] });
  if ("table" in result) return result.table;
  const { code, message, options } = result.refusal;
  throw new ApiError(code, message, options);
}
