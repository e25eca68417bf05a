import * as fc from "fast-check";

/**
 * Generates a pedigree in parents-first order, with males at even indices. Parents come from the
 * last few animals, which makes the lines deep and inbred.
 */
export function createPedigreeArbitrary(maxSize) {
  const distance = fc.option(fc.integer({ min: 0, max: 2 }), { freq: 6 });
  return fc
    .array(fc.tuple(distance, distance), { minLength: 2, maxLength: maxSize, size: "max" })
    .map((rows) =>
      rows.map(([sireDistance, damDistance], index) => {
        const getParentId = (parity, parentDistance) => {
          const parentIndex = index - (index % 2) - 2 * (parentDistance + 1) + parity;
          return parentDistance === null || parentIndex < 0 ? null : `animal-${parentIndex}`;
        };
        return {
          id: `animal-${index}`,
          sex: index % 2 === 0 ? "male" : "female",
          sireId: getParentId(0, sireDistance),
          damId: getParentId(1, damDistance),
        };
      }),
    );
}
