import { and, eq, or, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { geckos } from "../../db/schema/geckos.ts";
import { parentLinks, transfers } from "../../db/schema/lineage.ts";
import { cancelPendingTransfers } from "../transfers/close-transfers.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { childGeckos, listGeckoLinks, listLinks, parentGeckos } from "./link-queries.ts";
import { deleteLinks, emitToLinkOwners, removeLinkRequests } from "./link-writes.ts";
import { beginPedigreeWrite, type PedigreeWrite } from "./pedigree-write.ts";

/**
 * Call it before emptying the row of a deleted gecko. A gecko with offspring keeps its links, so
 * that no descendant's coefficient changes; its row must keep sex, visibility, sireId and damId.
 */
export async function releaseGeckoLinks(
  context: Context,
  transaction: Transaction,
  viewer: Viewer,
  geckoId: string,
): Promise<void> {
  const write = await beginPedigreeWrite(context, transaction, viewer);
  await cancelPendingTransfers(write, eq(transfers.geckoId, geckoId));

  const links = await listGeckoLinks(transaction, [geckoId]);
  if (links.every(({ childId }) => childId === geckoId)) return deleteLinks(write, links);
  await removeLinkRequests(write, links);
  emitToLinkOwners(write, links);
}

/** Cancels the pending link requests and transfers between the viewer and `otherUserId`. */
export async function cancelRequestsBetweenUsers(
  context: Context,
  transaction: Transaction,
  viewer: Viewer,
  otherUserId: string,
): Promise<void> {
  const write = await beginPedigreeWrite(context, transaction, viewer);
  const directions = [
    { from: viewer.viewerId, to: otherUserId },
    { from: otherUserId, to: viewer.viewerId },
  ];
  const isTransferBetween = directions.map(({ from, to }) =>
    and(eq(transfers.senderId, from), eq(transfers.recipientId, to)),
  );
  const isLinkBetween = directions.map(({ from, to }) =>
    and(eq(parentLinks.requestedBy, from), eq(parentGeckos.ownerId, to)),
  );

  await cancelPendingTransfers(write, or(...isTransferBetween));
  await deleteLinks(
    write,
    await listLinks(transaction, and(eq(parentLinks.state, "pending"), or(...isLinkBetween))),
  );
}

/** The ids of the acting user's geckos that are ancestors of other keepers' geckos. */
export async function listAncestorIdsOfOtherOwners({
  transaction,
  viewer,
}: PedigreeWrite): Promise<string[]> {
  const { viewerId } = viewer;
  const isParentOfChild = sql`${geckos.ownerId} = ${viewerId}
    and (${geckos.id} = ${childGeckos.sireId} or ${geckos.id} = ${childGeckos.damId})`;
  const { rows } = await transaction.execute<{ id: string }>(sql`
    with recursive kept (id) as (
      select ${geckos.id} from ${geckos} join ${geckos} as ${childGeckos} on ${isParentOfChild}
      where ${childGeckos.ownerId} is distinct from ${viewerId}
      union
      select ${geckos.id} from kept
      join ${geckos} as ${childGeckos} on ${childGeckos.id} = kept.id
      join ${geckos} on ${isParentOfChild})
    select id from kept`);
  return rows.map(({ id }) => id);
}
