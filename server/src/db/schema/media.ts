import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { users } from "./users.ts";

export const media = pgTable(
  "media",
  {
    key: uuid().primaryKey(),
    /** No cascade: the files must be deleted before their row. */
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    width: integer().notNull(),
    height: integer().notNull(),
    thumbhash: text().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index("media_owner_index").on(table.ownerId),
    index("media_created_index").on(table.createdAt),
  ],
);
