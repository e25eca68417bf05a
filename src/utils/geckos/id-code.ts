/**
 * Returns the next code of the keeper's series for `year`: "MK-25-005" after "MK-25-004" for
 * `mossy_keeper`. It needs no connection; the server replaces a generated code that clashes.
 */
export function generateIdCode(handle: string, year: number, takenCodes: string[]): string {
  const words = handle.split("_").filter((word) => word !== "");
  const letters = words.length > 1 ? words.map((word) => word.charAt(0)) : [...(words[0] ?? "CK")];
  const stem = `${letters.slice(0, 2).join("").toUpperCase()}-${String(year).slice(-2)}-`;
  const lastSequence = takenCodes
    .filter((code) => code.toUpperCase().startsWith(stem))
    .map((code) => code.slice(stem.length))
    .filter((digits) => /^\d{1,6}$/.test(digits))
    .reduce((maximum, digits) => Math.max(maximum, Number(digits)), 0);
  return stem + String(lastSequence + 1).padStart(3, "0");
}
