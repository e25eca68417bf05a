import { and, arrayContains, desc, eq, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { geckos } from "../../db/schema/geckos.ts";
import { posts } from "../../db/schema/posts.ts";
import { users } from "../../db/schema/users.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import {
  getTimePosition,
  isOlderThan,
  toPage,
  type Page,
  type TimePageQuery,
} from "../../http/pagination.ts";
import { assertCanSeeUser } from "../users/profile.ts";
import { VIEWER_PLACEHOLDERS, type Viewer } from "../visibility/viewer.ts";
import { canSeeGecko, canSeePost } from "../visibility/visibility.ts";
import { isRegularPost, selectPosts, toPost, type PostRow } from "./queries.ts";
import type { Post } from "./schemas.ts";

/** `rows` is newest first and limited to `limit + 1`. */
export function toPostPage(context: Context, rows: PostRow[], limit: number): Page<Post> {
  return toPage(rows, limit, getTimePosition, (row) => toPost(context, row));
}

/** `name` lets PostgreSQL keep the plan, which takes longer to make than to run. */
async function listNewestPosts(
  context: Context,
  viewer: Viewer,
  { name, condition }: { name: string; condition: SQL },
  { limit, cursor }: TimePageQuery,
): Promise<Page<Post>> {
  const rows = await selectPosts(context.database, viewer)
    .where(and(condition, isRegularPost, isOlderThan(posts, cursor), canSeePost(viewer)))
    .orderBy(desc(posts.createdAt), desc(posts.id))
    .limit(limit + 1)
    .prepare(name)
    .execute();
  return toPostPage(context, rows, limit);
}

export async function listUserPosts(
  context: Context,
  viewer: Viewer,
  userId: string,
  query: TimePageQuery,
): Promise<Page<Post>> {
  await assertCanSeeUser(context.database, viewer, userId);
  return listNewestPosts(
    context,
    viewer,
    { name: "user_posts", condition: eq(posts.authorId, userId) },
    query,
  );
}

export async function listGeckoPosts(
  context: Context,
  viewer: Viewer,
  geckoId: string,
  query: TimePageQuery,
): Promise<Page<Post>> {
  const [gecko] = await context.database
    .select({ id: geckos.id })
    .from(geckos)
    .innerJoin(users, eq(users.id, geckos.ownerId))
    .where(and(eq(geckos.id, geckoId), canSeeGecko(viewer)));
  if (!gecko) throw createNotFoundError("Gecko", geckoId);

  // The first half repeats the predicate of posts_gecko_index.
  const isTagged = sql`${posts.geckoIds} <> '{}' and ${arrayContains(posts.geckoIds, [geckoId])}`;
  return listNewestPosts(context, viewer, { name: "gecko_posts", condition: isTagged }, query);
}

const getPostsByIdQuery = definePreparedQuery((database) =>
  selectPosts(database, VIEWER_PLACEHOLDERS)
    .where(
      sql`${posts.id} = any(${sql.placeholder("postIds")}) and ${canSeePost(VIEWER_PLACEHOLDERS)}`,
    )
    .prepare("list_posts_by_id"),
);

/** Leaves out the posts that the viewer cannot see. */
export async function listPostsById(
  context: Context,
  viewer: Viewer,
  postIds: string[],
): Promise<Page<Post>> {
  const rows = await getPostsByIdQuery(context.database).execute({ ...viewer, postIds });
  return { items: rows.map((row) => toPost(context, row)), nextCursor: null };
}
