import type pg from "pg";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { ApiError } from "./api-error.ts";

const WINDOW_SECONDS = 60;

/** Requests a minute, for each user; `signIn` counts for each IP address. */
export const RATE_LIMITS = { signIn: 300, write: 1200, upload: 300, bulk: 120 } as const;

export type RateLimitName = keyof typeof RATE_LIMITS;
export type RateLimiters = Record<RateLimitName, RateLimiterPostgres>;

/** The counters live in PostgreSQL, so that every server process shares them. */
export function createRateLimiters(pool: pg.Pool): RateLimiters {
  const createLimiter = (name: RateLimitName) =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: "pool",
      tableName: "rate_limits",
      tableCreated: true,
      keyPrefix: name,
      points: RATE_LIMITS[name],
      duration: WINDOW_SECONDS,
      inMemoryBlockOnConsumed: RATE_LIMITS[name] + 1,
    });
  return {
    signIn: createLimiter("signIn"),
    write: createLimiter("write"),
    upload: createLimiter("upload"),
    bulk: createLimiter("bulk"),
  };
}

export async function consumeRateLimit(
  rateLimiters: RateLimiters,
  name: RateLimitName,
  key: string,
): Promise<void> {
  try {
    await rateLimiters[name].consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const retryAfterSeconds = Math.max(1, Math.ceil(error.msBeforeNext / 1000));
    throw new ApiError("rate_limited", `Over the ${name} limit of ${RATE_LIMITS[name]} a minute`, {
      values: { retryAfterSeconds },
    });
  }
}
