import { notInArray, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { activities, type ActivityKind } from "../../db/schema/activities.ts";
import { users } from "../../db/schema/users.ts";
import { selectSubquery } from "../../db/sql.ts";
import { getUserRoom } from "../../realtime/rooms.ts";
import { isNotBlocked } from "../visibility/blocks.ts";
import { VIEWER_PLACEHOLDERS } from "../visibility/viewer.ts";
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

/** The viewer is the recipient. The select list is in the order of the table's columns. */
const getInsertActivityQuery = definePreparedQuery((database) => {
  const recipient = VIEWER_PLACEHOLDERS;
  const actorId = sql`${sql.placeholder("actorId")}::uuid`;
  return database
    .insert(activities)
    .select(
      sql`select gen_random_uuid(), ${recipient.viewerId}, ${sql.placeholder("kind")}, ${actorId},
        ${sql.placeholder("postId")}, ${sql.placeholder("commentId")},
        ${sql.placeholder("geckoId")}, ${sql.placeholder("parentGeckoId")},
        ${sql.placeholder("moderationActionId")}, false, ${recipient.now}
      where ${actorId} is null or ${isNotBlocked(recipient, actorId)}`,
    )
    .onConflictDoUpdate({
      target: [
        activities.actorId,
        activities.recipientId,
        activities.kind,
        activities.postId,
        activities.commentId,
        activities.geckoId,
        activities.parentGeckoId,
        activities.moderationActionId,
      ],
      set: { createdAt: sql`excluded.created_at`, isRead: false },
      setWhere: notInArray(activities.kind, SINGLE_OCCURRENCE_KINDS),
    })
    .returning({
      id: activities.id,
      isSubjectVisible: selectSubquery<boolean | null>(
        sql`${notInArray(activities.kind, FOREIGN_POST_KINDS)} or ${canSeeActivitySubject(recipient)}`,
      ),
      actorHandle: selectSubquery<string | null>(sql`select ${users.handle} from ${users}
        where ${users.id} = ${activities.actorId} and not ${users.hidden}`),
    })
    .prepare("insert_activity");
});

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

  const [row] = await getInsertActivityQuery(transaction.connection).execute({
    viewerId: recipientId,
    isModerator: false,
    now: context.clock.now(),
    kind,
    actorId,
    postId,
    commentId,
    geckoId: input.geckoId ?? null,
    parentGeckoId: input.parentGeckoId ?? null,
    moderationActionId: input.moderationActionId ?? null,
  });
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
