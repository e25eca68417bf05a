import { randomUUID } from "node:crypto";
import { and, eq, getTableColumns, sql } from "drizzle-orm";
import { geckos } from "../../db/schema/geckos.ts";
import { parentLinks } from "../../db/schema/lineage.ts";
import { media } from "../../db/schema/media.ts";
import { equalsAny } from "../../db/sql.ts";
import { findFreeIdCode, lockOwnGecko } from "../geckos/queries.ts";
import { buildGeckoSearchText } from "../geckos/rules.ts";
import { emitGeckoChanged } from "../geckos/service.ts";
import { listGeckoLinks, type Link } from "../lineage/link-queries.ts";
import {
  decideLinks,
  deleteLinks,
  publishLinkChanges,
  recordLinkRequest,
  removeLinkRequests,
} from "../lineage/link-writes.ts";
import type { PedigreeWrite } from "../lineage/pedigree-write.ts";
import { isMediaUnused } from "../media/references.ts";
import { PHOTO_SIZES } from "../media/schemas.ts";
import { getMediaFileName } from "../media/service.ts";
import { revokeShareLink } from "../sharing/revoke-share-link.ts";
import { listBlockedUserIds } from "../visibility/blocks.ts";

type MediaRow = typeof media.$inferSelect;

async function copyPhoto({ context, transaction, viewer }: PedigreeWrite, photo: MediaRow) {
  const key = randomUUID();
  await transaction
    .insert(media)
    .values({ ...photo, key, ownerId: viewer.viewerId, createdAt: viewer.now });
  for (const size of PHOTO_SIZES) {
    const file = await context.storage.readFile(getMediaFileName(photo.key, size));
    if (file) await context.storage.writeFile(getMediaFileName(key, size), file);
  }
  return key;
}

/** A photo that the sender still shows, in a post for instance, is copied instead of moved. */
async function movePhotos(write: PedigreeWrite, geckoId: string, keys: string[]): Promise<void> {
  const { transaction, viewer } = write;
  const isPhoto = equalsAny(media.key, keys);
  // Waits for a record that is attaching one of the photos, which the next statement then sees.
  await transaction.select({ key: media.key }).from(media).where(isPhoto).for("no key update");
  const photos = await transaction
    .select({ photo: getTableColumns(media), isUnused: sql<boolean>`(${isMediaUnused})` })
    .from(media)
    .where(isPhoto);

  const copiedKeys = new Map<string, string>();
  for (const { photo, isUnused } of photos) {
    if (!isUnused) copiedKeys.set(photo.key, await copyPhoto(write, photo));
  }
  const photoKeys = keys.map((key) => copiedKeys.get(key) ?? key);
  await transaction
    .update(media)
    .set({ ownerId: viewer.viewerId })
    .where(equalsAny(media.key, photoKeys));
  await transaction.update(geckos).set({ photoKeys }).where(eq(geckos.id, geckoId));
}

/** A request is verified when the new owner holds both geckos, and cancelled across a block. */
async function moveLinkRequests(write: PedigreeWrite, geckoId: string): Promise<void> {
  const { transaction, viewer } = write;
  await transaction
    .update(parentLinks)
    .set({ requestedBy: viewer.viewerId })
    .where(and(eq(parentLinks.childId, geckoId), eq(parentLinks.state, "pending")));

  const links = await listGeckoLinks(transaction, [geckoId]);
  const requests = links.filter(({ state }) => state === "pending");
  const blockedUserIds = await listBlockedUserIds(transaction, viewer.viewerId);
  const hasOneOwner = ({ child, parent }: Link) => child.ownerId === parent.ownerId;
  const isBlocked = ({ child, parent }: Link) =>
    blockedUserIds.some((userId) => userId === child.ownerId || userId === parent.ownerId);

  await decideLinks(write, requests.filter(hasOneOwner), "verified", { isRecordedByOwner: true });
  await deleteLinks(write, requests.filter(isBlocked));
  for (const request of requests) {
    if (!hasOneOwner(request) && !isBlocked(request)) await recordLinkRequest(write, request);
  }
  await publishLinkChanges(write, links);
}

/**
 * Moves the gecko to the acting user. Needs both users' collection locks. Weights and links refer
 * to the gecko, so they follow it.
 */
export async function moveGecko(
  write: PedigreeWrite,
  geckoId: string,
  senderId: string,
): Promise<void> {
  const { context, transaction, viewer } = write;
  const recipientId = viewer.viewerId;
  const gecko = await lockOwnGecko(transaction, senderId, geckoId);
  await removeLinkRequests(write, await listGeckoLinks(transaction, [geckoId]));

  const idCode = await findFreeIdCode(transaction, recipientId, gecko.idCode);
  await transaction
    .update(geckos)
    .set({
      ownerId: recipientId,
      idCode,
      searchText: buildGeckoSearchText({ ...gecko, idCode }),
      status: "active",
      listedAt: null,
      updatedAt: viewer.now,
    })
    .where(eq(geckos.id, geckoId));
  await moveLinkRequests(write, geckoId);
  await revokeShareLink(transaction, geckoId);
  await movePhotos(write, geckoId, gecko.photoKeys);
  transaction.afterCommit(() => {
    emitGeckoChanged(context, senderId, geckoId);
    emitGeckoChanged(context, recipientId, geckoId);
  });
}
