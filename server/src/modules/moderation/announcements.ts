import { eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { runAfterCommit } from "../../db/after-commit.ts";
import type { Transaction } from "../../db/database.ts";
import { reports } from "../../db/schema/moderation.ts";
import { users, type UserRow } from "../../db/schema/users.ts";
import { getAuthorRoom, getCellRoom, getPostRoom, getUserRoom } from "../../realtime/rooms.ts";
import { listNearbyCells } from "../geo/geo-cell.ts";
import type { Target } from "../safety/schemas.ts";
import { getListedGeoCell } from "../users/location.ts";

function listFeedRooms(author: UserRow): string[] {
  const geoCell = getListedGeoCell(author);
  return [getAuthorRoom(author.id), ...(geoCell ? listNearbyCells(geoCell).map(getCellRoom) : [])];
}

function listReaderRooms(target: Target, author: UserRow, postId: string | undefined): string[] {
  switch (target.targetType) {
    case "post":
      return [getPostRoom(target.targetId), ...listFeedRooms(author)];
    case "comment":
      return postId ? [getPostRoom(postId)] : [];
    case "user":
    case "gecko":
      return listFeedRooms(author);
    case "message":
      return [];
  }
}

/** Tells the author, the reporters and whoever may have the target on screen. */
export async function announceTargetVisibility(
  context: Context,
  transaction: Transaction,
  { targetType, targetId }: Target,
  isHidden: boolean,
): Promise<void> {
  const targetReports = await transaction
    .select({ reporterId: reports.reporterId, snapshot: reports.snapshot, author: users })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.authorId))
    .where(eq(reports.targetId, targetId));
  const [firstReport] = targetReports;
  if (!firstReport) return;

  const { author, snapshot } = firstReport;
  const rooms = [
    getUserRoom(author.id),
    ...targetReports.flatMap(({ reporterId }) => (reporterId ? [getUserRoom(reporterId)] : [])),
    ...listReaderRooms({ targetType, targetId }, author, snapshot?.postId),
  ];
  const payload = { targetType, targetId, authorId: author.id, isHidden };
  runAfterCommit(() =>
    context.realtime.emit("content:visibility", payload, { rooms, actorId: author.id }),
  );
}
