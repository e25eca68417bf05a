import { unwrapResponse } from "@/api/client";
import { keeperKeys } from "@/api/query-keys/keepers";
import { postKeys } from "@/api/query-keys/posts";
import { storyKeys } from "@/api/query-keys/stories";
import { updateQueries } from "@/state/update-queries";
import { applyFollowState } from "@/utils/apply-follow-state";

import type { OperationHandlers } from "../operation-handler";

export type FollowPayloads = {
  setFollow: { keeperId: string; handle: string; isFollowing: boolean };
};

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
      updateQueries(queryClient, {}, (data) => applyFollowState(data, keeperId, isFollowing));
      for (const queryKey of [keeperKeys.profile(userId), postKeys.feedHead, storyKeys.all]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
    summarize: ({ handle, isFollowing }, { t }) => ({
      title: t(isFollowing ? "keepers.outbox.follow" : "keepers.outbox.unfollow", { handle }),
    }),
  },
};
