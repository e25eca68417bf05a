import { randomUUID } from "node:crypto";
import { getFirstRow, type Database } from "../src/db/database.ts";
import { users, type UserRow } from "../src/db/schema/users.ts";
import { findHandleOwnerId } from "../src/modules/users/handles.ts";
import { buildUserSearchText } from "../src/modules/users/registration.ts";

export type UserFields = Partial<UserRow> & { handle: string };

/** A discoverable keeper who has completed Profile setup, unless `fields` say otherwise. */
export async function insertUser(database: Database, fields: UserFields, now: Date) {
  const names = { handle: fields.handle, displayName: fields.displayName ?? fields.handle };
  const user = {
    id: randomUUID(),
    discoverable: true,
    searchText: buildUserSearchText(names),
    termsAcceptedAt: now,
    createdAt: now,
    ...fields,
    ...names,
  };
  return getFirstRow(await database.insert(users).values(user).returning());
}

export async function findOrInsertUserId(database: Database, handle: string, now: Date) {
  return (
    (await findHandleOwnerId(database, handle)) ?? (await insertUser(database, { handle }, now)).id
  );
}
