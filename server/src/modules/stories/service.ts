import { addHours } from "date-fns/addHours";
import { compareAsc } from "date-fns/compareAsc";
import { subHours } from "date-fns/subHours";
import { and, desc, eq, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { posts } from "../../db/schema/posts.ts";
import { storyViews } from "../../db/schema/stories.ts";
import { users } from "../../db/schema/users.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import { selectOwnAndFolloweeIds } from "../follows/queries.ts";
import { STORY_LIFETIME_HOURS } from "../posts/create-post.ts";
import { selectPostFields, toPostAttachments } from "../posts/queries.ts";
import { selectUserSummary, toUserSummary } from "../users/summary.ts";
import { VIEWER_PLACEHOLDERS, type Viewer } from "../visibility/viewer.ts";
import { canSeePost } from "../visibility/visibility.ts";
import type { StoryGroup } from "./schemas.ts";

/** Bounds one response. Unseen stories are chosen first, so the rest follow as these are seen. */
const STORY_MAX_COUNT = 200;

export const isStory = sql`${posts.kind} = 'story'`;

const getStoriesQuery = definePreparedQuery((database) => {
  const viewer = VIEWER_PLACEHOLDERS;
  const { id, text, mentions, photos, photoDescriptions, geckos, hidden, underReview, createdAt } =
    selectPostFields(viewer);
  return database
    .select({
      id,
      text,
      mentions,
      photos,
      photoDescriptions,
      geckos,
      hidden,
      underReview,
      createdAt,
      author: selectUserSummary(),
      seenPhotoCount: storyViews.seenPhotoCount,
    })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .leftJoin(
      storyViews,
      and(eq(storyViews.postId, posts.id), eq(storyViews.userId, viewer.viewerId)),
    )
    .where(
      sql`${posts.authorId} = any(${selectOwnAndFolloweeIds(viewer)})
      and ${isStory} and ${posts.createdAt} > ${sql.placeholder("createdAfter")}
      and ${canSeePost(viewer)}`,
    )
    .orderBy(
      sql`${posts.authorId} <> ${viewer.viewerId}`,
      sql`coalesce(${storyViews.seenPhotoCount}, 0) >= cardinality(${posts.photoKeys})`,
      desc(posts.createdAt),
    )
    .limit(STORY_MAX_COUNT)
    .prepare("list_stories");
});

/** The viewer's own group first, then groups with unseen photos, each most recent first. */
export async function listStoryGroups(context: Context, viewer: Viewer): Promise<StoryGroup[]> {
  const rows = await getStoriesQuery(context.database).execute({
    ...viewer,
    createdAfter: subHours(viewer.now, STORY_LIFETIME_HOURS),
  });
  const groupsByAuthorId = new Map<string, StoryGroup>();
  for (const row of rows) {
    const group = groupsByAuthorId.get(row.author.id) ?? {
      author: toUserSummary(context, row.author),
      stories: [],
    };
    group.stories.push({
      id: row.id,
      text: row.text,
      mentions: row.mentions,
      ...toPostAttachments(context, row),
      hidden: row.hidden,
      underReview: row.underReview,
      createdAt: row.createdAt,
      expiresAt: addHours(row.createdAt, STORY_LIFETIME_HOURS),
      seenPhotoCount: row.seenPhotoCount ?? 0,
    });
    groupsByAuthorId.set(row.author.id, group);
  }
  return [...groupsByAuthorId.values()].map((group) => ({
    ...group,
    stories: group.stories.toSorted((first, second) =>
      compareAsc(first.createdAt, second.createdAt),
    ),
  }));
}

/** The count never decreases, so requests may arrive in any order. */
export async function recordStoryView(
  { database }: Context,
  viewer: Viewer,
  postId: string,
  seenPhotoCount: number,
): Promise<void> {
  const [story] = await database
    .select({ id: posts.id })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .where(and(eq(posts.id, postId), isStory, canSeePost(viewer)));
  if (!story) throw createNotFoundError("Story", postId);

  await database
    .insert(storyViews)
    .values({ postId, userId: viewer.viewerId, seenPhotoCount })
    .onConflictDoUpdate({
      target: [storyViews.postId, storyViews.userId],
      set: { seenPhotoCount: sql`greatest(${storyViews.seenPhotoCount}, ${seenPhotoCount})` },
    });
}
