import { describe, expect, it } from "vitest";
import { findHeaderField } from "../../src/modules/imports/reading/header-aliases.ts";
import { detectDateOrder } from "../../src/modules/imports/values/detect-date-order.ts";
import { isPlaceholder } from "../../src/modules/imports/values/keywords.ts";
import { parseSex } from "../../src/modules/imports/values/parse-choices.ts";
import { parseDate } from "../../src/modules/imports/values/parse-date.ts";
import { parseTraitList } from "../../src/modules/imports/values/parse-traits.ts";
import { parseWeight } from "../../src/modules/imports/values/parse-weight.ts";

describe("dates", () => {
  it.each([
    "2024-05-23",
    "2024/5/23",
    "2024. 5. 23.",
    "2024년 5월 23일",
    "20240523",
    "23.05.2024",
    "23/5/24",
    "23 May 2024",
    "23-May-24",
    "May 23rd, 2024",
    "Thursday, May 23, 2024",
    "23. Mai 2024",
    "2024-05-23T22:30:00-08:00",
    "23/05/2024 0:00",
    "45435",
  ])("%s is 23 May 2024", (text) => {
    expect(parseDate(text, "dayFirst")).toEqual({ date: "2024-05-23", isApproximate: false });
  });

  it.each([
    ["6/2023", "2023-06-01"],
    ["June 2023", "2023-06-01"],
    ["Jun-23", "2023-06-01"],
    ["2023-06", "2023-06-01"],
    ["2023", "2023-01-01"],
    ["~2023-06-14", "2023-06-14"],
    ["ca. 14.06.2023", "2023-06-14"],
  ])("%s is approximate", (text, date) => {
    expect(parseDate(text, "dayFirst")).toEqual({ date, isApproximate: true });
  });

  it.each([
    "31/02/2024",
    "Jun 23",
    "5/23",
    "spring 2023",
    "2 years",
    "0000-00-00",
    "2021-2022",
    "2023/24",
  ])("%s is refused", (text) => {
    expect(parseDate(text, "dayFirst")).toBeUndefined();
  });

  it.each([
    [["3/4/2024", "25/4/2024"], "dayFirst"],
    [["3/4/2024", "4/25/2024", "nonsense"], "monthFirst"],
    [["5/23/24", "2024-01-01"], "monthFirst"],
  ])("the column %j is %s", (texts, order) => {
    expect(detectDateOrder(texts, "2027-01-10")).toEqual({ isAmbiguous: false, order });
  });

  it.each([
    [
      ["25/4/2024", "4/25/2024"],
      ["dayFirst", "monthFirst"],
    ],
    [["24.05.23"], ["dayFirst", "yearFirst"]],
  ])("the column %j is asked about", (texts, expectedOrders) => {
    const { choices } = detectDateOrder(texts, "2027-01-10");
    expect(choices.map(({ order }) => order)).toEqual(expectedOrders);
  });
});

describe("sexes", () => {
  it.each([
    ["male", ["M", "male.", "♂", "♂️", "1.0", "1,0", "ＭＡＬＥ", "수컷"]],
    ["female", ["f", "Female", "♀", "0.1", "암"]],
    ["unsexed", ["U", "0.0.1", "미구분"]],
  ])("spellings of %s", (sex, texts) => {
    expect(texts.map(parseSex)).toEqual(texts.map(() => ({ sex, isGuess: false })));
  });

  it.each(["M?", "probable female"])("%s is a guess", (text) => {
    expect(parseSex(text)?.isGuess).toBe(true);
  });

  it.each(["1.1", "2", "pair"])("%s is refused", (text) => {
    expect(parseSex(text)).toBeUndefined();
  });
});

describe("weights", () => {
  it.each(["31.5", "31,5", "31,5 g", "31.5g", "31.5 grams", "３１．５", "3.15E+01"])(
    "%s is 31.5 g",
    (text) => {
      expect(parseWeight(text)).toEqual({ grams: 31.5, isRounded: false });
    },
  );

  it.each(["1.2 oz", "0.04 kg", "about 30", "30-35", "1e2", "-4", "NaN"])(
    "%s is refused",
    (text) => {
      expect(parseWeight(text)).toBeUndefined();
    },
  );
});

describe("traits", () => {
  it.each([
    ["extreme harlequin het axanthic", ["extreme-harlequin", "het-axanthic"]],
    ["Red / LW; dal", ["red", "lilly-white", "dalmatian"]],
    ["harley with portholes", ["harlequin", "portholes"]],
    ["Moon Rock line harlequin", ["Moon Rock line", "harlequin"]],
    ['Red, "Red Dragon, 2nd ""gen"""', ["red", 'Red Dragon, 2nd "gen"']],
  ])("%s", (text, expectedValues) => {
    expect(parseTraitList(text)).toEqual(expectedValues);
  });

  it.each([
    ["harlequin poss het axanthic", ["harlequin", "poss het axanthic"]],
    ["66% het axanthic red", ["66% het axanthic", "red"]],
    ["non lilly", ["non lilly"]],
    ["capp?", ["capp?"]],
  ])("%s asserts no gene", (text, expectedValues) => {
    expect(parseTraitList(text)).toEqual(expectedValues);
  });
});

it.each(["Unknown", "unknown sire", "?", "??", "n/a", "N.A.", "-", "none"])(
  "%s stands for a blank",
  (text) => {
    expect(isPlaceholder(text)).toBe(true);
  },
);

it.each([
  ["DOB", "hatchDate"],
  ["hatch_date", "hatchDate"],
  ["Father", "sire"],
  ["Mom", "dam"],
  ["Sire's ID", "sireIdCode"],
  ["Weight（g）", "weight"],
  ["Sex (M/F)", "sex"],
  ["Weight (oz)", undefined],
])("the header %s maps to %s", (header, expectedField) => {
  expect(findHeaderField(header)?.field).toBe(expectedField);
});
