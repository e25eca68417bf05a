import { sql } from "drizzle-orm";
import { index, pgTable, primaryKey, text, uuid, type AnyPgColumn } from "drizzle-orm/pg-core";
import { createModerationColumns, createTimestampColumn } from "../columns.ts";
import { createMentionsColumn, createPostIdColumn } from "./posts.ts";
import { createUserIdColumn } from "./users.ts";

export const comments = pgTable(
  "comments",
  {
    id: uuid().primaryKey(),
    postId: createPostIdColumn(),
    /** The top-level comment of a reply's thread. */
    parentId: uuid().references((): AnyPgColumn => comments.id, { onDelete: "cascade" }),
    authorId: createUserIdColumn(),
    text: text().notNull(),
    mentions: createMentionsColumn(),
    ...createModerationColumns(),
    editedAt: createTimestampColumn(),
    /** A deleted comment keeps an emptied row, so that a replayed create cannot revive it. */
    deletedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index("comments_post_index").on(table.postId, table.createdAt, table.id),
    index("comments_parent_index")
      .on(table.parentId, table.createdAt, table.id)
      .where(sql`${table.parentId} is not null`),
    index("comments_author_index").on(table.authorId),
    index("comments_mention_index")
      .using("gin", table.mentions.op("jsonb_path_ops"))
      .where(sql`${table.mentions} <> '[]'`),
  ],
);

export const commentLikes = pgTable(
  "comment_likes",
  {
    commentId: uuid()
      .notNull()
      .references(() => comments.id, { onDelete: "cascade" }),
    userId: createUserIdColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.commentId, table.userId] }),
    index("comment_likes_user_index").on(table.userId),
  ],
);
