import { addRoute, type Api } from "../../http/add-route.ts";
import { createPageSchema, timePageQuerySchema } from "../../http/pagination.ts";
import { feedPostSchema } from "./schemas.ts";
import { getFeedPage } from "./service.ts";

export function addFeedRoutes(api: Api): void {
  addRoute(api, {
    method: "get",
    path: "/feed",
    operationId: "getFeed",
    summary: "The caller's own, followed and nearby posts, newest first",
    access: "authenticated",
    request: { query: timePageQuerySchema },
    response: createPageSchema(feedPostSchema),
    handle: ({ context, user, viewer, query }) => getFeedPage(context, viewer, user.geoCell, query),
  });
}
