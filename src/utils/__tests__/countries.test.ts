import { getCountryName, searchCountries } from "@/utils/countries";

it("names a country in the given language", () => {
  expect(getCountryName("DE", "en")).toBe("Germany");
  expect(getCountryName("DE", "ko")).toBe("독일");
});

it("returns an unknown code unchanged", () => {
  expect(getCountryName("ZZ", "en")).toBe("ZZ");
});

it("finds a country by its name in another language, ignoring accents", () => {
  expect(searchCountries("reunion", "ko")).toEqual([{ code: "RE", name: "레위니옹" }]);
});
