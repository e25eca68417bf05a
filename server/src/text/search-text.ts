const LATIN_COMBINING_MARKS = /[\u0300-\u036f]/g;

/** The form in which text is stored for search and in which queries are compared with it. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(LATIN_COMBINING_MARKS, "")
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\s+/g, " ")
    .trim();
}
