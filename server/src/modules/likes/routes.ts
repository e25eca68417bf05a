import { addRoute, type Api } from "../../http/add-route.ts";
import { createPageSchema, timePageQuerySchema } from "../../http/pagination.ts";
import { idParamsSchema, noContentSchema } from "../../http/schemas.ts";
import { keeperSchema } from "../users/schemas.ts";
import { listPostLikers, setCommentLike, setPostLike } from "./service.ts";

export function addLikeRoutes(api: Api): void {
  addRoute(api, {
    method: "put",
    path: "/posts/:id/like",
    operationId: "likePost",
    summary: "Likes a post",
    access: "active",
    request: { params: idParamsSchema },
    response: noContentSchema,
    handle: ({ context, viewer, params }) => setPostLike(context, viewer, params.id, true),
  });

  addRoute(api, {
    method: "delete",
    path: "/posts/:id/like",
    operationId: "unlikePost",
    summary: "Removes the caller's like from a post",
    access: "active",
    request: { params: idParamsSchema },
    response: noContentSchema,
    handle: ({ context, viewer, params }) => setPostLike(context, viewer, params.id, false),
  });

  addRoute(api, {
    method: "put",
    path: "/comments/:id/like",
    operationId: "likeComment",
    summary: "Likes a comment",
    access: "active",
    request: { params: idParamsSchema },
    response: noContentSchema,
    handle: ({ context, viewer, params }) => setCommentLike(context, viewer, params.id, true),
  });

  addRoute(api, {
    method: "delete",
    path: "/comments/:id/like",
    operationId: "unlikeComment",
    summary: "Removes the caller's like from a comment",
    access: "active",
    request: { params: idParamsSchema },
    response: noContentSchema,
    handle: ({ context, viewer, params }) => setCommentLike(context, viewer, params.id, false),
  });

  addRoute(api, {
    method: "get",
    path: "/posts/:id/likes",
    operationId: "listPostLikers",
    summary: "The keepers who liked a post, most recent first",
    access: "authenticated",
    request: { params: idParamsSchema, query: timePageQuerySchema },
    response: createPageSchema(keeperSchema),
    handle: ({ context, viewer, params, query }) =>
      listPostLikers(context, viewer, params.id, query),
  });
}
