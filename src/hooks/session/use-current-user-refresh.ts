import { useQuery } from "@tanstack/react-query";

import { unwrapResponse } from "@/api/client";
import { accountKeys } from "@/api/query-keys/account";

import { useUserSession } from "./use-user-session";

/** Keeps the query behind `useCurrentUser` active, so that invalidating it refetches the user. */
export function useCurrentUserRefresh(): void {
  const { api } = useUserSession();
  useQuery({
    queryKey: accountKeys.currentUser,
    queryFn: ({ signal }) => unwrapResponse(api.GET("/me", { signal })),
  });
}
