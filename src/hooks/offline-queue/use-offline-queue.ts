import { use } from "react";

import { SessionQueueContext } from "@/state/offline-queue/session-queue";

/** Gives `enqueueOperation`, `enqueueAndWait`, `retryItem` and `discardItem`, all with stable identities. */
export function useOfflineQueue() {
  const queue = use(SessionQueueContext);
  if (!queue) throw new Error("useOfflineQueue was called outside OfflineQueueProvider");
  return queue;
}
