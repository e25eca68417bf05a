import { layOutTree, TREE_NODE_HEIGHT, TREE_NODE_WIDTH } from "@/utils/lineage/tree-layout";

const FULL_TREE = new Set(Array.from({ length: 31 }, (_, index) => index + 1));

function findOverlaps({ positions }) {
  return positions.flatMap((first, index) =>
    positions
      .slice(index + 1)
      .filter(
        (second) =>
          Math.abs(first.x - second.x) < TREE_NODE_WIDTH &&
          Math.abs(first.y - second.y) < TREE_NODE_HEIGHT,
      )
      .map((second) => [first.slot, second.slot]),
  );
}

describe("layOutTree", () => {
  it("collapses an unknown branch to one slot", () => {
    const layout = layOutTree(new Set([1, 2]), 5);

    expect(layout.positions.map(({ slot }) => slot)).toEqual([1, 2, 4, 5, 3]);
  });

  it.each([
    [2, 7],
    [5, 63],
  ])("stops after %d generations, at %d slots", (generationCount, expectedCount) => {
    expect(layOutTree(FULL_TREE, generationCount).positions).toHaveLength(expectedCount);
  });

  it("puts the sire above the gecko and the dam below it", () => {
    const [gecko, sire, dam] = layOutTree(new Set([1]), 5).positions;

    expect([sire.y, gecko.y, dam.y]).toEqual([0, 64, 128]);
  });

  it("keeps the parents and grandparents of a full tree within a phone's screen", () => {
    expect(layOutTree(FULL_TREE, 5).nearArea).toMatchObject({ width: 356, height: 498 });
  });

  it("keeps each sire above his mate in the generations that fan out", () => {
    const ys = layOutTree(FULL_TREE, 5)
      .positions.filter(({ slot }) => slot >= 32)
      .map(({ y }) => y);

    expect(ys).toEqual(Array.from({ length: 32 }, (_, index) => index * 64));
  });

  it.each([
    ["full", FULL_TREE],
    ["sire-line", new Set([1, 2, 4, 8, 16])],
    ["zigzag", new Set([1, 2, 3, 5, 6, 11, 12, 23, 24])],
  ])("overlaps no nodes in a %s tree", (_name, expandedSlots) => {
    expect(findOverlaps(layOutTree(expandedSlots, 5))).toEqual([]);
  });
});
