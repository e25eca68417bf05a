import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { QueryExecutor } from "../../db/database.ts";
import { comments } from "../../db/schema/comments.ts";
import { messages } from "../../db/schema/messages.ts";
import { posts } from "../../db/schema/posts.ts";
import { selectSubquery } from "../../db/sql.ts";
import type { SqlViewer } from "../visibility/viewer.ts";
import { canSeeUserId } from "../visibility/visibility.ts";
import type { Mention } from "./schemas.ts";

const mentionedUserId = sql`(mention ->> 'userId')::uuid`;

/** The elements of the jsonb array `mentions` that meet `condition`, a test of `mentionedUserId`. */
function filterMentions(mentions: SQLWrapper, condition: SQL): SQL<Mention[]> {
  return selectSubquery(sql`select coalesce(jsonb_agg(mention), '[]')
    from jsonb_array_elements(${mentions}) mention where ${condition}`);
}

/** A select field. The handle of a user whom the viewer cannot see stays plain text. */
export function selectVisibleMentions(viewer: SqlViewer, mentions: SQLWrapper): SQL<Mention[]> {
  return filterMentions(mentions, canSeeUserId(viewer, mentionedUserId));
}

/** Unbinds `userId` from every post, comment and message. The text is its author's and stays. */
export async function deleteMentionsOfUser(executor: QueryExecutor, userId: string): Promise<void> {
  for (const table of [posts, comments, messages]) {
    await executor
      .update(table)
      .set({ mentions: filterMentions(table.mentions, sql`${mentionedUserId} <> ${userId}`) })
      // The first half repeats the predicate of the table's mention index.
      .where(
        sql`${table.mentions} <> '[]' and ${table.mentions} @> ${JSON.stringify([{ userId }])}`,
      );
  }
}
