import { skipToken, useQuery } from "@tanstack/react-query";

import { unwrapResponse } from "@/api/client";
import { lineageKeys } from "@/api/query-keys/lineage";
import { useUserSession } from "@/hooks/session/use-user-session";
import { usePagedQuery } from "@/hooks/use-paged-query";

const OFFSPRING_PAGE_SIZE = 100;

/** A null `id` turns the query off. */
export function useLineage(id: string | null) {
  const { api } = useUserSession();
  return useQuery({
    queryKey: lineageKeys.tree(id),
    queryFn:
      id === null
        ? skipToken
        : ({ signal }) =>
            unwrapResponse(api.GET("/geckos/{id}/lineage", { params: { path: { id } }, signal })),
    meta: { persist: true },
  });
}

export function useOffspring(id: string, isEnabled = true) {
  const { api } = useUserSession();
  return usePagedQuery({
    queryKey: lineageKeys.offspring(id),
    fetchPage: ({ cursor, signal }) => {
      const params = { path: { id }, query: { cursor, limit: OFFSPRING_PAGE_SIZE } };
      return unwrapResponse(api.GET("/geckos/{id}/offspring", { params, signal }));
    },
    enabled: isEnabled,
    meta: { persist: true },
  });
}

export function useOwnership(id: string) {
  const { api } = useUserSession();
  return useQuery({
    queryKey: lineageKeys.ownership(id),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET("/geckos/{id}/ownership", { params: { path: { id } }, signal })),
  });
}

export function usePendingRequests() {
  const { api } = useUserSession();
  return useQuery({
    queryKey: lineageKeys.requests,
    queryFn: ({ signal }) => unwrapResponse(api.GET("/requests", { signal })),
    refetchOnMount: "always",
  });
}

export function useExternalAncestors() {
  const { api } = useUserSession();
  return useQuery({
    queryKey: lineageKeys.externalAncestors,
    queryFn: ({ signal }) => unwrapResponse(api.GET("/external-ancestors", { signal })),
    meta: { persist: true },
  });
}
