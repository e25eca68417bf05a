import { unwrapResponse } from "@/api/client";
import type { Schemas } from "@/api/types";
import type { LocalPhoto } from "@/state/photos/local-photo";
import { insertOwnPost, storePost } from "@/state/posts/post-cache";
import { insertOwnStory } from "@/state/posts/story-cache";

import type { OperationHandlers } from "../operation-handler";

/** What the composer edits. */
export type PostContent = {
  kind: Schemas["Post"]["kind"];
  text: string;
  photos: { local: LocalPhoto; description?: string }[];
  geckoIds: string[];
};

export type PostPayloads = {
  createPost: PostContent & { id: string };
  updatePost: { postId: string; changes: Schemas["UpdatePost"] };
};

export const postHandlers: OperationHandlers<PostPayloads> = {
  createPost: {
    getDependencies: ({ id, geckoIds }) => ({
      orderingKey: id,
      createdId: id,
      requiredIds: geckoIds,
    }),
    getPhotos: ({ photos }) => photos.map(({ local }) => local),

    async send({ photos, ...content }, { api, queryClient, getPhotoKey }) {
      const body = {
        ...content,
        photoKeys: photos.map(({ local }) => getPhotoKey(local)),
        photoDescriptions: photos.map(({ description = "" }) => description),
      };
      const { isDeleted, ...post } = await unwrapResponse(api.POST("/posts", { body }));
      if (isDeleted) return;
      if (post.expiresAt) insertOwnStory(queryClient, post, post.expiresAt);
      else insertOwnPost(queryClient, post);
    },

    summarize: ({ kind, text, photos }, { t, itemId }) => ({
      title: t(`composer.summary.${kind}`, { count: photos.length }),
      text,
      draftHref: { pathname: "/compose", params: { draftId: itemId } },
    }),
  },

  updatePost: {
    getDependencies: ({ postId }) => ({ orderingKey: postId, requiredIds: [postId] }),

    async send({ postId, changes }, { api, queryClient }) {
      const request = { params: { path: { id: postId } }, body: changes };
      storePost(queryClient, await unwrapResponse(api.PATCH("/posts/{id}", request)));
    },

    summarize: ({ postId, changes: { text, photoDescriptions = [] } }, { t, itemId }) => ({
      title: t("posts.summary.edit"),
      text: [text, ...photoDescriptions].filter(Boolean).join("\n"),
      draftHref: { pathname: "/posts/[id]/edit", params: { id: postId, draftId: itemId } },
    }),
  },
};
