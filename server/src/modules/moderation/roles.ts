import { and, isNotNull, ne } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { users, type UserRow } from "../../db/schema/users.ts";
import { hasHandle } from "../users/handles.ts";

/** Returns false when no account has `handle`. Before Profile setup, a handle is only a suggestion. */
export async function setUserRole(database: Database, handle: string, role: UserRow["role"]) {
  const { rowCount } = await database
    .update(users)
    .set({ role })
    .where(and(hasHandle(handle), ne(users.status, "deleted"), isNotNull(users.termsAcceptedAt)));
  return Boolean(rowCount);
}
