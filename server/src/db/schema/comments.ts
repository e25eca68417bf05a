import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { createModerationColumns, createTimestampColumn } from "../columns.ts";
import { posts } from "./posts.ts";
import { createUserIdColumn } from "./users.ts";

export const comments = pgTable(
  "comments",
  {
    id: uuid().primaryKey(),
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: "cascade" }),
    authorId: createUserIdColumn(),
    text: text().notNull(),
    ...createModerationColumns(),
    /** A deleted comment keeps an emptied row, so that a replayed create cannot revive it. */
    deletedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index("comments_post_index").on(table.postId, table.createdAt, table.id),
    index("comments_author_index").on(table.authorId),
  ],
);
