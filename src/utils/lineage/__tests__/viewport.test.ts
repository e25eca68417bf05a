import { clampViewport, getAreaViewport, zoomViewport } from "@/utils/lineage/viewport";

const FRAME = { width: 400, height: 632 };
const LARGE = { width: 700, height: 2000 };

describe("the tree's viewport", () => {
  it("centres small content without enlarging it", () => {
    const content = { x: 0, y: 0, width: 200, height: 232 };

    expect(getAreaViewport(content, content, FRAME)).toEqual({ x: 100, y: 200, scale: 1 });
  });

  it("zooms out no further than the whole content", () => {
    const viewport = zoomViewport({ x: 0, y: 0, scale: 1 }, 0.1, { x: 0, y: 0 }, LARGE, FRAME);

    expect(viewport).toEqual({ x: 95, y: 16, scale: 0.3 });
  });

  it("centres an area that fits at full size", () => {
    const area = { x: 0, y: 750, width: 356, height: 500 };

    expect(getAreaViewport(area, LARGE, FRAME)).toEqual({ x: 16, y: -684, scale: 1 });
  });

  it("shrinks an area that is wider than the frame", () => {
    const area = { x: 0, y: 750, width: 460, height: 500 };

    expect(getAreaViewport(area, LARGE, FRAME)).toEqual({ x: 16, y: -484, scale: 0.8 });
  });

  it("stays legible in a frame that is too short for the area", () => {
    const area = { x: 0, y: 750, width: 356, height: 500 };

    expect(getAreaViewport(area, LARGE, { width: 400, height: 300 }).scale).toBe(0.8);
  });

  it("cannot be dragged away from the content", () => {
    const viewport = clampViewport({ x: 900, y: -9000, scale: 1 }, LARGE, FRAME);

    expect(viewport).toEqual({ x: 16, y: -1384, scale: 1 });
  });

  it("zooms around the focus, up to twice the size", () => {
    const viewport = zoomViewport({ x: 0, y: 0, scale: 1 }, 5, { x: 100, y: 200 }, LARGE, FRAME);

    expect(viewport).toEqual({ x: -100, y: -200, scale: 2 });
  });
});
