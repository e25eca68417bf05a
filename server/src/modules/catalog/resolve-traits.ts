import {
  catalog,
  findTrait,
  getTraitName,
  listTraitValues,
  type TraitSelection,
} from "./catalog.ts";
import { getTwoCopyForm, hasTooManyAlleles } from "./genotype.ts";
import { findTraitIds, matchTraitPhrases, toPhraseKey } from "./match-traits.ts";
import { listNamedRiskGeneIds } from "./risk-genes.ts";

/** `names` lists the English names of the genotype or of the conflicting traits. */
export type GenotypeViolation = { code: "lethal_genotype" | "too_many_alleles"; names: string };

export type ResolvedTraits = TraitSelection & { violation: GenotypeViolation | null };

const lethalGenotypes = catalog.genotypeRisks
  .filter(({ risk }) => risk === "lethal")
  .map(({ name, korean, aliases }) => ({
    name,
    keys: [name, korean.name, ...aliases].map(toPhraseKey),
  }));

/** Text with any word outside the catalog stays whole: "66% het Axanthic" asserts no gene. */
function expandValue(value: string): string[] {
  const text = value.trim();
  if (text === "") return [];
  // A question mark states doubt, and matching would drop it with the other punctuation.
  if (text.includes("?")) return [text];
  const traitIds = findTraitIds(text);
  if (traitIds.length > 0) return traitIds;
  const phrases = matchTraitPhrases(text);
  const isFullMatch = phrases.length > 0 && phrases.every((phrase) => phrase.traitIds.length > 0);
  return isFullMatch ? phrases.flatMap((phrase) => phrase.traitIds) : [text];
}

function removeDuplicates(values: string[]): string[] {
  const keys = values.map((value) => value.toLowerCase());
  return values.filter((value, index) => keys.indexOf(value.toLowerCase()) === index);
}

function findGenotypeViolation(selection: TraitSelection): GenotypeViolation | null {
  const values = listTraitValues(selection);
  const valueKeys = values.map(toPhraseKey);
  const lethal = lethalGenotypes.find(({ keys }) =>
    keys.some((key) => valueKeys.some((valueKey) => valueKey.includes(key))),
  );
  if (lethal) return { code: "lethal_genotype", names: lethal.name };

  const locus = catalog.loci.find((candidate) => hasTooManyAlleles(selection, candidate));
  if (!locus) return null;
  const conflictingIds = values.filter((value) =>
    findTrait(value)?.alleles.some((allele) => locus.alleles.includes(allele)),
  );
  return { code: "too_many_alleles", names: conflictingIds.map(getTraitName).join(", ") };
}

/**
 * Returns the stored form of a selection: aliases become ids, combinations expand, each value
 * appears once across `morph` and `traits`, and a two-copy form replaces its one-copy form.
 * Custom text that names a gene with a genotype risk adds that gene, unless `saved` already has
 * the text: the owner can then remove a gene that the text did not mean.
 * The caller must refuse a result whose `violation` is not null.
 */
export function resolveTraits(selection: TraitSelection, saved: TraitSelection): ResolvedTraits {
  const morphValues = expandValue(selection.morph);
  const statedValues = [...morphValues, ...selection.traits.flatMap(expandValue)];
  const savedValues = listTraitValues(saved);
  const newTexts = statedValues.filter(
    (value) => !findTrait(value) && !savedValues.includes(value),
  );
  const namedGeneIds = newTexts.flatMap((text) => listNamedRiskGeneIds(text, "stated"));
  const values = [...statedValues, ...namedGeneIds];
  const primaryValue = morphValues.find((value) => findTrait(value)?.isMorph) ?? morphValues[0];
  const morph = primaryValue === undefined ? "" : getTwoCopyForm(primaryValue, values);
  const traits = removeDuplicates(values.map((value) => getTwoCopyForm(value, values))).filter(
    (value) => value.toLowerCase() !== morph.toLowerCase(),
  );
  return { morph, traits, violation: findGenotypeViolation({ morph, traits }) };
}
