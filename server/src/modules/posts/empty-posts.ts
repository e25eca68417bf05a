import { and, isNull } from "drizzle-orm";
import type { Transaction } from "../../db/database.ts";
import { comments } from "../../db/schema/comments.ts";
import { postHashtags, postLikes, posts, savedPosts } from "../../db/schema/posts.ts";
import { storyViews } from "../../db/schema/stories.ts";
import { equalsAny } from "../../db/sql.ts";
import { releaseMedia } from "../media/jobs.ts";

/**
 * Erases the content of locked posts or stories, and of their comments. The rows stay, so that a
 * replayed create cannot revive them.
 */
export async function emptyPosts(
  transaction: Transaction,
  lockedPosts: { id: string; photoKeys: string[] }[],
  now: Date,
): Promise<void> {
  const postIds = lockedPosts.map(({ id }) => id);
  const emptiedText = { text: "", mentions: [], deletedAt: now };
  await transaction
    .update(posts)
    .set({
      ...emptiedText,
      searchText: "",
      photoKeys: [],
      photoDescriptions: [],
      geckoIds: [],
      expiresAt: null,
    })
    .where(equalsAny(posts.id, postIds));
  await transaction
    .update(comments)
    .set(emptiedText)
    .where(and(equalsAny(comments.postId, postIds), isNull(comments.deletedAt)));
  for (const table of [postLikes, savedPosts, postHashtags, storyViews]) {
    await transaction.delete(table).where(equalsAny(table.postId, postIds));
  }
  await releaseMedia(
    transaction,
    lockedPosts.flatMap(({ photoKeys }) => photoKeys),
  );
}
