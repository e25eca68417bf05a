import { getAutoScrollSpeed, getDropIndex } from "../tile-drag";

const createDrag = (overrides) => ({
  fromIndex: 0,
  translationX: 0,
  pointerX: 200,
  scrollDistance: 0,
  ...overrides,
});

it.each([
  [{ translationX: 79 }, 0],
  [{ translationX: 80 }, 1],
  [{ translationX: 200, scrollDistance: 600 }, 5],
  [{ translationX: 200, scrollDistance: 6000 }, 9],
  [{ fromIndex: 2, translationX: -900 }, 0],
])("the drag %j drops at index %i of 10", (overrides, expectedIndex) => {
  expect(getDropIndex(createDrag(overrides), 160, 10)).toBe(expectedIndex);
});

it.each([
  ["in the middle", { pointerX: 200, translationX: 100 }, 0],
  ["at the right edge", { pointerX: 400, translationX: 100 }, 0.6],
  ["near the left edge", { pointerX: 32, translationX: -100 }, -0.3],
  ["that leaves an edge", { pointerX: 390, translationX: -5 }, 0],
])("a drag %s has its scroll speed", (_description, overrides, expectedSpeed) => {
  expect(getAutoScrollSpeed(createDrag(overrides), 400)).toBe(expectedSpeed);
});
