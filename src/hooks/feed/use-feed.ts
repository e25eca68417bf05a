import { onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { unwrapResponse } from "@/api/client";
import { postKeys } from "@/api/query-keys/posts";
import { storyKeys } from "@/api/query-keys/stories";
import { usePendingOperations } from "@/hooks/offline-queue/use-queue-items";
import { useUserSession } from "@/hooks/session/use-user-session";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { showToast } from "@/state/toast";

import { useNewPosts } from "./use-new-posts";

const OFFLINE_PAGE_COUNT = 2;

export function useFeed() {
  const { t } = useTranslation();
  const { api, queryClient } = useUserSession();
  const query = usePagedQuery({
    queryKey: postKeys.feed,
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET("/feed", { params: { query: { cursor } }, signal })),
    meta: { persist: true, persistedPageCount: OFFLINE_PAGE_COUNT },
    // The feed reloads by itself only at launch.
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });

  // A reload that waits for a connection would later replace the rows under the reader.
  const isWaitingWithRows = query.isPaused && query.items.length > 0;
  useEffect(() => {
    const isLoadingMore = queryClient.getQueryState(postKeys.feed)?.fetchMeta?.fetchMore;
    if (isWaitingWithRows && !isLoadingMore)
      void queryClient.cancelQueries({ queryKey: postKeys.feed });
  }, [isWaitingWithRows, queryClient]);

  const loadedPostIds = query.items.map(({ id }) => id);
  const pendingItems = usePendingOperations("createPost")
    .filter(
      ({ operation: { payload } }) =>
        payload.kind === "post" && !loadedPostIds.includes(payload.id),
    )
    .reverse();
  const pendingPostIds = pendingItems.map(({ operation }) => operation.payload.id);
  const { clearNewPosts, ...newPosts } = useNewPosts([...pendingPostIds, ...loadedPostIds]);

  async function refreshList() {
    if (!onlineManager.isOnline()) return;
    void queryClient.invalidateQueries({ queryKey: storyKeys.all });
    await query.refreshList();
    if (queryClient.getQueryState(postKeys.feed)?.status === "success") clearNewPosts();
    else showToast(t("feed.refreshFailed"), { tone: "error" });
  }

  return {
    query: { ...query, refreshList },
    rows: [...pendingItems, ...query.items],
    pendingPostCount: pendingItems.length,
    ...newPosts,
  };
}
