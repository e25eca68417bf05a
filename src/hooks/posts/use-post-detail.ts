import { notifyManager, type QueryClient } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";

import { isNotFoundError } from "@/api/api-error";
import { unwrapResponse, type ApiClient } from "@/api/client";
import { postKeys } from "@/api/query-keys/posts";
import { useUserSession } from "@/hooks/session/use-user-session";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { reloadExpandedReplies } from "@/state/posts/expanded-replies";
import { findCachedPost, storeListedPost, type PostDetailPage } from "@/state/posts/post-cache";

/** How many opened posts stay readable offline. */
const CACHED_POST_COUNT = 30;

function evictOldPosts(queryClient: QueryClient) {
  const queryCache = queryClient.getQueryCache();
  const oldQueries = queryCache
    .findAll({ queryKey: postKeys.details, type: "inactive" })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(CACHED_POST_COUNT);
  for (const query of oldQueries) queryCache.remove(query);
}

async function findThread(api: ApiClient, commentId: string | undefined, signal: AbortSignal) {
  if (!commentId) return undefined;
  const request = api.GET("/comments/{id}/thread", { params: { path: { id: commentId } }, signal });
  // The post is worth showing without the linked comment.
  return unwrapResponse(request).catch(() => undefined);
}

function useCachedPost(postId: string) {
  const { queryClient } = useUserSession();
  return useSyncExternalStore(
    (onChange) => queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange)),
    () => findCachedPost(queryClient, postId),
  );
}

/** A post and its comments. The thread of `linkedCommentId` loads with the first page. */
export function usePostDetail(postId: string, linkedCommentId?: string) {
  const { api, queryClient } = useUserSession();
  const path = { id: postId };
  useEffect(() => evictOldPosts(queryClient), [queryClient]);

  async function fetchFirstPage(signal: AbortSignal): Promise<PostDetailPage> {
    const [{ comments, ...post }, linkedThread] = await Promise.all([
      unwrapResponse(api.GET("/posts/{id}", { params: { path }, signal })),
      findThread(api, linkedCommentId, signal),
    ]);
    storeListedPost(queryClient, post);
    if (linkedThread?.postId !== postId)
      return { ...comments, post, missingCommentId: linkedCommentId };

    const isFound = [linkedThread, ...linkedThread.replies.items].some(
      ({ id }) => id === linkedCommentId,
    );
    const otherThreads = comments.items.filter(({ id }) => id !== linkedThread.id);
    const missingCommentId = isFound ? undefined : linkedCommentId;
    return { ...comments, items: [linkedThread, ...otherThreads], post, missingCommentId };
  }

  const query = usePagedQuery<PostDetailPage>({
    queryKey: postKeys.detail(postId),
    async fetchPage({ cursor, signal }) {
      const params = { path, query: { cursor } };
      const page = cursor
        ? await unwrapResponse(api.GET("/posts/{id}/comments", { params, signal }))
        : await fetchFirstPage(signal);
      return reloadExpandedReplies({ api, queryClient }, postId, page, signal);
    },
    staleTime: 0,
    refetchOnWindowFocus: false,
    meta: { persist: true },
  });

  // The list's copy shows at once, and offline, until the post's own response arrives.
  const post = useCachedPost(postId);
  return { post: isNotFoundError(query.error) ? undefined : post, query };
}
