import { z } from "zod";
import { GECKO_SEXES, GECKO_STATUSES, GECKO_VISIBILITIES } from "../../db/schema/geckos.ts";
import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from "../../http/schemas.ts";
import { LIMITS } from "../../limits.ts";
import { photoSchema } from "../media/schemas.ts";
import { userSummarySchema } from "../users/schemas.ts";
import { weightEntrySchema } from "../weights/schemas.ts";

const MAX_ID_LIST_LENGTH = 100;

export const geckoSexSchema = z.enum(GECKO_SEXES).meta({ id: "GeckoSex" });
export const geckoStatusSchema = z.enum(GECKO_STATUSES).meta({ id: "GeckoStatus" });
export const geckoVisibilitySchema = z.enum(GECKO_VISIBILITIES).meta({ id: "GeckoVisibility" });

const latestWeightSchema = z.object({
  date: z.iso.date(),
  grams: z.number(),
  dropPercent: z
    .number()
    .nullable()
    .meta({ description: "The loss since the previous entry, only when it exceeds 15." }),
});

export const geckoSummarySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    idCode: z.string(),
    sex: geckoSexSchema,
    hatchDate: z.iso.date().nullable(),
    hatchApprox: z.boolean(),
    morph: z.string().meta({ description: "A catalog id, custom text, or empty." }),
    traits: z.array(z.string()),
    status: geckoStatusSchema,
    visibility: geckoVisibilitySchema,
    coverPhoto: z.union([photoSchema, z.null()]),
    latestWeight: latestWeightSchema.nullable(),
    hasVerifiedBloodline: z.boolean(),
    owner: userSummarySchema,
  })
  .meta({ id: "GeckoSummary" });

const parentIdSchema = z
  .uuid()
  .nullable()
  .meta({ description: "Null when the parent is unknown, removed, or private to the viewer." });

const geckoVersionSchema = z
  .string()
  .meta({ description: "Opaque. Changes whenever the gecko or one of its weights changes." });

export const geckoSchema = z
  .object({
    ...geckoSummarySchema.shape,
    ownerId: z.uuid(),
    photos: z.array(photoSchema),
    photoKeys: z.array(z.uuid()),
    sireId: parentIdSchema,
    damId: parentIdSchema,
    notes: z.string().meta({ description: "Always empty for anyone but the owner." }),
    hidden: z.boolean(),
    underReview: z.boolean(),
    version: geckoVersionSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: "Gecko" });

export const geckoDetailSchema = z
  .object({ ...geckoSchema.shape, weights: z.array(weightEntrySchema) })
  .meta({ id: "GeckoDetail" });

export const geckoVersionListSchema = z.object({
  items: z.array(z.object({ id: z.uuid(), version: geckoVersionSchema })),
  photoQuery: z.string().meta({ description: "The signed query string for getGeckoPhotoFile." }),
});

export const idListQuerySchema = z
  .string()
  .transform((text) => text.split(","))
  .pipe(z.array(idSchema).max(MAX_ID_LIST_LENGTH))
  .meta({ description: `At most ${MAX_ID_LIST_LENGTH} comma-separated gecko ids.` });

export const geckoNameSchema = createTextSchema(LIMITS.geckoNameMaxLength).min(1);
export const idCodeSchema = createTextSchema(LIMITS.idCodeMaxLength).min(1);
/** At 3 bytes a UTF-16 code unit, a trait fits PostgreSQL's index entry of about 2,700 bytes. */
const MAX_TRAIT_CODE_UNIT_COUNT = 800;
export const traitValueSchema = createTextSchema(LIMITS.traitMaxLength).max(
  MAX_TRAIT_CODE_UNIT_COUNT,
);

export const geckoChangesSchema = z
  .object({
    name: geckoNameSchema,
    idCode: idCodeSchema,
    sex: geckoSexSchema,
    hatchDate: calendarDateSchema.nullable(),
    hatchApprox: z.boolean(),
    morph: traitValueSchema,
    traits: z.array(traitValueSchema).max(LIMITS.traitMaxCount),
    photoKeys: z
      .array(idSchema)
      .max(LIMITS.photoMaxCount)
      .meta({ description: "The first is the cover." }),
    sireId: idSchema.nullable(),
    damId: idSchema.nullable(),
    status: geckoStatusSchema,
    visibility: geckoVisibilitySchema,
    notes: createTextSchema(LIMITS.notesMaxLength),
  })
  .partial()
  .meta({ id: "GeckoChanges" });

export const newGeckoSchema = z
  .object({
    ...geckoChangesSchema.shape,
    id: idSchema,
    name: geckoNameSchema,
    sex: geckoSexSchema,
    isIdCodeGenerated: z
      .boolean()
      .optional()
      .meta({ description: "When true, a clashing idCode is replaced instead of refused." }),
  })
  .meta({ id: "NewGecko" });

export type GeckoSummary = z.output<typeof geckoSummarySchema>;
export type Gecko = z.output<typeof geckoSchema>;
export type GeckoDetail = z.output<typeof geckoDetailSchema>;
export type GeckoChanges = z.output<typeof geckoChangesSchema>;
export type NewGecko = z.output<typeof newGeckoSchema>;
