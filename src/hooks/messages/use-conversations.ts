import { useEffect } from "react";

import { unwrapResponse } from "@/api/client";
import { messageKeys } from "@/api/query-keys/messages";
import type { Schemas } from "@/api/types";
import { usePendingOperations } from "@/hooks/offline-queue/use-queue-items";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useIsOnline } from "@/hooks/use-is-online";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { normalizeSearchText } from "@/utils/text";

import { createChatQueryOptions } from "./chat-query";
import { applyUnsentItems } from "./conversation-items";

const PREFETCHED_CHAT_COUNT = 5;

function useConversationPages(query: string, isEnabled = true) {
  const { api } = useUserSession();
  return usePagedQuery({
    queryKey: messageKeys.conversations(query),
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET("/conversations", { params: { query: { query, cursor } }, signal })),
    enabled: isEnabled,
    meta: { persist: query === "" },
  });
}

/** Stores the latest chats on the device, so that they can be read offline before a first visit. */
function usePrefetchedChats(conversations: Schemas["Conversation"][]) {
  const { api, queryClient } = useUserSession();
  useEffect(() => {
    for (const { peer, lastMessage } of conversations.slice(0, PREFETCHED_CHAT_COUNT)) {
      const options = createChatQueryOptions(api, peer.id);
      // An open chat catches up by itself, and a prefetch would drop its older pages.
      if (queryClient.getQueryCache().find({ queryKey: options.queryKey })?.isActive()) continue;
      const cachedPage = queryClient.getQueryData(options.queryKey)?.pages[0];
      if ((cachedPage?.lastSequenceNumber ?? 0) < lastMessage.sequenceNumber) {
        void queryClient.prefetchInfiniteQuery({ ...options, pages: 1, staleTime: 0 });
      }
    }
  }, [api, queryClient, conversations]);
}

/** `searchText` filters the loaded list at once; the server is asked only if it has more pages. */
export function useConversations(searchText: string) {
  const allConversations = useConversationPages("");
  const unsentItems = usePendingOperations("sendMessage");
  const isOnline = useIsOnline();
  const remoteText = useDebouncedValue(searchText.trim());
  const isRemoteSearch = remoteText !== "" && allConversations.hasNextPage && isOnline;
  const searchResults = useConversationPages(isRemoteSearch ? remoteText : "", isRemoteSearch);
  usePrefetchedChats(allConversations.items);

  const query = isRemoteSearch ? searchResults : allConversations;
  const conversations = query.isPending ? allConversations.items : query.items;
  const filterText = normalizeSearchText(searchText).replace(/^@/, "");
  const items = applyUnsentItems(conversations, unsentItems).filter(({ peer }) =>
    normalizeSearchText(`${peer.handle} ${peer.displayName}`).includes(filterText),
  );
  return { query, items };
}
