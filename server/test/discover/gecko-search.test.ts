import { beforeEach, describe, expect, it } from "vitest";
import {
  AMSTERDAM,
  BERLIN,
  createPublicGecko,
  findGeckoNames,
  getDiscover,
  listAllResults,
  SEOUL,
  UTRECHT,
} from "../support/discover.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();
let viewer, owner;

beforeEach(async () => {
  viewer = await server.createUser({ geoCell: AMSTERDAM });
  owner = await server.createUser({ handle: "fernhouse", geoCell: UTRECHT, country: "NL" });
});

async function createGeckoAt(name, geoCell, country = null) {
  return createPublicGecko(await server.createUser({ geoCell, country }), { name });
}

describe("text", () => {
  it.each([
    ["我的睫角守宫", "守宫"],
    ["크레스티드", "크레"],
    ["Éclair", "eclair"],
    ["100% Mango", "0%"],
    ["Big_Red", "g_"],
  ])("the name %s is found by %s and nothing else is", async (name, query) => {
    await createPublicGecko(owner, { name });
    await createPublicGecko(owner, { name: "Nugget 100" });

    expect(await findGeckoNames(viewer, { query })).toEqual([name]);
  });

  it("an ID code matches as a whole, ignoring case", async () => {
    await createPublicGecko(owner, { name: "Mochi", idCode: "MK-25-004" });
    await createPublicGecko(owner, { name: "Onyx", idCode: "MK-004-25" });

    expect(await findGeckoNames(viewer, { query: "mk-25-004" })).toEqual(["Mochi"]);
  });

  it.each(["LW", "릴리", "lilly w", "Lilly-Weiß", "lill"])(
    "%s finds a Lilly White",
    async (query) => {
      await createPublicGecko(owner, { name: "Mochi", morph: "lilly-white" });
      await createPublicGecko(owner, { name: "Onyx", morph: "tiger" });

      expect(await findGeckoNames(viewer, { query })).toEqual(["Mochi"]);
    },
  );

  it.each(["red lilly", "레드릴리"])("%s needs both traits", async (query) => {
    await createPublicGecko(owner, { name: "Mochi", morph: "lilly-white", traits: ["red"] });
    await createPublicGecko(owner, { name: "Onyx", morph: "lilly-white" });
    await createPublicGecko(owner, { name: "Chili", traits: ["red"] });

    expect(await findGeckoNames(viewer, { query })).toEqual(["Mochi"]);
  });

  it("a combination needs each of its genes", async () => {
    await createPublicGecko(owner, { name: "Latte", morph: "cappuccino", traits: ["lilly-white"] });
    await createPublicGecko(owner, { name: "Bean", morph: "cappuccino" });

    expect(await findGeckoNames(viewer, { query: "frapp" })).toEqual(["Latte"]);
  });

  it("a morph includes its stronger forms", async () => {
    await createPublicGecko(owner, { name: "Basalt", morph: "extreme-harlequin" });

    expect(await findGeckoNames(viewer, { query: "harley" })).toEqual(["Basalt"]);
  });

  it("a recessive morph leaves out its carriers", async () => {
    await createPublicGecko(owner, { name: "Frost", morph: "axanthic" });
    await createPublicGecko(owner, { name: "Olive", traits: ["het-axanthic"] });

    expect(await findGeckoNames(viewer, { query: "axanthic" })).toEqual(["Frost"]);
  });

  it("a custom trait is searchable", async () => {
    await createPublicGecko(owner, { name: "Mochi", traits: ["Moonstone line"] });

    expect(await findGeckoNames(viewer, { query: "moonstone" })).toEqual(["Mochi"]);
  });

  it("a handle narrows a search to that keeper's geckos", async () => {
    await createPublicGecko(owner, { name: "Mochi", morph: "tiger" });
    await createPublicGecko(await server.createUser(), { name: "Onyx", morph: "tiger" });

    expect(await findGeckoNames(viewer, { query: "@Fernhouse tiger" })).toEqual(["Mochi"]);
  });

  it("private notes are not searched", async () => {
    await createPublicGecko(owner, { notes: "bought cheaply" });

    expect(await findGeckoNames(viewer, { query: "cheaply" })).toEqual([]);
  });
});

