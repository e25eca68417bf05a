import { sql, type SQL } from "drizzle-orm";
import { geckos } from "../../db/schema/geckos.ts";
import { media } from "../../db/schema/media.ts";
import { messages } from "../../db/schema/messages.ts";
import { reports } from "../../db/schema/moderation.ts";
import { posts } from "../../db/schema/posts.ts";
import { users } from "../../db/schema/users.ts";

/** True for a `media` row that no record shows. Every column that holds a key is listed here. */
export const isMediaUnused: SQL = sql`(
  not exists (select from ${users}
    where ${users.id} = ${media.ownerId} and ${users.avatarKey} = ${media.key})
  and not exists (select from ${posts}
    where ${posts.authorId} = ${media.ownerId} and ${media.key} = any(${posts.photoKeys}))
  and not exists (select from ${geckos}
    where ${geckos.ownerId} = ${media.ownerId} and ${media.key} = any(${geckos.photoKeys}))
  and not exists (select from ${messages}
    where ${messages.senderId} = ${media.ownerId} and ${messages.photoKey} = ${media.key})
  and not exists (select from ${reports} where ${reports.photoKeys} @> array[${media.key}])
)`;
