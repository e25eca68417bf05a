import { sql } from "drizzle-orm";
import {
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
  type AnyPgColumn,
} from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { createUserIdColumn, users } from "./users.ts";

export const TARGET_TYPES = ["post", "comment", "user", "gecko", "message"] as const;
export const REPORT_REASONS = ["spam", "abuse", "animalWelfare", "fraud", "other"] as const;
export const REPORT_STATES = ["open", "actioned", "dismissed"] as const;
export const MODERATION_ACTION_TYPES = ["hide", "dismiss", "suspend"] as const;

export type TargetType = (typeof TARGET_TYPES)[number];
export type ReportReason = (typeof REPORT_REASONS)[number];

/** The target as the reporter saw it. */
export interface ReportSnapshot {
  isStory?: boolean;
  /** A gecko's name or a user's display name. */
  title?: string;
  text?: string;
  /** A gecko's morph and traits, as catalog ids or custom text. */
  traits?: string[];
  /** The post that a comment is on. */
  postId?: string;
  /** What preceded the target, oldest first: a comment's post, or a conversation's last messages. */
  context?: { isByAuthor: boolean; text: string }[];
}

/** The moderation log outlives the accounts that it names. */
function createLoggedUserIdColumn() {
  return uuid().references(() => users.id, { onDelete: "set null" });
}

export const reports = pgTable(
  "reports",
  {
    id: uuid().primaryKey(),
    reporterId: createLoggedUserIdColumn(),
    targetType: text({ enum: TARGET_TYPES }).notNull(),
    targetId: uuid().notNull(),
    authorId: createUserIdColumn(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    detail: text(),
    state: text({ enum: REPORT_STATES }).notNull().default("open"),
    /** Null once the evidence of a resolved report has been erased. */
    snapshot: jsonb().$type<ReportSnapshot>(),
    photoKeys: uuid().array().notNull(),
    /** The action that resolved the report; null while it is open. */
    actionId: uuid().references((): AnyPgColumn => moderationActions.id),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    unique("reports_reporter_unique").on(table.targetId, table.targetType, table.reporterId),
    index("reports_open_index")
      .on(table.createdAt, table.id)
      .where(sql`${table.state} = 'open'`),
    index("reports_reporter_index").on(table.reporterId),
    index("reports_author_index").on(table.authorId),
    index("reports_action_index").on(table.actionId),
    index("reports_photo_index").using("gin", table.photoKeys),
  ],
);

export const moderationActions = pgTable(
  "moderation_actions",
  {
    id: uuid().primaryKey(),
    /** Orders the actions on one target, whatever the clocks of the server processes say. */
    sequence: integer().generatedAlwaysAsIdentity(),
    type: text({ enum: MODERATION_ACTION_TYPES }).notNull(),
    moderatorId: createLoggedUserIdColumn(),
    targetType: text({ enum: TARGET_TYPES }).notNull(),
    targetId: uuid().notNull(),
    authorId: createLoggedUserIdColumn(),
    /** The oldest report that the action resolved, whose snapshot the log shows. */
    reportId: uuid().references((): AnyPgColumn => reports.id, { onDelete: "set null" }),
    /** Null for a dismissal. */
    reason: text({ enum: REPORT_REASONS }),
    note: text(),
    createdAt: createTimestampColumn().notNull(),
    undoneById: createLoggedUserIdColumn(),
    undoneAt: createTimestampColumn(),
  },
  (table) => [
    index("moderation_actions_created_index").on(table.createdAt, table.id),
    index("moderation_actions_target_index").on(table.targetId, table.sequence),
    index("moderation_actions_author_index").on(table.authorId),
    index("moderation_actions_report_index").on(table.reportId),
  ],
);

export type ModerationActionRow = typeof moderationActions.$inferSelect;
