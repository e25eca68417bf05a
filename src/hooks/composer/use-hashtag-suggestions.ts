import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { unwrapResponse } from "@/api/client";
import { postKeys } from "@/api/query-keys/posts";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { normalizeHashtag } from "@/utils/rich-text";

/** Hashtags in recent use that start with `typedPrefix`. */
export function useHashtagSuggestions(typedPrefix: string) {
  const { api } = useUserSession();
  const prefix = useDebouncedValue(typedPrefix);
  const { data } = useQuery({
    queryKey: postKeys.hashtagSuggestions(prefix),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET("/hashtags", { params: { query: { prefix } }, signal })),
    placeholderData: keepPreviousData,
  });
  return data?.items.filter(({ tag }) => tag.startsWith(normalizeHashtag(typedPrefix))) ?? [];
}
