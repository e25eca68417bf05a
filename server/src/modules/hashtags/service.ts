import { and, count, desc, eq, or, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { postHashtags, posts } from "../../db/schema/posts.ts";
import { users } from "../../db/schema/users.ts";
import { isOlderThan, type Page, type TimePageQuery } from "../../http/pagination.ts";
import { extractHashtags } from "../../text/entities.ts";
import { toPostPage } from "../posts/lists.ts";
import { selectPosts } from "../posts/queries.ts";
import type { Post } from "../posts/schemas.ts";
import { isFollowing } from "../users/summary.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { canDiscoverUser, canSeePost } from "../visibility/visibility.ts";

/** Suggestions come from this many of the newest uses, which bounds their cost. */
const RECENT_USE_COUNT = 3000;
const SUGGESTION_COUNT = 10;

/** A hashtag is a worldwide search, so it reaches strangers only when they are discoverable. */
function canReachPost(viewer: Viewer) {
  const { viewerId } = viewer;
  return and(
    canSeePost(viewer),
    or(canDiscoverUser(viewer), eq(users.id, viewerId), isFollowing(viewerId, users.id)),
  );
}

export async function insertHashtags(
  transaction: Transaction,
  { id: postId, text, createdAt }: { id: string; text: string; createdAt: Date },
): Promise<void> {
  const rows = extractHashtags(text).map((tag) => ({ postId, tag, createdAt }));
  if (rows.length > 0) await transaction.insert(postHashtags).values(rows);
}

export async function deleteHashtags(transaction: Transaction, postId: string): Promise<void> {
  await transaction.delete(postHashtags).where(eq(postHashtags.postId, postId));
}

export async function listHashtagPosts(
  context: Context,
  viewer: Viewer,
  tag: string,
  { limit, cursor }: TimePageQuery,
): Promise<Page<Post>> {
  const position = { createdAt: postHashtags.createdAt, id: postHashtags.postId };
  const rows = await selectPosts(context.database, viewer)
    .innerJoin(postHashtags, eq(postHashtags.postId, posts.id))
    .where(and(eq(postHashtags.tag, tag), isOlderThan(position, cursor), canReachPost(viewer)))
    .orderBy(desc(position.createdAt), desc(position.id))
    .limit(limit + 1)
    .prepare("hashtag_posts")
    .execute();
  return toPostPage(context, rows, limit);
}

/** The hashtags in recent use that start with `prefix`, most used first. */
export async function suggestHashtags({ database }: Context, viewer: Viewer, prefix: string) {
  const recentUses = database
    .select({ tag: postHashtags.tag, postId: postHashtags.postId })
    .from(postHashtags)
    .orderBy(desc(postHashtags.createdAt))
    .limit(RECENT_USE_COUNT)
    .as("recent_uses");
  const items = await database
    .select({ tag: recentUses.tag })
    .from(recentUses)
    .innerJoin(posts, eq(posts.id, recentUses.postId))
    .innerJoin(users, eq(users.id, posts.authorId))
    .where(and(sql`starts_with(${recentUses.tag}, ${prefix})`, canReachPost(viewer)))
    .groupBy(recentUses.tag)
    .orderBy(desc(count()), recentUses.tag)
    .limit(SUGGESTION_COUNT);
  return { items, nextCursor: null };
}
