import { z } from "zod";
import { createPageSchema } from "../../http/pagination.ts";
import { createTextSchema, idSchema, timestampSchema } from "../../http/schemas.ts";
import { LIMITS } from "../../limits.ts";
import { mentionSchema } from "../mentions/schemas.ts";
import { postSchema } from "../posts/schemas.ts";
import { userSummarySchema } from "../users/schemas.ts";

export const commentSchema = z
  .object({
    id: z.uuid(),
    postId: z.uuid(),
    parentId: z.uuid().nullable(),
    authorId: z.uuid(),
    author: userSummarySchema,
    text: z.string(),
    mentions: z.array(mentionSchema),
    likeCount: z.int(),
    isLiked: z.boolean(),
    hidden: z.boolean(),
    underReview: z.boolean(),
    editedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: "Comment" });

export type Comment = z.output<typeof commentSchema>;

export const commentPageSchema = createPageSchema(commentSchema);

export const createdCommentSchema = z
  .object({
    ...commentSchema.shape,
    isDeleted: z
      .boolean()
      .meta({ description: "True when the request replays a deleted comment." }),
  })
  .meta({ id: "CreatedComment" });

export type CreatedComment = z.output<typeof createdCommentSchema>;

export const commentThreadSchema = z
  .object({ ...commentSchema.shape, replyCount: z.int(), replies: commentPageSchema })
  .meta({ id: "CommentThread", description: "A top-level comment and its first replies." });

export type CommentThread = z.output<typeof commentThreadSchema>;

export const commentThreadPageSchema = createPageSchema(commentThreadSchema);

export const postDetailSchema = z
  .object({ ...postSchema.shape, comments: commentThreadPageSchema })
  .meta({ id: "PostDetail" });

export type PostDetail = z.output<typeof postDetailSchema>;

const commentTextSchema = createTextSchema(LIMITS.commentTextMaxLength).min(1);

export const createCommentSchema = z
  .object({
    id: idSchema,
    text: commentTextSchema,
    parentId: idSchema
      .nullish()
      .meta({ description: "The comment being answered. A reply to a reply joins its thread." }),
  })
  .meta({ id: "CreateComment" });

export type CreateComment = z.output<typeof createCommentSchema>;

export const updateCommentSchema = z
  .object({ text: commentTextSchema })
  .meta({ id: "UpdateComment" });
