import { z } from "zod";

const postEventSchema = z
  .object({ postId: z.uuid(), authorId: z.uuid() })
  .meta({ id: "PostEvent" });

export const POST_EVENTS = {
  "feed:new": postEventSchema,
  "story:new": postEventSchema,
  "post:changed": postEventSchema,
  "post:deleted": postEventSchema,
};
