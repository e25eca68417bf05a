import { beforeEach, describe, expect, it } from "vitest";
import { createGecko } from "../support/geckos.ts";
import { createExternalAncestor, createFemale, getLineage, getNode } from "../support/lineage.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();
let keeper;

beforeEach(async () => {
  keeper = await server.createUser();
});

describe("external ancestors", () => {
  it("count in the coefficient through their own parents", async () => {
    const founder = await createExternalAncestor(keeper);
    const sire = await createExternalAncestor(keeper, { sireId: founder.id });
    const dam = await createFemale(keeper, { sireId: founder.id });

    const child = await createGecko(keeper, { sireId: sire.id, damId: dam.id });

    expect((await getLineage(keeper, child.id)).coefficient).toBe(0.125);
  });

  it("are never verified", async () => {
    const [sire, dam] = [await createExternalAncestor(keeper), await createFemale(keeper)];

    const child = await createGecko(keeper, { sireId: sire.id, damId: dam.id });

    expect(child.hasVerifiedBloodline).toBe(false);
    expect(await getNode(keeper, child.id, 2)).toMatchObject({
      relative: { kind: "external" },
      link: { state: "stated" },
    });
  });

  it("stay out of the collection and Discover", async () => {
    const { id } = await createExternalAncestor(keeper);
    const other = await server.createUser();

    await keeper.get(`/geckos/${id}`).expect(404);
    expect((await keeper.get("/geckos")).body.items).toEqual([]);
    expect((await other.get("/discover/geckos")).body.items).toEqual([]);
  });

  it("are created once by a replay", async () => {
    const ancestor = await createExternalAncestor(keeper, { breederName: "P. de Wit" });

    await createExternalAncestor(keeper, { id: ancestor.id, name: "Renamed" });

    expect((await keeper.get("/external-ancestors")).body.items).toEqual([ancestor]);
  });

  it("are refused with another keeper's id", async () => {
    const ancestor = await createExternalAncestor(await server.createUser());

    const { body } = await keeper.post("/external-ancestors", ancestor);

    expect(body.code).toBe("id_conflict");
  });

  it("can be edited only by their keeper", async () => {
    const { id } = await createExternalAncestor(keeper);

    await (await server.createUser()).patch(`/external-ancestors/${id}`, { name: "X" }).expect(404);
    const { body } = await keeper.patch(`/external-ancestors/${id}`, { name: "Titan" }).expect(200);

    expect(body.name).toBe("Titan");
  });

  it("cannot be deleted by another keeper", async () => {
    const { id } = await createExternalAncestor(await server.createUser());

    expect((await keeper.delete(`/external-ancestors/${id}`)).status).toBe(404);
  });

  it("keep their sex while they have offspring", async () => {
    const { id } = await createExternalAncestor(keeper);
    await createGecko(keeper, { sireId: id });

    const { body } = await keeper.patch(`/external-ancestors/${id}`, { sex: "female" }).expect(422);

    expect(body.code).toBe("parent_link_conflict");
  });

  it("leave a removed ancestor when deleted", async () => {
    const { id } = await createExternalAncestor(keeper);
    const child = await createGecko(keeper, { sireId: id });

    await keeper.delete(`/external-ancestors/${id}`).expect(204);

    expect((await getNode(keeper, child.id, 2)).relative).toEqual({ kind: "removed" });
    expect((await keeper.get("/external-ancestors")).body.items).toEqual([]);
  });
});
