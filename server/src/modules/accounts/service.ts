import { eq, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { identities, sessions, signInCodes } from "../../db/schema/auth.ts";
import { users, type UserRow } from "../../db/schema/users.ts";
import { ApiError } from "../../http/api-error.ts";
import { enqueueJob } from "../../jobs/job.ts";
import { getAuthorRoom, getUserRoom } from "../../realtime/rooms.ts";
import { runPedigreeWrite } from "../lineage/pedigree-write.ts";
import { listPeerIds } from "../messages/members.ts";
import { cancelUserTransfers } from "../transfers/close-transfers.ts";
import { createViewer } from "../visibility/viewer.ts";
import { eraseAccountJob, revokeProviderGrantJob } from "./jobs.ts";

/** Without its identities, the same Apple or Google account signs in as a new user. */
async function deleteCredentials(transaction: Transaction, userId: string): Promise<void> {
  await transaction.delete(sessions).where(eq(sessions.userId, userId));
  await transaction.delete(signInCodes).where(eq(signInCodes.userId, userId));
  const deletedIdentities = await transaction
    .delete(identities)
    .where(eq(identities.userId, userId))
    .returning();
  for (const { provider, encryptedRefreshToken } of deletedIdentities) {
    if (!encryptedRefreshToken) continue;
    await enqueueJob(transaction, revokeProviderGrantJob, { provider, encryptedRefreshToken });
  }
}

/** Hides the users that meet `condition`, ends their sessions and enqueues their erasure. */
export async function deleteUsers(transaction: Transaction, condition: SQL | undefined) {
  const deletedUsers = await transaction
    .update(users)
    .set({ status: "deleted" })
    .where(condition)
    .returning({ userId: users.id });
  for (const { userId } of deletedUsers) {
    await deleteCredentials(transaction, userId);
    await enqueueJob(transaction, eraseAccountJob, { userId });
  }
}

export async function deleteAccount(
  context: Context,
  user: UserRow,
  handle: string,
): Promise<void> {
  if (handle.toLowerCase() !== user.handle.toLowerCase()) {
    throw new ApiError("handle_mismatch", `handle is "${handle}", expected "${user.handle}"`, {
      field: "handle",
    });
  }
  const viewer = createViewer(user, context.clock.now());
  const peerIds = await runPedigreeWrite(context, viewer, async (write) => {
    await cancelUserTransfers(write);
    await deleteUsers(write.transaction, eq(users.id, user.id));
    return listPeerIds(write.transaction, user.id);
  });
  context.realtime.disconnectRoom(getUserRoom(user.id));
  context.realtime.emit(
    "user:visibility",
    { userId: user.id, isVisible: false },
    { rooms: [getAuthorRoom(user.id), ...peerIds.map(getUserRoom)], actorId: user.id },
  );
}
