import { extractQueryFilters } from "../extract-query-filters";
import { getApplicableFilters, listActiveFilters, removeFilter } from "../filters";

it("each trait is its own chip", () => {
  expect(listActiveFilters({ traits: ["red", "portholes"], sex: "male" })).toEqual([
    { key: "traits", value: "red" },
    { key: "traits", value: "portholes" },
    { key: "sex", value: "male" },
  ]);
});

it("removing one trait keeps the other filters", () => {
  const filters = { traits: ["red", "portholes"], country: "KR" };

  expect(removeFilter(filters, { key: "traits", value: "red" })).toEqual({
    traits: ["portholes"],
    country: "KR",
  });
});

it("distance does not apply without a location", () => {
  expect(getApplicableFilters({ country: "KR", distanceKm: 25 }, "geckos", false)).toEqual({
    country: "KR",
  });
});

it("gecko filters do not apply to posts", () => {
  expect(getApplicableFilters({ morph: "tiger", distanceKm: 25 }, "posts", true)).toEqual({
    distanceKm: 25,
  });
});

it.each([
  [
    "find me a female Lilly White listed for breeding within 500 km, and show me who keeps her",
    "Lilly White",
    { sex: "female", forBreeding: true, distanceKm: 500 },
  ],
  ["1.0 harley near me", "harley", { sex: "male", distanceKm: 100 }],
  ["릴리 암컷 50km 이내", "릴리", { sex: "female", distanceKm: 50 }],
  ["tiger 100 miles", "tiger", { distanceKm: 161 }],
  ["red crested geckos with portholes", "red portholes", {}],
  ["verified tiger in the UK", "tiger", { verified: true, country: "GB" }],
  ["from south korea, male flame", "flame", { country: "KR", sex: "male" }],
  ["독일에 있는 릴리", "릴리", { country: "DE" }],
  ["geckos near me", "", { distanceKm: 100 }],
  ["geckos", "geckos", {}],
  ["Georgia in shed", "Georgia in shed", {}],
  ["Tamale MK-1.0", "Tamale MK-1.0", {}],
])("the query %p becomes the text %p with filters", (query, text, filters) => {
  expect(extractQueryFilters(query)).toEqual({ text, filters });
});
