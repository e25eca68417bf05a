import { useEffect, useRef } from "react";

import { useUserSession } from "@/hooks/session/use-user-session";
import { useSocketEvent } from "@/hooks/use-socket-event";
import { refreshCachedPosts, removeCachedPost } from "@/state/posts/post-cache";

/** Events within this window share one request. */
const REFRESH_DELAY_MS = 300;

/** Keeps cached posts and their counts current. New posts wait behind the pill instead. */
export function useFeedLiveUpdates(): void {
  const session = useUserSession();
  const changedPostIdsRef = useRef<string[]>([]);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  function refreshChangedPosts() {
    const postIds = [...new Set(changedPostIdsRef.current)];
    changedPostIdsRef.current = [];
    void refreshCachedPosts(session, postIds);
  }

  function scheduleRefresh({ postId }: { postId: string }) {
    if (changedPostIdsRef.current.length === 0) {
      timerRef.current = setTimeout(refreshChangedPosts, REFRESH_DELAY_MS);
    }
    changedPostIdsRef.current.push(postId);
  }

  useSocketEvent("post:changed", scheduleRefresh);
  useSocketEvent("comment:new", scheduleRefresh);
  useSocketEvent("comment:deleted", scheduleRefresh);
  useSocketEvent("post:deleted", ({ postId }) => removeCachedPost(session.queryClient, postId));
}
