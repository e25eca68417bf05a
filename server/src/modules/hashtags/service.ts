import { and, desc, eq, or } from "drizzle-orm";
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

/** A hashtag is a worldwide search, so it reaches strangers only when they are discoverable. */
export async function listHashtagPosts(
  context: Context,
  viewer: Viewer,
  tag: string,
  { limit, cursor }: TimePageQuery,
): Promise<Page<Post>> {
  const position = { createdAt: postHashtags.createdAt, id: postHashtags.postId };
  const isReachableAuthor = or(
    canDiscoverUser(viewer),
    eq(users.id, viewer.viewerId),
    isFollowing(viewer.viewerId, users.id),
  );
  const rows = await selectPosts(context.database, viewer)
    .innerJoin(postHashtags, eq(postHashtags.postId, posts.id))
    .where(
      and(
        eq(postHashtags.tag, tag),
        isOlderThan(position, cursor),
        canSeePost(viewer),
        isReachableAuthor,
      ),
    )
    .orderBy(desc(position.createdAt), desc(position.id))
    .limit(limit + 1);
  return toPostPage(context, rows, limit);
}
