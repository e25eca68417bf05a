import { sql, type SQLWrapper } from "drizzle-orm";
import {
  boolean,
  date,
  index,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from "drizzle-orm/pg-core";
import { createModerationColumns, createTimestampColumn } from "../columns.ts";
import { users } from "./users.ts";

export const GECKO_SEXES = ["male", "female", "unsexed"] as const;
export const GECKO_STATUSES = ["active", "forBreeding", "sold", "deceased"] as const;
export const GECKO_VISIBILITIES = ["public", "private"] as const;

/** Repeats `isPublicGecko`, for partial indexes. */
function isPublic(table: Record<"deletedAt" | "isExternal" | "visibility" | "hidden", SQLWrapper>) {
  return sql`${table.deletedAt} is null and not ${table.isExternal}
          and ${table.visibility} = 'public' and not ${table.hidden}`;
}

export const geckos = pgTable(
  "geckos",
  {
    id: uuid().primaryKey(),
    /** Null once the owner's account is erased and the gecko stays as an anonymised ancestor. */
    ownerId: uuid().references(() => users.id),
    idCode: text().notNull(),
    name: text().notNull(),
    sex: text({ enum: GECKO_SEXES }).notNull(),
    hatchDate: date({ mode: "string" }),
    hatchApprox: boolean().notNull().default(false),
    morph: text().notNull().default(""),
    traits: text().array().notNull().default([]),
    photoKeys: uuid().array().notNull().default([]),
    sireId: uuid().references((): AnyPgColumn => geckos.id),
    damId: uuid().references((): AnyPgColumn => geckos.id),
    hasVerifiedBloodline: boolean().notNull().default(false),
    status: text({ enum: GECKO_STATUSES }).notNull().default("active"),
    visibility: text({ enum: GECKO_VISIBILITIES }).notNull().default("private"),
    notes: text().notNull().default(""),
    /** When the gecko last became both public and for breeding. Null while it is not both. */
    listedAt: createTimestampColumn(),
    /** Copies of the two latest weight entries. Only `refreshLatestWeights` writes them. */
    latestWeightDate: date({ mode: "string" }),
    latestWeightTenths: smallint(),
    previousWeightTenths: smallint(),
    /** An ancestor that is not on Crestkin, stated by `ownerId`. */
    isExternal: boolean().notNull().default(false),
    breederName: text(),
    searchText: text().notNull().default(""),
    ...createModerationColumns(),
    /** A deleted gecko keeps an emptied row: the "removed ancestor" of its descendants. */
    deletedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
    updatedAt: createTimestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex("geckos_id_code_unique")
      .on(table.ownerId, sql`lower(${table.idCode})`)
      .where(sql`${table.deletedAt} is null and not ${table.isExternal}`),
    index("geckos_owner_index").on(table.ownerId, table.createdAt, table.id),
    index("geckos_breeding_owner_index")
      .on(table.ownerId)
      .where(sql`${table.status} = 'forBreeding'`),
    index("geckos_public_morph_index").on(table.ownerId, table.morph).where(isPublic(table)),
    index("geckos_public_id_code_index")
      .on(sql`(lower(${table.idCode}) collate "C")`)
      .where(isPublic(table)),
    index("geckos_sire_index").on(table.sireId),
    index("geckos_dam_index").on(table.damId),
    // Not partial: the planner keeps statistics only for the expressions of full indexes.
    index("geckos_search_index").using("gin", sql`text_bigrams(${table.searchText})`),
    index("geckos_traits_index").using("gin", sql`array_append(${table.traits}, ${table.morph})`),
    index("geckos_breeding_traits_index")
      .using("gin", sql`array_append(${table.traits}, ${table.morph})`)
      .where(sql`${table.status} = 'forBreeding'`),
    index("geckos_newest_index")
      .on(table.createdAt, table.id)
      .where(sql`${table.visibility} = 'public'`),
    index("geckos_listed_index")
      .on(table.listedAt)
      .where(sql`${table.listedAt} is not null`),
  ],
);

export type GeckoRow = typeof geckos.$inferSelect;
