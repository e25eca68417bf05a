import { createClusters, isClusterSelected } from "../map-clusters";

const amsterdam = { id: "1423:1848", latitude: 52.35, longitude: 4.85, keeperCount: 3 };
const utrecht = { id: "1420:1851", latitude: 52.05, longitude: 5.15, keeperCount: 1 };
const seoul = { id: "1275:3069", latitude: 37.55, longitude: 126.95, keeperCount: 7 };
const fijiAreas = [
  { id: "730:3599", latitude: -17, longitude: 179.9, keeperCount: 1 },
  { id: "730:1", latitude: -17, longitude: -179.9, keeperCount: 1 },
];

it("a cluster sums the keepers of its areas", () => {
  const clusters = createClusters([amsterdam, utrecht, seoul], 3, 60);

  expect(clusters.map((cluster) => cluster.keeperCount).sort()).toEqual([4, 7]);
});

it("a cluster lies at the mean position of its keepers", () => {
  const [cluster] = createClusters([amsterdam, utrecht], 3, 5);

  expect(cluster.longitude).toBeCloseTo(4.925);
});

it("areas on both sides of the antimeridian cluster there, not at longitude 0", () => {
  const clusters = createClusters(fijiAreas, 3, 178);

  expect(clusters).toHaveLength(1);
  expect(Math.abs(clusters[0].longitude)).toBeCloseTo(180);
});

it("areas on both sides of the antimeridian separate when zoomed in", () => {
  const longitudes = createClusters(fijiAreas, 10, -180).map((cluster) => cluster.longitude);

  expect(longitudes.sort()).toEqual([-179.9, 179.9]);
});

it("the parts of a selected cluster stay selected on a finer grid", () => {
  const selection = { gridSize: 16, areaIds: ["88:115"], keeperCount: 4 };

  const selectedCounts = createClusters([amsterdam, utrecht, seoul], 10, 5)
    .filter((cluster) => isClusterSelected(cluster, selection))
    .map((cluster) => cluster.keeperCount);

  expect(selectedCounts.sort()).toEqual([1, 3]);
});
