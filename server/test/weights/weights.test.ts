import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createGecko, createWeight, postWeight } from "../support/geckos.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

async function createOwnerWithGecko(fields = {}) {
  const owner = await server.createUser();
  const { id } = await createGecko(owner, fields);
  return {
    owner,
    geckoId: id,
    getLatestWeight: async () => (await owner.get(`/geckos/${id}`)).body.latestWeight,
    listGrams: async () =>
      (await owner.get(`/geckos/${id}/weights`)).body.items.map(({ grams }) => grams),
  };
}

describe("logging a weight", () => {
  it.each([0.5, 18.7, 44.2, 150])("stores %d g exactly", async (grams) => {
    const { owner, geckoId, listGrams } = await createOwnerWithGecko();

    await createWeight(owner, geckoId, { grams });

    expect(await listGrams()).toEqual([grams]);
  });

  it.each([0.4, 150.1, 12.55, "12.5"])("refuses %j", async (grams) => {
    const { owner, geckoId } = await createOwnerWithGecko();

    const { body } = await postWeight(owner, geckoId, { grams }).expect(422);

    expect(body.errors[0].field).toBe("grams");
  });

  it("refuses a future date", async () => {
    const { owner, geckoId } = await createOwnerWithGecko();

    const { body } = await postWeight(owner, geckoId, { date: "2027-01-12" }).expect(422);

    expect(body.code).toBe("date_in_future");
  });

  it("sorts a backdated entry by its date", async () => {
    const { owner, geckoId, listGrams } = await createOwnerWithGecko();
    await createWeight(owner, geckoId, { date: "2024-03-08", grams: 31 });

    await createWeight(owner, geckoId, { date: "2024-03-01", grams: 30 });

    expect(await listGrams()).toEqual([30, 31]);
  });

  it("refuses a second entry on one date, naming the first weight", async () => {
    const { owner, geckoId } = await createOwnerWithGecko();
    await createWeight(owner, geckoId, { grams: 30 });

    const { body } = await postWeight(owner, geckoId, { grams: 31 }).expect(409);

    expect(body).toMatchObject({ code: "weight_date_taken", values: { grams: 30 } });
  });

  it("replaces the entry of a date on request", async () => {
    const { owner, geckoId, listGrams } = await createOwnerWithGecko();
    await createWeight(owner, geckoId, { grams: 30 });

    await createWeight(owner, geckoId, { grams: 31, replaceExisting: true });

    expect(await listGrams()).toEqual([31]);
  });

  it("does not find another keeper's public gecko", async () => {
    const { geckoId } = await createOwnerWithGecko({ visibility: "public" });

    const { status } = await postWeight(await server.createUser(), geckoId);

    expect(status).toBe(404);
  });
});

describe("the drop flag", () => {
  it.each([
    [30, 24, 20],
    [22, 18.7, null],
    [20, 16.9, 15.5],
    [25, 30, null],
  ])("after %d g and %d g is %s", async (previousGrams, grams, dropPercent) => {
    const { owner, geckoId, getLatestWeight } = await createOwnerWithGecko();

    await createWeight(owner, geckoId, { date: "2024-03-01", grams: previousGrams });
    await createWeight(owner, geckoId, { date: "2024-03-08", grams });

    expect(await getLatestWeight()).toEqual({ date: "2024-03-08", grams, dropPercent });
  });

  it("clears when the dropped entry is deleted", async () => {
    const { owner, geckoId, getLatestWeight } = await createOwnerWithGecko();
    await createWeight(owner, geckoId, { date: "2024-03-01", grams: 30 });
    const { id } = await createWeight(owner, geckoId, { date: "2024-03-08", grams: 20 });

    await owner.delete(`/geckos/${geckoId}/weights/${id}`).expect(204);

    expect(await getLatestWeight()).toEqual({ date: "2024-03-01", grams: 30, dropPercent: null });
  });
});

describe("editing a weight", () => {
  it("changes only the given fields", async () => {
    const { owner, geckoId } = await createOwnerWithGecko();
    const entry = await createWeight(owner, geckoId, { note: "Shed" });

    const { body } = await owner.patch(`/geckos/${geckoId}/weights/${entry.id}`, { grams: 31.5 });

    expect(body).toEqual({ ...entry, grams: 31.5 });
  });

  it("refuses a move onto another entry's date", async () => {
    const { owner, geckoId } = await createOwnerWithGecko();
    const { date } = await createWeight(owner, geckoId, { date: "2024-03-01" });
    const { id } = await createWeight(owner, geckoId, { date: "2024-03-08" });

    const { status } = await owner.patch(`/geckos/${geckoId}/weights/${id}`, { date });

    expect(status).toBe(409);
  });

  it("does not reach another keeper's entry through an own gecko", async () => {
    const other = await createOwnerWithGecko();
    const { id } = await createWeight(other.owner, other.geckoId, { grams: 30 });
    const { owner, geckoId } = await createOwnerWithGecko();

    await owner.patch(`/geckos/${geckoId}/weights/${id}`, { grams: 1 }).expect(404);
    await owner.delete(`/geckos/${geckoId}/weights/${id}`);

    expect(await other.listGrams()).toEqual([30]);
  });
});

describe("replays", () => {
  it("stores one entry for concurrent replays", async () => {
    const { owner, geckoId, listGrams } = await createOwnerWithGecko();
    const fields = { id: randomUUID(), grams: 30 };

    await Promise.all([1, 2, 3].map(() => createWeight(owner, geckoId, fields)));

    expect(await listGrams()).toEqual([30]);
  });

  it("emits one event for a replayed entry", async () => {
    const { owner, geckoId } = await createOwnerWithGecko();
    const device = await owner.connectSocket();
    const { id } = await createWeight(owner, geckoId);

    await createWeight(owner, geckoId, { id });

    const laterGecko = await createGecko(owner);
    const events = await device.waitForEvents("gecko:changed", 2);
    expect(events).toEqual([{ geckoId }, { geckoId: laterGecko.id }]);
  });

  it("does not revive a deleted entry", async () => {
    const { owner, geckoId, listGrams } = await createOwnerWithGecko();
    const { id } = await createWeight(owner, geckoId);
    await owner.delete(`/geckos/${geckoId}/weights/${id}`);

    await createWeight(owner, geckoId, { id });

    expect(await listGrams()).toEqual([]);
  });

  it("does not let a replaced entry replace its successor", async () => {
    const { owner, geckoId, listGrams } = await createOwnerWithGecko();
    const fields = { id: randomUUID(), grams: 30, replaceExisting: true };
    await createWeight(owner, geckoId, fields);
    await createWeight(owner, geckoId, { grams: 31, replaceExisting: true });

    await createWeight(owner, geckoId, fields);

    expect(await listGrams()).toEqual([31]);
  });

  it("refuses the id of another keeper's entry", async () => {
    const other = await createOwnerWithGecko();
    const { id } = await createWeight(other.owner, other.geckoId);
    const { owner, geckoId } = await createOwnerWithGecko();

    const { body } = await postWeight(owner, geckoId, { id }).expect(409);

    expect(body.code).toBe("id_conflict");
  });
});
