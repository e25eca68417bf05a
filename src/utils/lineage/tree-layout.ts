export const TREE_NODE_WIDTH = 148;
export const TREE_NODE_HEIGHT = 54;
const ROW_HEIGHT = TREE_NODE_HEIGHT + 10;
const OVERLAPPING_COLUMN_STEP = 104;
const LAST_COLUMN_STEP = TREE_NODE_WIDTH + 32;
const EDGE_INSET = 44;
const EDGE_RADIUS = 24;
const EDGE_MARGIN = 2;

export const TREE_GENERATION_COUNT = 5;

/** Slots use Ahnentafel numbers: 1 is the gecko, and the parents of n are 2n and 2n + 1. */
export const getSlotGeneration = (slot: number) => Math.floor(Math.log2(slot));
export const getChildSlot = (slot: number) => Math.floor(slot / 2);
export const getSlotRole = (slot: number): "sire" | "dam" => (slot % 2 === 0 ? "sire" : "dam");

type Point = { x: number; y: number };

/** An SVG path and the frame that encloses it, both in the tree's coordinates. */
export type Edge = Point & { width: number; height: number; path: string };

/** `x` and `y` locate the top left corner; `edge` leads from the slot's child. */
export type SlotPosition = Point & { slot: number; edge: Edge | null };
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

function createEdgePath(start: Point, end: Point, isLastGeneration: boolean): string {
  if (isLastGeneration) {
    const middleX = (start.x + end.x) / 2;
    return `M${start.x} ${start.y}C${middleX} ${start.y} ${middleX} ${end.y} ${end.x} ${end.y}`;
  }
  const cornerY = end.y + Math.sign(start.y - end.y) * EDGE_RADIUS;
  const corner = `Q${start.x} ${end.y} ${start.x + EDGE_RADIUS} ${end.y}`;
  return `M${start.x} ${start.y}V${cornerY}${corner}H${end.x}`;
}

function createEdge(slot: number, row: number, childRow: number): Edge {
  const generation = getSlotGeneration(slot);
  const isLastGeneration = generation === TREE_GENERATION_COUNT;
  const start = {
    x: getColumnX(generation - 1) + (isLastGeneration ? TREE_NODE_WIDTH : EDGE_INSET),
    y: childRow * ROW_HEIGHT + TREE_NODE_HEIGHT / 2,
  };
  const end = { x: getColumnX(generation), y: row * ROW_HEIGHT + TREE_NODE_HEIGHT / 2 };
  return {
    x: start.x - EDGE_MARGIN,
    y: Math.min(start.y, end.y) - EDGE_MARGIN,
    width: end.x - start.x + 2 * EDGE_MARGIN,
    height: Math.abs(end.y - start.y) + 2 * EDGE_MARGIN,
    path: createEdgePath(start, end, isLastGeneration),
  };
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
      edge: childRow === undefined ? null : createEdge(slot, row, childRow),
    };
  });
  return {
    positions,
    width: Math.max(...positions.map(({ x }) => x)) + TREE_NODE_WIDTH,
    height: (rowCount - 1) * ROW_HEIGHT + TREE_NODE_HEIGHT,
  };
}
