import path from "node:path";
import pLimit from "p-limit";
import { Tinypool, type Options } from "tinypool";
import { ApiError } from "../http/api-error.ts";
import type { ChildResult } from "./child-result.ts";

/** Long enough for a keeper's next photo, or the preview that follows their answers. */
const IDLE_TIMEOUT_MS = 60_000;
/** The largest accepted input takes seconds, so a child that takes this long is hung. */
const TASK_TIMEOUT_MS = 60_000;

type RunnerOptions = Pick<Options, "concurrentTasksPerWorker" | "maxMemoryLimitBeforeRecycle">;

/** `failure` aborts with the first error, which ends the child and rejects all of its tasks. */
function createChildPool(moduleUrl: URL, options: RunnerOptions) {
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
  const failure = new AbortController();
  // After a child's exit, Tinypool starts no other for its queued tasks, which would never settle.
  // `destroy` rejects when the child emits one more error while it ends.
  failure.signal.addEventListener("abort", () => void pool.destroy().catch(() => undefined));
  // Emitted when a child exits while it is starting or idle.
  pool.on("error", (error) => failure.abort(error));
  return { pool, failure };
}

/**
 * Returns a function that runs the default export of a module in a child process, for work that
 * allocates many times its input's size. The child starts on demand and ends when idle, which
 * returns that memory to the system. `moduleUrl` has no extension.
 *
 * A failed task runs once more in a new child, so it must be safe to repeat: another task can crash
 * or hang the child, and a signal to the server's process group ends it too.
 */
export function createChildRunner<Input, Output>(
  moduleUrl: URL,
  options: RunnerOptions,
): (input: Input) => Promise<Output> {
  // Tasks wait outside the pool, where neither the timeout nor a child's failure affects them.
  const runWhenSlotIsFree = pLimit(options.concurrentTasksPerWorker ?? 1);
  let childPool = createChildPool(moduleUrl, options);
  // A hung child does not notice that its parent has exited.
  process.once("exit", () => childPool.failure.abort());

  async function attemptTask(input: Input): Promise<ChildResult<Output>> {
    if (childPool.failure.signal.aborted) childPool = createChildPool(moduleUrl, options);
    const { pool, failure } = childPool;
    const timeout = setTimeout(
      () => failure.abort(new Error(`No result within ${TASK_TIMEOUT_MS} ms`)),
      TASK_TIMEOUT_MS,
    );
    try {
      return await pool.run(input);
    } catch (error) {
      failure.abort(error);
      throw failure.signal.reason;
    } finally {
      clearTimeout(timeout);
    }
  }

  return async (input) => {
    const result = await runWhenSlotIsFree(() =>
      attemptTask(input).catch(() => attemptTask(input)),
    );
    if ("output" in result) return result.output;
    const { refusal } = result;
    throw new ApiError(refusal.code, refusal.message, refusal.options);
  };
}
