import { sql, type SQL, type Table, type SQLWrapper } from "drizzle-orm";
import { selectSubquery } from "../../db/sql.ts";
import type { SqlViewer } from "../visibility/viewer.ts";
import { canSeeUserId } from "../visibility/visibility.ts";

type UserMarkTable = Table & { userId: SQLWrapper };

/** Counts the rows of `likes` that match `isOnTarget` and whose user the viewer can see. */
export function countLikes(viewer: SqlViewer, likes: UserMarkTable, isOnTarget: SQL): SQL<number> {
  return selectSubquery(sql`select count(*)::int from ${likes}
    where ${isOnTarget} and ${canSeeUserId(viewer, likes.userId)}`);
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
