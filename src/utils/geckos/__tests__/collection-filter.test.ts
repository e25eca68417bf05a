import { searchGeckos, sortGeckos } from "@/utils/geckos/collection-filter";
import { createTraitLabels } from "@/utils/geckos/trait-labels";

import catalog from "../../../../server/src/modules/catalog/trait-catalog.json";

const labels = createTraitLabels(catalog, "en");

function createListedGecko(fields) {
  return { name: "", idCode: "", morph: "", traits: [], latestWeight: null, ...fields };
}

describe("searchGeckos", () => {
  const geckos = [
    createListedGecko({ name: "Éclair", morph: "lilly-white", traits: ["red"] }),
    createListedGecko({ name: "크레스티드", idCode: "MK-25-004", morph: "lilly-white" }),
  ];

  it.each([
    ["eclair", ["Éclair"]],
    ["크레", ["크레스티드"]],
    ["25-004", ["크레스티드"]],
    ["red LW", ["Éclair"]],
    ["%", []],
  ])("finds %s", (query, expectedNames) => {
    const matches = searchGeckos(geckos, query, labels.getTraitSearchText);

    expect(matches.map(({ name }) => name)).toEqual(expectedNames);
  });
});

describe("sortGeckos", () => {
  it("orders the numbers in ID codes by value", () => {
    const geckos = ["A-10", "a-9", "A-100"].map((idCode) => createListedGecko({ idCode }));

    const idCodes = sortGeckos(geckos, "idCode").map(({ idCode }) => idCode);

    expect(idCodes).toEqual(["a-9", "A-10", "A-100"]);
  });

  it("orders the geckos of one import by ID code", () => {
    const createdAt = "2026-01-01T00:00:00.000Z";
    const geckos = ["B-1", "A-1"].map((idCode) => createListedGecko({ idCode, createdAt }));

    expect(sortGeckos(geckos, "newest").map(({ idCode }) => idCode)).toEqual(["A-1", "B-1"]);
  });

  it("puts a gecko that was never weighed first in the weighing order", () => {
    const geckos = [
      createListedGecko({ name: "Weighed", latestWeight: { date: "2024-03-01" } }),
      createListedGecko({ name: "Never" }),
    ];

    expect(sortGeckos(geckos, "weighDate")[0].name).toBe("Never");
  });
});
