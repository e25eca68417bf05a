import { unwrapResponse } from "@/api/client";
import { postKeys } from "@/api/query-keys/posts";
import { usePendingOperations } from "@/hooks/offline-queue/use-queue-items";
import { useUserSession } from "@/hooks/session/use-user-session";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { findCachedPost } from "@/state/posts/post-cache";

/** Fills whole rows of a three-column grid. */
const GRID_PAGE_SIZE = 24;

export function useUserPosts(userId: string, { enabled = true } = {}) {
  const session = useUserSession();
  return usePagedQuery({
    queryKey: postKeys.userPosts(userId),
    enabled,
    meta: { persist: userId === session.userId },
    fetchPage: ({ cursor, signal }) => {
      const params = { path: { id: userId }, query: { cursor, limit: GRID_PAGE_SIZE } };
      return unwrapResponse(session.api.GET("/users/{id}/posts", { params, signal }));
    },
  });
}

export function useGeckoPosts(geckoId: string, { enabled = true } = {}) {
  const { api } = useUserSession();
  return usePagedQuery({
    queryKey: postKeys.geckoPosts(geckoId),
    enabled,
    fetchPage: ({ cursor, signal }) => {
      const params = { path: { id: geckoId }, query: { cursor, limit: GRID_PAGE_SIZE } };
      return unwrapResponse(api.GET("/geckos/{id}/posts", { params, signal }));
    },
  });
}

export function useHashtagPosts(tag: string) {
  const { api } = useUserSession();
  return usePagedQuery({
    queryKey: postKeys.hashtagPosts(tag),
    fetchPage: ({ cursor, signal }) => {
      const params = { path: { tag }, query: { cursor } };
      return unwrapResponse(api.GET("/hashtags/{tag}/posts", { params, signal }));
    },
  });
}

/** The saved posts, after those whose save has not been sent yet. */
export function useSavedPosts() {
  const { api, queryClient } = useUserSession();
  const query = usePagedQuery({
    queryKey: postKeys.saved,
    staleTime: 0,
    meta: { persist: true },
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET("/me/saved-posts", { params: { query: { cursor } }, signal })),
  });
  const pendingPosts = usePendingOperations("setPostSave")
    .map(({ operation }) => operation.payload)
    .filter(({ postId, isSaved }) => isSaved && !query.items.some(({ id }) => id === postId))
    .flatMap(({ postId }) => findCachedPost(queryClient, postId) ?? [])
    .reverse();
  return { ...query, items: [...pendingPosts, ...query.items] };
}

export function usePostLikers(postId: string) {
  const { api } = useUserSession();
  return usePagedQuery({
    queryKey: postKeys.likers(postId),
    staleTime: 0,
    fetchPage: ({ cursor, signal }) => {
      const params = { path: { id: postId }, query: { cursor } };
      return unwrapResponse(api.GET("/posts/{id}/likes", { params, signal }));
    },
  });
}
