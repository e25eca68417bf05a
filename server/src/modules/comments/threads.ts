import { and, asc, eq, isNull, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { QueryExecutor } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { comments } from "../../db/schema/comments.ts";
import { users } from "../../db/schema/users.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import {
  getTimePosition,
  isNewerThan,
  toPage,
  type Page,
  type TimePageQuery,
  type TimePosition,
} from "../../http/pagination.ts";
import { getPost, getPostReference } from "../posts/queries.ts";
import { VIEWER_PLACEHOLDERS, type Viewer } from "../visibility/viewer.ts";
import { canSeeComment } from "../visibility/visibility.ts";
import {
  findCommentReference,
  findCommentRow,
  getCommentReference,
  selectComments,
  toComment,
  type CommentRow,
} from "./queries.ts";
import type { Comment, CommentThread, PostDetail } from "./schemas.ts";

const FIRST_PAGE_SIZE = 20;
const REPLY_PREVIEW_COUNT = 2;

/** The position before the first page of an oldest-first list. */
const EARLIEST_POSITION: TimePosition = {
  createdAt: new Date(0),
  id: "00000000-0000-0000-0000-000000000000",
};

const isVisible = canSeeComment(VIEWER_PLACEHOLDERS);

function selectCommentPage(executor: QueryExecutor, condition: SQL | undefined) {
  const cursor = { createdAt: sql.placeholder("createdAt"), id: sql.placeholder("id") };
  return selectComments(executor)
    .where(and(condition, isNewerThan(comments, cursor), isVisible))
    .orderBy(asc(comments.createdAt), asc(comments.id))
    .limit(sql.placeholder("rowLimit"));
}

const getThreadPageQuery = definePreparedQuery((database) =>
  selectCommentPage(
    database,
    and(eq(comments.postId, sql.placeholder("postId")), isNull(comments.parentId)),
  ).prepare("comment_thread_page"),
);

const getReplyPageQuery = definePreparedQuery((database) =>
  selectCommentPage(database, eq(comments.parentId, sql.placeholder("parentId"))).prepare(
    "reply_page",
  ),
);

const getReplyPreviewsQuery = definePreparedQuery((database) =>
  selectComments(database)
    .where(
      sql`${comments.id} = any(array(
        select preview.id from unnest(${sql.placeholder("parentIds")}::uuid[]) thread_id
        cross join lateral (
          select ${comments.id} from ${comments} join ${users} on ${users.id} = ${comments.authorId}
          where ${comments.parentId} = thread_id and ${isVisible}
          order by ${comments.createdAt}, ${comments.id}
          limit ${sql.raw(String(REPLY_PREVIEW_COUNT + 1))}
        ) preview))`,
    )
    .orderBy(asc(comments.createdAt), asc(comments.id))
    .prepare("reply_previews"),
);

/** Loads the first replies of all `rows` in one statement and returns the mapper for those rows. */
async function createThreadMapper(context: Context, viewer: Viewer, rows: CommentRow[]) {
  const parentIds = rows.filter(({ replyCount }) => replyCount > 0).map(({ id }) => id);
  const replyRows =
    parentIds.length > 0
      ? await getReplyPreviewsQuery(context.database).execute({ ...viewer, parentIds })
      : [];

  return (row: CommentRow): CommentThread => ({
    ...toComment(context, row),
    replyCount: row.replyCount,
    replies: toCommentPage(
      context,
      replyRows.filter(({ parentId }) => parentId === row.id),
      REPLY_PREVIEW_COUNT,
    ),
  });
}

function toCommentPage(context: Context, rows: CommentRow[], limit: number): Page<Comment> {
  return toPage(rows, limit, getTimePosition, (row) => toComment(context, row));
}

async function getThreadPage(
  context: Context,
  viewer: Viewer,
  postId: string,
  { limit, cursor = EARLIEST_POSITION }: TimePageQuery,
): Promise<Page<CommentThread>> {
  const parameters = { ...viewer, ...cursor, postId, rowLimit: limit + 1 };
  const rows = await getThreadPageQuery(context.database).execute(parameters);
  return toPage(rows, limit, getTimePosition, await createThreadMapper(context, viewer, rows));
}

export async function getPostDetail(
  context: Context,
  viewer: Viewer,
  postId: string,
): Promise<PostDetail> {
  const post = await getPost(context, viewer, postId);
  const comments = await getThreadPage(context, viewer, postId, { limit: FIRST_PAGE_SIZE });
  return { ...post, comments };
}

export async function listThreads(
  context: Context,
  viewer: Viewer,
  postId: string,
  query: TimePageQuery,
): Promise<Page<CommentThread>> {
  await getPostReference(context, viewer, postId);
  return getThreadPage(context, viewer, postId, query);
}

export async function listReplies(
  context: Context,
  viewer: Viewer,
  parentId: string,
  { limit, cursor = EARLIEST_POSITION }: TimePageQuery,
): Promise<Page<Comment>> {
  await getCommentReference(context, viewer, parentId);
  const parameters = { ...viewer, ...cursor, parentId, rowLimit: limit + 1 };
  const rows = await getReplyPageQuery(context.database).execute(parameters);
  return toCommentPage(context, rows, limit);
}

/**
 * The thread that `commentId` starts or belongs to. A requested reply follows the first replies
 * wherever it stands in the thread, and is absent when the viewer cannot see it.
 */
export async function getThread(
  context: Context,
  viewer: Viewer,
  commentId: string,
): Promise<CommentThread> {
  const row = await findCommentRow(context, viewer, commentId);
  const threadRow = row?.parentId ? await findCommentRow(context, viewer, row.parentId) : row;
  if (!row || !threadRow || !(await findCommentReference(context, viewer, threadRow.id))) {
    throw createNotFoundError("Comment", commentId);
  }

  const toThread = await createThreadMapper(context, viewer, [threadRow]);
  const thread = toThread(threadRow);
  const isListed = [thread, ...thread.replies.items].some(({ id }) => id === commentId);
  if (!isListed && (await findCommentReference(context, viewer, commentId))) {
    thread.replies.items.push(toComment(context, row));
  }
  return thread;
}
