import { sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { activities, type ActivityKind } from "../../db/schema/activities.ts";
import { users } from "../../db/schema/users.ts";
import { getUserRoom } from "../../realtime/rooms.ts";
import { isNotBlocked } from "../visibility/blocks.ts";
import { canSeeActivitySubject } from "./subject-visibility.ts";

export interface ActivityInput {
  kind: ActivityKind;
  recipientId: string;
  actorId: string | null;
  postId?: string | null;
  commentId?: string | null;
  /** The child of a parent link, or the gecko of a transfer. */
  geckoId?: string | null;
  parentGeckoId?: string | null;
  moderationActionId?: string;
}

type RecordedActivity = {
  id: string;
  isSubjectVisible: boolean | null;
  actorHandle: string | null;
};

/** These happen once, so a second record is a replay or an edit. Other kinds can recur. */
const SINGLE_OCCURRENCE_KINDS: ActivityKind[] = [
  "postLike",
  "commentLike",
  "comment",
  "reply",
  "mention",
  "follow",
];

/** These can be on another user's post, which the recipient may be unable to see. */
const FOREIGN_POST_KINDS: ActivityKind[] = ["mention", "reply", "commentLike"];

/**
 * Adds an item to the recipient's Activity and emits `activity:new` once the transaction commits.
 * Does nothing for the recipient's own action or across a block.
 */
export async function recordActivity(
  context: Context,
  transaction: Transaction,
  input: ActivityInput,
): Promise<void> {
  const { kind, recipientId, actorId, postId = null, commentId = null } = input;
  if (actorId === recipientId) return;

  const recipient = { viewerId: recipientId, isModerator: false, now: context.clock.now() };
  const conflictAction = SINGLE_OCCURRENCE_KINDS.includes(kind)
    ? sql`nothing`
    : sql`update set created_at = excluded.created_at, is_read = false`;
  const isSubjectVisible = FOREIGN_POST_KINDS.includes(kind)
    ? canSeeActivitySubject(recipient)
    : sql`true`;
  const { rows } = await transaction.execute<RecordedActivity>(sql`
    insert into ${activities} (recipient_id, kind, actor_id, post_id, comment_id, gecko_id,
      parent_gecko_id, moderation_action_id, created_at)
    select ${recipientId}, ${kind}, ${actorId}, ${postId}, ${commentId}, ${input.geckoId ?? null},
      ${input.parentGeckoId ?? null}, ${input.moderationActionId ?? null}, ${recipient.now}
    where ${actorId ? isNotBlocked(recipient, sql`${actorId}::uuid`) : sql`true`}
    on conflict on constraint activities_event_unique do ${conflictAction}
    returning id, ${isSubjectVisible} as "isSubjectVisible", (select ${users.handle} from ${users}
      where ${users.id} = ${activities.actorId} and not ${users.hidden}) as "actorHandle"`);

  const [row] = rows;
  // An item with a hidden actor or subject stays out of Activity until that is restored.
  if (!row?.isSubjectVisible || (actorId && !row.actorHandle)) return;
  transaction.afterCommit(() =>
    context.realtime.emit(
      "activity:new",
      { id: row.id, actorHandle: row.actorHandle, kind, actorId, postId, commentId },
      { rooms: [getUserRoom(recipientId)] },
    ),
  );
}

export function emitActivityChanged(context: Context, recipientId: string): void {
  context.realtime.emit("activity:changed", {}, { rooms: [getUserRoom(recipientId)] });
}

/** Withdraws what `recordActivity` recorded for the same input: an unlike, unfollow or cancellation. */
export async function removeActivity(
  context: Context,
  transaction: Transaction,
  input: ActivityInput & { actorId: string },
): Promise<void> {
  const subjectConditions = (["postId", "commentId", "geckoId", "parentGeckoId"] as const).map(
    (name) =>
      input[name] ? sql`${activities[name]} = ${input[name]}` : sql`${activities[name]} is null`,
  );
  const { rowCount } = await transaction.execute(sql`
    delete from ${activities}
    where ${activities.actorId} = ${input.actorId}
      and ${activities.recipientId} = ${input.recipientId}
      and ${activities.kind} = ${input.kind}
      and ${sql.join(subjectConditions, sql` and `)}`);
  if (rowCount) transaction.afterCommit(() => emitActivityChanged(context, input.recipientId));
}
