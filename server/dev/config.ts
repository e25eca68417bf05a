import { fileURLToPath } from "node:url";
import { parseConfig, type Config } from "../src/config.ts";
import { getDevDatabaseUrl } from "./database.ts";

/** The production settings with development defaults. `overrides` win over the environment. */
export function createDevConfig(overrides: Record<string, string> = {}): Config {
  const previewUrl = process.env.PREVIEW_URL || "http://localhost:8082";
  return parseConfig({
    HOST: "127.0.0.1",
    PUBLIC_URL: `http://localhost:${process.env.PORT || 3000}`,
    SECRET_KEY: "development-only-secret-key-0123456789",
    OPERATOR_NAME: "Crestkin",
    SUPPORT_EMAIL: "support@example.com",
    LOG_LEVEL: "warn",
    MEDIA_DIRECTORY: fileURLToPath(new URL("../.data/media", import.meta.url)),
    APP_REDIRECT_URIS: `crestkin://auth/callback,${previewUrl}/auth/callback`,
    CORS_ORIGINS: previewUrl,
    ...process.env,
    DATABASE_URL: getDevDatabaseUrl(),
    ...overrides,
  });
}
