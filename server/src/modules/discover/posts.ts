import { not } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { posts } from "../../db/schema/posts.ts";
import type { Page } from "../../http/pagination.ts";
import { listPostsById } from "../posts/lists.ts";
import { isRegularPost } from "../posts/queries.ts";
import type { Post } from "../posts/schemas.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { canDiscoverUser, canSeePost } from "../visibility/visibility.ts";
import { containsText, joinConditions } from "./conditions.ts";
import { findPositions, type SearchSource } from "./find-positions.ts";
import { loadPage, sortByIds } from "./load-page.ts";
import { matchesLocation } from "./location-conditions.ts";
import type { PostPageQuery } from "./request-schemas.ts";
import { splitQuery } from "./search-terms.ts";

/** Unlike `canSeePost`, it leaves a hidden post out for its author and for moderators too. */
export function canDiscoverPost(viewer: Viewer) {
  return joinConditions([
    isRegularPost,
    not(posts.hidden),
    canSeePost(viewer),
    canDiscoverUser(viewer),
  ]);
}

export async function searchPosts(
  context: Context,
  viewer: Viewer,
  search: PostPageQuery,
): Promise<Page<Post>> {
  const source: SearchSource = {
    table: posts,
    userId: posts.authorId,
    isInNewestIndex: isRegularPost,
    getCondition: (method) =>
      joinConditions([
        canDiscoverPost(viewer),
        matchesLocation(search),
        ...splitQuery(search.query).map((word) => containsText(posts.searchText, word, method)),
      ]),
  };
  const positions = await findPositions(context.database, viewer, source, {
    ...search,
    sort: "newest",
    limit: search.limit + 1,
  });
  return loadPage(positions, search.limit, async (ids) =>
    sortByIds((await listPostsById(context, viewer, ids)).items, ids),
  );
}
