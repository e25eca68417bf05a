import { catalog, findTrait, getTraitSearchTerms } from "./catalog.ts";
import { matchTraitPhrases, UNSPACED_SCRIPT_PATTERN, type TraitPhrase } from "./match-traits.ts";

/** Negates or doubts the trait that follows: "poss Cappuccino" does not assert the gene. */
export const UNCERTAINTY_PATTERN =
  /^(pos|poss|possible|possibly|prob|probable|ph|no|non|not|논|ノン|\d{1,2}%)$/i;

const riskAlleles = new Set(catalog.genotypeRisks.flatMap(({ alleles }) => alleles));

function isRiskGene(traitId: string): boolean {
  return findTrait(traitId)?.alleles.some((allele) => riskAlleles.has(allele)) ?? false;
}

/** Korean and Japanese names also occur inside a compound word, such as "릴리라인". */
const unspacedNamePattern = new RegExp(
  [
    ...catalog.traits
      .filter(({ id }) => isRiskGene(id))
      .flatMap(({ id }) => getTraitSearchTerms(id)),
    ...catalog.combinations.flatMap(({ aliases }) => aliases),
  ]
    .filter((term) => UNSPACED_SCRIPT_PATTERN.test(term))
    .sort((first, second) => second.length - first.length)
    .join("|"),
  "g",
);

/** "het" is skipped, so that "poss het Cappuccino" is uncertain and "het Cappuccino" is not. */
function listCertainPhrases(clause: string): TraitPhrase[] {
  const phrases = matchTraitPhrases(clause.replace(unspacedNamePattern, " $& ")).filter(
    ({ text }) => text.toLowerCase() !== "het",
  );
  const unquestionedPhrases = clause.endsWith("?") ? phrases.slice(0, -1) : phrases;
  return unquestionedPhrases.filter(
    (_, index) => !UNCERTAINTY_PATTERN.test(phrases[index - 1]?.text ?? ""),
  );
}

/** Returns the ids of the genes with a genotype risk that custom `text` names without doubt. */
export function listNamedRiskGeneIds(text: string): string[] {
  const clauses = text.normalize("NFKC").split(/(?<=\?)/);
  return clauses
    .flatMap(listCertainPhrases)
    .flatMap(({ traitIds }) => traitIds)
    .filter(isRiskGene);
}
