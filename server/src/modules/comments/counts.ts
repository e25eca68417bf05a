import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { comments } from "../../db/schema/comments.ts";
import { selectSubquery } from "../../db/sql.ts";
import type { SqlViewer } from "../visibility/viewer.ts";
import { canSeeComment } from "../visibility/visibility.ts";

const countedReplies = alias(comments, "counted_replies");
const countedThreads = alias(comments, "counted_threads");

export function countReplies(viewer: SqlViewer, parentId: SQLWrapper): SQL<number> {
  return selectSubquery(sql`select count(*)::int from ${comments} ${countedReplies}
    where ${countedReplies.parentId} = ${parentId}
      and ${canSeeComment(viewer, countedReplies)}`);
}

/** Counts comments and replies. A reply is visible only while its top-level comment is. */
export function countComments(viewer: SqlViewer, postId: SQLWrapper): SQL<number> {
  return selectSubquery(sql`
    select coalesce(sum(1 + ${countReplies(viewer, countedThreads.id)}), 0)::int
    from ${comments} ${countedThreads}
    where ${countedThreads.postId} = ${postId} and ${countedThreads.parentId} is null
      and ${canSeeComment(viewer, countedThreads)}`);
}
