import { z } from "zod";
import { addRoute, type Api } from "../../http/add-route.ts";
import { createPageSchema, timePageQuerySchema } from "../../http/pagination.ts";
import { createTextSchema } from "../../http/schemas.ts";
import { HASHTAG_MAX_LENGTH, normalizeHashtag } from "../../text/entities.ts";
import { postPageSchema } from "../posts/schemas.ts";
import { listHashtagPosts, suggestHashtags } from "./service.ts";

export function addHashtagRoutes(api: Api): void {
  addRoute(api, {
    method: "get",
    path: "/hashtags",
    operationId: "suggestHashtags",
    summary: "Hashtags in recent use that start with a prefix, most used first",
    access: "authenticated",
    request: { query: z.object({ prefix: createTextSchema(HASHTAG_MAX_LENGTH).default("") }) },
    response: createPageSchema(z.object({ tag: z.string() })),
    handle: ({ context, viewer, query }) =>
      suggestHashtags(context, viewer, normalizeHashtag(query.prefix)),
  });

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
