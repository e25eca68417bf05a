import { beforeEach, describe, expect, it } from "vitest";
import { createGecko } from "../support/geckos.ts";
import {
  checkPairing,
  createFemale,
  createMale,
  getLineage,
  getNode,
  insertPedigree,
  listSiblingLine,
  verifyLinkRequests,
} from "../support/lineage.ts";
import { startTestServer } from "../support/test-server.ts";
import { blockUser } from "../support/users.ts";

const server = await startTestServer();
let keeper, stranger;

beforeEach(async () => {
  keeper = await server.createUser();
  stranger = await server.createUser();
});

/** Half siblings by `sire`, whose own sire is known, and their child. */
async function createHalfSiblingMating(sireOwner, sireFields = {}) {
  const grandsire = await createMale(sireOwner, { name: "Titan" });
  const sire = await createMale(sireOwner, { name: "Atlas", sireId: grandsire.id, ...sireFields });
  const male = await createMale(keeper, { sireId: sire.id, status: "forBreeding" });
  const female = await createFemale(keeper, { sireId: sire.id, status: "forBreeding" });
  await verifyLinkRequests(sireOwner);
  const child = await createMale(keeper, { name: "Fig", sireId: male.id, damId: female.id });
  return { grandsire, sire, male, female, child };
}

const summarizeNodes = ({ nodes }) =>
  nodes.map(({ slot, relative, occurrenceCount }) => [
    slot,
    relative.name ?? relative.kind,
    occurrenceCount,
  ]);

describe("the lineage tree", () => {
  it("expands and marks both occurrences of a shared father", async () => {
    const { child } = await createHalfSiblingMating(keeper);

    const lineage = await getLineage(keeper, child.id);

    expect(summarizeNodes(lineage)).toEqual([
      [1, "Fig", 1],
      [2, "Basalt", 1],
      [3, "Ember", 1],
      [4, "Atlas", 2],
      [6, "Atlas", 2],
      [8, "Titan", 2],
      [12, "Titan", 2],
    ]);
    expect(lineage).toMatchObject({ coefficient: 0.125, rating: "caution", knownSlotCount: 6 });
  });

  it("stops at five generations", async () => {
    const ids = await insertPedigree(server, keeper, listSiblingLine(8));

    const lineage = await getLineage(keeper, ids["male-7"]);

    expect(lineage.nodes).toHaveLength(63);
    expect(lineage).toMatchObject({
      knownSlotCount: 62,
      isIncomplete: false,
      coefficient: 0.59375,
    });
  });

  it("takes one statement after the session check", async () => {
    const ids = await insertPedigree(server, keeper, listSiblingLine(8));

    const statementCount = await server.countStatements(() => getLineage(keeper, ids["male-7"]));

    expect(statementCount).toBe(2);
  });

  it("is not found for another keeper's private gecko", async () => {
    const { id } = await createGecko(keeper);

    await stranger.get(`/geckos/${id}/lineage`).expect(404);
    await stranger.get(`/geckos/${id}/offspring`).expect(404);
    await stranger.get(`/geckos/${id}/ownership`).expect(404);
    await stranger.get(`/geckos/${id}/suggestions`).expect(404);
  });
});

