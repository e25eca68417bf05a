import { and, desc, eq, ne } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { runAfterCommit } from "../../db/after-commit.ts";
import type { Transaction } from "../../db/database.ts";
import { blocks, follows, users } from "../../db/schema/users.ts";
import { ApiError, createNotFoundError } from "../../http/api-error.ts";
import {
  getTimePosition,
  isOlderThan,
  toPage,
  type Page,
  type TimePageQuery,
} from "../../http/pagination.ts";
import { getAuthorRoom, getBlockedRoom, getUserRoom } from "../../realtime/rooms.ts";
import { removeActivity } from "../activity/record-activity.ts";
import { lockUserPair } from "../follows/service.ts";
import { cancelRequestsBetweenUsers } from "../lineage/release-links.ts";
import type { UserSummary } from "../users/schemas.ts";
import { selectUserSummary, toUserSummary } from "../users/summary.ts";
import { listBlockedUserIds } from "../visibility/blocks.ts";
import type { Viewer } from "../visibility/viewer.ts";

function listBothDirections(firstId: string, secondId: string) {
  return [
    [firstId, secondId],
    [secondId, firstId],
  ] as const;
}

function announceVisibility(
  context: Context,
  firstId: string,
  secondId: string,
  isVisible: boolean,
) {
  const { realtime } = context;
  for (const [userId, otherId] of listBothDirections(firstId, secondId)) {
    if (isVisible) {
      realtime.leaveRoom(userId, getBlockedRoom(otherId));
    } else {
      realtime.joinRoom(userId, getBlockedRoom(otherId));
      realtime.leaveRoom(userId, getAuthorRoom(otherId));
    }
    realtime.emit(
      "user:visibility",
      { userId: otherId, isVisible },
      { rooms: [getUserRoom(userId)] },
    );
  }
}

async function deleteFollows(
  context: Context,
  transaction: Transaction,
  firstId: string,
  secondId: string,
) {
  for (const [followerId, followeeId] of listBothDirections(firstId, secondId)) {
    await transaction
      .delete(follows)
      .where(and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId)));
    await removeActivity(context, transaction, {
      kind: "follow",
      recipientId: followeeId,
      actorId: followerId,
    });
  }
}

/** Needs no visibility: a keeper can block someone who is hidden or who has blocked them first. */
export async function blockUser(context: Context, viewer: Viewer, blockedId: string) {
  const blockerId = viewer.viewerId;
  if (blockedId === blockerId) {
    throw new ApiError("cannot_block_self", `id ${blockedId} is the caller`);
  }
  await context.database.transaction(async (transaction) => {
    await lockUserPair(transaction, blockerId, blockedId);
    const isExistingUser = and(eq(users.id, blockedId), ne(users.status, "deleted"));
    if ((await transaction.$count(users, isExistingUser)) === 0) {
      throw createNotFoundError("User", blockedId);
    }
    const { rowCount } = await transaction
      .insert(blocks)
      .values({ blockerId, blockedId, createdAt: context.clock.now() })
      .onConflictDoNothing();
    if (!rowCount) return;

    await deleteFollows(context, transaction, blockerId, blockedId);
    await cancelRequestsBetweenUsers(context, transaction, viewer, blockedId);
    runAfterCommit(() => announceVisibility(context, blockerId, blockedId, false));
  });
}

export async function unblockUser(context: Context, blockerId: string, blockedId: string) {
  await context.database.transaction(async (transaction) => {
    await lockUserPair(transaction, blockerId, blockedId);
    const { rowCount } = await transaction
      .delete(blocks)
      .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
    if (!rowCount) return;

    const isBlockedByOther = (await listBlockedUserIds(transaction, blockerId)).includes(blockedId);
    if (isBlockedByOther) return;
    runAfterCommit(() => announceVisibility(context, blockerId, blockedId, true));
  });
}

export async function listBlockedUsers(
  context: Context,
  blockerId: string,
  { limit, cursor }: TimePageQuery,
): Promise<Page<UserSummary>> {
  const position = { createdAt: blocks.createdAt, id: blocks.blockedId };
  const rows = await context.database
    .select({ summary: selectUserSummary(), isHidden: users.hidden, ...position })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(
      and(
        eq(blocks.blockerId, blockerId),
        ne(users.status, "deleted"),
        isOlderThan(position, cursor),
      ),
    )
    .orderBy(desc(position.createdAt), desc(position.id))
    .limit(limit + 1);

  // A hidden profile stays listed, so that it can be unblocked, but only by its handle.
  return toPage(rows, limit, getTimePosition, ({ summary, isHidden }) =>
    toUserSummary(
      context,
      isHidden ? { ...summary, displayName: summary.handle, avatar: null } : summary,
    ),
  );
}
