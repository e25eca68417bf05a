import { useState } from "react";

import { useUserSession } from "@/hooks/session/use-user-session";
import { sortUnseenFirst, type StoryGroup } from "@/state/story-groups";

/** The order of keepers is fixed on opening, so that a story being seen does not move the pages. */
export function useStoryViewer(groups: StoryGroup[], initialAuthorId: string, onEnd: () => void) {
  const { userId } = useUserSession();
  const [authorIds] = useState(() => {
    const authorIds = sortUnseenFirst(groups).map(({ author }) => author.id);
    if (!authorIds.includes(initialAuthorId)) return [initialAuthorId];
    return [...authorIds.filter((id) => id === userId), ...authorIds.filter((id) => id !== userId)];
  });
  const [pageIndex, setPageIndex] = useState(authorIds.indexOf(initialAuthorId));

  // A page has no group once its stories are deleted or expired, or its keeper is blocked.
  const pages = authorIds.map((authorId) => ({
    authorId,
    group: groups.find(({ author }) => author.id === authorId),
  }));
  const playableIndexes = pages.flatMap(({ group }, index) => (group ? index : []));
  const nextIndex = playableIndexes.find((index) => index > pageIndex);
  const previousIndex = playableIndexes.filter((index) => index < pageIndex).at(-1);

  return {
    pages,
    pageIndex,
    setPageIndex,
    showNextKeeper: nextIndex === undefined ? onEnd : () => setPageIndex(nextIndex),
    showPreviousKeeper: previousIndex === undefined ? undefined : () => setPageIndex(previousIndex),
  };
}
