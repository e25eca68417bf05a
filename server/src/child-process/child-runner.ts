import path from "node:path";
import { Tinypool, type Options } from "tinypool";
import { ApiError } from "../http/api-error.ts";
import type { ChildResult } from "./child-result.ts";

/** Long enough for a keeper's next photo, or the preview that follows their answers. */
const IDLE_TIMEOUT_MS = 60_000;

/**
 * Returns a function that runs the default export of a module in a child process, for work that
 * allocates many times its input's size. The child starts on demand and ends when idle, which
 * returns that memory to the system. `moduleUrl` has no extension.
 */
export function createChildRunner<Input, Output>(
  moduleUrl: URL,
  options: Pick<Options, "concurrentTasksPerWorker" | "maxMemoryLimitBeforeRecycle">,
): (input: Input) => Promise<Output> {
  const pool = new Tinypool({
    ...options,
    // The extension is .ts in the source and .js in the build.
    filename: moduleUrl.href + path.extname(import.meta.url),
    runtime: "child_process",
    serialization: "advanced",
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    // sharp's advice against the fragmentation of glibc's allocator.
    env: { MALLOC_ARENA_MAX: "2" },
  });
  // The pool emits "error" when an idle child is killed, and without a listener that ends the server.
  // No work is lost: a busy child's exit rejects its request instead, and the next one starts a child.
  pool.on("error", () => undefined);

  return async (input) => {
    const result: ChildResult<Output> = await pool.run(input);
    if ("output" in result) return result.output;
    const { refusal } = result;
    throw new ApiError(refusal.code, refusal.message, refusal.options);
  };
}
