import { createTraitLabels } from "@/utils/geckos/trait-labels";
import { listTraitOptions, searchTraitOptions } from "@/utils/geckos/trait-options";

import catalog from "../../../../server/src/modules/catalog/trait-catalog.json";

const labels = createTraitLabels(catalog, "en");

describe("getMorphLabel", () => {
  it.each([
    ["harlequin", ["portholes", "red"], "Red Harlequin"],
    ["cappuccino", ["lilly-white"], "Frappuccino"],
    ["Sunset line", [], "Sunset line"],
    ["", ["red"], "Red"],
    ["", ["het-axanthic"], "Het Axanthic"],
    ["", [], ""],
  ])("words %j with %j as %j", (morph, traits, expectedLabel) => {
    expect(labels.getMorphLabel({ morph, traits })).toBe(expectedLabel);
  });

  it("uses the Korean names", () => {
    const { getMorphLabel } = createTraitLabels(catalog, "ko");

    expect(getMorphLabel({ morph: "harlequin", traits: ["red"] })).toBe("레드 할리퀸");
  });
});

describe("searchTraitOptions", () => {
  const options = listTraitOptions(catalog, labels, { hasCombinations: true });

  it.each([
    ["pin", ["pinstripe"]],
    ["릴리", ["lilly-white"]],
    ["frapp", ["cappuccino", "lilly-white"]],
  ])("lists the exact alias %s first", (query, expectedValues) => {
    expect(searchTraitOptions(options, query).matches[0].values).toEqual(expectedValues);
  });

  it("lists the trait that a longer query names", () => {
    const { matches } = searchTraitOptions(options, "lilly-white line");

    expect(matches.map(({ name }) => name)).toEqual(["Lilly White"]);
  });
});
