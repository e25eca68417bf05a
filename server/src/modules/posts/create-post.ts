import { addHours } from "date-fns/addHours";
import { and, eq, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { geckos } from "../../db/schema/geckos.ts";
import { posts } from "../../db/schema/posts.ts";
import { users } from "../../db/schema/users.ts";
import { equalsAny } from "../../db/sql.ts";
import { runTransaction } from "../../db/transaction.ts";
import { ApiError, createIdConflictError } from "../../http/api-error.ts";
import { getUserRoom } from "../../realtime/rooms.ts";
import { normalizeSearchText } from "../../text/search-text.ts";
import type { Caller } from "../auth/sessions.ts";
import { insertHashtags } from "../hashtags/service.ts";
import { assertOwnsMedia } from "../media/queries.ts";
import { recordMentions, resolveMentions } from "../mentions/service.ts";
import { listedGeoCell } from "../users/location.ts";
import { VIEWER_PLACEHOLDERS, type Viewer } from "../visibility/viewer.ts";
import { isInCollection } from "../visibility/visibility.ts";
import { emitPostEvent } from "./audience.ts";
import { postReferenceFields, selectPostFields, toPost } from "./queries.ts";
import type { CreatedPost, CreatePost } from "./schemas.ts";

export const STORY_LIFETIME_HOURS = 24;

// No visibility condition: a replay also returns a post that has since expired or been deleted.
const getCreatedPostQuery = definePreparedQuery((database) =>
  database
    .select({
      ...selectPostFields(VIEWER_PLACEHOLDERS),
      isDeleted: sql<boolean>`${posts.deletedAt} is not null`,
    })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .where(
      and(
        eq(posts.id, sql.placeholder("postId")),
        eq(posts.authorId, VIEWER_PLACEHOLDERS.viewerId),
      ),
    )
    .prepare("get_created_post"),
);

async function getCreatedPost(context: Context, viewer: Viewer, postId: string) {
  const [row] = await getCreatedPostQuery(context.database).execute({ ...viewer, postId });
  if (!row) throw createIdConflictError("Post", postId);
  return { ...toPost(context, row), isDeleted: row.isDeleted };
}

async function assertOwnsGeckos(transaction: Transaction, ownerId: string, geckoIds: string[]) {
  if (geckoIds.length === 0) return;
  const ownedGeckos = await transaction
    .select({ id: geckos.id })
    .from(geckos)
    .where(and(equalsAny(geckos.id, geckoIds), eq(geckos.ownerId, ownerId), isInCollection()));
  const foreignGeckoId = geckoIds.find((id) => !ownedGeckos.some((gecko) => gecko.id === id));
  if (foreignGeckoId) {
    const detail = `geckoIds ${foreignGeckoId} is not in the caller's collection`;
    throw new ApiError("tagged_gecko_not_owned", detail, { field: "geckoIds" });
  }
}

// The lock makes a concurrent change of location wait, so that it then rewrites this post too.
const authorGeoCell = sql`(select ${listedGeoCell} from ${users}
  where ${users.id} = ${sql.placeholder("authorId")} for share)`;

const getInsertPostQuery = definePreparedQuery((database) =>
  database
    .insert(posts)
    .values({
      id: sql.placeholder("id"),
      authorId: sql.placeholder("authorId"),
      kind: sql.placeholder("kind"),
      text: sql.placeholder("text"),
      searchText: sql.placeholder("searchText"),
      mentions: sql.placeholder("mentions"),
      photoKeys: sql.placeholder("photoKeys"),
      photoDescriptions: sql.placeholder("photoDescriptions"),
      geckoIds: sql.placeholder("geckoIds"),
      createdAt: sql.placeholder("createdAt"),
      // Not a bare placeholder, whose encoder for timestamps fails on null.
      expiresAt: sql`${sql.placeholder("expiresAt")}`,
      geoCell: authorGeoCell,
    })
    .onConflictDoNothing()
    .returning(postReferenceFields)
    .prepare("insert_post"),
);

/** Inserts and announces the post, unless a post with its id exists already. */
async function publishPost(context: Context, { user, viewer }: Caller, input: CreatePost) {
  const { kind = "post", text = "", photoDescriptions = [], geckoIds = [] } = input;
  const isStory = kind === "story";
  const post = {
    ...input,
    kind,
    text,
    photoDescriptions,
    geckoIds,
    authorId: user.id,
    searchText: normalizeSearchText(text),
    mentions: await resolveMentions(context.database, viewer, text),
    expiresAt: isStory ? addHours(viewer.now, STORY_LIFETIME_HOURS) : null,
    createdAt: viewer.now,
  };

  const insertedPost = await runTransaction(context.database, async (transaction) => {
    const [reference] = await getInsertPostQuery(transaction.connection).execute(post);
    if (!reference) return undefined;
    await assertOwnsMedia(transaction, user.id, input.photoKeys, "photoKeys");
    await assertOwnsGeckos(transaction, user.id, geckoIds);
    if (!isStory) {
      await insertHashtags(transaction, post);
      await recordMentions(
        context,
        transaction,
        { actorId: user.id, postId: post.id },
        post.mentions,
      );
    }
    return reference;
  });
  if (!insertedPost) return;

  const rooms = user.hidden ? [getUserRoom(user.id)] : undefined;
  emitPostEvent(context, isStory ? "story:new" : "feed:new", insertedPost, rooms);
}

export async function createPost(
  context: Context,
  author: Caller,
  input: CreatePost,
): Promise<CreatedPost> {
  await publishPost(context, author, input);
  return getCreatedPost(context, author.viewer, input.id);
}
