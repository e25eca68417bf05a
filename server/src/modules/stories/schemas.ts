import { z } from "zod";
import { LIMITS } from "../../limits.ts";
import { postSchema } from "../posts/schemas.ts";
import { userSummarySchema } from "../users/schemas.ts";

const storySchema = postSchema
  .pick({
    id: true,
    text: true,
    mentions: true,
    photos: true,
    geckos: true,
    hidden: true,
    underReview: true,
    createdAt: true,
  })
  .extend({ expiresAt: postSchema.shape.createdAt, seenPhotoCount: z.int() })
  .meta({ id: "Story" });

export const storyGroupSchema = z
  .object({ author: userSummarySchema, stories: z.array(storySchema) })
  .meta({ id: "StoryGroup", description: "One author's current stories, oldest first." });

export type StoryGroup = z.output<typeof storyGroupSchema>;

export const storyViewSchema = z.object({
  seenPhotoCount: z.int().min(1).max(LIMITS.photoMaxCount),
});
