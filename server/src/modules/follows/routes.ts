import { addRoute, type Api } from "../../http/add-route.ts";
import { createPageSchema, timePageQuerySchema } from "../../http/pagination.ts";
import { idParamsSchema, noContentSchema } from "../../http/schemas.ts";
import { keeperSchema } from "../users/schemas.ts";
import { followUser, listFollows, unfollowUser } from "./service.ts";

export function addFollowRoutes(api: Api): void {
  addRoute(api, {
    method: "put",
    path: "/users/:id/follow",
    operationId: "followUser",
    summary: "Follows a keeper",
    access: "active",
    request: { params: idParamsSchema },
    response: noContentSchema,
    handle: ({ context, viewer, params }) => followUser(context, viewer, params.id),
  });

  addRoute(api, {
    method: "delete",
    path: "/users/:id/follow",
    operationId: "unfollowUser",
    summary: "Stops following a keeper",
    access: "active",
    request: { params: idParamsSchema },
    response: noContentSchema,
    handle: ({ context, user, params }) => unfollowUser(context, user.id, params.id),
  });

  addRoute(api, {
    method: "get",
    path: "/users/:id/followers",
    operationId: "listFollowers",
    summary: "A keeper's followers, most recent first",
    access: "authenticated",
    request: { params: idParamsSchema, query: timePageQuerySchema },
    response: createPageSchema(keeperSchema),
    handle: ({ context, viewer, params, query }) =>
      listFollows(context, viewer, params.id, "followers", query),
  });

  addRoute(api, {
    method: "get",
    path: "/users/:id/following",
    operationId: "listFollowing",
    summary: "The keepers that a keeper follows, most recent first",
    access: "authenticated",
    request: { params: idParamsSchema, query: timePageQuerySchema },
    response: createPageSchema(keeperSchema),
    handle: ({ context, viewer, params, query }) =>
      listFollows(context, viewer, params.id, "following", query),
  });
}
