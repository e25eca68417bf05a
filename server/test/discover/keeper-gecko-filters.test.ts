import { beforeEach, expect, it } from "vitest";
import { createPublicGecko, findHandles } from "../support/discover.ts";
import { transferGecko } from "../support/lineage.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();
let viewer;
let breeder;
let gecko;

beforeEach(async () => {
  viewer = await server.createUser({ discoverable: false });
  breeder = await server.createUser({ handle: "breeder" });
  gecko = await createPublicGecko(breeder, { morph: "tiger", traits: ["red"], sex: "female" });
});

it("finds the keeper of a gecko with every requested trait", async () => {
  expect(await findHandles(viewer, { morph: "tiger", traits: "red" })).toEqual(["breeder"]);
});

it("omits a keeper whose requested traits are on different geckos", async () => {
  await createPublicGecko(breeder, { morph: "flame" });

  expect(await findHandles(viewer, { morph: "flame", traits: "red" })).toEqual([]);
});

it("finds a keeper by a filter that names no trait", async () => {
  expect(await findHandles(viewer, { sex: "female" })).toEqual(["breeder"]);
});

it.each([
  { changes: { morph: "flame" }, filters: { morph: "flame" } },
  { changes: { traits: ["olive"] }, filters: { traits: "olive" } },
  { changes: { sex: "male" }, filters: { sex: "male" } },
  { changes: { status: "forBreeding" }, filters: { forBreeding: true } },
])("finds the keeper after the edit $changes", async ({ changes, filters }) => {
  await breeder.patch(`/geckos/${gecko.id}`, changes).expect(200);

  expect(await findHandles(viewer, filters)).toEqual(["breeder"]);
});

it.each([{ morph: "flame" }, { visibility: "private" }, { status: "sold" }])(
  "omits the keeper after the edit %j",
  async (changes) => {
    await breeder.patch(`/geckos/${gecko.id}`, changes).expect(200);

    expect(await findHandles(viewer, { morph: "tiger" })).toEqual([]);
  },
);

it("omits the keeper of a deleted gecko", async () => {
  await breeder.delete(`/geckos/${gecko.id}`).expect(204);

  expect(await findHandles(viewer, { morph: "tiger" })).toEqual([]);
});

it("finds only the new keeper of a transferred gecko", async () => {
  await transferGecko(breeder, gecko, await server.createUser({ handle: "buyer" }));

  expect(await findHandles(viewer, { morph: "tiger" })).toEqual(["buyer"]);
});
