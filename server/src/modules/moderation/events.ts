import { z } from "zod";
import { targetTypeSchema } from "../safety/schemas.ts";

export const MODERATION_EVENTS = {
  /** To moderators: the queue or the log has changed. */
  "moderation:changed": z.object({}),
  /** A target was hidden or restored. */
  "content:visibility": z.object({
    targetType: targetTypeSchema,
    targetId: z.uuid(),
    authorId: z.uuid(),
    isHidden: z.boolean(),
  }),
  /** The recipient's own account was suspended or reinstated. */
  "account:changed": z.object({}),
};
