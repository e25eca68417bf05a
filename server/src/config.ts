import { z } from "zod";

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const listSchema = z.string().transform((value) => value.split(",").map((item) => item.trim()));

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, "")),
  SECRET_KEY: z.string().min(32),
  OPERATOR_NAME: z.string(),
  SUPPORT_EMAIL: z.email(),
  HOST: z.string().default("0.0.0.0"),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  APP_REDIRECT_URIS: listSchema.default(["crestkin://auth/callback"]),
  CORS_ORIGINS: listSchema.default([]),
  MEDIA_DIRECTORY: z.string().optional(),
  S3_URL: httpUrlSchema.optional(),
  S3_REGION: z.string().default("us-east-1"),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  APPLE_SERVICES_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z.string().optional(),
  IOS_BUNDLE_ID: z.string().default("app.crestkin"),
  ANDROID_PACKAGE: z.string().default("app.crestkin"),
  ANDROID_CERTIFICATE_FINGERPRINTS: listSchema.default([]),
});

export type Config = z.output<typeof configSchema>;

/** A setting that stops the server from starting. The message is one line that names it. */
export class ConfigError extends Error {}

export function parseConfig(environment: Record<string, string | undefined>): Config {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(settings);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in settings ? `${name} is invalid (${issue.message})` : `${name} is not set`;
  });
  throw new ConfigError(problems.join("; "));
}

export function exitOnConfigError(error: unknown): never {
  if (!(error instanceof ConfigError)) throw error;
  console.error(error.message);
  process.exit(1);
}
