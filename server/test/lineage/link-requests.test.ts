import { beforeEach, describe, expect, it } from "vitest";
import { createGecko } from "../support/geckos.ts";
import {
  createFemale,
  createMale,
  getNode,
  getRequests,
  transferGecko,
  verifyLinkRequests,
} from "../support/lineage.ts";
import { listActivityKinds, reportAsNewUsers } from "../support/safety.ts";
import { startTestServer } from "../support/test-server.ts";
import { blockUser } from "../support/users.ts";

const server = await startTestServer();
let breeder, buyer, sire, child, linkId;

beforeEach(async () => {
  breeder = await server.createUser({ handle: "breeder" });
  buyer = await server.createUser({ handle: "buyer" });
  sire = await createMale(breeder, { hatchDate: "2021-01-01" });
  child = await createGecko(buyer, { name: "Pumpkin", hatchDate: "2024-05-03", sireId: sire.id });
  linkId = (await getNode(buyer, child.id, 2)).link.id;
});

const getSireLink = async () => (await getNode(buyer, child.id, 2))?.link;
const listOffspring = async (user) => (await user.get(`/geckos/${sire.id}/offspring`)).body.items;

describe("a link request", () => {
  it("shows the parent's owner four facts about a private child", async () => {
    const [request] = (await getRequests(breeder)).parentLinks;

    expect(request).toMatchObject({ id: linkId, role: "sire", requester: { handle: "buyer" } });
    expect(request.child).toEqual({
      name: "Pumpkin",
      sex: "unsexed",
      hatchDate: "2024-05-03",
      coverPhoto: null,
    });
  });

  it("names who confirmed it", async () => {
    await verifyLinkRequests(breeder);

    expect(await getSireLink()).toMatchObject({ state: "verified", confirmedByHandle: "breeder" });
  });

  it("leaves the pending requests once verified", async () => {
    await verifyLinkRequests(breeder);

    expect((await getRequests(breeder)).parentLinks).toEqual([]);
  });

  it.each([
    ["verify", "linkVerified"],
    ["reject", "linkRejected"],
  ])("tells the requester live after %s", async (decision, expectedKind) => {
    const socket = await buyer.connectSocket();

    await breeder.post(`/parent-links/${linkId}/${decision}`).expect(204);

    await socket.waitForEvents("lineage:changed");
    expect(await listActivityKinds(buyer)).toEqual([expectedKind]);
  });

  it("gives a verified bloodline only once both links are verified", async () => {
    const dam = await createFemale(buyer);
    const { body } = await buyer.patch(`/geckos/${child.id}`, { damId: dam.id });

    await verifyLinkRequests(breeder);

    expect(body.hasVerifiedBloodline).toBe(false);
    expect((await buyer.get(`/geckos/${child.id}`)).body.hasVerifiedBloodline).toBe(true);
  });

  it.each([
    ["verified by the requester", () => buyer.post(`/parent-links/${linkId}/verify`)],
    ["cancelled by the parent's owner", () => breeder.delete(`/parent-links/${linkId}`)],
  ])("cannot be %s", async (_name, sendRequest) => {
    await sendRequest().expect(404);

    expect((await getSireLink()).state).toBe("pending");
  });

  it("leaves the tree when rejected", async () => {
    await breeder.post(`/parent-links/${linkId}/reject`).expect(204);

    expect(await getSireLink()).toBeUndefined();
  });

  it("cannot be verified after a rejection", async () => {
    await breeder.post(`/parent-links/${linkId}/reject`).expect(204);

    const { body } = await breeder.post(`/parent-links/${linkId}/verify`);

    expect(body.code).toBe("parent_link_decided");
  });

  it("can be made again after a rejection", async () => {
    await breeder.post(`/parent-links/${linkId}/reject`).expect(204);

    await buyer.patch(`/geckos/${child.id}`, { sireId: sire.id }).expect(200);

    expect((await getSireLink()).state).toBe("pending");
  });

  it("disappears for the parent's owner when cancelled", async () => {
    await buyer.delete(`/parent-links/${linkId}`).expect(204);

    expect((await getRequests(breeder)).parentLinks).toEqual([]);
    expect(await listActivityKinds(breeder)).toEqual([]);
  });

  it("stays verified when the same parent is saved again", async () => {
    await verifyLinkRequests(breeder);

    await buyer.patch(`/geckos/${child.id}`, { sireId: sire.id }).expect(200);

    expect(await getSireLink()).toMatchObject({ id: linkId, state: "verified" });
  });

  it("tells the requester when its verification is withdrawn", async () => {
    await verifyLinkRequests(breeder);

    await breeder.post(`/parent-links/${linkId}/reject`).expect(204);

    expect(await listActivityKinds(buyer)).toEqual(["linkWithdrawn", "linkVerified"]);
  });

  it.each([
    ["the parent's owner", () => blockUser(breeder, buyer)],
    ["the requester", () => blockUser(buyer, breeder)],
  ])("is cancelled by a block from %s", async (_name, createBlock) => {
    await createBlock();

    expect(await getSireLink()).toBeUndefined();
  });

  it("is not listed while its requester is hidden", async () => {
    await reportAsNewUsers(server, 3, "user", buyer.id);

    expect((await getRequests(breeder)).parentLinks).toEqual([]);
  });

  it("does not name a blocked former owner who confirmed it", async () => {
    await verifyLinkRequests(breeder);
    await transferGecko(breeder, sire, await server.createUser());

    await blockUser(buyer, breeder);

    expect(await getSireLink()).toMatchObject({ state: "verified", confirmedByHandle: null });
  });
});

