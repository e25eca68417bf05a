import { and, eq, or, type SQL } from "drizzle-orm";
import { transfers, type TransferRow } from "../../db/schema/lineage.ts";
import { removeActivity } from "../activity/record-activity.ts";
import { emitLineageChanged, type PedigreeWrite } from "../lineage/pedigree-write.ts";

/** Moves the pending transfers that match `condition` to `state`, and withdraws their requests. */
export async function closePendingTransfers(
  write: PedigreeWrite,
  condition: SQL | undefined,
  state: Exclude<TransferRow["state"], "pending">,
): Promise<void> {
  const { context, transaction, viewer } = write;
  const rows = await transaction
    .update(transfers)
    .set({ state, decidedAt: viewer.now })
    .where(and(eq(transfers.state, "pending"), condition))
    .returning();

  for (const { geckoId, senderId, recipientId } of rows) {
    emitLineageChanged(write, [senderId, recipientId]);
    if (!senderId || !recipientId) continue;
    const request = { kind: "transferRequest", actorId: senderId, recipientId, geckoId } as const;
    await removeActivity(context, transaction, request);
  }
}

export function cancelPendingTransfers(write: PedigreeWrite, condition: SQL | undefined) {
  return closePendingTransfers(write, condition, "cancelled");
}

/** Cancels the pending transfers from and to the acting user. */
export function cancelUserTransfers(write: PedigreeWrite) {
  const { viewerId } = write.viewer;
  return cancelPendingTransfers(
    write,
    or(eq(transfers.senderId, viewerId), eq(transfers.recipientId, viewerId)),
  );
}
