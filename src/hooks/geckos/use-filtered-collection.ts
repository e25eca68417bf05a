import { useDeferredValue } from "react";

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
  const sortedGeckos = sortGeckos(collection.geckos, sort);
  const searchResults = searchGeckos(sortedGeckos, deferredQuery, getTraitSearchText);
  return { collection, searchResults, shownGeckos: filterByStatus(searchResults, status) };
}
