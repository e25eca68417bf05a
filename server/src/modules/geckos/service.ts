import { eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { geckos } from "../../db/schema/geckos.ts";
import type { UserRow } from "../../db/schema/users.ts";
import { weightEntries } from "../../db/schema/weights.ts";
import { ApiError, createIdConflictError } from "../../http/api-error.ts";
import { getUserRoom } from "../../realtime/rooms.ts";
import { assertEditKeepsLinksValid } from "../lineage/link-conflicts.ts";
import { lockPedigree } from "../lineage/pedigree-queries.ts";
import { releaseGeckoLinks } from "../lineage/release-links.ts";
import { setParents } from "../lineage/set-parents.ts";
import { releaseMedia } from "../media/jobs.ts";
import { assertOwnsMedia } from "../media/queries.ts";
import { revokeShareLink } from "../sharing/revoke-share-link.ts";
import { getListedGeoCell } from "../users/location.ts";
import { createViewer, type Viewer } from "../visibility/viewer.ts";
import { refreshLatestWeights } from "../weights/queries.ts";
import { getFirstIdCode } from "./id-codes.ts";
import { findFreeIdCode, findIdCodeHolderName, lockCollection, lockOwnGecko } from "./queries.ts";
import { applyGeckoChanges, EMPTY_GECKO_FIELDS } from "./rules.ts";
import type { GeckoChanges, NewGecko } from "./schemas.ts";

export type GeckoOwner = Pick<
  UserRow,
  "id" | "handle" | "role" | "status" | "discoverable" | "geoCell"
>;

export function emitGeckoChanged(context: Context, ownerId: string, geckoId: string): void {
  context.realtime.emit("gecko:changed", { geckoId }, { rooms: [getUserRoom(ownerId)] });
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

async function assignIdCode(
  transaction: Transaction,
  owner: GeckoOwner,
  input: NewGecko,
  now: Date,
) {
  const { id: geckoId, idCode, hatchDate } = input;
  if (idCode !== undefined && !input.isIdCodeGenerated) {
    await assertIdCodeIsFree(transaction, { ownerId: owner.id, idCode, geckoId });
    return idCode;
  }
  const year = new Date(hatchDate ?? now).getUTCFullYear();
  return findFreeIdCode(transaction, owner.id, idCode ?? getFirstIdCode(owner.handle, year));
}

/** A replay by the owner changes nothing, even after the gecko was deleted. */
export async function createGecko(
  context: Context,
  transaction: Transaction,
  owner: GeckoOwner,
  input: NewGecko,
  now: Date,
): Promise<void> {
  const { sireId, damId } = input;
  const hasParent = Boolean(sireId ?? damId);
  if (hasParent) await lockPedigree(transaction);
  await lockCollection(transaction, owner.id);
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
      geoCell: getListedGeoCell(owner),
      createdAt: now,
      updatedAt: now,
    })
    .onConflictDoNothing({ target: geckos.id });
  if (rowCount === 0) throw createIdConflictError("Gecko", input.id);
  if (hasParent) {
    const viewer = createViewer(owner, now);
    await setParents(context, transaction, viewer, [{ geckoId: input.id, sireId, damId }]);
  }
}

export async function updateGecko(
  context: Context,
  transaction: Transaction,
  owner: GeckoOwner,
  geckoId: string,
  changes: GeckoChanges,
  now: Date,
): Promise<void> {
  const { sireId, damId, sex, hatchDate } = changes;
  const canAffectLinks = [sireId, damId, sex, hatchDate].some((value) => value !== undefined);
  if (canAffectLinks) await lockPedigree(transaction);
  await lockCollection(transaction, owner.id);
  const current = await lockOwnGecko(transaction, owner.id, geckoId);
  const fields = applyGeckoChanges(current, changes, now);
  if (fields.idCode !== current.idCode) {
    await assertIdCodeIsFree(transaction, { ownerId: owner.id, idCode: fields.idCode, geckoId });
  }
  const addedKeys = fields.photoKeys.filter((key) => !current.photoKeys.includes(key));
  const removedKeys = current.photoKeys.filter((key) => !fields.photoKeys.includes(key));
  await assertOwnsMedia(transaction, owner.id, addedKeys, "photoKeys");
  await transaction
    .update(geckos)
    .set({ ...fields, updatedAt: now })
    .where(eq(geckos.id, geckoId));
  if (canAffectLinks) {
    const viewer = createViewer(owner, now);
    await setParents(context, transaction, viewer, [{ geckoId, sireId, damId }]);
    await assertEditKeepsLinksValid(context, transaction, viewer, [geckoId]);
  }
  await releaseMedia(transaction, removedKeys);
  if (changes.visibility === "private") await revokeShareLink(transaction, geckoId);
}

/**
 * Empties the row but keeps its sex and parents, as the "removed ancestor" of any descendants and
 * so that a replayed create cannot revive it. A repeated delete succeeds.
 */
export async function deleteGecko(
  context: Context,
  transaction: Transaction,
  viewer: Viewer,
  geckoId: string,
): Promise<void> {
  const { viewerId: ownerId, now } = viewer;
  await lockPedigree(transaction);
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
}
