import { sql } from "drizzle-orm";
import { beforeEach, describe, expect, it } from "vitest";
import {
  AMSTERDAM,
  createPublicGecko,
  findHandles,
  getDiscover,
  listAllResults,
  SEOUL,
  UTRECHT,
} from "../support/discover.ts";
import { createGecko } from "../support/geckos.ts";
import { startTestServer } from "../support/test-server.ts";
import { followUser } from "../support/users.ts";

const server = await startTestServer();
let viewer;

beforeEach(async () => {
  viewer = await server.createUser({ handle: "viewer", geoCell: AMSTERDAM, discoverable: false });
});

describe("search", () => {
  it("a display name is found without its accents", async () => {
    await server.createUser({ handle: "em_1", displayName: "Élodie Marchand" });

    expect(await findHandles(viewer, { query: "march elodie" })).toEqual(["em_1"]);
  });

  it("the exact handle comes first and appears once across pages", async () => {
    for (const handle of ["fern", "fernhouse", "ferndale"]) await server.createUser({ handle });

    const keepers = await listAllResults(viewer, "keepers", { query: "Fern", limit: 1 });

    expect(keepers.map(({ handle }) => handle)).toEqual(["fern", "ferndale", "fernhouse"]);
  });

  it("a keeper who is not discoverable is found by exact @handle, without a distance", async () => {
    await server.createUser({ handle: "quiet", geoCell: UTRECHT, discoverable: false });

    const { items } = await getDiscover(viewer, "keepers", { query: "@quiet" });

    expect(items).toMatchObject([{ handle: "quiet", distanceKm: null }]);
  });

  it("a filter cannot probe the location of a keeper who is not discoverable", async () => {
    await server.createUser({ handle: "quiet", geoCell: UTRECHT, discoverable: false });

    expect(await findHandles(viewer, { query: "@quiet", distanceKm: 100 })).toEqual([]);
  });

  it("a morph finds keepers by their geckos and by their names", async () => {
    await server.createUser({ handle: "lilly_lane" });
    await createPublicGecko(await server.createUser({ handle: "breeder" }), { morph: "LW" });
    await server.createUser({ handle: "other" });

    expect(await findHandles(viewer, { query: "lilly" })).toEqual(["breeder", "lilly_lane"]);
  });

  it("gecko filters must hold for one gecko that the keeper still has", async () => {
    const tigress = { morph: "tiger", sex: "female" };
    const splitOwner = await server.createUser();
    await createPublicGecko(splitOwner, { morph: "tiger", sex: "male" });
    await createPublicGecko(splitOwner, { morph: "flame", sex: "female" });
    await createPublicGecko(await server.createUser(), { ...tigress, status: "sold" });
    await createPublicGecko(await server.createUser({ handle: "expected" }), tigress);

    expect(await findHandles(viewer, tigress)).toEqual(["expected"]);
  });

  it("a row summarizes only public geckos", async () => {
    const owner = await server.createUser();
    for (const morph of ["tiger", "flame", "tiger", "sable", ""]) {
      await createPublicGecko(owner, { morph });
    }
    await createGecko(owner, { morph: "sable" });

    const { items } = await getDiscover(viewer, "keepers");

    expect(items).toMatchObject([{ geckoCount: 5, topMorphs: ["tiger", "flame"] }]);
  });
});

describe("among thousands of keepers", () => {
  beforeEach(async () => {
    await server.createUser({ handle: "oldest_farthest", geoCell: SEOUL });
    await server.database.execute(sql`
      insert into users (id, handle, display_name, search_text, geo_cell, discoverable, created_at)
      select gen_random_uuid(), 'bulk' || n, 'Bulk', 'bulk', '1400:' || 1800 + n % 100, true, '2027-02-01'
      from generate_series(1, 3100) n`);
  });

  it.each(["newest", "nearest"])("a rare match is found in the order %s", async (sort) => {
    expect(await findHandles(viewer, { query: "farthest", sort })).toEqual(["oldest_farthest"]);
  });

  it("the count stops at 1,000", async () => {
    const result = await getDiscover(viewer, "count", { segment: "keepers" });

    expect(result).toEqual({ count: 1000, isCapped: true });
  });
});

describe("lookup", () => {
  const lookUpHandles = (query) => findHandles(viewer, { query }, "keeper-lookup");

  it("ranks the exact handle, then followed keepers, then the others", async () => {
    await server.createUser({ handle: "mossbank" });
    const followed = await server.createUser({ handle: "sea_moss", discoverable: false });
    await server.createUser({ handle: "moss", discoverable: false });
    await server.createUser({ handle: "moss_hidden", discoverable: false });
    await followUser(viewer, followed);

    expect(await lookUpHandles("@Moss")).toEqual(["moss", "sea_moss", "mossbank"]);
  });

  it("lists followed keepers for an empty query", async () => {
    const followed = await server.createUser({ handle: "followed" });
    await server.createUser();
    await followUser(viewer, followed);

    expect(await lookUpHandles("")).toEqual(["followed"]);
  });

  it("omits the caller", async () => {
    expect(await lookUpHandles("viewer")).toEqual([]);
  });
});
