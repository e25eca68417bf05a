import { and, eq, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { getFirstRow, type Transaction } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { conversations, messages } from "../../db/schema/messages.ts";
import { users, type UserRow } from "../../db/schema/users.ts";
import { runTransaction } from "../../db/transaction.ts";
import { ApiError, createIdConflictError, createNotFoundError } from "../../http/api-error.ts";
import { getUserRoom } from "../../realtime/rooms.ts";
import { assertOwnsMedia } from "../media/queries.ts";
import { resolveMentions } from "../mentions/service.ts";
import { lockUserPair } from "../users/pair-lock.ts";
import { selectUserSummary, toUserSummary } from "../users/summary.ts";
import { createViewer, VIEWER_PLACEHOLDERS, type Viewer } from "../visibility/viewer.ts";
import { canSeeUser } from "../visibility/visibility.ts";
import { selectMessageFields, toMessage } from "./fields.ts";
import type { SendMessage, SentMessage } from "./schemas.ts";

const getMessageCopyQuery = definePreparedQuery((database) =>
  database
    .select({
      message: selectMessageFields(VIEWER_PLACEHOLDERS),
      peer: selectUserSummary(),
      canSeePeer: sql<boolean>`${canSeeUser(VIEWER_PLACEHOLDERS)}`,
    })
    .from(messages)
    .innerJoin(users, eq(users.id, sql.placeholder("peerId")))
    .where(eq(messages.id, sql.placeholder("messageId")))
    .prepare("get_message_copy"),
);

/** Each member gets their own copy, because they may not both see the subject, or each other. */
async function getMessageCopy(
  context: Context,
  viewer: Viewer,
  messageId: string,
  peerId: string,
): Promise<SentMessage> {
  const [row] = await getMessageCopyQuery(context.database).execute({
    ...viewer,
    messageId,
    peerId,
  });
  if (!row) throw createNotFoundError("Message", messageId);
  return {
    message: toMessage(context, row.message),
    peer: row.canSeePeer ? toUserSummary(context, row.peer) : null,
  };
}

function emitMessage(context: Context, userId: string, { message, peer }: SentMessage): void {
  if (!peer) return;
  const audience = { rooms: [getUserRoom(userId)], actorId: peer.id };
  context.realtime.emit("message:new", { message, peer }, audience);
}

async function getRecipient(transaction: Transaction, sender: Viewer, recipientId: string) {
  const [recipient] = await transaction
    .select()
    .from(users)
    .where(and(eq(users.id, recipientId), canSeeUser(sender)));
  if (recipient) return recipient;
  throw new ApiError("recipient_not_found", `recipientId ${recipientId} was not found`);
}

async function isReplay(transaction: Transaction, senderId: string, input: SendMessage) {
  const [existing] = await transaction.select().from(messages).where(eq(messages.id, input.id));
  if (!existing) return false;
  if (existing.senderId === senderId && existing.recipientId === input.recipientId) return true;
  throw createIdConflictError("Message", input.id);
}

/** The conversation's row stays locked until the commit, so numbers follow commit order. */
async function allocateSequenceNumber(
  transaction: Transaction,
  [userId, otherUserId]: [string, string],
  sentAt: Date,
) {
  const [firstMemberId, secondMemberId] =
    userId < otherUserId ? [userId, otherUserId] : [otherUserId, userId];
  const rows = await transaction
    .insert(conversations)
    .values({ firstMemberId, secondMemberId, lastSequenceNumber: 1, lastMessageAt: sentAt })
    .onConflictDoUpdate({
      target: [conversations.firstMemberId, conversations.secondMemberId],
      set: {
        lastSequenceNumber: sql`${conversations.lastSequenceNumber} + 1`,
        lastMessageAt: sentAt,
      },
    })
    .returning({
      conversationId: conversations.id,
      sequenceNumber: conversations.lastSequenceNumber,
    });
  return getFirstRow(rows);
}

/** Returns the recipient, or undefined for a replay. */
function storeMessage(context: Context, sender: Viewer, input: SendMessage) {
  const { id, recipientId, text = "", photoKey, subject } = input;
  const senderId = sender.viewerId;

  return runTransaction(context.database, async (transaction): Promise<UserRow | undefined> => {
    await lockUserPair(transaction, senderId, recipientId);
    // Before the visibility check: a message that was stored before a block has been delivered.
    if (await isReplay(transaction, senderId, input)) return undefined;
    const recipient = await getRecipient(transaction, sender, recipientId);
    await assertOwnsMedia(transaction, senderId, photoKey ? [photoKey] : [], "photoKey");
    const mentions = await resolveMentions(transaction, sender, text);

    const position = await allocateSequenceNumber(transaction, [senderId, recipientId], sender.now);
    const { rowCount } = await transaction
      .insert(messages)
      .values({
        ...position,
        id,
        senderId,
        recipientId,
        text,
        mentions,
        photoKey,
        subjectType: subject?.type,
        subjectId: subject?.id,
        sentAt: sender.now,
      })
      .onConflictDoNothing({ target: messages.id });
    if (!rowCount) throw createIdConflictError("Message", id);
    return recipient;
  });
}

export async function sendMessage(
  context: Context,
  sender: Viewer,
  input: SendMessage,
): Promise<SentMessage> {
  const { id, recipientId } = input;
  const senderId = sender.viewerId;
  if (recipientId === senderId) {
    throw new ApiError("cannot_message_self", `recipientId ${recipientId} is the caller`);
  }
  if (!input.text && !input.photoKey) {
    throw new ApiError("message_empty", "text and photoKey are both empty", { field: "text" });
  }

  const recipient = await storeMessage(context, sender, input);
  if (!recipient) return getMessageCopy(context, sender, id, recipientId);

  const [sendersCopy, recipientsCopy] = await Promise.all([
    getMessageCopy(context, sender, id, recipientId),
    getMessageCopy(context, createViewer(recipient, sender.now), id, senderId),
  ]);
  emitMessage(context, senderId, sendersCopy);
  emitMessage(context, recipientId, recipientsCopy);
  return sendersCopy;
}
