import { useIsFocused } from "expo-router";
import { Stack } from "expo-router/stack";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { PostCard, PostCardSkeleton } from "@/components/posts/post-card";
import { PagedList } from "@/components/ui/paged-list";
import { useFeed } from "@/hooks/feed/use-feed";
import { useIsOnline } from "@/hooks/use-is-online";
import type { OperationItem } from "@/state/offline-queue/operation";

import { EmptyFeed } from "./empty-feed";
import { FeedHeaderButtons, FeedListHeader } from "./feed-header";
import { NewPostsPill } from "./new-posts-pill";
import { PendingPostCard } from "./pending-post-card";
import { useFeedScroll } from "./use-feed-scroll";

type FeedRow = OperationItem<"createPost"> | Schemas["FeedPost"];

const getRowKey = (row: FeedRow) => ("operation" in row ? row.operation.payload.id : row.id);
const getRowType = (row: FeedRow) => ("operation" in row ? "pending" : "post");

function renderRow({ item: row }: { item: FeedRow }) {
  return "operation" in row ? <PendingPostCard item={row} /> : <PostCard post={row} />;
}

export function FeedScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { query, rows, pendingPostCount, newPostCount, isCountIncomplete } = useFeed();
  const { listRef, topInset, scrollToTop, onScroll } = useFeedScroll<FeedRow>(
    rows[0] && getRowKey(rows[0]),
    pendingPostCount,
  );

  async function showNewPosts() {
    scrollToTop();
    await query.refreshList();
  }

  // An empty feed has no reading position to protect when the user comes back to it.
  const isFocused = useIsFocused();
  const fillEmptyFeed = useEffectEvent(() => {
    if (rows.length === 0 && newPostCount > 0) void query.refreshList();
  });
  useEffect(() => {
    if (isFocused) fillEmptyFeed();
  }, [isFocused]);

  return (
    <>
      <PagedList
        ref={listRef}
        query={query}
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={renderRow}
        scrollToOverflowEnabled
        onScroll={onScroll}
        ListHeaderComponent={FeedListHeader}
        skeleton={<PostCardSkeleton />}
        empty={<EmptyFeed />}
        endText={query.isPending || query.error ? null : t("feed.end")}
      />
      {newPostCount > 0 && isOnline && (
        <NewPostsPill
          count={newPostCount}
          isCountIncomplete={isCountIncomplete}
          isLoading={query.isRefreshing}
          topInset={topInset}
          onPress={showNewPosts}
        />
      )}
      <Stack.Screen options={{ headerRight: () => <FeedHeaderButtons /> }} />
    </>
  );
}
