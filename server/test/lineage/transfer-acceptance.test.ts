import { beforeEach, describe, expect, it } from "vitest";
import { AMSTERDAM, BERLIN } from "../support/discover.ts";
import { createGecko, createWeight } from "../support/geckos.ts";
import {
  createFemale,
  createMale,
  createTransfer,
  getNode,
  getRequests,
  transferGecko,
} from "../support/lineage.ts";
import { lockTable, waitUntilBlockedOrSettled } from "../support/locks.ts";
import { createPost } from "../support/posts.ts";
import { listActivityKinds } from "../support/safety.ts";
import { startTestServer } from "../support/test-server.ts";
import { blockUser } from "../support/users.ts";

const server = await startTestServer();
let seller, buyer, gecko;

beforeEach(async () => {
  seller = await server.createUser({ handle: "seller" });
  buyer = await server.createUser({ handle: "buyer" });
  gecko = await createMale(seller, { idCode: "A-001", notes: "Shy", visibility: "private" });
});

const getGecko = async (user) => (await user.get(`/geckos/${gecko.id}`).expect(200)).body;
const getOwnership = async (user) => (await user.get(`/geckos/${gecko.id}/ownership`)).body;

describe("accepting a transfer", () => {
  it("succeeds for two transfers in opposite directions at once", async () => {
    const sale = await createTransfer(seller, gecko, buyer);
    const trade = await createTransfer(buyer, await createMale(buyer), seller);

    const responses = await Promise.all([
      buyer.post(`/transfers/${sale.id}/accept`),
      seller.post(`/transfers/${trade.id}/accept`),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  });

  it("excludes a cancellation that is sent at the same time", async () => {
    const { id } = await createTransfer(seller, gecko, buyer);

    const responses = await Promise.all([
      buyer.post(`/transfers/${id}/accept`),
      seller.post(`/transfers/${id}/cancel`),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it("moves the gecko with its notes and weights, and makes it active", async () => {
    await seller.patch(`/geckos/${gecko.id}`, { status: "sold" });
    await createWeight(seller, gecko.id, { grams: 31.5 });

    await transferGecko(seller, gecko, buyer);

    expect(await getGecko(buyer)).toMatchObject({
      ownerId: buyer.id,
      status: "active",
      idCode: "A-001",
      notes: "Shy",
      weights: [{ grams: 31.5 }],
    });
  });

  it("ends the sender's access to a private gecko", async () => {
    await transferGecko(seller, gecko, buyer);

    expect((await seller.get(`/geckos/${gecko.id}`)).status).toBe(404);
  });

  describe("of a gecko that was listed for breeding", () => {
    async function listSuggestedMates() {
      const keeper = await server.createUser({ geoCell: AMSTERDAM });
      const { id } = await createFemale(keeper);
      return (await keeper.get(`/geckos/${id}/suggestions`).expect(200)).body.items;
    }

    beforeEach(async () => {
      await seller.patch("/me", { geoCell: AMSTERDAM }).expect(200);
      await buyer.patch("/me", { geoCell: BERLIN }).expect(200);
      await seller.patch(`/geckos/${gecko.id}`, { visibility: "public", status: "forBreeding" });
    });

    it("ends the listing", async () => {
      await transferGecko(seller, gecko, buyer);

      expect(await listSuggestedMates()).toEqual([]);
    });

    it("gives it the new owner's location", async () => {
      await transferGecko(seller, gecko, buyer);

      await buyer.patch(`/geckos/${gecko.id}`, { status: "forBreeding" }).expect(200);

      expect(await listSuggestedMates()).toMatchObject([{ distanceKm: 580 }]);
    });
  });

  it("tells the sender", async () => {
    await transferGecko(seller, gecko, buyer);

    expect(await listActivityKinds(seller)).toEqual(["transferAccepted"]);
  });

  it("records the ownership history once, even when accepted twice", async () => {
    const { id } = await createTransfer(seller, gecko, buyer);

    await Promise.all([1, 2].map(() => buyer.post(`/transfers/${id}/accept`).expect(200)));

    const { periods } = await getOwnership(buyer);
    expect(periods.map(({ owner }) => owner.handle)).toEqual(["seller", "buyer"]);
  });

  it("hides a blocked former owner in the history", async () => {
    await transferGecko(seller, gecko, buyer);

    await blockUser(buyer, seller);

    expect((await getOwnership(buyer)).periods[0].owner).toBeNull();
  });

  it("gives a clashing ID code the proposed free one", async () => {
    await createGecko(buyer, { idCode: "a-001" });
    const { id } = await createTransfer(seller, gecko, buyer);
    const [request] = (await getRequests(buyer)).transfers;

    await buyer.post(`/transfers/${id}/accept`).expect(200);

    expect(request.proposedIdCode).toBe("A-002");
    expect((await getGecko(buyer)).idCode).toBe("A-002");
  });

  it("moves the gecko's photos, and copies one that the sender still shows", async () => {
    const [ownKey, sharedKey] = [await seller.uploadPhoto(), await seller.uploadPhoto()];
    await seller.patch(`/geckos/${gecko.id}`, { photoKeys: [ownKey, sharedKey] }).expect(200);
    await seller.patch("/me", { avatarKey: sharedKey }).expect(200);

    await transferGecko(seller, gecko, buyer);

    const { photoKeys, photos } = await getGecko(buyer);
    expect(photoKeys[0]).toBe(ownKey);
    expect(photoKeys[1]).not.toBe(sharedKey);
    await server.getPublicUrl(photos[1].urls.small).expect(200);
    await createGecko(buyer, { photoKeys });
  });

  it("copies a photo that the sender is attaching to a post at the same time", async () => {
    const photoKeys = [await seller.uploadPhoto()];
    await seller.patch(`/geckos/${gecko.id}`, { photoKeys }).expect(200);
    const { id } = await createTransfer(seller, gecko, buyer);
    const unlockTable = await lockTable(server, "post_hashtags");
    const pendingPost = createPost(seller, { photoKeys, text: "#sold" });
    await waitUntilBlockedOrSettled(server, pendingPost);

    const pendingAcceptance = Promise.resolve(buyer.post(`/transfers/${id}/accept`).expect(200));
    await waitUntilBlockedOrSettled(server, pendingAcceptance, 2);
    await unlockTable();
    await Promise.all([pendingPost, pendingAcceptance]);

    expect((await getGecko(buyer)).photoKeys).not.toEqual(photoKeys);
  });

  it("keeps the verification of the gecko's own parents", async () => {
    await seller.patch(`/geckos/${gecko.id}`, { sireId: (await createMale(seller)).id });

    await transferGecko(seller, gecko, buyer);

    expect((await getNode(buyer, gecko.id, 2)).link).toMatchObject({
      state: "verified",
      isRecordedByOwner: true,
    });
  });

  it("passes a pending request about the gecko to its new owner", async () => {
    await seller.patch(`/geckos/${gecko.id}`, { visibility: "public" });
    await createGecko(await server.createUser(), { sireId: gecko.id });

    await transferGecko(seller, gecko, buyer);

    expect((await getRequests(seller)).parentLinks).toEqual([]);
    expect((await getRequests(buyer)).parentLinks).toHaveLength(1);
  });

  it("verifies a pending link once one keeper holds both geckos", async () => {
    await seller.patch(`/geckos/${gecko.id}`, { sireId: (await createMale(buyer)).id });

    await transferGecko(seller, gecko, buyer);

    expect((await getNode(buyer, gecko.id, 2)).link.state).toBe("verified");
  });

  it("cancels a pending link to a keeper whom the new owner blocks", async () => {
    const breeder = await server.createUser();
    await seller.patch(`/geckos/${gecko.id}`, { sireId: (await createMale(breeder)).id });
    await blockUser(buyer, breeder);

    await transferGecko(seller, gecko, buyer);

    expect(await getNode(buyer, gecko.id, 2)).toBeUndefined();
  });
});
