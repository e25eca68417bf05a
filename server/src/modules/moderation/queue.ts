import { and, asc, countDistinct, eq, ne, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Context } from "../../context.ts";
import { getFirstRow } from "../../db/database.ts";
import { moderationActions, reports } from "../../db/schema/moderation.ts";
import { users } from "../../db/schema/users.ts";
import { selectSubquery } from "../../db/sql.ts";
import {
  getTimePosition,
  isNewerThan,
  isOlderThan,
  toPage,
  type Page,
  type TimePageQuery,
} from "../../http/pagination.ts";
import { selectUserSummary, toUserSummary } from "../users/summary.ts";
import { selectEvidence, toEvidence, type EvidenceRow } from "./evidence.ts";
import type { ModerationCase } from "./schemas.ts";
import { hasTarget, TARGET_TABLES } from "./targets.ts";

const MAX_DETAIL_COUNT = 10;
const MAX_LATER_EVIDENCE_COUNT = 5;

const caseReports = alias(reports, "case_reports");

/** The open reports on the same target as the `reports` row in scope. */
const fromCaseReports = sql`from ${reports} ${caseReports}
  where ${hasTarget(caseReports, reports)} and ${caseReports.state} = 'open'`;

/** The oldest open report stands for its target in the queue. */
const isOldestOpenReport = sql`not exists (select ${fromCaseReports}
  and ${isOlderThan(caseReports, reports)})`;

function selectIsHidden(): SQL<boolean> {
  const branches = Object.entries(TARGET_TABLES).map(
    ([targetType, table]) => sql`when ${targetType} then
      (select ${table.hidden} from ${table} where ${table.id} = ${reports.targetId})`,
  );
  return sql`coalesce(case ${reports.targetType} ${sql.join(branches, sql` `)} end, false)`;
}

const caseFields = {
  id: reports.id,
  targetType: reports.targetType,
  targetId: reports.targetId,
  createdAt: reports.createdAt,
  author: selectUserSummary(),
  authorStatus: users.status,
  isHidden: selectIsHidden(),
  evidence: selectEvidence(reports),
  laterEvidence: selectSubquery<EvidenceRow[]>(sql`
    select coalesce(json_agg(evidence), '[]') from (
      select distinct ${selectEvidence(caseReports)} as evidence ${fromCaseReports}
        and (${caseReports.snapshot}, ${caseReports.photoKeys})
          is distinct from (${reports.snapshot}, ${reports.photoKeys})
        and ${caseReports.snapshot} is not null
      limit ${MAX_LATER_EVIDENCE_COUNT}) versions`),
  reasonCounts: selectSubquery<ModerationCase["reasonCounts"]>(sql`
    select json_agg(counts order by count desc, reason) from (
      select ${caseReports.reason}, count(*) ${fromCaseReports} group by 1) counts`),
  details: selectSubquery<string[]>(sql`
    select coalesce(json_agg(detail), '[]') from (
      select ${caseReports.detail} ${fromCaseReports} and ${caseReports.detail} is not null
      order by ${caseReports.createdAt} desc limit ${MAX_DETAIL_COUNT}) details`),
  earlierActionCount: selectSubquery<number>(sql`
    select count(*)::int from ${moderationActions}
    where ${moderationActions.authorId} = ${reports.authorId}
      and ${moderationActions.type} <> 'dismiss' and ${moderationActions.undoneAt} is null`),
};

/** Blocks do not apply. Reports on the moderator's own content are left to other moderators. */
export async function listOpenCases(
  context: Context,
  moderatorId: string,
  { limit, cursor }: TimePageQuery,
): Promise<Page<ModerationCase> & { openCount: number }> {
  const isQueued = and(
    eq(reports.state, "open"),
    ne(reports.authorId, moderatorId),
    ne(users.status, "deleted"),
  );
  const isAfterCursor = cursor && isNewerThan(reports, cursor);
  const isAuthor = eq(users.id, reports.authorId);

  const [rows, counts] = await Promise.all([
    context.database
      .select(caseFields)
      .from(reports)
      .innerJoin(users, isAuthor)
      .where(and(isQueued, isAfterCursor, isOldestOpenReport))
      .orderBy(asc(reports.createdAt), asc(reports.id))
      .limit(limit + 1),
    context.database
      .select({ openCount: countDistinct(sql`(${reports.targetId}, ${reports.targetType})`) })
      .from(reports)
      .innerJoin(users, isAuthor)
      .where(isQueued),
  ]);

  const page = toPage(rows, limit, getTimePosition, (row) => ({
    ...row,
    author: toUserSummary(context, row.author),
    evidence: row.evidence && toEvidence(context, row.evidence),
    laterEvidence: row.laterEvidence.map((evidence) => toEvidence(context, evidence)),
    reportCount: row.reasonCounts.reduce((total, { count }) => total + count, 0),
  }));
  return { ...page, ...getFirstRow(counts) };
}
