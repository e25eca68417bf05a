import { z } from "zod";
import { addRoute, type Api } from "../../http/add-route.ts";
import { noContentSchema } from "../../http/schemas.ts";
import { LEGAL_PAGE_NAMES } from "./content.ts";
import { renderLegalPage } from "./page.ts";

export function addLegalRoutes(api: Api): void {
  addRoute(api, {
    method: "get",
    path: "/legal/:page",
    operationId: "getLegalPage",
    summary: "The terms, community rules, privacy, support or account-deletion page",
    access: "anonymous",
    request: {
      params: z.object({ page: z.enum(LEGAL_PAGE_NAMES) }),
      query: z.object({ language: z.enum(["en", "ko"]).default("en") }),
    },
    contentType: "text/html",
    response: noContentSchema,
    handle({ context, params, query, httpResponse }) {
      httpResponse.type("html").send(renderLegalPage(context.config, params.page, query.language));
    },
  });
}
