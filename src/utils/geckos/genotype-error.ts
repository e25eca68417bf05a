import type { Schemas } from "@/api/types";
import { normalizeSearchText } from "@/utils/text";

import type { TraitLabels } from "./trait-labels";

type GenotypeError = { code: "lethal_genotype" | "too_many_alleles"; names: string };

/** Looks `values` up in the catalog's lists of what the server refuses, so it works offline. */
export function findGenotypeError(
  values: string[],
  { genotypeRisks, alleleConflicts }: Schemas["Catalog"],
  { localizeEntry, getTraitName }: TraitLabels,
): GenotypeError | undefined {
  const texts = values.map(normalizeSearchText);
  const isNamed = (term: string) => texts.some((text) => text.includes(normalizeSearchText(term)));
  const lethalGenotype = genotypeRisks.find(
    ({ risk, name, korean, aliases }) =>
      risk === "lethal" && [name, korean.name, ...aliases].some(isNamed),
  );
  if (lethalGenotype) return { code: "lethal_genotype", names: localizeEntry(lethalGenotype).name };

  const conflict = alleleConflicts.find((ids) => ids.every((id) => values.includes(id)));
  return conflict && { code: "too_many_alleles", names: conflict.map(getTraitName).join(", ") };
}