describe("filters", () => {
  it("a female Lilly White for breeding within 500 km is found with her keeper", async () => {
    const expectedFields = { sex: "female", morph: "lilly-white", status: "forBreeding" };
    await createPublicGecko(owner, { ...expectedFields, name: "Mochi" });
    await createPublicGecko(owner, { ...expectedFields, sex: "male" });
    await createPublicGecko(owner, { ...expectedFields, morph: "tiger" });
    await createPublicGecko(owner, { ...expectedFields, status: "active" });
    await createPublicGecko(await server.createUser({ geoCell: BERLIN }), expectedFields);

    const filters = { sex: "female", morph: "lilly-white", forBreeding: true, distanceKm: 500 };
    const { items } = await getDiscover(viewer, "geckos", filters);

    expect(items).toMatchObject([
      { name: "Mochi", distanceKm: 40, owner: { handle: "fernhouse" } },
    ]);
  });

  it("every given trait is required", async () => {
    await createPublicGecko(owner, { name: "Mochi", traits: ["red", "portholes"] });
    await createPublicGecko(owner, { name: "Chili", traits: ["red"] });

    expect(await findGeckoNames(viewer, { traits: ["red", "portholes"] })).toEqual(["Mochi"]);
  });

  it("verified keeps geckos with both parent links verified", async () => {
    const sire = await createPublicGecko(owner, { sex: "male" });
    const dam = await createPublicGecko(owner, { sex: "female" });
    await createPublicGecko(owner, { name: "Mochi", sireId: sire.id, damId: dam.id });

    expect(await findGeckoNames(viewer, { verified: true })).toEqual(["Mochi"]);
  });

  it("country works for a caller without a location", async () => {
    await createGeckoAt("Yuzu", SEOUL, "KR");
    await createPublicGecko(owner);

    expect(await findGeckoNames(await server.createUser(), { country: "KR" })).toEqual(["Yuzu"]);
  });

  it("origin replaces the caller's own cell", async () => {
    await createGeckoAt("Yuzu", SEOUL);
    await createPublicGecko(owner);

    expect(await findGeckoNames(viewer, { origin: SEOUL, distanceKm: 25 })).toEqual(["Yuzu"]);
  });

  it.each([{ distanceKm: 100 }, { sort: "nearest" }])("%j needs a location", async (query) => {
    const response = await (await server.createUser()).get("/discover/geckos", query).expect(422);

    expect(response.body.code).toBe("location_required");
  });

  it.each([
    { query: "a" },
    { query: "a b c d e f g h i j k l m" },
    { origin: "52.37,4.89" },
    { distanceKm: -1 },
    { cursor: "not-a-cursor" },
  ])("%j is refused", async (query) => {
    const response = await viewer.get("/discover/geckos", query);

    expect(response.body.code).toBe("validation_failed");
  });
});

describe("order and paging", () => {
  it("nearest ends with keepers without a location and omits the caller's geckos", async () => {
    await createGeckoAt("Nowhere", null);
    await createGeckoAt("Seoul", SEOUL);
    await createGeckoAt("Utrecht", UTRECHT);
    await createGeckoAt("Berlin", BERLIN);
    await createPublicGecko(viewer);

    const geckos = await listAllResults(viewer, "geckos", { sort: "nearest", limit: 1 });

    expect(geckos.map(({ name }) => name)).toEqual(["Utrecht", "Berlin", "Seoul", "Nowhere"]);
  });

  it.each(["nearest", "newest"])("%s lists each of five tied geckos once", async (sort) => {
    server.clock.freeze();
    for (const name of ["A", "B", "C", "D", "E"]) await createPublicGecko(owner, { name });

    const geckos = await listAllResults(viewer, "geckos", { sort, limit: 2 });

    expect(geckos.map(({ name }) => name).sort()).toEqual(["A", "B", "C", "D", "E"]);
  });

  it("the default order is newest first", async () => {
    await createPublicGecko(owner, { name: "Older" });
    await createPublicGecko(owner, { name: "Newer" });

    expect(await findGeckoNames(viewer)).toEqual(["Newer", "Older"]);
  });

  it("the statement count does not grow with the page", async () => {
    for (let index = 0; index < 6; index++) await createPublicGecko(owner);
    const countStatements = (limit) =>
      server.countStatements(() => getDiscover(viewer, "geckos", { limit }));

    expect(await countStatements(5)).toBe(await countStatements(1));
  });
});
