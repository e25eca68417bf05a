import { describe, expect, it } from "vitest";
import { catalog, getTraitSearchTerms } from "../../src/modules/catalog/catalog.ts";
import { findTraitIds, matchTraitPhrases } from "../../src/modules/catalog/match-traits.ts";
import { resolveTraits } from "../../src/modules/catalog/resolve-traits.ts";

const NO_TRAITS = { morph: "", traits: [] };

describe("catalog", () => {
  it("resolves every name and alias to its own trait", () => {
    const misroutedTerms = catalog.traits.flatMap(({ id }) =>
      getTraitSearchTerms(id).filter((term) => findTraitIds(term).join() !== id),
    );

    expect(misroutedTerms).toEqual([]);
  });

  it("has a Korean name and description for every trait", () => {
    const untranslatedTraits = catalog.traits.filter(
      ({ korean }) => !/[가-힣]/.test(korean.name) || !/[가-힣]/.test(korean.description),
    );

    expect(untranslatedTraits).toEqual([]);
  });
});

describe("matchTraitPhrases", () => {
  it.each([
    ["red spot", [["red-spot"]]],
    ["red lilly", [["red"], ["lilly-white"]]],
    ["Super Dalmatian starburst", [["super-dalmatian"], []]],
    ["100% het axanthic", [["het-axanthic"]]],
    ["레드릴리", [["red"], ["lilly-white"]]],
    ["ＬＷ", [["lilly-white"]]],
  ])("matches the longest phrases of %s", (text, expectedIds) => {
    expect(matchTraitPhrases(text).map(({ traitIds }) => traitIds)).toEqual(expectedIds);
  });
});

describe("resolveTraits", () => {
  it.each([
    ["an alias", "harley", ["LW"], "harlequin", ["lilly-white"]],
    ["a combination", "Frappuccino", [], "cappuccino", ["lilly-white"]],
    ["a phrase of several traits", "Red Harlequin", [], "harlequin", ["red"]],
    ["a repeated id", "lilly-white", ["릴리", "red", "Red"], "lilly-white", ["red"]],
    ["a super form", "cappuccino", ["Super Capp"], "super-cappuccino", []],
    ["a visible recessive", "", ["het-axanthic", "axanthic"], "", ["axanthic"]],
    ["custom text", "Sunset line", ["Starburst", "starburst"], "Sunset line", ["Starburst"]],
    ["a possible het", "", ["66% het axanthic"], "", ["66% het axanthic"]],
    ["a doubtful gene", "Cappuccino?", [], "Cappuccino?", []],
  ])("stores %s", (_name, morph, traits, expectedMorph, expectedTraits) => {
    expect(resolveTraits({ morph, traits }, NO_TRAITS)).toEqual({
      morph: expectedMorph,
      traits: expectedTraits,
      violation: null,
    });
  });

  it.each([
    [["cappuccino", "sable", "highway"], "too_many_alleles"],
    [["super-cappuccino", "sable"], "too_many_alleles"],
    [["Super Lilly White"], "lethal_genotype"],
    [["Red Super Lilly White"], "lethal_genotype"],
    [["Luwak line", "highway"], "too_many_alleles"],
  ])("reports %j as %s", (traits, expectedCode) => {
    expect(resolveTraits({ morph: "", traits }, NO_TRAITS).violation?.code).toBe(expectedCode);
  });
});

describe("custom text", () => {
  const resolveText = (text) => resolveTraits({ morph: text, traits: [] }, NO_TRAITS);

  it.each([
    ["lilly-white line", ["lilly-white"]],
    ["het capp", ["cappuccino"]],
    ["Sunset Frappuccino", ["cappuccino", "lilly-white"]],
    ["Lilly White, poss het axanthic?", ["lilly-white"]],
    ["Sable? LW", ["lilly-white"]],
    ["릴리라인", ["lilly-white"]],
  ])("%s is kept and adds its risk genes", (text, expectedTraits) => {
    expect(resolveText(text)).toMatchObject({ morph: text, traits: expectedTraits });
  });

  it.each(["non-Lilly sibling", "논릴리", "poss het capp", "50% Sable", "Capped", "Axanthic line"])(
    "%s adds no gene",
    (text) => {
      expect(resolveText(text).traits).toEqual([]);
    },
  );
});
