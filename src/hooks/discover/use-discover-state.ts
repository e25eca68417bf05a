import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";

import { LIMITS } from "@/api/limits";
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
import { countCharacters } from "@/utils/text";

import { useDiscoverLocation } from "./use-discover-location";
import { useRecentSearches } from "./use-recent-searches";

export type DiscoverState = ReturnType<typeof useDiscoverState>;

function isSearchable(text: string): boolean {
  return countCharacters(text) >= LIMITS.searchQueryMinLength;
}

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

  const debouncedQuery = useDebouncedValue(query);
  const parsedQuery = parseQuery(query === "" ? "" : debouncedQuery, segment);
  const { origin } = location;

  function createSearch(searchFilters: DiscoverFilters): DiscoverSearch {
    return {
      ...getApplicableFilters(searchFilters, segment, origin !== undefined),
      query: isSearchable(parsedQuery.text) ? parsedQuery.text : "",
      origin,
    };
  }

  const filters = { ...chosenFilters, ...parsedQuery.filters };
  const search = createSearch(filters);
  const activeFilters = listActiveFilters(search);
  // The map counts everyone, and sorting by nearest would leave the user out of its counts.
  const sort: DiscoverSort = origin && segment !== "map" ? chosenSort : "newest";

  function saveQuery() {
    if (isSearchable(query.trim())) addRecentSearch(query.trim());
  }

  // Opening a result shows that the search was worth keeping.
  const handleBlur = useEffectEvent(saveQuery);
  useEffect(() => navigation.addListener("blur", () => handleBlur()), [navigation]);

  /** Filters that were typed leave the field, or they would override `nextFilters`. */
  function changeFilters(nextFilters: DiscoverFilters) {
    setQuery(parseQuery(query, segment).text);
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
    isQueryTooShort: parsedQuery.text !== "" && search.query === "",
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
