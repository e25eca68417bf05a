import { STATUS_CODES } from "node:http";
import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { z } from "zod";
import { isForeignKeyViolation } from "../db/constraint-errors.ts";
import { ApiError } from "./api-error.ts";
import { ERROR_STATUSES, type ErrorCode } from "./error-catalogue.ts";

const MAX_FIELD_ERROR_COUNT = 20;

const fieldErrorSchema = z
  .object({ field: z.string(), code: z.string(), detail: z.string() })
  .meta({ id: "FieldError" });

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(ERROR_STATUSES)).meta({ id: "ErrorCode" }),
    detail: z.string(),
    errors: z.array(fieldErrorSchema),
    values: z.record(z.string(), z.union([z.string(), z.number()])),
  })
  .meta({ id: "Problem" });

export type Problem = z.output<typeof problemSchema>;

/** Input that failed its schema. Issue paths start at the body, query or path parameters. */
export class ValidationError extends Error {
  readonly issues: z.core.$ZodIssue[];

  constructor(issues: z.core.$ZodIssue[]) {
    super("Input is invalid");
    this.issues = issues;
  }
}

/** The errors that Express and its body parsers raise for a request that they cannot read. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  limit: z.number().optional(),
});

function createProblem(code: ErrorCode, detail: string): Problem {
  const status = ERROR_STATUSES[code];
  return { title: STATUS_CODES[status] ?? "Error", status, code, detail, errors: [], values: {} };
}

function toFieldError(issue: z.core.$ZodIssue): z.output<typeof fieldErrorSchema> {
  const customCode: unknown = issue.code === "custom" ? issue.params?.code : undefined;
  return {
    field: issue.path.join("."),
    code: typeof customCode === "string" ? customCode : issue.code,
    detail: issue.message,
  };
}

function toClientProblem({ status, limit }: z.output<typeof clientErrorSchema>): Problem {
  if (status === 413) {
    const problem = createProblem("body_too_large", `Request body is over ${limit} bytes`);
    return { ...problem, values: { maxBytes: limit ?? 0 } };
  }
  if (status === 415) {
    return createProblem("unsupported_media_type", "Request charset or encoding is not supported");
  }
  return createProblem("malformed_request", "Request body or URL cannot be parsed");
}

/** Logs what it does not recognise, and tells the client nothing about it. */
export function toProblem(error: unknown, logger: Logger): Problem {
  if (error instanceof ApiError) {
    const { field, values = {} } = error.options;
    const errors = field ? [{ field, code: error.code, detail: error.message }] : [];
    return { ...createProblem(error.code, error.message), errors, values };
  }
  if (error instanceof ValidationError) {
    const errors = error.issues.slice(0, MAX_FIELD_ERROR_COUNT).map(toFieldError);
    const detail = errors.map(({ field, detail }) => `${field || "body"}: ${detail}`).join("; ");
    return { ...createProblem("validation_failed", detail), errors };
  }
  // An account's erasure can delete a row between a handler's access check and its write.
  if (isForeignKeyViolation(error)) {
    logger.warn({ error }, "Referenced row was deleted");
    return createProblem("not_found", "A record that the request refers to was deleted");
  }
  const clientError = clientErrorSchema.safeParse(error);
  if (clientError.success) return toClientProblem(clientError.data);

  logger.error({ error }, "Unexpected error");
  return createProblem("internal_error", "The server failed to handle the request");
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    const problem = toProblem(error, logger);
    // Express closes the connection of a response that has already started.
    if (response.headersSent) return next(new Error(problem.detail));
    if (problem.code === "rate_limited") {
      response.set("Retry-After", String(problem.values.retryAfterSeconds));
    }
    response.status(problem.status).type("application/problem+json").json(problem);
  };
}
