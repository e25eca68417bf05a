import type { QueryClient } from "@tanstack/react-query";

import { postKeys } from "@/api/query-keys/posts";
import type { Page, Schemas } from "@/api/types";
import { mergeById } from "@/utils/posts/ordering";

import { updateCachedPages, updatePageItem } from "./paged-cache";
import type { PostDetailPage } from "./post-cache";

type Comment = Schemas["Comment"];
type Thread = Schemas["CommentThread"];
export type CommentAddress = Pick<Comment, "id" | "postId" | "parentId">;

function updateThread(
  queryClient: QueryClient,
  { postId, threadId }: { postId: string; threadId: string },
  update: (thread: Thread) => Thread | null,
) {
  updateCachedPages<PostDetailPage>(queryClient, postKeys.detail(postId), (pages) =>
    pages.map((page) => updatePageItem(page, threadId, update)),
  );
}

function addReplies(thread: Thread, replies: Comment[]): Thread {
  const items = mergeById([...thread.replies.items, ...replies]);
  const replyCount = Math.max(thread.replyCount, items.length);
  return { ...thread, replyCount, replies: { ...thread.replies, items } };
}

/** Adds a thread, or updates it and keeps the replies that the reader has already expanded. */
export function storeThread(queryClient: QueryClient, thread: Thread) {
  const mergeThread = (cached: Thread) =>
    addReplies({ ...thread, replies: cached.replies }, thread.replies.items);

  updateCachedPages<PostDetailPage>(queryClient, postKeys.detail(thread.postId), (pages) => {
    const isCached = pages.some(({ items }) => items.some(({ id }) => id === thread.id));
    if (isCached) return pages.map((page) => updatePageItem(page, thread.id, mergeThread));
    return pages.map((page) =>
      page === pages.at(-1) ? { ...page, items: [...page.items, thread] } : page,
    );
  });
}

export function storeNewComment(queryClient: QueryClient, comment: Comment) {
  const { postId, parentId } = comment;
  if (parentId) {
    updateThread(queryClient, { postId, threadId: parentId }, (thread) =>
      addReplies(thread, [comment]),
    );
  } else {
    storeThread(queryClient, {
      ...comment,
      replyCount: 0,
      replies: { items: [], nextCursor: null },
    });
  }
}

export function appendReplyPage(thread: Thread, page: Page<Comment>): Thread {
  const { replies, replyCount } = addReplies(thread, page.items);
  return {
    ...thread,
    replyCount: page.nextCursor ? replyCount : replies.items.length,
    replies: { items: replies.items, nextCursor: page.nextCursor },
  };
}

export function storeReplyPage(
  queryClient: QueryClient,
  { id, postId }: Thread,
  page: Page<Comment>,
) {
  updateThread(queryClient, { postId, threadId: id }, (thread) => appendReplyPage(thread, page));
}

export function updateCachedComment(
  queryClient: QueryClient,
  { id, postId, parentId }: CommentAddress,
  update: (comment: Comment) => Comment,
) {
  updateThread(queryClient, { postId, threadId: parentId ?? id }, (thread) =>
    parentId
      ? { ...thread, replies: updatePageItem(thread.replies, id, update) }
      : { ...thread, ...update(thread) },
  );
}

export function removeCachedComment(
  queryClient: QueryClient,
  { id, postId, parentId }: CommentAddress,
) {
  updateThread(queryClient, { postId, threadId: parentId ?? id }, (thread) => {
    if (!parentId) return null;
    const replies = updatePageItem(thread.replies, id, () => null);
    if (replies === thread.replies) return thread;
    return { ...thread, replies, replyCount: thread.replyCount - 1 };
  });
}
