import { and, eq } from "drizzle-orm";
import type { Database } from "../src/db/database.ts";
import { identities } from "../src/db/schema/auth.ts";
import { findHandleOwnerId } from "../src/modules/users/handles.ts";

export const TEST_LOGINS = [
  { handle: "fernhouse", name: "Fernhouse Geckos", description: "Breeder" },
  { handle: "tom_k", name: "Tom K.", description: "Hobby keeper" },
  { handle: "mod_ines", name: "Inês Carvalho", description: "Moderator" },
  { handle: "cheapcrests", name: "Cheap Crests", description: "Suspended" },
];

/** Runs at every start, because the issuer changes with the provider's host and port. */
export async function linkTestLogins(database: Database, issuer: string): Promise<void> {
  for (const { handle: subject } of TEST_LOGINS) {
    const userId = await findHandleOwnerId(database, subject);
    if (!userId) continue;
    await database
      .delete(identities)
      .where(and(eq(identities.issuer, issuer), eq(identities.subject, subject)));
    await database.insert(identities).values({ issuer, subject, provider: "google", userId });
  }
}
