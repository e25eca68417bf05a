import { and, between, eq, ne } from "drizzle-orm";
import type { Transaction } from "../../db/database.ts";
import { comments } from "../../db/schema/comments.ts";
import { geckos } from "../../db/schema/geckos.ts";
import { messages } from "../../db/schema/messages.ts";
import type { ReportSnapshot, TargetType } from "../../db/schema/moderation.ts";
import { posts } from "../../db/schema/posts.ts";
import { users } from "../../db/schema/users.ts";
import type { Viewer } from "../visibility/viewer.ts";
import {
  canSeeComment,
  canSeeGecko,
  canSeeParentComment,
  canSeePost,
  canSeeUser,
} from "../visibility/visibility.ts";
import type { Target } from "./schemas.ts";

const CONTEXT_MESSAGE_COUNT = 4;

interface TargetSnapshot {
  authorId: string;
  snapshot: ReportSnapshot;
  photoKeys: string[];
}

type SnapshotReader = (
  transaction: Transaction,
  viewer: Viewer,
  id: string,
) => Promise<TargetSnapshot | undefined>;

const readPost: SnapshotReader = async (transaction, viewer, id) => {
  const [row] = await transaction
    .select({ post: posts })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .where(and(eq(posts.id, id), canSeePost(viewer)));
  if (!row) return undefined;
  const { authorId, kind, photoKeys, photoDescriptions } = row.post;
  const text = [row.post.text, ...photoDescriptions].filter(Boolean).join("\n\n");
  return { authorId, snapshot: { isStory: kind === "story", text }, photoKeys };
};

const readComment: SnapshotReader = async (transaction, viewer, id) => {
  const [row] = await transaction
    .select({
      authorId: comments.authorId,
      text: comments.text,
      post: { id: posts.id, authorId: posts.authorId, text: posts.text },
    })
    .from(comments)
    .innerJoin(posts, eq(posts.id, comments.postId))
    .innerJoin(users, eq(users.id, posts.authorId))
    .where(
      and(
        eq(comments.id, id),
        canSeeComment(viewer),
        canSeeParentComment(viewer),
        canSeePost(viewer),
      ),
    );
  if (!row) return undefined;

  const { authorId, text, post } = row;
  const context = post.text ? [{ isByAuthor: post.authorId === authorId, text: post.text }] : [];
  return { authorId, snapshot: { text, postId: post.id, context }, photoKeys: [] };
};

const readUser: SnapshotReader = async (transaction, viewer, id) => {
  const [user] = await transaction
    .select()
    .from(users)
    .where(and(eq(users.id, id), canSeeUser(viewer)));
  return (
    user && {
      authorId: user.id,
      snapshot: { title: `${user.displayName} · @${user.handle}`, text: user.bio },
      photoKeys: user.avatarKey ? [user.avatarKey] : [],
    }
  );
};

/** The owner's notes are left out: the reporter never saw them. */
const readGecko: SnapshotReader = async (transaction, viewer, id) => {
  const [row] = await transaction
    .select({
      authorId: users.id,
      name: geckos.name,
      idCode: geckos.idCode,
      morph: geckos.morph,
      traits: geckos.traits,
      photoKeys: geckos.photoKeys,
    })
    .from(geckos)
    .innerJoin(users, eq(users.id, geckos.ownerId))
    .where(and(eq(geckos.id, id), canSeeGecko(viewer)));
  if (!row) return undefined;

  const traits = [row.morph, ...row.traits].filter(Boolean);
  return { ...row, snapshot: { title: `${row.name} · ${row.idCode}`, traits } };
};

/**
 * Only the recipient can report a message, which shares the few before it with the moderators.
 * Blocks do not apply: a sender could otherwise prevent a report by blocking the recipient.
 */
const readMessage: SnapshotReader = async (transaction, viewer, id) => {
  const [row] = await transaction
    .select({ message: messages })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .where(
      and(
        eq(messages.id, id),
        eq(messages.recipientId, viewer.viewerId),
        ne(users.status, "deleted"),
      ),
    );
  if (!row) return undefined;

  const { conversationId, sequenceNumber, senderId, text, photoKey } = row.message;
  const earlierMessages = await transaction
    .select({ senderId: messages.senderId, text: messages.text })
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, conversationId),
        between(
          messages.sequenceNumber,
          sequenceNumber - CONTEXT_MESSAGE_COUNT,
          sequenceNumber - 1,
        ),
        ne(messages.text, ""),
      ),
    )
    .orderBy(messages.sequenceNumber);
  const context = earlierMessages.map((message) => ({
    isByAuthor: message.senderId === senderId,
    text: message.text,
  }));
  return { authorId: senderId, snapshot: { text, context }, photoKeys: photoKey ? [photoKey] : [] };
};

const SNAPSHOT_READERS: Record<TargetType, SnapshotReader> = {
  post: readPost,
  comment: readComment,
  user: readUser,
  gecko: readGecko,
  message: readMessage,
};

/** Undefined when the target does not exist or the viewer cannot see it. */
export function readSnapshot(transaction: Transaction, viewer: Viewer, target: Target) {
  return SNAPSHOT_READERS[target.targetType](transaction, viewer, target.targetId);
}
