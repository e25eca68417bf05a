import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";

import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { extractQueryFilters } from "@/utils/discover/extract-query-filters";
import {
  getApplicableFilters,
  listActiveFilters,
  type DiscoverFilters,
  type DiscoverSearch,
  type DiscoverSegment,
  type DiscoverSort,
} from "@/utils/discover/filters";

import { useDiscoverLocation } from "./use-discover-location";
import { useRecentSearches } from "./use-recent-searches";
import { validateQuery } from "./validate-query";

export type DiscoverState = ReturnType<typeof useDiscoverState>;

/** In a post search, "female" is a word to find and not a filter. */
function parseQuery(query: string, segment: DiscoverSegment) {
  return segment === "posts" ? { text: query.trim(), filters: {} } : extractQueryFilters(query);
}

export function useDiscoverState() {
  const navigation = useNavigation();
  const location = useDiscoverLocation();
  const { recentSearches, addRecentSearch, clearRecentSearches } = useRecentSearches();
  const [segment, setSegment] = useState<DiscoverSegment>("geckos");
  const [query, setQuery] = useState("");
  const [chosenFilters, setChosenFilters] = useState<DiscoverFilters>({});
  const [chosenSort, setSort] = useState<DiscoverSort>("nearest");
  const [submittedQuery, setSubmittedQuery] = useState("");

  // Only typing is debounced: a cleared field or a removed chip applies at once.
  const debouncedQuery = useDebouncedValue(query);
  const isTyping = query !== "" && query !== submittedQuery;
  const parsedQuery = parseQuery(isTyping ? debouncedQuery : query, segment);
  const queryError = validateQuery(parsedQuery.text);
  const { origin } = location;

  function createSearch(searchFilters: DiscoverFilters): DiscoverSearch {
    return {
      ...getApplicableFilters(searchFilters, segment, origin !== undefined),
      query: queryError ? "" : parsedQuery.text,
      origin,
    };
  }

  const filters = { ...chosenFilters, ...parsedQuery.filters };
  const search = createSearch(filters);
  const activeFilters = listActiveFilters(search);
  // The map counts everyone, and sorting by nearest would leave the user out of its counts.
  const sort: DiscoverSort = origin && segment !== "map" ? chosenSort : "newest";

  function saveQuery() {
    const text = query.trim();
    if (text !== "" && !validateQuery(parseQuery(text, segment).text)) addRecentSearch(text);
  }

  // Opening a result shows that the search was worth keeping.
  const handleBlur = useEffectEvent(saveQuery);
  useEffect(() => navigation.addListener("blur", () => handleBlur()), [navigation]);

  /** Filters that were typed leave the field, or they would override `nextFilters`. */
  function changeFilters(nextFilters: DiscoverFilters) {
    const { text } = parseQuery(query, segment);
    setQuery(text);
    setSubmittedQuery(text);
    setChosenFilters(nextFilters);
  }

  function submitQuery() {
    saveQuery();
    changeFilters({ ...chosenFilters, ...parseQuery(query, segment).filters });
  }

  function resetSearch() {
    setQuery("");
    setChosenFilters({});
  }

  return {
    segment,
    query,
    filters,
    activeFilters,
    search,
    sort,
    location,
    recentSearches,
    isBrowsing: search.query === "" && activeFilters.length === 0,
    queryError,
    createSearch,
    setSegment,
    setQuery,
    setSort,
    submitQuery,
    changeFilters,
    resetSearch,
    clearRecentSearches,
  };
}
