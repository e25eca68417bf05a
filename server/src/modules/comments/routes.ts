import { z } from "zod";
import { addRoute, type Api } from "../../http/add-route.ts";
import { timePageQuerySchema } from "../../http/pagination.ts";
import { idParamsSchema, idSchema, noContentSchema } from "../../http/schemas.ts";
import { addSocketEvent } from "../../realtime/add-socket-event.ts";
import { getPostRoom } from "../../realtime/rooms.ts";
import { getPostReference } from "../posts/queries.ts";
import {
  commentPageSchema,
  commentSchema,
  commentThreadPageSchema,
  commentThreadSchema,
  createCommentSchema,
  createdCommentSchema,
  updateCommentSchema,
} from "./schemas.ts";
import { createComment, deleteComment, updateComment } from "./service.ts";
import { getThread, listReplies, listThreads } from "./threads.ts";

const postSubscriptionSchema = z.object({ postId: idSchema }).meta({ id: "PostSubscription" });

export function addCommentRoutes(api: Api): void {
  addRoute(api, {
    method: "get",
    path: "/posts/:id/comments",
    operationId: "listComments",
    summary: "A post's top-level comments with their first replies, oldest first",
    access: "authenticated",
    request: { params: idParamsSchema, query: timePageQuerySchema },
    response: commentThreadPageSchema,
    handle: ({ context, viewer, params, query }) => listThreads(context, viewer, params.id, query),
  });

  addRoute(api, {
    method: "post",
    path: "/posts/:id/comments",
    operationId: "createComment",
    summary: "Comments on a post, or replies to a comment",
    access: "active",
    request: { params: idParamsSchema, body: createCommentSchema },
    response: createdCommentSchema,
    status: 201,
    handle: ({ context, viewer, params, body }) => createComment(context, viewer, params.id, body),
  });

  addRoute(api, {
    method: "get",
    path: "/comments/:id/replies",
    operationId: "listReplies",
    summary: "A comment's replies, oldest first",
    access: "authenticated",
    request: { params: idParamsSchema, query: timePageQuerySchema },
    response: commentPageSchema,
    handle: ({ context, viewer, params, query }) => listReplies(context, viewer, params.id, query),
  });

  addRoute(api, {
    method: "get",
    path: "/comments/:id/thread",
    operationId: "getCommentThread",
    summary: "The thread that a comment starts or belongs to, including that comment if visible",
    access: "authenticated",
    request: { params: idParamsSchema },
    response: commentThreadSchema,
    handle: ({ context, viewer, params }) => getThread(context, viewer, params.id),
  });

  addRoute(api, {
    method: "patch",
    path: "/comments/:id",
    operationId: "updateComment",
    summary: "Edits the caller's comment",
    access: "active",
    request: { params: idParamsSchema, body: updateCommentSchema },
    response: commentSchema,
    handle: ({ context, viewer, params, body }) =>
      updateComment(context, viewer, params.id, body.text),
  });

  addRoute(api, {
    method: "delete",
    path: "/comments/:id",
    operationId: "deleteComment",
    summary: "Deletes a comment by the caller or on the caller's post, with its replies",
    access: "active",
    request: { params: idParamsSchema },
    response: noContentSchema,
    handle: ({ context, viewer, params }) => deleteComment(context, viewer, params.id),
  });

  addSocketEvent(api, {
    name: "post:subscribe",
    access: "authenticated",
    payload: postSubscriptionSchema,
    response: z.null(),
    async handle({ context, viewer, socket, payload }) {
      await getPostReference(context, viewer, payload.postId);
      await socket.join(getPostRoom(payload.postId));
      return null;
    },
  });

  addSocketEvent(api, {
    name: "post:unsubscribe",
    access: "authenticated",
    payload: postSubscriptionSchema,
    response: z.null(),
    async handle({ socket, payload }) {
      await socket.leave(getPostRoom(payload.postId));
      return null;
    },
  });
}
