import { and, count, desc, eq, inArray, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { getFirstRow, type QueryExecutor } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { conversations, messages } from "../../db/schema/messages.ts";
import { users } from "../../db/schema/users.ts";
import { selectSubquery } from "../../db/sql.ts";
import { isOlderThan, LATEST_POSITION, toPage, type Page } from "../../http/pagination.ts";
import { normalizeSearchText } from "../../text/search-text.ts";
import { selectUserSummary, toUserSummary } from "../users/summary.ts";
import { VIEWER_PLACEHOLDERS, type Viewer } from "../visibility/viewer.ts";
import { canSeeUser } from "../visibility/visibility.ts";
import { isShownInChat, isUnread, selectMessageFields, toMessage } from "./fields.ts";
import { hasMember, selectPeerId } from "./members.ts";
import type { Conversation, ConversationQuery } from "./schemas.ts";

const { viewerId } = VIEWER_PLACEHOLDERS;
const newestFirst = [desc(conversations.lastMessageAt), desc(conversations.id)];

const isPeer = eq(users.id, selectPeerId(viewerId));

/** The id of the conversation's latest message that the viewer can see. */
const lastShownMessageId = sql`(select ${messages.id} from ${messages}
  where ${messages.conversationId} = ${conversations.id} and ${isShownInChat(VIEWER_PLACEHOLDERS)}
  order by ${messages.sequenceNumber} desc limit 1)`;

/** The page is chosen first, so that messages and photos are read for its rows only. */
function selectPageIds(executor: QueryExecutor) {
  return executor
    .select({ id: conversations.id })
    .from(conversations)
    .innerJoin(users, isPeer)
    .where(
      and(
        hasMember(viewerId),
        isOlderThan(
          { createdAt: conversations.lastMessageAt, id: conversations.id },
          { createdAt: sql.placeholder("createdAt"), id: sql.placeholder("id") },
        ),
        sql`strpos(${users.searchText}, ${sql.placeholder("searchText")}) > 0`,
        canSeeUser(VIEWER_PLACEHOLDERS),
        sql`${lastShownMessageId} is not null`,
      ),
    )
    .orderBy(...newestFirst)
    .limit(sql.placeholder("limit"));
}

const getConversationsQuery = definePreparedQuery((database) =>
  database
    .select({
      conversation: conversations,
      peer: selectUserSummary(),
      lastMessage: selectMessageFields(VIEWER_PLACEHOLDERS),
      unreadCount: selectSubquery<number>(sql`select count(*)::int from ${messages}
        where ${messages.conversationId} = ${conversations.id}
          and ${isUnread(VIEWER_PLACEHOLDERS)}`),
    })
    .from(conversations)
    .innerJoin(users, isPeer)
    .innerJoin(messages, eq(messages.id, lastShownMessageId))
    .where(inArray(conversations.id, selectPageIds(database)))
    .orderBy(...newestFirst)
    .prepare("list_conversations"),
);

export async function listConversations(
  context: Context,
  viewer: Viewer,
  { limit, cursor = LATEST_POSITION, query }: ConversationQuery,
): Promise<Page<Conversation>> {
  const rows = await getConversationsQuery(context.database).execute({
    ...viewer,
    ...cursor,
    searchText: normalizeSearchText(query.replace(/^@/, "")),
    limit: limit + 1,
  });
  return toPage(
    rows,
    limit,
    ({ conversation }) => ({ createdAt: conversation.lastMessageAt, id: conversation.id }),
    ({ conversation, peer, lastMessage, unreadCount }) => ({
      id: conversation.id,
      memberIds: [conversation.firstMemberId, conversation.secondMemberId],
      peer: toUserSummary(context, peer),
      lastMessage: toMessage(context, lastMessage),
      lastMessageAt: conversation.lastMessageAt,
      unreadCount,
    }),
  );
}

const getUnreadCountQuery = definePreparedQuery((database) =>
  database
    .select({ count: count() })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .where(and(isUnread(VIEWER_PLACEHOLDERS), canSeeUser(VIEWER_PLACEHOLDERS)))
    .prepare("count_unread_messages"),
);

export async function countUnreadMessages(context: Context, viewer: Viewer) {
  return getFirstRow(await getUnreadCountQuery(context.database).execute({ ...viewer }));
}
