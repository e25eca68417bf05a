import type { InfiniteData } from "@tanstack/react-query";

import { unwrapResponse } from "@/api/client";
import { postKeys } from "@/api/query-keys/posts";
import type { Schemas } from "@/api/types";
import type { UserSession } from "@/state/session/user-session";

import { appendReplyPage } from "./comment-cache";
import type { PostDetailPage } from "./post-cache";

type Thread = Schemas["CommentThread"];
type Context = Pick<UserSession, "api" | "queryClient">;

/** The replies of `thread` after those that it holds. */
export function fetchNextReplies(api: Context["api"], thread: Thread, signal?: AbortSignal) {
  const params = {
    path: { id: thread.id },
    query: { cursor: thread.replies.nextCursor ?? undefined },
  };
  return unwrapResponse(api.GET("/comments/{id}/replies", { params, signal }));
}

async function expandThread(
  api: Context["api"],
  thread: Thread,
  replyCount: number,
  signal: AbortSignal,
) {
  let expandedThread = thread;
  while (expandedThread.replies.nextCursor && expandedThread.replies.items.length < replyCount) {
    expandedThread = appendReplyPage(
      expandedThread,
      await fetchNextReplies(api, expandedThread, signal),
    );
  }
  return expandedThread;
}

/**
 * A reloaded thread arrives with only its first replies. This loads as many as the cached thread
 * shows. Copying the cached ones would keep replies that were deleted or edited in the meantime.
 */
export async function reloadExpandedReplies(
  { api, queryClient }: Context,
  postId: string,
  page: PostDetailPage,
  signal: AbortSignal,
): Promise<PostDetailPage> {
  const cached = queryClient.getQueryData<InfiniteData<PostDetailPage>>(postKeys.detail(postId));
  const cachedThreads = cached?.pages.flatMap(({ items }) => items) ?? [];
  const items = page.items.map((thread) => {
    const shownCount = cachedThreads.find(({ id }) => id === thread.id)?.replies.items.length ?? 0;
    // After a failure the thread shows "View more replies" again.
    return expandThread(api, thread, shownCount, signal).catch(() => thread);
  });
  return { ...page, items: await Promise.all(items) };
}
