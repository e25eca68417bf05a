import { index, integer, pgTable, uuid } from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { users } from "./users.ts";

/** The outcome of each saved import, so that a replayed request saves nothing twice. */
export const imports = pgTable(
  "imports",
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    createdCount: integer().notNull(),
    updatedCount: integer().notNull(),
    unchangedCount: integer().notNull(),
    skippedCount: integer().notNull(),
    externalAncestorCount: integer().notNull(),
    weightCount: integer().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [index("imports_owner_index").on(table.ownerId)],
);
