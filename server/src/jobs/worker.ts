import { Logger as WorkerLogger, parseCronItems, run, type RunnerOptions } from "graphile-worker";
import type { Context } from "../context.ts";
import { createPool } from "../db/database.ts";
import { deleteAbandonedAccountsJob } from "../modules/accounts/abandoned-accounts.ts";
import { eraseAccountJob, revokeProviderGrantJob } from "../modules/accounts/jobs.ts";
import { deleteExpiredActivityJob } from "../modules/activity/jobs.ts";
import { deleteExpiredSignInsJob } from "../modules/auth/jobs.ts";
import { deleteAbandonedUploadsJob, deleteUnusedMediaJob } from "../modules/media/jobs.ts";
import { eraseReportEvidenceJob } from "../modules/moderation/jobs.ts";
import { deleteOldStoriesJob } from "../modules/stories/jobs.ts";
import type { Job } from "./job.ts";

const WORKER_CONCURRENCY = 2;

const JOBS: Job[] = [
  deleteExpiredSignInsJob,
  deleteUnusedMediaJob,
  deleteAbandonedUploadsJob,
  deleteOldStoriesJob,
  deleteExpiredActivityJob,
  eraseReportEvidenceJob,
  deleteAbandonedAccountsJob,
  eraseAccountJob,
  revokeProviderGrantJob,
];

async function runJob(context: Context, job: Job, payload: unknown): Promise<void> {
  try {
    await job.run(context, job.payload.parse(payload));
  } catch (error) {
    context.logger.error({ error, job: job.name }, "Job failed");
    // The worker stores and logs the message, and a query error's message holds its parameters.
    throw new Error(`Job ${job.name} failed`, { cause: error });
  }
}

export function createWorkerOptions(context: Context): RunnerOptions {
  return {
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, message) => {
      if (level === "error") context.logger.error(message);
    }),
    taskList: Object.fromEntries(
      JOBS.map((job) => [job.name, (payload: unknown) => runJob(context, job, payload)]),
    ),
    parsedCronItems: parseCronItems(
      JOBS.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  };
}

/** Runs jobs until the returned function is called. Any number of processes can do so. */
export async function startWorker(context: Context): Promise<() => Promise<void>> {
  const pgPool = createPool(context.config.DATABASE_URL, WORKER_CONCURRENCY + 1, context.logger);
  const runner = await run({
    ...createWorkerOptions(context),
    pgPool,
    concurrency: WORKER_CONCURRENCY,
  });
  return async () => {
    await runner.stop();
    await pgPool.end();
  };
}
