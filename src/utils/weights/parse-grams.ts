type GramsLimits = { weightMinGrams: number; weightMaxGrams: number };

export type GramsError = "required" | "format" | "range";

/** Accepts a point or a comma, one decimal at most, and full-width digits. */
export function parseGrams(
  text: string,
  limits: GramsLimits,
): { grams: number } | { error: GramsError } {
  const normalizedText = text.normalize("NFKC").trim().replace(",", ".");
  if (normalizedText === "") return { error: "required" };
  if (!/^(\d+(\.\d?)?|\.\d)$/.test(normalizedText)) return { error: "format" };
  const grams = Number(normalizedText);
  const isInRange = grams >= limits.weightMinGrams && grams <= limits.weightMaxGrams;
  return isInRange ? { grams } : { error: "range" };
}
