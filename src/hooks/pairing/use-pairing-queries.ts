import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { unwrapResponse } from "@/api/client";
import { lineageKeys } from "@/api/query-keys/lineage";
import { useUserSession } from "@/hooks/session/use-user-session";

export function usePairingCheck(maleId: string, femaleId: string) {
  const { api } = useUserSession();
  return useQuery({
    queryKey: lineageKeys.pairing(maleId, femaleId),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET("/pairing", { params: { query: { maleId, femaleId } }, signal })),
  });
}

/** The previous ranking stays on screen while a change of goals loads. */
export function useSuggestions(id: string, goalTraits: string[]) {
  const { api } = useUserSession();
  return useQuery({
    queryKey: lineageKeys.suggestions(id, goalTraits),
    queryFn: ({ signal }) => {
      const params = { path: { id }, query: { goalTraits } };
      return unwrapResponse(api.GET("/geckos/{id}/suggestions", { params, signal }));
    },
    placeholderData: keepPreviousData,
  });
}
