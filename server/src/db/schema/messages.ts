import { sql } from "drizzle-orm";
import { check, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { createModerationColumns, createTimestampColumn } from "../columns.ts";
import { createMentionsColumn } from "./posts.ts";
import { createUserIdColumn } from "./users.ts";

export const MESSAGE_SUBJECT_TYPES = ["gecko", "pairing", "story"] as const;

export const conversations = pgTable(
  "conversations",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The members in ascending order, so that a pair of users has one row. */
    firstMemberId: createUserIdColumn(),
    secondMemberId: createUserIdColumn(),
    lastSequenceNumber: integer().notNull(),
    lastMessageAt: createTimestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex("conversations_members_unique").on(table.firstMemberId, table.secondMemberId),
    index("conversations_second_member_index").on(table.secondMemberId),
    check("conversations_member_order", sql`${table.firstMemberId} < ${table.secondMemberId}`),
  ],
);

export const messages = pgTable(
  "messages",
  {
    id: uuid().primaryKey(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: "cascade" }),
    /** Counts from 1 without gaps within a conversation, in commit order. */
    sequenceNumber: integer().notNull(),
    senderId: createUserIdColumn(),
    recipientId: createUserIdColumn(),
    text: text().notNull(),
    mentions: createMentionsColumn(),
    photoKey: uuid(),
    subjectType: text({ enum: MESSAGE_SUBJECT_TYPES }),
    /** A story's id, or a gecko's. Each read checks that the viewer can still see it. */
    subjectId: uuid(),
    ...createModerationColumns(),
    sentAt: createTimestampColumn().notNull(),
    readAt: createTimestampColumn(),
  },
  (table) => [
    uniqueIndex("messages_sequence_unique").on(table.conversationId, table.sequenceNumber),
    index("messages_sender_index").on(table.senderId, table.photoKey),
    index("messages_recipient_index").on(table.recipientId, table.readAt, table.conversationId),
    index("messages_mention_index")
      .using("gin", table.mentions.op("jsonb_path_ops"))
      .where(sql`${table.mentions} <> '[]'`),
  ],
);
