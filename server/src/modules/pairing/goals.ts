import { catalog, findTrait, listTraitValues, type TraitSelection } from "../catalog/catalog.ts";
import { getTwoCopyForm } from "../catalog/genotype.ts";

/** A candidate that has any of `candidateTraits` helps with `goalTrait`. */
export type GoalCriterion = {
  code: "brings_goal_traits" | "shares_recessive_goals";
  goalTrait: string;
  candidateTraits: string[];
};

const catalogTraitIds = catalog.traits.map(({ id }) => id);

function listRecessiveCarrierTraitIds(goalTrait: string): string[] {
  const allele = findTrait(goalTrait)?.alleles[0];
  if (allele === undefined) return [];
  const locus = catalog.loci.find(({ alleles }) => alleles.includes(allele));
  if (locus?.inheritance !== "recessive") return [];
  return catalog.traits.filter(({ alleles }) => alleles.includes(allele)).map(({ id }) => id);
}

/** Turns the keeper's goals into trait lists, which both SQL and the reasons can test. */
export function createGoalCriteria(gecko: TraitSelection, goalTraits: string[]): GoalCriterion[] {
  const ownTraits = listTraitValues(gecko);
  const hasAnyTrait = (traits: string[]) => traits.some((trait) => ownTraits.includes(trait));

  return goalTraits.flatMap((goalTrait): GoalCriterion[] => {
    const carrierTraitIds = listRecessiveCarrierTraitIds(goalTrait);
    if (hasAnyTrait(carrierTraitIds)) {
      return [{ code: "shares_recessive_goals", goalTrait, candidateTraits: carrierTraitIds }];
    }
    // A two-copy form is stored in place of its one-copy form, and passes the gene on too.
    const candidateTraits = [goalTrait, getTwoCopyForm(goalTrait, catalogTraitIds)];
    if (hasAnyTrait(candidateTraits)) return [];
    return [{ code: "brings_goal_traits", goalTrait, candidateTraits }];
  });
}

export function listMetCriteria(criteria: GoalCriterion[], candidate: TraitSelection) {
  const traits = listTraitValues(candidate);
  return criteria.filter(({ candidateTraits }) =>
    candidateTraits.some((trait) => traits.includes(trait)),
  );
}
