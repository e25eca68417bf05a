import { and, desc, eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { getFirstRow, type Database } from "../../db/database.ts";
import { moderationActions, reports } from "../../db/schema/moderation.ts";
import { users } from "../../db/schema/users.ts";
import { selectSubquery } from "../../db/sql.ts";
import {
  getTimePosition,
  isOlderThan,
  toPage,
  type Page,
  type TimePageQuery,
} from "../../http/pagination.ts";
import { selectEvidence, toEvidence } from "./evidence.ts";
import type { ModerationAction } from "./schemas.ts";

function selectHandle(userId: SQLWrapper): SQL<string | null> {
  return selectSubquery(sql`select ${users.handle} from ${users}
    where ${users.id} = ${userId} and ${users.status} <> 'deleted'`);
}

function selectActions(database: Database) {
  return database
    .select({
      id: moderationActions.id,
      type: moderationActions.type,
      targetType: moderationActions.targetType,
      targetId: moderationActions.targetId,
      authorHandle: selectHandle(moderationActions.authorId),
      moderatorHandle: selectHandle(moderationActions.moderatorId),
      reason: moderationActions.reason,
      note: moderationActions.note,
      evidence: selectEvidence(reports),
      createdAt: moderationActions.createdAt,
      undoneByHandle: selectHandle(moderationActions.undoneById),
      undoneAt: moderationActions.undoneAt,
    })
    .from(moderationActions)
    .leftJoin(reports, eq(reports.id, moderationActions.reportId));
}

type ActionRow = Awaited<ReturnType<typeof selectActions>>[number];

function toAction(context: Context, row: ActionRow): ModerationAction {
  return { ...row, evidence: row.evidence && toEvidence(context, row.evidence) };
}

export async function getAction(context: Context, id: string): Promise<ModerationAction> {
  const rows = await selectActions(context.database).where(eq(moderationActions.id, id));
  return toAction(context, getFirstRow(rows));
}

/** Like the queue, the log leaves out decisions on the moderator's own content. */
export async function listActions(
  context: Context,
  moderatorId: string,
  { limit, cursor, authorId }: TimePageQuery & { authorId?: string },
): Promise<Page<ModerationAction>> {
  const rows = await selectActions(context.database)
    .where(
      and(
        sql`${moderationActions.authorId} is distinct from ${moderatorId}`,
        authorId ? eq(moderationActions.authorId, authorId) : undefined,
        isOlderThan(moderationActions, cursor),
      ),
    )
    .orderBy(desc(moderationActions.createdAt), desc(moderationActions.id))
    .limit(limit + 1);
  return toPage(rows, limit, getTimePosition, (row) => toAction(context, row));
}
