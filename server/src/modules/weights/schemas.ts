import { z } from "zod";
import { calendarDateSchema, createTextSchema, idSchema } from "../../http/schemas.ts";
import { LIMITS } from "../../limits.ts";

export const weightEntrySchema = z
  .object({
    id: z.uuid(),
    geckoId: z.uuid(),
    date: z.iso.date(),
    grams: z.number(),
    note: z.string().nullable().meta({ description: "Always null for anyone but the owner." }),
  })
  .meta({ id: "WeightEntry" });

export const weightListSchema = z.object({
  items: z.array(weightEntrySchema),
  nextCursor: z.null(),
});

export const gramsSchema = z
  .number()
  .min(LIMITS.weightMinGrams)
  .max(LIMITS.weightMaxGrams)
  .refine((grams) => Number(grams.toFixed(1)) === grams, {
    message: "grams has more than one decimal",
    params: { code: "invalid_format" },
  });

const weightFields = {
  date: calendarDateSchema,
  grams: gramsSchema,
  note: createTextSchema(LIMITS.weightNoteMaxLength).nullable().optional(),
  replaceExisting: z
    .boolean()
    .optional()
    .meta({ description: "Deletes another entry on the same date instead of answering 409." }),
};

export const newWeightEntrySchema = z
  .object({ id: idSchema, ...weightFields })
  .meta({ id: "NewWeightEntry" });

export const weightEntryChangesSchema = z
  .object(weightFields)
  .partial()
  .meta({ id: "WeightEntryChanges" });

export type WeightEntry = z.output<typeof weightEntrySchema>;
export type NewWeightEntry = z.output<typeof newWeightEntrySchema>;
export type WeightEntryChanges = z.output<typeof weightEntryChangesSchema>;
