import { catalog, findTrait, listTraitValues, type TraitSelection } from "./catalog.ts";
import type { GenotypeRisk, Locus } from "./schemas.ts";

/** Returns the id in `traitIds` that holds two copies of the allele of `traitId`, or `traitId`. */
export function getTwoCopyForm(traitId: string, traitIds: string[]): string {
  const alleles = findTrait(traitId)?.alleles ?? [];
  if (alleles.length !== 1) return traitId;
  const twoCopyId = traitIds.find((otherId) => {
    const otherAlleles = findTrait(otherId)?.alleles ?? [];
    return otherAlleles.length === 2 && otherAlleles.every((allele) => allele === alleles[0]);
  });
  return twoCopyId ?? traitId;
}

/** Returns the non-wild-type alleles at `locus`, one entry per copy, sorted. */
export function getLocusAlleles(selection: TraitSelection, locus: Locus): string[] {
  const values = listTraitValues(selection);
  const traitIds = new Set(values.map((value) => getTwoCopyForm(value, values)));
  return [...traitIds]
    .flatMap((traitId) => findTrait(traitId)?.alleles ?? [])
    .filter((allele) => locus.alleles.includes(allele))
    .sort();
}

export function hasTooManyAlleles(selection: TraitSelection, locus: Locus): boolean {
  return getLocusAlleles(selection, locus).length > 2;
}

function listSubsets(values: string[]): string[][] {
  return values.reduce<string[][]>(
    (subsets, value) => [...subsets, ...subsets.map((subset) => [...subset, value])],
    [[]],
  );
}

/** Lists the minimal sets of trait ids that have too many alleles at `locus`. */
export function listAlleleConflicts(locus: Locus): string[][] {
  const isConflict = (traits: string[]) => hasTooManyAlleles({ morph: "", traits }, locus);
  const traitIds = catalog.traits
    .filter(({ alleles }) => alleles.some((allele) => locus.alleles.includes(allele)))
    .map(({ id }) => id);
  return listSubsets(traitIds)
    .filter(isConflict)
    .filter((conflict) => listSubsets(conflict).filter(isConflict).length === 1);
}

/** Returns the catalog's risk for the alleles of one locus, given in any order. */
export function findGenotypeRisk(alleles: string[]): GenotypeRisk | undefined {
  const key = alleles.toSorted().join();
  return catalog.genotypeRisks.find((risk) => risk.alleles.toSorted().join() === key);
}
