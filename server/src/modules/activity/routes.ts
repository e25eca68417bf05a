import { addRoute, type Api } from "../../http/add-route.ts";
import { createPageSchema, timePageQuerySchema } from "../../http/pagination.ts";
import { noContentSchema } from "../../http/schemas.ts";
import { activityItemSchema, unreadCountSchema } from "./schemas.ts";
import { countUnreadActivity, listActivity, markActivityRead } from "./service.ts";

export function addActivityRoutes(api: Api): void {
  addRoute(api, {
    method: "get",
    path: "/activity",
    operationId: "listActivity",
    summary: "The caller's Activity, newest first, with likes grouped by post or comment",
    access: "authenticated",
    request: { query: timePageQuerySchema },
    response: createPageSchema(activityItemSchema),
    handle: ({ context, viewer, query }) => listActivity(context, viewer, query),
  });

  addRoute(api, {
    method: "get",
    path: "/activity/unread",
    operationId: "countUnreadActivity",
    summary: "The number on the Activity badge",
    access: "authenticated",
    request: {},
    response: unreadCountSchema,
    handle: ({ context, viewer }) => countUnreadActivity(context, viewer),
  });

  addRoute(api, {
    method: "post",
    path: "/activity/read",
    operationId: "markActivityRead",
    summary: "Marks all of the caller's Activity as read",
    access: "authenticated",
    request: {},
    response: noContentSchema,
    handle: ({ context, user }) => markActivityRead(context, user.id),
  });
}
