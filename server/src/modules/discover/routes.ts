import { z } from "zod";
import type { UserRow } from "../../db/schema/users.ts";
import { addRoute, type Api } from "../../http/add-route.ts";
import { createPageSchema } from "../../http/pagination.ts";
import { postPageSchema } from "../posts/schemas.ts";
import { keeperSchema } from "../users/schemas.ts";
import { getBrowseSections } from "./browse.ts";
import { countGeckos, searchGeckos } from "./geckos.ts";
import { lookUpKeepers } from "./keeper-lookup.ts";
import { countKeepers, searchKeepers } from "./keepers.ts";
import { getKeeperMap } from "./map.ts";
import { searchPosts } from "./posts.ts";
import {
  countQuerySchema,
  keeperLookupQuerySchema,
  keeperPageQuerySchema,
  mapQuerySchema,
  originQuerySchema,
  postPageQuerySchema,
  searchPageQuerySchema,
} from "./request-schemas.ts";
import {
  browseSectionsSchema,
  discoveredGeckoSchema,
  discoveredKeeperSchema,
  keeperMapSchema,
  resultCountSchema,
} from "./response-schemas.ts";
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
    path: "/discover/geckos",
    operationId: "searchGeckos",
    summary: "The public geckos of discoverable keepers",
    access: "authenticated",
    request: { query: searchPageQuerySchema },
    response: createPageSchema(discoveredGeckoSchema),
    handle: ({ context, viewer, user, query }) =>
      searchGeckos(context, viewer, applyDefaultOrigin(query, user)),
  });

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
    path: "/discover/posts",
    operationId: "searchPosts",
    summary: "The posts of discoverable keepers worldwide, newest first",
    access: "authenticated",
    request: { query: postPageQuerySchema },
    response: postPageSchema,
    handle: ({ context, viewer, user, query }) =>
      searchPosts(context, viewer, applyDefaultOrigin(query, user)),
  });

  addRoute(api, {
    method: "get",
    path: "/discover/count",
    operationId: "countSearchResults",
    summary: "The number of geckos or keepers that a search finds, up to 1,000",
    access: "authenticated",
    request: { query: countQuerySchema },
    response: resultCountSchema,
    handle({ context, viewer, user, query }) {
      const countResults = query.segment === "geckos" ? countGeckos : countKeepers;
      return countResults(context, viewer, applyDefaultOrigin(query, user));
    },
  });

  addRoute(api, {
    method: "get",
    path: "/discover/browse",
    operationId: "getBrowseSections",
    summary: "What Discover shows before any search",
    access: "authenticated",
    request: { query: originQuerySchema },
    response: browseSectionsSchema,
    handle: ({ context, viewer, user, query }) =>
      getBrowseSections(context, viewer, applyDefaultOrigin(query, user).origin),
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
