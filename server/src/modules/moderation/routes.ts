import { addRoute, type Api } from "../../http/add-route.ts";
import { createPageSchema, timePageQuerySchema } from "../../http/pagination.ts";
import { idParamsSchema, idSchema } from "../../http/schemas.ts";
import { createAction, undoAction } from "./actions.ts";
import { getAction, listActions } from "./log.ts";
import { listOpenCases } from "./queue.ts";
import {
  moderationActionSchema,
  moderationQueueSchema,
  newModerationActionSchema,
} from "./schemas.ts";

export function addModerationRoutes(api: Api): void {
  addRoute(api, {
    method: "get",
    path: "/moderation/queue",
    operationId: "listModerationCases",
    summary: "Open reports, grouped by target, oldest first",
    access: "moderator",
    request: { query: timePageQuerySchema },
    response: moderationQueueSchema,
    handle: ({ context, user, query }) => listOpenCases(context, user.id, query),
  });

  addRoute(api, {
    method: "get",
    path: "/moderation/actions",
    operationId: "listModerationActions",
    summary: "The moderation log, or one author's part of it, most recent first",
    access: "moderator",
    request: { query: timePageQuerySchema.extend({ authorId: idSchema.optional() }) },
    response: createPageSchema(moderationActionSchema),
    handle: ({ context, user, query }) => listActions(context, user.id, query),
  });

  addRoute(api, {
    method: "post",
    path: "/moderation/actions",
    operationId: "createModerationAction",
    summary: "Hides a target, dismisses its reports or suspends its author",
    access: "moderator",
    request: { body: newModerationActionSchema },
    response: moderationActionSchema,
    status: 201,
    async handle({ context, user, body }) {
      await createAction(context, user.id, body);
      return getAction(context, body.id);
    },
  });

  addRoute(api, {
    method: "post",
    path: "/moderation/actions/:id/undo",
    operationId: "undoModerationAction",
    summary: "Undoes an action and reopens its reports",
    access: "moderator",
    request: { params: idParamsSchema },
    response: moderationActionSchema,
    async handle({ context, user, params }) {
      await undoAction(context, user.id, params.id);
      return getAction(context, params.id);
    },
  });
}
