import { sql, type SQL, type Table, type SQLWrapper } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { users } from "../../db/schema/users.ts";
import { selectSubquery } from "../../db/sql.ts";
import type { SqlViewer } from "../visibility/viewer.ts";
import { canSeeUser } from "../visibility/visibility.ts";

const likers = alias(users, "likers");

type UserMarkTable = Table & { userId: SQLWrapper };

/** Counts the rows of `likes` that match `isOnTarget` and whose user the viewer can see. */
export function countLikes(viewer: SqlViewer, likes: UserMarkTable, isOnTarget: SQL): SQL<number> {
  return selectSubquery(sql`select count(*)::int from ${likes}
    join ${users} ${likers} on ${likers.id} = ${likes.userId}
    where ${isOnTarget} and ${canSeeUser(viewer, likers)}`);
}

/** Whether the viewer has a row in `table`, a like or a save, that matches `isOnTarget`. */
export function hasViewerRow(
  viewer: SqlViewer,
  table: UserMarkTable,
  isOnTarget: SQL,
): SQL<boolean> {
  // A scalar subquery, not EXISTS: the planner may hash an EXISTS, reading all the viewer's rows.
  return selectSubquery(sql`(select true from ${table}
    where ${isOnTarget} and ${table.userId} = ${viewer.viewerId}) is not null`);
}
