const SEQUENCE_DIGIT_COUNT = 3;
const MAX_STEM_LENGTH = 24;

/** Returns the first code of a keeper's series for a year: "MK-25-001" for `mossy_keeper`. */
export function getFirstIdCode(handle: string, year: number): string {
  const words = handle.split("_").filter((word) => word !== "");
  const letters = words.length > 1 ? words.map((word) => word.charAt(0)).join("") : words.join("");
  const prefix = letters.slice(0, 2).toUpperCase() || "CK";
  return `${prefix}-${String(year).slice(-2)}-001`;
}

/** Splits "MK-25-004" into "MK-25-" and 4. A code without a trailing number continues from 1. */
export function splitIdCode(idCode: string): { stem: string; sequence: number; width: number } {
  const digits = /\d{1,6}$/.exec(idCode)?.[0];
  const stem = digits ? idCode.slice(0, -digits.length) : `${idCode}-`;
  return {
    stem: [...stem].slice(0, MAX_STEM_LENGTH).join(""),
    sequence: Number(digits ?? 1),
    width: digits?.length ?? SEQUENCE_DIGIT_COUNT,
  };
}

/**
 * Returns a function that reserves `preferredCode`, or the next free code of its series.
 * Codes are compared ignoring case.
 */
export function createIdCodeAllocator(takenCodes: Iterable<string>) {
  const takenKeys = new Set([...takenCodes].map((code) => code.toLowerCase()));
  const lastSequences = new Map<string, number>();

  return function allocateIdCode(preferredCode: string): string {
    const { stem, sequence: firstSequence, width } = splitIdCode(preferredCode);
    let sequence = lastSequences.get(preferredCode) ?? firstSequence;
    let idCode = preferredCode;
    while (takenKeys.has(idCode.toLowerCase())) {
      sequence += 1;
      idCode = stem + String(sequence).padStart(width, "0");
    }
    takenKeys.add(idCode.toLowerCase());
    lastSequences.set(preferredCode, sequence);
    return idCode;
  };
}
