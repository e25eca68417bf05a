import { sql, type Placeholder } from "drizzle-orm";
import type { UserRow } from "../../db/schema/users.ts";

/** Who is reading, and when. */
export interface Viewer {
  viewerId: string;
  isModerator: boolean;
  now: Date;
}

/** A viewer inside a query: the values themselves, or `VIEWER_PLACEHOLDERS`. */
export type SqlViewer = { [Key in keyof Viewer]: Viewer[Key] | Placeholder };

/** For a prepared query, which then runs with `.execute({ ...viewer })`. */
export const VIEWER_PLACEHOLDERS: SqlViewer = {
  viewerId: sql.placeholder("viewerId"),
  isModerator: sql.placeholder("isModerator"),
  now: sql.placeholder("now"),
};

export function createViewer(user: Pick<UserRow, "id" | "role" | "status">, now: Date): Viewer {
  return {
    viewerId: user.id,
    isModerator: user.role === "moderator" && user.status === "active",
    now,
  };
}

/** A keeper who owns nothing, follows nobody and is in no block. */
export function createStrangerViewer(now: Date): Viewer {
  return { viewerId: "00000000-0000-0000-0000-000000000000", isModerator: false, now };
}
