import { z } from "zod";
import type { UserRow } from "../../db/schema/users.ts";
import { addRoute, type Api } from "../../http/add-route.ts";
import { createPageSchema } from "../../http/pagination.ts";
import { keeperSchema } from "../users/schemas.ts";
import { lookUpKeepers } from "./keeper-lookup.ts";
import { searchKeepers } from "./keepers.ts";
import { getKeeperMap } from "./map.ts";
import {
  keeperLookupQuerySchema,
  keeperPageQuerySchema,
  mapQuerySchema,
} from "./request-schemas.ts";
import { discoveredKeeperSchema, keeperMapSchema } from "./response-schemas.ts";
import { suggestKeepers } from "./suggestions.ts";

function applyDefaultOrigin<Query extends { origin?: string }>(
  query: Query,
  user: Pick<UserRow, "geoCell">,
): Query {
  return { ...query, origin: query.origin ?? user.geoCell ?? undefined };
}

export function addDiscoverRoutes(api: Api): void {
  addRoute(api, {
    method: "get",
    path: "/discover/keepers",
    operationId: "searchKeepers",
    summary: "Discoverable keepers; gecko filters select those who keep such a gecko",
    access: "authenticated",
    request: { query: keeperPageQuerySchema },
    response: createPageSchema(discoveredKeeperSchema),
    handle: ({ context, viewer, user, query }) =>
      searchKeepers(context, viewer, applyDefaultOrigin(query, user)),
  });

  addRoute(api, {
    method: "get",
    path: "/discover/map",
    operationId: "getKeeperMap",
    summary: "Keeper counts for a viewport, on a grid that coarsens as the viewport widens",
    access: "authenticated",
    request: { query: mapQuerySchema },
    response: keeperMapSchema,
    handle: ({ context, viewer, user, query }) =>
      getKeeperMap(context, viewer, applyDefaultOrigin(query, user)),
  });

  addRoute(api, {
    method: "get",
    path: "/discover/suggested-keepers",
    operationId: "suggestKeepers",
    summary: "Keepers to follow: nearby, then in the caller's country, then active worldwide",
    access: "authenticated",
    request: {},
    response: z.object({ items: z.array(discoveredKeeperSchema) }),
    handle: async ({ context, viewer, user }) => ({
      items: await suggestKeepers(context, viewer, user),
    }),
  });

  addRoute(api, {
    method: "get",
    path: "/discover/keeper-lookup",
    operationId: "lookUpKeepers",
    summary: "Keepers to mention, message or transfer to, best match first",
    access: "authenticated",
    request: { query: keeperLookupQuerySchema },
    response: z.object({ items: z.array(keeperSchema) }),
    handle: async ({ context, viewer, query }) => ({
      items: await lookUpKeepers(context, viewer, query.query),
    }),
  });
}
