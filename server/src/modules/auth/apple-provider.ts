import { SignJWT, type CryptoKey } from "jose";
import * as openid from "openid-client";
import { z } from "zod";
import type { IdentityProvider } from "./identity-provider.ts";
import { createClientConfiguration, createMetadataLoader, getIdTokenClaims } from "./openid.ts";

interface AppleSettings {
  issuer: URL;
  servicesId: string;
  teamId: string;
  keyId: string;
  privateKey: CryptoKey;
}

const appleUserSchema = z.object({
  name: z.object({ firstName: z.string().optional(), lastName: z.string().optional() }),
});

/** Apple sends the name once, on the first authorization, as JSON in the form's `user` field. */
function parseName(userJson: string | null): string | undefined {
  try {
    const { name } = appleUserSchema.parse(JSON.parse(userJson ?? ""));
    return [name.firstName, name.lastName].filter(Boolean).join(" ");
  } catch {
    return undefined;
  }
}

function signClientSecret(settings: AppleSettings): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: "ES256", kid: settings.keyId })
    .setIssuer(settings.teamId)
    .setSubject(settings.servicesId)
    .setAudience(settings.issuer.origin)
    .setIssuedAt()
    .setExpirationTime("5 minutes")
    .sign(settings.privateKey);
}

export function createAppleProvider(settings: AppleSettings): IdentityProvider {
  const loadMetadata = createMetadataLoader(settings.issuer, settings.servicesId);
  const getConfiguration = async () =>
    createClientConfiguration(
      await loadMetadata(),
      settings.servicesId,
      await signClientSecret(settings),
    );

  return {
    // Apple has no PKCE, and requires form_post as soon as a scope is requested.
    async buildAuthorizationUrl(callbackUrl, { state, nonce }) {
      return openid.buildAuthorizationUrl(await getConfiguration(), {
        redirect_uri: callbackUrl,
        scope: "openid name",
        response_mode: "form_post",
        state,
        nonce,
      });
    },
    async exchangeCode(responseUrl, { state, nonce }) {
      const tokens = await openid.authorizationCodeGrant(await getConfiguration(), responseUrl, {
        expectedState: state,
        expectedNonce: nonce,
      });
      const { iss, sub } = getIdTokenClaims(tokens);
      return {
        issuer: iss,
        subject: sub,
        name: parseName(responseUrl.searchParams.get("user")),
        refreshToken: tokens.refresh_token,
      };
    },
    async revokeRefreshToken(refreshToken) {
      await openid.tokenRevocation(await getConfiguration(), refreshToken, {
        token_type_hint: "refresh_token",
      });
    },
  };
}
