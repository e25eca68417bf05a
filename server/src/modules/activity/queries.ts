import { and, desc, eq, not, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { activities } from "../../db/schema/activities.ts";
import { comments } from "../../db/schema/comments.ts";
import { geckos } from "../../db/schema/geckos.ts";
import { moderationActions, reports } from "../../db/schema/moderation.ts";
import { posts } from "../../db/schema/posts.ts";
import { users } from "../../db/schema/users.ts";
import { selectSubquery } from "../../db/sql.ts";
import { isOlderThan } from "../../http/pagination.ts";
import { selectPhoto } from "../media/queries.ts";
import type { UploadedMedia } from "../media/schemas.ts";
import { selectKeeperFields } from "../users/summary.ts";
import { VIEWER_PLACEHOLDERS as viewer } from "../visibility/viewer.ts";
import { canSeeGecko, canSeeUser } from "../visibility/visibility.ts";
import type { ActivityItem } from "./schemas.ts";
import { canSeeActivitySubject } from "./subject-visibility.ts";

const MAX_UNREAD_COUNT = 100;
/** More than the two lines that a row shows. */
const EXCERPT_CODE_POINT_COUNT = 300;

const authors = alias(users, "authors");
const likes = alias(activities, "likes");

const isLike = sql`${activities.kind} in ('postLike', 'commentLike')`;

/** The visible likes on the same post or comment as the `activities` row in scope. */
const fromGroupedLikes = sql`from ${activities} ${likes}
  join ${users} ${authors} on ${authors.id} = ${likes.actorId}
  where ${likes.kind} in ('postLike', 'commentLike') and ${likes.kind} = ${activities.kind}
    and coalesce(${likes.commentId}, ${likes.postId})
      = coalesce(${activities.commentId}, ${activities.postId})
    and ${canSeeUser(viewer, authors)}`;

/** The latest like stands for its group. */
const isGroupHead = sql`(not ${isLike} or (select true ${fromGroupedLikes}
  and ${isOlderThan(activities, likes)}
  order by ${likes.createdAt}, ${likes.id} limit 1) is null)`;

/** Needs the actor joined as `users`. */
const isListed = and(
  eq(activities.recipientId, viewer.viewerId),
  sql`(${activities.actorId} is null or ${canSeeUser(viewer)})`,
  canSeeActivitySubject(viewer),
  isGroupHead,
);

type GeckoRow = { id: string; name: string; photo: UploadedMedia | null };

function selectVisibleGecko(geckoId: SQL): SQL<GeckoRow | null> {
  return selectSubquery(sql`
    select json_build_object('id', ${geckos.id}, 'name', ${geckos.name},
      'photo', ${selectPhoto(sql`${geckos.photoKeys}[1]`)})
    from ${geckos} join ${users} ${authors} on ${authors.id} = ${geckos.ownerId}
    where ${geckos.id} = ${geckoId} and ${canSeeGecko(viewer, geckos, authors)}`);
}

type DecisionRow = NonNullable<ActivityItem["decision"]> & {
  postId: string | null;
  text: string | null;
  photo: UploadedMedia | null;
};

const decision = selectSubquery<DecisionRow | null>(sql`
  select json_build_object(
    'targetType', ${moderationActions.targetType}, 'targetId', ${moderationActions.targetId},
    'isStory', coalesce(${reports.snapshot} -> 'isStory', 'false'),
    'reason', ${moderationActions.reason},
    'note', case when ${moderationActions.type} <> 'dismiss' then ${moderationActions.note} end,
    'postId', ${reports.snapshot} -> 'postId',
    'text', left(${reports.snapshot} ->> 'text', ${EXCERPT_CODE_POINT_COUNT}),
    'photo', ${selectPhoto(sql`${reports.photoKeys}[1]`)})
  from ${moderationActions} left join ${reports} on ${reports.id} = ${moderationActions.reportId}
  where ${moderationActions.id} = ${activities.moderationActionId}`);

/** Requests are left out: the app shows the pending ones as cards above the list. */
export const getActivityPageQuery = definePreparedQuery((database) =>
  database
    .select({
      id: activities.id,
      kind: sql<ActivityItem["kind"]>`${activities.kind}`,
      actorId: activities.actorId,
      ...selectKeeperFields(viewer),
      otherActorCount: sql<number>`case when ${isLike}
        then (select count(*)::int - 1 ${fromGroupedLikes}) else 0 end`,
      postId: activities.postId,
      postPhoto: selectPhoto(sql`${posts.photoKeys}[1]`),
      commentId: activities.commentId,
      text: sql<string | null>`left(coalesce(${comments.text}, ${posts.text}),
        ${EXCERPT_CODE_POINT_COUNT})`,
      gecko: selectVisibleGecko(sql`${activities.geckoId}`),
      parentGecko: selectVisibleGecko(sql`${activities.parentGeckoId}`),
      decision,
      isRead: activities.isRead,
      createdAt: activities.createdAt,
    })
    .from(activities)
    .leftJoin(users, eq(users.id, activities.actorId))
    .leftJoin(posts, eq(posts.id, activities.postId))
    .leftJoin(comments, eq(comments.id, activities.commentId))
    .where(
      and(
        isListed,
        sql`${activities.kind} not in ('linkRequest', 'transferRequest')`,
        isOlderThan(activities, {
          createdAt: sql.placeholder("createdAt"),
          id: sql.placeholder("id"),
        }),
      ),
    )
    .orderBy(desc(activities.createdAt), desc(activities.id))
    .limit(sql.placeholder("rowCount"))
    .prepare("activity_page"),
);

export const getUnreadActivityQuery = definePreparedQuery((database) =>
  database
    .select({ id: activities.id })
    .from(activities)
    .leftJoin(users, eq(users.id, activities.actorId))
    .where(and(not(activities.isRead), isListed))
    .limit(MAX_UNREAD_COUNT)
    .prepare("activity_unread"),
);
