/**
 * Who can see what, as SQL conditions. Every query that returns another user's data uses them.
 *
 * Each takes the tables that the query has in scope, or aliases of them. A post's or a gecko's condition
 * needs its author or owner joined.
 */
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { comments } from "../../db/schema/comments.ts";
import { geckos } from "../../db/schema/geckos.ts";
import { posts } from "../../db/schema/posts.ts";
import { users } from "../../db/schema/users.ts";
import { isNotBlocked, selectBlockedUserIds } from "./blocks.ts";
import type { SqlViewer } from "./viewer.ts";

type Columns<Name extends string> = Record<Name, SQLWrapper>;
type UserColumns = Columns<"id" | "status" | "hidden" | "discoverable" | "termsAcceptedAt">;
type PostColumns = Columns<"hidden" | "deletedAt" | "expiresAt">;
type CommentColumns = Columns<"authorId" | "hidden" | "deletedAt">;
type GeckoColumns = Columns<"visibility" | "hidden" | "deletedAt" | "isExternal">;

/** A hidden record stays visible to its author and to moderators. */
export function isNotHiddenFrom(viewer: SqlViewer, hidden: SQLWrapper, authorId: SQLWrapper): SQL {
  return sql`(not ${hidden} or ${authorId} = ${viewer.viewerId} or ${viewer.isModerator})`;
}

export function canSeeUser(viewer: SqlViewer, user: UserColumns = users): SQL {
  return sql`(${user.status} <> 'deleted'
    and (${user.termsAcceptedAt} is not null or ${user.id} = ${viewer.viewerId})
    and ${isNotHiddenFrom(viewer, user.hidden, user.id)}
    and ${isNotBlocked(viewer, user.id)})`;
}

/**
 * `canSeeUser` for the author of a like, comment or follow, without joining `users`: the few ids
 * that fail it are collected once a statement. For counts, where that join would be most of the cost.
 */
export function canSeeUserId(viewer: SqlViewer, userId: SQLWrapper): SQL {
  return sql`(${userId} not in (${selectBlockedUserIds(viewer.viewerId)} union all
    select ${users.id} from ${users}
    where (${users.hidden} or ${users.status} = 'deleted')
      and (${users.status} = 'deleted' or not ${isNotHiddenFrom(viewer, users.hidden, users.id)})))`;
}

/** For nearby and worldwide posts, search, the map and other keepers' pairing suggestions. */
export function canDiscoverUser(viewer: SqlViewer, user: UserColumns = users): SQL {
  return sql`(${user.discoverable} and ${user.status} = 'active' and not ${user.hidden}
    and ${isNotBlocked(viewer, user.id)})`;
}

/** Posts and stories. */
export function canSeePost(
  viewer: SqlViewer,
  post: PostColumns = posts,
  author: UserColumns = users,
): SQL {
  return sql`(${post.deletedAt} is null
    and (${post.expiresAt} is null or ${post.expiresAt} > ${viewer.now})
    and ${isNotHiddenFrom(viewer, post.hidden, author.id)}
    and ${canSeeUser(viewer, author)})`;
}

/** The comment must pass `canSeeParentComment` too, and its post `canSeePost`. */
export function canSeeComment(viewer: SqlViewer, comment: CommentColumns = comments): SQL {
  return sql`(${comment.deletedAt} is null
    and ${isNotHiddenFrom(viewer, comment.hidden, comment.authorId)}
    and ${canSeeUserId(viewer, comment.authorId)})`;
}

/** A reply is visible only while its top-level comment is. */
export function canSeeParentComment(
  viewer: SqlViewer,
  { parentId }: Columns<"parentId"> = comments,
): SQL {
  const parent = alias(comments, "parent_comment");
  return sql`(${parentId} is null or (select ${canSeeComment(viewer, parent)}
    from ${comments} ${parent} where ${parent.id} = ${parentId}))`;
}

/** A gecko in someone's collection: neither deleted nor an external ancestor. */
export function isInCollection(gecko: GeckoColumns = geckos): SQL {
  return sql`(${gecko.deletedAt} is null and not ${gecko.isExternal})`;
}

/** A hidden gecko acts as private, except to moderators. */
export function canSeeGecko(
  viewer: SqlViewer,
  gecko: GeckoColumns = geckos,
  owner: UserColumns = users,
): SQL {
  return sql`(${isInCollection(gecko)}
    and (${gecko.visibility} = 'public' or ${owner.id} = ${viewer.viewerId})
    and ${isNotHiddenFrom(viewer, gecko.hidden, owner.id)}
    and ${canSeeUser(viewer, owner)})`;
}

/** The gecko's own half of `canDiscoverGecko`, which partial indexes repeat. */
export function isPublicGecko(gecko: GeckoColumns = geckos): SQL {
  return sql`(${isInCollection(gecko)} and ${gecko.visibility} = 'public' and not ${gecko.hidden})`;
}

export function canDiscoverGecko(
  viewer: SqlViewer,
  gecko: GeckoColumns = geckos,
  owner: UserColumns = users,
): SQL {
  return sql`(${isPublicGecko(gecko)} and ${canDiscoverUser(viewer, owner)})`;
}
