import { z } from "zod";
import { postSchema } from "../posts/schemas.ts";

export const feedPostSchema = z
  .object({
    ...postSchema.shape,
    isNearby: z.boolean().meta({ description: "In the feed only because its author is nearby." }),
  })
  .meta({ id: "FeedPost" });

export type FeedPost = z.output<typeof feedPostSchema>;
