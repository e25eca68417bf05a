import { z } from "zod";
import { addRoute, type Api } from "../../http/add-route.ts";
import { noContentSchema } from "../../http/schemas.ts";
import {
  authorizeQuerySchema,
  callbackParametersSchema,
  createSessionSchema,
  providerNameSchema,
  sessionSchema,
} from "./schemas.ts";
import { completeSignIn, exchangeSignInCode, startSignIn } from "./service.ts";
import { revokeSession } from "./sessions.ts";

const providerParamsSchema = z.object({ provider: providerNameSchema });

export function addAuthRoutes(api: Api): void {
  addRoute(api, {
    method: "get",
    path: "/auth/authorize",
    operationId: "startSignIn",
    summary: "Redirects the browser to Apple or Google",
    access: "anonymous",
    rateLimit: "signIn",
    request: { query: authorizeQuerySchema },
    status: 303,
    response: noContentSchema,
    async handle({ context, query, httpResponse }) {
      httpResponse.redirect(303, (await startSignIn(context, query)).href);
    },
  });

  addRoute(api, {
    method: "get",
    path: "/auth/callback/:provider",
    operationId: "completeSignIn",
    summary: "Takes the provider's answer and redirects to the app with a single-use code",
    access: "anonymous",
    rateLimit: "signIn",
    request: { params: providerParamsSchema, query: callbackParametersSchema },
    status: 303,
    response: noContentSchema,
    async handle({ context, params, query, httpResponse }) {
      httpResponse.redirect(303, (await completeSignIn(context, params.provider, query)).href);
    },
  });

  addRoute(api, {
    method: "post",
    path: "/auth/callback/:provider",
    operationId: "completeSignInByForm",
    summary: "The same callback as a form POST, which is how Apple answers",
    access: "anonymous",
    rateLimit: "signIn",
    bodyFormat: "form",
    request: { params: providerParamsSchema, body: callbackParametersSchema },
    status: 303,
    response: noContentSchema,
    async handle({ context, params, body, httpResponse }) {
      httpResponse.redirect(303, (await completeSignIn(context, params.provider, body)).href);
    },
  });

  addRoute(api, {
    method: "post",
    path: "/auth/session",
    operationId: "createSession",
    summary: "Exchanges the single-use code for a session token",
    access: "anonymous",
    rateLimit: "signIn",
    request: { body: createSessionSchema },
    status: 201,
    response: sessionSchema,
    handle: ({ context, body }) => exchangeSignInCode(context, body.code, body.codeVerifier),
  });

  addRoute(api, {
    method: "delete",
    path: "/auth/session",
    operationId: "deleteSession",
    summary: "Signs out: revokes the token and closes its sockets",
    access: "authenticated",
    request: {},
    response: noContentSchema,
    handle: ({ context, sessionId }) => revokeSession(context, sessionId),
  });
}
