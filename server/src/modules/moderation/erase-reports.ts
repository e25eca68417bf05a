import { and, eq, inArray, notExists, or, sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import type { Context } from "../../context.ts";
import type { Database, Transaction } from "../../db/database.ts";
import { comments } from "../../db/schema/comments.ts";
import { moderationActions, reports } from "../../db/schema/moderation.ts";
import { posts } from "../../db/schema/posts.ts";
import { runTransaction } from "../../db/transaction.ts";
import { releaseMedia } from "../media/jobs.ts";
import type { Target } from "../safety/schemas.ts";
import { refreshTargetState } from "./target-state.ts";
import { hasTarget, lockTarget } from "./targets.ts";

const snapshotWithoutContext = sql`${reports.snapshot} - 'context'`;

/** A report that `userId` filed stays only as the evidence of a logged action, without their text. */
async function eraseTargetReports(
  context: Context,
  transaction: Transaction,
  target: Target,
  userId: string,
): Promise<void> {
  await lockTarget(transaction, target);
  const isFiledByUser = eq(reports.reporterId, userId);
  const isNotLogged = notExists(
    transaction.select().from(moderationActions).where(eq(moderationActions.reportId, reports.id)),
  );
  const deletedReports = await transaction
    .delete(reports)
    .where(
      and(
        hasTarget(reports, target),
        or(eq(reports.authorId, userId), and(isFiledByUser, isNotLogged)),
      ),
    )
    .returning({ photoKeys: reports.photoKeys });
  await transaction
    .update(reports)
    .set({ reporterId: null, detail: null, snapshot: snapshotWithoutContext })
    .where(and(hasTarget(reports, target), isFiledByUser));
  await releaseMedia(
    transaction,
    deletedReports.flatMap(({ photoKeys }) => photoKeys),
  );
  await refreshTargetState(context, transaction, target);
}

/** The snapshot of a comment quotes the text of its post. */
async function eraseQuotedPosts(database: Database, userId: string): Promise<void> {
  const commentIds = database
    .select({ id: comments.id })
    .from(comments)
    .innerJoin(posts, eq(posts.id, comments.postId))
    .where(eq(posts.authorId, userId));
  await database
    .update(reports)
    .set({ snapshot: snapshotWithoutContext })
    .where(and(eq(reports.targetType, "comment"), inArray(reports.targetId, commentIds)));
}

/** The log keeps its decisions on the profile, under an id that belongs to nobody. */
async function anonymiseProfileActions(database: Database, userId: string): Promise<void> {
  await database
    .update(moderationActions)
    .set({ targetId: randomUUID() })
    .where(hasTarget(moderationActions, { targetType: "user", targetId: userId }));
}

/**
 * Erases the reports by and about `userId`. Each target's state is derived again, because a target
 * that loses reports can fall below the threshold.
 */
export async function eraseUserReports(context: Context, userId: string): Promise<void> {
  const { database } = context;
  const targets = await database
    .selectDistinct({ targetType: reports.targetType, targetId: reports.targetId })
    .from(reports)
    .where(or(eq(reports.reporterId, userId), eq(reports.authorId, userId)));
  for (const target of targets) {
    await runTransaction(database, (transaction) =>
      eraseTargetReports(context, transaction, target, userId),
    );
  }
  await eraseQuotedPosts(database, userId);
  await anonymiseProfileActions(database, userId);
}
