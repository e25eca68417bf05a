import { z } from "zod";
import { MODERATION_ACTION_TYPES } from "../../db/schema/moderation.ts";
import { USER_STATUSES } from "../../db/schema/users.ts";
import { createPageSchema } from "../../http/pagination.ts";
import { createTextSchema, idSchema, timestampSchema } from "../../http/schemas.ts";
import { LIMITS } from "../../limits.ts";
import { photoSchema } from "../media/schemas.ts";
import { reportReasonSchema, targetSchema, targetTypeSchema } from "../safety/schemas.ts";
import { userSummarySchema } from "../users/schemas.ts";

const evidenceSchema = z
  .object({
    isStory: z.boolean().optional(),
    title: z.string().optional(),
    text: z.string().optional(),
    traits: z.array(z.string()).optional(),
    postId: z.uuid().optional(),
    context: z.array(z.object({ isByAuthor: z.boolean(), text: z.string() })).optional(),
    photos: z.array(photoSchema),
  })
  .meta({ id: "ReportEvidence", description: "The target as it was when it was reported." });

export type Evidence = z.output<typeof evidenceSchema>;

export const moderationCaseSchema = z
  .object({
    id: z.uuid().meta({ description: "The id of the oldest open report." }),
    targetType: targetTypeSchema,
    targetId: z.uuid(),
    author: userSummarySchema,
    authorStatus: z.enum(USER_STATUSES),
    earlierActionCount: z.int().meta({ description: "Hides and suspensions that are not undone." }),
    isHidden: z.boolean(),
    evidence: z.union([evidenceSchema, z.null()]),
    laterEvidence: z
      .array(evidenceSchema)
      .meta({ description: "Other versions of the target, reported after an edit." }),
    reportCount: z.int(),
    reasonCounts: z.array(z.object({ reason: reportReasonSchema, count: z.int() })),
    details: z.array(z.string()).meta({ description: "What the latest reporters wrote." }),
    createdAt: timestampSchema,
  })
  .meta({ id: "ModerationCase" });

export type ModerationCase = z.output<typeof moderationCaseSchema>;

export const moderationQueueSchema = z.object({
  ...createPageSchema(moderationCaseSchema).shape,
  openCount: z.int().meta({ description: "Targets with an open report." }),
});

export const moderationActionSchema = z
  .object({
    id: z.uuid(),
    type: z.enum(MODERATION_ACTION_TYPES),
    targetType: targetTypeSchema,
    targetId: z.uuid(),
    authorHandle: z.string().nullable(),
    moderatorHandle: z.string().nullable(),
    reason: z.union([reportReasonSchema, z.null()]),
    note: z.string().nullable(),
    evidence: z.union([evidenceSchema, z.null()]),
    createdAt: timestampSchema,
    undoneByHandle: z.string().nullable(),
    undoneAt: timestampSchema.nullable(),
  })
  .meta({ id: "ModerationAction" });

export type ModerationAction = z.output<typeof moderationActionSchema>;

export const newModerationActionSchema = z
  .object({
    id: idSchema,
    ...targetSchema.shape,
    type: z.enum(MODERATION_ACTION_TYPES),
    reason: reportReasonSchema.optional().meta({ description: "Required to hide or suspend." }),
    note: createTextSchema(LIMITS.reportDetailMaxLength).optional(),
  })
  .refine(({ type, reason }) => type === "dismiss" || reason !== undefined, {
    path: ["reason"],
    message: 'reason is required when type is "hide" or "suspend"',
  })
  .meta({ id: "NewModerationAction" });

export type NewModerationAction = z.output<typeof newModerationActionSchema>;
