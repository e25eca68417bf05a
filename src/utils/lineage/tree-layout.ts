export const TREE_NODE_WIDTH = 148;
export const TREE_NODE_HEIGHT = 54;
const ROW_HEIGHT = TREE_NODE_HEIGHT + 10;
const OVERLAPPING_COLUMN_STEP = 104;
const LAST_COLUMN_STEP = TREE_NODE_WIDTH + 32;
const EDGE_INSET = 44;
const EDGE_RADIUS = 24;

export const TREE_GENERATION_COUNT = 5;

/** Slots use Ahnentafel numbers: 1 is the gecko, and the parents of n are 2n and 2n + 1. */
export const getSlotGeneration = (slot: number) => Math.floor(Math.log2(slot));
export const getChildSlot = (slot: number) => Math.floor(slot / 2);
export const getSlotRole = (slot: number): "sire" | "dam" => (slot % 2 === 0 ? "sire" : "dam");

/** `x` and `y` locate the top left corner; `edgePath` is the SVG path from the slot's child. */
export type SlotPosition = { slot: number; x: number; y: number; edgePath: string | null };
export type TreeLayout = { positions: SlotPosition[]; width: number; height: number };

type SlotRow = { slot: number; row: number };
type Branch = { rows: SlotRow[]; rootRow: number; rowCount: number };

/** Columns overlap to fit a phone, except the last one, whose rows are too dense for that. */
function getColumnX(generation: number): number {
  return generation === TREE_GENERATION_COUNT
    ? (generation - 1) * OVERLAPPING_COLUMN_STEP + LAST_COLUMN_STEP
    : generation * OVERLAPPING_COLUMN_STEP;
}

function layOutBranch(slot: number, hasParentSlots: (slot: number) => boolean): Branch {
  if (!hasParentSlots(slot)) return { rows: [{ slot, row: 0 }], rootRow: 0, rowCount: 1 };

  const sire = layOutBranch(slot * 2, hasParentSlots);
  const dam = layOutBranch(slot * 2 + 1, hasParentSlots);
  // Where columns overlap, the child needs a free row between its parents.
  const minParentDistance = getSlotGeneration(slot * 2) === TREE_GENERATION_COUNT ? 1 : 2;
  const damOffset = Math.max(sire.rowCount, sire.rootRow + minParentDistance - dam.rootRow);
  const rootRow = (sire.rootRow + damOffset + dam.rootRow) / 2;
  const damRows = dam.rows.map((entry) => ({ ...entry, row: entry.row + damOffset }));
  return {
    rows: [{ slot, row: rootRow }, ...sire.rows, ...damRows],
    rootRow,
    rowCount: damOffset + dam.rowCount,
  };
}

function createEdgePath(slot: number, row: number, childRow: number): string {
  const generation = getSlotGeneration(slot);
  const childX = getColumnX(generation - 1);
  const startY = childRow * ROW_HEIGHT + TREE_NODE_HEIGHT / 2;
  const endX = getColumnX(generation);
  const endY = row * ROW_HEIGHT + TREE_NODE_HEIGHT / 2;

  if (generation === TREE_GENERATION_COUNT) {
    const startX = childX + TREE_NODE_WIDTH;
    const middleX = (startX + endX) / 2;
    return `M${startX} ${startY}C${middleX} ${startY} ${middleX} ${endY} ${endX} ${endY}`;
  }
  const startX = childX + EDGE_INSET;
  const cornerY = endY + Math.sign(startY - endY) * EDGE_RADIUS;
  return `M${startX} ${startY}V${cornerY}Q${startX} ${endY} ${startX + EDGE_RADIUS} ${endY}H${endX}`;
}

/**
 * Positions slot 1 and, recursively, both parent slots of each slot in `expandedSlots`. An unknown
 * branch therefore takes one row. Positions are in reading order: a gecko, then its sire's branch.
 */
export function layOutTree(
  expandedSlots: ReadonlySet<number>,
  generationCount: number,
): TreeLayout {
  const { rows, rowCount } = layOutBranch(
    1,
    (slot) => expandedSlots.has(slot) && getSlotGeneration(slot) < generationCount,
  );
  const rowsBySlot = new Map(rows.map(({ slot, row }) => [slot, row]));
  const positions = rows.map(({ slot, row }) => {
    const childRow = rowsBySlot.get(getChildSlot(slot));
    return {
      slot,
      x: getColumnX(getSlotGeneration(slot)),
      y: row * ROW_HEIGHT,
      edgePath: childRow === undefined ? null : createEdgePath(slot, row, childRow),
    };
  });
  return {
    positions,
    width: Math.max(...positions.map(({ x }) => x)) + TREE_NODE_WIDTH,
    height: (rowCount - 1) * ROW_HEIGHT + TREE_NODE_HEIGHT,
  };
}
