import { beforeEach, expect, it } from "vitest";
import { toGeoCell } from "../../src/modules/geo/geo-cell.ts";
import {
  AMSTERDAM,
  createPublicGecko,
  findHandles,
  getDiscover,
  SEOUL,
  UTRECHT,
} from "../support/discover.ts";
import { startTestServer } from "../support/test-server.ts";

const NETHERLANDS = { south: 51, west: 4, north: 53, east: 6 };
const server = await startTestServer();
let viewer;

beforeEach(async () => {
  viewer = await server.createUser({ discoverable: false });
});

async function listKeeperCounts(query) {
  const { areas } = await getDiscover(viewer, "map", query);
  return areas.map((area) => area.keeperCount).sort();
}

it("a close viewport returns the centre of each cell in it", async () => {
  for (const geoCell of [AMSTERDAM, AMSTERDAM, SEOUL, null]) await server.createUser({ geoCell });

  expect(await getDiscover(viewer, "map", NETHERLANDS)).toEqual({
    gridSize: 1,
    areas: [{ id: "1423:1848", latitude: 52.35, longitude: 4.85, keeperCount: 2 }],
  });
});

it("the world merges neighbouring cells", async () => {
  for (const geoCell of [AMSTERDAM, UTRECHT, SEOUL]) await server.createUser({ geoCell });

  expect(await listKeeperCounts({})).toEqual([1, 2]);
});

it("an area's keeper list has as many rows as its count", async () => {
  await server.createUser({ handle: "amsterdam", geoCell: AMSTERDAM });
  await server.createUser({ handle: "utrecht", geoCell: UTRECHT });
  await server.createUser({ geoCell: SEOUL });
  const { gridSize, areas } = await getDiscover(viewer, "map");
  const area = areas.find(({ keeperCount }) => keeperCount === 2);

  expect(await findHandles(viewer, { gridSize, areas: area.id })).toEqual(["utrecht", "amsterdam"]);
});

it("gecko filters keep the keepers who have such a gecko", async () => {
  await createPublicGecko(await server.createUser({ geoCell: AMSTERDAM }), { morph: "tiger" });
  await createPublicGecko(await server.createUser({ geoCell: AMSTERDAM }), { morph: "flame" });

  expect(await listKeeperCounts({ morph: "tiger" })).toEqual([1]);
});

it("a viewport across the antimeridian has the keepers of both sides and no others", async () => {
  for (const longitude of [179.91, -179.91, 0]) {
    await server.createUser({ geoCell: toGeoCell(-17, longitude) });
  }

  const viewport = { south: -18, west: 179, north: -16, east: -179 };
  const { areas } = await getDiscover(viewer, "map", viewport);

  expect(areas.map((area) => area.longitude).sort()).toEqual([-179.95, 179.95]);
});

it("keepers at longitudes 179.9 and -179.9 are about 20 km apart", async () => {
  await server.createUser({ geoCell: toGeoCell(-17, -179.9) });

  const search = { origin: toGeoCell(-17, 179.9), distanceKm: 25 };
  const { items } = await getDiscover(viewer, "keepers", search);

  expect(items).toHaveLength(1);
  expect(items[0].distanceKm).toBeLessThanOrEqual(20);
});

it("a distance reaches across the pole", async () => {
  await server.createUser({ handle: "opposite", geoCell: toGeoCell(89.7, -170) });

  const search = { origin: toGeoCell(89.7, 10), distanceKm: 100 };

  expect(await findHandles(viewer, search)).toEqual(["opposite"]);
});

it("a viewport whose south is above its north is refused", async () => {
  const response = await viewer.get("/discover/map", { south: 10, north: 0 });

  expect(response.body.code).toBe("validation_failed");
});
