import { useQueryClient, type QueryKey } from "@tanstack/react-query";

import { accountKeys } from "@/api/query-keys/account";
import { moderationKeys } from "@/api/query-keys/safety";
import { useCurrentUser } from "@/hooks/session/use-current-user";
import { useSocketEvent } from "@/hooks/use-socket-event";
import { useSocketReconnect } from "@/hooks/use-socket-reconnect";
import { applyUserVisibility, evictFromCache, findQueriesWithId } from "@/state/cache-eviction";

export function useModerationLiveUpdates(): void {
  const queryClient = useQueryClient();
  const currentUser = useCurrentUser();
  const refreshQueries = (queryKey: QueryKey) => void queryClient.invalidateQueries({ queryKey });

  useSocketEvent("user:visibility", ({ userId, isVisible }) =>
    applyUserVisibility(queryClient, userId, isVisible),
  );

  useSocketEvent("content:visibility", ({ targetId, authorId, isHidden }) => {
    const canSeeHidden = authorId === currentUser.id || currentUser.role === "moderator";
    if (isHidden && !canSeeHidden) return evictFromCache(queryClient, targetId);
    for (const { queryKey } of findQueriesWithId(queryClient, targetId)) refreshQueries(queryKey);
  });

  useSocketEvent("account:changed", () => refreshQueries(accountKeys.currentUser));
  useSocketEvent("moderation:changed", () => refreshQueries(moderationKeys.all));
  useSocketReconnect(() => refreshQueries(moderationKeys.all));
}
