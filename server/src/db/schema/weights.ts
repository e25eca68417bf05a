import { date, index, pgTable, smallint, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { geckos } from "./geckos.ts";

function createGeckoIdColumn() {
  return uuid()
    .notNull()
    .references(() => geckos.id, { onDelete: "cascade" });
}

export const weightEntries = pgTable(
  "weight_entries",
  {
    id: uuid().primaryKey(),
    geckoId: createGeckoIdColumn(),
    date: date({ mode: "string" }).notNull(),
    /** The weight in exact tenths of a gram. */
    tenths: smallint().notNull(),
    note: text().notNull().default(""),
  },
  (table) => [uniqueIndex("weight_entries_date_unique").on(table.geckoId, table.date)],
);

/** The ids of deleted and replaced entries, so that a replayed create does not revive one. */
export const weightEntryTombstones = pgTable(
  "weight_entry_tombstones",
  { id: uuid().primaryKey(), geckoId: createGeckoIdColumn() },
  (table) => [index("weight_entry_tombstones_gecko_index").on(table.geckoId)],
);

export type WeightEntryRow = typeof weightEntries.$inferSelect;
