import { eq } from "drizzle-orm";
import { beforeEach, expect, it } from "vitest";
import { geckos } from "../../src/db/schema/geckos.ts";
import { posts } from "../../src/db/schema/posts.ts";
import { users } from "../../src/db/schema/users.ts";
import { AMSTERDAM, createPublicGecko, getDiscover, UTRECHT } from "../support/discover.ts";
import { createPost } from "../support/posts.ts";
import { startTestServer } from "../support/test-server.ts";
import { blockUser } from "../support/users.ts";

const server = await startTestServer();
let viewer, owner, gecko, post;

beforeEach(async () => {
  viewer = await server.createUser({ geoCell: AMSTERDAM, discoverable: false });
  owner = await server.createUser({ handle: "fernhouse", geoCell: UTRECHT, country: "NL" });
  gecko = await createPublicGecko(owner, { name: "Mochi", morph: "tiger", status: "forBreeding" });
  post = await createPost(owner, { text: "Fired up #tonight" });
});

/** The names of the Discover views that return anything. */
async function listNonEmptyViews() {
  const hasItems = async (route, query = {}) =>
    (await getDiscover(viewer, route, query)).items.length > 0;
  const hasCount = async (segment) => (await getDiscover(viewer, "count", { segment })).count > 0;
  const hasAreas = async (query) => (await getDiscover(viewer, "map", query)).areas.length > 0;
  const browse = await getDiscover(viewer, "browse");
  const views = {
    geckos: await hasItems("geckos"),
    nearestGeckos: await hasItems("geckos", { sort: "nearest", query: "mochi" }),
    geckoCount: await hasCount("geckos"),
    breedingGeckos: browse.breedingGeckos.length > 0,
    keepersByMorph: await hasItems("keepers", { morph: "tiger" }),
    mapByMorph: await hasAreas({ query: "tiger" }),
    posts: await hasItems("posts"),
    postsByText: await hasItems("posts", { query: "fired" }),
    hashtags: browse.hashtags.length > 0,
    keepers: await hasItems("keepers", { query: "fernhouse" }),
    keeperCount: await hasCount("keepers"),
    map: await hasAreas({}),
    nearbyKeepers: browse.nearbyKeepers.length > 0,
    countries: browse.countries.length > 0,
    suggestions: await hasItems("suggested-keepers"),
  };
  return Object.keys(views).filter((name) => views[name]);
}

const GECKO_VIEWS = [
  "geckos",
  "nearestGeckos",
  "geckoCount",
  "breedingGeckos",
  "keepersByMorph",
  "mapByMorph",
];
const POST_VIEWS = ["posts", "postsByText", "hashtags"];
const KEEPER_VIEWS = ["keepers", "keeperCount", "map", "nearbyKeepers", "countries", "suggestions"];

function updateOwner(fields) {
  return server.database.update(users).set(fields).where(eq(users.id, owner.id));
}

it("a discoverable keeper is in every view", async () => {
  expect(await listNonEmptyViews()).toEqual([...GECKO_VIEWS, ...POST_VIEWS, ...KEEPER_VIEWS]);
});

it.each([
  ["is not discoverable", () => owner.patch("/me", { discoverable: false }).expect(200)],
  ["is suspended", () => updateOwner({ status: "suspended" })],
  ["is hidden", () => updateOwner({ hidden: true })],
  ["is deleted", () => updateOwner({ status: "deleted" })],
  ["is blocked by the viewer", () => blockUser(viewer, owner)],
  ["has blocked the viewer", () => blockUser(owner, viewer)],
])("a keeper who %s is in no view", async (_, excludeOwner) => {
  await excludeOwner();

  expect(await listNonEmptyViews()).toEqual([]);
});

it.each([
  ["private", () => owner.patch(`/geckos/${gecko.id}`, { visibility: "private" }).expect(200)],
  ["hidden", () => server.database.update(geckos).set({ hidden: true })],
  ["deleted", () => owner.delete(`/geckos/${gecko.id}`).expect(204)],
])("a %s gecko is in no view", async (_, excludeGecko) => {
  await excludeGecko();

  expect(await listNonEmptyViews()).toEqual([...POST_VIEWS, ...KEEPER_VIEWS]);
});

it.each([
  ["hidden post", () => server.database.update(posts).set({ hidden: true })],
  ["deleted post", () => owner.delete(`/posts/${post.id}`).expect(204)],
  ["story", () => server.database.update(posts).set({ kind: "story" })],
])("a %s is in no view", async (_, excludePost) => {
  await excludePost();

  expect(await listNonEmptyViews()).toEqual([...GECKO_VIEWS, ...KEEPER_VIEWS]);
});

it.each([
  ["suspended", () => updateOwner({ status: "suspended" })],
  ["blocked", () => blockUser(viewer, owner)],
])("a %s keeper is not found by exact @handle", async (_, excludeOwner) => {
  await excludeOwner();

  expect((await getDiscover(viewer, "keepers", { query: "@fernhouse" })).items).toEqual([]);
});

it("a search result does not reveal a private sire", async () => {
  const sire = await createPublicGecko(owner, {
    name: "Secret",
    sex: "male",
    visibility: "private",
  });
  await owner.patch(`/geckos/${gecko.id}`, { sireId: sire.id }).expect(200);

  const body = JSON.stringify(await getDiscover(viewer, "geckos"));

  expect(body).toContain("Mochi");
  expect(body).not.toMatch(new RegExp(`Secret|${sire.id}|${sire.idCode}`));
});
