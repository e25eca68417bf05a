import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { acquireAdvisoryLock } from "../../db/advisory-lock.ts";
import type { Transaction } from "../../db/database.ts";
import { comments } from "../../db/schema/comments.ts";
import { geckos } from "../../db/schema/geckos.ts";
import { messages } from "../../db/schema/messages.ts";
import type { TargetType } from "../../db/schema/moderation.ts";
import { posts } from "../../db/schema/posts.ts";
import { users } from "../../db/schema/users.ts";
import type { Target } from "../safety/schemas.ts";

export const TARGET_TABLES = {
  post: posts,
  comment: comments,
  user: users,
  gecko: geckos,
  message: messages,
} satisfies Record<TargetType, unknown>;

type TargetColumns = Record<keyof Target, SQLWrapper>;

export function hasTarget(table: TargetColumns, target: Target | TargetColumns): SQL {
  return sql`(${table.targetId} = ${target.targetId} and ${table.targetType} = ${target.targetType})`;
}

/** Orders the reports and decisions on one target, so that concurrent reports count each other. */
export function lockTarget(transaction: Transaction, { targetId }: Target): Promise<void> {
  return acquireAdvisoryLock(transaction, `report:${targetId}`);
}
