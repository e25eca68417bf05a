const DROP_THRESHOLD_PERCENT = 15;

export function convertGramsToTenths(grams: number): number {
  return Math.round(grams * 10);
}

export function convertTenthsToGrams(tenths: number): number {
  return tenths / 10;
}

/**
 * Returns the loss from `previousTenths` as a percentage when it exceeds 15%, otherwise null.
 * The comparison uses integers, so that 220 to 187 is exactly 15% and is not flagged.
 */
export function getFlaggedDropPercent(
  previousTenths: number | null,
  tenths: number,
): number | null {
  if (previousTenths === null) return null;
  const lostTenths = previousTenths - tenths;
  if (lostTenths * 100 <= previousTenths * DROP_THRESHOLD_PERCENT) return null;
  return (lostTenths * 100) / previousTenths;
}
