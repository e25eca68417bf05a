export const MIN_GRAMS = 0.5;
export const MAX_GRAMS = 150;

export type GramsError = "required" | "format" | "range";

/** Accepts a point or a comma, one decimal at most, and full-width digits. */
export function parseGrams(text: string): { grams: number } | { error: GramsError } {
  const normalizedText = text.normalize("NFKC").trim().replace(",", ".");
  if (normalizedText === "") return { error: "required" };
  if (!/^(\d+(\.\d?)?|\.\d)$/.test(normalizedText)) return { error: "format" };
  const grams = Number(normalizedText);
  return grams < MIN_GRAMS || grams > MAX_GRAMS ? { error: "range" } : { grams };
}
