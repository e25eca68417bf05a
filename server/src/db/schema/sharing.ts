import { pgTable, text, uuid } from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { geckos } from "./geckos.ts";

export const shareLinks = pgTable("share_links", {
  geckoId: uuid()
    .primaryKey()
    .references(() => geckos.id, { onDelete: "cascade" }),
  /** Not hashed: the owner must be able to print the same link again. */
  token: text().notNull().unique(),
  createdAt: createTimestampColumn().notNull(),
});
