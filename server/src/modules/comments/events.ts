import { z } from "zod";

const commentEventSchema = z
  .object({ postId: z.uuid(), commentId: z.uuid() })
  .meta({ id: "CommentEvent" });

export const COMMENT_EVENTS = {
  "comment:new": commentEventSchema,
  "comment:changed": commentEventSchema,
  "comment:deleted": commentEventSchema,
};
