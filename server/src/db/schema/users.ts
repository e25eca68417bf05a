import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { createCubeColumn, createModerationColumns, createTimestampColumn } from "../columns.ts";

export const USER_ROLES = ["keeper", "moderator"] as const;
export const USER_STATUSES = ["active", "suspended", "deleted"] as const;

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey(),
    handle: text().notNull(),
    displayName: text().notNull(),
    avatarKey: uuid(),
    bio: text().notNull().default(""),
    country: text(),
    geoCell: text(),
    geoRow: smallint().generatedAlwaysAs(sql`split_part(geo_cell, ':', 1)::smallint`),
    geoColumn: smallint().generatedAlwaysAs(sql`split_part(geo_cell, ':', 2)::smallint`),
    /** Without a cell it is far above the Earth, so that such users sort last by distance. */
    geoPoint: createCubeColumn()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(geo_cell_point(geo_cell), '(0, 0, 100000)')`),
    discoverable: boolean().notNull().default(false),
    role: text({ enum: USER_ROLES }).notNull().default("keeper"),
    status: text({ enum: USER_STATUSES }).notNull().default("active"),
    ...createModerationColumns(),
    /** Handle and display name, through `normalizeSearchText`. */
    searchText: text().notNull(),
    /** Null until Profile setup is complete; until then nobody else sees the user. */
    termsAcceptedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => {
    // Partial indexes repeat the conditions of `canDiscoverUser`.
    const isDiscoverable = sql`${table.discoverable} and ${table.status} = 'active' and not ${table.hidden}`;
    return [
      index("users_restricted_index")
        .on(table.id, table.status, table.hidden)
        .where(sql`${table.hidden} or ${table.status} = 'deleted'`),
      uniqueIndex("users_handle_unique").on(sql`lower(${table.handle})`),
      index("users_search_index").using("gin", sql`text_bigrams(${table.searchText})`),
      index("users_newest_index").on(table.createdAt, table.id).where(isDiscoverable),
      index("users_country_index")
        .on(table.country, table.createdAt, table.id)
        .where(isDiscoverable),
      index("users_map_index").on(table.geoRow, table.geoColumn, table.id).where(isDiscoverable),
      index("users_distance_index").using("gist", table.geoPoint).where(isDiscoverable),
    ];
  },
);

export type UserRow = typeof users.$inferSelect;

/** A required reference to a user, whose row goes when the account is erased. */
export function createUserIdColumn() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });
}

export const follows = pgTable(
  "follows",
  {
    followerId: createUserIdColumn(),
    followeeId: createUserIdColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index("follows_followee_index").on(table.followeeId, table.createdAt, table.followerId),
    check("follows_distinct_users", sql`${table.followerId} <> ${table.followeeId}`),
  ],
);

export const blocks = pgTable(
  "blocks",
  {
    blockerId: createUserIdColumn(),
    blockedId: createUserIdColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index("blocks_blocked_index").on(table.blockedId, table.blockerId),
    check("blocks_distinct_users", sql`${table.blockerId} <> ${table.blockedId}`),
  ],
);
