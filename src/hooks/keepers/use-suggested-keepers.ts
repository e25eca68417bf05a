import { useQuery } from "@tanstack/react-query";

import { unwrapResponse } from "@/api/client";
import { keeperKeys } from "@/api/query-keys/keepers";
import { useUserSession } from "@/hooks/session/use-user-session";

export function useSuggestedKeepers() {
  const { api } = useUserSession();
  return useQuery({
    queryKey: keeperKeys.suggestions,
    queryFn: ({ signal }) => unwrapResponse(api.GET("/discover/suggested-keepers", { signal })),
  });
}
