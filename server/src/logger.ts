import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";
import { pino, type DestinationStream, type Logger } from "pino";
import type { Config } from "./config.ts";

/** Drops query parameters and row details, which hold users' text and token hashes. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { query: error.query, cause: serializeError(error.cause) };
  }
  if (error instanceof pg.DatabaseError) {
    return { code: error.code, constraint: error.constraint, message: error.message };
  }
  if (error instanceof Error) {
    return { name: error.name, message: error.message, stack: error.stack };
  }
  return { message: String(error) };
}

export function createLogger(
  level: Config["LOG_LEVEL"],
  destination: DestinationStream = pino.destination({ sync: true }),
): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
