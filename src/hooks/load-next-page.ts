import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";

/** Does nothing after a failed page, which the user retries explicitly. */
export async function loadNextPage(
  query: UseInfiniteQueryResult<InfiniteData<unknown>>,
): Promise<void> {
  if (!query.hasNextPage || query.isFetchNextPageError || query.isPlaceholderData) return;
  const result = await query.fetchNextPage({ cancelRefetch: false });
  // During a refetch that call only waits for it, and a list reports reaching its end just once.
  const hasNewPage = (result.data?.pages.length ?? 0) > (query.data?.pages.length ?? 0);
  if (!hasNewPage && result.hasNextPage && !result.isError) {
    await query.fetchNextPage({ cancelRefetch: false });
  }
}
