import {
  keepPreviousData,
  onlineManager,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
} from "@tanstack/react-query";
import { useState } from "react";

import type { Page } from "@/api/types";
import { limitPages } from "@/state/query-persistence";

import { loadNextPage } from "./load-next-page";

type PagedQueryOptions<Result> = {
  queryKey: QueryKey;
  fetchPage: (request: { cursor: string | undefined; signal: AbortSignal }) => Promise<Result>;
  enabled?: boolean;
  staleTime?: number;
  refetchOnMount?: boolean | "always";
  refetchOnReconnect?: boolean | "always";
  refetchOnWindowFocus?: boolean | "always";
  /** Keeps the previous key's items on screen while a new key loads, as in a search. */
  keepsPreviousItems?: boolean;
  /** With `persist`, only the first page is stored unless `persistedPageCount` says otherwise. */
  meta?: QueryMeta;
};

export type PagedQuery<Item> = {
  items: Item[];
  /** No data yet and no error. */
  isPending: boolean;
  /** The request waits for a network connection. */
  isPaused: boolean;
  error: Error | null;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  isRefreshing: boolean;
  loadMore: () => void;
  /** Reloads from the first page. */
  refreshList: () => Promise<void>;
  /** Repeats the request that failed. */
  retry: () => void;
};

const FIRST_CURSOR: string | null = null;

export function usePagedQuery<Result extends Page<unknown>>(
  options: PagedQueryOptions<Result>,
): PagedQuery<Result["items"][number]> & { firstPage: Result | undefined } {
  const { fetchPage, keepsPreviousItems, meta, ...queryOptions } = options;
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const query = useInfiniteQuery({
    ...queryOptions,
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam ?? undefined, signal }),
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
    meta: { persistedPageCount: 1, ...meta },
  });
  const pages = query.data?.pages;

  async function refreshList() {
    if (!onlineManager.isOnline()) return;
    setIsRefreshing(true);
    queryClient.setQueryData<InfiniteData<Result>>(options.queryKey, (data) => limitPages(data, 1));
    await query.refetch();
    setIsRefreshing(false);
  }

  return {
    items: pages?.flatMap((page) => page.items) ?? [],
    firstPage: pages?.[0],
    isPending: query.isPending,
    isPaused: query.isPaused,
    error: query.error,
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    isFetchNextPageError: query.isFetchNextPageError,
    isRefreshing,
    loadMore: () => void loadNextPage(query),
    refreshList,
    retry: () => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
  };
}
