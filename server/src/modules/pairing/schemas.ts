import { z } from "zod";

const geneOutcomeSchema = z
  .object({
    alleles: z.array(z.string()).meta({ description: "Sorted; empty for the wild type." }),
    probability: z.number(),
    risk: z.enum(["lethal", "healthDefects", "unconfirmed"]).nullable(),
  })
  .meta({ id: "GeneOutcome" });

export type GeneOutcome = z.output<typeof geneOutcomeSchema>;

export const locusOddsSchema = z
  .object({ locusId: z.string(), isDisputed: z.boolean(), outcomes: z.array(geneOutcomeSchema) })
  .meta({ id: "LocusOdds" });

export type LocusOdds = z.output<typeof locusOddsSchema>;

export const readinessSchema = z
  .object({
    grams: z.number().nullable(),
    ageMonths: z.int().nullable(),
    isUnderweight: z.boolean(),
    isUnderage: z.boolean(),
  })
  .meta({ id: "Readiness" });

export type Readiness = z.output<typeof readinessSchema>;
