import { subHours } from "date-fns/subHours";
import { and, lt } from "drizzle-orm";
import { z } from "zod";
import { posts } from "../../db/schema/posts.ts";
import { runTransaction } from "../../db/transaction.ts";
import type { Job } from "../../jobs/job.ts";
import { releaseMedia } from "../media/jobs.ts";
import { STORY_LIFETIME_HOURS } from "../posts/create-post.ts";
import { isStory } from "./service.ts";

const STORY_RETENTION_HOURS = 7 * 24;

export const deleteOldStoriesJob: Job = {
  name: "delete_old_stories",
  payload: z.unknown(),
  schedule: "5 * * * *",
  async run({ database, clock }) {
    const expiredBefore = subHours(clock.now(), STORY_RETENTION_HOURS - STORY_LIFETIME_HOURS);
    await runTransaction(database, async (transaction) => {
      const stories = await transaction
        .delete(posts)
        .where(and(isStory, lt(posts.expiresAt, expiredBefore)))
        .returning({ photoKeys: posts.photoKeys });
      await releaseMedia(
        transaction,
        stories.flatMap(({ photoKeys }) => photoKeys),
      );
    });
  },
};
