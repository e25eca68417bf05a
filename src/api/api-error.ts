export type ErrorValues = Record<string, string | number>;

export type FieldError = { field: string; code: string; values?: ErrorValues };

type Problem = { code: string; detail?: string; values?: ErrorValues; errors?: FieldError[] };

export class ApiError extends Error {
  /** The HTTP status, or 0 when no response arrived. */
  readonly status: number;
  readonly code: string;
  readonly values: ErrorValues;
  readonly fieldErrors: FieldError[];
  readonly retryAfterMs: number | null;

  constructor(status: number, problem: Problem, retryAfterMs: number | null = null) {
    super(problem.detail ?? `Request failed with status ${status} and code "${problem.code}"`);
    this.name = "ApiError";
    this.status = status;
    this.code = problem.code;
    this.values = problem.values ?? {};
    this.fieldErrors = problem.errors ?? [];
    this.retryAfterMs = retryAfterMs;
  }

  /** True when repeating the same request can succeed. */
  get isTransient(): boolean {
    return this.status === 0 || this.status >= 500;
  }
}

function isProblem(body: unknown): body is Problem {
  return typeof body === "object" && body !== null && "code" in body;
}

export function createNetworkError(cause: unknown): ApiError {
  return new ApiError(0, { code: "network", detail: `No response received: ${String(cause)}` });
}

/** `body` is not a problem document when a proxy answered instead of the server. */
export function createResponseError(status: number, body: unknown, retryAfter?: string | null) {
  const retryAfterSeconds = Number(retryAfter);
  const retryAfterMs = retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : null;
  return new ApiError(status, isProblem(body) ? body : { code: "unknown" }, retryAfterMs);
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}
