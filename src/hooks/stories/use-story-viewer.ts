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

  return {
    /** A page has no group once its stories are deleted or expired, or its keeper is blocked. */
    pages: authorIds.map((authorId) => ({
      authorId,
      group: groups.find(({ author }) => author.id === authorId),
    })),
    pageIndex,
    setPageIndex,
    showNextKeeper: () =>
      pageIndex + 1 < authorIds.length ? setPageIndex(pageIndex + 1) : onEnd(),
    showPreviousKeeper: () => setPageIndex(Math.max(0, pageIndex - 1)),
  };
}
