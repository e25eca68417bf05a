import { and, desc, eq, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { follows, users } from "../../db/schema/users.ts";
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
import { assertCanSeeUser } from "../users/profile.ts";
import type { Keeper } from "../users/schemas.ts";
import { selectKeeperFields, toKeeper } from "../users/summary.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { canSeeUser } from "../visibility/visibility.ts";

/** Orders the writes that concern two users, so that a follow cannot slip past a concurrent block. */
export async function lockUserPair(
  transaction: Transaction,
  firstUserId: string,
  secondUserId: string,
): Promise<void> {
  const pairKey = [firstUserId, secondUserId].sort().join();
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${pairKey}, 0))`);
}

function toActivity(followerId: string, followeeId: string) {
  return { kind: "follow", actorId: followerId, recipientId: followeeId } as const;
}

export async function followUser(context: Context, viewer: Viewer, followeeId: string) {
  const followerId = viewer.viewerId;
  if (followeeId === followerId) {
    throw new ApiError("cannot_follow_self", `id ${followeeId} is the caller`);
  }
  await context.database.transaction(async (transaction) => {
    await lockUserPair(transaction, followerId, followeeId);
    await assertCanSeeUser(transaction, viewer, followeeId);
    await transaction
      .insert(follows)
      .values({ followerId, followeeId, createdAt: viewer.now })
      .onConflictDoNothing();
    await recordActivity(context, transaction, toActivity(followerId, followeeId));
  });
  context.realtime.joinRoom(followerId, getAuthorRoom(followeeId));
}

export async function unfollowUser(context: Context, followerId: string, followeeId: string) {
  await context.database.transaction(async (transaction) => {
    await transaction
      .delete(follows)
      .where(and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId)));
    await removeActivity(context, transaction, toActivity(followerId, followeeId));
  });
  context.realtime.leaveRoom(followerId, getAuthorRoom(followeeId));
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
