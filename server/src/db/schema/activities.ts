import { sql } from "drizzle-orm";
import { boolean, index, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { moderationActions } from "./moderation.ts";
import { createUserIdColumn, users } from "./users.ts";

export const ACTIVITY_KINDS = [
  "postLike",
  "commentLike",
  "comment",
  "reply",
  "mention",
  "follow",
  "linkRequest",
  "linkVerified",
  "linkRejected",
  "linkWithdrawn",
  "transferRequest",
  "transferAccepted",
  "transferDeclined",
  "contentHidden",
  "contentRestored",
  "accountSuspended",
  "accountRestored",
] as const;

export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

/**
 * The post, comment and gecko ids are not foreign keys, each of which would need an index on this
 * write-heavy table. Reads join them through the visibility rules, and old rows expire.
 */
export const activities = pgTable(
  "activities",
  {
    id: uuid().primaryKey().defaultRandom(),
    recipientId: createUserIdColumn(),
    kind: text({ enum: ACTIVITY_KINDS }).notNull(),
    /** Null for a moderation decision, whose moderator stays anonymous. */
    actorId: uuid().references(() => users.id, { onDelete: "cascade" }),
    postId: uuid(),
    commentId: uuid(),
    geckoId: uuid(),
    parentGeckoId: uuid(),
    moderationActionId: uuid().references(() => moderationActions.id),
    isRead: boolean().notNull().default(false),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    unique("activities_event_unique")
      .on(
        table.actorId,
        table.recipientId,
        table.kind,
        table.postId,
        table.commentId,
        table.geckoId,
        table.parentGeckoId,
        table.moderationActionId,
      )
      .nullsNotDistinct(),
    index("activities_recipient_index").on(table.recipientId, table.createdAt, table.id),
    index("activities_unread_index")
      .on(table.recipientId)
      .where(sql`not ${table.isRead}`),
    index("activities_like_index")
      .on(sql`coalesce(${table.commentId}, ${table.postId})`, table.createdAt, table.id)
      .where(sql`${table.kind} in ('postLike', 'commentLike')`),
  ],
);
