import { readdirSync } from "node:fs";
import path from "node:path";

import { i18n } from "@/i18n";
import { en } from "@/i18n/en";
import { ko } from "@/i18n/ko";
import { resolveLocale } from "@/i18n/languages";

function flattenResources(resources, prefix = "") {
  return Object.entries(resources).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[`${prefix}${key}`, value]]
      : flattenResources(value, `${prefix}${key}.`),
  );
}

// Korean has the plural category "other" only.
function listEntries(resources) {
  return flattenResources(resources).filter(([key]) => !key.endsWith("_one"));
}

function listVariables(text) {
  return [...text.matchAll(/{{\s*(\w+)/g)].map((match) => match[1]);
}

describe("translations", () => {
  it("has the same keys in English and Korean", () => {
    const englishKeys = listEntries(en).map(([key]) => key);
    const koreanKeys = listEntries(ko).map(([key]) => key);

    expect(koreanKeys.sort()).toEqual(englishKeys.sort());
  });

  it("uses no variable in Korean that the English text lacks", () => {
    const englishTexts = new Map(listEntries(en));

    const mismatchedEntries = listEntries(ko).filter(([key, text]) => {
      const expectedVariables = listVariables(englishTexts.get(key) ?? "");
      return listVariables(text).some((variable) => !expectedVariables.includes(variable));
    });

    expect(mismatchedEntries).toEqual([]);
  });

  it("defines each section and error code in one file", () => {
    const directory = path.join(__dirname, "../en");
    const fileNames = readdirSync(directory).filter((name) => name !== "index.ts");

    const keys = fileNames.flatMap((name) => {
      const { errors = {}, ...sections } = jest.requireActual(path.join(directory, name)).default;
      return [...Object.keys(sections), ...Object.keys(errors).map((code) => `errors.${code}`)];
    });

    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  it.each([
    ["en", 1, "1 month"],
    ["en", 2, "2 months"],
    ["ko", 1, "1개월"],
  ])("selects the %s plural form for a count of %d", (lng, count, expectedText) => {
    expect(i18n.t("time.monthCount", { lng, count })).toBe(expectedText);
  });
});

describe("resolveLocale", () => {
  const german = { languageCode: "de", languageTag: "de-DE" };
  const korean = { languageCode: "ko", languageTag: "ko-KR" };

  it("follows the first supported device language", () => {
    expect(resolveLocale("system", [german, korean])).toEqual({
      language: "ko",
      languageTag: "ko-KR",
    });
  });

  it("falls back to English", () => {
    expect(resolveLocale("system", [german])).toEqual({ language: "en", languageTag: "en" });
  });

  it("prefers the chosen language to the device's", () => {
    expect(resolveLocale("en", [korean])).toEqual({ language: "en", languageTag: "en" });
  });
});
