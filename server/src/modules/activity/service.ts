import { and, eq, inArray, not } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { activities } from "../../db/schema/activities.ts";
import {
  getTimePosition,
  LATEST_POSITION,
  toPage,
  type Page,
  type TimePageQuery,
} from "../../http/pagination.ts";
import { toOptionalPhoto } from "../media/signed-urls.ts";
import { toKeeper } from "../users/summary.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { getActivityPageQuery, getUnreadActivityQuery } from "./queries.ts";
import { emitActivityChanged } from "./record-activity.ts";
import type { ActivityItem } from "./schemas.ts";

type ActivityRow = Awaited<ReturnType<ReturnType<typeof getActivityPageQuery>["execute"]>>[number];

function toGeckoReference(gecko: ActivityRow["gecko"]) {
  return gecko && { id: gecko.id, name: gecko.name };
}

function toActivityItem(context: Context, row: ActivityRow): ActivityItem {
  const { decision, gecko, parentGecko } = row;
  const photo = row.postPhoto ?? gecko?.photo ?? parentGecko?.photo ?? decision?.photo ?? null;
  return {
    id: row.id,
    kind: row.kind,
    actor: row.actorId ? toKeeper(context, row) : null,
    otherActorCount: row.otherActorCount,
    postId: row.postId ?? decision?.postId ?? null,
    commentId: row.commentId,
    text: row.text || decision?.text || null,
    gecko: toGeckoReference(gecko),
    parentGecko: toGeckoReference(parentGecko),
    photo: toOptionalPhoto(context, photo),
    decision: decision && {
      targetType: decision.targetType,
      targetId: decision.targetId,
      isStory: decision.isStory,
      reason: decision.reason,
      note: decision.note,
    },
    isRead: row.isRead,
    createdAt: row.createdAt,
  };
}

export async function listActivity(
  context: Context,
  viewer: Viewer,
  { limit, cursor = LATEST_POSITION }: TimePageQuery,
): Promise<Page<ActivityItem>> {
  const rows = await getActivityPageQuery(context.database).execute({
    ...viewer,
    ...cursor,
    rowCount: limit + 1,
  });
  return toPage(rows, limit, getTimePosition, (row) => toActivityItem(context, row));
}

/** A group of likes counts once, and a request counts like any item. */
export async function countUnreadActivity(context: Context, viewer: Viewer) {
  const rows = await getUnreadActivityQuery(context.database).execute({ ...viewer });
  return { count: rows.length };
}

/** A locked item is being withdrawn or recorded again, and waiting for it could deadlock. */
export async function markActivityRead(context: Context, userId: string): Promise<void> {
  const { database } = context;
  const unreadIds = database
    .select({ id: activities.id })
    .from(activities)
    .where(and(eq(activities.recipientId, userId), not(activities.isRead)))
    .for("no key update", { skipLocked: true });
  const { rowCount } = await database
    .update(activities)
    .set({ isRead: true })
    .where(inArray(activities.id, unreadIds));
  if (rowCount) emitActivityChanged(context, userId);
}
