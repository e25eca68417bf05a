import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { unwrapResponse } from "@/api/client";
import { discoverKeys } from "@/api/query-keys/discover";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useIsOnline } from "@/hooks/use-is-online";
import { usePagedQuery } from "@/hooks/use-paged-query";
import type { DiscoverSearch, DiscoverSort } from "@/utils/discover/filters";
import type { MapBounds } from "@/utils/map-region";

// Each search is its own query key, so a slow earlier reply cannot replace a later one. The
// previous results stay while the next load, except offline, where they would pass for the answer.

type SortedSearch = DiscoverSearch & { sort: DiscoverSort };

function toQueryParameters<Search extends DiscoverSearch>({
  forBreeding,
  verified,
  ...search
}: Search) {
  const toFlag = (isSet: true | undefined): "true" | undefined => isSet && "true";
  return { ...search, forBreeding: toFlag(forBreeding), verified: toFlag(verified) };
}

export function useGeckoResults(search: SortedSearch) {
  const { api } = useUserSession();
  return usePagedQuery({
    queryKey: discoverKeys.geckos(search),
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET("/discover/geckos", {
          params: { query: { ...toQueryParameters(search), cursor } },
          signal,
        }),
      ),
    keepsPreviousItems: useIsOnline(),
  });
}

export function useKeeperResults(search: SortedSearch & { areas?: string[]; gridSize?: number }) {
  const { api } = useUserSession();
  return usePagedQuery({
    queryKey: discoverKeys.keepers(search),
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET("/discover/keepers", {
          params: { query: { ...toQueryParameters(search), cursor } },
          signal,
        }),
      ),
    keepsPreviousItems: useIsOnline() && search.areas === undefined,
  });
}

export function usePostResults({ query, origin, country, distanceKm }: DiscoverSearch) {
  const { api } = useUserSession();
  const search = { query, origin, country, distanceKm };
  return usePagedQuery({
    queryKey: discoverKeys.posts(search),
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET("/discover/posts", { params: { query: { ...search, cursor } }, signal }),
      ),
    keepsPreviousItems: useIsOnline(),
  });
}

/** `segment` null turns the request off. */
export function useResultCount(segment: "geckos" | "keepers" | null, search: SortedSearch) {
  const { api } = useUserSession();
  const query = { ...toQueryParameters(search), segment: segment ?? "geckos" };
  const { data, isPaused } = useQuery({
    queryKey: discoverKeys.count(query),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET("/discover/count", { params: { query }, signal })),
    enabled: segment !== null,
    placeholderData: keepPreviousData,
  });
  return segment === null || isPaused ? undefined : data;
}

export function useKeeperMap(search: DiscoverSearch, bounds: MapBounds, isEnabled: boolean) {
  const { api } = useUserSession();
  const query = { ...toQueryParameters(search), ...bounds };
  return useQuery({
    queryKey: discoverKeys.map(query),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET("/discover/map", { params: { query }, signal })),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
}

export function useBrowseSections(origin: string | undefined) {
  const { api } = useUserSession();
  return useQuery({
    queryKey: discoverKeys.browse(origin),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET("/discover/browse", { params: { query: { origin } }, signal })),
    placeholderData: keepPreviousData,
  });
}
