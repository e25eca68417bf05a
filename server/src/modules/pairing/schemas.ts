import { z } from "zod";
import { idSchema } from "../../http/schemas.ts";
import { geckoSummarySchema, traitValueSchema } from "../geckos/schemas.ts";
import { inbreedingRatingSchema, inbreedingSchema, relativeSchema } from "../lineage/schemas.ts";

const MAX_GOAL_TRAIT_COUNT = 10;

export const pairingQuerySchema = z.object({ maleId: idSchema, femaleId: idSchema });

export const suggestionQuerySchema = z.object({
  goalTraits: z
    .union([traitValueSchema, z.array(traitValueSchema).max(MAX_GOAL_TRAIT_COUNT)])
    .transform((value) => [value].flat())
    .optional()
    .meta({ description: "Catalog ids, aliases or custom text; repeat the parameter for each." }),
});

const geneOutcomeSchema = z
  .object({
    alleles: z.array(z.string()).meta({ description: "Sorted; empty for the wild type." }),
    probability: z.number(),
    risk: z.enum(["lethal", "healthDefects", "unconfirmed"]).nullable(),
  })
  .meta({ id: "GeneOutcome" });

export type GeneOutcome = z.output<typeof geneOutcomeSchema>;

const locusOddsSchema = z
  .object({ locusId: z.string(), isDisputed: z.boolean(), outcomes: z.array(geneOutcomeSchema) })
  .meta({ id: "LocusOdds" });

export type LocusOdds = z.output<typeof locusOddsSchema>;

const readinessSchema = z
  .object({
    grams: z.number().nullable(),
    ageMonths: z.int().nullable(),
    isUnderweight: z.boolean(),
    isUnderage: z.boolean(),
  })
  .meta({ id: "Readiness" });

export type Readiness = z.output<typeof readinessSchema>;

function createReasonSchema<Code extends string, Shape extends z.ZodRawShape>(
  code: Code,
  shape: Shape,
) {
  return z.object({ code: z.literal(code), values: z.object(shape) });
}

const reasonSchema = z
  .discriminatedUnion("code", [
    createReasonSchema("unrelated", {}),
    createReasonSchema("related", { coefficient: z.number(), rating: inbreedingRatingSchema }),
    createReasonSchema("brings_goal_traits", { traits: z.array(z.string()) }),
    createReasonSchema("shares_recessive_goals", { traits: z.array(z.string()) }),
    createReasonSchema("verified_bloodline", {}),
    createReasonSchema("incomplete_pedigree", { knownSlotCount: z.int() }),
    createReasonSchema("pending_links", {}),
    createReasonSchema("female_underweight", { grams: z.number() }),
    createReasonSchema("female_underage", { ageMonths: z.int() }),
    createReasonSchema("female_weight_unknown", {}),
    createReasonSchema("female_age_unknown", {}),
    createReasonSchema("gene_risk", geneOutcomeSchema.shape),
    createReasonSchema("possible_gene_risk", {}),
  ])
  .meta({ id: "PairingReason" });

export type PairingReason = z.output<typeof reasonSchema>;

const generationSchema = z
  .int()
  .nullable()
  .meta({ description: "0 is that gecko itself and 1 its parent. Null for a private ancestor." });

const sharedAncestorSchema = z
  .object({
    relative: relativeSchema,
    contribution: z.number(),
    maleGeneration: generationSchema,
    femaleGeneration: generationSchema,
    hasPendingLink: z.boolean(),
  })
  .meta({ id: "SharedAncestor" });

export type SharedAncestor = z.output<typeof sharedAncestorSchema>;

const pairingResultSchema = z.object({
  maleId: z.uuid(),
  femaleId: z.uuid(),
  ...inbreedingSchema.shape,
  sharedAncestorIds: z
    .array(z.uuid())
    .meta({ description: "The contributing ancestors that the caller may see." }),
  hasPendingLinks: z.boolean(),
  score: z.number().min(0).max(100),
  reasons: z.array(reasonSchema),
});

export type PairingResult = z.output<typeof pairingResultSchema>;

export const pairingCheckSchema = z
  .object({
    ...pairingResultSchema.shape,
    male: geckoSummarySchema,
    female: geckoSummarySchema,
    fullDepthCoefficient: z
      .number()
      .nullable()
      .meta({ description: "Over all recorded generations; null past 2,000 ancestors." }),
    fullDepthRating: z.union([inbreedingRatingSchema, z.null()]),
    sharedAncestors: z.array(sharedAncestorSchema),
    readiness: readinessSchema,
    geneOdds: z.array(locusOddsSchema),
  })
  .meta({ id: "PairingCheck" });

export type PairingCheck = z.output<typeof pairingCheckSchema>;

const suggestionSchema = z
  .object({
    ...pairingResultSchema.shape,
    gecko: geckoSummarySchema,
    distanceKm: z.number().nullable(),
  })
  .meta({ id: "PairingSuggestion" });

export const suggestionListSchema = z
  .object({ gecko: geckoSummarySchema, items: z.array(suggestionSchema) })
  .meta({ id: "PairingSuggestionList" });

export type SuggestionList = z.output<typeof suggestionListSchema>;
