import { index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { createUserIdColumn } from "./users.ts";

export const PROVIDER_NAMES = ["apple", "google"] as const;

export const identities = pgTable(
  "identities",
  {
    issuer: text().notNull(),
    subject: text().notNull(),
    provider: text({ enum: PROVIDER_NAMES }).notNull(),
    userId: createUserIdColumn(),
    /** Apple only: needed to revoke the grant when the account is deleted. */
    encryptedRefreshToken: text(),
  },
  (table) => [
    primaryKey({ columns: [table.issuer, table.subject] }),
    index("identities_user_index").on(table.userId),
  ],
);

/** A sign-in that has been sent to the provider and has not come back yet. */
export const authorizationRequests = pgTable("authorization_requests", {
  state: text().primaryKey(),
  provider: text({ enum: PROVIDER_NAMES }).notNull(),
  nonce: text().notNull(),
  providerCodeVerifier: text().notNull(),
  appRedirectUri: text().notNull(),
  appState: text().notNull(),
  appCodeChallenge: text().notNull(),
  expiresAt: createTimestampColumn().notNull(),
});

export const signInCodes = pgTable("sign_in_codes", {
  codeHash: text().primaryKey(),
  userId: createUserIdColumn(),
  codeChallenge: text().notNull(),
  expiresAt: createTimestampColumn().notNull(),
});

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique("sessions_token_hash_unique"),
    userId: createUserIdColumn(),
    lastUsedAt: createTimestampColumn().notNull(),
  },
  (table) => [index("sessions_user_index").on(table.userId)],
);
