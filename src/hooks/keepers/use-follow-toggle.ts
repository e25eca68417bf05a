import { useMutation } from "@tanstack/react-query";

import { unwrapResponse } from "@/api/client";
import { keeperKeys } from "@/api/query-keys/keepers";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useErrorMessage } from "@/hooks/use-error-message";
import { showToast } from "@/state/toast";
import { applyFollowState } from "@/utils/apply-follow-state";

type FollowChange = { userId: string; isFollowing: boolean };

/** Follows or unfollows at once on every screen. Requests run in order, so the last tap wins. */
export function useFollowToggle(): (change: FollowChange) => void {
  const { api, queryClient } = useUserSession();
  const getErrorMessage = useErrorMessage();

  function writeFollowState({ userId, isFollowing }: FollowChange) {
    for (const { queryKey, state } of queryClient.getQueryCache().getAll()) {
      const data = applyFollowState(state.data, userId, isFollowing);
      if (data !== state.data) {
        queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
      }
    }
  }

  const { mutate } = useMutation({
    mutationKey: keeperKeys.followMutation,
    scope: { id: "follow" },
    mutationFn: ({ userId, isFollowing }: FollowChange) => {
      const request = { params: { path: { id: userId } } };
      return unwrapResponse(
        isFollowing
          ? api.PUT("/users/{id}/follow", request)
          : api.DELETE("/users/{id}/follow", request),
      );
    },
    onMutate: writeFollowState,
    onError: (error, change) => {
      writeFollowState({ ...change, isFollowing: !change.isFollowing });
      showToast(getErrorMessage(error), { tone: "error" });
    },
    onSettled: () => {
      if (queryClient.isMutating({ mutationKey: keeperKeys.followMutation }) > 1) return;
      void queryClient.invalidateQueries({ queryKey: keeperKeys.profiles });
      // An open list keeps its unfollowed row, so that a mistaken tap can be undone.
      void queryClient.invalidateQueries({ queryKey: keeperKeys.followLists, refetchType: "none" });
    },
  });
  return mutate;
}
