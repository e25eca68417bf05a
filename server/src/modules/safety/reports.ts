import { and, eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { reports } from "../../db/schema/moderation.ts";
import { runTransaction } from "../../db/transaction.ts";
import { ApiError, createIdConflictError, createNotFoundError } from "../../http/api-error.ts";
import { lockMedia } from "../media/queries.ts";
import { refreshTargetState } from "../moderation/target-state.ts";
import { hasTarget, lockTarget } from "../moderation/targets.ts";
import type { Viewer } from "../visibility/viewer.ts";
import type { NewReport, Report } from "./schemas.ts";
import { readSnapshot } from "./snapshots.ts";

function toReport({ id, targetType, targetId, reason, detail, state }: Report): Report {
  return { id, targetType, targetId, reason, detail, state };
}

/** A second report by the same user on the same target returns the first and changes nothing. */
export function createReport(context: Context, viewer: Viewer, input: NewReport): Promise<Report> {
  const reporterId = viewer.viewerId;
  return runTransaction(context.database, async (transaction) => {
    await lockTarget(transaction, input);
    // Before the visibility check: the retried report may be the one that hid the target.
    const [existing] = await transaction
      .select()
      .from(reports)
      .where(and(hasTarget(reports, input), eq(reports.reporterId, reporterId)));
    if (existing) return toReport(existing);

    const target = await readSnapshot(transaction, viewer, input);
    if (!target) throw createNotFoundError(input.targetType, input.targetId);
    const { authorId, snapshot, photoKeys } = target;
    if (authorId === reporterId) {
      throw new ApiError("cannot_report_own_content", `targetId ${input.targetId} is the caller's`);
    }

    await lockMedia(transaction, photoKeys);
    const [report] = await transaction
      .insert(reports)
      .values({
        ...input,
        detail: input.detail || null,
        reporterId,
        authorId,
        snapshot,
        photoKeys,
        createdAt: viewer.now,
      })
      .onConflictDoNothing({ target: reports.id })
      .returning();
    if (!report) throw createIdConflictError("Report", input.id);

    await refreshTargetState(context, transaction, input);
    return toReport(report);
  });
}
