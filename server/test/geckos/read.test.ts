import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { geckos } from "../../src/db/schema/geckos.ts";
import { createGecko, createWeight } from "../support/geckos.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

async function createOwnerAndViewer() {
  return { owner: await server.createUser(), viewer: await server.createUser() };
}

describe("GET /catalog", () => {
  it("serves the traits with their Korean names", async () => {
    const { body } = await (await server.createUser()).get("/catalog");

    expect(body.traits[0]).toMatchObject({ id: "lilly-white", korean: { name: "릴리화이트" } });
  });

  it("lists the smallest sets of traits with too many alleles", async () => {
    const { body } = await (await server.createUser()).get("/catalog");

    expect(body.alleleConflicts.map((traitIds) => traitIds.join(" + ")).sort()).toEqual([
      "cappuccino + sable + highway",
      "cappuccino + super-highway",
      "cappuccino + super-sable",
      "highway + super-cappuccino",
      "highway + super-sable",
      "sable + super-cappuccino",
      "sable + super-highway",
      "super-cappuccino + super-highway",
      "super-cappuccino + super-sable",
      "super-sable + super-highway",
    ]);
  });
});

describe("GET /geckos/:id", () => {
  it("shows another keeper a public gecko and its weights, without any note", async () => {
    const { owner, viewer } = await createOwnerAndViewer();
    const { id } = await createGecko(owner, { visibility: "public", notes: "Secret" });
    await createWeight(owner, id, { grams: 12.5, note: "Secret" });

    const { body, text } = await viewer.get(`/geckos/${id}`).expect(200);

    expect(body).toMatchObject({ owner: { id: owner.id }, weights: [{ grams: 12.5 }] });
    expect(text).not.toContain("Secret");
  });

  it("does not find another keeper's private gecko", async () => {
    const { owner, viewer } = await createOwnerAndViewer();
    const { id } = await createGecko(owner);

    expect((await viewer.get(`/geckos/${id}`)).status).toBe(404);
  });

  it("does not find the gecko of a keeper who blocks the viewer", async () => {
    const { owner, viewer } = await createOwnerAndViewer();
    const { id } = await createGecko(owner, { visibility: "public" });
    await owner.put(`/users/${viewer.id}/block`);

    expect((await viewer.get(`/geckos/${id}`)).status).toBe(404);
  });

  it("shows a hidden gecko to its owner only", async () => {
    const { owner, viewer } = await createOwnerAndViewer();
    const { id } = await createGecko(owner, { visibility: "public" });
    await server.database.update(geckos).set({ hidden: true }).where(eq(geckos.id, id));

    expect((await owner.get(`/geckos/${id}`)).body.hidden).toBe(true);
    expect((await viewer.get(`/geckos/${id}`)).status).toBe(404);
  });

  it("gives the id of a private sire to its owner only", async () => {
    const { owner, viewer } = await createOwnerAndViewer();
    const sire = await createGecko(owner, { sex: "male" });
    const { id } = await createGecko(owner, { visibility: "public", sireId: sire.id });

    expect((await owner.get(`/geckos/${id}`)).body.sireId).toBe(sire.id);
    expect((await viewer.get(`/geckos/${id}`)).text).not.toContain(sire.id);
  });
});

describe("GET /users/:id/geckos", () => {
  it("pages through the public geckos, each once, when they share a timestamp", async () => {
    const { owner, viewer } = await createOwnerAndViewer();
    server.clock.freeze();
    await createGecko(owner, { name: "Private" });
    for (const name of ["A", "B", "C"]) await createGecko(owner, { name, visibility: "public" });
    const path = `/users/${owner.id}/geckos`;

    const first = (await viewer.get(path, { limit: 2 })).body;
    const second = (await viewer.get(path, { limit: 2, cursor: first.nextCursor })).body;

    const names = [...first.items, ...second.items].map(({ name }) => name);
    expect(names.sort()).toEqual(["A", "B", "C"]);
    expect(second.nextCursor).toBeNull();
  });

  it("does not find a keeper who blocks the viewer", async () => {
    const { owner, viewer } = await createOwnerAndViewer();
    await createGecko(owner, { visibility: "public" });
    await owner.put(`/users/${viewer.id}/block`);

    expect((await viewer.get(`/users/${owner.id}/geckos`)).status).toBe(404);
  });
});

describe("collection sync", () => {
  it("changes the version of the one gecko whose old weight was edited", async () => {
    const owner = await server.createUser();
    await createGecko(owner);
    const { id } = await createGecko(owner);
    const entry = await createWeight(owner, id);
    const { items: before } = (await owner.get("/gecko-versions")).body;

    await owner.patch(`/geckos/${id}/weights/${entry.id}`, { note: "Shed" });

    const { items: after } = (await owner.get("/gecko-versions")).body;
    const changed = after.filter(({ version }, index) => version !== before[index].version);
    expect(changed.map((item) => item.id)).toEqual([id]);
  });

  it("returns the version that the version list holds", async () => {
    const owner = await server.createUser();
    await createGecko(owner);

    const [{ id, version }] = (await owner.get("/geckos")).body.items;

    expect((await owner.get("/gecko-versions")).body.items).toEqual([{ id, version }]);
  });

  it("ignores ids of other keepers' geckos", async () => {
    const { owner, viewer } = await createOwnerAndViewer();
    const { id } = await createGecko(owner, { visibility: "public" });
    await createWeight(owner, id);

    expect((await viewer.get("/geckos", { ids: id })).body.items).toEqual([]);
    expect((await viewer.get("/weights", { geckoIds: id })).body.items).toEqual([]);
  });

  it("runs as many statements for three geckos as for one", async () => {
    const owner = await server.createUser();
    for (const name of ["A", "B", "C"]) await createGecko(owner, { name });

    const smallPageCount = await server.countStatements(() => owner.get("/geckos", { limit: 1 }));
    const largePageCount = await server.countStatements(() => owner.get("/geckos", { limit: 3 }));

    expect(largePageCount).toBe(smallPageCount);
  });
});
