import { unwrapResponse } from "@/api/client";
import { geckoKeys } from "@/api/query-keys/geckos";
import { useUserSession } from "@/hooks/session/use-user-session";
import { usePagedQuery } from "@/hooks/use-paged-query";

export function usePublicGeckos(ownerId: string, { enabled = true } = {}) {
  const { api, userId } = useUserSession();
  return usePagedQuery({
    queryKey: geckoKeys.byOwner(ownerId),
    enabled,
    meta: { persist: ownerId === userId },
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET("/users/{id}/geckos", {
          params: { path: { id: ownerId }, query: { cursor } },
          signal,
        }),
      ),
  });
}
