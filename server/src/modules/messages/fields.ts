import { getTableColumns, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Context } from "../../context.ts";
import { geckos } from "../../db/schema/geckos.ts";
import { messages } from "../../db/schema/messages.ts";
import { posts } from "../../db/schema/posts.ts";
import { users } from "../../db/schema/users.ts";
import { selectSubquery } from "../../db/sql.ts";
import { selectPhoto } from "../media/queries.ts";
import type { UploadedMedia } from "../media/schemas.ts";
import { toOptionalPhoto } from "../media/signed-urls.ts";
import { selectVisibleMentions } from "../mentions/queries.ts";
import type { SqlViewer } from "../visibility/viewer.ts";
import { canSeeGecko, canSeePost } from "../visibility/visibility.ts";
import type { Message } from "./schemas.ts";

interface SubjectPreviewRow {
  id: string;
  title: string;
  photo: UploadedMedia | null;
}

export type MessageRow = typeof messages.$inferSelect & {
  photo: UploadedMedia | null;
  subjectPreview: SubjectPreviewRow | null;
};

function selectSubjectPreview(viewer: SqlViewer): SQL<SubjectPreviewRow | null> {
  const owner = alias(users, "subject_owner");
  const storyPreview = sql`
    select json_build_object('id', ${posts.id}, 'title', ${posts.text},
      'photo', ${selectPhoto(sql`${posts.photoKeys}[1]`)})
    from ${posts} join ${users} ${owner} on ${owner.id} = ${posts.authorId}
    where ${posts.id} = ${messages.subjectId} and ${posts.kind} = 'story'
      and ${canSeePost(viewer, posts, owner)}`;
  const geckoPreview = sql`
    select json_build_object('id', ${geckos.id}, 'title', ${geckos.name},
      'photo', ${selectPhoto(sql`${geckos.photoKeys}[1]`)})
    from ${geckos} join ${users} ${owner} on ${owner.id} = ${geckos.ownerId}
    where ${geckos.id} = ${messages.subjectId} and ${canSeeGecko(viewer, geckos, owner)}`;

  return selectSubquery(sql`case
    when ${messages.subjectType} = 'story' then (${storyPreview})
    when ${messages.subjectType} is not null then (${geckoPreview}) end`);
}

/** The select fields that `toMessage` needs, from `messages`. */
export function selectMessageFields(viewer: SqlViewer) {
  return {
    ...getTableColumns(messages),
    mentions: selectVisibleMentions(viewer, messages.mentions),
    photo: selectPhoto(messages.photoKey),
    subjectPreview: selectSubjectPreview(viewer),
  };
}

export function toMessage(context: Context, row: MessageRow): Message {
  const { subjectType, subjectPreview } = row;
  const preview = subjectPreview && {
    ...subjectPreview,
    photo: toOptionalPhoto(context, subjectPreview.photo),
  };
  return {
    id: row.id,
    conversationId: row.conversationId,
    sequenceNumber: row.sequenceNumber,
    senderId: row.senderId,
    recipientId: row.recipientId,
    text: row.text,
    mentions: row.mentions,
    photoKey: row.photoKey,
    photo: toOptionalPhoto(context, row.photo),
    subject: subjectType && { type: subjectType, preview },
    hidden: row.hidden,
    sentAt: row.sentAt,
    readAt: row.readAt,
  };
}

/** For a message of one of the viewer's own conversations, where moderators have no exemption. */
export function isShownInChat(viewer: SqlViewer): SQL {
  return sql`(not ${messages.hidden} or ${messages.senderId} = ${viewer.viewerId})`;
}

export function isUnread(viewer: SqlViewer): SQL {
  return sql`(${messages.recipientId} = ${viewer.viewerId}
    and ${messages.readAt} is null and not ${messages.hidden})`;
}
