import type { Area } from "./tree-layout";

export type Size = { width: number; height: number };

/** Maps a content point p to the screen point p × scale + (x, y). */
export type Viewport = { x: number; y: number; scale: number };

const MARGIN = 16;
const MAX_SCALE = 2;
const MIN_LEGIBLE_SCALE = 0.8;

function getFitScale(content: Size, frame: Size): number {
  "worklet";
  const widthScale = (frame.width - 2 * MARGIN) / content.width;
  return Math.min(1, widthScale, (frame.height - 2 * MARGIN) / content.height);
}

/** Content that fits is centred; larger content never leaves more than the margin empty. */
function clampOffset(offset: number, contentLength: number, frameLength: number): number {
  "worklet";
  const spareLength = frameLength - contentLength;
  if (spareLength >= 2 * MARGIN) return spareLength / 2;
  return Math.min(MARGIN, Math.max(spareLength - MARGIN, offset));
}

export function clampViewport({ x, y, scale }: Viewport, content: Size, frame: Size): Viewport {
  "worklet";
  return {
    x: clampOffset(x, content.width * scale, frame.width),
    y: clampOffset(y, content.height * scale, frame.height),
    scale,
  };
}

/** Multiplies the scale by `factor`, and keeps the screen point `focus` where it is. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focus: { x: number; y: number },
  content: Size,
  frame: Size,
): Viewport {
  "worklet";
  const scale = Math.min(MAX_SCALE, Math.max(getFitScale(content, frame), viewport.scale * factor));
  const ratio = scale / viewport.scale;
  const x = focus.x - (focus.x - viewport.x) * ratio;
  const y = focus.y - (focus.y - viewport.y) * ratio;
  return clampViewport({ x, y, scale }, content, frame);
}

/** Fits `area`, a part of the content, to the frame, unless that would make its text illegible. */
export function getAreaViewport(area: Area, content: Size, frame: Size): Viewport {
  const scale = Math.max(MIN_LEGIBLE_SCALE, getFitScale(area, frame));
  const x = MARGIN - area.x * scale;
  const y = frame.height / 2 - (area.y + area.height / 2) * scale;
  return clampViewport({ x, y, scale }, content, frame);
}
