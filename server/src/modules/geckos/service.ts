import { eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { geckos } from "../../db/schema/geckos.ts";
import type { UserRow } from "../../db/schema/users.ts";
import { weightEntries } from "../../db/schema/weights.ts";
import { runTransaction } from "../../db/transaction.ts";
import { ApiError, createIdConflictError } from "../../http/api-error.ts";
import { getUserRoom } from "../../realtime/rooms.ts";
import { assertEditKeepsLinksValid } from "../lineage/link-conflicts.ts";
import { lockPedigree } from "../lineage/pedigree-queries.ts";
import { releaseGeckoLinks } from "../lineage/release-links.ts";
import { setParents } from "../lineage/set-parents.ts";
import { releaseMedia } from "../media/jobs.ts";
import { assertOwnsMedia } from "../media/queries.ts";
import { revokeShareLink } from "../sharing/revoke-share-link.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { refreshLatestWeights } from "../weights/queries.ts";
import { getFirstIdCode } from "./id-codes.ts";
import { findFreeIdCode, findIdCodeHolderName, lockCollection, lockOwnGecko } from "./queries.ts";
import { getSavedGecko } from "./records.ts";
import { applyGeckoChanges, EMPTY_GECKO_FIELDS } from "./rules.ts";
import type { Gecko, GeckoChanges, NewGecko } from "./schemas.ts";

/** The acting user, as the row and as a viewer. */
type Caller = { user: UserRow; viewer: Viewer };

export function emitGeckoChanged(context: Context, ownerId: string, geckoId: string): void {
  context.realtime.emit("gecko:changed", { geckoId }, { rooms: [getUserRoom(ownerId)] });
}

/** Runs `write` in a transaction, and then tells the owner's devices. */
async function runGeckoWrite<Result>(
  context: Context,
  viewer: Viewer,
  geckoId: string,
  write: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const result = await runTransaction(context.database, write);
  emitGeckoChanged(context, viewer.viewerId, geckoId);
  return result;
}

async function assertIdCodeIsFree(
  transaction: Transaction,
  claim: { ownerId: string; idCode: string; geckoId: string },
): Promise<void> {
  const name = await findIdCodeHolderName(transaction, claim);
  if (name === undefined) return;
  throw new ApiError("id_code_taken", `idCode "${claim.idCode}" belongs to another own gecko`, {
    field: "idCode",
    values: { idCode: claim.idCode, name },
  });
}

async function assignIdCode(transaction: Transaction, owner: UserRow, input: NewGecko, now: Date) {
  const { id: geckoId, idCode, hatchDate } = input;
  if (idCode !== undefined && !input.isIdCodeGenerated) {
    await assertIdCodeIsFree(transaction, { ownerId: owner.id, idCode, geckoId });
    return idCode;
  }
  const year = new Date(hatchDate ?? now).getUTCFullYear();
  return findFreeIdCode(transaction, owner.id, idCode ?? getFirstIdCode(owner.handle, year));
}

/** A replay by the owner changes nothing, even after the gecko was deleted. */
async function insertGecko(
  context: Context,
  transaction: Transaction,
  { user: owner, viewer }: Caller,
  input: NewGecko,
): Promise<void> {
  const { now } = viewer;
  const { sireId, damId } = input;
  const hasParent = Boolean(sireId ?? damId);
  if (hasParent) await lockPedigree(transaction, owner.id);
  else await lockCollection(transaction, owner.id);
  const [existing] = await transaction.select().from(geckos).where(eq(geckos.id, input.id));
  if (existing?.ownerId === owner.id && !existing.isExternal) return;
  if (existing) throw createIdConflictError("Gecko", input.id);

  const idCode = await assignIdCode(transaction, owner, input, now);
  const fields = applyGeckoChanges(EMPTY_GECKO_FIELDS, { ...input, idCode }, now);
  await assertOwnsMedia(transaction, owner.id, fields.photoKeys, "photoKeys");
  const { rowCount } = await transaction
    .insert(geckos)
    .values({
      ...fields,
      id: input.id,
      ownerId: owner.id,
      createdAt: now,
      updatedAt: now,
    })
    .onConflictDoNothing({ target: geckos.id });
  if (rowCount === 0) throw createIdConflictError("Gecko", input.id);
  if (hasParent) {
    await setParents(context, transaction, viewer, [{ geckoId: input.id, sireId, damId }]);
  }
}

export function createGecko(context: Context, caller: Caller, input: NewGecko): Promise<Gecko> {
  return runGeckoWrite(context, caller.viewer, input.id, async (transaction) => {
    await insertGecko(context, transaction, caller, input);
    return getSavedGecko(context, transaction, caller.viewer, input.id);
  });
}

export function updateGecko(
  context: Context,
  viewer: Viewer,
  geckoId: string,
  changes: GeckoChanges,
): Promise<Gecko> {
  const { viewerId: ownerId, now } = viewer;
  return runGeckoWrite(context, viewer, geckoId, async (transaction) => {
    const { sireId, damId, sex, hatchDate } = changes;
    const canAffectLinks = [sireId, damId, sex, hatchDate].some((value) => value !== undefined);
    if (canAffectLinks) await lockPedigree(transaction, ownerId);
    else await lockCollection(transaction, ownerId);
    const current = await lockOwnGecko(transaction, ownerId, geckoId);
    const fields = applyGeckoChanges(current, changes, now);
    if (fields.idCode !== current.idCode) {
      await assertIdCodeIsFree(transaction, { ownerId, idCode: fields.idCode, geckoId });
    }
    const addedKeys = fields.photoKeys.filter((key) => !current.photoKeys.includes(key));
    const removedKeys = current.photoKeys.filter((key) => !fields.photoKeys.includes(key));
    await assertOwnsMedia(transaction, ownerId, addedKeys, "photoKeys");
    await transaction
      .update(geckos)
      .set({ ...fields, updatedAt: now })
      .where(eq(geckos.id, geckoId));
    if (canAffectLinks) {
      await setParents(context, transaction, viewer, [{ geckoId, sireId, damId }]);
      await assertEditKeepsLinksValid(context, transaction, viewer, [geckoId]);
    }
    await releaseMedia(transaction, removedKeys);
    if (changes.visibility === "private") await revokeShareLink(transaction, geckoId);
    return getSavedGecko(context, transaction, viewer, geckoId);
  });
}

/**
 * Empties the row but keeps its sex and parents, as the "removed ancestor" of any descendants and
 * so that a replayed create cannot revive it. A repeated delete succeeds.
 */
export function deleteGecko(context: Context, viewer: Viewer, geckoId: string): Promise<void> {
  const { viewerId: ownerId, now } = viewer;
  return runGeckoWrite(context, viewer, geckoId, async (transaction) => {
    await lockPedigree(transaction, ownerId);
    const [existing] = await transaction.select().from(geckos).where(eq(geckos.id, geckoId));
    if (existing?.ownerId === ownerId && existing.deletedAt) return;

    const { sex, visibility, photoKeys } = await lockOwnGecko(transaction, ownerId, geckoId);
    await releaseGeckoLinks(context, transaction, viewer, geckoId);
    await transaction
      .update(geckos)
      .set({ ...EMPTY_GECKO_FIELDS, sex, visibility, deletedAt: now, updatedAt: now })
      .where(eq(geckos.id, geckoId));
    await transaction.delete(weightEntries).where(eq(weightEntries.geckoId, geckoId));
    await refreshLatestWeights(transaction, [geckoId]);
    await releaseMedia(transaction, photoKeys);
    await revokeShareLink(transaction, geckoId);
  });
}
