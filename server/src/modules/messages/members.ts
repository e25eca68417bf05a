import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { QueryExecutor } from "../../db/database.ts";
import { conversations } from "../../db/schema/messages.ts";

const { firstMemberId, secondMemberId } = conversations;

type UserId = string | SQLWrapper;

export function hasMember(userId: UserId): SQL {
  return sql`(${firstMemberId} = ${userId} or ${secondMemberId} = ${userId})`;
}

export function hasMembers(userId: UserId, otherUserId: UserId): SQL {
  const memberIds = sql`${userId}::uuid, ${otherUserId}::uuid`;
  return sql`(${firstMemberId} = least(${memberIds}) and ${secondMemberId} = greatest(${memberIds}))`;
}

/** The other member of a conversation that `userId` is in. */
export function selectPeerId(userId: UserId): SQL<string> {
  return sql`case when ${firstMemberId} = ${userId} then ${secondMemberId} else ${firstMemberId} end`;
}

export async function listPeerIds(executor: QueryExecutor, userId: string): Promise<string[]> {
  const rows = await executor
    .select({ peerId: selectPeerId(userId) })
    .from(conversations)
    .where(hasMember(userId));
  return rows.map(({ peerId }) => peerId);
}
