import { randomUUID } from "node:crypto";
import { and, eq } from "drizzle-orm";
import { geckos } from "../../src/db/schema/geckos.ts";
import { markMessagesRead } from "../../src/modules/messages/history.ts";
import { sendMessage } from "../../src/modules/messages/send-message.ts";
import { isPublicGecko } from "../../src/modules/visibility/visibility.ts";
import {
  SAMPLE_CONVERSATIONS,
  type SampleConversation,
  type SampleMessage,
} from "./conversations.ts";
import type { SampleContext } from "./sample-context.ts";

const MINUTES_BETWEEN_MESSAGES = 4;

async function findSubject(sample: SampleContext, ownerId: string, { subjectType }: SampleMessage) {
  if (!subjectType) return undefined;
  const [gecko] = await sample.context.database
    .select({ id: geckos.id })
    .from(geckos)
    .where(and(eq(geckos.ownerId, ownerId), isPublicGecko()))
    .orderBy(geckos.idCode)
    .limit(1);
  return gecko && { type: subjectType, id: gecko.id };
}

async function seedConversation(
  sample: SampleContext,
  { handles, age, unreadCount = 0, messages }: SampleConversation,
) {
  for (const [index, message] of messages.entries()) {
    const laterCount = messages.length - 1 - index;
    const minutes = (age.minutes ?? 0) + laterCount * MINUTES_BETWEEN_MESSAGES;
    const sender = sample.actAs(message.from, { ...age, minutes });
    const recipientHandle = message.from === handles[0] ? handles[1] : handles[0];
    const recipient = sample.actAs(recipientHandle, { ...age, minutes: minutes - 2 });

    await sendMessage(sender.context, sender.viewer, {
      id: randomUUID(),
      recipientId: recipient.user.id,
      text: message.text,
      photoKey:
        message.illustration && (await sample.getPhotoKey(sender.user.id, message.illustration)),
      subject: await findSubject(sample, recipient.user.id, message),
    });
    if (laterCount >= unreadCount) {
      await markMessagesRead(recipient.context, recipient.viewer, sender.user.id, index + 1);
    }
  }
}

export async function seedConversations(sample: SampleContext): Promise<void> {
  await Promise.all(
    SAMPLE_CONVERSATIONS.map((conversation) => seedConversation(sample, conversation)),
  );
}
