import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { useUserSession } from "@/hooks/session/use-user-session";
import { prefetchCovers } from "@/state/collection/prefetch-covers";

import { createCollectionQueryOptions } from "./use-own-geckos";

/** Runs after each successful sync, and stops at the next sync or when the session ends. */
export function useCoverPrefetch(): void {
  const session = useUserSession();
  const { isSuccess, fetchStatus } = useQuery(createCollectionQueryOptions(session));
  const isSynced = isSuccess && fetchStatus === "idle";

  useEffect(() => {
    if (!isSynced) return;
    const controller = new AbortController();
    // The next sync retries a failed download.
    prefetchCovers(session, controller.signal).catch(() => undefined);
    return () => controller.abort();
  }, [isSynced, session]);
}
