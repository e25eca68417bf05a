import { useDeferredValue, useMemo } from "react";

import {
  filterByStatus,
  searchGeckos,
  sortGeckos,
  type CollectionFilter,
} from "@/utils/geckos/collection-filter";

import { useCatalog } from "./use-catalog";
import { useOwnGeckos } from "./use-own-geckos";

export function useFilteredCollection({ status, query, sort }: CollectionFilter) {
  const collection = useOwnGeckos();
  const { getTraitSearchText } = useCatalog();
  // Typing renders first; searching thousands of geckos follows.
  const deferredQuery = useDeferredValue(query);
  // React Compiler would memoize the sort together with the search, and repeat it on each keystroke.
  const sortedGeckos = useMemo(
    () => sortGeckos(collection.geckos, sort),
    [collection.geckos, sort],
  );
  const searchResults = searchGeckos(sortedGeckos, deferredQuery, getTraitSearchText);
  return { collection, searchResults, shownGeckos: filterByStatus(searchResults, status) };
}
