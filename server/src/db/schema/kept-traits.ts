import { boolean, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { GECKO_SEXES, GECKO_STATUSES } from "./geckos.ts";
import { createUserIdColumn } from "./users.ts";

/** Every gecko in `keptTraits` also has a row with this trait, for searches that name none. */
export const ANY_TRAIT = "";

/**
 * One row for the morph and each trait of every public gecko that is neither sold nor deceased.
 * Only the `geckos_sync_kept_traits` trigger writes it. A keeper search reads its B-tree index
 * alone, where the GIN index on `geckos` would fetch every matching row.
 */
export const keptTraits = pgTable(
  "kept_traits",
  {
    ownerId: createUserIdColumn(),
    geckoId: uuid().notNull(),
    trait: text().notNull(),
    sex: text({ enum: GECKO_SEXES }).notNull(),
    status: text({ enum: GECKO_STATUSES }).notNull(),
    hasVerifiedBloodline: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.geckoId, table.trait] }),
    index("kept_traits_search_index").on(
      table.trait,
      table.ownerId,
      table.geckoId,
      table.sex,
      table.status,
      table.hasVerifiedBloodline,
    ),
  ],
);
