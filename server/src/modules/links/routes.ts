import { z } from "zod";
import { addRoute, type Api } from "../../http/add-route.ts";
import { noContentSchema } from "../../http/schemas.ts";
import { userReferenceSchema } from "../users/schemas.ts";
import {
  androidAssociationSchema,
  appleAssociationSchema,
  buildAndroidAssociation,
  buildAppleAssociation,
  LINK_PATH_PREFIX,
} from "./association-files.ts";
import { LANDING_LANGUAGES, LINK_TARGETS, renderLandingPage } from "./landing-page.ts";

export function addLinkRoutes(api: Api): void {
  addRoute(api, {
    method: "get",
    path: `${LINK_PATH_PREFIX}/:target/:id`,
    operationId: "getLinkLandingPage",
    summary: "What a shared link shows in a browser: a button that opens the app, and no content",
    access: "anonymous",
    request: { params: z.object({ target: z.enum(LINK_TARGETS), id: userReferenceSchema }) },
    response: noContentSchema,
    contentType: "text/html",
    handle({ params, httpRequest, httpResponse }) {
      const page = renderLandingPage(params, httpRequest.acceptsLanguages(LANDING_LANGUAGES));
      httpResponse.vary("Accept-Language").type("html").send(page);
    },
  });

  addRoute(api, {
    method: "get",
    path: "/.well-known/apple-app-site-association",
    operationId: "getAppleAssociation",
    summary: "Lets iOS open shared links in the app",
    access: "anonymous",
    request: {},
    response: appleAssociationSchema,
    handle: ({ context }) => buildAppleAssociation(context.config),
  });

  addRoute(api, {
    method: "get",
    path: "/.well-known/assetlinks.json",
    operationId: "getAndroidAssociation",
    summary: "Lets Android open shared links in the app",
    access: "anonymous",
    request: {},
    response: androidAssociationSchema,
    handle: ({ context }) => buildAndroidAssociation(context.config),
  });
}
