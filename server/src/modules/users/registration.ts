import { randomUUID } from "node:crypto";
import type { QueryExecutor } from "../../db/database.ts";
import { users } from "../../db/schema/users.ts";
import { normalizeSearchText } from "../../text/search-text.ts";
import { suggestHandle } from "./handles.ts";
import { displayNameSchema } from "./schemas.ts";

export function buildUserSearchText(user: { handle: string; displayName: string }): string {
  return normalizeSearchText(`${user.handle} ${user.displayName}`);
}

/** A user who has signed in but not completed Profile setup, whose form these values prefill. */
export async function createPendingUser(
  executor: QueryExecutor,
  providerName: string,
  now: Date,
): Promise<string> {
  const displayName = displayNameSchema.safeParse(providerName).data ?? "";
  const handle = await suggestHandle(executor, displayName);
  const [user] = await executor
    .insert(users)
    .values({ id: randomUUID(), handle, displayName, searchText: "", createdAt: now })
    .onConflictDoNothing()
    .returning({ id: users.id });
  // A conflict means that a concurrent sign-in took the suggested handle.
  return user?.id ?? createPendingUser(executor, providerName, now);
}
