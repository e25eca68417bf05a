import { and, desc, eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { posts, savedPosts } from "../../db/schema/posts.ts";
import { users } from "../../db/schema/users.ts";
import { isOlderThan, toPage, type Page, type TimePageQuery } from "../../http/pagination.ts";
import { getPostReference, selectPostFields, toPost } from "../posts/queries.ts";
import type { Post } from "../posts/schemas.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { canSeePost } from "../visibility/visibility.ts";

export async function savePost(context: Context, viewer: Viewer, postId: string): Promise<void> {
  await getPostReference(context, viewer, postId);
  await context.database
    .insert(savedPosts)
    .values({ postId, userId: viewer.viewerId, createdAt: viewer.now })
    .onConflictDoNothing();
}

export async function unsavePost(context: Context, viewer: Viewer, postId: string): Promise<void> {
  await context.database
    .delete(savedPosts)
    .where(and(eq(savedPosts.postId, postId), eq(savedPosts.userId, viewer.viewerId)));
}

export async function listSavedPosts(
  context: Context,
  viewer: Viewer,
  { limit, cursor }: TimePageQuery,
): Promise<Page<Post>> {
  const position = { createdAt: savedPosts.createdAt, id: savedPosts.postId };
  const rows = await context.database
    .select({ ...selectPostFields(viewer), savedAt: savedPosts.createdAt })
    .from(savedPosts)
    .innerJoin(posts, eq(posts.id, savedPosts.postId))
    .innerJoin(users, eq(users.id, posts.authorId))
    .where(
      and(
        eq(savedPosts.userId, viewer.viewerId),
        isOlderThan(position, cursor),
        canSeePost(viewer),
      ),
    )
    .orderBy(desc(position.createdAt), desc(position.id))
    .limit(limit + 1)
    .prepare("saved_posts")
    .execute();
  return toPage(
    rows,
    limit,
    ({ savedAt, id }) => ({ createdAt: savedAt, id }),
    (row) => toPost(context, row),
  );
}
