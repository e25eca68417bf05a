import { addRoute, type Api } from "../../http/add-route.ts";
import { timePageQuerySchema } from "../../http/pagination.ts";
import { idParamsSchema, noContentSchema } from "../../http/schemas.ts";
import { postPageSchema } from "../posts/schemas.ts";
import { listSavedPosts, savePost, unsavePost } from "./service.ts";

export function addSavedPostRoutes(api: Api): void {
  addRoute(api, {
    method: "put",
    path: "/posts/:id/save",
    operationId: "savePost",
    summary: "Adds a post to the caller's private saved list",
    access: "active",
    request: { params: idParamsSchema },
    response: noContentSchema,
    handle: ({ context, viewer, params }) => savePost(context, viewer, params.id),
  });

  addRoute(api, {
    method: "delete",
    path: "/posts/:id/save",
    operationId: "unsavePost",
    summary: "Removes a post from the caller's saved list",
    access: "active",
    request: { params: idParamsSchema },
    response: noContentSchema,
    handle: ({ context, viewer, params }) => unsavePost(context, viewer, params.id),
  });

  addRoute(api, {
    method: "get",
    path: "/me/saved-posts",
    operationId: "listSavedPosts",
    summary: "The caller's saved posts, most recently saved first",
    access: "authenticated",
    request: { query: timePageQuerySchema },
    response: postPageSchema,
    handle: ({ context, viewer, query }) => listSavedPosts(context, viewer, query),
  });
}
