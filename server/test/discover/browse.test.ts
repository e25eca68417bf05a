import { beforeEach, describe, expect, it } from "vitest";
import {
  AMSTERDAM,
  BERLIN,
  createPublicGecko,
  findHandles,
  getDiscover,
  listAllResults,
  SEOUL,
  UTRECHT,
} from "../support/discover.ts";
import { createPost } from "../support/posts.ts";
import { startTestServer } from "../support/test-server.ts";
import { followUser } from "../support/users.ts";

const server = await startTestServer();
let viewer;

beforeEach(async () => {
  viewer = await server.createUser({ geoCell: AMSTERDAM, country: "NL" });
});

describe("posts", () => {
  async function findTexts(query) {
    return (await listAllResults(viewer, "posts", query)).map((post) => post.text);
  }

  it("come from the whole world, newest first", async () => {
    await createPost(await server.createUser({ geoCell: SEOUL }), { text: "First" });
    await createPost(await server.createUser(), { text: "Second" });

    expect(await findTexts({ limit: 1 })).toEqual(["Second", "First"]);
  });

  it("need every word of the query", async () => {
    const author = await server.createUser();
    await createPost(author, { text: "오늘 첫 탈피 #Hatchling" });
    await createPost(author, { text: "New #hatchling" });

    expect(await findTexts({ query: "#hatchling 탈피" })).toEqual(["오늘 첫 탈피 #Hatchling"]);
  });

  it.each([{ country: "NL" }, { distanceKm: 100 }])("are filtered by %j", async (filters) => {
    await createPost(await server.createUser({ geoCell: UTRECHT, country: "NL" }), {
      text: "Near",
    });
    await createPost(await server.createUser({ geoCell: BERLIN, country: "DE" }), { text: "Far" });

    expect(await findTexts(filters)).toEqual(["Near"]);
  });
});

describe("browse sections", () => {
  it("an older gecko that was just listed leads the breeding section", async () => {
    const owner = await server.createUser();
    const olderGecko = await createPublicGecko(owner, { name: "Older" });
    await createPublicGecko(owner, { name: "Newer", status: "forBreeding" });
    await owner.patch(`/geckos/${olderGecko.id}`, { status: "forBreeding" }).expect(200);

    const { breedingGeckos } = await getDiscover(viewer, "browse");

    expect(breedingGeckos.map((gecko) => gecko.name)).toEqual(["Older", "Newer"]);
  });

  it("countries are ranked by their keepers", async () => {
    for (const country of ["KR", "KR", null]) await server.createUser({ country });

    expect((await getDiscover(viewer, "browse")).countries).toEqual([
      { country: "KR", keeperCount: 2 },
      { country: "NL", keeperCount: 1 },
    ]);
  });

  it("hashtags are ranked by their authors, not their posts", async () => {
    const promoter = await server.createUser();
    for (const text of ["#sale", "#sale", "#sale #shed"]) await createPost(promoter, { text });
    await createPost(viewer, { text: "#shed" });

    expect((await getDiscover(viewer, "browse")).hashtags).toEqual(["shed", "sale"]);
  });
});

describe("suggested keepers", () => {
  it("are nearby, then in the same country, then active worldwide", async () => {
    await createPost(await server.createUser({ handle: "worldwide", geoCell: SEOUL }));
    await server.createUser({ handle: "nearby", geoCell: UTRECHT, country: "NL" });
    await server.createUser({ handle: "compatriot", country: "NL" });
    await server.createUser({ handle: "inactive", country: "KR" });

    const handles = await findHandles(viewer, {}, "suggested-keepers");

    expect(handles).toEqual(["nearby", "compatriot", "worldwide"]);
  });

  it("omit keepers who are already followed", async () => {
    const followed = await server.createUser({ geoCell: UTRECHT });
    await followUser(viewer, followed);

    expect(await findHandles(viewer, {}, "suggested-keepers")).toEqual([]);
  });
});
