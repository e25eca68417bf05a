import { unwrapResponse } from "@/api/client";
import { storeNewComment, updateCachedComment } from "@/state/posts/comment-cache";
import { refreshCachedPosts } from "@/state/posts/post-cache";

import type { OperationHandlers } from "../operation-handler";

/** The comment being answered, and the top-level comment of its thread. */
export type ReplyTarget = { commentId: string; threadId: string; handle: string };

export type CommentPayloads = {
  createComment: { id: string; postId: string; text: string; replyTarget: ReplyTarget | null };
  updateComment: { commentId: string; postId: string; text: string };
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

  updateComment: {
    getDependencies: ({ commentId }) => ({
      orderingKey: commentId,
      requiredIds: [commentId],
      replacesEarlier: true,
    }),

    async send({ commentId, text }, { api, queryClient }) {
      const request = { params: { path: { id: commentId } }, body: { text } };
      const comment = await unwrapResponse(api.PATCH("/comments/{id}", request));
      updateCachedComment(queryClient, comment, () => comment);
    },

    summarize: ({ commentId, postId, text }, { t }) => ({
      title: t("comments.summary.edit"),
      text,
      draftHref: { pathname: "/posts/[id]", params: { id: postId, commentId } },
    }),
  },
};