describe("an edit that contradicts a link", () => {
  it("is accepted and rejects a pending link", async () => {
    await breeder.patch(`/geckos/${sire.id}`, { sex: "female" }).expect(200);

    expect(await getSireLink()).toBeUndefined();
    expect(await listActivityKinds(buyer)).toEqual(["linkRejected"]);
  });

  it("is refused for the child, naming the verified link", async () => {
    await verifyLinkRequests(breeder);

    const { body } = await buyer
      .patch(`/geckos/${child.id}`, { hatchDate: "2020-01-01" })
      .expect(422);

    expect(body.errors[0]).toMatchObject({ field: "hatchDate", code: "parent_link_conflict" });
    expect(body.values).toEqual({ linkId, relation: "sire", kind: "gecko", name: "Basalt" });
  });

  it("is refused for the parent without naming a private child", async () => {
    await verifyLinkRequests(breeder);

    const { body } = await breeder.patch(`/geckos/${sire.id}`, { sex: "female" }).expect(422);

    expect(body.values).toEqual({ linkId, relation: "offspring", kind: "private", name: "" });
  });

  it("is accepted after the verification is withdrawn", async () => {
    await verifyLinkRequests(breeder);
    await breeder.post(`/parent-links/${linkId}/reject`).expect(204);

    const response = await breeder.patch(`/geckos/${sire.id}`, { sex: "female" });

    expect(response.status).toBe(200);
  });
});

describe("offspring", () => {
  it("stay off the public list until the link is verified", async () => {
    const stranger = await server.createUser();
    const dam = await createFemale(buyer);
    await buyer.patch(`/geckos/${child.id}`, { visibility: "public", damId: dam.id });
    const whilePending = await listOffspring(stranger);

    await verifyLinkRequests(breeder);

    expect(whilePending).toEqual([]);
    expect(await listOffspring(stranger)).toMatchObject([
      { child: { id: child.id, owner: { handle: "buyer" } }, mate: { id: dam.id } },
    ]);
  });

  it("that are private give the parent's owner only the link", async () => {
    await buyer.patch(`/geckos/${child.id}`, { damId: (await createFemale(buyer)).id });
    await verifyLinkRequests(breeder);

    const [{ link, ...relatives }] = await listOffspring(breeder);

    expect(link.id).toBe(linkId);
    expect(relatives).toEqual({
      child: { kind: "private" },
      mate: { kind: "private" },
      isMatePending: false,
    });
    expect(await listOffspring(await server.createUser())).toEqual([]);
  });

  it.each([
    ["public", true],
    ["private", false],
  ])("that are %s flag a pending link to the mate as %s", async (visibility, isMatePending) => {
    const dam = await createFemale(await server.createUser());
    await buyer.patch(`/geckos/${child.id}`, { visibility, damId: dam.id }).expect(200);

    expect(await listOffspring(breeder)).toMatchObject([{ isMatePending }]);
  });

  it("do not flag the mate for their own pending link", async () => {
    const dam = await createFemale(buyer);
    await buyer.patch(`/geckos/${child.id}`, { visibility: "public", damId: dam.id }).expect(200);

    expect(await listOffspring(breeder)).toMatchObject([{ isMatePending: false }]);
  });

  it("are paginated", async () => {
    await createGecko(breeder, { name: "Pebble", sireId: sire.id });
    const path = `/geckos/${sire.id}/offspring`;

    const first = (await breeder.get(path, { limit: 1 })).body;
    const second = (await breeder.get(path, { limit: 1, cursor: first.nextCursor })).body;

    expect(first.items).toMatchObject([{ child: { name: "Pebble" }, mate: null }]);
    expect(second).toMatchObject({ items: [{ link: { id: linkId } }], nextCursor: null });
  });
});
