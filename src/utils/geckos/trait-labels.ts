import type { Schemas } from "@/api/types";
import { normalizeSearchText } from "@/utils/text";

type Catalog = Schemas["Catalog"];

export type TraitSelection = { morph: string; traits: string[] };

export type TraitLabels = ReturnType<typeof createTraitLabels>;

export function listTraitValues({ morph, traits }: TraitSelection): string[] {
  return morph === "" ? traits : [morph, ...traits];
}

/** Words stored values in `language`. Without a catalog, every value is shown as it is stored. */
export function createTraitLabels(catalog: Catalog | undefined, language: string) {
  const traitsById = new Map(catalog?.traits.map((trait) => [trait.id, trait]));
  const searchTextsById = new Map(
    catalog?.traits.map(({ id, name, korean, aliases }) => [
      id,
      normalizeSearchText([name, korean.name, ...aliases].join(" ")),
    ]),
  );

  function localizeEntry<Text>(entry: Text & { korean: Text }): Text {
    return language === "ko" ? entry.korean : entry;
  }

  function getTraitName(value: string): string {
    const trait = traitsById.get(value);
    return trait ? localizeEntry(trait).name : value;
  }

  function getTraitDescription(value: string): string | undefined {
    const trait = traitsById.get(value);
    return trait && localizeEntry(trait).description;
  }

  /** The normalized names and aliases of a catalog id, or the normalized custom text. */
  function getTraitSearchText(value: string): string {
    return searchTextsById.get(value) ?? normalizeSearchText(value);
  }

  /** "Red Harlequin" or "Frappuccino": the base colour, then the combination or the morph. */
  function getMorphLabel(selection: TraitSelection): string {
    const values = listTraitValues(selection);
    const combination = catalog?.combinations.find(({ traitIds }) =>
      traitIds.every((traitId) => values.includes(traitId)),
    );
    const baseColor = values.find((value) => traitsById.get(value)?.category === "baseColor");
    const morph = values.find((value) => value !== baseColor);
    const morphName = combination ? localizeEntry(combination).name : getTraitName(morph ?? "");
    return `${getTraitName(baseColor ?? "")} ${morphName}`.trim();
  }

  return { localizeEntry, getTraitName, getTraitDescription, getTraitSearchText, getMorphLabel };
}
