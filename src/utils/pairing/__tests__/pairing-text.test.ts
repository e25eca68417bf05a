import { i18n } from "@/i18n";
import { createRelative } from "@/testing/lineage-factories";
import { createFormatters } from "@/utils/formatters";
import { createTraitLabels } from "@/utils/geckos/trait-labels";
import { describeReason, describeRelation, getGenotypeName } from "@/utils/pairing/pairing-text";

import catalog from "../../../../server/src/modules/catalog/trait-catalog.json";

const context = {
  t: i18n.t,
  formatters: createFormatters("en"),
  labels: { catalog, ...createTraitLabels(catalog, "en") },
};

describe("getGenotypeName", () => {
  it.each([
    [["lilly-white", "lilly-white"], "Super Lilly White"],
    [["axanthic"], "Het Axanthic"],
    [["axanthic", "axanthic"], "Axanthic"],
    [["cappuccino", "sable"], "Luwak"],
    [["highway", "sable"], "Highway + Sable"],
  ])("names %j as %s", (alleles, expectedName) => {
    expect(getGenotypeName(context, alleles)).toBe(expectedName);
  });
});

describe("describeReason", () => {
  it.each([
    ["related", { coefficient: 0.03125, rating: "ok" }, "Distantly related: 3.13%", false],
    ["related", { coefficient: 0.0625, rating: "caution" }, "Related: 6.25%, caution", true],
    [
      "brings_goal_traits",
      { traits: ["pinstripe", "starburst"] },
      "Brings Pinstripe, starburst",
      false,
    ],
    ["female_underweight", { grams: 36.5 }, "She weighs 36.5 g, under 40 g", true],
    ["female_age_unknown", {}, "Her hatch date isn’t recorded", true],
  ])("describes %s with %j", (code, values, text, isWarning) => {
    expect(describeReason(context, { code, values })).toEqual({ text, isWarning });
  });
});

describe("describeRelation", () => {
  it.each([
    [2, 2, "Grandsire of both"],
    [1, 3, "Sire of Basalt · Great-grandsire of Mochi"],
    [0, 1, "Sire of Mochi"],
    [0, 4, "Ancestor of Mochi"],
    [4, 5, "Ancestor of both"],
  ])("describes generations %d and %d as %s", (maleGeneration, femaleGeneration, expectedText) => {
    const ancestor = { relative: createRelative("Atlas"), maleGeneration, femaleGeneration };

    const text = describeRelation(i18n.t, ancestor, { male: "Basalt", female: "Mochi" });

    expect(text).toBe(expectedText);
  });
});
