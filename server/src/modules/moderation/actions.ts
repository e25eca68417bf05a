import { and, asc, eq, isNull, ne } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import type { ActivityKind } from "../../db/schema/activities.ts";
import {
  moderationActions,
  reports,
  type ModerationActionRow,
} from "../../db/schema/moderation.ts";
import { users } from "../../db/schema/users.ts";
import { runTransaction } from "../../db/transaction.ts";
import { ApiError, createIdConflictError, createNotFoundError } from "../../http/api-error.ts";
import { getUserRoom } from "../../realtime/rooms.ts";
import { recordActivity } from "../activity/record-activity.ts";
import type { Target } from "../safety/schemas.ts";
import type { NewModerationAction } from "./schemas.ts";
import { findEffectiveAction, refreshTargetState } from "./target-state.ts";
import { hasTarget, lockTarget } from "./targets.ts";

async function findAction(transaction: Transaction, id: string) {
  const [action] = await transaction
    .select()
    .from(moderationActions)
    .where(eq(moderationActions.id, id));
  return action;
}

function assertNotAuthor(moderatorId: string, authorId: string | null, target: Target): void {
  if (authorId !== moderatorId) return;
  throw new ApiError("cannot_moderate_own_content", `targetId ${target.targetId} is the caller's`);
}

async function notifyAuthor(
  context: Context,
  transaction: Transaction,
  { id, authorId }: ModerationActionRow,
  kind: ActivityKind,
) {
  if (!authorId) return;
  await recordActivity(context, transaction, {
    kind,
    recipientId: authorId,
    actorId: null,
    moderationActionId: id,
  });
}

/**
 * An account is suspended until every suspension of it is undone. Returns whether it is. Call it
 * before `refreshTargetState`: a profile change locks the user and then their posts.
 */
async function refreshSuspension(context: Context, transaction: Transaction, userId: string) {
  const isLiveUser = and(eq(users.id, userId), ne(users.status, "deleted"));
  // Decisions on two different targets of one author must count each other.
  await transaction.select({ id: users.id }).from(users).where(isLiveUser).for("no key update");
  const suspensionCount = await transaction.$count(
    moderationActions,
    and(
      eq(moderationActions.authorId, userId),
      eq(moderationActions.type, "suspend"),
      isNull(moderationActions.undoneAt),
    ),
  );
  const isSuspended = suspensionCount > 0;
  await transaction
    .update(users)
    .set({ status: isSuspended ? "suspended" : "active" })
    .where(isLiveUser);
  transaction.afterCommit(() =>
    context.realtime.emit("account:changed", {}, { rooms: [getUserRoom(userId)] }),
  );
  return isSuspended;
}

async function applyAction(
  context: Context,
  transaction: Transaction,
  action: ModerationActionRow,
) {
  await transaction
    .update(reports)
    .set({ state: action.type === "dismiss" ? "dismissed" : "actioned", actionId: action.id })
    .where(and(hasTarget(reports, action), eq(reports.state, "open")));
  if (action.type === "suspend" && action.authorId) {
    await refreshSuspension(context, transaction, action.authorId);
  }
  const { isRestored } = await refreshTargetState(context, transaction, action);

  if (action.type === "suspend") {
    await notifyAuthor(context, transaction, action, "accountSuspended");
  } else if (action.type === "hide") {
    await notifyAuthor(context, transaction, action, "contentHidden");
  } else if (isRestored) {
    // Any other dismissal stays silent: in a conversation, it would name the reporter.
    await notifyAuthor(context, transaction, action, "contentRestored");
  }
}

/** Resolves every open report on the target. `suspend` also hides it. */
export function createAction(context: Context, moderatorId: string, input: NewModerationAction) {
  return runTransaction(context.database, async (transaction) => {
    await lockTarget(transaction, input);
    const existing = await findAction(transaction, input.id);
    if (existing?.moderatorId === moderatorId) return;

    const [oldestReport] = await transaction
      .select({ id: reports.id, authorId: reports.authorId })
      .from(reports)
      .where(and(hasTarget(reports, input), eq(reports.state, "open")))
      .orderBy(asc(reports.createdAt), asc(reports.id))
      .limit(1);
    if (!oldestReport) {
      throw new ApiError(
        "reports_already_resolved",
        `targetId ${input.targetId} has no open report`,
      );
    }
    assertNotAuthor(moderatorId, oldestReport.authorId, input);

    const [action] = await transaction
      .insert(moderationActions)
      .values({
        ...input,
        reason: input.type === "dismiss" ? null : input.reason,
        note: input.note || null,
        moderatorId,
        authorId: oldestReport.authorId,
        reportId: oldestReport.id,
        createdAt: context.clock.now(),
      })
      .onConflictDoNothing()
      .returning();
    if (!action) throw createIdConflictError("ModerationAction", input.id);
    await applyAction(context, transaction, action);
  });
}

async function revertAction(
  context: Context,
  transaction: Transaction,
  action: ModerationActionRow,
) {
  await transaction
    .update(reports)
    .set({ state: "open", actionId: null })
    .where(eq(reports.actionId, action.id));
  if (action.type === "suspend" && action.authorId) {
    const isSuspended = await refreshSuspension(context, transaction, action.authorId);
    if (!isSuspended) await notifyAuthor(context, transaction, action, "accountRestored");
  }
  const { isRestored } = await refreshTargetState(context, transaction, action);
  if (isRestored) await notifyAuthor(context, transaction, action, "contentRestored");
}

/** Returns the action's reports to the queue, and the target and account to their earlier state. */
export function undoAction(context: Context, moderatorId: string, actionId: string) {
  return runTransaction(context.database, async (transaction) => {
    const action = await findAction(transaction, actionId);
    if (!action) throw createNotFoundError("ModerationAction", actionId);
    assertNotAuthor(moderatorId, action.authorId, action);

    await lockTarget(transaction, action);
    const effectiveAction = await findEffectiveAction(transaction, action);
    const { rowCount } = await transaction
      .update(moderationActions)
      .set({ undoneAt: context.clock.now(), undoneById: moderatorId })
      .where(and(eq(moderationActions.id, actionId), isNull(moderationActions.undoneAt)));
    if (!rowCount) return;
    if (effectiveAction?.id !== actionId) {
      throw new ApiError("newer_action_exists", `Undo action ${effectiveAction?.id} first`);
    }
    await revertAction(context, transaction, action);
  });
}
