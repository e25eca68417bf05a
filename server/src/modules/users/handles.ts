import { randomInt } from "node:crypto";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { QueryExecutor } from "../../db/database.ts";
import { users } from "../../db/schema/users.ts";
import { LIMITS } from "../../limits.ts";
import { normalizeSearchText } from "../../text/search-text.ts";

const SUFFIX_MAX_DIGITS = 8;

/** Handles are compared ignoring case. */
export function hasHandle(handle: string | SQLWrapper): SQL {
  return sql`lower(${users.handle}) = lower(${handle})`;
}

export async function findHandleOwnerId(
  executor: QueryExecutor,
  handle: string,
): Promise<string | undefined> {
  const [owner] = await executor.select({ id: users.id }).from(users).where(hasHandle(handle));
  return owner?.id;
}

/** A free handle that resembles `name`: the name itself, or the name and a number. */
export async function suggestHandle(executor: QueryExecutor, name: string): Promise<string> {
  const letters =
    normalizeSearchText(name)
      .match(/[a-z0-9_]+/g)
      ?.join("_") ?? "";
  const stem = letters.length >= LIMITS.handleMinLength ? letters : "keeper";
  let handle = stem.slice(0, LIMITS.handleMaxLength);
  for (let digitCount = 2; await findHandleOwnerId(executor, handle); digitCount++) {
    const suffix = String(randomInt(10 ** Math.min(digitCount, SUFFIX_MAX_DIGITS)));
    handle = stem.slice(0, LIMITS.handleMaxLength - suffix.length) + suffix;
  }
  return handle;
}
