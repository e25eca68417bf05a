import { catalogFileSchema, type Trait } from "./schemas.ts";
import catalogJson from "./trait-catalog.json" with { type: "json" };

export const catalog = catalogFileSchema.parse(catalogJson);

/** Each value is a catalog id or custom text. An empty `morph` means that none is recorded. */
export type TraitSelection = { morph: string; traits: string[] };

const traitsById = new Map(catalog.traits.map((trait) => [trait.id, trait]));

export function findTrait(traitId: string): Trait | undefined {
  return traitsById.get(traitId);
}

/** Returns the English name of a catalog id, and custom text unchanged. */
export function getTraitName(value: string): string {
  return findTrait(value)?.name ?? value;
}

/** Returns every name and alias of a catalog id, and custom text as its only term. */
export function getTraitSearchTerms(value: string): string[] {
  const trait = findTrait(value);
  return trait ? [...new Set([trait.name, trait.korean.name, ...trait.aliases])] : [value];
}

/** Returns `morph` followed by `traits`, without duplicates or empty values. */
export function listTraitValues({ morph, traits }: TraitSelection): string[] {
  return [...new Set([morph, ...traits])].filter((value) => value !== "");
}
