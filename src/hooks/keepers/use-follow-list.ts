import { unwrapResponse } from "@/api/client";
import { keeperKeys } from "@/api/query-keys/keepers";
import { useUserSession } from "@/hooks/session/use-user-session";
import { usePagedQuery } from "@/hooks/use-paged-query";

export type FollowDirection = "followers" | "following";

export function useFollowList(userId: string, direction: FollowDirection) {
  const { api } = useUserSession();
  return usePagedQuery({
    queryKey: keeperKeys.followList(userId, direction),
    staleTime: 0,
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET(`/users/{id}/${direction}`, {
          params: { path: { id: userId }, query: { cursor } },
          signal,
        }),
      ),
  });
}
