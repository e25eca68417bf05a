import { sql } from "drizzle-orm";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { createModerationColumns, createTimestampColumn } from "../columns.ts";
import { createUserIdColumn } from "./users.ts";

export const POST_KINDS = ["post", "story"] as const;

export const posts = pgTable(
  "posts",
  {
    id: uuid().primaryKey(),
    authorId: createUserIdColumn(),
    kind: text({ enum: POST_KINDS }).notNull(),
    text: text().notNull(),
    photoKeys: uuid().array().notNull(),
    geckoIds: uuid().array().notNull().default([]),
    /** The author's cell while the author is discoverable, otherwise null. */
    geoCell: text(),
    ...createModerationColumns(),
    expiresAt: createTimestampColumn(),
    /** A deleted post keeps an emptied row, so that a replayed create cannot revive it. */
    deletedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index("posts_author_index").on(table.authorId, table.kind, table.createdAt, table.id),
    index("posts_geo_cell_index")
      .on(table.geoCell, table.createdAt, table.id)
      .where(sql`${table.kind} = 'post' and ${table.geoCell} is not null`),
    index("posts_story_expiry_index")
      .on(table.expiresAt)
      .where(sql`${table.kind} = 'story'`),
  ],
);
