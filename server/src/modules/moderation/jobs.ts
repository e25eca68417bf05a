import { subDays } from "date-fns/subDays";
import { and, eq, isNotNull, lt } from "drizzle-orm";
import { z } from "zod";
import { moderationActions, reports } from "../../db/schema/moderation.ts";
import { equalsAny } from "../../db/sql.ts";
import { runTransaction } from "../../db/transaction.ts";
import type { Job } from "../../jobs/job.ts";
import { releaseMedia } from "../media/jobs.ts";

/** How long a decision can be reviewed against what was reported. */
const EVIDENCE_RETENTION_DAYS = 90;

export const eraseReportEvidenceJob: Job = {
  name: "erase_report_evidence",
  payload: z.unknown(),
  schedule: "40 3 * * *",
  run: ({ database, clock }) =>
    runTransaction(database, async (transaction) => {
      const cutoff = subDays(clock.now(), EVIDENCE_RETENTION_DAYS);
      const expiredReports = await transaction
        .select({ id: reports.id, photoKeys: reports.photoKeys })
        .from(reports)
        .innerJoin(moderationActions, eq(moderationActions.id, reports.actionId))
        .where(and(isNotNull(reports.snapshot), lt(moderationActions.createdAt, cutoff)))
        .for("update", { of: reports });

      const reportIds = expiredReports.map(({ id }) => id);
      await transaction
        .update(reports)
        .set({ snapshot: null, photoKeys: [] })
        .where(equalsAny(reports.id, reportIds));
      await releaseMedia(
        transaction,
        expiredReports.flatMap(({ photoKeys }) => photoKeys),
      );
    }),
};
