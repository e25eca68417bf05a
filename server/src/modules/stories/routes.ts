import { z } from "zod";
import { addRoute, type Api } from "../../http/add-route.ts";
import { idParamsSchema, noContentSchema } from "../../http/schemas.ts";
import { storyGroupSchema, storyViewSchema } from "./schemas.ts";
import { listStoryGroups, recordStoryView } from "./service.ts";

export function addStoryRoutes(api: Api): void {
  addRoute(api, {
    method: "get",
    path: "/stories",
    operationId: "listStories",
    summary: "The current stories of the caller and of followed keepers, unseen first",
    access: "authenticated",
    request: {},
    response: z.object({ items: z.array(storyGroupSchema), nextCursor: z.null() }),
    async handle({ context, viewer }) {
      return { items: await listStoryGroups(context, viewer), nextCursor: null };
    },
  });

  addRoute(api, {
    method: "put",
    path: "/stories/:id/view",
    operationId: "recordStoryView",
    summary: "Records how many photos of a story the caller has seen",
    access: "authenticated",
    request: { params: idParamsSchema, body: storyViewSchema },
    response: noContentSchema,
    handle: ({ context, viewer, params, body }) =>
      recordStoryView(context, viewer, params.id, body.seenPhotoCount),
  });
}
