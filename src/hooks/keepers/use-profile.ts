import { useQuery } from "@tanstack/react-query";

import { unwrapResponse } from "@/api/client";
import { keeperKeys } from "@/api/query-keys/keepers";
import { useUserSession } from "@/hooks/session/use-user-session";

/** `reference` is a user id, or "@" and a handle. The user's own profile is readable offline. */
export function useProfile(reference: string) {
  const { api, userId } = useUserSession();
  return useQuery({
    queryKey: keeperKeys.profile(reference),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET("/users/{id}", { params: { path: { id: reference } }, signal })),
    meta: { persist: reference === userId },
  });
}
