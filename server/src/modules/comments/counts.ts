import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { comments } from "../../db/schema/comments.ts";
import { selectSubquery } from "../../db/sql.ts";
import type { SqlViewer } from "../visibility/viewer.ts";
import { canSeeComment, canSeeParentComment } from "../visibility/visibility.ts";

const countedReplies = alias(comments, "counted_replies");
const countedComments = alias(comments, "counted_comments");

export function countReplies(viewer: SqlViewer, parentId: SQLWrapper): SQL<number> {
  return selectSubquery(sql`select count(*)::int from ${comments} ${countedReplies}
    where ${countedReplies.parentId} = ${parentId}
      and ${canSeeComment(viewer, countedReplies)}`);
}

/** Counts comments and replies. */
export function countComments(viewer: SqlViewer, postId: SQLWrapper): SQL<number> {
  return selectSubquery(sql`select count(*)::int from ${comments} ${countedComments}
    where ${countedComments.postId} = ${postId} and ${canSeeComment(viewer, countedComments)}
      and ${canSeeParentComment(viewer, countedComments)}`);
}
