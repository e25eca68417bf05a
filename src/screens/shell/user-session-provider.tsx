import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { OfflineQueueProvider } from "@/components/offline-queue/offline-queue-provider";
import { UserSessionContext } from "@/state/session/session-context";
import type { UserSession } from "@/state/session/user-session";

type UserSessionProviderProps = { session: UserSession; children: ReactNode };

export function UserSessionProvider({ session, children }: UserSessionProviderProps) {
  return (
    <UserSessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <OfflineQueueProvider>{children}</OfflineQueueProvider>
      </QueryClientProvider>
    </UserSessionContext>
  );
}
