import type { FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useEffect, useRef } from "react";

import { PagedList, type PagedListProps } from "@/components/ui/paged-list";
import type { DiscoverState } from "@/hooks/discover/use-discover-state";
import type { PagedQuery } from "@/hooks/use-paged-query";

type ResultsListProps<Item> = Omit<PagedListProps<Item>, "query" | "data"> & {
  discover: DiscoverState;
  results: PagedQuery<Item>;
};

/** Returns to the top when the user changes the search, and keeps its position otherwise. */
export function ResultsList<Item extends { id: string }>({
  discover,
  results,
  ...props
}: ResultsListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const searchKey = JSON.stringify([discover.search.query, discover.activeFilters, discover.sort]);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [searchKey]);

  return (
    <PagedList
      ref={listRef}
      query={results}
      data={results.items}
      keyExtractor={(item) => item.id}
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
