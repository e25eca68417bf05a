import { index, integer, pgTable, primaryKey } from "drizzle-orm/pg-core";
import { createPostIdColumn } from "./posts.ts";
import { createUserIdColumn } from "./users.ts";

export const storyViews = pgTable(
  "story_views",
  {
    postId: createPostIdColumn(),
    userId: createUserIdColumn(),
    /** How many of the story's photos the user has seen, counted from the first. */
    seenPhotoCount: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.postId, table.userId] }),
    index("story_views_user_index").on(table.userId),
  ],
);
