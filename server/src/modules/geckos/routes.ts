import { addRoute, type Api } from "../../http/add-route.ts";
import { createPageSchema, timePageQuerySchema } from "../../http/pagination.ts";
import { idParamsSchema, noContentSchema } from "../../http/schemas.ts";
import { addGeckoPhotoRoutes, signCollectionPhotos } from "./photo-routes.ts";
import {
  getGeckoDetail,
  listOwnGeckos,
  listOwnGeckoVersions,
  listPublicGeckos,
} from "./records.ts";
import {
  geckoChangesSchema,
  geckoDetailSchema,
  geckoSchema,
  geckoSummarySchema,
  geckoVersionListSchema,
  idListQuerySchema,
  newGeckoSchema,
} from "./schemas.ts";
import { createGecko, deleteGecko, updateGecko } from "./service.ts";

export function addGeckoRoutes(api: Api): void {
  addGeckoPhotoRoutes(api);

  addRoute(api, {
    method: "get",
    path: "/geckos",
    operationId: "listOwnGeckos",
    summary: "The caller's geckos, newest first",
    access: "authenticated",
    request: { query: timePageQuerySchema.extend({ ids: idListQuerySchema.optional() }) },
    response: createPageSchema(geckoSchema),
    handle: ({ context, viewer, query }) => listOwnGeckos(context, viewer, query),
  });

  addRoute(api, {
    method: "get",
    path: "/gecko-versions",
    operationId: "listOwnGeckoVersions",
    summary: "The id and version of each of the caller's geckos, to synchronize a device",
    access: "authenticated",
    request: {},
    response: geckoVersionListSchema,
    handle: async ({ context, user }) => ({
      items: await listOwnGeckoVersions(context, user.id),
      photoQuery: signCollectionPhotos(context, user.id),
    }),
  });

  addRoute(api, {
    method: "get",
    path: "/geckos/:id",
    operationId: "getGecko",
    summary: "A gecko with its weights",
    access: "authenticated",
    request: { params: idParamsSchema },
    response: geckoDetailSchema,
    handle: ({ context, viewer, params }) => getGeckoDetail(context, viewer, params.id),
  });

  addRoute(api, {
    method: "get",
    path: "/users/:id/geckos",
    operationId: "listPublicGeckos",
    summary: "A keeper's public geckos, newest first",
    access: "authenticated",
    request: { params: idParamsSchema, query: timePageQuerySchema },
    response: createPageSchema(geckoSummarySchema),
    handle: ({ context, viewer, params, query }) =>
      listPublicGeckos(context, viewer, params.id, query),
  });

  addRoute(api, {
    method: "post",
    path: "/geckos",
    operationId: "createGecko",
    summary: "Adds a gecko to the caller's collection",
    access: "active",
    request: { body: newGeckoSchema },
    response: geckoSchema,
    status: 201,
    handle: ({ context, user, viewer, body }) => createGecko(context, { user, viewer }, body),
  });

  addRoute(api, {
    method: "patch",
    path: "/geckos/:id",
    operationId: "updateGecko",
    summary: "Changes the given fields of an own gecko",
    access: "active",
    request: { params: idParamsSchema, body: geckoChangesSchema },
    response: geckoSchema,
    handle: ({ context, viewer, params, body }) => updateGecko(context, viewer, params.id, body),
  });

  addRoute(api, {
    method: "delete",
    path: "/geckos/:id",
    operationId: "deleteGecko",
    summary: "Deletes an own gecko; its descendants keep a removed ancestor",
    access: "active",
    request: { params: idParamsSchema },
    response: noContentSchema,
    handle: ({ context, viewer, params }) => deleteGecko(context, viewer, params.id),
  });
}
