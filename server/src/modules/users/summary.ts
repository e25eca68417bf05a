import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { follows, users } from "../../db/schema/users.ts";
import { selectSubquery } from "../../db/sql.ts";
import { selectPhoto } from "../media/queries.ts";
import type { UploadedMedia } from "../media/schemas.ts";
import { toOptionalPhoto } from "../media/signed-urls.ts";
import type { SqlViewer } from "../visibility/viewer.ts";
import type { Keeper, UserSummary } from "./schemas.ts";

export interface UserSummaryRow {
  id: string;
  handle: string;
  displayName: string;
  avatar: UploadedMedia | null;
  country: string | null;
}

type SummaryColumns = Record<"id" | "handle" | "displayName" | "avatarKey" | "country", SQLWrapper>;

/** A select field with the summary of a joined user, or of an alias of `users`. */
export function selectUserSummary(user: SummaryColumns = users): SQL<UserSummaryRow> {
  return sql<UserSummaryRow>`json_build_object(
    'id', ${user.id}, 'handle', ${user.handle}, 'displayName', ${user.displayName},
    'avatar', ${selectPhoto(user.avatarKey)}, 'country', ${user.country})`;
}

export function toUserSummary(context: Context, row: UserSummaryRow): UserSummary {
  const avatar = toOptionalPhoto(context, row.avatar);
  return { ...row, avatar, avatarUrl: avatar?.urls.small ?? null };
}

export function isFollowing(
  followerId: SQLWrapper | string,
  followeeId: SQLWrapper | string,
): SQL<boolean> {
  // A scalar subquery, not EXISTS: the planner may hash an EXISTS, reading every follower.
  return selectSubquery(sql`(select true from ${follows}
    where ${follows.followerId} = ${followerId} and ${follows.followeeId} = ${followeeId}) is not null`);
}

export interface KeeperRow {
  summary: UserSummaryRow;
  isFollowing: boolean;
  followsViewer: boolean;
}

/** The select fields that `toKeeper` needs, from `users`. */
export function selectKeeperFields(viewer: SqlViewer) {
  return {
    summary: selectUserSummary(),
    isFollowing: isFollowing(viewer.viewerId, users.id),
    followsViewer: isFollowing(users.id, viewer.viewerId),
  };
}

export function toKeeper(context: Context, row: KeeperRow): Keeper {
  return {
    ...toUserSummary(context, row.summary),
    isFollowing: row.isFollowing,
    followsViewer: row.followsViewer,
  };
}
