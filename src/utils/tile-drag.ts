/** A drag in a horizontally scrolling row of equal tiles. */
export type TileDrag = {
  fromIndex: number;
  /** How far the pointer has moved. */
  translationX: number;
  /** The pointer's position in the window. */
  pointerX: number;
  /** How far the row has scrolled since the drag began. */
  scrollDistance: number;
};

const EDGE_WIDTH = 64;
/** In points per millisecond, with the pointer at the window's edge. */
const MAX_SCROLL_SPEED = 0.6;

/** `stride` is a tile's width and the gap after it. */
export function getDropIndex(drag: TileDrag, stride: number, tileCount: number) {
  "worklet";
  const index = drag.fromIndex + Math.round((drag.translationX + drag.scrollDistance) / stride);
  return Math.min(Math.max(index, 0), tileCount - 1);
}

/**
 * The row's speed in points per millisecond, negative towards its start. Only a movement towards an
 * edge scrolls, so that lifting a tile which already lies there moves nothing.
 */
export function getAutoScrollSpeed({ pointerX, translationX }: TileDrag, windowWidth: number) {
  "worklet";
  const edgeDistance = translationX > 0 ? windowWidth - pointerX : pointerX;
  const edgeFraction = Math.min(Math.max(1 - edgeDistance / EDGE_WIDTH, 0), 1);
  return edgeFraction === 0 ? 0 : Math.sign(translationX) * edgeFraction * MAX_SCROLL_SPEED;
}
