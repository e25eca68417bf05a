export const PARENT_ROLES = ["sire", "dam"] as const;
export type ParentRole = (typeof PARENT_ROLES)[number];

export const PARENT_ID_FIELDS = { sire: "sireId", dam: "damId" } as const;

/** The pair is generation 1, so five generations make 2 + 4 + 8 + 16 + 32 slots. */
export const WINDOW_GENERATION_COUNT = 5;
export const WINDOW_SLOT_COUNT = 62;

export type ParentIds = { sireId: string | null; damId: string | null };

/** Parent ids by gecko id. A parent id that is not a key counts as an unknown parent. */
export type Pedigree<Member extends ParentIds = ParentIds> = ReadonlyMap<string, Member>;

export function getMember<Member>(members: ReadonlyMap<string, Member>, id: string): Member {
  const member = members.get(id);
  if (!member) throw new Error(`id ${id} is not in the loaded pedigree`);
  return member;
}

export function getKnownParentIds(pedigree: Pedigree, child: ParentIds | undefined): string[] {
  return [child?.sireId, child?.damId].flatMap((id) => (id && pedigree.has(id) ? [id] : []));
}

/** Returns the shortest distance of each ancestor, where `rootIds` are generation 1. */
export function findGenerations(
  pedigree: Pedigree,
  rootIds: readonly string[],
  maxGeneration = Infinity,
): Map<string, number> {
  const generations = new Map(rootIds.filter((id) => pedigree.has(id)).map((id) => [id, 1]));
  // A Map iterator also visits the entries added during iteration, so this is breadth-first.
  for (const [id, generation] of generations) {
    if (generation === maxGeneration) break;
    for (const parentId of getKnownParentIds(pedigree, pedigree.get(id))) {
      if (!generations.has(parentId)) generations.set(parentId, generation + 1);
    }
  }
  return generations;
}

export function filterPedigree<Member extends ParentIds>(
  pedigree: Pedigree<Member>,
  ids: Iterable<string>,
): Pedigree<Member> {
  const members = new Map<string, Member>();
  for (const id of ids) {
    const member = pedigree.get(id);
    if (member) members.set(id, member);
  }
  return members;
}

/** Keeps the animals whose shortest distance from the pair's offspring is at most five. */
export function getWindow<Member extends ParentIds>(
  pedigree: Pedigree<Member>,
  pair: ParentIds,
): Pedigree<Member> {
  const pairIds = getKnownParentIds(pedigree, pair);
  const generations = findGenerations(pedigree, pairIds, WINDOW_GENERATION_COUNT);
  return filterPedigree(pedigree, generations.keys());
}

/** Counts the filled slots out of 62. A repeated ancestor counts once for each slot it fills. */
export function countKnownSlots(pedigree: Pedigree, pair: ParentIds): number {
  let slotIds = getKnownParentIds(pedigree, pair);
  let knownSlotCount = slotIds.length;
  for (let generation = 2; generation <= WINDOW_GENERATION_COUNT; generation++) {
    slotIds = slotIds.flatMap((id) => getKnownParentIds(pedigree, pedigree.get(id)));
    knownSlotCount += slotIds.length;
  }
  return knownSlotCount;
}

/**
 * Kahn's algorithm: iterative, because a recorded line can be deeper than the call stack. The
 * members of a cycle, and their ancestors, are missing from the result.
 */
export function sortParentsFirst(pedigree: Pedigree): string[] {
  const childCounts = new Map<string, number>();
  for (const member of pedigree.values()) {
    for (const parentId of getKnownParentIds(pedigree, member)) {
      childCounts.set(parentId, (childCounts.get(parentId) ?? 0) + 1);
    }
  }
  const childrenFirstIds = [...pedigree.keys()].filter((id) => !childCounts.has(id));
  for (const id of childrenFirstIds) {
    for (const parentId of getKnownParentIds(pedigree, pedigree.get(id))) {
      const remainingChildCount = (childCounts.get(parentId) ?? 0) - 1;
      childCounts.set(parentId, remainingChildCount);
      if (remainingChildCount === 0) childrenFirstIds.push(parentId);
    }
  }
  return childrenFirstIds.reverse();
}
