import { catalog, findTrait, getTraitSearchTerms } from "./catalog.ts";
import { matchTraitPhrases, UNSPACED_SCRIPT_PATTERN, type TraitPhrase } from "./match-traits.ts";

const DOUBT_PATTERN = /^(pos|poss|possible|possibly|prob|probable|ph|\d{1,2}%)$/i;
const NEGATION_PATTERN = /^(no|non|not|논|ノン)$/i;

/** Negates or doubts the trait that follows: "poss Cappuccino" does not assert the gene. */
export const UNCERTAINTY_PATTERN = new RegExp(
  `${DOUBT_PATTERN.source}|${NEGATION_PATTERN.source}`,
  "i",
);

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

type Certainty = "stated" | "doubted" | "negated";

function getCertainty(previousWord: string, isQuestioned: boolean): Certainty {
  if (NEGATION_PATTERN.test(previousWord)) return "negated";
  return isQuestioned || DOUBT_PATTERN.test(previousWord) ? "doubted" : "stated";
}

/** "het" is skipped, so that "poss het Cappuccino" is doubted and "het Cappuccino" is stated. */
function listPhrases(clause: string, certainty: Certainty): TraitPhrase[] {
  const phrases = matchTraitPhrases(clause.replace(unspacedNamePattern, " $& ")).filter(
    ({ text }) => text.toLowerCase() !== "het",
  );
  return phrases.filter((_, index) => {
    const isQuestioned = clause.endsWith("?") && index === phrases.length - 1;
    return getCertainty(phrases[index - 1]?.text ?? "", isQuestioned) === certainty;
  });
}

/** Returns the ids of the genes with a genotype risk that custom `text` names with `certainty`. */
export function listNamedRiskGeneIds(text: string, certainty: Certainty): string[] {
  const clauses = text.normalize("NFKC").split(/(?<=\?)/);
  return clauses
    .flatMap((clause) => listPhrases(clause, certainty))
    .flatMap(({ traitIds }) => traitIds)
    .filter(isRiskGene);
}
