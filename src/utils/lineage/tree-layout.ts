export const TREE_NODE_WIDTH = 148;
export const TREE_NODE_HEIGHT = 54;
export const TREE_GENERATION_COUNT = 5;
/** The generations of ancestors that fit a phone's screen at full size. */
export const NEAR_GENERATION_COUNT = 2;

const ROW_HEIGHT = TREE_NODE_HEIGHT + 10;
const MIN_COLUMN_GAP = 40;
/** A column moves away by this share of its edges' height, which keeps steep edges apart. */
const COLUMN_GAP_RATIO = 0.25;
const EDGE_RADIUS = 24;
const EDGE_MARGIN = 2;

/**
 * By generation, from the parents. The first two overlap the previous column to fit a phone, and
 * the third starts just off its screen. An edge leaves the child `edgeInset` from its left side.
 */
const FIXED_COLUMNS = [
  { x: 104, edgeInset: 44 },
  { x: 208, edgeInset: 44 },
  { x: 380, edgeInset: 108 },
];

/** Slots use Ahnentafel numbers: 1 is the gecko, and the parents of n are 2n and 2n + 1. */
export const getSlotGeneration = (slot: number) => Math.floor(Math.log2(slot));
export const getChildSlot = (slot: number) => Math.floor(slot / 2);
export const getSlotRole = (slot: number): "sire" | "dam" => (slot % 2 === 0 ? "sire" : "dam");

type Point = { x: number; y: number };
export type Area = Point & { width: number; height: number };

/** An SVG path and the area that encloses it, both in the tree's coordinates. */
export type Edge = Area & { path: string };

/** `x` and `y` locate the top left corner; `edge` leads from the slot's child. */
export type SlotPosition = Point & { slot: number; edge: Edge | null };

export type TreeLayout = {
  positions: SlotPosition[];
  width: number;
  height: number;
  /** Encloses the gecko and its first `NEAR_GENERATION_COUNT` generations of ancestors. */
  nearArea: Area;
};

/** The vertical distance from a child to each of its parents, by the parents' generation. */
function listParentOffsets(treeDepth: number): number[] {
  if (treeDepth === 1) return [ROW_HEIGHT];
  if (treeDepth === 2) return [1.5 * ROW_HEIGHT, ROW_HEIGHT];
  return [148, 74, 42, ROW_HEIGHT / 2, ROW_HEIGHT / 2];
}

function listBranchSlots(slot: number, hasParentSlots: (slot: number) => boolean): number[] {
  const parentSlots = hasParentSlots(slot) ? [slot * 2, slot * 2 + 1] : [];
  return [slot, ...parentSlots.flatMap((parent) => listBranchSlots(parent, hasParentSlots))];
}

/** Moves rows as little as possible until they are `ROW_HEIGHT` apart (pool adjacent violators). */
function separateRows(preferredYs: number[]): number[] {
  const groups: { y: number; count: number }[] = [];
  for (const y of preferredYs) {
    let group = { y, count: 1 };
    let previous = groups.at(-1);
    while (previous && previous.y + previous.count * ROW_HEIGHT > group.y) {
      const count = previous.count + group.count;
      const overlap = previous.y + previous.count * ROW_HEIGHT - group.y;
      group = { y: previous.y - (overlap * group.count) / count, count };
      groups.pop();
      previous = groups.at(-1);
    }
    groups.push(group);
  }
  return groups.flatMap(({ y, count }) =>
    Array.from({ length: count }, (_, index) => y + index * ROW_HEIGHT),
  );
}

/**
 * Each generation is placed around the previous one, and fans out where it needs more room. The
 * near generations therefore stay together however many ancestors are behind them.
 */
function calculatePoints(slots: number[]): Map<number, Point> {
  const points = new Map([[1, { x: 0, y: 0 }]]);
  const getChildY = (slot: number) => points.get(getChildSlot(slot))?.y ?? 0;
  let x = 0;

  listParentOffsets(Math.max(...slots.map(getSlotGeneration))).forEach((offset, index) => {
    const column = slots.filter((slot) => getSlotGeneration(slot) === index + 1);
    const ys = separateRows(
      column.map((slot) => getChildY(slot) + (getSlotRole(slot) === "sire" ? -offset : offset)),
    );
    const rows = column.map((slot, rowIndex) => ({ slot, y: ys[rowIndex] ?? 0 }));
    const edgeHeights = rows.map(({ slot, y }) => Math.abs(y - getChildY(slot)));
    const gap = Math.max(MIN_COLUMN_GAP, ...edgeHeights.map((height) => height * COLUMN_GAP_RATIO));
    x = FIXED_COLUMNS[index]?.x ?? x + TREE_NODE_WIDTH + gap;
    for (const { slot, y } of rows) points.set(slot, { x, y });
  });
  return points;
}

function createElbowPath(start: Point, end: Point): string {
  const cornerY = end.y + Math.sign(start.y - end.y) * EDGE_RADIUS;
  const corner = `Q${start.x} ${end.y} ${start.x + EDGE_RADIUS} ${end.y}`;
  return `M${start.x} ${start.y}V${cornerY}${corner}H${end.x}`;
}

function createCurvePath(start: Point, end: Point): string {
  const middleX = (start.x + end.x) / 2;
  return `M${start.x} ${start.y}C${middleX} ${start.y} ${middleX} ${end.y} ${end.x} ${end.y}`;
}

function createEdge(slot: number, parent: Point, child: Point): Edge {
  const edgeInset = FIXED_COLUMNS[getSlotGeneration(slot) - 1]?.edgeInset;
  const start = { x: child.x + (edgeInset ?? TREE_NODE_WIDTH), y: child.y + TREE_NODE_HEIGHT / 2 };
  const end = { x: parent.x, y: parent.y + TREE_NODE_HEIGHT / 2 };
  return {
    x: start.x - EDGE_MARGIN,
    y: Math.min(start.y, end.y) - EDGE_MARGIN,
    width: end.x - start.x + 2 * EDGE_MARGIN,
    height: Math.abs(end.y - start.y) + 2 * EDGE_MARGIN,
    path: edgeInset === undefined ? createCurvePath(start, end) : createElbowPath(start, end),
  };
}

export function getEnclosingArea(nodes: Point[]): Area {
  const x = Math.min(...nodes.map((node) => node.x));
  const y = Math.min(...nodes.map((node) => node.y));
  return {
    x,
    y,
    width: Math.max(...nodes.map((node) => node.x)) + TREE_NODE_WIDTH - x,
    height: Math.max(...nodes.map((node) => node.y)) + TREE_NODE_HEIGHT - y,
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
  const slots = listBranchSlots(
    1,
    (slot) => expandedSlots.has(slot) && getSlotGeneration(slot) < generationCount,
  );
  const points = calculatePoints(slots);
  const { y: top, width, height } = getEnclosingArea([...points.values()]);
  const getPoint = (slot: number) => {
    const { x = 0, y = 0 } = points.get(slot) ?? {};
    return { x, y: y - top };
  };

  const positions = slots.map((slot) => ({
    slot,
    ...getPoint(slot),
    edge: slot === 1 ? null : createEdge(slot, getPoint(slot), getPoint(getChildSlot(slot))),
  }));
  const nearArea = getEnclosingArea(
    positions.filter(({ slot }) => getSlotGeneration(slot) <= NEAR_GENERATION_COUNT),
  );
  return { positions, width, height, nearArea };
}
