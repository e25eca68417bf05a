import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { runTransaction } from "../../db/transaction.ts";
import { getUserRoom } from "../../realtime/rooms.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { lockPedigree } from "./pedigree-queries.ts";

/** A transaction that changes links or ownership, and the user who acts in it. */
export interface PedigreeWrite {
  context: Context;
  transaction: Transaction;
  viewer: Viewer;
}

export async function beginPedigreeWrite(
  context: Context,
  transaction: Transaction,
  viewer: Viewer,
): Promise<PedigreeWrite> {
  await lockPedigree(transaction, viewer.viewerId);
  return { context, transaction, viewer };
}

export function runPedigreeWrite<Result>(
  context: Context,
  viewer: Viewer,
  run: (write: PedigreeWrite) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context.database, async (transaction) =>
    run(await beginPedigreeWrite(context, transaction, viewer)),
  );
}

export function emitLineageChanged(
  { context, transaction }: PedigreeWrite,
  userIds: (string | null)[],
): void {
  const rooms = [...new Set(userIds)].flatMap((userId) => (userId ? [getUserRoom(userId)] : []));
  transaction.afterCommit(() => context.realtime.emit("lineage:changed", {}, { rooms }));
}
