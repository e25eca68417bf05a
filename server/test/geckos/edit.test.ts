import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { geckos } from "../../src/db/schema/geckos.ts";
import { createGecko, createWeight } from "../support/geckos.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

async function getGeckoRow(id) {
  const [row] = await server.database.select().from(geckos).where(eq(geckos.id, id));
  return row;
}

describe("PATCH /geckos/:id", () => {
  it("changes only the given fields", async () => {
    const owner = await server.createUser();
    const { id } = await createGecko(owner, { sex: "female", traits: ["red"], notes: "Shy" });

    const { body } = await owner.patch(`/geckos/${id}`, { name: "Cinder" }).expect(200);

    expect(body).toMatchObject({ name: "Cinder", sex: "female", traits: ["red"], notes: "Shy" });
  });

  it("checks new traits together with the stored morph", async () => {
    const owner = await server.createUser();
    const { id } = await createGecko(owner, { morph: "super-cappuccino" });

    const { body } = await owner.patch(`/geckos/${id}`, { traits: ["sable"] }).expect(422);

    expect(body.values.names).toBe("Super Cappuccino, Sable");
  });

  it("clears the approximate flag with the hatch date", async () => {
    const owner = await server.createUser();
    const { id } = await createGecko(owner, { hatchDate: "2024-03-01", hatchApprox: true });

    const { body } = await owner.patch(`/geckos/${id}`, { hatchDate: null });

    expect(body).toMatchObject({ hatchDate: null, hatchApprox: false });
  });

  it("allows a change of case in the gecko's own ID code", async () => {
    const owner = await server.createUser();
    const { id } = await createGecko(owner, { idCode: "a1" });

    const { body } = await owner.patch(`/geckos/${id}`, { idCode: "A1" });

    expect(body.idCode).toBe("A1");
  });

  it("refuses another own gecko's ID code", async () => {
    const owner = await server.createUser();
    await createGecko(owner, { idCode: "A1" });
    const { id } = await createGecko(owner);

    const { body } = await owner.patch(`/geckos/${id}`, { idCode: "a1" }).expect(409);

    expect(body.errors[0].field).toBe("idCode");
  });

  it("keeps the listing time through later edits", async () => {
    const owner = await server.createUser();
    const { id } = await createGecko(owner, { status: "forBreeding" });
    const { body } = await owner.patch(`/geckos/${id}`, { visibility: "public" });

    await owner.patch(`/geckos/${id}`, { name: "Cinder" });

    expect((await getGeckoRow(id)).listedAt.toISOString()).toBe(body.updatedAt);
  });

  it("deletes the files of a removed photo", async () => {
    const owner = await server.createUser();
    const { id } = await createGecko(owner, { photoKeys: [await owner.uploadPhoto()] });

    await owner.patch(`/geckos/${id}`, { photoKeys: [] });
    await server.runJobs();

    expect(await server.listStoredFiles()).toEqual([]);
  });

  it("tells the owner's other devices", async () => {
    const owner = await server.createUser();
    const { id } = await createGecko(owner);
    const device = await owner.connectSocket();

    await owner.patch(`/geckos/${id}`, { name: "Cinder" });

    expect(await device.waitForEvents("gecko:changed")).toContainEqual({ geckoId: id });
  });

  it("does not find another keeper's public gecko", async () => {
    const { id } = await createGecko(await server.createUser(), { visibility: "public" });
    const other = await server.createUser();

    const { status } = await other.patch(`/geckos/${id}`, { name: "Mine" });

    expect(status).toBe(404);
  });
});

describe("DELETE /geckos/:id", () => {
  it("erases the details, weights and photos, and keeps the sex", async () => {
    const owner = await server.createUser();
    const photoKeys = [await owner.uploadPhoto()];
    const { id } = await createGecko(owner, { sex: "male", notes: "Shy", photoKeys });
    await createWeight(owner, id);

    await owner.delete(`/geckos/${id}`).expect(204);
    await server.runJobs();

    expect(await getGeckoRow(id)).toMatchObject({ name: "", notes: "", sex: "male" });
    expect((await owner.get("/weights", { geckoIds: id })).body.items).toEqual([]);
    expect(await server.listStoredFiles()).toEqual([]);
  });

  it("frees the ID code", async () => {
    const owner = await server.createUser();
    const { id } = await createGecko(owner, { idCode: "A1" });
    await owner.delete(`/geckos/${id}`);

    const gecko = await createGecko(owner, { idCode: "A1" });

    expect(gecko.idCode).toBe("A1");
  });

  it("succeeds when repeated", async () => {
    const owner = await server.createUser();
    const { id } = await createGecko(owner);
    await owner.delete(`/geckos/${id}`);

    const { status } = await owner.delete(`/geckos/${id}`);

    expect(status).toBe(204);
  });

  it("does not find another keeper's public gecko", async () => {
    const { id } = await createGecko(await server.createUser(), { visibility: "public" });
    const other = await server.createUser();

    const { status } = await other.delete(`/geckos/${id}`);

    expect(status).toBe(404);
  });
});
