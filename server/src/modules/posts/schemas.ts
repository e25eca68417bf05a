import { z } from "zod";
import { GECKO_SEXES, GECKO_VISIBILITIES } from "../../db/schema/geckos.ts";
import { POST_KINDS } from "../../db/schema/posts.ts";
import { createPageSchema } from "../../http/pagination.ts";
import { createTextSchema, idSchema, timestampSchema } from "../../http/schemas.ts";
import { LIMITS } from "../../limits.ts";
import { photoSchema } from "../media/schemas.ts";
import { mentionSchema } from "../mentions/schemas.ts";
import { keeperSchema } from "../users/schemas.ts";

const POST_BATCH_MAX_COUNT = 50;

const postPhotoSchema = z
  .object({ ...photoSchema.shape, description: z.string() })
  .meta({ id: "PostPhoto" });

const taggedGeckoSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    sex: z.enum(GECKO_SEXES),
    morph: z.string(),
    traits: z.array(z.string()),
    visibility: z.enum(GECKO_VISIBILITIES),
    coverPhoto: z.union([photoSchema, z.null()]),
  })
  .meta({ id: "TaggedGecko" });

export type TaggedGecko = z.output<typeof taggedGeckoSchema>;

export const postSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(POST_KINDS),
    authorId: z.uuid(),
    author: keeperSchema,
    text: z.string(),
    mentions: z.array(mentionSchema),
    photos: z.array(postPhotoSchema),
    geckos: z.array(taggedGeckoSchema),
    likeCount: z.int(),
    commentCount: z.int(),
    isLiked: z.boolean(),
    isSaved: z.boolean(),
    hidden: z.boolean(),
    underReview: z.boolean(),
    expiresAt: timestampSchema.nullable(),
    editedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: "Post" });

export type Post = z.output<typeof postSchema>;

export const postPageSchema = createPageSchema(postSchema);

export const createdPostSchema = z
  .object({
    ...postSchema.shape,
    isDeleted: z.boolean().meta({ description: "True when the request replays a deleted post." }),
  })
  .meta({ id: "CreatedPost" });

export type CreatedPost = z.output<typeof createdPostSchema>;

function createDistinctIdsSchema(maxCount: number) {
  return z
    .array(idSchema)
    .max(maxCount)
    .refine((ids) => new Set(ids).size === ids.length, "Array contains an id more than once");
}

const postTextSchema = createTextSchema(LIMITS.postTextMaxLength);

const photoDescriptionsSchema = z
  .array(createTextSchema(LIMITS.photoDescriptionMaxLength))
  .max(LIMITS.photoMaxCount)
  .meta({ description: "For screen readers, in the order of the photos." });

export const createPostSchema = z
  .object({
    id: idSchema,
    kind: z.enum(POST_KINDS).optional().meta({ description: 'Defaults to "post".' }),
    text: postTextSchema.optional(),
    photoKeys: createDistinctIdsSchema(LIMITS.photoMaxCount).min(1),
    photoDescriptions: photoDescriptionsSchema.optional(),
    geckoIds: createDistinctIdsSchema(LIMITS.taggedGeckoMaxCount).optional(),
  })
  .meta({ id: "CreatePost" });

export type CreatePost = z.output<typeof createPostSchema>;

export const updatePostSchema = z
  .object({ text: postTextSchema, photoDescriptions: photoDescriptionsSchema })
  .partial()
  .meta({ id: "UpdatePost" });

export type UpdatePost = z.output<typeof updatePostSchema>;

export const postIdsQuerySchema = z.object({
  ids: z
    .string()
    .transform((ids) => ids.split(","))
    .pipe(z.array(idSchema).max(POST_BATCH_MAX_COUNT))
    .meta({ description: `At most ${POST_BATCH_MAX_COUNT} post ids, separated by commas.` }),
});
