import { randomUUID } from "node:crypto";
import type { Duration } from "date-fns";
import { eq } from "drizzle-orm";
import { geckos } from "../../src/db/schema/geckos.ts";
import { parentLinks } from "../../src/db/schema/lineage.ts";
import { runTransaction } from "../../src/db/transaction.ts";
import { deleteGecko, updateGecko } from "../../src/modules/geckos/service.ts";
import { createExternalAncestor } from "../../src/modules/lineage/external-ancestors.ts";
import { listLinks } from "../../src/modules/lineage/link-queries.ts";
import { decideLinks } from "../../src/modules/lineage/link-writes.ts";
import { runPedigreeWrite } from "../../src/modules/lineage/pedigree-write.ts";
import { setParents } from "../../src/modules/lineage/set-parents.ts";
import { closeTransfer, createTransfer } from "../../src/modules/transfers/service.ts";
import { EXTERNAL_ANCESTORS, FAMILY_MEMBERS, type FamilyMember } from "./family-members.ts";
import { insertSampleGeckos } from "./insert-geckos.ts";
import type { SampleContext } from "./sample-context.ts";

/** The links of these geckos to other keepers' geckos stay pending. */
const UNCONFIRMED_NAMES = ["Ember", "Pumpkin"];

type GetId = (name: string) => string;

function createIdGetter(): GetId {
  const idsByName = new Map<string, string>();
  return (name) => {
    const id = idsByName.get(name) ?? randomUUID();
    idsByName.set(name, id);
    return id;
  };
}

async function linkParents(
  sample: SampleContext,
  getId: GetId,
  members: FamilyMember[],
  age: Duration,
): Promise<void> {
  for (const handle of new Set(members.map((member) => member.handle))) {
    const { context, viewer } = sample.actAs(handle, age);
    const assignments = members
      .filter((member) => member.handle === handle)
      .map(({ name, sireName, damName }) => ({
        geckoId: getId(name),
        sireId: sireName && getId(sireName),
        damId: damName && getId(damName),
      }));
    await runTransaction(context.database, (transaction) =>
      setParents(context, transaction, viewer, assignments),
    );
  }
}

async function verifyPendingLinks(sample: SampleContext, age: Duration): Promise<void> {
  const links = await listLinks(sample.context.database, eq(parentLinks.state, "pending"));
  for (const { id, handle } of sample.keepers) {
    const ownLinks = links.filter(({ parent }) => parent.ownerId === id);
    if (ownLinks.length === 0) continue;
    const { context, viewer } = sample.actAs(handle, age);
    await runPedigreeWrite(context, viewer, (write) => decideLinks(write, ownLinks, "verified"));
  }
}

async function seedPrivateAndRemovedAncestors(sample: SampleContext, getId: GetId): Promise<void> {
  const { context, viewer } = sample.actAs("mossy", { days: 15 });
  const deleter = sample.actAs("isar_geckos", { days: 15 }).viewer;
  await deleteGecko(context, deleter, getId("Ruby"));
  await updateGecko(context, viewer, getId("Willow"), { visibility: "private" });
}

async function seedTransfers(sample: SampleContext, getId: GetId): Promise<void> {
  function offerGecko(name: string, senderHandle: string, handle: string, age: Duration) {
    const { context, viewer } = sample.actAs(senderHandle, age);
    return createTransfer(context, viewer, { id: randomUUID(), geckoId: getId(name), handle });
  }

  await sample.context.database
    .update(geckos)
    .set({ createdAt: sample.getPastDate({ months: 5 }) })
    .where(eq(geckos.id, getId("Biscuit")));
  const sale = await offerGecko("Biscuit", "fernhouse", "tom_k", { days: 10 });
  const buyer = sample.actAs("tom_k", { days: 9 });
  await closeTransfer(buyer.context, buyer, sale.id, "accepted");

  await offerGecko("Pebble", "fernhouse", "tom_k", { hours: 20 });
  await offerGecko("Iris", "jana_terra", "fernhouse", { hours: 3 });
}

/** One line-bred family of seven generations, with every kind of ancestor and link. */
export async function seedFamilies(sample: SampleContext): Promise<void> {
  const getId = createIdGetter();
  await insertSampleGeckos(
    sample,
    FAMILY_MEMBERS.map((member) => ({ ...member, id: getId(member.name) })),
  );
  for (const { handle, ...ancestor } of EXTERNAL_ANCESTORS) {
    const { context, viewer } = sample.actAs(handle, { days: 30 });
    await createExternalAncestor(context, viewer, { ...ancestor, id: getId(ancestor.name) });
  }

  const isUnconfirmed = ({ name }: FamilyMember) => UNCONFIRMED_NAMES.includes(name);
  const confirmedMembers = FAMILY_MEMBERS.filter((member) => !isUnconfirmed(member));
  await linkParents(sample, getId, confirmedMembers, { days: 24 });
  await verifyPendingLinks(sample, { days: 23 });
  await linkParents(sample, getId, FAMILY_MEMBERS.filter(isUnconfirmed), { hours: 5 });
  await seedPrivateAndRemovedAncestors(sample, getId);
  await seedTransfers(sample, getId);
}
