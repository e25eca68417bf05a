import { and, eq, ne } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import {
  weightEntries,
  weightEntryTombstones,
  type WeightEntryRow,
} from "../../db/schema/weights.ts";
import { runTransaction } from "../../db/transaction.ts";
import { ApiError, createIdConflictError, createNotFoundError } from "../../http/api-error.ts";
import { lockOwnGecko } from "../geckos/queries.ts";
import { assertNotInFuture } from "../geckos/rules.ts";
import { emitGeckoChanged } from "../geckos/service.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { deleteWeightEntryRow, refreshLatestWeights, toWeightEntry } from "./queries.ts";
import { convertGramsToTenths, convertTenthsToGrams } from "./rules.ts";
import type { NewWeightEntry, WeightEntry, WeightEntryChanges } from "./schemas.ts";

type EntryKey = { geckoId: string; entryId: string };

/** Runs `write` while the gecko's row is locked, which serializes all writes to its entries. */
function writeWeights<Result>(
  context: Context,
  viewer: Viewer,
  geckoId: string,
  write: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context.database, async (transaction) => {
    await lockOwnGecko(transaction, viewer.viewerId, geckoId);
    return write(transaction);
  });
}

/** Updates the gecko's latest weights and tells the owner's devices. A replay skips this. */
async function publishWeights(
  context: Context,
  transaction: Transaction,
  viewer: Viewer,
  geckoId: string,
): Promise<void> {
  await refreshLatestWeights(transaction, [geckoId]);
  transaction.afterCommit(() => emitGeckoChanged(context, viewer.viewerId, geckoId));
}

async function findEntry(transaction: Transaction, { geckoId, entryId }: EntryKey) {
  const [entry] = await transaction
    .select()
    .from(weightEntries)
    .where(and(eq(weightEntries.id, entryId), eq(weightEntries.geckoId, geckoId)));
  return entry;
}

/** Frees the date of `entry` when `replaceExisting` is true, and otherwise refuses a taken date. */
async function reserveDate(
  transaction: Transaction,
  { id, geckoId, date }: WeightEntryRow,
  replaceExisting = false,
): Promise<void> {
  const [holder] = await transaction
    .select()
    .from(weightEntries)
    .where(
      and(
        eq(weightEntries.geckoId, geckoId),
        eq(weightEntries.date, date),
        ne(weightEntries.id, id),
      ),
    );
  if (!holder) return;
  if (replaceExisting) return deleteWeightEntryRow(transaction, holder);
  throw new ApiError("weight_date_taken", `Gecko ${geckoId} already has an entry on ${date}`, {
    field: "date",
    values: { grams: convertTenthsToGrams(holder.tenths) },
  });
}

export function createWeightEntry(
  context: Context,
  viewer: Viewer,
  geckoId: string,
  input: NewWeightEntry,
): Promise<WeightEntry> {
  const { id, date, grams, note } = input;
  const entry = { id, geckoId, date, tenths: convertGramsToTenths(grams), note: note ?? "" };
  return writeWeights(context, viewer, geckoId, async (transaction) => {
    const original = await findEntry(transaction, { geckoId, entryId: id });
    if (original) return toWeightEntry(original, true);
    const [tombstone] = await transaction
      .select()
      .from(weightEntryTombstones)
      .where(eq(weightEntryTombstones.id, id));
    if (tombstone?.geckoId === geckoId) return toWeightEntry(entry, true);
    if (tombstone) throw createIdConflictError("Weight entry", id);

    assertNotInFuture(date, "date", viewer.now);
    await reserveDate(transaction, entry, input.replaceExisting);
    const { rowCount } = await transaction
      .insert(weightEntries)
      .values(entry)
      .onConflictDoNothing({ target: weightEntries.id });
    if (rowCount === 0) throw createIdConflictError("Weight entry", id);
    await publishWeights(context, transaction, viewer, geckoId);
    return toWeightEntry(entry, true);
  });
}

export function updateWeightEntry(
  context: Context,
  viewer: Viewer,
  key: EntryKey,
  changes: WeightEntryChanges,
): Promise<WeightEntry> {
  return writeWeights(context, viewer, key.geckoId, async (transaction) => {
    const current = await findEntry(transaction, key);
    if (!current) throw createNotFoundError("Weight entry", key.entryId);
    const entry = {
      ...current,
      date: changes.date ?? current.date,
      tenths: changes.grams === undefined ? current.tenths : convertGramsToTenths(changes.grams),
      note: changes.note === undefined ? current.note : (changes.note ?? ""),
    };
    assertNotInFuture(entry.date, "date", viewer.now);
    await reserveDate(transaction, entry, changes.replaceExisting);
    await transaction.update(weightEntries).set(entry).where(eq(weightEntries.id, entry.id));
    await publishWeights(context, transaction, viewer, key.geckoId);
    return toWeightEntry(entry, true);
  });
}

/** Succeeds when the own gecko has no such entry, so that a repeated delete is harmless. */
export function deleteWeightEntry(context: Context, viewer: Viewer, key: EntryKey): Promise<void> {
  return writeWeights(context, viewer, key.geckoId, async (transaction) => {
    const entry = await findEntry(transaction, key);
    if (!entry) return;
    await deleteWeightEntryRow(transaction, entry);
    await publishWeights(context, transaction, viewer, key.geckoId);
  });
}
