import { catalog, findTrait, listTraitValues, type TraitSelection } from "../catalog/catalog.ts";
import { findGenotypeRisk, getLocusAlleles } from "../catalog/genotype.ts";
import { listNamedRiskGeneIds } from "../catalog/risk-genes.ts";
import type { Locus } from "../catalog/schemas.ts";
import type { GeneOutcome, LocusOdds } from "./schemas.ts";

/** Returns the two equally likely gametes; an empty one carries the wild-type allele. */
function listGametes(parent: TraitSelection, locus: Locus): string[][] {
  const alleles = getLocusAlleles(parent, locus);
  return [alleles.slice(0, 1), alleles.slice(1, 2)];
}

function calculateOutcomes(male: TraitSelection, female: TraitSelection, locus: Locus) {
  const outcomes = new Map<string, GeneOutcome>();
  for (const maleGamete of listGametes(male, locus)) {
    for (const femaleGamete of listGametes(female, locus)) {
      const alleles = [...maleGamete, ...femaleGamete].sort();
      const probability = (outcomes.get(alleles.join())?.probability ?? 0) + 0.25;
      const risk = findGenotypeRisk(alleles)?.risk ?? null;
      outcomes.set(alleles.join(), { alleles, probability, risk });
    }
  }
  return [...outcomes.values()].sort(
    (first, second) => second.alleles.length - first.alleles.length,
  );
}

/** Returns a Punnett square for each catalog locus at which either parent carries an allele. */
export function calculateGeneOdds(male: TraitSelection, female: TraitSelection): LocusOdds[] {
  return catalog.loci
    .map((locus) => ({
      locusId: locus.id,
      isDisputed: locus.isDisputed,
      outcomes: calculateOutcomes(male, female, locus),
    }))
    .filter(({ outcomes }) => outcomes.some(({ alleles }) => alleles.length > 0));
}

export function listRiskOutcomes(geneOdds: LocusOdds[]): GeneOutcome[] {
  return geneOdds.flatMap(({ outcomes }) => outcomes).filter(({ risk }) => risk !== null);
}

function countHarmfulOutcomes(male: TraitSelection, female: TraitSelection): number {
  const outcomes = listRiskOutcomes(calculateGeneOdds(male, female));
  return outcomes.filter(({ risk }) => risk !== "unconfirmed").length;
}

function addDoubtedGenes(gecko: TraitSelection): TraitSelection {
  const doubtedIds = listTraitValues(gecko)
    .filter((value) => !findTrait(value))
    .flatMap((text) => listNamedRiskGeneIds(text, "doubted"));
  return { morph: gecko.morph, traits: [...gecko.traits, ...doubtedIds] };
}

/** Whether a gene that custom text only doubts, as in "poss capp", would add a harmful genotype. */
export function hasPossibleGeneRisk(male: TraitSelection, female: TraitSelection): boolean {
  const possibleCount = countHarmfulOutcomes(addDoubtedGenes(male), addDoubtedGenes(female));
  return possibleCount > countHarmfulOutcomes(male, female);
}

/** Lists the catalog traits that give a mate of `gecko` a chance of lethal or sick offspring. */
export function listHarmfulMateTraitIds(gecko: TraitSelection): string[] {
  return catalog.traits
    .filter(({ alleles }) => alleles.length > 0)
    .map(({ id }) => id)
    .filter((traitId) => countHarmfulOutcomes(gecko, { morph: traitId, traits: [] }) > 0);
}
