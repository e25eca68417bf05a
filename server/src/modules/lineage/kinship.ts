import { getKnownParentIds, sortParentsFirst, type ParentIds, type Pedigree } from "./pedigree.ts";

/** Every animal has an index greater than those of its parents. */
type KinshipTable = {
  ids: string[];
  indexById: Map<string, number>;
  parentIndices: number[][];
  getKinship: (first: number, second: number) => number;
};

/** The tabular method: quadratic in the number of animals, however inbred they are. */
function createKinshipTable(pedigree: Pedigree): KinshipTable {
  const ids = sortParentsFirst(pedigree);
  const indexById = new Map(ids.map((id, index) => [id, index]));
  const parentIndices = ids.map((id) =>
    getKnownParentIds(pedigree, pedigree.get(id)).flatMap((parent) => indexById.get(parent) ?? []),
  );

  // The table is symmetric, so only its lower triangle is stored.
  const getOffset = (row: number, column: number) => (row * (row + 1)) / 2 + column;
  const cells = new Float64Array(getOffset(ids.length, 0));
  const getKinship = (first: number, second: number) =>
    cells[first > second ? getOffset(first, second) : getOffset(second, first)] ?? 0;

  parentIndices.forEach((parents, row) => {
    for (let column = 0; column < row; column++) {
      let sum = 0;
      for (const parent of parents) sum += getKinship(parent, column);
      cells[getOffset(row, column)] = sum / 2;
    }
    const [sire, dam] = parents;
    const ownCoefficient = sire === undefined || dam === undefined ? 0 : getKinship(sire, dam);
    cells[getOffset(row, row)] = (1 + ownCoefficient) / 2;
  });

  return { ids, indexById, parentIndices, getKinship };
}

function findPairIndices({ indexById }: KinshipTable, { sireId, damId }: ParentIds) {
  const sire = sireId === null ? undefined : indexById.get(sireId);
  const dam = damId === null ? undefined : indexById.get(damId);
  return sire === undefined || dam === undefined ? null : { sire, dam };
}

/** The inbreeding coefficient of the pair's offspring, over every animal in `pedigree`. */
export function calculateInbreedingCoefficient(pedigree: Pedigree, pair: ParentIds): number {
  const table = createKinshipTable(pedigree);
  const indices = findPairIndices(table, pair);
  return indices ? table.getKinship(indices.sire, indices.dam) : 0;
}

/**
 * Splits the coefficient by shared ancestor A, as Wright's Σ (½)^(n1+n2+1) × (1+F_A) over the
 * pairs of paths that share only A. Both paths advance together, always at the end with the
 * greater index, so they stop at the first animal that they share and no path is enumerated.
 */
export function calculateContributions(pedigree: Pedigree, pair: ParentIds): Map<string, number> {
  const table = createKinshipTable(pedigree);
  const indices = findPairIndices(table, pair);
  const contributions = new Map<string, number>();
  if (!indices) return contributions;

  // weights[a].get(b), for a ≥ b, is Σ (½)^(n1+n2) over the disjoint paths that end at a and b.
  const weights = table.ids.map(() => new Map<number, number>());
  const addWeight = (first: number, second: number, weight: number) => {
    const row = weights[Math.max(first, second)];
    const column = Math.min(first, second);
    row?.set(column, (row.get(column) ?? 0) + weight);
  };

  addWeight(indices.sire, indices.dam, 1);
  for (const [index, id] of [...table.ids.entries()].reverse()) {
    for (const [otherIndex, weight] of weights[index] ?? []) {
      if (otherIndex === index) {
        contributions.set(id, weight * table.getKinship(index, index));
      } else {
        table.parentIndices[index]?.forEach((parent) => addWeight(parent, otherIndex, weight / 2));
      }
    }
  }
  return contributions;
}
