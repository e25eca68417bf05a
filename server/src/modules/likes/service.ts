import { and, desc, eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { commentLikes } from "../../db/schema/comments.ts";
import { postLikes } from "../../db/schema/posts.ts";
import { users } from "../../db/schema/users.ts";
import { runTransaction } from "../../db/transaction.ts";
import {
  getTimePosition,
  isOlderThan,
  toPage,
  type Page,
  type TimePageQuery,
} from "../../http/pagination.ts";
import { getPostRoom, getUserRoom } from "../../realtime/rooms.ts";
import { recordActivity, removeActivity, type ActivityInput } from "../activity/record-activity.ts";
import { getCommentReference } from "../comments/queries.ts";
import { getPostReference } from "../posts/queries.ts";
import type { Keeper } from "../users/schemas.ts";
import { selectKeeperFields, toKeeper } from "../users/summary.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { canSeeUser } from "../visibility/visibility.ts";

/** Keeps Activity in step with `writeLike`. Returns false for a repeat, which changes no row. */
function saveLike(
  context: Context,
  activity: ActivityInput & { actorId: string },
  isLiked: boolean,
  writeLike: (transaction: Transaction) => Promise<{ rowCount: number | null }>,
): Promise<boolean> {
  return runTransaction(context.database, async (transaction) => {
    const { rowCount } = await writeLike(transaction);
    if (!rowCount) return false;
    if (isLiked) await recordActivity(context, transaction, activity);
    else await removeActivity(context, transaction, activity);
    return true;
  });
}

export async function setPostLike(
  context: Context,
  viewer: Viewer,
  postId: string,
  isLiked: boolean,
) {
  const { authorId } = await getPostReference(context, viewer, postId);
  const { viewerId: userId, now: createdAt } = viewer;
  const activity = { kind: "postLike", recipientId: authorId, actorId: userId, postId } as const;
  const isChanged = await saveLike(context, activity, isLiked, (transaction) =>
    isLiked
      ? transaction.insert(postLikes).values({ postId, userId, createdAt }).onConflictDoNothing()
      : transaction
          .delete(postLikes)
          .where(and(eq(postLikes.postId, postId), eq(postLikes.userId, userId))),
  );
  if (!isChanged) return;
  // Likes are too frequent to send to every follower's feed.
  const rooms = [getPostRoom(postId), getUserRoom(authorId)];
  context.realtime.emit(
    "post:changed",
    { postId, authorId },
    { rooms, actorId: userId, ownerId: authorId },
  );
}

export async function setCommentLike(
  context: Context,
  viewer: Viewer,
  commentId: string,
  isLiked: boolean,
) {
  const { authorId, post } = await getCommentReference(context, viewer, commentId);
  const { viewerId: userId, now: createdAt } = viewer;
  const target = { postId: post.id, commentId };
  const activity = {
    kind: "commentLike",
    recipientId: authorId,
    actorId: userId,
    ...target,
  } as const;
  const isChanged = await saveLike(context, activity, isLiked, (transaction) =>
    isLiked
      ? transaction
          .insert(commentLikes)
          .values({ commentId, userId, createdAt })
          .onConflictDoNothing()
      : transaction
          .delete(commentLikes)
          .where(and(eq(commentLikes.commentId, commentId), eq(commentLikes.userId, userId))),
  );
  if (!isChanged) return;
  context.realtime.emit("comment:changed", target, {
    rooms: [getPostRoom(post.id)],
    actorId: userId,
    ownerId: authorId,
    postAuthorId: post.authorId,
  });
}

export async function listPostLikers(
  context: Context,
  viewer: Viewer,
  postId: string,
  { limit, cursor }: TimePageQuery,
): Promise<Page<Keeper>> {
  await getPostReference(context, viewer, postId);
  const position = { createdAt: postLikes.createdAt, id: postLikes.userId };
  const rows = await context.database
    .select({ ...selectKeeperFields(viewer), ...position })
    .from(postLikes)
    .innerJoin(users, eq(users.id, postLikes.userId))
    .where(and(eq(postLikes.postId, postId), canSeeUser(viewer), isOlderThan(position, cursor)))
    .orderBy(desc(position.createdAt), desc(position.id))
    .limit(limit + 1);
  return toPage(rows, limit, getTimePosition, (row) => toKeeper(context, row));
}
