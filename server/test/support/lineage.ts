import { randomUUID } from "node:crypto";
import { geckos } from "../../src/db/schema/geckos.ts";
import { runTransaction } from "../../src/db/transaction.ts";
import { setParents } from "../../src/modules/lineage/set-parents.ts";
import { createViewer } from "../../src/modules/visibility/viewer.ts";
import { createGecko } from "./geckos.ts";

export function createMale(user, fields = {}) {
  return createGecko(user, { name: "Basalt", sex: "male", visibility: "public", ...fields });
}

export function createFemale(user, fields = {}) {
  return createGecko(user, { name: "Ember", sex: "female", visibility: "public", ...fields });
}

export async function createExternalAncestor(user, fields = {}) {
  const ancestor = { id: randomUUID(), name: "Atlas", sex: "male", ...fields };
  return (await user.post("/external-ancestors", ancestor).expect(201)).body;
}

export async function getLineage(user, geckoId) {
  return (await user.get(`/geckos/${geckoId}/lineage`).expect(200)).body;
}

/** Resolves to the node in `slot`, or undefined for an unknown ancestor. The sire is slot 2. */
export async function getNode(user, geckoId, slot) {
  return (await getLineage(user, geckoId)).nodes.find((node) => node.slot === slot);
}

export async function getRequests(user) {
  return (await user.get("/requests").expect(200)).body;
}

export async function verifyLinkRequests(user) {
  for (const { id } of (await getRequests(user)).parentLinks) {
    await user.post(`/parent-links/${id}/verify`).expect(204);
  }
}

export async function checkPairing(user, male, female) {
  return (await user.get("/pairing", { maleId: male.id, femaleId: female.id }).expect(200)).body;
}

export async function createTransfer(sender, gecko, recipient) {
  const transfer = { id: randomUUID(), geckoId: gecko.id, handle: recipient.handle };
  return (await sender.post("/transfers", transfer).expect(201)).body;
}

export async function transferGecko(sender, gecko, recipient) {
  const { id } = await createTransfer(sender, gecko, recipient);
  await recipient.post(`/transfers/${id}/accept`).expect(200);
}

/**
 * Stores a large pedigree in one transaction. Each animal has `id`, `sex`, `sireId` and `damId`,
 * with any text as ids, and optional columns of `geckos`. Resolves to the stored ids by those ids.
 */
export async function insertPedigree(server, user, animals) {
  const now = server.clock.now();
  const ids = Object.fromEntries(animals.map(({ id }) => [id, randomUUID()]));
  const rows = animals.map(({ id, sireId, damId, ...columns }) => ({
    id: ids[id],
    ownerId: user.id,
    name: id,
    idCode: id,
    createdAt: now,
    updatedAt: now,
    ...columns,
  }));
  const assignments = animals.map(({ id, sireId, damId }) => ({
    geckoId: ids[id],
    sireId: ids[sireId],
    damId: ids[damId],
  }));
  await runTransaction(server.database, async (transaction) => {
    await transaction.insert(geckos).values(rows);
    const viewer = createViewer({ id: user.id, role: "keeper", status: "active" }, now);
    await setParents(server.context, transaction, viewer, assignments);
  });
  return ids;
}

/** A brother and sister in each generation, from `male-0` and `female-0` down. */
export function listSiblingLine(generationCount) {
  return Array.from({ length: generationCount }, (_, generation) =>
    ["male", "female"].map((sex) => ({
      id: `${sex}-${generation}`,
      sex,
      sireId: `male-${generation - 1}`,
      damId: `female-${generation - 1}`,
    })),
  ).flat();
}
