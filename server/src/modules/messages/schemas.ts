import { z } from "zod";
import { MESSAGE_SUBJECT_TYPES } from "../../db/schema/messages.ts";
import {
  createPageQuerySchema,
  createPageSchema,
  timePageQuerySchema,
} from "../../http/pagination.ts";
import { createTextSchema, idSchema, timestampSchema } from "../../http/schemas.ts";
import { LIMITS } from "../../limits.ts";
import { photoSchema } from "../media/schemas.ts";
import { mentionSchema } from "../mentions/schemas.ts";
import { userSummarySchema } from "../users/schemas.ts";

const subjectTypeSchema = z.enum(MESSAGE_SUBJECT_TYPES);
const sequenceNumberSchema = z.int32().min(0);

const messageSubjectSchema = z
  .object({
    type: subjectTypeSchema,
    preview: z
      .object({ id: z.uuid(), title: z.string(), photo: z.union([photoSchema, z.null()]) })
      .nullable()
      .meta({ description: "Null when the viewer cannot see the gecko or story." }),
  })
  .meta({ id: "MessageSubject" });

export const messageSchema = z
  .object({
    id: z.uuid(),
    conversationId: z.uuid(),
    sequenceNumber: z.int(),
    senderId: z.uuid(),
    recipientId: z.uuid(),
    text: z.string(),
    mentions: z.array(mentionSchema),
    photoKey: z.uuid().nullable(),
    photo: z.union([photoSchema, z.null()]),
    subject: z.union([messageSubjectSchema, z.null()]),
    hidden: z.boolean().meta({ description: "Hidden from the recipient by a moderator." }),
    sentAt: timestampSchema,
    readAt: timestampSchema.nullable(),
  })
  .meta({ id: "Message" });

export type Message = z.output<typeof messageSchema>;

/** `peer` is the other member of the conversation, from the viewer's side. */
export const messageWithPeerSchema = z
  .object({ message: messageSchema, peer: userSummarySchema })
  .meta({ id: "MessageWithPeer" });

export const sentMessageSchema = z
  .object({
    message: messageSchema,
    peer: z
      .union([userSummarySchema, z.null()])
      .meta({ description: "Null when the message was stored before a block hid its recipient." }),
  })
  .meta({ id: "SentMessage" });

export type SentMessage = z.output<typeof sentMessageSchema>;

export const readReceiptSchema = z
  .object({
    readerId: z.uuid(),
    senderId: z.uuid(),
    sequenceNumber: z.int().meta({ description: "The sender's messages up to this one are read." }),
    readAt: timestampSchema,
  })
  .meta({ id: "ReadReceipt" });

export const messagePageSchema = createPageSchema(messageSchema)
  .extend({
    peer: userSummarySchema,
    lastSequenceNumber: z.int().meta({ description: "The `after` value for the next catch-up." }),
    readReceipt: z
      .union([readReceiptSchema, z.null()])
      .meta({ description: "How far the peer has read the viewer's messages." }),
  })
  .meta({ id: "MessagePage" });

export type MessagePage = z.output<typeof messagePageSchema>;

export const conversationSchema = z
  .object({
    id: z.uuid(),
    memberIds: z.array(z.uuid()),
    peer: userSummarySchema,
    lastMessage: messageSchema,
    lastMessageAt: timestampSchema,
    unreadCount: z.int(),
  })
  .meta({ id: "Conversation" });

export type Conversation = z.output<typeof conversationSchema>;

export const conversationQuerySchema = timePageQuerySchema.extend({
  query: createTextSchema(LIMITS.searchQueryMaxLength).default(""),
});

export type ConversationQuery = z.output<typeof conversationQuerySchema>;

export const messageQuerySchema = createPageQuerySchema(sequenceNumberSchema).extend({
  after: z.coerce.number().pipe(sequenceNumberSchema).default(0),
});

export type MessageQuery = z.output<typeof messageQuerySchema>;

export const sendMessageSchema = z
  .object({
    id: idSchema,
    recipientId: idSchema,
    text: createTextSchema(LIMITS.messageTextMaxLength).optional(),
    photoKey: idSchema.optional(),
    subject: z.object({ type: subjectTypeSchema, id: idSchema }).optional(),
  })
  .meta({ id: "SendMessage" });

export type SendMessage = z.output<typeof sendMessageSchema>;

export const markReadSchema = z.object({ sequenceNumber: sequenceNumberSchema });

export const unreadCountSchema = z.object({ count: z.int() });
