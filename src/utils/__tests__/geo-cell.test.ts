import { getCellCenter, toGeoCell } from "../geo-cell";

describe("toGeoCell", () => {
  it.each([
    [52.37, 4.89, "1423:1848"],
    [-90, -180, "0:0"],
    [90, 180, "1799:0"],
    [-17.05, 179.95, "729:3599"],
  ])("maps latitude %p and longitude %p to %p", (latitude, longitude, expectedCell) => {
    expect(toGeoCell({ latitude, longitude })).toBe(expectedCell);
  });
});

describe("getCellCenter", () => {
  it("returns the middle of the cell", () => {
    expect(getCellCenter("1423:1848")).toEqual({ latitude: 52.35, longitude: 4.85 });
  });

  it("throws for a malformed cell", () => {
    expect(() => getCellCenter("52.3,4.8")).toThrow('geoCell "52.3,4.8" is malformed');
  });
});
