import { subHours } from "date-fns/subHours";
import { and, lt } from "drizzle-orm";
import { z } from "zod";
import { posts } from "../../db/schema/posts.ts";
import { runTransaction } from "../../db/transaction.ts";
import type { Job } from "../../jobs/job.ts";
import { STORY_LIFETIME_HOURS } from "../posts/create-post.ts";
import { emptyPosts } from "../posts/empty-posts.ts";
import { isStory } from "./service.ts";

const STORY_RETENTION_HOURS = 7 * 24;

export const deleteOldStoriesJob: Job = {
  name: "delete_old_stories",
  payload: z.unknown(),
  schedule: "5 * * * *",
  async run({ database, clock }) {
    const now = clock.now();
    const expiredBefore = subHours(now, STORY_RETENTION_HOURS - STORY_LIFETIME_HOURS);
    await runTransaction(database, async (transaction) => {
      const stories = await transaction
        .select({ id: posts.id, photoKeys: posts.photoKeys })
        .from(posts)
        .where(and(isStory, lt(posts.expiresAt, expiredBefore)))
        .for("no key update");
      await emptyPosts(transaction, stories, now);
    });
  },
};
