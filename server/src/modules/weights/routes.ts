import { z } from "zod";
import { addRoute, type Api } from "../../http/add-route.ts";
import { idParamsSchema, idSchema, noContentSchema } from "../../http/schemas.ts";
import { getGeckoDetail } from "../geckos/records.ts";
import { idListQuerySchema } from "../geckos/schemas.ts";
import { listOwnWeightEntries } from "./queries.ts";
import {
  newWeightEntrySchema,
  weightEntryChangesSchema,
  weightEntrySchema,
  weightListSchema,
} from "./schemas.ts";
import { createWeightEntry, deleteWeightEntry, updateWeightEntry } from "./service.ts";

const entryParamsSchema = idParamsSchema.extend({ entryId: idSchema });

export function addWeightRoutes(api: Api): void {
  addRoute(api, {
    method: "get",
    path: "/weights",
    operationId: "listOwnWeightEntries",
    summary: "Every entry of the given own geckos, to synchronize a device",
    access: "authenticated",
    request: { query: z.object({ geckoIds: idListQuerySchema }) },
    response: weightListSchema,
    handle: async ({ context, user, query }) => ({
      items: await listOwnWeightEntries(context.database, user.id, query.geckoIds),
      nextCursor: null,
    }),
  });

  addRoute(api, {
    method: "get",
    path: "/geckos/:id/weights",
    operationId: "listWeightEntries",
    summary: "A gecko's whole weight history, oldest first",
    access: "authenticated",
    request: { params: idParamsSchema },
    response: weightListSchema,
    async handle({ context, viewer, params }) {
      const { weights } = await getGeckoDetail(context, viewer, params.id);
      return { items: weights, nextCursor: null };
    },
  });

  addRoute(api, {
    method: "post",
    path: "/geckos/:id/weights",
    operationId: "createWeightEntry",
    summary: "Logs a weight for an own gecko",
    access: "active",
    request: { params: idParamsSchema, body: newWeightEntrySchema },
    response: weightEntrySchema,
    status: 201,
    handle: ({ context, viewer, params, body }) =>
      createWeightEntry(context, viewer, params.id, body),
  });

  addRoute(api, {
    method: "patch",
    path: "/geckos/:id/weights/:entryId",
    operationId: "updateWeightEntry",
    summary: "Changes the given fields of a weight entry",
    access: "active",
    request: { params: entryParamsSchema, body: weightEntryChangesSchema },
    response: weightEntrySchema,
    handle: ({ context, viewer, params: { id, entryId }, body }) =>
      updateWeightEntry(context, viewer, { geckoId: id, entryId }, body),
  });

  addRoute(api, {
    method: "delete",
    path: "/geckos/:id/weights/:entryId",
    operationId: "deleteWeightEntry",
    summary: "Deletes a weight entry",
    access: "active",
    request: { params: entryParamsSchema },
    response: noContentSchema,
    handle: ({ context, viewer, params: { id, entryId } }) =>
      deleteWeightEntry(context, viewer, { geckoId: id, entryId }),
  });
}
