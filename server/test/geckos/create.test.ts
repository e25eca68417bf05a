import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createGecko, postGecko } from "../support/geckos.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

describe("POST /geckos", () => {
  it("needs only an id, a name and a sex, and starts private", async () => {
    const owner = await server.createUser({ handle: "mossy_keeper" });

    const gecko = await createGecko(owner, { name: " Ember " });

    expect(gecko).toMatchObject({
      name: "Ember",
      idCode: "MK-27-001",
      status: "active",
      visibility: "private",
      hatchDate: null,
      traits: [],
      coverPhoto: null,
      latestWeight: null,
      ownerId: owner.id,
    });
  });

  it("stores aliases and combinations as catalog ids", async () => {
    const owner = await server.createUser();

    const gecko = await createGecko(owner, { morph: "Frapp", traits: ["harley", "Starburst"] });

    expect(gecko.morph).toBe("cappuccino");
    expect(gecko.traits).toEqual(["lilly-white", "harlequin", "Starburst"]);
  });

  it.each([
    [{ name: "  " }, "validation_failed", "name"],
    [{ name: "x".repeat(61) }, "validation_failed", "name"],
    [{ hatchDate: "2024-02-30" }, "validation_failed", "hatchDate"],
    [{ notes: "a\u0000b" }, "validation_failed", "notes"],
    [{ morph: "Super Lilly White" }, "lethal_genotype", "traits"],
    [{ morph: "Luwak", traits: ["highway"] }, "too_many_alleles", "traits"],
  ])("refuses %j with %s", async (fields, expectedCode, expectedField) => {
    const owner = await server.createUser();

    const { body } = await postGecko(owner, fields).expect(422);

    expect([body.code, body.errors[0].field]).toEqual([expectedCode, expectedField]);
  });

  it("refuses a trait of 60 graphemes whose bytes exceed an index entry", async () => {
    const owner = await server.createUser();
    const trait = `가${"\u20d0".repeat(15)}`.repeat(60);

    const { body } = await postGecko(owner, { traits: [trait] }).expect(422);

    expect(body.errors).toMatchObject([{ field: "traits.0", code: "too_big" }]);
  });

  it("keeps the photos in order, with the first as the cover", async () => {
    const owner = await server.createUser();
    const photoKeys = [await owner.uploadPhoto(), await owner.uploadPhoto()].reverse();

    const gecko = await createGecko(owner, { photoKeys });

    expect(gecko.photos.map(({ key }) => key)).toEqual(photoKeys);
    expect(gecko.coverPhoto.key).toBe(photoKeys[0]);
  });

  it("refuses another keeper's photo", async () => {
    const [owner, other] = [await server.createUser(), await server.createUser()];

    const { body } = await postGecko(owner, { photoKeys: [await other.uploadPhoto()] });

    expect(body.code).toBe("photo_not_found");
  });

  it("is closed to a suspended keeper", async () => {
    const owner = await server.createUser({ status: "suspended" });

    const { body } = await postGecko(owner).expect(403);

    expect(body.code).toBe("account_suspended");
  });
});

describe("hatch dates", () => {
  it("returns the date unchanged from a server in Auckland", async () => {
    const owner = await server.createUser();
    const { id } = await createGecko(owner, { hatchDate: "2024-03-01" });

    const { body } = await owner.get(`/geckos/${id}`);

    expect(body.hatchDate).toBe("2024-03-01");
  });

  it("accepts Auckland's today while UTC is still on the day before", async () => {
    const owner = await server.createUser();
    server.clock.set("2027-01-10T11:30:00Z");

    const gecko = await createGecko(owner, { hatchDate: "2027-01-11" });

    expect(gecko.hatchDate).toBe("2027-01-11");
  });

  it("refuses a date that is in the future in every zone", async () => {
    const owner = await server.createUser();

    const { body } = await postGecko(owner, { hatchDate: "2027-01-12" }).expect(422);

    expect(body.code).toBe("date_in_future");
  });
});

describe("ID codes", () => {
  it("refuses a typed code that differs only in case, naming its holder", async () => {
    const owner = await server.createUser();
    await createGecko(owner, { name: "Fig", idCode: "AB-1" });

    const { body } = await postGecko(owner, { idCode: "ab-1" }).expect(409);

    expect(body).toMatchObject({ code: "id_code_taken", values: { name: "Fig" } });
  });

  it("replaces a generated code that clashes", async () => {
    const owner = await server.createUser();
    await createGecko(owner, { idCode: "mk-25-004" });

    const gecko = await createGecko(owner, { idCode: "MK-25-004", isIdCodeGenerated: true });

    expect(gecko.idCode).toBe("MK-25-005");
  });

  it("gives concurrent creates different codes", async () => {
    const owner = await server.createUser({ handle: "mossy" });

    const geckos = await Promise.all([1, 2, 3].map(() => createGecko(owner)));

    const idCodes = geckos.map(({ idCode }) => idCode).sort();
    expect(idCodes).toEqual(["MO-27-001", "MO-27-002", "MO-27-003"]);
  });

  it("lets two keepers use the same code", async () => {
    await createGecko(await server.createUser(), { idCode: "A1" });

    const gecko = await createGecko(await server.createUser(), { idCode: "A1" });

    expect(gecko.idCode).toBe("A1");
  });
});

describe("replays", () => {
  it("stores one gecko for concurrent replays", async () => {
    const owner = await server.createUser();
    const fields = { id: randomUUID(), idCode: "A1" };

    await Promise.all([1, 2, 3].map(() => createGecko(owner, fields)));

    expect((await owner.get("/geckos")).body.items).toHaveLength(1);
  });

  it("does not revive a deleted gecko", async () => {
    const owner = await server.createUser();
    const { id } = await createGecko(owner);
    await owner.delete(`/geckos/${id}`).expect(204);

    await postGecko(owner, { id }).expect(201);

    expect((await owner.get("/geckos")).body.items).toEqual([]);
  });

  it("refuses another keeper's id", async () => {
    const { id } = await createGecko(await server.createUser());

    const { body } = await postGecko(await server.createUser(), { id }).expect(409);

    expect(body.code).toBe("id_conflict");
  });
});
