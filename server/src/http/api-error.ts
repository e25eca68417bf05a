import type { ErrorCode } from "./error-catalogue.ts";

export interface ApiErrorOptions {
  /** The request field that caused the error, so that a form can show it there. */
  field?: string;
  /** What the app's wording of the code needs, such as a gecko's name. */
  values?: Record<string, string | number>;
}

/** A refusal that reaches the client. `detail` is for developers and names parameters and values. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly options: ApiErrorOptions;

  constructor(code: ErrorCode, detail: string, options: ApiErrorOptions = {}) {
    super(detail);
    this.code = code;
    this.options = options;
  }
}

/** Also for a record that exists but that the caller may not see. */
export function createNotFoundError(entityName: string, id: string): ApiError {
  return new ApiError("not_found", `${entityName} ${id} was not found`);
}

/** For a create whose client-made id belongs to another user's record. */
export function createIdConflictError(entityName: string, id: string): ApiError {
  return new ApiError("id_conflict", `${entityName} id ${id} is already in use`, { field: "id" });
}
