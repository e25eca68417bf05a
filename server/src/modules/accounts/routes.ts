import { z } from "zod";
import { addRoute, type Api } from "../../http/add-route.ts";
import { noContentSchema } from "../../http/schemas.ts";
import { handleSchema } from "../users/schemas.ts";
import { deleteAccount } from "./service.ts";

export function addAccountRoutes(api: Api): void {
  addRoute(api, {
    method: "delete",
    path: "/me",
    operationId: "deleteAccount",
    summary: "Hides the account and ends its sessions at once; a job then erases its data",
    // Not "active": a suspended user can delete their account too.
    access: "authenticated",
    request: {
      query: z.object({
        handle: handleSchema.meta({ description: "The user's own handle, as confirmation." }),
      }),
    },
    response: noContentSchema,
    handle: ({ context, user, query }) => deleteAccount(context, user, query.handle),
  });
}
