import { importPKCS8 } from "jose";
import { ConfigError, type Config } from "../../config.ts";
import { createAppleProvider } from "./apple-provider.ts";
import { createGoogleProvider } from "./google-provider.ts";
import type { IdentityProvider, IdentityProviders } from "./identity-provider.ts";

function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new ConfigError(`${name} is not set`);
  return value;
}

function configureGoogle(config: Config): IdentityProvider | undefined {
  if (!config.GOOGLE_CLIENT_ID) return undefined;
  return createGoogleProvider({
    issuer: new URL("https://accounts.google.com"),
    clientId: config.GOOGLE_CLIENT_ID,
    clientSecret: requireSetting("GOOGLE_CLIENT_SECRET", config.GOOGLE_CLIENT_SECRET),
  });
}

async function configureApple(config: Config): Promise<IdentityProvider | undefined> {
  if (!config.APPLE_SERVICES_ID) return undefined;
  const privateKeyPem = requireSetting("APPLE_PRIVATE_KEY", config.APPLE_PRIVATE_KEY);
  return createAppleProvider({
    issuer: new URL("https://appleid.apple.com"),
    servicesId: config.APPLE_SERVICES_ID,
    teamId: requireSetting("APPLE_TEAM_ID", config.APPLE_TEAM_ID),
    keyId: requireSetting("APPLE_KEY_ID", config.APPLE_KEY_ID),
    privateKey: await importPKCS8(privateKeyPem, "ES256").catch(() => {
      throw new ConfigError("APPLE_PRIVATE_KEY is invalid (expected the text of a .p8 file)");
    }),
  });
}

export async function createIdentityProviders(config: Config): Promise<IdentityProviders> {
  const providers = { google: configureGoogle(config), apple: await configureApple(config) };
  if (!providers.google && !providers.apple) {
    throw new ConfigError("Set GOOGLE_CLIENT_ID or APPLE_SERVICES_ID, or nobody can sign in");
  }
  return providers;
}
