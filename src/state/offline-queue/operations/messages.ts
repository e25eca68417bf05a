import { sendMessage } from "@/api/send-message";
import type { Schemas } from "@/api/types";
import { cacheMessage } from "@/state/messages/message-cache";
import type { LocalPhoto } from "@/state/photos/local-photo";

import type { OperationHandlers } from "../operation-handler";

/** Holds everything that the chat and the conversation list show while the message is pending. */
export type OutgoingMessage = {
  id: string;
  recipient: Schemas["UserSummary"];
  text: string;
  photo?: LocalPhoto;
  subject?: Schemas["MessageSubject"];
};

export type MessagePayloads = { sendMessage: OutgoingMessage };

export const messageHandlers: OperationHandlers<MessagePayloads> = {
  sendMessage: {
    getDependencies: ({ id, recipient }) => ({
      orderingKey: `conversation:${recipient.id}`,
      createdId: id,
    }),
    getPhotos: ({ photo }) => (photo ? [photo] : []),
    async send({ id, recipient, text, photo, subject }, context) {
      const { message, peer } = await sendMessage(context, {
        id,
        recipientId: recipient.id,
        text,
        photoKey: photo && context.getPhotoKey(photo),
        subject: subject?.preview ? { type: subject.type, id: subject.preview.id } : undefined,
      });
      // The replay of a message that was stored before a block has no `peer`.
      if (peer) cacheMessage(context.queryClient, { message, peer });
    },
    summarize: ({ recipient, text }, { t }) => ({
      title: t("messages.outboxTitle", { name: recipient.displayName }),
      text,
    }),
  },
};
