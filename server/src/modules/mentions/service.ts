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

function listMentionedHandles(text: string): string[] {
  return extractHandles(text).slice(0, MENTION_MAX_COUNT);
}

async function bindHandles(executor: QueryExecutor, author: Viewer, handles: string[]) {
  if (handles.length === 0) return [];
  const handle = sql<string>`lower(${users.handle})`;
  return executor
    .select({ handle, userId: users.id })
    .from(users)
    .where(and(equalsAny(handle, handles), canSeeUser(author)));
}

/** Binds the handles in `text` to the users who hold them now. */
export function resolveMentions(
  executor: QueryExecutor,
  author: Viewer,
  text: string,
): Promise<Mention[]> {
  return bindHandles(executor, author, listMentionedHandles(text));
}

/**
 * Binds only the handles that the edit adds. The others keep their user, or stay plain text, so
 * that a handle never reaches a later holder.
 */
export async function resolveEditedMentions(
  executor: QueryExecutor,
  author: Viewer,
  previous: { text: string; mentions: Mention[] },
  text: string,
): Promise<Mention[]> {
  const handles = listMentionedHandles(text);
  const previousHandles = extractHandles(previous.text);
  const addedHandles = handles.filter((handle) => !previousHandles.includes(handle));
  return [
    ...previous.mentions.filter(({ handle }) => handles.includes(handle)),
    ...(await bindHandles(executor, author, addedHandles)),
  ];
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
