import { and, eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { posts } from "../../db/schema/posts.ts";
import { runTransaction } from "../../db/transaction.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import { normalizeSearchText } from "../../text/search-text.ts";
import { deleteHashtags, insertHashtags } from "../hashtags/service.ts";
import { recordMentions, resolveEditedMentions } from "../mentions/service.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { emitPostEvent } from "./audience.ts";
import { emptyPosts } from "./empty-posts.ts";
import { getPost } from "./queries.ts";
import type { Post, UpdatePost } from "./schemas.ts";

type StoredPost = typeof posts.$inferSelect;

async function lockOwnPost(transaction: Transaction, viewer: Viewer, postId: string) {
  const [post] = await transaction
    .select()
    .from(posts)
    .where(and(eq(posts.id, postId), eq(posts.authorId, viewer.viewerId)))
    .for("no key update");
  if (!post) throw createNotFoundError("Post", postId);
  return post;
}

async function replaceText(
  context: Context,
  transaction: Transaction,
  viewer: Viewer,
  post: StoredPost,
  text: string,
) {
  const mentions = await resolveEditedMentions(transaction, viewer, post, text);
  await transaction
    .update(posts)
    .set({ text, mentions, searchText: normalizeSearchText(text), editedAt: viewer.now })
    .where(eq(posts.id, post.id));
  await deleteHashtags(transaction, post.id);
  await insertHashtags(transaction, { ...post, text });

  const notifiedUserIds = post.mentions.map(({ userId }) => userId);
  const source = { actorId: post.authorId, postId: post.id };
  await recordMentions(context, transaction, source, mentions, notifiedUserIds);
}

/** Only a changed text marks the post as edited. Stories cannot be edited. */
export async function updatePost(
  context: Context,
  viewer: Viewer,
  postId: string,
  { text, photoDescriptions }: UpdatePost,
): Promise<Post> {
  const post = await runTransaction(context.database, async (transaction) => {
    const post = await lockOwnPost(transaction, viewer, postId);
    if (post.deletedAt || post.kind === "story") throw createNotFoundError("Post", postId);
    if (text !== undefined && text !== post.text)
      await replaceText(context, transaction, viewer, post, text);
    if (photoDescriptions) {
      await transaction.update(posts).set({ photoDescriptions }).where(eq(posts.id, postId));
    }
    return post;
  });
  emitPostEvent(context, "post:changed", post);
  return getPost(context, viewer, postId);
}

/** Deleting a post or story again changes nothing. */
export async function deletePost(context: Context, viewer: Viewer, postId: string): Promise<void> {
  const post = await runTransaction(context.database, async (transaction) => {
    const post = await lockOwnPost(transaction, viewer, postId);
    if (!post.deletedAt) await emptyPosts(transaction, [post], viewer.now);
    return post;
  });
  if (!post.deletedAt) emitPostEvent(context, "post:deleted", post);
}
