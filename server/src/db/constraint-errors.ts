import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

const FOREIGN_KEY_VIOLATION = "23503";
const DEADLOCK_DETECTED = "40P01";

/** The PostgreSQL error behind a failed query, if `error` is one. */
export function getDatabaseError(error: unknown): pg.DatabaseError | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause : undefined;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return getDatabaseError(error)?.constraint === constraintName;
}

export function isForeignKeyViolation(error: unknown): boolean {
  return getDatabaseError(error)?.code === FOREIGN_KEY_VIOLATION;
}

export function isDeadlock(error: unknown): boolean {
  return getDatabaseError(error)?.code === DEADLOCK_DETECTED;
}
