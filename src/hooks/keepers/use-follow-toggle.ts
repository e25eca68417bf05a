import { unwrapResponse } from "@/api/client";
import { keeperKeys } from "@/api/query-keys/keepers";
import { postKeys } from "@/api/query-keys/posts";
import { storyKeys } from "@/api/query-keys/stories";
import { useOptimisticToggle } from "@/hooks/posts/use-optimistic-toggle";
import { useUserSession } from "@/hooks/session/use-user-session";
import { applyFollowState } from "@/utils/apply-follow-state";

type FollowChange = { userId: string; isFollowing: boolean };

/** Follows or unfollows a keeper, and shows the change at once on every screen. */
export function useFollowToggle(): (change: FollowChange) => void {
  const { api, queryClient, userId } = useUserSession();
  const applyToggle = useOptimisticToggle();

  function writeState(keeperId: string, isFollowing: boolean) {
    for (const { queryKey, state } of queryClient.getQueryCache().getAll()) {
      const data = applyFollowState(state.data, keeperId, isFollowing);
      if (data !== state.data) {
        queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
      }
    }
  }

  async function sendState(keeperId: string, isFollowing: boolean) {
    const request = { params: { path: { id: keeperId } } };
    await unwrapResponse(
      isFollowing
        ? api.PUT("/users/{id}/follow", request)
        : api.DELETE("/users/{id}/follow", request),
    );
    for (const queryKey of [keeperKeys.profile(userId), postKeys.feedHead, storyKeys.all]) {
      void queryClient.invalidateQueries({ queryKey });
    }
  }

  return ({ userId: keeperId, isFollowing }) =>
    applyToggle({
      id: `follow:${keeperId}`,
      isOn: isFollowing,
      writeState: (isOn) => writeState(keeperId, isOn),
      sendState: (isOn) => sendState(keeperId, isOn),
    });
}
