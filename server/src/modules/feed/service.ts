import { desc, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { posts } from "../../db/schema/posts.ts";
import { follows, users } from "../../db/schema/users.ts";
import {
  getTimePosition,
  isOlderThan,
  LATEST_POSITION,
  toPage,
  type Page,
  type TimePageQuery,
} from "../../http/pagination.ts";
import { listNearbyCells } from "../geo/geo-cell.ts";
import { isRegularPost, selectPosts, toPost } from "../posts/queries.ts";
import { VIEWER_PLACEHOLDERS, type Viewer } from "../visibility/viewer.ts";
import { canDiscoverUser, canSeePost } from "../visibility/visibility.ts";
import type { FeedPost } from "./schemas.ts";

/**
 * Fan-out on read: the newest rows of each followed author and of each nearby cell, merged. Every
 * source is one short index scan, so the cost does not depend on the depth of the page.
 */
function selectFeedPostIds() {
  const viewer = VIEWER_PLACEHOLDERS;
  const rowLimit = sql.placeholder("rowLimit");
  const cursor = { createdAt: sql.placeholder("createdAt"), id: sql.placeholder("id") };
  const isCandidate = sql`${isRegularPost} and ${isOlderThan(posts, cursor)} and ${canSeePost(viewer)}`;
  const newestRows = sql`order by ${posts.createdAt} desc, ${posts.id} desc limit ${rowLimit}`;

  const followedPosts = sql`
    select newest.* from ${users}
    cross join lateral (
      select ${posts.id}, ${posts.createdAt} from ${posts}
      where ${posts.authorId} = ${users.id} and ${isCandidate} ${newestRows}
    ) newest
    where ${users.id} = any(array(
      select ${follows.followeeId} from ${follows} where ${follows.followerId} = ${viewer.viewerId}
    ) || ${viewer.viewerId}::uuid)`;

  const nearbyPosts = sql`
    select newest.* from unnest(${sql.placeholder("nearbyCells")}::text[]) nearby_cell
    cross join lateral (
      select ${posts.id}, ${posts.createdAt} from ${posts}
      join ${users} on ${users.id} = ${posts.authorId}
      where ${posts.geoCell} = nearby_cell and ${canDiscoverUser(viewer)} and ${isCandidate}
      ${newestRows}
    ) newest`;

  const pageRows = sql`order by created_at desc, id desc limit ${rowLimit}`;
  return sql`array(
    select id from ((${followedPosts} ${pageRows}) union (${nearbyPosts} ${pageRows})) candidates
    ${pageRows})`;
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
