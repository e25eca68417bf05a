import { and, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { QueryExecutor, Transaction } from "../../db/database.ts";
import { users } from "../../db/schema/users.ts";
import { equalsAny } from "../../db/sql.ts";
import { extractHandles } from "../../text/entities.ts";
import { recordActivity } from "../activity/record-activity.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { canSeeUser } from "../visibility/visibility.ts";
import type { Mention } from "./schemas.ts";

/** Bounds how many users one text can notify. Later handles stay plain text. */
const MENTION_MAX_COUNT = 20;

/** Binds the handles in `text` to users. A handle in `previousMentions` keeps its user. */
export async function resolveMentions(
  executor: QueryExecutor,
  author: Viewer,
  text: string,
  previousMentions: Mention[] = [],
): Promise<Mention[]> {
  const handles = extractHandles(text).slice(0, MENTION_MAX_COUNT);
  const keptMentions = previousMentions.filter(({ handle }) => handles.includes(handle));
  const newHandles = handles.filter(
    (handle) => !keptMentions.some((kept) => kept.handle === handle),
  );
  if (newHandles.length === 0) return keptMentions;

  const handle = sql<string>`lower(${users.handle})`;
  const newMentions = await executor
    .select({ handle, userId: users.id })
    .from(users)
    .where(and(equalsAny(handle, newHandles), canSeeUser(author)));
  return [...keptMentions, ...newMentions];
}

/** Records activity for each mentioned user who is not among `notifiedUserIds`. */
export async function recordMentions(
  context: Context,
  transaction: Transaction,
  source: { actorId: string; postId: string; commentId?: string },
  mentions: Mention[],
  notifiedUserIds: string[] = [],
): Promise<void> {
  for (const { userId } of mentions) {
    if (notifiedUserIds.includes(userId)) continue;
    await recordActivity(context, transaction, { kind: "mention", recipientId: userId, ...source });
  }
}
