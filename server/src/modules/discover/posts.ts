import { and, desc, eq, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { posts } from "../../db/schema/posts.ts";
import { users } from "../../db/schema/users.ts";
import { getTimePosition, isOlderThan, toPage, type Page } from "../../http/pagination.ts";
import { listPostsById } from "../posts/lists.ts";
import { isRegularPost } from "../posts/queries.ts";
import type { Post } from "../posts/schemas.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { canDiscoverUser, canSeePost } from "../visibility/visibility.ts";
import { containsIndexedText, containsText, matchesLocation } from "./conditions.ts";
import type { PostPageQuery } from "./request-schemas.ts";
import { sortByIds } from "./search-results.ts";
import { splitQuery } from "./search-terms.ts";

const RECENT_POST_COUNT = 5000;

function findNewestPosts(
  context: Context,
  viewer: Viewer,
  search: PostPageQuery,
  conditions: SQL[],
) {
  return context.database
    .select({ id: posts.id, createdAt: posts.createdAt })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .where(
      and(
        isRegularPost,
        isOlderThan(posts, search.cursor),
        sql`not ${posts.hidden}`,
        canSeePost(viewer),
        canDiscoverUser(viewer),
        matchesLocation(search),
        ...conditions,
      ),
    )
    .orderBy(desc(posts.createdAt), desc(posts.id))
    .limit(search.limit + 1);
}

/**
 * The bigram index returns every match before any can be sorted, which is slow for a common word.
 * A common word fills its page from the most recent posts, so the index serves only the others.
 */
async function findMatchingPosts(context: Context, viewer: Viewer, search: PostPageQuery) {
  const words = splitQuery(search.query);
  if (words.length === 0) return findNewestPosts(context, viewer, search, []);

  const isRecent = sql`${posts.createdAt} >= coalesce((
    select ${posts.createdAt} from ${posts} where ${isRegularPost} and ${isOlderThan(posts, search.cursor)}
    order by ${posts.createdAt} desc offset ${RECENT_POST_COUNT} limit 1), '-infinity')`;
  const recentPosts = await findNewestPosts(context, viewer, search, [
    isRecent,
    ...words.map((word) => containsText(posts.searchText, word)),
  ]);
  if (recentPosts.length > search.limit) return recentPosts;

  const indexedConditions = words.map((word) => containsIndexedText(posts.searchText, word));
  return findNewestPosts(context, viewer, search, indexedConditions);
}

export async function searchPosts(
  context: Context,
  viewer: Viewer,
  search: PostPageQuery,
): Promise<Page<Post>> {
  const rows = await findMatchingPosts(context, viewer, search);
  const { items: ids, nextCursor } = toPage(rows, search.limit, getTimePosition, (row) => row.id);
  const { items } = await listPostsById(context, viewer, ids);
  return { items: sortByIds(items, ids), nextCursor };
}
