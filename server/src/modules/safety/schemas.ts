import { z } from "zod";
import { REPORT_REASONS, REPORT_STATES, TARGET_TYPES } from "../../db/schema/moderation.ts";
import { createTextSchema, idSchema } from "../../http/schemas.ts";
import { LIMITS } from "../../limits.ts";

export const targetTypeSchema = z
  .enum(TARGET_TYPES)
  .meta({ id: "ReportTargetType", description: 'A story is a "post".' });

export const reportReasonSchema = z.enum(REPORT_REASONS).meta({ id: "ReportReason" });

export const targetSchema = z.object({ targetType: targetTypeSchema, targetId: idSchema });

export type Target = z.output<typeof targetSchema>;

export const newReportSchema = z
  .object({
    id: idSchema,
    ...targetSchema.shape,
    reason: reportReasonSchema,
    detail: createTextSchema(LIMITS.reportDetailMaxLength).optional(),
  })
  .meta({ id: "NewReport" });

export type NewReport = z.output<typeof newReportSchema>;

export const reportSchema = z
  .object({
    id: z.uuid(),
    targetType: targetTypeSchema,
    targetId: z.uuid(),
    reason: reportReasonSchema,
    detail: z.string().nullable(),
    state: z.enum(REPORT_STATES),
  })
  .meta({ id: "Report" });

export type Report = z.output<typeof reportSchema>;
