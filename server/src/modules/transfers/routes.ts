import { addRoute, type Api } from "../../http/add-route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { getOwnership } from "./queries.ts";
import { newTransferSchema, ownershipSchema, transferSchema } from "./schemas.ts";
import { closeTransfer, createTransfer } from "./service.ts";

export function addTransferRoutes(api: Api): void {
  addRoute(api, {
    method: "get",
    path: "/geckos/:id/ownership",
    operationId: "getOwnership",
    summary: "A gecko's ownership history and pending transfer",
    access: "authenticated",
    request: { params: idParamsSchema },
    response: ownershipSchema,
    handle: ({ context, viewer, params }) => getOwnership(context, viewer, params.id),
  });

  addRoute(api, {
    method: "post",
    path: "/transfers",
    operationId: "createTransfer",
    summary: "Offers an own gecko to the keeper with a handle",
    access: "active",
    request: { body: newTransferSchema },
    response: transferSchema,
    status: 201,
    handle: ({ context, viewer, body }) => createTransfer(context, viewer, body),
  });

  addRoute(api, {
    method: "post",
    path: "/transfers/:id/accept",
    operationId: "acceptTransfer",
    summary: "Moves the gecko, with its weights, photos and links, to the caller",
    access: "active",
    request: { params: idParamsSchema },
    response: transferSchema,
    handle: ({ context, user, viewer, params }) =>
      closeTransfer(context, { user, viewer }, params.id, "accepted"),
  });

  addRoute(api, {
    method: "post",
    path: "/transfers/:id/decline",
    operationId: "declineTransfer",
    summary: "Declines a transfer to the caller",
    access: "active",
    request: { params: idParamsSchema },
    response: transferSchema,
    handle: ({ context, user, viewer, params }) =>
      closeTransfer(context, { user, viewer }, params.id, "declined"),
  });

  addRoute(api, {
    method: "post",
    path: "/transfers/:id/cancel",
    operationId: "cancelTransfer",
    summary: "Cancels a pending transfer from the caller",
    access: "active",
    request: { params: idParamsSchema },
    response: transferSchema,
    handle: ({ context, user, viewer, params }) =>
      closeTransfer(context, { user, viewer }, params.id, "cancelled"),
  });
}
