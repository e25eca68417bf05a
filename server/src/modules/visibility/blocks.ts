import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { QueryExecutor } from "../../db/database.ts";
import { blocks } from "../../db/schema/users.ts";
import type { SqlViewer } from "./viewer.ts";

export function selectBlockedUserIds(userId: SqlViewer["viewerId"]): SQL {
  return sql`
    select ${blocks.blockedId} as id from ${blocks} where ${blocks.blockerId} = ${userId}
    union all
    select ${blocks.blockerId} as id from ${blocks} where ${blocks.blockedId} = ${userId}`;
}

/** A block works in both directions. The subquery is uncorrelated, so it runs once a statement. */
export function isNotBlocked(viewer: SqlViewer, userId: SQLWrapper): SQL {
  return sql`(${userId} not in (${selectBlockedUserIds(viewer.viewerId)}))`;
}

export async function listBlockedUserIds(
  executor: QueryExecutor,
  userId: string,
): Promise<string[]> {
  const { rows } = await executor.execute<{ id: string }>(selectBlockedUserIds(userId));
  return rows.map(({ id }) => id);
}
