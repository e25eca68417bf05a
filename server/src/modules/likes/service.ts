import { and, desc, eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { commentLikes } from "../../db/schema/comments.ts";
import { postLikes } from "../../db/schema/posts.ts";
import { users } from "../../db/schema/users.ts";
import {
  getTimePosition,
  isOlderThan,
  toPage,
  type Page,
  type TimePageQuery,
} from "../../http/pagination.ts";
import { getPostRoom, getUserRoom } from "../../realtime/rooms.ts";
import { recordActivity, removeActivity } from "../activity/record-activity.ts";
import { getCommentReference } from "../comments/queries.ts";
import { getPostReference } from "../posts/queries.ts";
import type { Keeper } from "../users/schemas.ts";
import { selectKeeperFields, toKeeper } from "../users/summary.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { canSeeUser } from "../visibility/visibility.ts";

export async function setPostLike(
  context: Context,
  viewer: Viewer,
  postId: string,
  isLiked: boolean,
) {
  const { authorId } = await getPostReference(context, viewer, postId);
  const userId = viewer.viewerId;
  const activity = { kind: "postLike", recipientId: authorId, actorId: userId, postId } as const;

  await context.database.transaction(async (transaction) => {
    if (isLiked) {
      const like = { postId, userId, createdAt: viewer.now };
      await transaction.insert(postLikes).values(like).onConflictDoNothing();
      await recordActivity(context, transaction, activity);
    } else {
      await transaction
        .delete(postLikes)
        .where(and(eq(postLikes.postId, postId), eq(postLikes.userId, userId)));
      await removeActivity(context, transaction, activity);
    }
  });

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
  const userId = viewer.viewerId;
  const target = { postId: post.id, commentId };
  const activity = {
    kind: "commentLike",
    recipientId: authorId,
    actorId: userId,
    ...target,
  } as const;

  await context.database.transaction(async (transaction) => {
    if (isLiked) {
      const like = { commentId, userId, createdAt: viewer.now };
      await transaction.insert(commentLikes).values(like).onConflictDoNothing();
      await recordActivity(context, transaction, activity);
    } else {
      await transaction
        .delete(commentLikes)
        .where(and(eq(commentLikes.commentId, commentId), eq(commentLikes.userId, userId)));
      await removeActivity(context, transaction, activity);
    }
  });
  const audience = { rooms: [getPostRoom(post.id)], actorId: userId, ownerId: authorId };
  context.realtime.emit("comment:changed", target, audience);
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
