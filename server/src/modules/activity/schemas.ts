import { z } from "zod";
import { ACTIVITY_KINDS } from "../../db/schema/activities.ts";
import { timestampSchema } from "../../http/schemas.ts";
import { photoSchema } from "../media/schemas.ts";
import { reportReasonSchema, targetTypeSchema } from "../safety/schemas.ts";
import { keeperSchema } from "../users/schemas.ts";

const geckoReferenceSchema = z
  .object({ id: z.uuid(), name: z.string() })
  .nullable()
  .meta({ description: "Null also when the recipient cannot see the gecko." });

const decisionSchema = z
  .object({
    targetType: targetTypeSchema,
    targetId: z.uuid(),
    isStory: z.boolean(),
    reason: z.union([reportReasonSchema, z.null()]),
    note: z.string().nullable(),
  })
  .meta({ id: "ActivityDecision" });

export const activityItemSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(ACTIVITY_KINDS).exclude(["linkRequest", "transferRequest"]),
    actor: z.union([keeperSchema, z.null()]),
    otherActorCount: z.int().meta({ description: "Earlier likes grouped into this item." }),
    postId: z.uuid().nullable(),
    commentId: z.uuid().nullable(),
    text: z.string().nullable().meta({ description: "The start of the comment or the post." }),
    gecko: geckoReferenceSchema,
    parentGecko: geckoReferenceSchema,
    photo: z.union([photoSchema, z.null()]),
    decision: z.union([decisionSchema, z.null()]),
    isRead: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: "ActivityItem" });

export type ActivityItem = z.output<typeof activityItemSchema>;

export const unreadCountSchema = z
  .object({ count: z.int().meta({ description: "At most 100." }) })
  .meta({ id: "UnreadActivityCount" });
