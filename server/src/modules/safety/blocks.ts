import { and, desc, eq, isNotNull, ne, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Context } from "../../context.ts";
import { blocks, users } from "../../db/schema/users.ts";
import { selectSubquery } from "../../db/sql.ts";
import { runTransaction } from "../../db/transaction.ts";
import { ApiError, createNotFoundError } from "../../http/api-error.ts";
import {
  getTimePosition,
  isOlderThan,
  toPage,
  type Page,
  type TimePageQuery,
} from "../../http/pagination.ts";
import { getBlockedRoom, getUserRoom } from "../../realtime/rooms.ts";
import { deleteFollow } from "../follows/service.ts";
import { cancelRequestsBetweenUsers } from "../lineage/release-links.ts";
import { lockUserPair } from "../users/pair-lock.ts";
import type { UserSummary } from "../users/schemas.ts";
import { selectUserSummary, toUserSummary } from "../users/summary.ts";
import { listBlockedUserIds } from "../visibility/blocks.ts";
import type { Viewer } from "../visibility/viewer.ts";

const reverseBlocks = alias(blocks, "reverse_blocks");

function announceVisibility(
  context: Context,
  firstId: string,
  secondId: string,
  isVisible: boolean,
) {
  const { realtime } = context;
  for (const [userId, otherId] of [
    [firstId, secondId],
    [secondId, firstId],
  ] as const) {
    if (isVisible) realtime.leaveRoom(userId, getBlockedRoom(otherId));
    else realtime.joinRoom(userId, getBlockedRoom(otherId));
    realtime.emit(
      "user:visibility",
      { userId: otherId, isVisible },
      { rooms: [getUserRoom(userId)] },
    );
  }
}

/** Needs no visibility: a keeper can block someone who is hidden or who has blocked them first. */
export async function blockUser(context: Context, viewer: Viewer, blockedId: string) {
  const blockerId = viewer.viewerId;
  if (blockedId === blockerId) {
    throw new ApiError("cannot_block_self", `id ${blockedId} is the caller`);
  }
  await runTransaction(context.database, async (transaction) => {
    await lockUserPair(transaction, blockerId, blockedId);
    const isExistingUser = and(
      eq(users.id, blockedId),
      ne(users.status, "deleted"),
      isNotNull(users.termsAcceptedAt),
    );
    if ((await transaction.$count(users, isExistingUser)) === 0) {
      throw createNotFoundError("User", blockedId);
    }
    const { rowCount } = await transaction
      .insert(blocks)
      .values({ blockerId, blockedId, createdAt: context.clock.now() })
      .onConflictDoNothing();
    if (!rowCount) return;

    // First, because the pedigree lock must be taken before any row lock.
    await cancelRequestsBetweenUsers(context, transaction, viewer, blockedId);
    await deleteFollow(context, transaction, blockerId, blockedId);
    await deleteFollow(context, transaction, blockedId, blockerId);
    transaction.afterCommit(() => announceVisibility(context, blockerId, blockedId, false));
  });
}

export async function unblockUser(context: Context, blockerId: string, blockedId: string) {
  await runTransaction(context.database, async (transaction) => {
    await lockUserPair(transaction, blockerId, blockedId);
    const { rowCount } = await transaction
      .delete(blocks)
      .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
    if (!rowCount) return;

    const isBlockedByOther = (await listBlockedUserIds(transaction, blockerId)).includes(blockedId);
    if (isBlockedByOther) return;
    transaction.afterCommit(() => announceVisibility(context, blockerId, blockedId, true));
  });
}

export async function listBlockedUsers(
  context: Context,
  blockerId: string,
  { limit, cursor }: TimePageQuery,
): Promise<Page<UserSummary>> {
  const position = { createdAt: blocks.createdAt, id: blocks.blockedId };
  const isProfileHidden = selectSubquery<boolean>(sql`${users.hidden} or exists (
    select from ${blocks} ${reverseBlocks}
    where ${reverseBlocks.blockerId} = ${users.id} and ${reverseBlocks.blockedId} = ${blockerId})`);
  const rows = await context.database
    .select({ summary: selectUserSummary(), isProfileHidden, ...position })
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

  // A user who is hidden, or who blocks the caller too, is listed by handle only, for unblocking.
  return toPage(rows, limit, getTimePosition, ({ summary, isProfileHidden }) =>
    toUserSummary(
      context,
      isProfileHidden
        ? { ...summary, displayName: summary.handle, avatar: null, country: null }
        : summary,
    ),
  );
}
