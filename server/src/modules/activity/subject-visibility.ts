import { sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { activities } from "../../db/schema/activities.ts";
import { comments } from "../../db/schema/comments.ts";
import { posts } from "../../db/schema/posts.ts";
import { users } from "../../db/schema/users.ts";
import type { SqlViewer } from "../visibility/viewer.ts";
import { canSeeComment, canSeeParentComment, canSeePost } from "../visibility/visibility.ts";

const post = alias(posts, "subject_post");
const postAuthor = alias(users, "subject_post_author");
const comment = alias(comments, "subject_comment");

/** Whether the viewer can open the post and the comment of the `activities` row in scope. */
export function canSeeActivitySubject(viewer: SqlViewer): SQL {
  return sql`((${activities.postId} is null or (
      select ${canSeePost(viewer, post, postAuthor)}
      from ${posts} ${post} join ${users} ${postAuthor} on ${postAuthor.id} = ${post.authorId}
      where ${post.id} = ${activities.postId}))
    and (${activities.commentId} is null or (
      select ${canSeeComment(viewer, comment)} and ${canSeeParentComment(viewer, comment)}
      from ${comments} ${comment} where ${comment.id} = ${activities.commentId})))`;
}
