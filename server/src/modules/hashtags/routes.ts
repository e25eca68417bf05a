import { z } from "zod";
import { addRoute, type Api } from "../../http/add-route.ts";
import { timePageQuerySchema } from "../../http/pagination.ts";
import { createTextSchema } from "../../http/schemas.ts";
import { HASHTAG_MAX_LENGTH, normalizeHashtag } from "../../text/entities.ts";
import { postPageSchema } from "../posts/schemas.ts";
import { listHashtagPosts } from "./service.ts";

export function addHashtagRoutes(api: Api): void {
  addRoute(api, {
    method: "get",
    path: "/hashtags/:tag/posts",
    operationId: "listHashtagPosts",
    summary: "The posts with a hashtag, newest first",
    access: "authenticated",
    request: {
      params: z.object({ tag: createTextSchema(HASHTAG_MAX_LENGTH) }),
      query: timePageQuerySchema,
    },
    response: postPageSchema,
    handle: ({ context, viewer, params, query }) =>
      listHashtagPosts(context, viewer, normalizeHashtag(params.tag), query),
  });
}
