import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  calculateRoundedDistanceKm,
  listNearbyCells,
  toGeoCell,
} from "../../src/modules/geo/geo-cell.ts";

describe("nearby cells", () => {
  it("include a town 35 km away", () => {
    expect(listNearbyCells(toGeoCell(52.09, 5.12))).toContain(toGeoCell(52.37, 4.9));
  });

  it("exclude a town 140 km away", () => {
    expect(listNearbyCells(toGeoCell(52.09, 5.12))).not.toContain(toGeoCell(51.23, 6.78));
  });

  it("reach across the antimeridian", () => {
    expect(listNearbyCells(toGeoCell(-17, 179.95))).toContain(toGeoCell(-17, -179.95));
  });

  it("are capped at the pole", () => {
    expect(listNearbyCells(toGeoCell(90, 0))).toHaveLength(205);
  });

  it("are a symmetric relation", async () => {
    const geoCells = fc.tuple(fc.nat(1799), fc.nat(3599)).map((indexes) => indexes.join(":"));

    await fc.assert(
      fc.property(geoCells, (geoCell) => {
        for (const nearbyCell of listNearbyCells(geoCell)) {
          expect(listNearbyCells(nearbyCell).includes(geoCell)).toBe(true);
        }
      }),
      { seed: 1, numRuns: 15 },
    );
  });
});

describe("a rounded distance", () => {
  it("is 10 km within one cell, not 0", () => {
    expect(calculateRoundedDistanceKm("1420:1851", "1420:1851")).toBe(10);
  });

  it("is 140 km from Utrecht to Düsseldorf", () => {
    expect(calculateRoundedDistanceKm(toGeoCell(52.09, 5.12), toGeoCell(51.23, 6.78))).toBe(140);
  });
});
