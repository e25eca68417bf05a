import type { QueryClient } from "@tanstack/react-query";

import { unwrapResponse } from "@/api/client";
import { keeperKeys } from "@/api/query-keys/keepers";
import { postKeys } from "@/api/query-keys/posts";
import { storyKeys } from "@/api/query-keys/stories";
import { applyFollowState } from "@/utils/apply-follow-state";

import type { OperationHandlers } from "../operation-handler";

export type FollowPayloads = {
  setFollow: { keeperId: string; handle: string; isFollowing: boolean };
};

function cacheFollowState(queryClient: QueryClient, keeperId: string, isFollowing: boolean) {
  for (const query of queryClient.getQueryCache().getAll()) {
    const { data, dataUpdatedAt, isInvalidated } = query.state;
    const updatedData = applyFollowState(data, keeperId, isFollowing);
    if (updatedData === data) continue;
    queryClient.setQueryData(query.queryKey, updatedData, { updatedAt: dataUpdatedAt });
    if (isInvalidated) query.invalidate();
  }
}

export const followHandlers: OperationHandlers<FollowPayloads> = {
  setFollow: {
    isToggle: true,
    getDependencies: ({ keeperId }) => ({
      orderingKey: `follow:${keeperId}`,
      requiredIds: [keeperId],
      replacesEarlier: true,
    }),
    async send({ keeperId, isFollowing }, { api, queryClient, userId }) {
      const request = { params: { path: { id: keeperId } } };
      await unwrapResponse(
        isFollowing
          ? api.PUT("/users/{id}/follow", request)
          : api.DELETE("/users/{id}/follow", request),
      );
      cacheFollowState(queryClient, keeperId, isFollowing);
      for (const queryKey of [keeperKeys.profile(userId), postKeys.feedHead, storyKeys.all]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
    summarize: ({ handle, isFollowing }, { t }) => ({
      title: t(isFollowing ? "keepers.outbox.follow" : "keepers.outbox.unfollow", { handle }),
    }),
  },
};
