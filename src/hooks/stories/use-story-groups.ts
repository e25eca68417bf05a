import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { unwrapResponse } from "@/api/client";
import { storyKeys } from "@/api/query-keys/stories";
import { useUserSession } from "@/hooks/session/use-user-session";
import { removeExpiredStories, type StoryGroup } from "@/state/story-groups";

const EXPIRY_CHECK_INTERVAL_MS = 30_000;

function selectCurrentStories(groups: StoryGroup[]): StoryGroup[] {
  return removeExpiredStories(groups, Date.now());
}

/** Expired stories leave the screen and the stored cache without a network connection. */
export function useStoryGroups() {
  const { api, queryClient } = useUserSession();

  useEffect(() => {
    function pruneCache() {
      const groups = queryClient.getQueryData<StoryGroup[]>(storyKeys.all) ?? [];
      const nowMs = Date.now();
      const stories = groups.flatMap((group) => group.stories);
      if (!stories.some((story) => Date.parse(story.expiresAt) <= nowMs)) return;
      queryClient.setQueryData(storyKeys.all, removeExpiredStories(groups, nowMs));
      // Writing to the cache marks it fresh, which would postpone the next request.
      void queryClient.invalidateQueries({ queryKey: storyKeys.all });
    }
    pruneCache();
    const interval = setInterval(pruneCache, EXPIRY_CHECK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [queryClient]);

  return useQuery({
    queryKey: storyKeys.all,
    queryFn: async ({ signal }) => (await unwrapResponse(api.GET("/stories", { signal }))).items,
    select: selectCurrentStories,
    meta: { persist: true },
  });
}
