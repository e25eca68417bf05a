import * as openid from "openid-client";
import type { IdentityProvider } from "./identity-provider.ts";
import { createClientConfiguration, createMetadataLoader, getIdTokenClaims } from "./openid.ts";
import { hashToken } from "./tokens.ts";

interface GoogleSettings {
  issuer: URL;
  clientId: string;
  clientSecret: string;
}

export function createGoogleProvider(settings: GoogleSettings): IdentityProvider {
  const loadMetadata = createMetadataLoader(settings.issuer, settings.clientId);
  const getConfiguration = async () =>
    createClientConfiguration(await loadMetadata(), settings.clientId, settings.clientSecret);

  return {
    async buildAuthorizationUrl(callbackUrl, { state, nonce, providerCodeVerifier }) {
      return openid.buildAuthorizationUrl(await getConfiguration(), {
        redirect_uri: callbackUrl,
        scope: "openid profile",
        prompt: "select_account",
        state,
        nonce,
        code_challenge: hashToken(providerCodeVerifier),
        code_challenge_method: "S256",
      });
    },
    async exchangeCode(responseUrl, { state, nonce, providerCodeVerifier }) {
      const tokens = await openid.authorizationCodeGrant(await getConfiguration(), responseUrl, {
        expectedState: state,
        expectedNonce: nonce,
        pkceCodeVerifier: providerCodeVerifier,
      });
      const { iss, sub, name } = getIdTokenClaims(tokens);
      return { issuer: iss, subject: sub, name: typeof name === "string" ? name : undefined };
    },
  };
}
