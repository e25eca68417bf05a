import { promisify } from "node:util";
import express, { type Request, type Response } from "express";

const DEFAULT_MAX_BYTES = 256 * 1024;

export interface BodyFormat {
  /** `binary` hands the raw body to the handler as a Buffer, whatever its Content-Type. */
  type: "json" | "form" | "binary";
  maxBytes?: number;
}

/** Routes parse their body after the access check, so that a stranger's upload is never read. */
export function createBodyParser({
  type,
  maxBytes: limit = DEFAULT_MAX_BYTES,
}: BodyFormat): (request: Request, response: Response) => Promise<unknown> {
  if (type === "json") return promisify(express.json({ limit }));
  if (type === "form") return promisify(express.urlencoded({ limit }));
  return promisify(express.raw({ limit, type: () => true }));
}
