import { and, desc, eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { follows, users } from "../../db/schema/users.ts";
import { runTransaction } from "../../db/transaction.ts";
import { ApiError } from "../../http/api-error.ts";
import {
  getTimePosition,
  isOlderThan,
  toPage,
  type Page,
  type TimePageQuery,
} from "../../http/pagination.ts";
import { getAuthorRoom } from "../../realtime/rooms.ts";
import { recordActivity, removeActivity } from "../activity/record-activity.ts";
import { lockUserPair } from "../users/pair-lock.ts";
import { assertCanSeeUser } from "../users/profile.ts";
import type { Keeper } from "../users/schemas.ts";
import { selectKeeperFields, toKeeper } from "../users/summary.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { canSeeUser } from "../visibility/visibility.ts";

function toActivity(followerId: string, followeeId: string) {
  return { kind: "follow", actorId: followerId, recipientId: followeeId } as const;
}

export async function followUser(context: Context, viewer: Viewer, followeeId: string) {
  const followerId = viewer.viewerId;
  if (followeeId === followerId) {
    throw new ApiError("cannot_follow_self", `id ${followeeId} is the caller`);
  }
  await runTransaction(context.database, async (transaction) => {
    await lockUserPair(transaction, followerId, followeeId);
    await assertCanSeeUser(transaction, viewer, followeeId);
    const { rowCount } = await transaction
      .insert(follows)
      .values({ followerId, followeeId, createdAt: viewer.now })
      .onConflictDoNothing();
    if (rowCount) await recordActivity(context, transaction, toActivity(followerId, followeeId));
  });
  context.realtime.joinRoom(followerId, getAuthorRoom(followeeId));
}

export async function deleteFollow(
  context: Context,
  transaction: Transaction,
  followerId: string,
  followeeId: string,
): Promise<void> {
  const { rowCount } = await transaction
    .delete(follows)
    .where(and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId)));
  if (!rowCount) return;
  await removeActivity(context, transaction, toActivity(followerId, followeeId));
  transaction.afterCommit(() => context.realtime.leaveRoom(followerId, getAuthorRoom(followeeId)));
}

export function unfollowUser(context: Context, followerId: string, followeeId: string) {
  return runTransaction(context.database, (transaction) =>
    deleteFollow(context, transaction, followerId, followeeId),
  );
}

/** The followers of `userId`, or the keepers they follow, most recent first. */
export async function listFollows(
  context: Context,
  viewer: Viewer,
  userId: string,
  direction: "followers" | "following",
  { limit, cursor }: TimePageQuery,
): Promise<Page<Keeper>> {
  await assertCanSeeUser(context.database, viewer, userId);
  const [ownColumn, otherColumn] =
    direction === "followers"
      ? [follows.followeeId, follows.followerId]
      : [follows.followerId, follows.followeeId];
  const position = { createdAt: follows.createdAt, id: otherColumn };

  const rows = await context.database
    .select({ ...selectKeeperFields(viewer), ...position })
    .from(follows)
    .innerJoin(users, eq(users.id, otherColumn))
    .where(and(eq(ownColumn, userId), canSeeUser(viewer), isOlderThan(position, cursor)))
    .orderBy(desc(position.createdAt), desc(position.id))
    .limit(limit + 1);
  return toPage(rows, limit, getTimePosition, (row) => toKeeper(context, row));
}
