import type { Schemas } from "@/api/types";
import { normalizeSearchText } from "@/utils/text";

import type { TraitLabels } from "./trait-labels";

export type TraitGroup = Schemas["Trait"]["category"] | "morph" | "combination" | "custom";

/** Picking an option selects all of its `values`; a combination has several. */
export type TraitOption = {
  group: TraitGroup;
  name: string;
  description?: string;
  values: string[];
  searchTerms: string[];
};

type OptionSettings = { listsMorphsFirst: boolean; hasCombinations: boolean };

export function listTraitOptions(
  catalog: Schemas["Catalog"],
  labels: TraitLabels,
  { listsMorphsFirst, hasCombinations }: OptionSettings,
): TraitOption[] {
  const getSearchTerms = (entry: Schemas["Trait"] | Schemas["TraitCombination"]) =>
    [entry.name, entry.korean.name, ...entry.aliases].map(normalizeSearchText);

  const traitOptions = catalog.traits.map((trait): TraitOption => ({
    group: listsMorphsFirst && trait.isMorph ? "morph" : trait.category,
    name: labels.getTraitName(trait.id),
    description: labels.getTraitDescription(trait.id),
    values: [trait.id],
    searchTerms: getSearchTerms(trait),
  }));
  const combinationOptions = catalog.combinations.map((combination): TraitOption => ({
    group: "combination",
    name: labels.localizeEntry(combination).name,
    description: combination.traitIds.map(labels.getTraitName).join(" + "),
    values: combination.traitIds,
    searchTerms: getSearchTerms(combination),
  }));
  return [
    ...traitOptions.filter(({ group }) => group === "morph"),
    ...traitOptions.filter(({ group }) => group !== "morph"),
    ...(hasCombinations ? combinationOptions : []),
  ];
}

export function createCustomOption(text: string): TraitOption {
  return { group: "custom", name: text, values: [text], searchTerms: [normalizeSearchText(text)] };
}

/**
 * Exact names and aliases come first, then those that start with the query, those that contain it,
 * and those that are whole words of a longer query.
 */
export function searchTraitOptions(options: TraitOption[], query: string) {
  const term = normalizeSearchText(query);
  const spacedTerm = ` ${term.replace(/[-,/]/g, " ")} `;
  const findMatches = (isMatch: (searchTerm: string) => boolean) =>
    options.filter(({ searchTerms }) => searchTerms.some(isMatch));
  const exactMatches = findMatches((searchTerm) => searchTerm === term);
  const matches = new Set([
    ...exactMatches,
    ...findMatches((searchTerm) => searchTerm.startsWith(term)),
    ...findMatches((searchTerm) => searchTerm.includes(term)),
    ...findMatches((searchTerm) => spacedTerm.includes(` ${searchTerm} `)),
  ]);
  return { matches: [...matches], hasExactMatch: exactMatches.length > 0 };
}
