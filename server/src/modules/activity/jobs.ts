import { subDays } from "date-fns/subDays";
import { and, isNull, lt } from "drizzle-orm";
import { z } from "zod";
import { activities } from "../../db/schema/activities.ts";
import type { Job } from "../../jobs/job.ts";

const ACTIVITY_RETENTION_DAYS = 90;

/** Moderation decisions stay: they are where a suspended user reads the reason. */
export const deleteExpiredActivityJob: Job = {
  name: "delete_expired_activity",
  payload: z.unknown(),
  schedule: "30 3 * * *",
  async run({ database, clock }) {
    const cutoff = subDays(clock.now(), ACTIVITY_RETENTION_DAYS);
    await database
      .delete(activities)
      .where(and(lt(activities.createdAt, cutoff), isNull(activities.moderationActionId)));
  },
};
