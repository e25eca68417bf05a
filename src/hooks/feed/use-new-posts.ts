import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { unwrapResponse } from "@/api/client";
import { postKeys } from "@/api/query-keys/posts";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useSocketEvent } from "@/hooks/use-socket-event";
import { useSocketReconnect } from "@/hooks/use-socket-reconnect";
import { refreshCachedPosts } from "@/state/posts/post-cache";

type FeedHead = { postIds: string[]; hasNextPage: boolean };

const EMPTY_HEAD: FeedHead = { postIds: [], hasNextPage: false };

/**
 * Counts the posts that a refresh would add to a feed which shows `shownPostIds`. Events announce
 * them one by one; after a reconnect or a follow, the server's first page is compared instead.
 */
export function useNewPosts(shownPostIds: readonly string[]) {
  const session = useUserSession();
  const { api, queryClient } = session;
  const [announcedIds, setAnnouncedIds] = useState<string[]>([]);

  const { data: head, refetch: checkHead } = useQuery({
    queryKey: postKeys.feedHead,
    queryFn: async ({ signal }): Promise<FeedHead> => {
      const { items, nextCursor } = await unwrapResponse(api.GET("/feed", { signal }));
      return { postIds: items.map(({ id }) => id), hasNextPage: nextCursor !== null };
    },
    initialData: EMPTY_HEAD,
    staleTime: Infinity,
  });

  function forgetPosts(postIds: readonly string[]) {
    const isKept = (id: string) => !postIds.includes(id);
    setAnnouncedIds((ids) => ids.filter(isKept));
    queryClient.setQueryData<FeedHead>(
      postKeys.feedHead,
      (cached) => cached && { ...cached, postIds: cached.postIds.filter(isKept) },
    );
  }

  useSocketEvent("feed:new", ({ postId }) => setAnnouncedIds((ids) => [...ids, postId]));
  useSocketEvent("post:deleted", ({ postId }) => forgetPosts([postId]));
  useSocketReconnect(() => {
    void checkHead();
    void refreshCachedPosts(session, shownPostIds);
  });

  const isNew = (id: string) => !shownPostIds.includes(id);
  const knownIds = [...new Set([...announcedIds, ...head.postIds])];
  return {
    newPostCount: knownIds.filter(isNew).length,
    /** A whole page is new, so more posts may lie behind it. */
    isCountIncomplete: head.hasNextPage && head.postIds.length > 0 && head.postIds.every(isNew),
    /** Forgets the posts known so far, but none that arrive after this render. */
    clearNewPosts: () => forgetPosts(knownIds),
  };
}
