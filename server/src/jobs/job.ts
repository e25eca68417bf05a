import { sql } from "drizzle-orm";
import type { z } from "zod";
import type { Context } from "../context.ts";
import type { QueryExecutor } from "../db/database.ts";

/** Background work. A job that throws is retried with backoff, so `run` must be repeatable. */
export interface Job<Payload = unknown> {
  name: string;
  payload: z.ZodType<Payload>;
  /** A crontab pattern, in UTC, for a job that also runs on a schedule with an empty payload. */
  schedule?: string;
  run(context: Context, payload: Payload): Promise<void>;
}

/** Inside a transaction, the job exists only if the transaction commits. */
export async function enqueueJob<Payload>(
  executor: QueryExecutor,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await executor.execute(
    sql`select graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json)`,
  );
}
