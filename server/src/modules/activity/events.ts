import { z } from "zod";
import { ACTIVITY_KINDS } from "../../db/schema/activities.ts";

export const ACTIVITY_EVENTS = {
  "activity:new": z.object({
    id: z.uuid(),
    kind: z.enum(ACTIVITY_KINDS),
    actorId: z.uuid().nullable(),
    actorHandle: z.string().nullable(),
    postId: z.uuid().nullable(),
    commentId: z.uuid().nullable(),
  }),
  /** An item was withdrawn, or the list was read on another device. */
  "activity:changed": z.object({}),
};
