import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query";

/**
 * Rewrites the pages of every cached infinite query under `queryKey`. `updatePages` must be
 * idempotent: a fetch in flight started from the old pages, so it runs again when that fetch ends.
 */
export function updateCachedPages<Page>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updatePages: (pages: Page[]) => Page[],
) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const applyUpdate = () => {
      const data = queryClient.getQueryData<InfiniteData<Page>>(query.queryKey);
      if (!data) return;
      const pages = updatePages(data.pages);
      if (pages.every((page, index) => page === data.pages[index])) return;

      // A local change says nothing about the age of the rest of the list.
      const { dataUpdatedAt, isInvalidated } = query.state;
      queryClient.setQueryData(query.queryKey, { ...data, pages }, { updatedAt: dataUpdatedAt });
      if (isInvalidated) query.invalidate();
    };
    applyUpdate();
    if (query.state.fetchStatus !== "idle") query.promise?.then(applyUpdate, () => undefined);
  }
}

/** Replaces the item with `itemId`, or removes it when `updateItem` returns null. */
export function updatePageItem<Item extends { id: string }, Page extends { items: Item[] }>(
  page: Page & { items: Item[] },
  itemId: string,
  updateItem: (item: Item) => Item | null,
): Page {
  if (!page.items.some(({ id }) => id === itemId)) return page;
  const items = page.items.flatMap((item) =>
    item.id === itemId ? (updateItem(item) ?? []) : item,
  );
  return { ...page, items };
}
