import { randomUUID } from "node:crypto";
import { sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { Context } from "../../context.ts";
import { splitIntoBatches } from "../../db/batches.ts";
import type { Transaction } from "../../db/database.ts";
import { geckos } from "../../db/schema/geckos.ts";
import type { UserRow } from "../../db/schema/users.ts";
import { weightEntries } from "../../db/schema/weights.ts";
import { insertExternalAncestors } from "../lineage/external-ancestors.ts";
import { assertEditKeepsLinksValid } from "../lineage/link-conflicts.ts";
import { setParents } from "../lineage/set-parents.ts";
import { getListedGeoCell } from "../users/location.ts";
import { createViewer } from "../visibility/viewer.ts";
import { refreshLatestWeights } from "../weights/queries.ts";
import { convertGramsToTenths } from "../weights/rules.ts";
import { EDITABLE_FIELDS, listEditedFields, type PlannedGecko } from "./planning/plan-geckos.ts";
import type { ImportPlan } from "./planning/plan-import.ts";
import { toAssignments } from "./planning/plan-parents.ts";

/** The `set` of an upsert that takes `fields` from the proposed row. */
function takeProposedValues(fields: readonly string[]): Record<string, SQL> {
  return Object.fromEntries(
    fields.map((field) => [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`]),
  );
}

async function upsertGeckos(
  transaction: Transaction,
  owner: UserRow,
  planned: PlannedGecko[],
  now: Date,
) {
  const sharedFields = {
    ownerId: owner.id,
    geoCell: getListedGeoCell(owner),
    createdAt: now,
    updatedAt: now,
  };
  const set = takeProposedValues([...EDITABLE_FIELDS, "searchText", "listedAt", "updatedAt"]);
  for (const batch of splitIntoBatches(planned)) {
    await transaction
      .insert(geckos)
      .values(batch.map(({ id, fields }) => ({ ...fields, ...sharedFields, id })))
      .onConflictDoUpdate({ target: geckos.id, set });
  }
}

async function upsertWeights(transaction: Transaction, weights: ImportPlan["weights"]) {
  const rows = [...weights].flatMap(([geckoId, { grams, date }]) =>
    date ? { id: randomUUID(), geckoId, date, tenths: convertGramsToTenths(grams) } : [],
  );
  for (const batch of splitIntoBatches(rows)) {
    await transaction
      .insert(weightEntries)
      .values(batch)
      .onConflictDoUpdate({
        target: [weightEntries.geckoId, weightEntries.date],
        set: takeProposedValues(["tenths"]),
      });
  }
  await refreshLatestWeights(transaction, [...weights.keys()]);
}

/** The caller holds the pedigree and collection locks under which `plan` was made. */
export async function savePlan(
  context: Context,
  transaction: Transaction,
  owner: UserRow,
  plan: ImportPlan,
  now: Date,
): Promise<void> {
  const viewer = createViewer(owner, now);
  const createdGeckos = plan.geckos.filter(({ existing }) => !existing);
  const editedGeckos = plan.geckos.filter((gecko) => listEditedFields(gecko).length > 0);

  await upsertGeckos(transaction, owner, [...editedGeckos, ...createdGeckos], now);
  await insertExternalAncestors(transaction, viewer, plan.parents.newAncestors);
  await setParents(context, transaction, viewer, toAssignments(plan.parents.links));
  await assertEditKeepsLinksValid(
    context,
    transaction,
    viewer,
    editedGeckos.map(({ id }) => id),
  );
  await upsertWeights(transaction, plan.weights);
}
