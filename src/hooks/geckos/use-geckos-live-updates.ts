import { useQuery } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { geckoKeys } from "@/api/query-keys/geckos";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useSocketEvent } from "@/hooks/use-socket-event";
import { useSocketReconnect } from "@/hooks/use-socket-reconnect";

import { useCatalogQuery } from "./use-catalog";
import { useCoverPrefetch } from "./use-cover-prefetch";
import { createCollectionQueryOptions } from "./use-own-geckos";

/** A replayed queue causes a burst of events, which one sync covers. */
const SYNC_DELAY_MS = 1000;

/** Keeps the collection and the catalog on the device, whether or not their tab has been opened. */
export function useGeckosLiveUpdates(): void {
  const session = useUserSession();
  const syncTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useQuery({ ...createCollectionQueryOptions(session), notifyOnChangeProps: [] });
  useCatalogQuery();
  useCoverPrefetch();

  function scheduleSync() {
    clearTimeout(syncTimerRef.current);
    syncTimerRef.current = setTimeout(
      () => void session.queryClient.invalidateQueries({ queryKey: geckoKeys.all }),
      SYNC_DELAY_MS,
    );
  }

  useSocketEvent("gecko:changed", scheduleSync);
  useSocketEvent("lineage:changed", scheduleSync);
  useSocketReconnect(scheduleSync);
  useEffect(() => () => clearTimeout(syncTimerRef.current), []);
}
