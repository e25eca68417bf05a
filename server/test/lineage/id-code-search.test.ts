import { beforeEach, describe, expect, it } from "vitest";
import { createMale } from "../support/lineage.ts";
import { startTestServer } from "../support/test-server.ts";
import { blockUser } from "../support/users.ts";

const server = await startTestServer();
let breeder, buyer, sire;

beforeEach(async () => {
  breeder = await server.createUser({ handle: "breeder" });
  buyer = await server.createUser();
  sire = await createMale(breeder, { idCode: "BR-21-001" });
});

describe("the search by ID code", () => {
  const searchIds = async (query) =>
    (await buyer.get("/parent-candidates", query).expect(200)).body.items.map(({ id }) => id);

  it("matches the start of a public gecko's code, ignoring case", async () => {
    await createMale(breeder, { idCode: "BR-21-002", visibility: "private" });

    expect(await searchIds({ idCode: "br-21" })).toEqual([sire.id]);
  });

  it("has no wildcard", async () => {
    expect(await searchIds({ idCode: "%" })).toEqual([]);
  });

  it("needs the exact code for a keeper who is not discoverable", async () => {
    await breeder.patch("/me", { discoverable: false }).expect(200);

    expect(await searchIds({ idCode: "BR-21" })).toEqual([]);
    expect(await searchIds({ idCode: "br-21-001" })).toEqual([sire.id]);
  });

  it("does not find the exact code across a block", async () => {
    await blockUser(breeder, buyer);

    expect(await searchIds({ idCode: "BR-21-001" })).toEqual([]);
  });

  it("narrows a repeated code by handle", async () => {
    await createMale(await server.createUser(), { idCode: "BR-21-001" });

    expect(await searchIds({ idCode: "BR-21-001", handle: "Breeder" })).toEqual([sire.id]);
  });
});
