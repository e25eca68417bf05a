import { and, eq, gt, inArray, lt, ne } from "drizzle-orm";
import { activities } from "../../src/db/schema/activities.ts";
import { comments } from "../../src/db/schema/comments.ts";
import { postLikes, posts } from "../../src/db/schema/posts.ts";
import { follows } from "../../src/db/schema/users.ts";
import type { SampleContext } from "./sample-context.ts";

const RECIPIENT_HANDLES = ["fernhouse", "tom_k", "mod_ines"];

/** Derives the test logins' Activity from the likes, comments and follows that were seeded in bulk. */
export async function seedActivity(sample: SampleContext): Promise<void> {
  const { database } = sample.context;
  const recipientIds = RECIPIENT_HANDLES.map((handle) => sample.getKeeper(handle).id);
  const isRecipientPost = inArray(posts.authorId, recipientIds);
  const postFields = { recipientId: posts.authorId, postId: posts.id };

  const likeRows = await database
    .select({ ...postFields, actorId: postLikes.userId, createdAt: postLikes.createdAt })
    .from(postLikes)
    .innerJoin(posts, eq(posts.id, postLikes.postId))
    .where(and(isRecipientPost, ne(postLikes.userId, posts.authorId)));
  const commentRows = await database
    .select({
      ...postFields,
      actorId: comments.authorId,
      commentId: comments.id,
      createdAt: comments.createdAt,
    })
    .from(comments)
    .innerJoin(posts, eq(posts.id, comments.postId))
    .where(and(isRecipientPost, ne(comments.authorId, posts.authorId)));
  const followRows = await database
    .select({
      recipientId: follows.followeeId,
      actorId: follows.followerId,
      createdAt: follows.createdAt,
    })
    .from(follows)
    .where(
      and(
        inArray(follows.followeeId, recipientIds),
        gt(follows.createdAt, sample.getPastDate({ days: 60 })),
      ),
    );

  await database
    .insert(activities)
    .values([
      ...likeRows.map((row) => ({ ...row, kind: "postLike" as const })),
      ...commentRows.map((row) => ({ ...row, kind: "comment" as const })),
      ...followRows.map((row) => ({ ...row, kind: "follow" as const })),
    ])
    .onConflictDoNothing();
  await database
    .update(activities)
    .set({ isRead: true })
    .where(lt(activities.createdAt, sample.getPastDate({ hours: 1 })));
}
