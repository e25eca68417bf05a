import createClient, { type Client } from "openapi-fetch";

import { createNetworkError, createResponseError } from "./api-error";
import { API_URL } from "./api-url";
import type { paths } from "./schema";

const DEFAULT_TIMEOUT_MS = 30_000;

export type ApiClient = Client<paths>;

export type Credentials = { token: string; onUnauthorized: () => void };

export function createAuthorizationHeader(token: string) {
  return { Authorization: `Bearer ${token}` };
}

/**
 * Android's HTTP client has no timeout of its own. `fetch` resolves at the headers, so the body is
 * read here too, where a connection that stalls halfway still times out.
 */
async function fetchWithTimeout(request: Request, timeoutMs: number): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  request.signal.addEventListener("abort", abortRequest);
  if (request.signal.aborted) abortRequest();
  try {
    const response = await fetch(request, { signal: controller.signal });
    const { status, headers } = response;
    // A response with status 204 must have a null body.
    return new Response((await response.text()) || null, { status, headers });
  } finally {
    clearTimeout(timer);
  }
}

export function createApiClient({
  credentials,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: { credentials?: Credentials; timeoutMs?: number } = {}): ApiClient {
  return createClient<paths>({
    baseUrl: API_URL,
    headers: credentials && createAuthorizationHeader(credentials.token),
    fetch: async (request) => {
      const response = await fetchWithTimeout(request, timeoutMs);
      if (response.status === 401) credentials?.onUnauthorized();
      return response;
    },
  });
}

type ApiResult = { data?: unknown; error?: unknown; response: Response };
type Success<Result> = Extract<Result, { data: unknown }>;

function isSuccess<Result extends ApiResult>(result: Result): result is Success<Result> {
  return result.response.ok;
}

/** Resolves to the response body, or rejects with an `ApiError`. */
export async function unwrapResponse<Result extends ApiResult>(
  request: Promise<Result>,
): Promise<Success<Result>["data"]> {
  const result = await request.catch((cause: unknown) => {
    throw createNetworkError(cause);
  });
  if (isSuccess(result)) return result.data;
  const { status, headers } = result.response;
  throw createResponseError(status, result.error, headers.get("Retry-After"));
}
