import { and, eq, isNull, ne, or, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { comments } from "../../db/schema/comments.ts";
import { posts } from "../../db/schema/posts.ts";
import { users } from "../../db/schema/users.ts";
import { selectSubquery } from "../../db/sql.ts";
import { runTransaction } from "../../db/transaction.ts";
import { ApiError, createIdConflictError, createNotFoundError } from "../../http/api-error.ts";
import { getPostRoom } from "../../realtime/rooms.ts";
import { recordActivity } from "../activity/record-activity.ts";
import type { Mention } from "../mentions/schemas.ts";
import { recordMentions, resolveEditedMentions, resolveMentions } from "../mentions/service.ts";
import { listPostRooms } from "../posts/audience.ts";
import { getPostReference, postReferenceFields, type PostReference } from "../posts/queries.ts";
import { selectUserSummary, type UserSummaryRow } from "../users/summary.ts";
import type { Viewer } from "../visibility/viewer.ts";
import type { COMMENT_EVENTS } from "./events.ts";
import {
  commentFields,
  findCommentReference,
  findCommentRow,
  getCommentReference,
  toComment,
} from "./queries.ts";
import type { Comment, CreateComment, CreatedComment } from "./schemas.ts";

/** An edit matters only inside the post; the other events change the count that feeds show. */
function emitCommentEvent(
  context: Context,
  name: keyof typeof COMMENT_EVENTS,
  comment: { id: string; authorId: string },
  post: PostReference,
): void {
  const rooms = name === "comment:changed" ? [getPostRoom(post.id)] : listPostRooms(post);
  const audience = { rooms, actorId: comment.authorId, ownerId: post.authorId };
  context.realtime.emit(name, { postId: post.id, commentId: comment.id }, audience);
}

async function getAnsweredComment(
  context: Context,
  viewer: Viewer,
  postId: string,
  parentId: string,
) {
  const comment = await findCommentReference(context, viewer, parentId);
  if (comment?.post.id === postId) return comment;
  const detail = `parentId ${parentId} is not a visible comment on post ${postId}`;
  throw new ApiError("parent_comment_not_found", detail, { field: "parentId" });
}

/** Each recipient gets one entry: a reply outranks a comment, which outranks a mention. */
async function recordCommentActivity(
  context: Context,
  transaction: Transaction,
  comment: { id: string; postId: string; authorId: string; mentions: Mention[] },
  postAuthorId: string,
  answeredAuthorId: string | undefined,
): Promise<void> {
  const source = { actorId: comment.authorId, postId: comment.postId, commentId: comment.id };
  if (answeredAuthorId) {
    await recordActivity(context, transaction, {
      kind: "reply",
      recipientId: answeredAuthorId,
      ...source,
    });
  }
  if (postAuthorId !== answeredAuthorId) {
    await recordActivity(context, transaction, {
      kind: "comment",
      recipientId: postAuthorId,
      ...source,
    });
  }
  const notifiedUserIds = [postAuthorId, answeredAuthorId ?? postAuthorId];
  await recordMentions(context, transaction, source, comment.mentions, notifiedUserIds);
}

const getInsertCommentQuery = definePreparedQuery((database) =>
  database
    .insert(comments)
    .values({
      id: sql.placeholder("id"),
      postId: sql.placeholder("postId"),
      parentId: sql.placeholder("parentId"),
      authorId: sql.placeholder("authorId"),
      text: sql.placeholder("text"),
      mentions: sql.placeholder("mentions"),
      createdAt: sql.placeholder("createdAt"),
    })
    .onConflictDoNothing()
    .returning({
      ...commentFields,
      author: selectSubquery<UserSummaryRow>(
        sql`select ${selectUserSummary()} from ${users} where ${users.id} = ${comments.authorId}`,
      ),
    })
    .prepare("insert_comment"),
);

/** Resolves to the new row, or to undefined when a comment with its id exists already. */
async function publishComment(
  context: Context,
  viewer: Viewer,
  postId: string,
  input: CreateComment,
) {
  const post = await getPostReference(context, viewer, postId);
  const answered = input.parentId
    ? await getAnsweredComment(context, viewer, postId, input.parentId)
    : undefined;
  const comment = {
    id: input.id,
    postId,
    parentId: answered?.parentId ?? answered?.id ?? null,
    authorId: viewer.viewerId,
    text: input.text,
    mentions: await resolveMentions(context.database, viewer, input.text),
    createdAt: viewer.now,
  };

  const insertedRow = await runTransaction(context.database, async (transaction) => {
    const [row] = await getInsertCommentQuery(transaction.connection).execute({
      ...viewer,
      ...comment,
    });
    if (!row) return undefined;
    await recordCommentActivity(context, transaction, comment, post.authorId, answered?.authorId);
    return row;
  });
  if (insertedRow) emitCommentEvent(context, "comment:new", comment, post);
  return insertedRow;
}

export async function createComment(
  context: Context,
  viewer: Viewer,
  postId: string,
  input: CreateComment,
): Promise<CreatedComment> {
  const insertedRow = await publishComment(context, viewer, postId, input).catch(
    async (error: unknown) => {
      // A replay succeeds even when its post or its parent has gone since.
      const isReplay =
        error instanceof ApiError && (await findCommentRow(context, viewer, input.id));
      if (!isReplay) throw error;
    },
  );
  const row = insertedRow ?? (await findCommentRow(context, viewer, input.id));
  if (row?.authorId !== viewer.viewerId || row.postId !== postId) {
    throw createIdConflictError("Comment", input.id);
  }
  return { ...toComment(context, row), isDeleted: row.deletedAt !== null };
}

export async function updateComment(
  context: Context,
  viewer: Viewer,
  commentId: string,
  text: string,
): Promise<Comment> {
  const comment = await getCommentReference(context, viewer, commentId);
  if (comment.authorId !== viewer.viewerId) throw createNotFoundError("Comment", commentId);

  const mentions = await resolveEditedMentions(context.database, viewer, comment, text);
  await runTransaction(context.database, async (transaction) => {
    const { rowCount } = await transaction
      .update(comments)
      .set({ text, mentions, editedAt: viewer.now })
      .where(and(eq(comments.id, commentId), ne(comments.text, text), isNull(comments.deletedAt)));
    if (!rowCount) return;
    const source = { actorId: comment.authorId, postId: comment.post.id, commentId };
    const notifiedUserIds = comment.mentions.map(({ userId }) => userId);
    await recordMentions(context, transaction, source, mentions, notifiedUserIds);
    transaction.afterCommit(() =>
      emitCommentEvent(context, "comment:changed", comment, comment.post),
    );
  });

  const row = await findCommentRow(context, viewer, commentId);
  if (!row) throw createNotFoundError("Comment", commentId);
  return toComment(context, row);
}

/** For the comment's author and the post's author. Replies go with their top-level comment. */
export async function deleteComment(
  context: Context,
  viewer: Viewer,
  commentId: string,
): Promise<void> {
  const { viewerId, now } = viewer;
  const [comment] = await context.database
    .select({ id: comments.id, authorId: comments.authorId, post: postReferenceFields })
    .from(comments)
    .innerJoin(posts, eq(posts.id, comments.postId))
    .where(
      and(
        eq(comments.id, commentId),
        or(eq(comments.authorId, viewerId), eq(posts.authorId, viewerId)),
      ),
    );
  if (!comment) throw createNotFoundError("Comment", commentId);

  const isInThread = or(eq(comments.id, commentId), eq(comments.parentId, commentId));
  const { rowCount } = await context.database
    .update(comments)
    .set({ text: "", mentions: [], deletedAt: now })
    .where(and(isInThread, isNull(comments.deletedAt)));
  if (rowCount) emitCommentEvent(context, "comment:deleted", comment, comment.post);
}
