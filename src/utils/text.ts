import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";

/** Counts user-perceived characters, as the server's limits do. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** The first character of each of the first two words, in upper case. */
export function getInitials(name: string): string {
  const words = name.split(/[\s_]+/).filter(Boolean);
  return words
    .slice(0, 2)
    .map((word) => {
      const [firstCharacter] = splitGraphemes(word);
      return firstCharacter;
    })
    .join("")
    .toUpperCase();
}

/** Removes case, accents and compatibility forms, for matching a search query on the device. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .normalize("NFC")
    .toLowerCase()
    .trim();
}
