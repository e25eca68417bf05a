import { z } from "zod";
import { addRoute, type Api } from "../../http/add-route.ts";
import { calendarDateSchema, idParamsSchema, noContentSchema } from "../../http/schemas.ts";
import { getPrintablePedigree } from "./documents.ts";
import {
  createShareLink,
  deleteShareLink,
  getShareLink,
  SHARE_PATH_PREFIX,
  shareLinkSchema,
} from "./share-links.ts";
import { findSharedPedigree } from "./shared-pedigree.ts";
import { renderCertificate } from "./views/certificate.ts";
import { getLocale, PAGE_LANGUAGES } from "./views/locale.ts";
import { renderLinkOffPage, renderSharePage } from "./views/share-page.ts";
import { renderTubLabel } from "./views/tub-label.ts";

const documentQuerySchema = z.object({
  language: z.enum(PAGE_LANGUAGES).optional(),
  paper: z.enum(["a4", "letter"]).default("letter").describe("The Letter layout also fits A4."),
  issuedOn: calendarDateSchema.optional().describe("Today in the keeper's zone; UTC by default."),
});

export function addSharingRoutes(api: Api): void {
  addShareLinkRoutes(api);

  addRoute(api, {
    method: "get",
    path: `${SHARE_PATH_PREFIX}/:token`,
    operationId: "getSharePage",
    summary: "The web page behind a share link",
    access: "anonymous",
    request: { params: z.object({ token: z.string() }) },
    contentType: "text/html",
    response: noContentSchema,
    async handle({ context, params, httpRequest, httpResponse }) {
      const locale = getLocale(httpRequest.acceptsLanguages(...PAGE_LANGUAGES));
      const isWellFormed = /^[0-9a-f]+$/.test(params.token);
      const pedigree = isWellFormed ? await findSharedPedigree(context, params.token) : undefined;
      httpResponse
        .status(pedigree ? 200 : 404)
        .set("X-Robots-Tag", "noindex, nofollow, noimageindex")
        .type("html")
        .send(pedigree ? renderSharePage(pedigree, locale) : renderLinkOffPage(locale));
    },
  });

  addRoute(api, {
    method: "get",
    path: "/geckos/:id/documents/:kind",
    operationId: "getGeckoDocument",
    summary: "An own gecko's pedigree certificate or tub label, as self-contained HTML to print",
    access: "authenticated",
    request: {
      params: idParamsSchema.extend({ kind: z.enum(["certificate", "label"]) }),
      query: documentQuerySchema,
    },
    contentType: "text/html",
    response: noContentSchema,
    async handle({ context, user, viewer, params, query, httpResponse }) {
      const pedigree = await getPrintablePedigree(context, user.id, params.id);
      const locale = getLocale(query.language);
      const issuedOn = query.issuedOn ?? viewer.now.toISOString();
      httpResponse
        .type("html")
        .send(
          params.kind === "certificate"
            ? renderCertificate(pedigree, locale, { issuedOn, paper: query.paper })
            : renderTubLabel(pedigree, locale),
        );
    },
  });
}

function addShareLinkRoutes(api: Api): void {
  const path = "/geckos/:id/share-link";
  const request = { params: idParamsSchema };

  addRoute(api, {
    method: "get",
    path,
    operationId: "getShareLink",
    summary: "An own gecko's share link",
    access: "authenticated",
    request,
    response: shareLinkSchema,
    handle: ({ context, user, params }) => getShareLink(context, user.id, params.id),
  });

  addRoute(api, {
    method: "put",
    path,
    operationId: "createShareLink",
    summary: "Turns on the share link of an own public gecko",
    access: "active",
    request,
    response: shareLinkSchema,
    handle: ({ context, user, params }) => createShareLink(context, user.id, params.id),
  });

  addRoute(api, {
    method: "delete",
    path,
    operationId: "deleteShareLink",
    summary: "Revokes an own gecko's share link",
    // Not "active": a suspended keeper can still take a gecko off the open web.
    access: "authenticated",
    request,
    response: noContentSchema,
    handle: ({ context, user, params }) => deleteShareLink(context, user.id, params.id),
  });
}
