import { subDays } from "date-fns/subDays";
import { between, sql, type SQL } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../../context.ts";
import type { QueryExecutor } from "../../db/database.ts";
import { media } from "../../db/schema/media.ts";
import { equalsAny } from "../../db/sql.ts";
import { deleteStaleBodyFiles } from "../../http/body-file.ts";
import { enqueueJob, type Job } from "../../jobs/job.ts";
import { isMediaUnused } from "./references.ts";
import { deleteMedia } from "./service.ts";

/** Long enough for a queued post whose photos were uploaded before its phone went offline. */
const UNATTACHED_UPLOAD_DAYS = 30;
/** Each run covers this many days of uploads, so that missed runs leave nothing behind. */
const SWEEP_WINDOW_DAYS = 14;

function deleteUnusedMedia(context: Context, condition: SQL): Promise<void> {
  return deleteMedia(context, sql`${condition} and ${isMediaUnused}`);
}

export const deleteUnusedMediaJob: Job<{ keys: string[] }> = {
  name: "delete_unused_media",
  payload: z.object({ keys: z.array(z.string()) }),
  run: (context, { keys }) => deleteUnusedMedia(context, equalsAny(media.key, keys)),
};

export const deleteAbandonedUploadsJob: Job = {
  name: "delete_abandoned_uploads",
  payload: z.unknown(),
  schedule: "20 3 * * *",
  async run(context) {
    const cutoff = subDays(context.clock.now(), UNATTACHED_UPLOAD_DAYS);
    const windowStart = subDays(cutoff, SWEEP_WINDOW_DAYS);
    await deleteUnusedMedia(context, between(media.createdAt, windowStart, cutoff));
    await deleteStaleBodyFiles();
  },
};

/** Call it when a record stops showing photos. Their files go unless another record shows them. */
export async function releaseMedia(executor: QueryExecutor, keys: string[]): Promise<void> {
  if (keys.length > 0) await enqueueJob(executor, deleteUnusedMediaJob, { keys });
}
