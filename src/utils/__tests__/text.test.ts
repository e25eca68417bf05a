import { countCharacters, getInitials, normalizeSearchText } from "@/utils/text";

it("counts a joined emoji as one character", () => {
  expect(countCharacters(`${"a".repeat(299)}👨‍👩‍👧‍👦`)).toBe(300);
});

it.each([
  ["Fernhouse Geckos and Friends", "FG"],
  ["tom_k", "TK"],
  ["크레스티드", "크"],
  ["👨‍👩‍👧‍👦 family", "👨‍👩‍👧‍👦F"],
])("takes the initials of %s", (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

it("normalizes accents and case, and keeps Hangul syllables", () => {
  expect(normalizeSearchText(" Éclair 크레 ")).toBe("eclair 크레");
});
