import { desc, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { posts } from "../../db/schema/posts.ts";
import { users } from "../../db/schema/users.ts";
import {
  getTimePosition,
  isOlderThan,
  LATEST_POSITION,
  toPage,
  type Page,
  type TimePageQuery,
} from "../../http/pagination.ts";
import { selectOwnAndFolloweeIds } from "../follows/queries.ts";
import { listNearbyCells } from "../geo/geo-cell.ts";
import { isRegularPost, selectPosts, toPost } from "../posts/queries.ts";
import { VIEWER_PLACEHOLDERS, type Viewer } from "../visibility/viewer.ts";
import { canDiscoverUser, canSeePost } from "../visibility/visibility.ts";
import type { FeedPost } from "./schemas.ts";

const rowLimit = sql.placeholder("rowLimit");
const cursor = { createdAt: sql.placeholder("createdAt"), id: sql.placeholder("id") };
const newestFirst = sql`order by created_at desc, id desc`;

/**
 * The newest posts of a set of sources, which are authors or cells. One index probe finds each
 * source's newest post. Once those alone fill a page, nothing older than the last can be on it.
 */
function selectNewestPosts(sources: SQL, isFromSource: SQL, isVisible: SQL): SQL {
  // A subquery, not a join: the planner must not trade the ordered index scan for a hash join.
  const sourcePosts = sql`
    select ${posts.id}, ${posts.createdAt} from ${posts}
    where ${isFromSource} and ${isRegularPost} and ${isOlderThan(posts, cursor)}
      and (select ${isVisible} from ${users} where ${users.id} = ${posts.authorId})`;
  return sql`
    with leading_sources as (
      select source, created_at
      from unnest(${sources}) source, lateral (${sourcePosts} ${newestFirst} limit 1) newest
      ${newestFirst} limit ${rowLimit}
    )
    select newest.* from leading_sources, lateral (
      ${sourcePosts} and ${posts.createdAt} >= (
        select case when count(*) = ${rowLimit} then min(created_at) else '-infinity' end
        from leading_sources)
      ${newestFirst} limit ${rowLimit}
    ) newest`;
}

/** Fan-out on read. Every source is a short index scan, at any depth of the feed. */
function selectFeedPostIds(): SQL {
  const viewer = VIEWER_PLACEHOLDERS;
  const followedPosts = selectNewestPosts(
    selectOwnAndFolloweeIds(viewer),
    sql`${posts.authorId} = source`,
    canSeePost(viewer),
  );
  const nearbyPosts = selectNewestPosts(
    sql`${sql.placeholder("nearbyCells")}::text[]`,
    sql`${posts.geoCell} = source`,
    sql`${canDiscoverUser(viewer)} and ${canSeePost(viewer)}`,
  );
  return sql`array(
    select id from ((${followedPosts}) union (${nearbyPosts})) candidates
    ${newestFirst} limit ${rowLimit})`;
}

const getFeedQuery = definePreparedQuery((database) =>
  selectPosts(database, VIEWER_PLACEHOLDERS)
    .where(sql`${posts.id} = any(${selectFeedPostIds()})`)
    .orderBy(desc(posts.createdAt), desc(posts.id))
    .prepare("feed_page"),
);

export async function getFeedPage(
  context: Context,
  viewer: Viewer,
  geoCell: string | null,
  { limit, cursor = LATEST_POSITION }: TimePageQuery,
): Promise<Page<FeedPost>> {
  const rows = await getFeedQuery(context.database).execute({
    ...viewer,
    ...cursor,
    nearbyCells: geoCell ? listNearbyCells(geoCell) : [],
    rowLimit: limit + 1,
  });
  return toPage(rows, limit, getTimePosition, (row) => ({
    ...toPost(context, row),
    isNearby: !row.author.isFollowing && row.authorId !== viewer.viewerId,
  }));
}
