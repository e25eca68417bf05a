import { z } from "zod";
import { addRoute, type Api } from "../../http/add-route.ts";
import { createPageSchema, timePageQuerySchema } from "../../http/pagination.ts";
import { idParamsSchema, noContentSchema } from "../../http/schemas.ts";
import { geckoSummarySchema, idCodeSchema } from "../geckos/schemas.ts";
import { listTransferRequests } from "../transfers/queries.ts";
import { transferRequestSchema } from "../transfers/schemas.ts";
import { handleSchema } from "../users/schemas.ts";
import {
  createExternalAncestor,
  deleteExternalAncestor,
  externalAncestorInputSchema,
  externalAncestorPatchSchema,
  externalAncestorSchema,
  listExternalAncestors,
  updateExternalAncestor,
} from "./external-ancestors.ts";
import { searchGeckosByIdCode } from "./id-code-search.ts";
import { listOffspring, offspringSchema } from "./offspring.ts";
import {
  decideParentLink,
  deleteParentLink,
  linkRequestSchema,
  listLinkRequests,
} from "./requests.ts";
import { lineageSchema } from "./schemas.ts";
import { getLineage } from "./tree.ts";

function addPedigreeRoutes(api: Api): void {
  addRoute(api, {
    method: "get",
    path: "/geckos/:id/lineage",
    operationId: "getLineage",
    summary: "Five generations above a gecko or an external ancestor, with its coefficient",
    access: "authenticated",
    request: { params: idParamsSchema },
    response: lineageSchema,
    handle: ({ context, viewer, params }) => getLineage(context, viewer, params.id),
  });

  addRoute(api, {
    method: "get",
    path: "/geckos/:id/offspring",
    operationId: "listOffspring",
    summary: "A gecko's offspring in every account, each with the other parent",
    access: "authenticated",
    request: { params: idParamsSchema, query: timePageQuerySchema },
    response: createPageSchema(offspringSchema),
    handle: ({ context, viewer, params, query }) =>
      listOffspring(context, viewer, params.id, query),
  });

  addRoute(api, {
    method: "get",
    path: "/parent-candidates",
    operationId: "searchParentCandidates",
    summary: "Other keepers' public geckos, by ID code",
    access: "authenticated",
    request: { query: z.object({ idCode: idCodeSchema, handle: handleSchema.optional() }) },
    response: z.object({ items: z.array(geckoSummarySchema) }),
    handle: async ({ context, viewer, query }) => ({
      items: await searchGeckosByIdCode(context, viewer, query),
    }),
  });
}

function addRequestRoutes(api: Api): void {
  addRoute(api, {
    method: "get",
    path: "/requests",
    operationId: "listRequests",
    summary: "The 20 oldest link requests and transfers that wait for the caller's answer",
    access: "authenticated",
    request: {},
    response: z
      .object({
        parentLinks: z.array(linkRequestSchema),
        transfers: z.array(transferRequestSchema),
      })
      .meta({ id: "PendingRequests" }),
    handle: async ({ context, viewer }) => ({
      parentLinks: await listLinkRequests(context, viewer),
      transfers: await listTransferRequests(context, viewer),
    }),
  });

  addRoute(api, {
    method: "post",
    path: "/parent-links/:id/verify",
    operationId: "verifyParentLink",
    summary: "Verifies a pending link to one of the caller's geckos",
    access: "active",
    request: { params: idParamsSchema },
    response: noContentSchema,
    handle: ({ context, viewer, params }) =>
      decideParentLink(context, viewer, params.id, "verified"),
  });

  addRoute(api, {
    method: "post",
    path: "/parent-links/:id/reject",
    operationId: "rejectParentLink",
    summary: "Rejects a link to one of the caller's geckos, or withdraws its verification",
    access: "active",
    request: { params: idParamsSchema },
    response: noContentSchema,
    handle: ({ context, viewer, params }) =>
      decideParentLink(context, viewer, params.id, "rejected"),
  });

  addRoute(api, {
    method: "delete",
    path: "/parent-links/:id",
    operationId: "deleteParentLink",
    summary: "Removes a parent of one of the caller's geckos, which cancels a pending request",
    access: "active",
    request: { params: idParamsSchema },
    response: noContentSchema,
    handle: ({ context, viewer, params }) => deleteParentLink(context, viewer, params.id),
  });
}

function addExternalAncestorRoutes(api: Api): void {
  addRoute(api, {
    method: "get",
    path: "/external-ancestors",
    operationId: "listExternalAncestors",
    summary: "The caller's external ancestors, by name",
    access: "authenticated",
    request: {},
    response: z.object({ items: z.array(externalAncestorSchema) }),
    handle: async ({ context, viewer }) => ({
      items: await listExternalAncestors(context.database, viewer),
    }),
  });

  addRoute(api, {
    method: "post",
    path: "/external-ancestors",
    operationId: "createExternalAncestor",
    summary: "Records an ancestor that is not on Crestkin",
    access: "active",
    request: { body: externalAncestorInputSchema },
    response: externalAncestorSchema,
    status: 201,
    handle: ({ context, viewer, body }) => createExternalAncestor(context, viewer, body),
  });

  addRoute(api, {
    method: "patch",
    path: "/external-ancestors/:id",
    operationId: "updateExternalAncestor",
    summary: "Changes the given fields of an own external ancestor",
    access: "active",
    request: { params: idParamsSchema, body: externalAncestorPatchSchema },
    response: externalAncestorSchema,
    handle: ({ context, viewer, params, body }) =>
      updateExternalAncestor(context, viewer, params.id, body),
  });

  addRoute(api, {
    method: "delete",
    path: "/external-ancestors/:id",
    operationId: "deleteExternalAncestor",
    summary: "Deletes an own external ancestor; its descendants keep a removed ancestor",
    access: "active",
    request: { params: idParamsSchema },
    response: noContentSchema,
    handle: ({ context, viewer, params }) => deleteExternalAncestor(context, viewer, params.id),
  });
}

export function addLineageRoutes(api: Api): void {
  addPedigreeRoutes(api);
  addRequestRoutes(api);
  addExternalAncestorRoutes(api);
}
