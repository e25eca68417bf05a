import { addRoute, type Api } from "../../http/add-route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { checkPairing } from "./check.ts";
import {
  pairingCheckSchema,
  pairingQuerySchema,
  suggestionListSchema,
  suggestionQuerySchema,
} from "./schemas.ts";
import { listSuggestions } from "./suggestions.ts";

export function addPairingRoutes(api: Api): void {
  addRoute(api, {
    method: "get",
    path: "/pairing",
    operationId: "checkPairing",
    summary: "The inbreeding, readiness and gene odds of a planned pair",
    access: "authenticated",
    request: { query: pairingQuerySchema },
    response: pairingCheckSchema,
    handle: ({ context, viewer, query }) => checkPairing(context, viewer, query),
  });

  addRoute(api, {
    method: "get",
    path: "/geckos/:id/suggestions",
    operationId: "listPairingSuggestions",
    summary: "The ten best mates among the caller's geckos and those listed for breeding",
    access: "authenticated",
    request: { params: idParamsSchema, query: suggestionQuerySchema },
    response: suggestionListSchema,
    handle: ({ context, user, viewer, params, query }) =>
      listSuggestions(context, { user, viewer }, params.id, query.goalTraits ?? []),
  });
}
