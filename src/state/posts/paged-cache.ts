import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query";

import { updateQueries } from "@/state/update-queries";

/** Rewrites each infinite query under `queryKey`. `updatePages` must be idempotent. */
export function updateCachedPages<Page>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updatePages: (pages: Page[]) => Page[],
) {
  updateQueries<InfiniteData<Page>>(queryClient, { queryKey }, (data) => {
    const pages = updatePages(data.pages);
    return pages.every((page, index) => page === data.pages[index]) ? data : { ...data, pages };
  });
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
