import { sql } from "drizzle-orm";
import { index, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { createModerationColumns, createTimestampColumn } from "../columns.ts";
import { createUserIdColumn } from "./users.ts";

export const POST_KINDS = ["post", "story"] as const;

/** Each handle is bound to its user when the text is written, so a rename breaks no mention. */
export function createMentionsColumn() {
  return jsonb().$type<{ handle: string; userId: string }[]>().notNull().default([]);
}

export const posts = pgTable(
  "posts",
  {
    id: uuid().primaryKey(),
    authorId: createUserIdColumn(),
    kind: text({ enum: POST_KINDS }).notNull(),
    text: text().notNull(),
    /** `text`, through `normalizeSearchText`. */
    searchText: text().notNull().default(""),
    mentions: createMentionsColumn(),
    photoKeys: uuid().array().notNull(),
    /** In the order of `photoKeys`. A missing element means no description. */
    photoDescriptions: text().array().notNull().default([]),
    geckoIds: uuid().array().notNull().default([]),
    /** The author's cell while the author is discoverable, otherwise null. */
    geoCell: text(),
    ...createModerationColumns(),
    expiresAt: createTimestampColumn(),
    editedAt: createTimestampColumn(),
    /** A deleted post keeps an emptied row, so that a replayed create cannot revive it. */
    deletedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index("posts_author_index").on(table.authorId, table.kind, table.createdAt, table.id),
    index("posts_geo_cell_index")
      .on(table.geoCell, table.createdAt, table.id)
      .where(sql`${table.kind} = 'post' and ${table.geoCell} is not null`),
    index("posts_newest_index")
      .on(table.createdAt, table.id)
      .where(sql`${table.kind} = 'post'`),
    index("posts_search_index").using("gin", sql`text_bigrams(${table.searchText})`),
    index("posts_gecko_index")
      .using("gin", table.geckoIds)
      .where(sql`${table.geckoIds} <> '{}'`),
    index("posts_mention_index")
      .using("gin", table.mentions.op("jsonb_path_ops"))
      .where(sql`${table.mentions} <> '[]'`),
    index("posts_story_expiry_index")
      .on(table.expiresAt)
      .where(sql`${table.kind} = 'story'`),
  ],
);

export function createPostIdColumn() {
  return uuid()
    .notNull()
    .references(() => posts.id, { onDelete: "cascade" });
}

export const postLikes = pgTable(
  "post_likes",
  {
    postId: createPostIdColumn(),
    userId: createUserIdColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.postId] }),
    index("post_likes_post_index").on(table.postId, table.createdAt, table.userId),
  ],
);

export const savedPosts = pgTable(
  "saved_posts",
  {
    postId: createPostIdColumn(),
    userId: createUserIdColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.postId, table.userId] }),
    index("saved_posts_user_index").on(table.userId, table.createdAt, table.postId),
  ],
);

export const postHashtags = pgTable(
  "post_hashtags",
  {
    postId: createPostIdColumn(),
    /** NFKC, lower-cased, without the "#". */
    tag: text().notNull(),
    /** The post's creation time, which orders a hashtag's page. */
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.postId, table.tag] }),
    index("post_hashtags_tag_index").on(table.tag, table.createdAt, table.postId),
    index("post_hashtags_created_index").on(table.createdAt),
  ],
);
