import { randomUUID } from "expo-crypto";

import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import type { OutgoingMessage } from "@/state/offline-queue/operations/messages";

/** Queues a message and returns at once, online or not. */
export function useSendMessage() {
  const { enqueueOperation } = useOfflineQueue();
  return ({ text, ...message }: Omit<OutgoingMessage, "id">) => {
    enqueueOperation({
      type: "sendMessage",
      payload: { ...message, id: randomUUID(), text: text.trim() },
    });
  };
}
