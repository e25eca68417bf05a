import { once } from "node:events";
import type { IncomingMessage, Server } from "node:http";
import express from "express";
import { generateKeyPair } from "jose";
import {
  Events,
  OAuth2Issuer,
  OAuth2Service,
  type MutableRedirectUri,
  type MutableToken,
  type TokenRequestIncomingMessage,
} from "oauth2-mock-server";
import { createAppleProvider } from "../src/modules/auth/apple-provider.ts";
import { createGoogleProvider } from "../src/modules/auth/google-provider.ts";
import { renderFormPostPage, renderLoginPage } from "./provider-pages.ts";

const NEW_KEEPER_NAME = { firstName: "Robin", lastName: "Vale" };

export function getServerPort(server: Server): number {
  const address = server.address();
  if (!address || typeof address === "string") throw new Error("server is not listening on a port");
  return address.port;
}

function getQuery(request: IncomingMessage): URLSearchParams {
  return new URLSearchParams(request.url?.split("?")[1]);
}

/** Makes the `login_hint` of an authorization the subject of its ID token, and adds form_post. */
function customizeService(service: OAuth2Service): void {
  const subjectsByCode = new Map<unknown, string>();

  service.on(
    Events.BeforeAuthorizeRedirect,
    ({ url }: MutableRedirectUri, request: IncomingMessage) => {
      const query = getQuery(request);
      subjectsByCode.set(url.searchParams.get("code"), query.get("login_hint") ?? "");
      if (query.get("response_mode") !== "form_post") return;
      url.searchParams.set("user", JSON.stringify({ name: NEW_KEEPER_NAME }));
      url.href = `${service.issuer.url}/form-post?${new URLSearchParams({ target: url.href }).toString()}`;
    },
  );
  service.on(
    Events.BeforeTokenSigning,
    ({ payload }: MutableToken, request: TokenRequestIncomingMessage) => {
      payload.sub = subjectsByCode.get(request.body.code);
      // Only Google's flow uses PKCE, and only Google's ID token has a name.
      if (request.body.code_verifier) payload.name = Object.values(NEW_KEEPER_NAME).join(" ");
    },
  );
}

/** A local OpenID provider that plays both Apple and Google for the real provider clients. */
export async function startTestProvider(host: string, port: number, publicHostname: string) {
  const service = new OAuth2Service(new OAuth2Issuer());
  await service.issuer.keys.generate("RS256");
  customizeService(service);

  const app = express();
  app.get("/authorize", (request, response, next) => {
    if (request.query.login_hint) next();
    else response.send(renderLoginPage(getQuery(request)));
  });
  app.get("/form-post", (request, response) => {
    response.send(renderFormPostPage(new URL(getQuery(request).get("target") ?? "")));
  });
  app.use(service.requestHandler);
  const server = app.listen(port, host);
  await once(server, "listening");

  const issuerUrl = `http://${publicHostname}:${getServerPort(server)}`;
  service.issuer.url = issuerUrl;
  const issuer = new URL(issuerUrl);
  const { privateKey } = await generateKeyPair("ES256");
  const identityProviders = {
    google: createGoogleProvider({ issuer, clientId: "crestkin-dev", clientSecret: "dev" }),
    apple: createAppleProvider({
      issuer,
      servicesId: "app.crestkin.dev",
      teamId: "DEVTEAM",
      keyId: "DEVKEY",
      privateKey,
    }),
  };
  return { issuerUrl, identityProviders, service, server };
}
