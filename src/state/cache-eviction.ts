import type { InfiniteData, Query, QueryClient } from "@tanstack/react-query";

import type { Page } from "@/api/types";

import { updateQueries } from "./update-queries";

export function containsId(value: unknown, id: string): boolean {
  return JSON.stringify(value ?? null).includes(id);
}

type PagedData = InfiniteData<Page<{ id?: string }>>;

function isPagedData(data: unknown): data is PagedData {
  if (typeof data !== "object" || data === null || !("pages" in data)) return false;
  return Array.isArray(data.pages) && data.pages.every((page) => Array.isArray(page?.items));
}

export function findQueriesWithId(queryClient: QueryClient, id: string): Query[] {
  return queryClient.getQueryCache().findAll({
    predicate: ({ queryKey, state }) => containsId(queryKey, id) || containsId(state.data, id),
  });
}

/**
 * Drops everything that mentions a record from every query, stored ones included, so that no
 * feature needs block or moderation handling of its own. A paged list loses only the affected rows
 * and keeps its scroll position; any other query starts again.
 */
export function evictFromCache(queryClient: QueryClient, id: string): void {
  for (const { queryKey, state } of findQueriesWithId(queryClient, id)) {
    if (!isPagedData(state.data) || containsId(queryKey, id)) {
      void queryClient.resetQueries({ queryKey, exact: true });
      continue;
    }
    updateQueries<PagedData>(queryClient, { queryKey, exact: true }, (data) => ({
      ...data,
      pages: data.pages.map((page) => ({
        ...page,
        items: page.items.filter((item) => !containsId(item, id)),
      })),
    }));

    // A row that only mentioned the record, such as a post that tags it, returns without it.
    const hadOtherRows = state.data.pages.some((page) =>
      page.items.some((item) => item.id !== id && containsId(item, id)),
    );
    if (hadOtherRows) void queryClient.invalidateQueries({ queryKey, exact: true });
  }
}

/** A block also changes counts that do not mention the user, so every query is read again. */
export function applyUserVisibility(queryClient: QueryClient, userId: string, isVisible: boolean) {
  if (!isVisible) evictFromCache(queryClient, userId);
  void queryClient.invalidateQueries();
}
