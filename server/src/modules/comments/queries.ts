import { and, eq, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Context } from "../../context.ts";
import type { QueryExecutor } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { commentLikes, comments } from "../../db/schema/comments.ts";
import { posts } from "../../db/schema/posts.ts";
import { users } from "../../db/schema/users.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import { countLikes, hasViewerRow } from "../likes/counts.ts";
import { selectVisibleMentions } from "../mentions/queries.ts";
import { postReferenceFields } from "../posts/queries.ts";
import { selectUserSummary, toUserSummary } from "../users/summary.ts";
import { VIEWER_PLACEHOLDERS, type Viewer } from "../visibility/viewer.ts";
import { canSeeComment, canSeeParentComment, canSeePost } from "../visibility/visibility.ts";
import { countReplies } from "./counts.ts";
import type { Comment } from "./schemas.ts";

const viewer = VIEWER_PLACEHOLDERS;
const postAuthors = alias(users, "post_authors");

const isLikeOfComment = eq(commentLikes.commentId, comments.id);

/** The fields of a `CommentRow` but its author, for a prepared query. */
export const commentFields = {
  id: comments.id,
  postId: comments.postId,
  parentId: comments.parentId,
  authorId: comments.authorId,
  text: comments.text,
  mentions: selectVisibleMentions(viewer, comments.mentions),
  likeCount: countLikes(viewer, commentLikes, isLikeOfComment),
  isLiked: hasViewerRow(viewer, commentLikes, isLikeOfComment),
  replyCount: countReplies(viewer, comments.id),
  hidden: comments.hidden,
  underReview: comments.underReview,
  editedAt: comments.editedAt,
  deletedAt: comments.deletedAt,
  createdAt: comments.createdAt,
};

/** The start of a prepared query for comments, with their authors in `users`. */
export function selectComments(executor: QueryExecutor) {
  return executor
    .select({ ...commentFields, author: selectUserSummary() })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId));
}

export type CommentRow = Awaited<ReturnType<typeof selectComments>>[number];

export function toComment(context: Context, row: CommentRow): Comment {
  return {
    id: row.id,
    postId: row.postId,
    parentId: row.parentId,
    authorId: row.authorId,
    author: toUserSummary(context, row.author),
    text: row.text,
    mentions: row.mentions,
    likeCount: row.likeCount,
    isLiked: row.isLiked,
    hidden: row.hidden,
    underReview: row.underReview,
    editedAt: row.editedAt,
    createdAt: row.createdAt,
  };
}

const isRequestedComment = eq(comments.id, sql.placeholder("commentId"));

const getCommentRowQuery = definePreparedQuery((database) =>
  selectComments(database).where(isRequestedComment).prepare("find_comment_row"),
);

/** Applies no visibility rule: the caller checks access. */
export async function findCommentRow(
  context: Context,
  viewer: Viewer,
  commentId: string,
): Promise<CommentRow | undefined> {
  const [row] = await getCommentRowQuery(context.database).execute({ ...viewer, commentId });
  return row;
}

const getCommentReferenceQuery = definePreparedQuery((database) =>
  database
    .select({
      id: comments.id,
      parentId: comments.parentId,
      authorId: comments.authorId,
      text: comments.text,
      mentions: comments.mentions,
      post: postReferenceFields,
    })
    .from(comments)
    .innerJoin(posts, eq(posts.id, comments.postId))
    .innerJoin(postAuthors, eq(postAuthors.id, posts.authorId))
    .where(
      and(
        isRequestedComment,
        canSeeComment(viewer),
        canSeeParentComment(viewer),
        canSeePost(viewer, posts, postAuthors),
      ),
    )
    .prepare("find_comment_reference"),
);

/** Finds a comment only if the viewer can see it, its top-level comment and its post. */
export async function findCommentReference(context: Context, viewer: Viewer, commentId: string) {
  const [comment] = await getCommentReferenceQuery(context.database).execute({
    ...viewer,
    commentId,
  });
  return comment;
}

export async function getCommentReference(context: Context, viewer: Viewer, commentId: string) {
  const comment = await findCommentReference(context, viewer, commentId);
  if (!comment) throw createNotFoundError("Comment", commentId);
  return comment;
}
