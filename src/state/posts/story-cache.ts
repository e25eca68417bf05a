import type { QueryClient } from "@tanstack/react-query";

import { storyKeys } from "@/api/query-keys/stories";
import type { Schemas } from "@/api/types";
import { addStory, type StoryGroup } from "@/state/story-groups";

export function updateCachedStories(
  queryClient: QueryClient,
  update: (groups: StoryGroup[]) => StoryGroup[],
) {
  queryClient.setQueryData<StoryGroup[]>(storyKeys.all, (groups) => groups && update(groups));
}

/** Gives the user's new story its ring at the moment that the pending ring disappears. */
export function insertOwnStory(queryClient: QueryClient, post: Schemas["Post"], expiresAt: string) {
  const story = { ...post, expiresAt, seenPhotoCount: 0 };
  queryClient.setQueryData<StoryGroup[]>(storyKeys.all, (groups = []) =>
    addStory(groups, post.author, story),
  );
  // Also replaces a request in flight, whose response could lack the story.
  void queryClient.invalidateQueries({ queryKey: storyKeys.all });
}
