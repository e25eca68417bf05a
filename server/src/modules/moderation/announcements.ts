import { eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { reports } from "../../db/schema/moderation.ts";
import { posts } from "../../db/schema/posts.ts";
import { getAuthorRoom, getPostRoom, getUserRoom } from "../../realtime/rooms.ts";
import { emitPostEvent, listPostRooms } from "../posts/audience.ts";
import type { PostReference } from "../posts/queries.ts";
import type { Target } from "../safety/schemas.ts";
import { hasTarget } from "./targets.ts";

async function findPost(transaction: Transaction, postId: string | undefined) {
  if (!postId) return undefined;
  const [post] = await transaction.select().from(posts).where(eq(posts.id, postId));
  return post;
}

/** `post` is the target itself, or the post that a reported comment is on. */
function listReaderRooms({ targetType }: Target, authorId: string, post?: PostReference) {
  switch (targetType) {
    case "post":
      return post ? listPostRooms(post) : [];
    case "comment":
      return post ? [getPostRoom(post.id)] : [];
    case "user":
    case "gecko":
      return [getAuthorRoom(authorId)];
    case "message":
      return [];
  }
}

/** Tells the author, the reporters and whoever is likely to have the target on screen. */
export async function announceTargetVisibility(
  context: Context,
  transaction: Transaction,
  target: Target,
  isHidden: boolean,
): Promise<void> {
  const { targetType, targetId } = target;
  const targetReports = await transaction
    .select({
      reporterId: reports.reporterId,
      authorId: reports.authorId,
      snapshot: reports.snapshot,
    })
    .from(reports)
    .where(hasTarget(reports, target));
  const [firstReport] = targetReports;
  if (!firstReport) return;

  const { authorId, snapshot } = firstReport;
  const post = await findPost(transaction, targetType === "post" ? targetId : snapshot?.postId);
  const rooms = [
    getUserRoom(authorId),
    ...targetReports.flatMap(({ reporterId }) => (reporterId ? [getUserRoom(reporterId)] : [])),
    ...listReaderRooms(target, authorId, post),
  ];
  transaction.afterCommit(() => {
    const payload = { targetType, targetId, authorId, isHidden };
    context.realtime.emit("content:visibility", payload, {
      rooms,
      actorId: authorId,
      postAuthorId: post?.authorId,
    });
    // The post's comment count has changed.
    if (targetType === "comment" && post) emitPostEvent(context, "post:changed", post);
  });
}
