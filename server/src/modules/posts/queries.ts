import { and, eq, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Context } from "../../context.ts";
import type { QueryExecutor } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { geckos } from "../../db/schema/geckos.ts";
import { postLikes, posts, savedPosts } from "../../db/schema/posts.ts";
import { users } from "../../db/schema/users.ts";
import { selectSubquery } from "../../db/sql.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import { countComments } from "../comments/counts.ts";
import { countLikes, hasViewerRow } from "../likes/counts.ts";
import { selectPhoto, selectPhotos } from "../media/queries.ts";
import type { UploadedMedia } from "../media/schemas.ts";
import { toOptionalPhoto, toPhoto } from "../media/signed-urls.ts";
import { selectVisibleMentions } from "../mentions/queries.ts";
import { selectKeeperFields, toKeeper } from "../users/summary.ts";
import { VIEWER_PLACEHOLDERS, type SqlViewer, type Viewer } from "../visibility/viewer.ts";
import { canSeeGecko, canSeePost } from "../visibility/visibility.ts";
import type { Post, TaggedGecko } from "./schemas.ts";

const taggedGeckos = alias(geckos, "tagged_geckos");
const taggedGeckoOwners = alias(users, "tagged_gecko_owners");

/** A literal, so that the planner can match partial indexes in a prepared statement. */
export const isRegularPost = sql`${posts.kind} = 'post'`;

type TaggedGeckoRow = Omit<TaggedGecko, "coverPhoto"> & { coverPhoto: UploadedMedia | null };

function selectTaggedGeckos(viewer: SqlViewer): SQL<TaggedGeckoRow[]> {
  const gecko = taggedGeckos;
  // A subquery, not a join, for which the planner hashes every user.
  const isVisible = sql`(select ${canSeeGecko(viewer, gecko, taggedGeckoOwners)}
    from ${users} ${taggedGeckoOwners} where ${taggedGeckoOwners.id} = ${gecko.ownerId})`;
  return selectSubquery(sql`
    select coalesce(json_agg(json_build_object(
      'id', ${gecko.id}, 'name', ${gecko.name}, 'sex', ${gecko.sex}, 'morph', ${gecko.morph},
      'traits', ${gecko.traits}, 'visibility', ${gecko.visibility},
      'coverPhoto', ${selectPhoto(sql`${gecko.photoKeys}[1]`)}
    ) order by array_position(${posts.geckoIds}, ${gecko.id})), '[]')
    from ${geckos} ${gecko}
    where ${gecko.id} = any(${posts.geckoIds}) and ${isVisible}`);
}

/** The select fields that `toPost` needs, from `posts` joined with its author in `users`. */
export function selectPostFields(viewer: SqlViewer) {
  const isLikeOfPost = eq(postLikes.postId, posts.id);
  return {
    id: posts.id,
    kind: posts.kind,
    authorId: posts.authorId,
    author: selectKeeperFields(viewer),
    text: posts.text,
    mentions: selectVisibleMentions(viewer, posts.mentions),
    photos: selectPhotos(posts.photoKeys),
    photoDescriptions: posts.photoDescriptions,
    geckos: selectTaggedGeckos(viewer),
    likeCount: countLikes(viewer, postLikes, isLikeOfPost),
    commentCount: countComments(viewer, posts.id),
    isLiked: hasViewerRow(viewer, postLikes, isLikeOfPost),
    isSaved: hasViewerRow(viewer, savedPosts, eq(savedPosts.postId, posts.id)),
    hidden: posts.hidden,
    underReview: posts.underReview,
    expiresAt: posts.expiresAt,
    editedAt: posts.editedAt,
    createdAt: posts.createdAt,
  };
}

/** The start of any list of posts. The caller's `where` must include `canSeePost`. */
export function selectPosts(executor: QueryExecutor, viewer: SqlViewer) {
  return executor
    .select(selectPostFields(viewer))
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId));
}

export type PostRow = Awaited<ReturnType<typeof selectPosts>>[number];

export function toPostAttachments(
  context: Context,
  row: Pick<PostRow, "photos" | "photoDescriptions" | "geckos">,
): Pick<Post, "photos" | "geckos"> {
  return {
    photos: row.photos.map((media, index) => ({
      ...toPhoto(context, media),
      description: row.photoDescriptions[index] ?? "",
    })),
    geckos: row.geckos.map((gecko) => ({
      ...gecko,
      coverPhoto: toOptionalPhoto(context, gecko.coverPhoto),
    })),
  };
}

export function toPost(context: Context, row: PostRow): Post {
  return {
    id: row.id,
    kind: row.kind,
    authorId: row.authorId,
    author: toKeeper(context, row.author),
    text: row.text,
    mentions: row.mentions,
    ...toPostAttachments(context, row),
    likeCount: row.likeCount,
    commentCount: row.commentCount,
    isLiked: row.isLiked,
    isSaved: row.isSaved,
    hidden: row.hidden,
    underReview: row.underReview,
    expiresAt: row.expiresAt,
    editedAt: row.editedAt,
    createdAt: row.createdAt,
  };
}

export const isRequestedPost = and(
  eq(posts.id, sql.placeholder("postId")),
  canSeePost(VIEWER_PLACEHOLDERS),
);

const getPostQuery = definePreparedQuery((database) =>
  selectPosts(database, VIEWER_PLACEHOLDERS).where(isRequestedPost).prepare("get_post"),
);

export async function getPost(context: Context, viewer: Viewer, postId: string): Promise<Post> {
  const [row] = await getPostQuery(context.database).execute({ ...viewer, postId });
  if (!row) throw createNotFoundError("Post", postId);
  return toPost(context, row);
}

/** What decides who hears of a change to a post. */
export const postReferenceFields = {
  id: posts.id,
  authorId: posts.authorId,
  kind: posts.kind,
  geoCell: posts.geoCell,
};

export type PostReference = Pick<typeof posts.$inferSelect, keyof typeof postReferenceFields>;

const getPostReferenceQuery = definePreparedQuery((database) =>
  database
    .select(postReferenceFields)
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .where(and(isRequestedPost, isRegularPost))
    .prepare("get_post_reference"),
);

/** The access check for likes, saves and comments, none of which a story has. */
export async function getPostReference(
  context: Context,
  viewer: Viewer,
  postId: string,
): Promise<PostReference> {
  const [post] = await getPostReferenceQuery(context.database).execute({ ...viewer, postId });
  if (!post) throw createNotFoundError("Post", postId);
  return post;
}
