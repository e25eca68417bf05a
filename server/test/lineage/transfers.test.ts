import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it } from "vitest";
import { createMale, createTransfer, getRequests } from "../support/lineage.ts";
import { reportAsNewUsers } from "../support/safety.ts";
import { startTestServer } from "../support/test-server.ts";
import { blockUser } from "../support/users.ts";

const server = await startTestServer();
let seller, buyer, gecko;

beforeEach(async () => {
  seller = await server.createUser({ handle: "seller" });
  buyer = await server.createUser({ handle: "buyer" });
  gecko = await createMale(seller, { idCode: "A-001", notes: "Shy", visibility: "private" });
});

const postTransfer = (user, fields) =>
  user.post("/transfers", { id: randomUUID(), geckoId: gecko.id, handle: "buyer", ...fields });
const getOwnership = async (user) => (await user.get(`/geckos/${gecko.id}/ownership`)).body;

describe("offering a gecko", () => {
  it("shows the recipient four facts and nothing else of a private gecko", async () => {
    await postTransfer(seller, { handle: "BUYER" }).expect(201);

    const [request] = (await getRequests(buyer)).transfers;

    expect(request.gecko).toEqual({
      name: "Basalt",
      sex: "male",
      hatchDate: null,
      coverPhoto: null,
    });
    await buyer.get(`/geckos/${gecko.id}`).expect(404);
  });

  it("returns the same transfer for a replay", async () => {
    const { id } = await createTransfer(seller, gecko, buyer);

    const { body } = await postTransfer(seller, { id }).expect(201);

    expect(body).toEqual({ id, geckoId: gecko.id, state: "pending" });
  });

  it("refuses a second pending transfer", async () => {
    await createTransfer(seller, gecko, buyer);

    const { body } = await postTransfer(seller).expect(409);

    expect(body.code).toBe("transfer_pending");
  });

  it.each([
    ["nobody", "transfer_recipient_not_found"],
    ["seller", "transfer_to_self"],
  ])("refuses the handle %s with %s", async (handle, code) => {
    const { body } = await postTransfer(seller, { handle });

    expect(body.errors).toMatchObject([{ field: "handle", code }]);
  });

  it("does not find a recipient across a block", async () => {
    await blockUser(buyer, seller);

    const { body } = await postTransfer(seller);

    expect(body.code).toBe("transfer_recipient_not_found");
  });

  it("is not listed while its sender is hidden", async () => {
    await createTransfer(seller, gecko, buyer);

    await reportAsNewUsers(server, 3, "user", seller.id);

    expect((await getRequests(buyer)).transfers).toEqual([]);
  });

  it("is only for the owner", async () => {
    await postTransfer(buyer, { handle: "seller" }).expect(404);
  });

  it("shows as pending only to the owner", async () => {
    await seller.patch(`/geckos/${gecko.id}`, { visibility: "public" });

    await createTransfer(seller, gecko, buyer);

    expect((await getOwnership(seller)).pendingTransfer.recipient.handle).toBe("buyer");
    expect((await getOwnership(buyer)).pendingTransfer).toBeNull();
  });
});

describe("ending a transfer without a move", () => {
  it.each([
    ["the sender cancels", (id) => seller.post(`/transfers/${id}/cancel`)],
    ["the recipient declines", (id) => buyer.post(`/transfers/${id}/decline`)],
    ["the recipient blocks the sender", () => blockUser(buyer, seller)],
    ["the sender blocks the recipient", () => blockUser(seller, buyer)],
    ["the gecko is deleted", () => seller.delete(`/geckos/${gecko.id}`)],
  ])("refuses acceptance after %s", async (_name, endTransfer) => {
    const { id } = await createTransfer(seller, gecko, buyer);

    await endTransfer(id);

    expect((await buyer.post(`/transfers/${id}/accept`)).body.code).toBe("transfer_closed");
    expect((await getRequests(buyer)).transfers).toEqual([]);
  });

  it("does not let the sender accept", async () => {
    const { id } = await createTransfer(seller, gecko, buyer);

    await seller.post(`/transfers/${id}/accept`).expect(404);
  });
});
