import { and, eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { QueryExecutor } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { geckos } from "../../db/schema/geckos.ts";
import { posts } from "../../db/schema/posts.ts";
import { follows, users } from "../../db/schema/users.ts";
import { selectSubquery } from "../../db/sql.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import { selectPhoto } from "../media/queries.ts";
import { toOptionalPhoto } from "../media/signed-urls.ts";
import { VIEWER_PLACEHOLDERS, type Viewer } from "../visibility/viewer.ts";
import { canSeePost, canSeeUser, canSeeUserId, isPublicGecko } from "../visibility/visibility.ts";
import { hasHandle } from "./handles.ts";
import type { Profile } from "./schemas.ts";
import { selectKeeperFields, toKeeper } from "./summary.ts";

function countFollows(ownColumn: SQLWrapper, otherColumn: SQLWrapper): SQL<number> {
  return selectSubquery(sql`select count(*)::int from ${follows}
    where ${ownColumn} = ${users.id} and ${canSeeUserId(VIEWER_PLACEHOLDERS, otherColumn)}`);
}

function selectProfile(executor: QueryExecutor, isRequestedUser: SQL) {
  const viewer = VIEWER_PLACEHOLDERS;
  const isVisiblePost = sql`${posts.authorId} = ${users.id} and ${posts.kind} = 'post'
    and ${canSeePost(viewer)}`;
  const coverKey = sql`coalesce(
    (select ${geckos.photoKeys}[1] from ${geckos}
      where ${geckos.ownerId} = ${users.id} and ${isPublicGecko()}
        and cardinality(${geckos.photoKeys}) > 0
      order by ${geckos.createdAt} desc limit 1),
    (select ${posts.photoKeys}[1] from ${posts} where ${isVisiblePost}
      order by ${posts.createdAt} desc limit 1))`;

  return executor
    .select({
      ...selectKeeperFields(viewer),
      bio: users.bio,
      createdAt: users.createdAt,
      coverPhoto: selectPhoto(coverKey),
      geckoCount: selectSubquery<number>(sql`select count(*)::int from ${geckos}
        where ${geckos.ownerId} = ${users.id} and ${isPublicGecko()}`),
      postCount: selectSubquery<number>(
        sql`select count(*)::int from ${posts} where ${isVisiblePost}`,
      ),
      followerCount: countFollows(follows.followeeId, follows.followerId),
      followingCount: countFollows(follows.followerId, follows.followeeId),
    })
    .from(users)
    .where(and(isRequestedUser, canSeeUser(viewer)));
}

const getProfileByIdQuery = definePreparedQuery((database) =>
  selectProfile(database, eq(users.id, sql.placeholder("id"))).prepare("profile_by_id"),
);

const getProfileByHandleQuery = definePreparedQuery((database) =>
  selectProfile(database, hasHandle(sql.placeholder("handle"))).prepare("profile_by_handle"),
);

/** `reference` is an id, or "@" and a handle. The counts match what the viewer can list. */
export async function getProfile(
  context: Context,
  viewer: Viewer,
  reference: string,
): Promise<Profile> {
  const { database } = context;
  const [row] = reference.startsWith("@")
    ? await getProfileByHandleQuery(database).execute({ ...viewer, handle: reference.slice(1) })
    : await getProfileByIdQuery(database).execute({ ...viewer, id: reference });
  if (!row) throw createNotFoundError("User", reference);
  return {
    ...toKeeper(context, row),
    bio: row.bio,
    coverPhoto: toOptionalPhoto(context, row.coverPhoto),
    geckoCount: row.geckoCount,
    postCount: row.postCount,
    followerCount: row.followerCount,
    followingCount: row.followingCount,
    createdAt: row.createdAt,
  };
}

export async function assertCanSeeUser(
  executor: QueryExecutor,
  viewer: Viewer,
  userId: string,
): Promise<void> {
  const [user] = await executor
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, userId), canSeeUser(viewer)));
  if (!user) throw createNotFoundError("User", userId);
}
