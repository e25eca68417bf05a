import { z } from "zod";

const locusSchema = z
  .object({
    id: z.string(),
    inheritance: z.enum(["incompleteDominant", "recessive"]),
    alleles: z.array(z.string()),
    isDisputed: z.boolean(),
  })
  .meta({ id: "Locus" });

const genotypeRiskSchema = z
  .object({
    name: z.string(),
    aliases: z.array(z.string()),
    korean: z.object({ name: z.string() }),
    alleles: z.array(z.string()),
    risk: z.enum(["lethal", "healthDefects", "unconfirmed"]),
  })
  .meta({ id: "GenotypeRisk" });

const traitCombinationSchema = z
  .object({
    name: z.string(),
    aliases: z.array(z.string()),
    korean: z.object({ name: z.string() }),
    traitIds: z.array(z.string()),
  })
  .meta({ id: "TraitCombination" });

const traitSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    category: z.enum([
      "gene",
      "baseColor",
      "colorModifier",
      "pattern",
      "pinstripe",
      "spotting",
      "whiteMarking",
      "structure",
    ]),
    aliases: z.array(z.string()),
    description: z.string(),
    korean: z.object({ name: z.string(), description: z.string() }),
    isMorph: z.boolean(),
    alleles: z.array(z.string()).describe("One entry per copy; empty for a polygenic trait."),
  })
  .meta({ id: "Trait" });

export const catalogFileSchema = z.object({
  loci: z.array(locusSchema),
  genotypeRisks: z.array(genotypeRiskSchema),
  combinations: z.array(traitCombinationSchema),
  traits: z.array(traitSchema),
});

export const catalogSchema = catalogFileSchema
  .extend({
    alleleConflicts: z
      .array(z.array(z.string()))
      .describe("Each set of trait ids is refused with too_many_alleles."),
  })
  .meta({ id: "Catalog" });

export type Locus = z.infer<typeof locusSchema>;
export type GenotypeRisk = z.infer<typeof genotypeRiskSchema>;
export type Trait = z.infer<typeof traitSchema>;
