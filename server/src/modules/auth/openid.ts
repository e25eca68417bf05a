import * as openid from "openid-client";

const PROVIDER_TIMEOUT_SECONDS = 10;

/** Fetches the provider's metadata on first use, and again after a failed attempt. */
export function createMetadataLoader(
  issuer: URL,
  clientId: string,
): () => Promise<openid.ServerMetadata> {
  let metadata: openid.ServerMetadata | undefined;
  return async () => {
    metadata ??= (
      await openid.discovery(issuer, clientId, undefined, undefined, {
        timeout: PROVIDER_TIMEOUT_SECONDS,
        execute: issuer.protocol === "http:" ? [openid.allowInsecureRequests] : [],
      })
    ).serverMetadata();
    return metadata;
  };
}

export function createClientConfiguration(
  metadata: openid.ServerMetadata,
  clientId: string,
  clientSecret: string,
): openid.Configuration {
  const configuration = new openid.Configuration(metadata, clientId, clientSecret);
  configuration.timeout = PROVIDER_TIMEOUT_SECONDS;
  // The production issuers are fixed https addresses; a local test provider has no certificate.
  if (metadata.issuer.startsWith("http:")) openid.allowInsecureRequests(configuration);
  return configuration;
}

export function getIdTokenClaims(tokens: openid.TokenEndpointResponseHelpers): openid.IDToken {
  const claims = tokens.claims();
  if (!claims) throw new Error("The token response has no id_token");
  return claims;
}
