import type { TFunction } from "i18next";

import type { Schemas } from "@/api/types";
import type { Formatters } from "@/utils/formatters";
import type { TraitLabels } from "@/utils/geckos/trait-labels";
import { joinLabels } from "@/utils/join-labels";
import { isNamedRelative, PEDIGREE_SLOT_COUNT } from "@/utils/lineage/relatives";

export type PairingTextContext = {
  t: TFunction;
  formatters: Pick<Formatters, "formatPercent" | "formatGrams">;
  labels: TraitLabels & { catalog: Schemas["Catalog"] | undefined };
};

export type ReasonText = { text: string; isWarning: boolean };

const RELATION_KEYS = ["parent", "grandparent", "greatGrandparent"] as const;

/** "Het Axanthic", "Super Lilly White" or "Luwak"; the alleles themselves when it has no name. */
export function getGenotypeName({ labels }: PairingTextContext, alleles: string[]): string {
  const { genotypeRisks = [], traits = [] } = labels.catalog ?? {};
  const entry = [...genotypeRisks, ...traits].find(
    (candidate) => [...candidate.alleles].sort().join() === alleles.join(),
  );
  return entry
    ? labels.localizeEntry<{ name: string }>(entry).name
    : alleles.map(labels.getTraitName).join(" + ");
}

export function describeOutcome(
  context: PairingTextContext,
  { outcomes }: Schemas["LocusOdds"],
  { alleles }: Schemas["GeneOutcome"],
): string {
  if (alleles.length > 0) return getGenotypeName(context, alleles);
  const parentAlleles = new Set(outcomes.flatMap((outcome) => outcome.alleles));
  const names = [...parentAlleles].map(context.labels.getTraitName).join(" / ");
  return context.t("pairing.odds.wildType", { names });
}

export function describeRisk(context: PairingTextContext, outcome: Schemas["GeneOutcome"]): string {
  return context.t(`pairing.warnings.${outcome.risk ?? "unconfirmed"}`, {
    percent: context.formatters.formatPercent(outcome.probability),
    genotype: getGenotypeName(context, outcome.alleles),
  });
}

export function hasPossibleGeneRisk(reasons: Schemas["PairingReason"][]): boolean {
  return reasons.some(({ code }) => code === "possible_gene_risk");
}

export function describeReason(
  context: PairingTextContext,
  { code, values }: Schemas["PairingReason"],
): ReasonText {
  const { t, formatters, labels } = context;
  switch (code) {
    case "unrelated":
    case "verified_bloodline":
      return { text: t(`pairing.reasons.${code}`), isWarning: false };
    case "related": {
      const percent = formatters.formatPercent(values.coefficient);
      const text = t(`pairing.reasons.related.${values.rating}`, { percent });
      return { text, isWarning: values.rating !== "ok" };
    }
    case "brings_goal_traits":
    case "shares_recessive_goals": {
      const traits = values.traits.map(labels.getTraitName).join(", ");
      return { text: t(`pairing.reasons.${code}`, { traits }), isWarning: false };
    }
    case "incomplete_pedigree": {
      const counts = { known: values.knownSlotCount, total: PEDIGREE_SLOT_COUNT };
      return { text: t(`pairing.reasons.${code}`, counts), isWarning: true };
    }
    case "female_underweight": {
      const weight = formatters.formatGrams(values.grams);
      return { text: t(`pairing.reasons.${code}`, { weight }), isWarning: true };
    }
    case "gene_risk":
      return { text: describeRisk(context, values), isWarning: true };
    default:
      return { text: t(`pairing.reasons.${code}`), isWarning: true };
  }
}

/** "Grandsire of both", or "Sire of Basalt · Grandsire of Mochi". */
export function describeRelation(
  t: TFunction,
  { relative, maleGeneration, femaleGeneration }: Schemas["SharedAncestor"],
  names: { male: string; female: string },
): string {
  if (maleGeneration === null || femaleGeneration === null)
    return t("pairing.privateAncestorsNote");

  function getRelation(generation: number) {
    const key = RELATION_KEYS[generation - 1];
    const sex = isNamedRelative(relative) ? relative.sex : "unsexed";
    return key ? t(`pairing.relations.${sex}.${key}`) : t("pairing.distantRelation");
  }
  const describeSide = (generation: number, name: string) =>
    generation > 0 && t("pairing.relationToOne", { relation: getRelation(generation), name });

  const isOneOfPair = maleGeneration === 0 || femaleGeneration === 0;
  if (!isOneOfPair && getRelation(maleGeneration) === getRelation(femaleGeneration)) {
    return t("pairing.relationToBoth", { relation: getRelation(maleGeneration) });
  }
  return joinLabels([
    describeSide(maleGeneration, names.male),
    describeSide(femaleGeneration, names.female),
  ]);
}
