import type { TFunction } from "i18next";

import type { Schemas } from "@/api/types";
import { joinLabels } from "@/utils/join-labels";

import {
  describeLink,
  getAncestorName,
  isNamedRelative,
  type NamedRelative,
  type ParentRole,
} from "./relatives";
import {
  getChildSlot,
  getEnclosingArea,
  getSlotGeneration,
  getSlotRole,
  layOutTree,
  NEAR_GENERATION_COUNT,
  type Area,
  type SlotPosition,
  type TreeLayout,
} from "./tree-layout";

export type TreeSlot = SlotPosition & {
  role: ParentRole;
  /** Undefined for an unknown ancestor. */
  node: Schemas["LineageNode"] | undefined;
  /** Undefined for the gecko itself. */
  child: Schemas["Relative"] | undefined;
  /** The child again, when the user may change this parent. */
  editableChild: NamedRelative | undefined;
};

export type Tree = Omit<TreeLayout, "positions"> & { slots: TreeSlot[] };

/** `editorId` is the signed-in user's id, or null when they may change nothing. */
export function createTree(
  nodes: Schemas["LineageNode"][],
  generationCount: number,
  editorId: string | null,
): Tree {
  const nodesBySlot = new Map(nodes.map((node) => [node.slot, node]));
  const isEditable = (relative: Schemas["Relative"]): relative is NamedRelative =>
    isNamedRelative(relative) && relative.owner.id === editorId;
  // Two unknown parents are left out, unless the user can add them or they are the gecko's own.
  const expandedNodes = nodes.filter(
    ({ slot, relative }) =>
      slot === 1 ||
      isEditable(relative) ||
      nodesBySlot.has(slot * 2) ||
      nodesBySlot.has(slot * 2 + 1),
  );
  const { positions, ...dimensions } = layOutTree(
    new Set(expandedNodes.map(({ slot }) => slot)),
    generationCount,
  );

  const slots = positions.map((position) => {
    const child = nodesBySlot.get(getChildSlot(position.slot))?.relative;
    return {
      ...position,
      role: getSlotRole(position.slot),
      node: nodesBySlot.get(position.slot),
      child,
      editableChild: child && isEditable(child) ? child : undefined,
    };
  });
  return { ...dimensions, slots };
}

/** Counts the known ancestors outside the area that the tree opens on. */
export function countDistantAncestors({ slots }: Tree): number {
  return slots.filter(({ slot, node }) => node && getSlotGeneration(slot) > NEAR_GENERATION_COUNT)
    .length;
}

/** Encloses the slots that `isIncluded` accepts, and their parents. */
export function getBranchArea({ slots }: Tree, isIncluded: (slot: number) => boolean): Area {
  return getEnclosingArea(
    slots.filter(({ slot }) => isIncluded(slot) || isIncluded(getChildSlot(slot))),
  );
}

export function isSlotPressable({ node, child, editableChild }: TreeSlot): boolean {
  return child !== undefined && (node !== undefined || editableChild !== undefined);
}

export function getSlotTitle(t: TFunction, { node, role, editableChild }: TreeSlot): string {
  if (node) return getAncestorName(t, node.relative);
  return t(editableChild ? `lineage.addParent.${role}` : `lineage.unknownParent.${role}`);
}

export function listSlotDetails(t: TFunction, { node, role, child }: TreeSlot) {
  return [
    child && t(`lineage.parentOf.${role}`, { name: getAncestorName(t, child) }),
    node?.link && describeLink(t, node.link),
    node && node.occurrenceCount > 1 && t("lineage.appears", { times: node.occurrenceCount }),
  ];
}

/** "Sire of Ember · Confirmed by @mossy · Appears 2×". */
export function describeSlot(t: TFunction, slot: TreeSlot): string {
  return joinLabels(listSlotDetails(t, slot));
}
