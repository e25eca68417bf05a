import {
  findGenerations,
  getMember,
  PARENT_ID_FIELDS,
  PARENT_ROLES,
  sortParentsFirst,
  type ParentIds,
  type ParentRole,
  type Pedigree,
} from "./pedigree.ts";

export const PARENT_SEXES = { sire: "male", dam: "female" } as const;

type LinkEnd = { sex: "male" | "female" | "unsexed"; hatchDate: string | null };
export type RuleSubject = ParentIds & LinkEnd;

/** An omitted parent stays as it is, and `null` removes it. */
export type ParentAssignment = { geckoId: string } & Partial<ParentIds>;
export type ParentChange = { geckoId: string; role: ParentRole; parentId: string | null };

export type ParentRuleCode = "parent_cycle" | "parent_sex" | "parent_hatch_date";
export type ParentRefusal = ParentChange & { parentId: string; code: ParentRuleCode };

/** Lists the slots in which `assignments` differ from `pedigree`. */
export function listParentChanges(
  pedigree: Pedigree,
  assignments: readonly ParentAssignment[],
): ParentChange[] {
  return assignments.flatMap(({ geckoId, ...parentIds }) =>
    PARENT_ROLES.flatMap((role) => {
      const field = PARENT_ID_FIELDS[role];
      const parentId = parentIds[field];
      const isUnchanged = parentId === undefined || parentId === pedigree.get(geckoId)?.[field];
      return isUnchanged ? [] : [{ geckoId, role, parentId }];
    }),
  );
}

/** Checks the two rules that depend only on the ends of one link: sex, then hatch date. */
export function findBrokenLinkRule(child: LinkEnd, parent: LinkEnd, role: ParentRole) {
  if (parent.sex !== PARENT_SEXES[role]) return "parent_sex";
  if (parent.hatchDate && child.hatchDate && parent.hatchDate > child.hatchDate) {
    return "parent_hatch_date";
  }
  return null;
}

function applyChanges(pedigree: Pedigree<RuleSubject>, changes: ParentChange[]) {
  const draft = new Map([...pedigree].map(([id, member]) => [id, { ...member }]));
  for (const { geckoId, role, parentId } of changes) {
    getMember(draft, geckoId)[PARENT_ID_FIELDS[role]] = parentId;
  }
  return draft;
}

/**
 * Applies `assignments` in order to a copy of `pedigree` and returns every refusal, checking the
 * cycle rule first. `pedigree` must hold each gecko, each new parent and all ancestors of those
 * parents. The changed slots are emptied first, so that one batch can reverse a link.
 */
export function findParentRefusals(
  pedigree: Pedigree<RuleSubject>,
  assignments: readonly ParentAssignment[],
): ParentRefusal[] {
  const changes = listParentChanges(pedigree, assignments);
  const acyclicIds = new Set(sortParentsFirst(applyChanges(pedigree, changes)));
  const draft = applyChanges(
    pedigree,
    changes.map((change) => ({ ...change, parentId: null })),
  );

  const usedParentIds = new Set(
    [...draft.values()].flatMap(({ sireId, damId }) => [sireId, damId]),
  );

  const refusals: ParentRefusal[] = [];
  for (const { geckoId, role, parentId } of changes) {
    if (parentId === null) continue;
    const child = getMember(draft, geckoId);
    // A walk for every link of a large batch would be quadratic, and almost none needs it.
    const canCloseCycle = !acyclicIds.has(geckoId) && usedParentIds.has(geckoId);
    const isCycle =
      parentId === geckoId || (canCloseCycle && findGenerations(draft, [parentId]).has(geckoId));
    const code = isCycle
      ? "parent_cycle"
      : findBrokenLinkRule(child, getMember(draft, parentId), role);
    if (code) {
      refusals.push({ geckoId, role, parentId, code });
    } else {
      child[PARENT_ID_FIELDS[role]] = parentId;
      usedParentIds.add(parentId);
    }
  }
  return refusals;
}
