import { useEffect, useState, type ReactNode } from "react";

import { useUserSession } from "@/hooks/session/use-user-session";
import { usePlatformServices } from "@/platform/platform-context";
import { createSessionQueue, SessionQueueContext } from "@/state/offline-queue/session-queue";

/** Runs the signed-in user's queue. It must be remounted when the session changes. */
export function OfflineQueueProvider({ children }: { children: ReactNode }) {
  const session = useUserSession();
  const services = usePlatformServices();
  const [queue] = useState(() => createSessionQueue(session, services));

  useEffect(() => queue.start(() => undefined), [queue]);

  return <SessionQueueContext value={queue}>{children}</SessionQueueContext>;
}
