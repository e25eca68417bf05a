import type { Logger } from "pino";
import type { Clock } from "./clock.ts";
import type { Config } from "./config.ts";
import type { Database } from "./db/database.ts";
import type { RateLimiters } from "./http/rate-limits.ts";
import type { IdentityProviders } from "./modules/auth/identity-provider.ts";
import type { Realtime } from "./realtime/realtime.ts";
import type { MediaStorage } from "./storage/media-storage.ts";

/** What an entry point hands to `createApp`. */
export interface Dependencies {
  config: Config;
  database: Database;
  storage: MediaStorage;
  clock: Clock;
  identityProviders: IdentityProviders;
  logger: Logger;
}

/** The first argument of every service function. */
export interface Context extends Dependencies {
  realtime: Realtime;
  rateLimiters: RateLimiters;
}
