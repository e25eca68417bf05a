import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { unwrapResponse } from "@/api/client";
import { keeperKeys } from "@/api/query-keys/keepers";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useDebouncedValue } from "@/hooks/use-debounced-value";

/**
 * Other keepers that match `query` as it is typed: the exact handle, then followed keepers, then
 * discoverable ones. An empty query lists followed keepers, and null turns the search off.
 */
export function useKeeperSearch(query: string | null) {
  const { api } = useUserSession();
  const text = useDebouncedValue(query?.trim() ?? null);
  const { data, isPending, isPaused, error, refetch } = useQuery({
    queryKey: keeperKeys.lookup(text ?? ""),
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET("/discover/keeper-lookup", { params: { query: { query: text ?? "" } }, signal }),
      ),
    enabled: query !== null && text !== null,
    placeholderData: keepPreviousData,
  });

  return {
    keepers: query === null ? [] : (data?.items ?? []),
    isPending,
    isPaused,
    error,
    retry: () => void refetch(),
  };
}
