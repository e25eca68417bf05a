import { assertSetupComplete } from "../../http/access.ts";
import { addRoute, type Api } from "../../http/add-route.ts";
import { createPageSchema, timePageQuerySchema } from "../../http/pagination.ts";
import { idParamsSchema, noContentSchema } from "../../http/schemas.ts";
import { userSummarySchema } from "../users/schemas.ts";
import { blockUser, listBlockedUsers, unblockUser } from "./blocks.ts";
import { createReport } from "./reports.ts";
import { newReportSchema, reportSchema } from "./schemas.ts";

/** These routes are `authenticated`, not `active`: a suspended user can still report and block. */
export function addSafetyRoutes(api: Api): void {
  addRoute(api, {
    method: "put",
    path: "/users/:id/block",
    operationId: "blockUser",
    summary: "Blocks a keeper, ending follows and pending requests in both directions",
    access: "authenticated",
    request: { params: idParamsSchema },
    response: noContentSchema,
    handle: ({ context, viewer, params }) => blockUser(context, viewer, params.id),
  });

  addRoute(api, {
    method: "delete",
    path: "/users/:id/block",
    operationId: "unblockUser",
    summary: "Removes the caller's block",
    access: "authenticated",
    request: { params: idParamsSchema },
    response: noContentSchema,
    handle: ({ context, user, params }) => unblockUser(context, user.id, params.id),
  });

  addRoute(api, {
    method: "get",
    path: "/me/blocks",
    operationId: "listBlockedUsers",
    summary: "The keepers that the caller blocks, most recent first",
    access: "authenticated",
    request: { query: timePageQuerySchema },
    response: createPageSchema(userSummarySchema),
    handle: ({ context, user, query }) => listBlockedUsers(context, user.id, query),
  });

  addRoute(api, {
    method: "post",
    path: "/reports",
    operationId: "createReport",
    summary: "Reports a post, story, comment, profile, gecko or message",
    access: "authenticated",
    rateLimit: "bulk",
    request: { body: newReportSchema },
    response: reportSchema,
    status: 201,
    handle({ context, user, viewer, body }) {
      assertSetupComplete(user);
      return createReport(context, viewer, body);
    },
  });
}