describe("a private ancestor", () => {
  it("still counts, but is not expanded or marked as repeated for others", async () => {
    const { child } = await createHalfSiblingMating(keeper, { visibility: "private" });

    const lineage = await getLineage(stranger, child.id);

    expect(summarizeNodes(lineage).slice(3)).toEqual([
      [4, "private", 1],
      [6, "private", 1],
    ]);
    expect(lineage.coefficient).toBe(0.125);
    expect((await getNode(keeper, child.id, 4)).relative.name).toBe("Atlas");
  });

  it("does not hide that the coefficient counts a pending link above it", async () => {
    const grandsire = await createMale(await server.createUser());
    const sire = await createMale(keeper, { sireId: grandsire.id, visibility: "private" });
    const child = await createMale(keeper, { sireId: sire.id });

    expect((await getLineage(stranger, child.id)).hasPendingLinks).toBe(true);
  });

  it("has no id, name, code, date or photo in any response to another keeper", async () => {
    const photoKey = await keeper.uploadPhoto();
    const { sire, grandsire, male, female, child } = await createHalfSiblingMating(keeper, {
      visibility: "private",
      idCode: "SECRET-1",
      hatchDate: "2019-02-03",
      photoKeys: [photoKey],
    });

    const responses = await Promise.all(
      [
        stranger.get(`/geckos/${male.id}`),
        stranger.get(`/geckos/${child.id}/lineage`),
        stranger.get(`/geckos/${grandsire.id}/offspring`),
        stranger.get(`/geckos/${male.id}/offspring`),
        stranger.get("/pairing", { maleId: male.id, femaleId: female.id }),
        stranger.get(`/geckos/${male.id}/suggestions`),
        stranger.get("/parent-candidates", { idCode: "SECRET-1" }),
        stranger.get("/discover/geckos", { query: "atlas" }),
      ].map((request) => request.expect(200)),
    );

    const text = responses.map((response) => response.text).join();
    const secrets = [sire.id, "Atlas", "SECRET-1", "2019-02-03", photoKey];
    expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
  });

  it("does not name the keeper who confirmed it", async () => {
    const { sire, male } = await createHalfSiblingMating(stranger);

    await stranger.patch(`/geckos/${sire.id}`, { visibility: "private" }).expect(200);

    expect(await getNode(keeper, male.id, 2)).toMatchObject({
      relative: { kind: "private" },
      link: { state: "verified", confirmedByHandle: null },
    });
  });

  it("is what a blocked keeper's gecko becomes, with the link kept", async () => {
    const { child } = await createHalfSiblingMating(stranger);

    await blockUser(stranger, keeper);

    const lineage = await getLineage(keeper, child.id);
    expect(lineage.nodes[3].relative).toEqual({ kind: "private" });
    expect(lineage.coefficient).toBe(0.125);
  });

  it("merges with an ancestor that one side reaches only through it", async () => {
    const founder = await createMale(keeper, { name: "Titan" });
    const hiddenSire = await createMale(keeper, { sireId: founder.id, visibility: "private" });
    const male = await createMale(keeper, { sireId: hiddenSire.id });
    const female = await createFemale(keeper, { sireId: founder.id });

    const check = await checkPairing(stranger, male, female);

    expect(check.sharedAncestorIds).toEqual([]);
    expect(check.sharedAncestors).toMatchObject([
      { relative: { kind: "private" }, contribution: 0.0625, maleGeneration: null },
    ]);
    expect((await checkPairing(keeper, male, female)).sharedAncestorIds).toEqual([founder.id]);
  });
});

describe("a removed ancestor", () => {
  it("keeps the tree whole and the coefficient unchanged", async () => {
    const { sire, child } = await createHalfSiblingMating(stranger);

    await stranger.delete(`/geckos/${sire.id}`).expect(204);

    const lineage = await getLineage(keeper, child.id);
    expect(summarizeNodes(lineage).slice(3, 6)).toEqual([
      [4, "removed", 2],
      [6, "removed", 2],
      [8, "Titan", 2],
    ]);
    expect(lineage.coefficient).toBe(0.125);
  });

  it("does not reveal the ancestors that it hid while it was private", async () => {
    const { sire, child } = await createHalfSiblingMating(keeper, { visibility: "private" });

    await keeper.delete(`/geckos/${sire.id}`).expect(204);

    expect(await getNode(stranger, child.id, 8)).toBeUndefined();
  });

  it("is what a deleted account's gecko becomes, before and after the erasure", async () => {
    const { child } = await createHalfSiblingMating(stranger);

    await stranger.delete(`/me?handle=${stranger.handle}`).expect(204);
    const beforeErasure = await getLineage(keeper, child.id);
    server.clock.advance({ days: 30 });
    await server.runJobs();

    expect(await getLineage(keeper, child.id)).toEqual(beforeErasure);
    expect(beforeErasure).toMatchObject({ coefficient: 0.125, knownSlotCount: 6 });
    expect(beforeErasure.nodes[3].relative).toEqual({ kind: "removed" });
  });

  it("is not left by a gecko without offspring, whose parent is then free to edit", async () => {
    const sire = await createMale(keeper);
    const child = await createGecko(keeper, { sireId: sire.id });

    await keeper.delete(`/geckos/${child.id}`).expect(204);

    await keeper.patch(`/geckos/${sire.id}`, { sex: "female" }).expect(200);
  });
});
