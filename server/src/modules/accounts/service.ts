import { eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { identities, sessions, signInCodes } from "../../db/schema/auth.ts";
import { users, type UserRow } from "../../db/schema/users.ts";
import { runTransaction } from "../../db/transaction.ts";
import { ApiError } from "../../http/api-error.ts";
import { enqueueJob } from "../../jobs/job.ts";
import { getAuthorRoom, getUserRoom } from "../../realtime/rooms.ts";
import { releaseUserLinks } from "../lineage/release-links.ts";
import { listPeerIds } from "../messages/members.ts";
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
  const peerIds = await runTransaction(context.database, async (transaction) => {
    await releaseUserLinks(context, transaction, createViewer(user, context.clock.now()));
    await transaction.update(users).set({ status: "deleted" }).where(eq(users.id, user.id));
    await deleteCredentials(transaction, user.id);
    await enqueueJob(transaction, eraseAccountJob, { userId: user.id });
    return listPeerIds(transaction, user.id);
  });
  context.realtime.disconnectRoom(getUserRoom(user.id));
  context.realtime.emit(
    "user:visibility",
    { userId: user.id, isVisible: false },
    { rooms: [getAuthorRoom(user.id), ...peerIds.map(getUserRoom)], actorId: user.id },
  );
}
