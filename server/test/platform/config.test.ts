import { describe, expect, it } from "vitest";
import { parseConfig } from "../../src/config.ts";
import { migrateDatabase } from "../../src/db/migrate.ts";
import { createIdentityProviders } from "../../src/modules/auth/production-providers.ts";
import { createMediaStorage } from "../../src/storage/create-media-storage.ts";

const REQUIRED_SETTINGS = {
  DATABASE_URL: "postgres://localhost/crestkin",
  PUBLIC_URL: "https://crestkin.test",
  SECRET_KEY: "k".repeat(32),
  OPERATOR_NAME: "Test Operator",
  SUPPORT_EMAIL: "support@crestkin.test",
};

describe("the configuration", () => {
  it("has no default for SECRET_KEY", () => {
    expect(() => parseConfig({ ...REQUIRED_SETTINGS, SECRET_KEY: "" })).toThrow(
      "SECRET_KEY is not set",
    );
  });

  it("names an invalid setting", () => {
    expect(() => parseConfig({ ...REQUIRED_SETTINGS, PORT: "http" })).toThrow(/^PORT is invalid/);
  });

  it("needs a media storage setting", () => {
    expect(() => createMediaStorage(parseConfig(REQUIRED_SETTINGS))).toThrow("MEDIA_DIRECTORY");
  });

  it("needs an identity provider", async () => {
    await expect(createIdentityProviders(parseConfig(REQUIRED_SETTINGS))).rejects.toThrow(
      "GOOGLE_CLIENT_ID",
    );
  });

  it("names the missing half of a provider's settings", async () => {
    const config = parseConfig({ ...REQUIRED_SETTINGS, GOOGLE_CLIENT_ID: "client" });

    await expect(createIdentityProviders(config)).rejects.toThrow(
      "GOOGLE_CLIENT_SECRET is not set",
    );
  });

  it("names DATABASE_URL when PostgreSQL does not answer", async () => {
    await expect(migrateDatabase("postgres://127.0.0.1:1/crestkin")).rejects.toThrow(
      /^DATABASE_URL: cannot connect to PostgreSQL at 127.0.0.1:1 /,
    );
  });
});
