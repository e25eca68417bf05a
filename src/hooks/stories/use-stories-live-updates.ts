import { storyKeys } from "@/api/query-keys/stories";
import type { Schemas } from "@/api/types";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useSocketEvent } from "@/hooks/use-socket-event";
import { useSocketReconnect } from "@/hooks/use-socket-reconnect";
import type { StoryGroup } from "@/state/story-groups";

export function useStoriesLiveUpdates(): void {
  const { queryClient } = useUserSession();

  function refetchStories() {
    void queryClient.invalidateQueries({ queryKey: storyKeys.all });
  }

  function refetchIfCached({ postId }: Schemas["PostEvent"]) {
    const groups = queryClient.getQueryData<StoryGroup[]>(storyKeys.all) ?? [];
    if (groups.some(({ stories }) => stories.some(({ id }) => id === postId))) refetchStories();
  }

  useSocketEvent("story:new", refetchStories);
  useSocketEvent("post:changed", refetchIfCached);
  useSocketEvent("post:deleted", refetchIfCached);
  useSocketReconnect(refetchStories);
}
