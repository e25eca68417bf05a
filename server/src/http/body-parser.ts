import { promisify } from "node:util";
import express, { type Request, type Response } from "express";

const MAX_BODY_BYTES = 256 * 1024;

/** A `binary` body has no schema and is not parsed: the handler reads it with `runWithBodyFile`. */
export type BodyFormat = "json" | "form" | "binary";

/** Routes parse their body after the access check, so that a stranger's body is never read. */
export function createBodyParser(
  format: BodyFormat = "json",
): (request: Request, response: Response) => Promise<unknown> {
  const createMiddleware = format === "form" ? express.urlencoded : express.json;
  return promisify(createMiddleware({ limit: MAX_BODY_BYTES }));
}
