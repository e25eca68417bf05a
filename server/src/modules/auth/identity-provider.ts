import type { PROVIDER_NAMES } from "../../db/schema/auth.ts";

export type ProviderName = (typeof PROVIDER_NAMES)[number];

/** The secrets of one sign-in attempt, which tie the provider's answer to it. */
export interface AuthorizationChecks {
  state: string;
  nonce: string;
  providerCodeVerifier: string;
}

export interface ProviderIdentity {
  issuer: string;
  subject: string;
  name?: string;
  /** Present only when the provider's grant must be revoked on account deletion. */
  refreshToken?: string;
}

export interface IdentityProvider {
  buildAuthorizationUrl(callbackUrl: string, checks: AuthorizationChecks): Promise<URL>;
  /** `responseUrl` is the callback URL with every parameter that the provider sent. */
  exchangeCode(responseUrl: URL, checks: AuthorizationChecks): Promise<ProviderIdentity>;
  revokeRefreshToken?(refreshToken: string): Promise<void>;
}

/** A provider is absent when the operator has not configured it. */
export type IdentityProviders = Partial<Record<ProviderName, IdentityProvider>>;
