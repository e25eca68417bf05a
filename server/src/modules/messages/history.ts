import { and, desc, eq, gt, isNotNull, isNull, lt, lte, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { conversations, messages } from "../../db/schema/messages.ts";
import { users } from "../../db/schema/users.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import { toPage } from "../../http/pagination.ts";
import { getUserRoom } from "../../realtime/rooms.ts";
import { selectUserSummary, toUserSummary } from "../users/summary.ts";
import { VIEWER_PLACEHOLDERS, type Viewer } from "../visibility/viewer.ts";
import { canSeeUser } from "../visibility/visibility.ts";
import { isShownInChat, selectMessageFields, toMessage } from "./fields.ts";
import { hasMembers } from "./members.ts";
import type { MessagePage, MessageQuery } from "./schemas.ts";

const getChatQuery = definePreparedQuery((database) => {
  const lastReadMessage = database
    .select({ sequenceNumber: messages.sequenceNumber, readAt: messages.readAt })
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, conversations.id),
        eq(messages.senderId, VIEWER_PLACEHOLDERS.viewerId),
        isNotNull(messages.readAt),
      ),
    )
    .orderBy(desc(messages.sequenceNumber))
    .limit(1)
    .as("last_read_message");

  return database
    .select({
      peer: selectUserSummary(),
      conversation: conversations,
      readSequenceNumber: lastReadMessage.sequenceNumber,
      readAt: lastReadMessage.readAt,
    })
    .from(users)
    .leftJoin(conversations, hasMembers(VIEWER_PLACEHOLDERS.viewerId, sql.placeholder("peerId")))
    .leftJoinLateral(lastReadMessage, sql`true`)
    .where(and(eq(users.id, sql.placeholder("peerId")), canSeeUser(VIEWER_PLACEHOLDERS)))
    .prepare("get_chat");
});

async function getChat(context: Context, viewer: Viewer, peerId: string) {
  const [chat] = await getChatQuery(context.database).execute({ ...viewer, peerId });
  if (!chat || peerId === viewer.viewerId) throw createNotFoundError("User", peerId);
  return chat;
}

const getMessagesQuery = definePreparedQuery((database) =>
  database
    .select(selectMessageFields(VIEWER_PLACEHOLDERS))
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, sql.placeholder("conversationId")),
        gt(messages.sequenceNumber, sql.placeholder("after")),
        lt(messages.sequenceNumber, sql.placeholder("before")),
        isShownInChat(VIEWER_PLACEHOLDERS),
      ),
    )
    .orderBy(desc(messages.sequenceNumber))
    .limit(sql.placeholder("limit"))
    .prepare("list_messages"),
);

/** Newest first. Without a conversation, the page is empty and still names the peer. */
export async function listMessages(
  context: Context,
  viewer: Viewer,
  peerId: string,
  { limit, cursor, after }: MessageQuery,
): Promise<MessagePage> {
  const { peer, conversation, readSequenceNumber, readAt } = await getChat(context, viewer, peerId);
  const rows = conversation
    ? await getMessagesQuery(context.database).execute({
        ...viewer,
        conversationId: conversation.id,
        after,
        before: cursor ?? conversation.lastSequenceNumber + 1,
        limit: limit + 1,
      })
    : [];

  return {
    ...toPage(
      rows,
      limit,
      (row) => row.sequenceNumber,
      (row) => toMessage(context, row),
    ),
    peer: toUserSummary(context, peer),
    lastSequenceNumber: conversation?.lastSequenceNumber ?? 0,
    readReceipt:
      readSequenceNumber && readAt
        ? {
            readerId: peerId,
            senderId: viewer.viewerId,
            sequenceNumber: readSequenceNumber,
            readAt,
          }
        : null,
  };
}

/** Marks the messages from `senderId` up to `sequenceNumber`. A repeat emits nothing. */
export async function markMessagesRead(
  context: Context,
  viewer: Viewer,
  senderId: string,
  sequenceNumber: number,
): Promise<void> {
  const { conversation } = await getChat(context, viewer, senderId);
  if (!conversation) return;

  const { viewerId: readerId, now: readAt } = viewer;
  const lastReadNumber = Math.min(sequenceNumber, conversation.lastSequenceNumber);
  const { rowCount } = await context.database
    .update(messages)
    .set({ readAt })
    .where(
      and(
        eq(messages.recipientId, readerId),
        isNull(messages.readAt),
        eq(messages.conversationId, conversation.id),
        lte(messages.sequenceNumber, lastReadNumber),
      ),
    );
  if (!rowCount) return;

  context.realtime.emit(
    "message:read",
    { readerId, senderId, sequenceNumber: lastReadNumber, readAt },
    { rooms: [getUserRoom(readerId), getUserRoom(senderId)], actorId: readerId },
  );
}
