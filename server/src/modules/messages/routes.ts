import { addRoute, type Api } from "../../http/add-route.ts";
import { createPageSchema } from "../../http/pagination.ts";
import { idParamsSchema, noContentSchema } from "../../http/schemas.ts";
import { addSocketEvent } from "../../realtime/add-socket-event.ts";
import { countUnreadMessages, listConversations } from "./conversations.ts";
import { listMessages, markMessagesRead } from "./history.ts";
import {
  conversationQuerySchema,
  conversationSchema,
  markReadSchema,
  messagePageSchema,
  messageQuerySchema,
  sentMessageSchema,
  sendMessageSchema,
  unreadCountSchema,
} from "./schemas.ts";
import { sendMessage } from "./send-message.ts";

export function addMessageRoutes(api: Api): void {
  addRoute(api, {
    method: "get",
    path: "/conversations",
    operationId: "listConversations",
    summary: "The caller's conversations, most recent first; `query` matches the peer's names",
    access: "authenticated",
    request: { query: conversationQuerySchema },
    response: createPageSchema(conversationSchema),
    handle: ({ context, viewer, query }) => listConversations(context, viewer, query),
  });

  addRoute(api, {
    method: "get",
    path: "/messages/unread-count",
    operationId: "countUnreadMessages",
    summary: "The number of messages that the caller has not read",
    access: "authenticated",
    request: {},
    response: unreadCountSchema,
    handle: ({ context, viewer }) => countUnreadMessages(context, viewer),
  });

  addRoute(api, {
    method: "get",
    path: "/users/:id/messages",
    operationId: "listMessages",
    summary: "The messages with a keeper, newest first; `after` catches up from a sequence number",
    access: "authenticated",
    request: { params: idParamsSchema, query: messageQuerySchema },
    response: messagePageSchema,
    handle: ({ context, viewer, params, query }) => listMessages(context, viewer, params.id, query),
  });

  addRoute(api, {
    method: "put",
    path: "/users/:id/messages/read",
    operationId: "markMessagesRead",
    summary: "Marks a keeper's messages as read, up to a sequence number",
    access: "authenticated",
    request: { params: idParamsSchema, body: markReadSchema },
    response: noContentSchema,
    handle: ({ context, viewer, params, body }) =>
      markMessagesRead(context, viewer, params.id, body.sequenceNumber),
  });

  addRoute(api, {
    method: "post",
    path: "/messages",
    operationId: "sendMessage",
    summary: "Sends a message; the same as the socket event `message:send`",
    access: "active",
    request: { body: sendMessageSchema },
    response: sentMessageSchema,
    status: 201,
    handle: ({ context, viewer, body }) => sendMessage(context, viewer, body),
  });

  addSocketEvent(api, {
    name: "message:send",
    access: "active",
    payload: sendMessageSchema,
    response: sentMessageSchema,
    handle: ({ context, viewer, payload }) => sendMessage(context, viewer, payload),
  });
}
