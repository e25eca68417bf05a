/** The exponent is accepted only as a spreadsheet's scientific format writes it: "3.15E+01". */
const WEIGHT = /^(\d*[.,]?\d+(?:e[+-]\d\d)?) ?(?:g|gr|gms?|grams?|gramm|grammes?|그램)?\.?$/i;
const MAX_WEIGHT_LENGTH = 40;

/** Reads "45", "31,5 g" or "44.25 grams" to the nearest tenth of a gram. */
export function parseWeight(text: string): { grams: number; isRounded: boolean } | undefined {
  if (text.length > MAX_WEIGHT_LENGTH) return undefined;
  const digits = WEIGHT.exec(text.normalize("NFKC"))?.[1];
  if (digits === undefined) return undefined;
  const exactGrams = Number(digits.replace(",", "."));
  const grams = Math.round(exactGrams * 10) / 10;
  return { grams, isRounded: grams !== exactGrams };
}
