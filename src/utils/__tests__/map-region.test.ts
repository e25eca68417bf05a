import { createRegion, getRequestBounds, normalizeRegion } from "../map-region";

const region = { latitude: 52, longitude: 5, latitudeDelta: 8, longitudeDelta: 8 };

it("a negative longitudeDelta from the antimeridian becomes the real width", () => {
  expect(normalizeRegion({ ...region, longitudeDelta: -350 }).longitudeDelta).toBe(10);
});

it("a region is never narrower than three cells", () => {
  expect(createRegion(region, 0.01).longitudeDelta).toBe(0.3);
});

describe("getRequestBounds", () => {
  it("returns the same bounds after a small pan", () => {
    const expectedBounds = { south: 44, west: 0, north: 60, east: 12 };

    expect(getRequestBounds(region)).toEqual(expectedBounds);
    expect(getRequestBounds({ ...region, longitude: 5.7 })).toEqual(expectedBounds);
  });

  it("returns west greater than east across the antimeridian", () => {
    expect(getRequestBounds({ ...region, longitude: 179 })).toMatchObject({
      west: 172,
      east: -176,
    });
  });

  it("covers the world for the widest view", () => {
    const bounds = getRequestBounds({ ...region, latitudeDelta: 170, longitudeDelta: 360 });

    expect(bounds).toEqual({ south: -90, west: -180, north: 90, east: 180 });
  });
});
