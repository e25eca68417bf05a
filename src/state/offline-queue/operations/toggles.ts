import { unwrapResponse } from "@/api/client";
import { updateCachedComment, type CommentAddress } from "@/state/posts/comment-cache";
import { insertSavedPost, updateCachedPost } from "@/state/posts/post-cache";
import { applyLike } from "@/utils/posts/like-state";

import type { OperationHandlers } from "../operation-handler";

export type TogglePayloads = {
  setPostLike: { postId: string; authorHandle: string; isLiked: boolean };
  setPostSave: { postId: string; authorHandle: string; isSaved: boolean };
  setCommentLike: { comment: CommentAddress; authorHandle: string; isLiked: boolean };
};

/** Each toggle has its own ordering key, so a failed like holds back no comment or edit. */
function getToggleDependencies(name: "like" | "save", recordId: string) {
  return { orderingKey: `${name}:${recordId}`, requiredIds: [recordId], replacesEarlier: true };
}

export const toggleHandlers: OperationHandlers<TogglePayloads> = {
  setPostLike: {
    isToggle: true,
    getDependencies: ({ postId }) => getToggleDependencies("like", postId),
    async send({ postId, isLiked }, { api, queryClient }) {
      const request = { params: { path: { id: postId } } };
      await unwrapResponse(
        isLiked ? api.PUT("/posts/{id}/like", request) : api.DELETE("/posts/{id}/like", request),
      );
      updateCachedPost(queryClient, postId, (post) => applyLike(post, isLiked));
    },
    summarize: ({ authorHandle, isLiked }, { t }) => ({
      title: t(isLiked ? "posts.summary.like" : "posts.summary.unlike", { handle: authorHandle }),
    }),
  },

  setPostSave: {
    isToggle: true,
    getDependencies: ({ postId }) => getToggleDependencies("save", postId),
    async send({ postId, isSaved }, { api, queryClient }) {
      const request = { params: { path: { id: postId } } };
      await unwrapResponse(
        isSaved ? api.PUT("/posts/{id}/save", request) : api.DELETE("/posts/{id}/save", request),
      );
      updateCachedPost(queryClient, postId, (post) => ({ ...post, isSaved }));
      if (isSaved) insertSavedPost(queryClient, postId);
    },
    summarize: ({ authorHandle, isSaved }, { t }) => ({
      title: t(isSaved ? "posts.summary.save" : "posts.summary.unsave", { handle: authorHandle }),
    }),
  },

  setCommentLike: {
    isToggle: true,
    getDependencies: ({ comment }) => getToggleDependencies("like", comment.id),
    async send({ comment, isLiked }, { api, queryClient }) {
      const request = { params: { path: { id: comment.id } } };
      await unwrapResponse(
        isLiked
          ? api.PUT("/comments/{id}/like", request)
          : api.DELETE("/comments/{id}/like", request),
      );
      updateCachedComment(queryClient, comment, (cached) => applyLike(cached, isLiked));
    },
    summarize: ({ authorHandle, isLiked }, { t }) => ({
      title: t(isLiked ? "comments.summary.like" : "comments.summary.unlike", {
        handle: authorHandle,
      }),
    }),
  },
};
