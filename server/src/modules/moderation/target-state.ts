import { and, desc, eq, isNull } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { moderationActions, reports } from "../../db/schema/moderation.ts";
import { MODERATORS_ROOM } from "../../realtime/rooms.ts";
import type { Target } from "../safety/schemas.ts";
import { announceTargetVisibility } from "./announcements.ts";
import { hasTarget, TARGET_TABLES } from "./targets.ts";

const REPORT_THRESHOLD = 3;

/** The latest action on the target that has not been undone. */
export async function findEffectiveAction(transaction: Transaction, target: Target) {
  const [action] = await transaction
    .select({ id: moderationActions.id, type: moderationActions.type })
    .from(moderationActions)
    .where(and(hasTarget(moderationActions, target), isNull(moderationActions.undoneAt)))
    .orderBy(desc(moderationActions.sequence))
    .limit(1);
  return action;
}

/**
 * Derives `hidden` and `underReview` from the target's open reports and its effective action. The
 * caller holds `lockTarget`. `isRestored` says that a hidden target became visible.
 */
export async function refreshTargetState(
  context: Context,
  transaction: Transaction,
  target: Target,
): Promise<{ isRestored: boolean }> {
  transaction.afterCommit(() =>
    context.realtime.emit("moderation:changed", {}, { rooms: [MODERATORS_ROOM] }),
  );

  const action = await findEffectiveAction(transaction, target);
  const openReportCount = await transaction.$count(
    reports,
    and(hasTarget(reports, target), eq(reports.state, "open")),
  );
  const isHiddenByModerator = action !== undefined && action.type !== "dismiss";
  const underReview = !isHiddenByModerator && openReportCount >= REPORT_THRESHOLD;
  const hidden = isHiddenByModerator || underReview;

  const table = TARGET_TABLES[target.targetType];
  const isTargetRow = eq(table.id, target.targetId);
  const [previous] = await transaction
    .select({ hidden: table.hidden, underReview: table.underReview })
    .from(table)
    .where(isTargetRow);
  // A target can go with another user's account; its reports are decided from their snapshot.
  if (!previous || (previous.hidden === hidden && previous.underReview === underReview)) {
    return { isRestored: false };
  }

  await transaction.update(table).set({ hidden, underReview }).where(isTargetRow);
  await announceTargetVisibility(context, transaction, target, hidden);
  return { isRestored: previous.hidden && !hidden };
}
