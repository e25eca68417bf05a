import type { Schemas } from "@/api/types";

import { mergeById } from "./ordering";

type Thread = Schemas["CommentThread"];

type UnsentComment = {
  operation: { payload: { id: string; replyTarget: { threadId: string } | null } };
};

export type CommentListRow<Unsent> = { key: string } & (
  | { type: "comment"; comment: Schemas["Comment"] }
  | { type: "unsent"; item: Unsent; isReply: boolean }
  | { type: "moreReplies"; thread: Thread }
);

/**
 * Flattens threads into list rows, oldest first, with each unsent comment at the end of its thread.
 * The thread that contains `linkedCommentId` comes first.
 */
export function buildCommentRows<Unsent extends UnsentComment>(
  loadedThreads: readonly Thread[],
  unsentItems: readonly Unsent[],
  linkedCommentId?: string,
): CommentListRow<Unsent>[] {
  // A thread that arrived live or by link can come again with a later page; the first copy is live.
  const threads = mergeById([...loadedThreads].reverse());
  const listComments = (thread: Thread) => [thread, ...thread.replies.items];
  const isLinked = (thread: Thread) =>
    listComments(thread).some(({ id }) => id === linkedCommentId);
  const sentIds = new Set(threads.flatMap(listComments).map(({ id }) => id));

  function getUnsentRows(threadId: string | undefined): CommentListRow<Unsent>[] {
    return unsentItems.flatMap((item) => {
      const { id, replyTarget } = item.operation.payload;
      const loadedThreadId =
        replyTarget && sentIds.has(replyTarget.threadId) ? replyTarget.threadId : undefined;
      if (sentIds.has(id) || loadedThreadId !== threadId) return [];
      return { key: id, type: "unsent", item, isReply: threadId !== undefined };
    });
  }

  function getThreadRows(thread: Thread): CommentListRow<Unsent>[] {
    const rows = listComments(thread).map((comment): CommentListRow<Unsent> => ({
      key: comment.id,
      type: "comment",
      comment,
    }));
    if (thread.replyCount > thread.replies.items.length) {
      rows.push({ key: `replies:${thread.id}`, type: "moreReplies", thread });
    }
    return [...rows, ...getUnsentRows(thread.id)];
  }

  const orderedThreads = [
    ...threads.filter(isLinked),
    ...threads.filter((thread) => !isLinked(thread)),
  ];
  return [...orderedThreads.flatMap(getThreadRows), ...getUnsentRows(undefined)];
}
