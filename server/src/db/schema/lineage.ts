import { sql } from "drizzle-orm";
import { boolean, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { PARENT_ROLES } from "../../modules/lineage/pedigree.ts";
import { createTimestampColumn } from "../columns.ts";
import { geckos } from "./geckos.ts";
import { users } from "./users.ts";

/** `stated` is the state of a link to an external ancestor, which nobody can verify. */
export const PARENT_LINK_STATES = ["pending", "verified", "rejected", "stated"] as const;
export const TRANSFER_STATES = ["pending", "accepted", "declined", "cancelled"] as const;

function createGeckoIdColumn() {
  return uuid()
    .notNull()
    .references(() => geckos.id, { onDelete: "cascade" });
}

/** Links and ownership history belong to the gecko, so they outlive an erased account. */
function createErasableUserIdColumn() {
  return uuid().references(() => users.id, { onDelete: "set null" });
}

export const parentLinks = pgTable(
  "parent_links",
  {
    id: uuid().primaryKey(),
    childId: createGeckoIdColumn(),
    parentId: createGeckoIdColumn(),
    role: text({ enum: PARENT_ROLES }).notNull(),
    state: text({ enum: PARENT_LINK_STATES }).notNull(),
    /** True when the link is verified because one keeper owned both geckos. */
    isRecordedByOwner: boolean().notNull(),
    requestedBy: createErasableUserIdColumn(),
    decidedBy: createErasableUserIdColumn(),
    decidedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex("parent_links_role_unique")
      .on(table.childId, table.role)
      .where(sql`${table.state} <> 'rejected'`),
    index("parent_links_child_index").on(table.childId),
    index("parent_links_parent_index").on(table.parentId, table.createdAt, table.id),
    index("parent_links_pending_index")
      .on(table.parentId)
      .where(sql`${table.state} = 'pending'`),
    index("parent_links_requester_index").on(table.requestedBy),
    index("parent_links_decider_index").on(table.decidedBy),
  ],
);

export type ParentLinkRow = typeof parentLinks.$inferSelect;

export const transfers = pgTable(
  "transfers",
  {
    id: uuid().primaryKey(),
    geckoId: createGeckoIdColumn(),
    senderId: createErasableUserIdColumn(),
    recipientId: createErasableUserIdColumn(),
    state: text({ enum: TRANSFER_STATES }).notNull(),
    decidedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex("transfers_pending_unique")
      .on(table.geckoId)
      .where(sql`${table.state} = 'pending'`),
    index("transfers_gecko_index").on(table.geckoId),
    index("transfers_sender_index").on(table.senderId),
    index("transfers_recipient_index").on(table.recipientId),
  ],
);

export type TransferRow = typeof transfers.$inferSelect;
