import { infiniteQueryOptions } from "@tanstack/react-query";

import { unwrapResponse, type ApiClient } from "@/api/client";
import { messageKeys } from "@/api/query-keys/messages";

export const CHAT_PAGE_SIZE = 50;
const FIRST_CURSOR: string | null = null;

export function fetchMessages(
  api: ApiClient,
  peerId: string,
  { signal, ...query }: { cursor?: string; after?: number; signal?: AbortSignal },
) {
  const params = { path: { id: peerId }, query: { ...query, limit: CHAT_PAGE_SIZE } };
  return unwrapResponse(api.GET("/users/{id}/messages", { params, signal }));
}

export function createChatQueryOptions(api: ApiClient, peerId: string) {
  return infiniteQueryOptions({
    queryKey: messageKeys.chat(peerId),
    queryFn: ({ pageParam, signal }) =>
      fetchMessages(api, peerId, { cursor: pageParam ?? undefined, signal }),
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    // Socket events and the catch-up keep an open chat current.
    refetchOnMount: "always",
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
    // Structural sharing compares by index, so one new message would copy all the others.
    structuralSharing: false,
    meta: { persist: true, persistedPageCount: 1 },
  });
}
