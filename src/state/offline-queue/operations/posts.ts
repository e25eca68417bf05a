import { unwrapResponse } from "@/api/client";
import type { Schemas } from "@/api/types";
import type { LocalPhoto } from "@/state/photos/local-photo";
import { insertOwnPost } from "@/state/posts/post-cache";
import { insertOwnStory } from "@/state/posts/story-cache";

import type { OperationHandlers } from "../operation-handler";

/** What the composer edits. */
export type PostContent = {
  kind: Schemas["Post"]["kind"];
  text: string;
  photos: { local: LocalPhoto; description?: string }[];
  geckoIds: string[];
};

export type PostPayloads = { createPost: PostContent & { id: string } };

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
};
