import { and, eq, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { transfers, type TransferRow } from "../../db/schema/lineage.ts";
import { users } from "../../db/schema/users.ts";
import { runTransaction } from "../../db/transaction.ts";
import { ApiError, createIdConflictError, createNotFoundError } from "../../http/api-error.ts";
import { recordActivity } from "../activity/record-activity.ts";
import type { Caller } from "../auth/sessions.ts";
import { lockCollection, lockOwnGecko } from "../geckos/queries.ts";
import {
  beginPedigreeWrite,
  emitLineageChanged,
  runPedigreeWrite,
  type PedigreeWrite,
} from "../lineage/pedigree-write.ts";
import { hasHandle } from "../users/handles.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { canSeeUser } from "../visibility/visibility.ts";
import { closePendingTransfers } from "./close-transfers.ts";
import { moveGecko } from "./move-gecko.ts";
import type { NewTransfer, Transfer } from "./schemas.ts";

function toTransfer({ id, geckoId, state }: Pick<TransferRow, keyof Transfer>): Transfer {
  return { id, geckoId, state };
}

async function getRecipientId({ transaction, viewer }: PedigreeWrite, handle: string) {
  const [recipient] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(and(hasHandle(handle), canSeeUser(viewer)));
  const options = { field: "handle", values: { handle } };
  if (!recipient) {
    throw new ApiError("transfer_recipient_not_found", `handle "${handle}" was not found`, options);
  }
  if (recipient.id === viewer.viewerId) {
    throw new ApiError("transfer_to_self", `handle "${handle}" is the caller's`, options);
  }
  return recipient.id;
}

export function createTransfer(
  context: Context,
  viewer: Viewer,
  { id, geckoId, handle }: NewTransfer,
): Promise<Transfer> {
  const senderId = viewer.viewerId;
  return runPedigreeWrite(context, viewer, async (write) => {
    const { transaction } = write;
    const [existing] = await transaction.select().from(transfers).where(eq(transfers.id, id));
    if (existing?.senderId === senderId) return toTransfer(existing);
    if (existing) throw createIdConflictError("Transfer", id);

    await lockOwnGecko(transaction, senderId, geckoId);
    const recipientId = await getRecipientId(write, handle);
    const [transfer] = await transaction
      .insert(transfers)
      .values({ id, geckoId, senderId, recipientId, state: "pending", createdAt: viewer.now })
      .onConflictDoNothing()
      .returning();
    if (!transfer) {
      throw new ApiError("transfer_pending", `geckoId ${geckoId} already has a pending transfer`);
    }

    const request = { kind: "transferRequest", actorId: senderId, recipientId, geckoId } as const;
    await recordActivity(context, transaction, request);
    emitLineageChanged(write, [senderId, recipientId]);
    return toTransfer(transfer);
  });
}

/** In id order, so that two transfers in opposite directions cannot deadlock. */
async function lockBothCollections(transaction: Transaction, condition: SQL | undefined) {
  const [transfer] = await transaction.select().from(transfers).where(condition);
  for (const userId of [transfer?.senderId, transfer?.recipientId].sort()) {
    if (userId) await lockCollection(transaction, userId);
  }
}

/** The recipient accepts or declines, and the sender cancels. Repeating the same answer succeeds. */
export function closeTransfer(
  context: Context,
  { user, viewer }: Caller,
  id: string,
  state: "accepted" | "declined" | "cancelled",
): Promise<Transfer> {
  const callerColumn = state === "cancelled" ? transfers.senderId : transfers.recipientId;
  const isOwnTransfer = and(eq(transfers.id, id), eq(callerColumn, user.id));
  return runTransaction(context.database, async (transaction) => {
    await lockBothCollections(transaction, isOwnTransfer);
    const write = await beginPedigreeWrite(context, transaction, viewer);
    const [transfer] = await transaction.select().from(transfers).where(isOwnTransfer);
    if (!transfer?.senderId) throw createNotFoundError("Transfer", id);
    if (transfer.state === state) return toTransfer(transfer);
    if (transfer.state !== "pending") {
      const detail = `Transfer ${id} has state "${transfer.state}", expected "pending"`;
      throw new ApiError("transfer_closed", detail);
    }

    const { geckoId, senderId } = transfer;
    await closePendingTransfers(write, eq(transfers.id, id), state);
    if (state === "accepted") await moveGecko(write, geckoId, senderId);
    if (state !== "cancelled") {
      const kind = state === "accepted" ? "transferAccepted" : "transferDeclined";
      const activity = { kind, actorId: user.id, recipientId: senderId, geckoId } as const;
      await recordActivity(context, transaction, activity);
    }
    return toTransfer({ ...transfer, state });
  });
}
