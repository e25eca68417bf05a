import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import { assignProposedValues, insertRows, splitIntoBatches } from "../../db/batches.ts";
import { geckos } from "../../db/schema/geckos.ts";
import type { UserRow } from "../../db/schema/users.ts";
import { weightEntries } from "../../db/schema/weights.ts";
import { insertExternalAncestors } from "../lineage/external-ancestors.ts";
import { assertEditKeepsLinksValid } from "../lineage/link-conflicts.ts";
import { listGeckoLinks } from "../lineage/link-queries.ts";
import { lockPedigree } from "../lineage/pedigree-queries.ts";
import type { PedigreeWrite } from "../lineage/pedigree-write.ts";
import { createLinks, setParents } from "../lineage/set-parents.ts";
import { refreshLatestWeights } from "../weights/queries.ts";
import { convertGramsToTenths } from "../weights/rules.ts";
import { EDITABLE_FIELDS, listEditedFields, type PlannedGecko } from "./planning/plan-geckos.ts";
import type { ImportPlan } from "./planning/plan-import.ts";
import { getVerifiedSlotKeys, listPlannedLinks, toAssignments } from "./planning/plan-parents.ts";

type ImportWrite = PedigreeWrite & { owner: UserRow; plan: ImportPlan };

/** One batch of writes. */
type SaveStep = () => Promise<unknown>;

function upsertGeckos({ transaction, viewer, owner }: ImportWrite, planned: PlannedGecko[]) {
  const sharedFields = {
    ownerId: owner.id,
    createdAt: viewer.now,
    updatedAt: viewer.now,
  };
  const rows = planned.map(({ id, fields }) => ({ ...fields, ...sharedFields, id }));
  const updates = assignProposedValues([...EDITABLE_FIELDS, "searchText", "listedAt", "updatedAt"]);
  return insertRows(transaction, geckos, rows, sql`on conflict (id) do update set ${updates}`);
}

async function upsertWeights({ transaction, plan }: ImportWrite, planned: PlannedGecko[]) {
  const rows = planned.flatMap(({ id: geckoId }) => {
    const weight = plan.weights.get(geckoId);
    if (!weight?.date) return [];
    const tenths = convertGramsToTenths(weight.grams);
    return { id: randomUUID(), geckoId, date: weight.date, tenths };
  });
  if (rows.length === 0) return;
  const onConflict = sql`on conflict (gecko_id, date) do update set tenths = excluded.tenths`;
  await insertRows(transaction, weightEntries, rows, onConflict);
  await refreshLatestWeights(
    transaction,
    rows.map(({ geckoId }) => geckoId),
  );
}

/** Both ends of each link are the owner's, so the collection lock keeps the plan's checks true. */
function linkNewGeckos(write: ImportWrite, planned: PlannedGecko[]) {
  const ownerId = write.owner.id;
  const links = listPlannedLinks(write.plan.parents, planned).map(({ geckoId, parent, role }) => ({
    child: { id: geckoId, ownerId },
    parent: { ...parent, ownerId },
    role,
  }));
  return createLinks(write, links);
}

/** Another keeper can verify a pending link between the plan and the pedigree lock. */
async function relinkSavedGeckos(write: ImportWrite, planned: PlannedGecko[]) {
  const { context, transaction, viewer, plan } = write;
  const geckoIds = planned.map(({ id }) => id);
  const verifiedSlotKeys = getVerifiedSlotKeys(await listGeckoLinks(transaction, geckoIds));
  const links = listPlannedLinks(plan.parents, planned).filter(
    ({ slotKey }) => !verifiedSlotKeys.has(slotKey),
  );
  await setParents(context, transaction, viewer, toAssignments(links));
  await assertEditKeepsLinksValid(context, transaction, viewer, geckoIds);
}

/** Nobody else sees these rows before the commit, so they need no pedigree lock. */
function listCreateSteps(write: ImportWrite): SaveStep[] {
  const { transaction, viewer, plan } = write;
  const batches = splitIntoBatches(plan.geckos.filter(({ existing }) => !existing));
  return [
    () => insertExternalAncestors(transaction, viewer, plan.parents.newAncestors),
    ...batches.map((batch) => () => upsertGeckos(write, batch)),
    ...batches.map((batch) => () => linkNewGeckos(write, batch)),
    ...batches.map((batch) => () => upsertWeights(write, batch)),
  ];
}

/** Takes the pedigree lock only for a change to the sex, hatch date or parents of a saved gecko. */
function listUpdateSteps(write: ImportWrite): SaveStep[] {
  const { transaction, owner, plan } = write;
  const savedGeckos = plan.geckos.filter(({ existing }) => existing);
  const editedGeckos = savedGeckos.filter((gecko) => listEditedFields(gecko).length > 0);
  const relinkedGeckos = savedGeckos.filter(
    (gecko) =>
      listEditedFields(gecko).some((field) => field === "sex" || field === "hatchDate") ||
      listPlannedLinks(plan.parents, [gecko]).length > 0,
  );
  const steps = [
    ...splitIntoBatches(editedGeckos).map((batch) => () => upsertGeckos(write, batch)),
    ...splitIntoBatches(savedGeckos).map((batch) => () => upsertWeights(write, batch)),
  ];
  if (relinkedGeckos.length === 0) return steps;
  return [
    () => lockPedigree(transaction, owner.id),
    ...steps,
    () => relinkSavedGeckos(write, relinkedGeckos),
  ];
}

/** The caller holds the collection lock under which `write.plan` was made. */
export async function savePlan(
  write: ImportWrite,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const steps = [...listCreateSteps(write), ...listUpdateSteps(write)];
  for (const [index, runStep] of steps.entries()) {
    await runStep();
    onProgress((index + 1) / steps.length);
  }
}
