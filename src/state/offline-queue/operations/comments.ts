import { unwrapResponse } from "@/api/client";
import { storeNewComment } from "@/state/posts/comment-cache";
import { refreshCachedPosts } from "@/state/posts/post-cache";

import type { OperationHandlers } from "../operation-handler";

/** The comment being answered, and the top-level comment of its thread. */
export type ReplyTarget = { commentId: string; threadId: string; handle: string };

export type CommentPayloads = {
  createComment: { id: string; postId: string; text: string; replyTarget: ReplyTarget | null };
};

export const commentHandlers: OperationHandlers<CommentPayloads> = {
  createComment: {
    getDependencies: ({ id, postId }) => ({ orderingKey: postId, createdId: id }),

    async send({ id, postId, text, replyTarget }, context) {
      const { isDeleted, ...comment } = await unwrapResponse(
        context.api.POST("/posts/{id}/comments", {
          params: { path: { id: postId } },
          body: { id, text, parentId: replyTarget?.commentId },
        }),
      );
      if (isDeleted) return;
      storeNewComment(context.queryClient, comment);
      void refreshCachedPosts(context, [postId]);
    },

    summarize: ({ postId, text, replyTarget }, { t }) => ({
      title: replyTarget
        ? t("comments.summary.reply", { handle: replyTarget.handle })
        : t("comments.summary.comment"),
      text,
      draftHref: `/posts/${postId}`,
    }),
  },
};
