import type { InfiniteData, QueryClient } from "@tanstack/react-query";

import { unwrapResponse } from "@/api/client";
import { keeperKeys } from "@/api/query-keys/keepers";
import { postKeys } from "@/api/query-keys/posts";
import type { Page, Schemas } from "@/api/types";
import type { UserSession } from "@/state/session/user-session";
import { compareByCreation } from "@/utils/posts/ordering";

import { updateCachedPages, updatePageItem } from "./paged-cache";

type Post = Schemas["Post"];

/** A page of an opened post's comments. The first page also holds the post. */
export type PostDetailPage = Page<Schemas["CommentThread"]> & {
  post?: Post;
  /** The comment that a link asked for and that the user cannot see. */
  missingCommentId?: string;
};

const POST_BATCH_SIZE = 50;

export function findCachedPost(queryClient: QueryClient, postId: string): Post | undefined {
  const detail = queryClient.getQueryData<InfiniteData<PostDetailPage>>(postKeys.detail(postId));
  return (
    detail?.pages[0]?.post ??
    queryClient
      .getQueriesData<InfiniteData<Page<Post>>>({ queryKey: postKeys.lists })
      .flatMap(([, data]) => data?.pages.flatMap(({ items }) => items) ?? [])
      .find(({ id }) => id === postId)
  );
}

function updateListedPost(
  queryClient: QueryClient,
  postId: string,
  update: (post: Post) => Post | null,
) {
  updateCachedPages<Page<Post>>(queryClient, postKeys.lists, (pages) =>
    pages.map((page) => updatePageItem(page, postId, update)),
  );
}

/** Changes every cached copy of a post. All other posts keep their identity. */
export function updateCachedPost(
  queryClient: QueryClient,
  postId: string,
  update: (post: Post) => Post,
) {
  updateListedPost(queryClient, postId, update);
  updateCachedPages<PostDetailPage>(queryClient, postKeys.detail(postId), (pages) =>
    pages.map((page) => (page.post ? { ...page, post: update(page.post) } : page)),
  );
}

/** Merges, because a list can add fields of its own, such as the feed's `isNearby`. */
export function storePost(queryClient: QueryClient, post: Post) {
  updateCachedPost(queryClient, post.id, (cachedPost) => ({ ...cachedPost, ...post }));
}

export function storeListedPost(queryClient: QueryClient, post: Post) {
  updateListedPost(queryClient, post.id, (cachedPost) => ({ ...cachedPost, ...post }));
}

export function removeCachedPost(queryClient: QueryClient, postId: string) {
  updateListedPost(queryClient, postId, () => null);
  void queryClient.resetQueries({ queryKey: postKeys.detail(postId) });
}

function containsPost(pages: Page<Post>[], postId: string) {
  return pages.some(({ items }) => items.some(({ id }) => id === postId));
}

/** Puts a cached post at the top of the saved list, once. */
export function insertSavedPost(queryClient: QueryClient, postId: string) {
  const post = findCachedPost(queryClient, postId);
  if (!post) return;
  updateCachedPages<Page<Post>>(queryClient, postKeys.saved, (pages) => {
    if (containsPost(pages, postId)) return pages;
    return pages.map((page, pageIndex) =>
      pageIndex === 0 ? { ...page, items: [post, ...page.items] } : page,
    );
  });
}

/** Puts the user's new post at the top of their feed and profile, once. */
export function insertOwnPost(queryClient: QueryClient, post: Post) {
  function insertIntoPages(pages: Page<Post>[]) {
    if (containsPost(pages, post.id)) return pages;
    return pages.map((page, pageIndex) => {
      if (pageIndex > 0) return page;
      return { ...page, items: [post, ...page.items].sort(compareByCreation).reverse() };
    });
  }

  updateCachedPages(queryClient, postKeys.feed, insertIntoPages);
  updateCachedPages(queryClient, postKeys.userPosts(post.authorId), insertIntoPages);
  for (const gecko of post.geckos) {
    updateCachedPages(queryClient, postKeys.geckoPosts(gecko.id), insertIntoPages);
  }
  void queryClient.invalidateQueries({ queryKey: keeperKeys.profiles });
}

/** Reloads those of `postIds` that are cached, and drops the ones that are no longer visible. */
export async function refreshCachedPosts(
  { api, queryClient }: Pick<UserSession, "api" | "queryClient">,
  postIds: readonly string[],
) {
  const cachedIds = postIds.filter((postId) => findCachedPost(queryClient, postId));
  for (let offset = 0; offset < cachedIds.length; offset += POST_BATCH_SIZE) {
    const ids = cachedIds.slice(offset, offset + POST_BATCH_SIZE);
    const request = api.GET("/posts", { params: { query: { ids: ids.join(",") } } });
    // After a failure the cached copies stay until the next event or refresh.
    const page = await unwrapResponse(request).catch(() => undefined);
    if (!page) return;

    for (const postId of ids) {
      const post = page.items.find(({ id }) => id === postId);
      if (post) storePost(queryClient, post);
      else removeCachedPost(queryClient, postId);
    }
  }
}
