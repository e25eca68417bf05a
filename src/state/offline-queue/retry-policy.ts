import { ApiError } from "@/api/api-error";

export const RETRY_DELAYS_MS = [1_000, 3_000, 9_000];
const DEFAULT_RATE_LIMIT_DELAY_MS = 10_000;

export type FailureDecision =
  | { action: "waitForConnection" }
  | { action: "waitForSignIn" }
  | { action: "waitForRateLimit"; delayMs: number }
  | { action: "retry"; delayMs: number }
  | { action: "fail" }
  | { action: "reject"; error: ApiError };

export function decideOnFailure(
  error: unknown,
  { retryCount, isOnline }: { retryCount: number; isOnline: boolean },
): FailureDecision {
  // Anything but an ApiError is a local fault, which an automatic retry would only repeat.
  if (!(error instanceof ApiError)) return { action: "fail" };
  if (error.status === 401) return { action: "waitForSignIn" };
  if (error.status === 429) {
    const delayMs = error.retryAfterMs ?? DEFAULT_RATE_LIMIT_DELAY_MS;
    return { action: "waitForRateLimit", delayMs };
  }
  if (error.status >= 400 && error.status < 500) return { action: "reject", error };
  if (error.status === 0 && !isOnline) return { action: "waitForConnection" };

  const delayMs = RETRY_DELAYS_MS[retryCount];
  return delayMs === undefined ? { action: "fail" } : { action: "retry", delayMs };
}
